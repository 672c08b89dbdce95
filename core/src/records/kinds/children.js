import * as z from "zod";
import { RECORD_COLORS } from "../colors.js";
import * as field from "../fields.js";

const { optional, rule, withDefault } = field;

const className = z.preprocess(
  (value) => (typeof value === "string" ? value.replace(/(\d)\s*반\s*$/, "$1") : value),
  z.union([z.int().min(1).max(99), field.text], "badClass"),
);

const bell = z
  .object(
    {
      firstPeriod: field.time,
      lessonMinutes: field.whole(20, 80),
      breakMinutes: field.whole(0, 30),
      lunchAfter: field.whole(1, 8),
      lunchMinutes: field.whole(10, 120),
    },
    "badBell",
  )
  .check(rule("firstPeriod", "lateFirstPeriod", (r) => r.firstPeriod <= "18:00"));

const schema = z
  .object({
    name: field.text,
    color: withDefault(field.color, RECORD_COLORS[0]),
    grade: optional(field.whole(1, 6)),
    classNo: optional(className),
    regionCode: optional(field.text),
    schoolCode: optional(field.text),
    schoolName: optional(field.text),
    schoolKind: optional(field.text),
    schoolAddress: optional(field.text),
    // Vocational and special schools restart class numbers in each department or course.
    department: optional(field.text),
    schoolYear: optional(field.whole(2000, 2099)),
    // Null until a parent confirms the hours: the preset for the school kind is then an estimate.
    bell: optional(bell),
    dismissalByWeekday: optional(field.byWeekday(field.time)),
    // Null until a parent has said, which counts as false.
    needsPickup: optional(field.flag),
  })
  .check(
    rule("grade", "required", (r) => !r.schoolCode || r.grade != null),
    rule("classNo", "required", (r) => !r.schoolCode || r.classNo != null),
    rule("schoolCode", "schoolNotFound", (r) => !r.schoolCode === !r.regionCode),
  );

export default {
  schema,
  groups: [
    field.names(`regionCode schoolCode schoolName schoolKind schoolAddress department grade classNo
      schoolYear`),
  ],
  guardianFields: field.names(`name color grade classNo regionCode schoolCode schoolName schoolKind
    schoolYear department bell dismissalByWeekday needsPickup`),
  plans: "family",
};
