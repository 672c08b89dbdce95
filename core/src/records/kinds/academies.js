import * as z from "zod";
import { RECORD_COLORS } from "../colors.js";
import * as field from "../fields.js";

const { optional, rule, withDefault } = field;

const schema = z
  .object({
    name: field.text,
    address: optional(field.text),
    lat: optional(field.latitude),
    lng: optional(field.longitude),
    monthlyFee: withDefault(field.won, 0),
    dueDay: withDefault(field.whole(1, 28), 1),
    color: withDefault(field.color, RECORD_COLORS[0]),
    feesFrom: optional(field.month),
    // By month, the fees that were overdue when the fee last changed.
    overdueFees: optional(z.record(field.month, field.won, "badMonth")),
    leftOn: optional(field.date),
  })
  .check(rule("lat", "badPin", (r) => (r.lat == null) === (r.lng == null)));

export default {
  schema,
  groups: [["lat", "lng"]],
  guardianFields: field.names(`name address lat lng color leftOn`),
  plans: "family",
};
