import { breakCovers } from "../planner/item.js";
import { resolvedEvents, segmentOn, seriesIdOf } from "../planner/series.js";
import { findRecord, schoolChildId } from "../records/records.js";
import { changeDay } from "./dayEdits.js";
import { isInRange } from "./seriesEdits.js";

/** Enough of a planner item to tell whether a break covers it. */
function subjectOf(data, eventId, date) {
  const childId = schoolChildId(eventId);
  if (childId) return { eventId, childId, kind: "school" };
  const event = segmentOn(data, eventId, date);
  return event && !event.date ? { ...event, eventId, event } : null;
}

/** Adds or edits a break. Days that had been put on are off again where it newly covers them. */
export function saveBreak(data, id, fields) {
  const before = findRecord(data.breaks, id);
  const after = { ...before, ...fields, id };
  const isNewlyCovered = ({ eventId, date }) => {
    const subject = subjectOf(data, eventId, date);
    const covers = (pause) => pause && isInRange(pause, date) && breakCovers(pause, subject);
    return subject && covers(after) && !covers(before);
  };
  const putOn = data.exceptions.filter((day) => day.cancelled === false && isNewlyCovered(day));
  return [
    { collection: "breaks", id, fields },
    ...putOn.map(({ eventId, date }) => changeDay(eventId, date, { cancelled: null })),
  ];
}

/** For a break from school, the child's weekly events at school that it could pause too. */
export function schoolEventsIn(data, { eventId, from, to }) {
  const childId = eventId && schoolChildId(eventId);
  const meeting = resolvedEvents(data.events).filter(
    (event) =>
      event.kind === "school" &&
      event.childId === childId &&
      !event.date &&
      !(event.startsOn > to || event.endsOn < from),
  );
  return [...new Map(meeting.map((event) => [seriesIdOf(event), event])).values()];
}
