import * as z from "zod";
import * as field from "../fields.js";
import { RIDE_MODES } from "./events.js";

const { endsAfterStart, optional, rule } = field;

/** In a driver, trip or memo field, overrides the usual value with none. */
export const NONE = "none";

const schema = z
  .object({
    eventId: field.recordId,
    date: field.date,
    cancelled: optional(field.flag),
    start: optional(field.time),
    end: optional(field.time),
    // With it, a ride's times give only its length, and it still follows its class.
    offsetMinutes: optional(field.offset),
    title: optional(field.text),
    memo: optional(field.text),
    mode: optional(field.oneOf(RIDE_MODES)),
    travelMinutes: optional(field.whole(0, 600)),
    driverMemberId: optional(field.recordId),
    tripId: optional(field.recordId),
    doneAt: optional(field.instant),
  })
  .check(
    endsAfterStart,
    rule("start", "required", (r) => r.offsetMinutes == null || Boolean(r.start && r.end)),
  );

export default {
  schema,
  groups: [["start", "end", "offsetMinutes"]],
  idOf: ({ eventId, date }) => `${eventId}:${date}`,
  guardianFields: field.names(`eventId date cancelled start end offsetMinutes title memo mode
    travelMinutes driverMemberId tripId doneAt`),
  owners: ["eventId"],
  plans: "series",
  dated: true,
};
