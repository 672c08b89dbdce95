// Small builders for planner tests. March 2027 begins on a Monday.
import { applyChanges, createPlanner, editEvent } from "../../src/index.js";

export const family = (records = {}) => ({
  members: [
    { id: "mom", displayName: "Mom", role: "parent" },
    { id: "dad", displayName: "Dad", role: "parent" },
  ],
  children: [
    { id: "ann", name: "Ann" },
    { id: "ben", name: "Ben" },
    { id: "cy", name: "Cy" },
  ],
  events: [],
  exceptions: [],
  breaks: [],
  absences: [],
  schoolDays: [],
  ...records,
});

export const lesson = (id, span, fields) => {
  const [start, end] = span.split("-");
  return { id, childId: "ann", kind: "academy", title: id, weekdays: [1], start, end, ...fields };
};

export const ride = (id, span, fields) =>
  lesson(id, span, { kind: "ride", driverMemberId: "mom", ...fields });

export const exception = (eventId, date, fields) => ({
  id: `${eventId}:${date}`,
  eventId,
  date,
  ...fields,
});

export const pupil = (fields) => ({
  id: "ann",
  name: "Ann",
  grade: 3,
  regionCode: "B10",
  schoolCode: "1",
  schoolKind: "초등학교",
  ...fields,
});

export const schoolDay = (date, periodCount, fields) => ({
  childId: "ann",
  date,
  state: "open",
  periods: Array.from({ length: periodCount }, (_, index) => ({
    period: index + 1,
    subject: "국어",
  })),
  ...fields,
});

export const after = (data, ...changeLists) => applyChanges(data, changeLists.flat());

/** A day as short lines, such as "piano 16:00-17:00 on". */
export const linesOn = (data, date) =>
  createPlanner(data)
    .day(date)
    .items.map(({ eventId, start, end, status }) => `${eventId} ${start}-${end} ${status}`);

/** The changes that saving the edit form makes, as opened on `date`. */
export function editOf(data, eventId, date, scope, fields, more) {
  const planner = createPlanner(data);
  const item = planner.item(eventId, date);
  return editEvent(data, planner, { item, date, scope, fields, ...more });
}
