// An absence stores only "pending" or "dismissed". The rest follows from its make-up event.
import { segmentOn } from "../planner/series.js";
import { schoolEventId } from "../records/records.js";
import { recordSchemas } from "../records/kinds/index.js";
import { valuesOf } from "../sync/merge.js";
import { toMinutes } from "../time/dates.js";

export const isMissed = (makeup, data) => {
  const isItsDay = ({ eventId, date }) => eventId === makeup.id && date === makeup.date;
  return (
    data.absences.some(isItsDay) || data.exceptions.some((day) => day.cancelled && isItsDay(day))
  );
};

/** The event that makes up for an absence. One that was itself missed or cancelled does not. */
export const makeupFor = (absence, data) =>
  data.events.find((event) => event.makeupOfAbsenceId === absence.id && !isMissed(event, data));

function statusWith(absence, makeup, today) {
  // A booking outranks a dismissal made on the other phone: the class is on the child's clock.
  if (!makeup) return absence.status === "dismissed" ? "dismissed" : "pending";
  return (makeup.date ?? makeup.endsOn ?? today) < today ? "done" : "scheduled";
}

/** "pending", "scheduled", "done" or "dismissed". */
export const absenceStatus = (absence, data, today) =>
  statusWith(absence, makeupFor(absence, data), today);

/** What was missed, or null once that class has been deleted. */
export function missedLesson(absence, data, planner) {
  const { eventId, childId, date } = absence;
  // The planner has the day's own hours; the series serves when it has since left that weekday.
  const lesson = planner.item(eventId, date) ?? segmentOn(data, eventId, date);
  if (!lesson) return null;
  const minutes = toMinutes(lesson.end) - toMinutes(lesson.start);
  const { title, academyId = null } = lesson;
  const location = (lesson.event ?? lesson).location ?? null;
  return { eventId, childId, date, title, academyId, location, minutes };
}

/** `{ absence, status, makeup }` for each absence, oldest first. A missed make-up is not one. */
export function makeupPocket(data, today) {
  const makeups = { ...data, events: data.events.filter((event) => event.makeupOfAbsenceId) };
  const makeupIds = new Set(makeups.events.map(({ id }) => id));
  const liveIds = new Set(data.events.map(({ id }) => id));
  for (const child of data.children) if (child.schoolCode) liveIds.add(schoolEventId(child.id));
  const childIds = new Set(data.children.map(({ id }) => id));
  return data.absences
    .filter(({ eventId }) => liveIds.has(eventId) && !makeupIds.has(eventId))
    .filter(({ childId }) => childIds.has(childId))
    .sort((a, b) => a.date.localeCompare(b.date))
    .map((absence) => {
      const makeup = makeupFor(absence, makeups);
      return { absence, makeup, status: statusWith(absence, makeup, today) };
    });
}

// Both parents' phones reach the same id, so booking one absence twice offline gives one make-up.
// An id that a missed or changed make-up used is passed over, or its marks would apply again.
function nextMakeupId(absence, data) {
  const used = new Set([
    ...data.events.map(({ id }) => id),
    ...[...data.absences, ...data.exceptions].map(({ eventId }) => eventId),
  ]);
  let attempt = 1;
  while (used.has(`makeup${attempt}:${absence.id}`)) attempt += 1;
  return `makeup${attempt}:${absence.id}`;
}

/** Every field is sent: the id may be that of an event that was edited and then deleted. */
export const replaceEvent = (id, fields) => ({
  collection: "events",
  id,
  fields: {
    ...valuesOf({}, Object.keys(recordSchemas.events.shape)),
    ...{ source: "manual", travelMinutes: 0, ...fields, deleted: false },
  },
});

/** The change that books a make-up for the `lesson` that `missedLesson` gave. */
export function bookMakeup(data, absence, lesson, { date, start, end }) {
  const { childId, title, academyId, location } = lesson;
  return replaceEvent(nextMakeupId(absence, data), {
    ...{ childId, title, academyId, location, date, start, end },
    kind: "makeup",
    makeupOfAbsenceId: absence.id,
  });
}

export const setAbsenceStatus = (absence, status) => ({
  collection: "absences",
  id: absence.id,
  fields: { status },
});
