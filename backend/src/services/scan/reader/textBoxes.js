import { rotate } from "./picture.js";

const TEXT_LEVEL = 0.3 * 255;
const MAX_TILT = 15;
const TILT_STEP = 0.25;
const MIN_CORE_SIDE = 4;
// The detector marks a shrunken core of each line; PaddleOCR grows it back by this ratio.
const GROWTH = 1.6;

/** The angle, in degrees, at which the text falls into the sharpest rows. */
function tiltOf({ data, width, height }) {
  const points = [];
  for (let index = 0; index < data.length; index++) {
    if (data[index] > TEXT_LEVEL) points.push(index);
  }
  let best = { degrees: 0, sharpness: 0 };
  for (let degrees = -MAX_TILT; degrees <= MAX_TILT; degrees += TILT_STEP) {
    const [sin, cos] = [Math.sin, Math.cos].map((ratio) => ratio((degrees * Math.PI) / 180));
    const rows = new Float64Array(height + 2 * width);
    for (const index of points) {
      rows[Math.round(width + Math.floor(index / width) * cos - (index % width) * sin)]++;
    }
    const sharpness = rows.reduce((sum, count) => sum + count * count, 0);
    if (sharpness > best.sharpness) best = { degrees, sharpness };
  }
  return best.degrees;
}

/** The bounds of each connected bright patch. */
function coresOf({ data, width }) {
  const unvisited = Uint8Array.from(data, (level) => level > TEXT_LEVEL);
  const cores = [];
  for (let seed = unvisited.indexOf(1); seed >= 0; seed = unvisited.indexOf(1, seed)) {
    const core = { left: Infinity, top: Infinity, right: 0, bottom: 0 };
    const stack = [seed];
    while (stack.length) {
      const index = stack.pop();
      if (!unvisited[index]) continue;
      unvisited[index] = 0;
      const [x, y] = [index % width, Math.floor(index / width)];
      core.left = Math.min(core.left, x);
      core.right = Math.max(core.right, x + 1);
      core.top = Math.min(core.top, y);
      core.bottom = Math.max(core.bottom, y + 1);
      stack.push(index - width, index + width);
      if (x > 0) stack.push(index - 1);
      if (x < width - 1) stack.push(index + 1);
    }
    if (Math.min(core.right - core.left, core.bottom - core.top) >= MIN_CORE_SIDE) cores.push(core);
  }
  return cores;
}

function boxAround(core, scale, picture) {
  const [width, height] = [core.right - core.left, core.bottom - core.top];
  const pad = (GROWTH * width * height) / (2 * (width + height));
  const within = (value, limit) => Math.min(limit, Math.max(0, Math.round(value * scale)));
  const left = within(core.left - pad, picture.width);
  const top = within(core.top - pad, picture.height);
  return {
    left,
    top,
    width: within(core.right + pad, picture.width) - left,
    height: within(core.bottom + pad, picture.height) - top,
  };
}

/** Levels a picture by its text map, and gives a box around each line of text in it. */
export async function findTextBoxes(tilted, tiltedMap) {
  const tilt = tiltOf(tiltedMap);
  const picture = await rotate(tilted, -tilt, "white");
  const map = await rotate(tiltedMap, -tilt, "black");
  const scale = picture.width / map.width;
  return { picture, boxes: coresOf(map).map((core) => boxAround(core, scale, picture)) };
}
