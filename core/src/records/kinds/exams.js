import * as z from "zod";
import * as field from "../fields.js";

const schema = z.object({ childId: field.recordId, title: field.text, date: field.date });

export default {
  schema,
  owners: ["childId"],
};
