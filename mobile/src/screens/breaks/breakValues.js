// Between the break form's values and the breaks that it saves.
import { recordSchemas, schoolChildId, schoolEventId } from "@family-planner/core";
import * as z from "zod";

// `what` is one of these or an academy's id.
export const [EVERYTHING, SCHOOL, ONE_EVENT] = ["everything", "school", "event"];

export const breakFormSchema = recordSchemas.breaks.safeExtend({ what: z.string() });

function whatStops({ eventId, academyId }) {
  if (eventId) return schoolChildId(eventId) ? SCHOOL : ONE_EVENT;
  return academyId ?? EVERYTHING;
}

export const breakValues = (pause) => ({
  title: pause.title ?? "",
  from: pause.from,
  to: pause.to ?? "",
  what: whatStops(pause),
  childId: pause.childId ?? (pause.eventId && schoolChildId(pause.eventId)) ?? null,
  withSchoolEvents: Boolean(pause.withSchoolEvents),
});

/** What each break stops. School for all is one break for each pupil. */
export function targetsOf({ what, childId }, { eventId, pupils }) {
  const none = { childId, academyId: null, eventId: null };
  // An event may pass to another child, and its break must go along.
  if (what === ONE_EVENT) return [{ ...none, childId: null, eventId }];
  if (what === EVERYTHING) return [none];
  if (what !== SCHOOL) return [{ ...none, academyId: what }];
  const childIds = childId ? [childId] : pupils.map(({ id }) => id);
  return childIds.map((id) => ({ ...none, childId: id, eventId: schoolEventId(id) }));
}
