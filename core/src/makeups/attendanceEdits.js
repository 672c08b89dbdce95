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

export const attendAfterAll = (data, item, date) => [
  ...forgetAbsence(data, item, date),
  ...withoutRivals(data, item),
];

export const putBackOn = (data, planner, item, date) => [
  ...restoreDay(planner, item, date),
  ...withoutRivals(data, item),
];

export const cancelDay = (data, item, date) => [
  changeDay(item.eventId, date, { cancelled: true }),
  ...forgetAbsence(data, item, date),
];

export const cancelFrom = (data, { eventId }, date) => [
  ...endSeries(data, eventId, date),
  ...forgetAbsences(data, eventId, (missed) => missed >= date),
];

/** The make-ups that these changes delete, so that the parent can be told. */
export const makeupsRemovedBy = (data, changes) =>
  data.events.filter(
    (event) =>
      event.kind === "makeup" &&
      changes.some(({ id, fields }) => id === event.id && fields.deleted),
  );
