// Fits a label wholly inside its own sector, so that no two labels can ever touch.
import { DAY_MINUTES, pointAt, polarOf } from "./geometry";

const LONGEST_LABEL = 24;
const SHORTEST_CUT = 2;
const PADDING = 0.5;

/** SVG cannot measure text, so this errs on the wide side for bold system fonts. */
export function textWidth(text, fontSize) {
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

/** The whole text, then its leading words, then ever shorter cuts. */
function wordings(text, mayCut) {
  const letters = [...text];
  const forms = letters.length <= LONGEST_LABEL ? [text] : [];
  if (!mayCut) return forms;
  for (let length = Math.min(letters.length - 1, LONGEST_LABEL); length >= SHORTEST_CUT; length--) {
    const start = letters.slice(0, length).join("");
    const tooShortToRead = textWidth(start, 1) < SHORTEST_CUT;
    if (letters[length] === " " && !tooShortToRead) forms.push(start);
    else if (!start.endsWith(" ") && !tooShortToRead) forms.push(`${start}…`);
  }
  // Two Hangul letters still name a class, where there is no room for the dots.
  return /^[가-힣]{3}/.test(text) ? [...forms, text.slice(0, SHORTEST_CUT)] : forms;
}

/** `{ text, fontSize, x, y, rotation }`, or null when the sector is too small for any of it. */
export function fitLabel(sector, text, { fontSizes, mayCut = true }) {
  const spots = placements(sector);
  const smallest = fontSizes[fontSizes.length - 1];
  const usable = spots.filter((spot) => boxFits(sector, spot, smallest, smallest));
  for (const wording of usable.length ? wordings(text, mayCut) : []) {
    for (const fontSize of fontSizes) {
      const width = textWidth(wording, fontSize);
      const spot = usable.find((candidate) => boxFits(sector, candidate, width, fontSize));
      if (spot) return { ...spot, text: wording, fontSize };
    }
  }
  return null;
}
