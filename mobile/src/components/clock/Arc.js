import { periodTimes, toMinutes } from "@family-planner/core";
import { Path } from "react-native-svg";
import { colors, tint } from "@/theme";
import { angleOf, radialPath, sectorPath } from "./geometry";

export const HATCH_ID = "hatch";

const EDGE_INSETS = { makeup: 2, other: 1.25 };

// Rides have no child's colour, and differ as solid, outlined and dashed, which needs none at all.
const PAINTS = {
  free: (color) => ({ fill: tint(color, 0.13), ink: colors.textSoft }),
  unknown: (color) => ({ fill: tint(color, 0.22), ink: colors.text }),
  school: (color) => ({ fill: tint(color, 0.38), ink: colors.text }),
  academy: (color) => ({ fill: color, ink: colors.onSolid }),
  makeup: (color) => ({ fill: color, ink: colors.onSolid, edge: colors.onSolid, dashes: "3 2" }),
  other: (color) => ({ fill: colors.surface, ink: color, edge: color }),
  mine: () => ({ fill: colors.text, ink: colors.onSolid }),
  theirs: () => ({ fill: colors.otherRide, ink: colors.text, edge: colors.textSoft }),
  unescorted: () => ({
    fill: colors.surface,
    ink: colors.textSoft,
    edge: colors.textSoft,
    dashes: "2 2",
  }),
  nobody: () => ({ fill: colors.dangerTint, ink: colors.danger, edge: colors.alert }),
  maybeNobody: () => ({ fill: colors.warningTint, ink: colors.warning }),
};

/** `{ fill, ink, edge, dashes }` of an arc on the ring of a child with this colour. */
export const paintOf = ({ look }, color) => PAINTS[look](color);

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

export default function Arc({ arc, child }) {
  const { item, gap, look } = arc;
  const { fill, edge, dashes } = paintOf(arc, child.color);
  const isRide = item?.kind === "ride";
  const d = sectorPath(arc);
  return (
    <>
      <Path
        testID={item ? `arc-${item.eventId}` : gap && `gap-${child.id}-${gap.start}`}
        d={d}
        fill={fill}
        stroke={isRide ? undefined : colors.surface}
      />
      {edge ? (
        <Path
          d={sectorPath(inset(arc, EDGE_INSETS[look] ?? 0.5))}
          fill="none"
          stroke={edge}
          strokeWidth={look === "other" ? 1.5 : 1}
          strokeDasharray={dashes}
        />
      ) : null}
      {look === "unknown" ? <Path d={d} fill={`url(#${HATCH_ID})`} /> : null}
      {look === "school" ? (
        <Path d={schoolTicks(arc, child)} stroke={colors.onSolid} strokeWidth={1.5} />
      ) : null}
    </>
  );
}
