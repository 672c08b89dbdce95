import { memo } from "react";
import { Platform } from "react-native";
import { Circle, Defs, G, Path, Pattern, Text } from "react-native-svg";
import { overlapTone } from "@/components/day";
import { colors, outlines } from "@/theme";
import Arc, { HATCH_ID, paintOf } from "./Arc";
import { RIM } from "./dialLayout";
import { lengthOf, pointAt, radialPath, sectorPath } from "./geometry";

const HOURS = Array.from({ length: 24 }, (_, hour) => hour);
const BADGE_RADIUS = 8;
// A browser's default for SVG text is a serif.
const FONT = Platform.select({
  web: "-apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif",
});

function Label({ text, x, y, rotation = 0, squeeze = 1, fontSize, color, weight = "700" }) {
  return (
    <Text
      transform={`translate(${x} ${y}) rotate(${rotation}) scale(${squeeze} 1)`}
      y={fontSize * 0.36}
      textAnchor="middle"
      fontFamily={FONT}
      fontSize={fontSize}
      fontWeight={weight}
      fill={color}
    >
      {text}
    </Text>
  );
}

/** The rings and their arcs. */
export const Rings = memo(function Rings({ dial, day }) {
  const outlined = dial.rings
    .flatMap(({ arcs }) => arcs)
    .map((arc) => ({
      arc,
      tone: arc.item && (overlapTone(day, arc.item) ?? (arc.item.needsDriver && "warning")),
    }))
    .filter(({ tone }) => tone);
  return (
    <>
      <Defs>
        <Pattern id={HATCH_ID} width={7} height={7} patternUnits="userSpaceOnUse">
          <Path d="M-1 8L8 -1" stroke={colors.surface} strokeWidth={2} />
        </Pattern>
      </Defs>
      {dial.rings.map(({ child, arcs, inner, outer }) => (
        <G key={child.id}>
          <Circle
            r={(inner + outer) / 2}
            fill="none"
            stroke={colors.fill}
            strokeWidth={outer - inner}
          />
          {arcs.map((arc) => (
            <Arc key={arc.item?.eventId ?? arc.from} arc={arc} child={child} />
          ))}
        </G>
      ))}
      {outlined.map(({ arc, tone }) => (
        <Path
          key={arc.item.eventId}
          testID={`outline-${tone}-${arc.item.eventId}`}
          d={sectorPath(arc)}
          fill="none"
          stroke={outlines[tone]}
          strokeWidth={2.5}
          strokeLinejoin="round"
        />
      ))}
    </>
  );
});

/** One mark on the rim for each overlap of a shown child, leaving out any that would touch. */
function overlapMarks(dial, day, radius) {
  const shown = new Set(dial.rings.map(({ child }) => child.id));
  const marks = [];
  for (const { eventIds, estimated } of [...day.overlaps].sort(
    (a, b) => !b.estimated - !a.estimated,
  )) {
    const items = eventIds.map((id) => day.items.find(({ eventId }) => eventId === id));
    const minute = items[1].startMinute;
    const isClear = marks.every(
      (mark) => lengthOf(Math.abs(mark.minute - minute), radius) > 2 * BADGE_RADIUS,
    );
    if (isClear && items.some(({ childId }) => shown.has(childId))) {
      marks.push({ minute, color: outlines[estimated ? "warning" : "danger"] });
    }
  }
  return marks;
}

/** Everything written on the dial, which lies above the hand. */
export const Lettering = memo(function Lettering({ dial, day }) {
  const rim = dial.outer + RIM / 2 + 1;
  const marks = overlapMarks(dial, day, rim);
  const isUncovered = (hour) =>
    marks.every(({ minute }) => lengthOf(Math.abs(minute - hour * 60), rim) > 17);
  const ticks = HOURS.map((hour) => radialPath(hour * 60, dial.outer + 0.5, dial.outer + 3)).join(
    "",
  );
  return (
    <>
      <Path d={ticks} stroke={colors.borderStrong} />
      {HOURS.filter(isUncovered).map((hour) => (
        <Label
          key={hour}
          text={hour}
          {...pointAt(hour * 60, rim)}
          {...(hour % 3
            ? { fontSize: 10, color: colors.textMuted, weight: "400" }
            : { fontSize: 12, color: colors.text })}
        />
      ))}
      {marks.map(({ minute, color }) => {
        const { x, y } = pointAt(minute, rim);
        return (
          <G key={minute}>
            <Circle cx={x} cy={y} r={BADGE_RADIUS} fill={color} />
            <Label text="!" x={x} y={y} fontSize={12} color={colors.onSolid} />
          </G>
        );
      })}
      {dial.rings.map(({ child, name, arcs }) => (
        <G key={child.id}>
          {name ? <Label {...name} color={child.color} /> : null}
          {arcs.map((arc, index) =>
            arc.label ? (
              <Label
                key={index}
                {...arc.label}
                color={paintOf(arc, child.color).ink}
                weight={arc.gap ? "500" : "700"}
              />
            ) : null,
          )}
        </G>
      ))}
    </>
  );
});

export function NowHand({ dial, minute }) {
  const d = radialPath(minute, dial.hole - 1, dial.outer + 3);
  const { x, y } = pointAt(minute, dial.hole - 1);
  return (
    <G testID="now-hand">
      <Path d={d} stroke={colors.surface} strokeWidth={4} />
      <Path d={d} stroke={colors.caution} strokeWidth={2} strokeLinecap="round" />
      <Circle cx={x} cy={y} r={3.5} fill={colors.caution} />
    </G>
  );
}
