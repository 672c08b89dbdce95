// A family's classes as a paper diary: a page for every date, and an edit rewrites each page in its
// scope. It has no series, segments or exceptions, so it shares no idea with the code under test.
import { datesBetween, daysBetween, holidayName, toClock, weekdayOf } from "../../src/index.js";

/** Seven weeks from a Monday, with three public holidays. */
export const DATES = datesBetween("2027-04-19", "2027-06-06");

const weekOf = (date) => Math.floor(daysBetween(DATES[0], date) / 7);
const same = (a, b) => JSON.stringify(a) === JSON.stringify(b);
const spanOn = (page, weekday) => page.spanOn[weekday] ?? page.span;
const driverOn = (page, weekday) => page.driverOn[weekday] ?? page.driver;

export const createDiary = () => ({ entries: new Map(), breaks: [], moves: [] });

/** A ride's span is in minutes from its class's start or end. */
export function addEntry(diary, id, { page, ...entry }) {
  const blank = () => structuredClone({ spanOn: {}, driverOn: {}, own: {}, ...page });
  diary.entries.set(id, { id, ...entry, pages: new Map(DATES.map((date) => [date, blank()])) });
}

export const pageOf = (diary, id, date) => diary.entries.get(id).pages.get(date);
const ridesOf = (diary, id) => [...diary.entries.values()].filter(({ classId }) => classId === id);

export function datesInScope({ scope, date, to }) {
  if (scope === "all") return DATES;
  const last = { day: date, between: to }[scope] ?? DATES.at(-1);
  return DATES.filter((day) => date <= day && day <= last);
}

function weekdaysOf(diary, id, date) {
  const { classId } = diary.entries.get(id);
  const { weekdays } = pageOf(diary, id, date);
  const held = classId ? weekdaysOf(diary, classId, date) : weekdays;
  return held.filter((weekday) => weekdays?.includes(weekday) ?? true);
}

/** Sets `name` ("title", "memo" or "childId"). */
export function setPlain(diary, id, edit, name, value) {
  const { own } = pageOf(diary, id, edit.date);
  const dates = datesInScope(edit);
  if (edit.scope === "day" && name !== "childId") own[name] = value;
  else {
    delete own[name];
    for (const date of dates) pageOf(diary, id, date)[name] = value;
  }
  for (const move of diary.moves) {
    if (move.id === id && dates.includes(move.from)) move.lesson[name] = value;
  }
}

/** `change` holds `from`, `to` or both. With `oneWeekday`, only the opened weekday is meant. */
export function setSpan(diary, id, edit, change, oneWeekday) {
  const weekday = weekdayOf(edit.date);
  const opened = pageOf(diary, id, edit.date);
  const isRide = Boolean(diary.entries.get(id).classId);
  const wholeSpan = () => ({ ...spanOn(opened, weekday), ...opened.own.span, ...change });
  if (edit.scope === "day") {
    opened.own.span = isRide ? wholeSpan() : { ...opened.own.span, ...change };
    return;
  }
  if (isRide && opened.own.span && Object.keys(change).length === 1) opened.own.span = wholeSpan();
  else for (const name of Object.keys(change)) delete opened.own.span?.[name];
  if (same(opened.own.span, {})) delete opened.own.span;

  const days = weekdaysOf(diary, id, edit.date);
  const agree = days.every((day) => same(spanOn(opened, day), spanOn(opened, weekday)));
  for (const date of datesInScope(edit)) {
    const page = pageOf(diary, id, date);
    const ownDays = oneWeekday
      ? [weekday]
      : (agree ? days : [weekday]).filter((d) => page.spanOn[d]);
    for (const day of ownDays) page.spanOn[day] = { ...spanOn(page, day), ...change };
    if (!oneWeekday) page.span = { ...page.span, ...change };
    for (const day of ownDays) if (same(page.spanOn[day], page.span)) delete page.spanOn[day];
  }
}

export function setDriver(diary, id, edit, driver, oneWeekday) {
  const weekday = weekdayOf(edit.date);
  const opened = pageOf(diary, id, edit.date);
  const replaced = weekdaysOf(diary, id, edit.date).filter((day) => opened.driverOn[day]);
  delete opened.own.driver;
  for (const date of datesInScope(edit)) {
    const page = pageOf(diary, id, date);
    if (oneWeekday) page.driverOn[weekday] = driver;
    else {
      page.driver = driver;
      for (const day of [weekday, ...replaced]) delete page.driverOn[day];
    }
  }
}

export function setWeekdays(diary, id, edit, weekdays) {
  for (const date of datesInScope(edit)) {
    const lesson = pageOf(diary, id, date);
    const before = lesson.weekdays;
    const removed = before.filter((day) => !weekdays.includes(day));
    const added = weekdays.filter((day) => !before.includes(day));
    const sourceOf = (day) => removed[added.indexOf(day)] ?? day;
    for (const page of [lesson, ...ridesOf(diary, id).map(({ pages }) => pages.get(date))]) {
      for (const map of [page.spanOn, page.driverOn]) {
        for (const day of added) map[day] = sourceOf(day) === day ? undefined : map[sourceOf(day)];
        for (const day of removed) delete map[day];
      }
      if (page === lesson) continue;
      const wentOn = page.weekdays ?? before;
      if (before.every((day) => wentOn.includes(day))) page.weekdays = null;
      else {
        const kept = weekdays.filter((day) => wentOn.includes(sourceOf(day)));
        const idle = [...wentOn, ...before].filter((day) => !weekdays.includes(day));
        page.weekdays = kept.length > 0 ? kept : idle;
      }
    }
    lesson.weekdays = weekdays;
  }
}

export const isCovered = (pause, id, childId) =>
  !pause.outside.includes(id) && [undefined, id, childId].includes(pause.eventId ?? pause.childId);

function lessonOn(diary, entry, date) {
  const page = entry.pages.get(date);
  const weekday = weekdayOf(date);
  const isOnWeek = (weekOf(date) - weekOf(entry.firstClass)) % entry.everyWeeks === 0;
  if (date < entry.startsOn || entry.endsOn < date) return null;
  if (!isOnWeek || !page.weekdays.includes(weekday)) return null;
  const paused =
    (entry.closesOnHolidays && holidayName(date)) ||
    diary.breaks.some(
      (pause) => pause.from <= date && date <= pause.to && isCovered(pause, entry.id, page.childId),
    );
  const moved = diary.moves.some((move) => move.id === entry.id && move.from === date);
  const { title, memo, childId } = { ...page, ...page.own };
  const on = !moved && !(page.own.cancelled ?? paused);
  return { title, memo, childId, on, ...spanOn(page, weekday), ...page.own.span };
}

/** A class and its rides on a date, or null. */
export function outingOn(diary, id, date) {
  const lesson = lessonOn(diary, diary.entries.get(id), date);
  const weekday = weekdayOf(date);
  const rides = ridesOf(diary, id)
    .filter((ride) => weekdaysOf(diary, ride.id, date).includes(weekday))
    .map(({ pages, ...ride }) => {
      const page = pages.get(date);
      const driver = page.own.driver ?? driverOn(page, weekday);
      return { ...ride, ...spanOn(page, weekday), ...page.own.span, driver };
    });
  return lesson && { lesson, rides };
}

/** Everything on a date, each ride with the `car` of rides that it is in. */
export function thingsOn(diary, date) {
  const classIds = [...diary.entries.values()]
    .filter(({ classId }) => !classId)
    .map(({ id }) => id);
  const outings = [
    ...classIds.map((id) => outingOn(diary, id, date)).filter(Boolean),
    ...diary.moves.filter((move) => move.to === date),
  ];
  const things = outings.flatMap(({ lesson, rides }) => [
    lesson,
    ...rides.map((ride) => {
      const anchor = ride.anchor === "start" ? lesson.from : lesson.to;
      const [from, to] = [anchor + ride.from, anchor + ride.to];
      return { ...lesson, ...ride, from, to, memo: null, title: `${ride.anchor}: ${lesson.title}` };
    }),
  ]);
  const meet = (a, b) => a.trip && a.trip === b.trip && a.from <= b.to && b.from <= a.to;
  return things.map((thing) => ({
    ...thing,
    car: things.filter((other) => other === thing || (thing.on && other.on && meet(thing, other))),
  }));
}

export const lineOf = ({ childId, title, memo, from, to, on, driver, car }) =>
  `${childId} ${title} (${memo}) ${toClock(from)}-${toClock(to)} ${on ? `on ×${car.length}` : "off"} ${driver ?? "none"}`;
