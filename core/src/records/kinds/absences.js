import * as z from "zod";
import * as field from "../fields.js";

const { withDefault } = field;

const schema = z.object({
  childId: field.recordId,
  eventId: field.recordId,
  date: field.date,
  // Scheduled and done follow from the make-up event, so they are never stored.
  status: withDefault(field.oneOf(["pending", "dismissed"]), "pending"),
});

export default {
  schema,
  idOf: ({ eventId, date }) => `${eventId}:${date}`,
  guardianFields: field.names(`childId eventId date status makeupEventId`),
  owners: ["eventId"],
  plans: "series",
};
