import { periodTimes, toMinutes } from "@family-planner/core";
import { Path } from "react-native-svg";
import { colors, tint } from "@/theme";
import { angleOf, radialPath, sectorPath } from "./geometry";

export const HATCH_ID = "hatch";

/** Fill and label colour for each kind of arc, in a child's colour. */
export function arcColors({ item }, color) {
  if (!item) return { fill: tint(color, 0.14), ink: colors.textSoft };
  if (item.status === "unknown") return { fill: tint(color, 0.22), ink: colors.text };
  if (item.kind === "school") return { fill: tint(color, 0.42), ink: colors.text };
  if (item.kind === "other") return { fill: colors.surface, ink: color };
  return { fill: item.kind === "ride" ? colors.textSoft : color, ink: colors.onSolid };
}

function inset(arc, points) {
  const minutes = Math.min(points / (angleOf(1) * arc.inner), (arc.to - arc.from) / 3);
  return {
    from: arc.from + minutes,
    to: arc.to - minutes,
    inner: arc.inner + points,
    outer: arc.outer - points,
  };
}

/** Ticks along the outer edge, like a ruler: one where each period starts, else each hour. */
function schoolTicks(arc, child) {
  const periods = periodTimes(child, arc.item.schoolDay?.periods ?? []);
  const hours = Array.from({ length: 24 }, (_, hour) => hour * 60);
  return (periods.length ? periods.map(({ start }) => toMinutes(start)) : hours)
    .filter((minute) => minute > arc.from && minute < arc.to)
    .map((minute) => radialPath(minute, arc.outer - (arc.outer - arc.inner) * 0.2, arc.outer))
    .join("");
}

/** What tells the kinds apart without colour. */
function Marking({ arc, child }) {
  const { kind, status } = arc.item;
  const line = { fill: "none", stroke: colors.onSolid, strokeWidth: 1 };
  if (status === "unknown") return <Path d={sectorPath(arc)} fill={`url(#${HATCH_ID})`} />;
  if (kind === "school") return <Path {...line} strokeWidth={1.5} d={schoolTicks(arc, child)} />;
  if (kind === "makeup")
    return <Path {...line} strokeDasharray="3 2" d={sectorPath(inset(arc, 2))} />;
  if (kind === "other")
    return (
      <Path {...line} stroke={child.color} strokeWidth={1.5} d={sectorPath(inset(arc, 1.25))} />
    );
  if (kind !== "ride") return null;
  const road = radialPath((arc.from + arc.to) / 2, arc.inner + 3, arc.outer - 3);
  return <Path {...line} strokeDasharray="3 3" d={road} />;
}

export default function Arc({ arc, child }) {
  return (
    <>
      <Path
        testID={arc.item ? `arc-${arc.item.eventId}` : `gap-${child.id}-${arc.gap.start}`}
        d={sectorPath(arc)}
        fill={arcColors(arc, child.color).fill}
        stroke={colors.surface}
        strokeWidth={arc.item?.kind === "ride" ? 0 : 1}
      />
      {arc.item ? <Marking arc={arc} child={child} /> : null}
    </>
  );
}
