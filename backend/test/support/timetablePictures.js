import { spawnSync } from "node:child_process";
import sharp from "sharp";

// Draws invented timetables, so that scans are tested without any picture kept in the repository.

const MARGIN = 60;
const CELL = { width: 200, height: 90 };

/** The reason to skip a test that draws Hangul, where fontconfig knows of no font for it. */
export const NO_KOREAN_FONT =
  spawnSync("fc-list", [":lang=ko"]).stdout?.length > 0 ? false : "no Korean font is installed";

/** A PNG of a ruled table of texts. */
export function drawTable(rows) {
  const cells = rows.flatMap((row, rowIndex) =>
    row.map((text, columnIndex) => {
      const [x, y] = [MARGIN + columnIndex * CELL.width, MARGIN + rowIndex * CELL.height];
      return `<g transform="translate(${x} ${y})">
        <rect width="${CELL.width}" height="${CELL.height}" fill="none" stroke="#555"/>
        <text x="${CELL.width / 2}" y="${CELL.height * 0.6}">${text}</text>
      </g>`;
    }),
  );
  const width = 2 * MARGIN + rows[0].length * CELL.width;
  const height = 2 * MARGIN + rows.length * CELL.height;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" xml:lang="ko" width="${width}" height="${height}"
    font-family="sans-serif" font-size="26" text-anchor="middle">${cells.join("")}</svg>`;
  return sharp(Buffer.from(svg)).flatten({ background: "white" }).png().toBuffer();
}

/** A small timetable with the events that a scan should find in it. */
export const ACADEMY_TABLE = {
  rows: [
    ["과목", "요일", "시간"],
    ["영어", "월, 수", "16:00~17:30"],
    ["태권도", "금", "18:00~19:00"],
  ],
  events: [
    { title: "영어", weekdays: [1, 3], start: "16:00", end: "17:30" },
    { title: "태권도", weekdays: [5], start: "18:00", end: "19:00" },
  ],
};

/** Each weekday of each event as one text, for comparing a scan with the right answer. */
export const weekdayClasses = (events) =>
  events.flatMap(({ title, weekdays, start, end }) =>
    weekdays.map((weekday) => `${weekday} ${start}-${end} ${title.replaceAll(" ", "")}`),
  );
