// The rules again, as slowly and plainly as possible: sets of minutes, and no indexes.
import { holidayName, schoolHours } from "../../src/index.js";

const minuteOf = (time) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
const clockOf = (minute) => new Date(minute * 60_000).toISOString().slice(11, 16);
const minutesOf = ({ from, to }) => Array.from({ length: to - from }, (_, index) => from + index);

function inherit(event, segment) {
  if (segment.source || !segment.seriesId) return segment;
  const next = { ...event };
  for (const [key, value] of Object.entries(segment)) {
    const [name, weekday] = key.split(":");
    next[name] = weekday ? { ...next[name], [weekday]: value } : value;
  }
  return next;
}

function standingEvents(events, date) {
  return events
    .filter((event) => !event.seriesId)
    .flatMap((first) => {
      const begun = [first, ...events.filter((event) => event.seriesId === first.id)]
        .filter((segment) => (segment.startsOn ?? "") <= date)
        .sort((a, b) => (a.startsOn ?? "").localeCompare(b.startsOn ?? ""));
      return begun.length > 0 ? [begun.reduce(inherit, first)] : [];
    })
    .map((event) => ({
      ...event,
      eventId: event.seriesId ?? event.id,
      from: minuteOf(event.start),
      to: minuteOf(event.end),
      status: "on",
    }));
}

const fallsOn = (event, date, weekday) =>
  event.date ? event.date === date : event.weekdays.includes(weekday) && !(event.endsOn < date);

function schools(data, date, weekday) {
  return data.children.flatMap((child) => {
    const record = data.schoolDays.find((day) => day.childId === child.id && day.date === date);
    const eventId = `school:${child.id}`;
    const putOn = data.exceptions.some(
      (e) => e.eventId === eventId && e.date === date && e.cancelled === false,
    );
    if (!child.schoolCode || ([0, 6].includes(weekday) && record?.state !== "open" && !putOn))
      return [];
    const unless = holidayName(date) ? "cancelled" : "unknown";
    const status = { open: "on", closed: "cancelled" }[record?.state] ?? unless;
    return [
      {
        eventId,
        childId: child.id,
        kind: "school",
        status,
        ...schoolHours(child, weekday, record),
      },
    ];
  });
}

function settle(data, date, weekday, item, lesson) {
  const own = data.exceptions.find((e) => e.eventId === item.eventId && e.date === date) ?? {};
  if (lesson) {
    Object.assign(item, { childId: lesson.childId, academyId: lesson.academyId });
  }
  const times = item.timesByWeekday?.[weekday];
  const follow = ({ start, end, offsetMinutes }) => {
    const from = (item.anchor === "start" ? lesson.from : lesson.to) + offsetMinutes;
    Object.assign(item, { from, to: Math.min(from + minuteOf(end) - minuteOf(start), 1439) });
  };
  if (lesson && item.anchor) follow(item);
  for (const given of [times, own].filter((entry) => entry?.start)) {
    if (lesson && item.anchor && given.offsetMinutes != null) follow(given);
    else Object.assign(item, { from: minuteOf(given.start), to: minuteOf(given.end) });
  }
  const paused = data.breaks.some(
    (pause) =>
      pause.from <= date &&
      date <= pause.to &&
      (!lesson || pause.eventId) &&
      ["childId", "academyId", "eventId"].every(
        (name) => !pause[name] || pause[name] === item[name],
      ),
  );
  if (paused && !item.date) item.status = "cancelled";
  if (own.cancelled != null) item.status = own.cancelled ? "cancelled" : "on";
  if (item.forEventId && !["on", "unknown"].includes(lesson?.status)) item.status = "cancelled";
  if (data.absences.some((a) => a.eventId === item.eventId && a.date === date))
    item.status = "absent";

  const named = own.driverMemberId ?? item.driversByWeekday?.[weekday] ?? item.driverMemberId;
  const driver = data.members.find(
    (member) => member.id === named && (member.role === "parent" || data.plus),
  );
  item.driver = item.kind === "ride" && driver ? driver.id : null;
  item.trip = item.kind === "ride" ? (own.tripId ?? item.tripId) : null;
}

function gapsOf(items) {
  const busy = new Set(
    items.filter(({ status }) => ["on", "unknown"].includes(status)).flatMap(minutesOf),
  );
  const runs = [];
  for (let minute = 7 * 60; minute < 22 * 60; minute++) {
    if (busy.has(minute)) continue;
    if (runs.at(-1)?.to === minute) runs.at(-1).to++;
    else runs.push({ from: minute, to: minute + 1 });
  }
  return runs
    .filter(({ from, to }) => to - from >= 30)
    .map(({ from, to }) => ({ start: clockOf(from), end: clockOf(to) }));
}

function inOneCar(a, b, items) {
  const rides = items.filter(({ trip }) => trip && trip === a.trip);
  const driven = new Set(rides.flatMap(minutesOf));
  const between = minutesOf({ from: a.from, to: b.from });
  return rides.includes(b) && between.every((minute) => driven.has(minute));
}

function overlapOf(a, b, items, plus) {
  if (a.forEventId === b.eventId || b.forEventId === a.eventId || inOneCar(a, b, items)) return [];
  const shared = minutesOf(a).filter((minute) => minutesOf(b).includes(minute)).length;
  const eventIds = [a.eventId, b.eventId];
  const oneDriver = a.driver && a.driver === b.driver;
  const short = a.to + (b.travelMinutes ?? 0) - b.from;
  if (oneDriver && shared) return [{ type: "driver", eventIds, minutes: shared }];
  if (oneDriver && plus && short > 0) return [{ type: "travel", eventIds, minutes: short }];
  return a.childId === b.childId && shared ? [{ type: "child", eventIds, minutes: shared }] : [];
}

export function naiveDay(data, date) {
  const weekday = new Date(`${date}T00:00Z`).getUTCDay();
  const events = standingEvents(data.events, date);
  const lessons = [
    ...schools(data, date, weekday),
    ...events.filter((event) => event.kind !== "ride" && fallsOn(event, date, weekday)),
  ];
  const lessonOf = (ride) => lessons.find(({ eventId }) => eventId === ride.forEventId);
  const rides = events
    .filter((event) => event.kind === "ride" && (!event.forEventId || lessonOf(event)))
    .filter((ride) => lessonOf(ride)?.date || fallsOn(ride, date, weekday));
  const items = [...lessons, ...rides];
  for (const item of lessons) settle(data, date, weekday, item);
  for (const ride of rides) settle(data, date, weekday, ride, lessonOf(ride));
  items.sort((a, b) => a.from - b.from || a.to - b.to || (a.eventId < b.eventId ? -1 : 1));
  const on = items.filter(({ status }) => status === "on");
  return {
    items: items.map((item) => [
      item.eventId,
      clockOf(item.from),
      clockOf(item.to),
      item.status,
      item.driver,
    ]),
    gaps: Object.fromEntries(
      data.children.map(({ id }) => [id, gapsOf(items.filter((item) => item.childId === id))]),
    ),
    overlaps: on.flatMap((a, index) =>
      on.slice(index + 1).flatMap((b) => overlapOf(a, b, on, data.plus)),
    ),
  };
}
