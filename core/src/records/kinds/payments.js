import * as z from "zod";
import * as field from "../fields.js";

const { optional } = field;

const schema = z.object({
  academyId: field.recordId,
  periodMonth: field.month,
  amount: field.won,
  // What was asked, where `amount` is what was paid.
  billedAmount: optional(field.won),
  dueDate: optional(field.date),
  paidAt: optional(field.instant),
  skipped: optional(field.flag),
});

export default {
  schema,
  groups: [["amount", "billedAmount", "paidAt", "skipped"]],
  idOf: ({ academyId, periodMonth }) => `${academyId}:${periodMonth}`,
  owners: ["academyId"],
  bulky: true,
};
