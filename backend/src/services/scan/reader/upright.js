// A phone held flat over a paper cannot tell which way is up, so its EXIF tag is often wrong.
import { cutLine, rotate } from "./picture.js";
import { findTextBoxes } from "./textBoxes.js";

const LINES_TRIED = 5;
// Tesseract is seldom this sure of a line that stands on its head.
const LEGIBLE = 85;

const sum = (values) => values.reduce((total, value) => total + value, 0);

const isSideways = ({ boxes }) => sum(boxes.map(({ width, height }) => height - width)) > 0;

async function isUpsideDown({ picture, boxes }, tesseract) {
  const longest = boxes.toSorted((a, b) => b.width - a.width).slice(0, LINES_TRIED);
  async function countLegible(degrees) {
    let count = 0;
    for (const box of longest) {
      const line = await rotate(await cutLine(picture, box), degrees, "white");
      if ((await tesseract.readKorean(line)).confidence >= LEGIBLE) count += 1;
      if (count > longest.length / 2) return Infinity;
    }
    return count;
  }
  const asItLies = await countLegible(0);
  return asItLies < Infinity && (await countLegible(180)) > asItLies;
}

/** `{ picture, boxes }`: the photo turned so that its text reads left to right, and its lines. */
export async function findUprightText(photo, { paddle, tesseract }) {
  const map = await paddle.textMap(photo);
  const turnedBy = async (degrees) =>
    findTextBoxes(await rotate(photo, degrees, "white"), await rotate(map, degrees, "black"));

  const asHeld = await findTextBoxes(photo, map);
  const quarter = isSideways(asHeld) ? 90 : 0;
  const level = quarter ? await turnedBy(quarter) : asHeld;
  return (await isUpsideDown(level, tesseract)) ? turnedBy(quarter + 180) : level;
}
