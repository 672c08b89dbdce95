import * as z from "zod";
import * as field from "../fields.js";
import { NONE } from "./exceptions.js";

const { endsAfterStart, optional, rule } = field;

const MOST_FREE_DATES = 400;

const schema = z
  .object({
    memberId: field.recordId,
    title: optional(field.text),
    weekdays: optional(field.weekdays),
    from: optional(field.date),
    to: optional(field.date),
    // Without them, all day.
    start: optional(field.time),
    end: optional(field.time),
    onHolidays: optional(field.flag),
    freeDates: optional(z.array(field.date, "badDate").max(MOST_FREE_DATES, "badDate")),
  })
  .check(
    rule("memberId", "badId", (r) => r.memberId !== NONE),
    rule("weekdays", "noWeekday", (r) => r.weekdays?.length !== 0 || Boolean(r.from || r.to)),
    rule("to", "endsBeforeStart", (r) => !r.from || !r.to || r.from <= r.to),
    rule("start", "required", (r) => Boolean(r.start) || !r.end),
    rule("end", "required", (r) => Boolean(r.end) || !r.start),
    endsAfterStart,
  );

export default {
  schema,
  groups: [
    ["start", "end"],
    ["from", "to"],
  ],
  guardianFields: field.names(`memberId weekdays from to start end onHolidays freeDates`),
  ownFields: ["title"],
  owners: ["memberId"],
  plans: "family",
};
