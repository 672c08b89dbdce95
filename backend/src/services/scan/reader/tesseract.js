import path from "node:path";
import korean from "@tesseract.js-data/kor";
import { OEM, PSM, createWorker } from "tesseract.js";
import { editorFor } from "./picture.js";

const SURE = 92;
const MARGIN = 16;
// A line is read again in these ways until one reading is sure.
const ATTEMPTS = [
  { height: 48, mode: PSM.SINGLE_LINE },
  { height: 32, mode: PSM.SINGLE_LINE },
  { height: 64, mode: PSM.SINGLE_WORD },
  { height: 40, mode: PSM.SINGLE_CHAR },
];

/** The text with the most confidence over all readings, spaces aside. */
function vote(readings) {
  const letters = (reading) => reading.text.replaceAll(" ", "");
  const support = (reading) =>
    readings
      .filter((other) => letters(other) === letters(reading))
      .reduce((sum, other) => sum + other.confidence ** 2, reading.confidence);
  return readings.toSorted((a, b) => support(b) - support(a))[0];
}

export async function openTesseract() {
  // Without `langPath`, tesseract.js would download its model.
  const worker = await createWorker(korean.code, OEM.LSTM_ONLY, {
    langPath: path.join(korean.langPath, "..", "4.0.0_best_int"),
    cacheMethod: "none",
  });
  await worker.setParameters({ preserve_interword_spaces: "1", user_defined_dpi: "300" });

  async function readKorean(line) {
    const readings = [];
    for (const { height, mode } of ATTEMPTS) {
      const image = await editorFor(line)
        .resize({ height })
        .extend({ top: MARGIN, bottom: MARGIN, left: MARGIN, right: MARGIN, background: "white" })
        .png({ compressionLevel: 0 })
        .toBuffer();
      const { data } = await worker.recognize(image, { tessedit_pageseg_mode: mode });
      const text = data.text.replace(/\s+/g, " ").trim();
      readings.push({ text, confidence: text ? data.confidence : 0 });
      if (readings.at(-1).confidence >= SURE) break;
    }
    return vote(readings);
  }

  return { readKorean };
}
