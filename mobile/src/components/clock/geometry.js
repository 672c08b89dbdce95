// The dial's centre is (0, 0), midnight is at the top, and time runs clockwise.
import { arc } from "d3-shape";

export const DAY_MINUTES = 1440;

const drawArc = arc();

export const angleOf = (minute) => (minute / DAY_MINUTES) * 2 * Math.PI;
export const lengthOf = (minutes, radius) => angleOf(minutes) * radius;

export function pointAt(minute, radius) {
  const angle = angleOf(minute);
  return { x: radius * Math.sin(angle), y: -radius * Math.cos(angle) };
}

export function polarOf({ x, y }) {
  const turn = Math.atan2(x, -y) / (2 * Math.PI);
  return { minute: ((turn + 1) % 1) * DAY_MINUTES, radius: Math.hypot(x, y) };
}

/** A sector is `{ from, to }` in minutes and `{ inner, outer }` in points. */
export const sectorPath = ({ from, to, inner, outer }) =>
  drawArc({
    startAngle: angleOf(from),
    endAngle: angleOf(to),
    innerRadius: inner,
    outerRadius: outer,
  });

export function radialPath(minute, inner, outer) {
  const [a, b] = [pointAt(minute, inner), pointAt(minute, outer)];
  return `M${a.x.toFixed(2)} ${a.y.toFixed(2)}L${b.x.toFixed(2)} ${b.y.toFixed(2)}`;
}

/** How far `value` lies outside `low..high`. */
export const distanceOutside = (value, low, high) => Math.max(low - value, value - high, 0);
