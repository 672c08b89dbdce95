// Draws the app's icons into mobile/: a house inside a day ring. Run: node scripts/icons.js
import path from "node:path";
import sharp from "sharp";
import { MOBILE } from "./lib/project.js";

const SIZE = 1024;
const RING_RADIUS = 330;
const BACKGROUND = "#4F46E5";
const ARCS = [
  { fromHour: 0.9, toHour: 6.6, color: "#FCD34D" },
  { fromHour: 8.4, toHour: 11.4, color: "#FDA4AF" },
  { fromHour: 13.2, toHour: 17.4, color: "#6EE7B7" },
  { fromHour: 19.2, toHour: 23.1, color: "#C7D2FE" },
];

function pointAt(hour) {
  const angle = (hour / 24) * 2 * Math.PI;
  return `${RING_RADIUS * Math.sin(angle)} ${-RING_RADIUS * Math.cos(angle)}`;
}

function drawMark({ scale, ink }) {
  const arcs = ARCS.map(
    ({ fromHour, toHour, color }) =>
      `<path d="M ${pointAt(fromHour)} A ${RING_RADIUS} ${RING_RADIUS} 0 0 1 ${pointAt(toHour)}"
        fill="none" stroke="${ink ?? color}" stroke-width="108" stroke-linecap="round"/>`,
  );
  return `<g transform="scale(${scale})">${arcs.join("")}
    <path d="M 0 -145 L 135 -25 V 120 H 48 V 25 H -48 V 120 H -135 V -25 Z"
      fill="#FFF" stroke="#FFF" stroke-width="36" stroke-linejoin="round"/></g>`;
}

const drawGround = (radius) =>
  `<rect x="-512" y="-512" width="${SIZE}" height="${SIZE}" rx="${radius}" fill="${BACKGROUND}"/>`;

function save(name, shapes, pixels = SIZE) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-512 -512 ${SIZE} ${SIZE}">${shapes}</svg>`;
  return sharp(Buffer.from(svg))
    .resize(pixels)
    .png({ palette: true })
    .toFile(path.join(MOBILE, name));
}

await save("assets/icon.png", drawGround(0) + drawMark({ scale: 1 }));
await save("assets/favicon.png", drawGround(220) + drawMark({ scale: 1.1 }), 96);
// Android masks an adaptive icon down to a circle of 61% of its width.
await save("assets/android-icon-foreground.png", drawMark({ scale: 0.68 }));
await save("assets/android-icon-monochrome.png", drawMark({ scale: 0.68, ink: "#FFF" }));
// For a browser's home screen. The mark lies within the 80% that a mask leaves.
for (const pixels of [192, 512]) {
  await save(`public/icon-${pixels}.png`, drawGround(0) + drawMark({ scale: 1 }), pixels);
}
