// "That's fine". It holds the times that were accepted, so that it lapses when they change.
import * as z from "zod";
import * as field from "../fields.js";

const { optional, rule } = field;

const schema = z
  .object({
    childId: field.recordId,
    eventId: field.recordId,
    // With it, an overlap of the two from `start` to `end`. Without, no pickup at `start`.
    otherEventId: optional(field.recordId),
    start: field.time,
    end: optional(field.time),
    date: optional(field.date),
    weekdays: optional(field.weekdays),
  })
  .check(
    rule("end", "required", (r) => !r.otherEventId || Boolean(r.end)),
    rule("weekdays", "noWeekday", (r) => Boolean(r.date || r.weekdays?.length)),
    rule("date", "dateAndWeekdays", (r) => !(r.date && r.weekdays?.length)),
  );

export default {
  schema,
  groups: [
    ["start", "end"],
    ["date", "weekdays"],
  ],
  guardianFields: field.names(`childId eventId otherEventId start end date weekdays`),
  owners: ["eventId"],
  plans: "family",
};
