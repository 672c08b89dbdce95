import * as z from "zod";
import * as field from "../fields.js";

const { endsAfterStart, optional } = field;

/** In a driver or trip field, overrides the usual value with none. */
export const NONE = "none";

const schema = z
  .object({
    eventId: field.recordId,
    date: field.date,
    cancelled: optional(field.flag),
    start: optional(field.time),
    end: optional(field.time),
    driverMemberId: optional(field.recordId),
    tripId: optional(field.recordId),
    doneAt: optional(field.instant),
  })
  .check(endsAfterStart);

export default {
  schema,
  groups: [["start", "end"]],
  idOf: ({ eventId, date }) => `${eventId}:${date}`,
  guardianFields: field.names(`eventId date cancelled start end driverMemberId tripId doneAt`),
  plans: "series",
};
