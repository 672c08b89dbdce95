import * as z from "zod";
import * as field from "../fields.js";

const { optional, rule } = field;

const schema = z
  .object({
    title: optional(field.text),
    from: field.date,
    to: field.date,
    childId: optional(field.recordId),
    academyId: optional(field.recordId),
    eventId: optional(field.recordId),
    // A break from school also pauses the child's weekly events of kind "school".
    withSchoolEvents: optional(field.flag),
  })
  .check(rule("to", "endsBeforeStart", (r) => r.from <= r.to));

export default {
  schema,
  groups: [["from", "to"]],
  guardianFields: field.names(`title from to childId academyId eventId withSchoolEvents`),
  owners: ["eventId", "childId"],
  plans: "family",
};
