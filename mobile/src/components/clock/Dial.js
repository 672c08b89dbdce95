import { memo } from "react";
import { Platform } from "react-native";
import { Circle, Defs, G, Path, Pattern, Text } from "react-native-svg";
import { toneOf } from "@/components/day";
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

const Label = memo(function Label({
  text,
  x,
  y,
  rotation = 0,
  squeeze = 1,
  fontSize,
  color,
  weight = "700",
}) {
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
});

const keyOf = ({ item, problem, from }) => item?.eventId ?? problem?.key ?? from;

/** The white under it keeps a red line clear of a rust or pink arc. */
function Outline({ arc }) {
  const line = { d: sectorPath(arc), fill: "none", strokeLinejoin: "round" };
  return (
    <>
      <Path {...line} stroke={colors.surface} strokeWidth={3.5} />
      <Path
        {...line}
        testID={`outline-${arc.tone}-${keyOf(arc)}`}
        stroke={outlines[arc.tone]}
        strokeWidth={2}
      />
    </>
  );
}

/** The rings and their arcs. */
export const Rings = memo(function Rings({ dial }) {
  const outlined = dial.rings.flatMap(({ arcs }) => arcs).filter(({ tone }) => tone);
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
            <Arc key={keyOf(arc)} arc={arc} child={child} />
          ))}
        </G>
      ))}
      {outlined.map((arc) => (
        <Outline key={keyOf(arc)} arc={arc} />
      ))}
    </>
  );
});

/** A mark on the rim for each problem of a shown child, worst first, but none that would touch. */
function problemMarks(dial, radius) {
  const shown = new Set(dial.rings.map(({ child }) => child.id));
  const marks = [];
  for (const problem of dial.problems) {
    const minute = (problem.startMinute + problem.endMinute) / 2;
    const isClear = marks.every(
      (mark) => lengthOf(Math.abs(mark.minute - minute), radius) > 2 * BADGE_RADIUS,
    );
    if (isClear && problem.items.some(({ childId }) => shown.has(childId))) {
      marks.push({ minute, color: outlines[toneOf([problem])] });
    }
  }
  return marks;
}

/** Everything written on the dial, which lies above the hand. */
export const Lettering = memo(function Lettering({ dial }) {
  const rim = dial.outer + RIM / 2 + 1;
  const marks = problemMarks(dial, rim);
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
