// The screens keep a make-up with its absence. Two phones offline, or a program, may not.
import { z } from "zod";
import { earliestMakeupDate, isMissed, koreanDate, lastWriteOf } from "#core";
import { parseInput } from "../../utils/ApiError.js";
import { breathe } from "../../utils/breathe.js";
import { setDeleted } from "./orphans.js";

/** Refuses an edit that dates a make-up in the past and before its absence. */
export function checkMakeupDate(draft, record, before, editedAt) {
  const absence = draft.get("absences", record.makeupOfAbsenceId);
  const isAsBefore = record.date === before?.date && absence?.id === before?.makeupOfAbsenceId;
  if (!absence || !record.date || isAsBefore) return;
  const earliest = earliestMakeupDate(absence.date, koreanDate(editedAt));
  const date = z.string().refine((value) => value >= earliest, "beforeAbsence");
  parseInput(z.object({ date }), record);
}

function absenceIdsOf(draft, { collection, id, record }) {
  const event = draft.get("events", collection === "events" ? id : record.eventId);
  return event?.makeupOfAbsenceId ?? (collection === "absences" ? id : []);
}

/** The coming make-ups that must go: all but the newest, or all once the absence is taken back. */
function surplusOf(draft, absenceId) {
  const today = koreanDate(draft.now);
  const isTouched = ({ id }) =>
    draft.changedRows.some((row) => row.id === id || row.record.eventId === id);
  const coming = draft.data.events
    .filter((event) => event.makeupOfAbsenceId === absenceId && event.date >= today)
    .filter((event) => !isMissed(event, draft.data))
    .sort((a, b) => isTouched(b) - isTouched(a));
  const { deleted, eventId } = draft.row("absences", absenceId)?.record ?? {};
  // A make-up outlasts the deletion of its whole class.
  const isTakenBack = deleted && !draft.row("events", eventId)?.record.deleted;
  return isTakenBack ? coming : coming.slice(1);
}

/** Leaves each absence one make-up at most. Returns the bookings that this loses. */
export async function settleMakeups(draft) {
  const rows = draft.changedRows.filter(({ collection }) =>
    ["events", "exceptions", "absences"].includes(collection),
  );
  const winner = { memberId: draft.author?.id };
  const losses = [];
  for (const absenceId of new Set(rows.flatMap((row) => absenceIdsOf(draft, row)))) {
    for (const { id, date, start, end } of surplusOf(draft, absenceId)) {
      const row = draft.row("events", id);
      setDeleted(draft, row, true, winner);
      const loser = lastWriteOf(row.writes, ["date"]);
      losses.push({ collection: "events", id, loser, winner, fields: { date, start, end } });
    }
    await breathe();
  }
  return losses;
}
