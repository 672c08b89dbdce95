// The rules again, as slowly and plainly as possible: sets of minutes, and no indexes.
import { schoolHours } from "../../src/index.js";

const minuteOf = (time) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
const clockOf = (minute) => new Date(minute * 60_000).toISOString().slice(11, 16);
const minutesOf = ({ from, to }) => Array.from({ length: to - from }, (_, index) => from + index);

function standingEvents(events, date, weekday) {
  return events
    .filter((event) => !event.seriesId)
    .map((first) =>
      [first, ...events.filter((event) => event.seriesId === first.id)]
        .filter((segment) => (segment.startsOn ?? "") <= date)
        .reduce(
          (latest, segment) =>
            (segment.startsOn ?? "") >= (latest?.startsOn ?? "") ? segment : latest,
          null,
        ),
    )
    .filter(
      (event) => event && (event.date ? event.date === date : event.weekdays.includes(weekday)),
    )
    .filter((event) => event.date || !event.endsOn || date <= event.endsOn)
    .map((event) => ({
      ...event,
      eventId: event.seriesId ?? event.id,
      from: minuteOf(event.start),
      to: minuteOf(event.end),
      status: "on",
    }));
}

function schools(data, date, weekday) {
  return data.children.flatMap((child) => {
    const record = data.schoolDays.find((day) => day.childId === child.id && day.date === date);
    const eventId = `school:${child.id}`;
    const putOn = data.exceptions.some(
      (e) => e.eventId === eventId && e.date === date && e.cancelled === false,
    );
    if (!child.schoolCode || ([0, 6].includes(weekday) && record?.state !== "open" && !putOn))
      return [];
    const status = { open: "on", closed: "cancelled" }[record?.state] ?? "unknown";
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
  if (lesson && item.anchor) {
    const from = (item.anchor === "start" ? lesson.from : lesson.to) + item.offsetMinutes;
    Object.assign(item, { from, to: Math.min(from + item.to - item.from, 1439) });
  }
  if (own.start) Object.assign(item, { from: minuteOf(own.start), to: minuteOf(own.end) });
  const paused = data.breaks.some(
    (pause) =>
      pause.from <= date &&
      date <= pause.to &&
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

function overlapOf(a, b, plus) {
  if (a.forEventId === b.eventId || b.forEventId === a.eventId || (a.trip && a.trip === b.trip))
    return [];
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
  const items = [...schools(data, date, weekday), ...standingEvents(data.events, date, weekday)];
  const lessons = items.filter(({ kind }) => kind !== "ride");
  for (const item of lessons) settle(data, date, weekday, item);
  for (const item of items.filter(({ kind }) => kind === "ride")) {
    settle(
      data,
      date,
      weekday,
      item,
      lessons.find(({ eventId }) => eventId === item.forEventId),
    );
  }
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
      on.slice(index + 1).flatMap((b) => overlapOf(a, b, data.plus)),
    ),
  };
}
