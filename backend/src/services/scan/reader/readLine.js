import { editorFor, pictureFrom } from "./picture.js";

// Korean Tesseract reads "4:00" as "4400" and knows no Latin letters, so Paddle reads those.
const PADDLE_RUN =
  /\d{1,2}[:.] ?\d\d(?:[^\p{L}\d]{0,3}\d{1,2}[:.] ?\d\d)?(?: ?[ap]m)?|[a-z]{2,}(?: [a-z]+)*/giu;
const PADDLE_SURE = 85;
const INK_LEVEL = 128;

function inkInColumn({ data, width, height }, x) {
  let ink = 0;
  for (let y = 0; y < height; y++) if (data[y * width + x] < INK_LEVEL) ink++;
  return ink;
}

/** Paddle gives only the rough middle of a character: the cut goes in the blank beside it. */
function blankBeside(line, middle, direction) {
  const columns = Array.from({ length: Math.round(line.height * 0.35) }, (_, step) =>
    Math.round(middle + direction * (line.height * 0.15 + step)),
  ).map((x) => Math.min(line.width - 1, Math.max(0, x)));
  return columns.reduce((best, x) => (inkInColumn(line, x) < inkInColumn(line, best) ? x : best));
}

function paddleRuns(line, characters) {
  const text = characters.map((character) => character.text.normalize("NFKC")[0]).join("");
  return [...text.matchAll(PADDLE_RUN)].flatMap(({ 0: run, index }) => {
    const own = characters.slice(index, index + run.length);
    const confidence = own.reduce((sum, character) => sum + character.confidence, 0) / own.length;
    // Paddle also turns Hangul into Latin letters, but is then unsure of them.
    if (!/\d/.test(run) && confidence < PADDLE_SURE) return [];
    const [left, right] = [blankBeside(line, own[0].x, -1), blankBeside(line, own.at(-1).x, 1)];
    return [{ text: run, left, right }];
  });
}

/** Reads one line: times and Latin words with Paddle, and what lies between with Tesseract. */
export async function readLine(line, { paddle, tesseract }) {
  async function readBetween(left, right) {
    const width = right - left;
    if (width < line.height * 0.55) return "";
    const part = editorFor(line).extract({ left, top: 0, width, height: line.height });
    return (await tesseract.readKorean(await pictureFrom(part))).text;
  }

  const parts = [];
  let left = 0;
  for (const run of paddleRuns(line, await paddle.readCharacters(line))) {
    parts.push(await readBetween(left, run.left), run.text);
    left = run.right;
  }
  parts.push(await readBetween(left, line.width));
  return parts.filter(Boolean).join(" ");
}
