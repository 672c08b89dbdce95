// Turns lines of text with their places into classes `{ title, weekdays, start, end, lines }`, with
// times in minutes and the `lines` that each was read from.
// A line is `{ id, text, x, y, width, height }`, with `x` and `y` at its middle.
import { clausesOf, findTimes, findWeekdays, titleFrom } from "./phrases.js";

const FIRST_PERIOD = 8 * 60;
const FIRST_ACADEMY_CLASS = 9 * 60;
// Too wide for a list of weekdays to run across.
const CELL_BREAK = "||||";
const TITLE_HEADING = /^(과목|수업|강좌|프로그램|subject|class)(명|이름)?$/i;

export const hasTime = (line) => findTimes(line.text).start !== undefined;
export const textOf = (lines) => lines.map((line) => line.text).join(" ");
const nearest = (items, distanceTo) => items.toSorted((a, b) => distanceTo(a) - distanceTo(b))[0];
const nearestInHeight = (items, line) => nearest(items, (item) => Math.abs(item.y - line.y));

/** The weekdays of a line that says nothing else, a date or a translation aside. */
function headedDays(line) {
  const { weekdays, rest } = findWeekdays(line.text);
  return hasTime(line) || titleFrom(findWeekdays(rest).rest) ? [] : weekdays;
}

export function rowsOf(lines) {
  const rows = [];
  for (const line of lines.toSorted((a, b) => a.y - b.y)) {
    const last = rows.at(-1)?.at(-1);
    if (last && line.y - last.y < Math.min(line.height, last.height) * 0.6) rows.at(-1).push(line);
    else rows.push([line]);
  }
  return rows.map((row) => row.sort((a, b) => a.x - b.x));
}

/** A lone letter is easily missed, so a heading left out between evenly spaced ones is put back. */
function columnsOf(headings) {
  const columns = headings.map((line) => ({ x: line.x, weekdays: headedDays(line) }));
  const pitch = Math.min(...columns.slice(1).map((column, index) => column.x - columns[index].x));
  const missed = columns.slice(1).flatMap((next, index) => {
    const { x, weekdays } = columns[index];
    const isMissed = Math.round((next.x - x) / pitch) === 2 && next.weekdays[0] - weekdays[0] === 2;
    return isMissed ? [{ x: (x + next.x) / 2, weekdays: [weekdays[0] + 1] }] : [];
  });
  return { columns: [...columns, ...missed], pitch };
}

/** The time slots that these lines name, top to bottom. One with no end lasts until the next. */
function slotsOf(lines) {
  const slots = [];
  for (const line of lines.filter(hasTime).sort((a, b) => a.y - b.y)) {
    const last = slots.at(-1);
    if (last && !last.end && line.y - last.y < line.height * 1.3) {
      Object.assign(last, findTimes(`${last.text} ${line.text}`, last.start));
      last.y = (last.y + line.y) / 2;
    } else {
      slots.push({ ...line, ...findTimes(line.text, last?.start ?? FIRST_PERIOD) });
    }
  }
  return slots.map((slot, index) => {
    const neighbour = slots[index + 1] ?? slots[index - 1] ?? slot;
    const reach = Math.max(Math.abs(neighbour.y - slot.y) * 0.6, slot.height * 1.5);
    return { ...slot, reach, end: slot.end ?? slot.start + Math.abs(neighbour.start - slot.start) };
  });
}

/** Weekdays across the top; times down the left side or, unless `needsSide`, inside the cells. */
function readGrid(lines, { needsSide }) {
  const headings = rowsOf(lines)
    .map((row) => row.filter((line) => headedDays(line).length))
    .find((row) => row.length >= 2);
  if (!headings) return [];

  const { columns, pitch } = columnsOf(headings);
  const body = lines.filter((line) => line.y > headings[0].y && !headings.includes(line));
  const sideSlots = slotsOf(body.filter((line) => line.x < headings[0].x - pitch / 2));
  if (needsSide && sideSlots.length < 2) return [];

  return columns.flatMap(({ x, weekdays }) => {
    const column = body.filter((line) => Math.abs(line.x - x) < pitch / 2);
    const ownSlots = slotsOf(column).filter((slot) => findTimes(slot.text).end);
    const slots = ownSlots.length && !needsSide ? ownSlots : sideSlots;
    return slots.map((slot) => {
      const cell = column.filter(
        (line) => nearestInHeight(slots, line) === slot && Math.abs(line.y - slot.y) < slot.reach,
      );
      const title = titleFrom(findTimes(textOf(rowsOf(cell).flat())).rest);
      return { title, weekdays, start: slot.start, end: slot.end, lines: cell };
    });
  });
}

/** Classes row by row, as in a list or a table. Their weekdays or title may head them from above. */
function readRows(lines) {
  const titleColumn = lines.find((line) => TITLE_HEADING.test(line.text));
  const above = { weekdays: [], title: "", lines: [] };
  return rowsOf(lines).flatMap((row) => {
    const titleCell = titleColumn && nearest(row, (line) => Math.abs(line.x - titleColumn.x));
    const clauses = clausesOf(row.map((line) => line.text).join(CELL_BREAK)).map((clause) => {
      const { start, end, rest: untimed } = findTimes(clause, FIRST_ACADEMY_CLASS);
      const { weekdays, rest } = findWeekdays(untimed);
      const headed = titleCell && rest.includes(titleCell.text) ? [titleCell.text] : [];
      const title = [...headed, ...rest.split(CELL_BREAK)].map(titleFrom).find(Boolean);
      return { title, weekdays, start, end };
    });
    let title = clauses.find((clause) => clause.title)?.title;
    if (title && clauses[0].start === undefined) Object.assign(above, { title, lines: row });
    // A row that is only partly understood is shown to the parent as well.
    const understood = clauses.every(({ end }) => end) ? row : [];
    return clauses.map(({ weekdays, start, end, ...clause }) => {
      title = clause.title ?? title;
      if (weekdays.length) above.weekdays = weekdays;
      const sources = title ? understood : [...understood, ...above.lines];
      return { title: title ?? above.title, weekdays: above.weekdays, start, end, lines: sources };
    });
  });
}

const transposed = (line) => ({ ...line, x: line.y, y: line.x, height: line.width / 2 });

export function classesIn(lines) {
  const readings = [
    readGrid(lines, { needsSide: false }),
    readGrid(lines.map(transposed), { needsSide: true }),
    readRows(lines),
  ];
  const complete = readings.map((found) => found.filter((one) => one.title && one.end > one.start));
  return complete.find((found) => found.length) ?? [];
}
