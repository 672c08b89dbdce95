// The dial's centre is (0, 0), midnight is at the top, and time runs clockwise.
export const DAY_MINUTES = 1440;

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

function place(minute, radius) {
  const { x, y } = pointAt(minute, radius);
  return `${x.toFixed(2)} ${y.toFixed(2)}`;
}

/** A sector is `{ from, to }` in minutes, less than a day apart, and `{ inner, outer }` in points. */
export function sectorPath({ from, to, inner, outer }) {
  const isLong = Number(to - from > DAY_MINUTES / 2);
  const curve = (minute, radius, clockwise) =>
    `A${radius} ${radius} 0 ${isLong} ${clockwise} ${place(minute, radius)}`;
  return `M${place(from, outer)}${curve(to, outer, 1)}L${place(to, inner)}${curve(from, inner, 0)}Z`;
}

export const radialPath = (minute, inner, outer) =>
  `M${place(minute, inner)}L${place(minute, outer)}`;

/** How far `value` lies outside `low..high`. */
export const distanceOutside = (value, low, high) => Math.max(low - value, value - high, 0);
