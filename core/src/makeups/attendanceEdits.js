// Edits to a class's days that also settle what was owed for them, so that an absence has at most
// one make-up and a make-up always has its absence.
import { changeDay, removeRecord, restoreDay } from "../edits/dayEdits.js";
import { deleteSeries, endSeries } from "../edits/seriesEdits.js";

const makeupsOf = (data, absenceId) =>
  data.events.filter((event) => absenceId && event.makeupOfAbsenceId === absenceId);

const removeAll = (data, makeups) => makeups.flatMap(({ id }) => deleteSeries(data, id));

function forgetAbsences(data, eventId, isInScope) {
  return data.absences
    .filter((absence) => absence.eventId === eventId && isInScope(absence.date))
    .flatMap(({ id }) => [removeRecord("absences", id), ...removeAll(data, makeupsOf(data, id))]);
}

/** A make-up that is on again takes the place of one that was booked meanwhile. */
function withoutRivals(data, { eventId, event }) {
  const rivals = makeupsOf(data, event?.makeupOfAbsenceId).filter(({ id }) => id !== eventId);
  return removeAll(data, rivals);
}

const forgetAbsence = (data, { eventId }, date) =>
  forgetAbsences(data, eventId, (missed) => missed === date);

/** Adds the deletion of what was booked for the classes that these changes delete. */
function withTheirMakeups(data, changes) {
  const isDeleted = (eventId) => changes.some(({ id, fields }) => id === eventId && fields.deleted);
  const makeups = data.absences
    .filter(({ eventId }) => isDeleted(eventId))
    .flatMap(({ id }) => makeupsOf(data, id))
    .filter(({ id }) => !isDeleted(id));
  return [...changes, ...removeAll(data, makeups)];
}

export const attendAfterAll = (data, item, date) => [
  ...forgetAbsence(data, item, date),
  ...withoutRivals(data, item),
];

export const putBackOn = (data, planner, item, date) => [
  ...withTheirMakeups(data, restoreDay(planner, item, date)),
  ...withoutRivals(data, item),
];

export const cancelDay = (data, item, date) => [
  changeDay(item.eventId, date, { cancelled: true }),
  ...forgetAbsence(data, item, date),
];

export const cancelFrom = (data, { eventId }, date) =>
  withTheirMakeups(data, [
    ...endSeries(data, eventId, date),
    ...forgetAbsences(data, eventId, (missed) => missed >= date),
  ]);

export const cancelAll = (data, { eventId }) => withTheirMakeups(data, deleteSeries(data, eventId));

/** The make-ups that these changes delete, so that the parent can be told. */
export const makeupsRemovedBy = (data, changes) =>
  data.events.filter(
    (event) =>
      event.kind === "makeup" &&
      changes.some(({ id, fields }) => id === event.id && fields.deleted),
  );
