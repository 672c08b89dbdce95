import fs from "node:fs/promises";
import path from "node:path";
import sharp from "sharp";

const GAP = 12;

/** Lays rows of PNG buffers out in one picture. */
export async function saveMontage(rows, file) {
  const tiles = [];
  let top = GAP;
  let width = 0;
  for (const row of rows) {
    let left = GAP;
    let rowHeight = 0;
    for (const input of row) {
      const size = await sharp(input).metadata();
      tiles.push({ input, left, top });
      left += size.width + GAP;
      rowHeight = Math.max(rowHeight, size.height);
    }
    width = Math.max(width, left);
    top += rowHeight + GAP;
  }
  await fs.mkdir(path.dirname(file), { recursive: true });
  await sharp({ create: { width, height: top, channels: 3, background: "#374151" } })
    .composite(tiles)
    .toFile(file);
}
