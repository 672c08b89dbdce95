import { LAST_MINUTE, toClock } from "#core";
import { classesIn, hasTime, rowsOf, textOf } from "./layouts.js";
import { closeUp, findTimes, findWeekdays, plainText, titleFrom } from "./phrases.js";

const NOT_A_CLASS = /^(점심|중식|쉬는|휴식|lunch|break)\s?(시간|time)?$/i;
const OFFICE_HOURS =
  /(운영|영업|상담|접수|개방|이용|근무) ?(가능)? ?시간|문의|상담 ?(가능|전화)|(운영|운행|기간)(?![가-힣])|^\W*(open|tel)\W*\d|(office|opening) hours/i;
const COLUMN_HEADING =
  /^(과목|수업|강좌|프로그램|요일|시간|교시|구분|시작|종료|강사|subject|class|day|time)(명|이름)?$/i;
const PERIOD = /교시|period/i;

const centred = ({ text, left, top, width, height }, id) => ({
  id,
  text: closeUp(plainText(text)),
  x: left + width / 2,
  y: top + height / 2,
  width,
  height,
});

const wordsOf = ({ text }) => titleFrom(findWeekdays(findTimes(text).rest).rest);

/** A line such as "운영시간", with the days and times that follow it in its row. */
function officeHoursIn(lines) {
  return rowsOf(lines).flatMap((row) => {
    const from = row.findIndex(({ text }) => OFFICE_HOURS.test(text));
    const to = row.findIndex((line, index) => index > from && wordsOf(line));
    return from < 0 ? [] : row.slice(from, to < 0 ? undefined : to);
  });
}

/** The same class on several weekdays is one event. */
function eventsOf(classes) {
  const events = new Map();
  for (const { title, weekdays, start, end } of classes) {
    if (NOT_A_CLASS.test(title)) continue;
    const key = [title.replaceAll(" ", ""), start, end].join();
    events.set(key, {
      title,
      weekdays: [...new Set([...(events.get(key)?.weekdays ?? []), ...weekdays])].sort(),
      start: toClock(start),
      end: toClock(Math.min(end, LAST_MINUTE)),
    });
  }
  return [...events.values()].sort((a, b) => a.start.localeCompare(b.start));
}

/** What is left over, row by row, without the headings and times that only frame a table. */
function unreadRows(lines) {
  const saysSomething = (line) => wordsOf(line) && !COLUMN_HEADING.test(wordsOf(line));
  const namesSlot = (row) => row.some(hasTime) && findWeekdays(textOf(row)).weekdays.length > 0;
  return rowsOf(lines)
    .filter((row) => row.some(saysSomething) || namesSlot(row))
    .map(textOf);
}

/** The `events` in a photo's lines of text, and the texts that were left `unread`. */
export function readTimetable(found) {
  const lines = found.map(centred);
  const officeHours = officeHoursIn(lines);
  const classes = classesIn(lines.filter((line) => !officeHours.includes(line)));
  const read = new Set(classes.flatMap((one) => one.lines.map(({ id }) => id)));
  return { events: eventsOf(classes), unread: unreadRows(lines.filter(({ id }) => !read.has(id))) };
}

/** The refusal that names why these lines gave no event. */
export function whyNoEvents(found) {
  const lines = found.map(centred);
  const officeHours = officeHoursIn(lines);
  const timed = lines.filter((line) => hasTime(line) && !officeHours.includes(line));
  const days = lines.filter(({ text }) => findWeekdays(text).weekdays.length > 0);
  // A class timetable may give the time of lunch, and of nothing else.
  const periods = lines.filter(({ text }) => PERIOD.test(text));
  if (timed.length < periods.length || (timed.length === 0 && days.length > 1))
    return "noClockTimes";
  const lacksEnds = timed.length > 0 && timed.every(({ text }) => !findTimes(text).end);
  return lacksEnds && days.length > 0 ? "noEndTimes" : "unreadablePhoto";
}
