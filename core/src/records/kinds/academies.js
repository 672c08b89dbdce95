import * as z from "zod";
import { stampAcademy } from "../../academies/terms.js";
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
    // By month, amounts that a parent or a program set outright.
    overdueFees: optional(z.record(field.month, field.won, "badMonth")),
    leftOn: optional(field.date),
    // Null until a parent has said.
    closedOnHolidays: optional(field.flag),
  })
  .check(rule("lat", "badPin", (r) => (r.lat == null) === (r.lng == null)));

export default {
  schema,
  stamp: stampAcademy,
  groups: [["lat", "lng"]],
  guardianFields: field.names(`name address lat lng color leftOn closedOnHolidays`),
  plans: "family",
};
