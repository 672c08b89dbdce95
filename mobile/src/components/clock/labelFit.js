// Fits a label wholly inside its own sector, so that no two labels can ever touch.
import { DAY_MINUTES, pointAt, polarOf } from "./geometry";

const LONGEST_LABEL = 24;
const SHORTEST_CUT = 2;
const PADDING = 0.5;
const SQUEEZES = [1, 0.85];
const TIGHTEST_SQUEEZE = 0.75;

/** SVG cannot measure text, so this errs on the wide side for bold system fonts. */
function textWidth(text, fontSize) {
  let ems = 0;
  for (const letter of text) {
    if (letter.codePointAt(0) > 0x2600 && letter.codePointAt(0) < 0x2c00) ems += 1.3;
    else if (letter.length > 1) ems += 1.3;
    else if (letter > "\u1100" || "MWmw@%".includes(letter)) ems += 1;
    else if (" .,:;'!ijlI".includes(letter)) ems += 0.33;
    else ems += letter >= "A" && letter <= "Z" ? 0.74 : 0.62;
  }
  return ems * fontSize;
}

function holds(sector, point) {
  const { minute, radius } = polarOf(point);
  // A child's name sits on a sector that crosses midnight.
  const sinceStart = (minute - sector.from + DAY_MINUTES) % DAY_MINUTES;
  return radius >= sector.inner && radius <= sector.outer && sinceStart <= sector.to - sector.from;
}

function boxFits(sector, { x, y, rotation }, width, height) {
  const [cos, sin] = [Math.cos((rotation * Math.PI) / 180), Math.sin((rotation * Math.PI) / 180)];
  return [-0.5, 0.5, 0, -0.25, 0.25].every((along) =>
    [-0.5, 0.5].every((across) => {
      const [dx, dy] = [along * (width + 2 * PADDING), across * height];
      return holds(sector, { x: x + dx * cos - dy * sin, y: y + dx * sin + dy * cos });
    }),
  );
}

/** Level reads best; otherwise along the ring or across it, and never upside down. */
function placements(sector) {
  const minute = (sector.from + sector.to) / 2;
  const depth = sector.outer - sector.inner;
  const degrees = (minute / DAY_MINUTES) * 360;
  const upright = (rotation) => ((rotation + 450) % 180) - 90;
  const at = (share, rotation) => ({ ...pointAt(minute, sector.inner + depth * share), rotation });
  const along = at(0.47, upright(degrees));
  // A narrow sector is widest at its outer end.
  return depth < 44
    ? [along, at(0.5, upright(degrees + 90))]
    : [at(0.5, 0), at(0.5, upright(degrees + 90)), at(0.7, upright(degrees + 90)), along];
}

/** Ever shorter beginnings of a text, each with dots to show that it is cut. */
export function cutsOf(text) {
  const letters = [...text].slice(0, LONGEST_LABEL);
  return letters
    .map((_, index) => letters.slice(0, letters.length - 1 - index).join(""))
    .filter((start) => !start.endsWith(" ") && textWidth(start, 1) >= SHORTEST_CUT)
    .map((start) => `${start}…`);
}

/**
 * The first of `wordings` that fits, as `{ text, fontSize, squeeze, x, y, rotation }`, or null.
 * Narrowed letters read better than smaller ones, so each size is also tried squeezed.
 */
export function fitLabel(sector, wordings, fontSizes) {
  const smallest = fontSizes.at(-1);
  const usable = placements(sector).filter((spot) => boxFits(sector, spot, smallest, smallest));
  const fonts = [
    ...fontSizes.flatMap((fontSize) => SQUEEZES.map((squeeze) => ({ fontSize, squeeze }))),
    { fontSize: smallest, squeeze: TIGHTEST_SQUEEZE },
  ];
  for (const text of usable.length ? wordings : []) {
    const ems = textWidth(text, 1);
    const spotFor = ({ fontSize, squeeze }) =>
      usable.find((spot) => boxFits(sector, spot, ems * fontSize * squeeze, fontSize));
    const font = ems <= LONGEST_LABEL && spotFor(fonts.at(-1)) && fonts.find(spotFor);
    if (font) return { ...spotFor(font), ...font, text };
  }
  return null;
}
