// The process that reads one photo and ends, giving its memory back. It takes the photo's bytes as
// a message, sends `{ progress }` as it goes, and last `{ lines }` or `{ refusal }`.
import { once } from "node:events";
import sharp from "sharp";
import { LIMITS } from "#core";
import { openPaddle } from "./paddle.js";
import { cutLine, openPhoto } from "./picture.js";
import { readLine } from "./readLine.js";
import { openTesseract } from "./tesseract.js";
import { findUprightText } from "./upright.js";

const MAX_LINES = 300;
const FOUND_TEXT_PROGRESS = 0.4;

// Uploads are decoded as photo formats only: no SVG, PDF or other document loaders.
sharp.block({ operation: ["VipsForeignLoad"] });
sharp.unblock({
  operation: ["Jpeg", "Png", "Webp", "Nsgif", "Heif"].map((kind) => `VipsForeignLoad${kind}Buffer`),
});
sharp.cache(false);

async function decode(bytes) {
  try {
    const { width, height } = await sharp(bytes, { limitInputPixels: false }).metadata();
    if (width * height > LIMITS.photoPixels) return { refusal: "photoTooLarge" };
    return { photo: await openPhoto(bytes) };
  } catch {
    return { refusal: "notPicture" };
  }
}

async function read(bytes) {
  const { photo, refusal } = await decode(bytes);
  if (refusal) return { refusal };

  const [paddle, tesseract] = await Promise.all([openPaddle(), openTesseract()]);
  process.send({ progress: 0.15 });
  const { picture, boxes } = await findUprightText(photo, { paddle, tesseract });
  if (boxes.length > MAX_LINES) return { refusal: "tooMuchText" };

  const lines = [];
  for (const box of boxes) {
    const share = lines.length / boxes.length;
    process.send({ progress: FOUND_TEXT_PROGRESS + (1 - FOUND_TEXT_PROGRESS) * share });
    lines.push({
      ...box,
      text: await readLine(await cutLine(picture, box), { paddle, tesseract }),
    });
  }
  return { lines };
}

// Tesseract's worker thread would keep the process alive after the server has gone.
process.on("disconnect", () => process.exit());
const [bytes] = await once(process, "message");
process.send({ ...(await read(bytes)), peakKilobytes: process.resourceUsage().maxRSS });
