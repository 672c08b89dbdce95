import * as z from "zod";
import { LANGUAGES } from "../time/format.js";
import * as field from "./fields.js";
import { LIMITS } from "./limits.js";

const { optional, withDefault } = field;

/** In a driver or trip field, overrides the usual value with none. */
export const NONE = "none";
export const EVENT_KINDS = ["school", "academy", "ride", "makeup", "other"];
export const RIDE_MODES = ["car", "walk", "shuttle", "other"];
/** Each holds white text at a contrast of 4.5, and those near the overlap red come late. */
export const RECORD_COLORS = [
  "#2563EB",
  "#7C3AED",
  "#047857",
  "#854D0E",
  "#A21CAF",
  "#0E7490",
  "#4D7C0F",
  "#1E3A8A",
  "#BE185D",
  "#B45309",
  "#581C87",
  "#134E4A",
];
export const DEFAULT_SETTINGS = {
  briefingTime: "07:00",
  radarTime: "21:00",
  arrivalAlerts: false,
  maskNames: true,
  language: "ko",
  mutedAcademyIds: [],
};

/** A check across fields that is reported at one of them. */
const rule = (name, reason, holds) => z.refine(holds, { path: [name], error: reason });
const endsAfterStart = rule(
  "end",
  "endNotAfterStart",
  (r) => !r.start || !r.end || r.start < r.end,
);
const color = withDefault(field.color, RECORD_COLORS[0]);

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

const children = z
  .object({
    name: field.text,
    color,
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
  })
  .check(
    rule("grade", "required", (r) => !r.schoolCode || r.grade != null),
    rule("classNo", "required", (r) => !r.schoolCode || r.classNo != null),
    rule("schoolCode", "schoolNotFound", (r) => !r.schoolCode === !r.regionCode),
  );

const academies = z
  .object({
    name: field.text,
    address: optional(field.text),
    lat: optional(field.latitude),
    lng: optional(field.longitude),
    monthlyFee: withDefault(field.won, 0),
    dueDay: withDefault(field.whole(1, 28), 1),
    color,
    feesFrom: optional(field.month),
    // By month, the fees that were overdue when the fee last changed.
    overdueFees: optional(z.record(field.month, field.won, "badMonth")),
    leftOn: optional(field.date),
  })
  .check(rule("lat", "badPin", (r) => (r.lat == null) === (r.lng == null)));

const events = z
  .object({
    childId: field.recordId,
    kind: field.oneOf(EVENT_KINDS),
    title: field.text,
    academyId: optional(field.recordId),
    date: optional(field.date),
    weekdays: optional(field.weekdays),
    startsOn: optional(field.date),
    endsOn: optional(field.date),
    seriesId: optional(field.recordId),
    start: field.time,
    end: field.time,
    location: optional(z.object({ lat: field.latitude, lng: field.longitude }, "badPin")),
    source: withDefault(field.oneOf(["manual", "school", "scan"]), "manual"),
    makeupOfAbsenceId: optional(field.recordId),
    mode: optional(field.oneOf(RIDE_MODES)),
    driverMemberId: optional(field.recordId),
    driversByWeekday: optional(field.byWeekday(field.recordId)),
    travelMinutes: withDefault(field.whole(0, 600), 0),
    tripId: optional(field.recordId),
    forEventId: optional(field.recordId),
    anchor: optional(field.oneOf(["start", "end"])),
    offsetMinutes: optional(field.whole(-1439, 1439)),
  })
  .check(
    endsAfterStart,
    rule("weekdays", "noWeekday", (r) => Boolean(r.date || r.weekdays?.length)),
    rule("date", "dateAndWeekdays", (r) => !(r.date && r.weekdays?.length)),
    rule("endsOn", "endsBeforeStart", (r) => !r.startsOn || !r.endsOn || r.startsOn <= r.endsOn),
    rule("startsOn", "required", (r) => !r.seriesId || Boolean(r.startsOn)),
    rule("forEventId", "required", (r) => !r.anchor || Boolean(r.forEventId)),
  );

const exceptions = z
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

const breaks = z
  .object({
    title: optional(field.text),
    from: field.date,
    to: field.date,
    childId: optional(field.recordId),
    academyId: optional(field.recordId),
    eventId: optional(field.recordId),
  })
  .check(rule("to", "endsBeforeStart", (r) => r.from <= r.to));

const absences = z.object({
  childId: field.recordId,
  eventId: field.recordId,
  date: field.date,
  // Scheduled and done follow from the make-up event, so they are never stored.
  status: withDefault(field.oneOf(["pending", "dismissed"]), "pending"),
});

const payments = z.object({
  academyId: field.recordId,
  periodMonth: field.month,
  amount: field.won,
  dueDate: optional(field.date),
  paidAt: optional(field.instant),
  skipped: optional(field.flag),
});

const exams = z.object({ childId: field.recordId, title: field.text, date: field.date });

const settings = z.object({
  briefingTime: withDefault(field.time, DEFAULT_SETTINGS.briefingTime),
  radarTime: withDefault(field.time, DEFAULT_SETTINGS.radarTime),
  arrivalAlerts: withDefault(field.flag, DEFAULT_SETTINGS.arrivalAlerts),
  maskNames: withDefault(field.flag, DEFAULT_SETTINGS.maskNames),
  language: withDefault(field.oneOf(LANGUAGES), DEFAULT_SETTINGS.language),
  mutedAcademyIds: withDefault(z.array(field.recordId, "badId").max(LIMITS.academies, "badId"), []),
});

const familySchemas = {
  children,
  academies,
  events,
  exceptions,
  breaks,
  absences,
  payments,
  exams,
};

/** The collections that parents edit, each with CRUD routes. */
export const FAMILY_COLLECTIONS = Object.keys(familySchemas);

/** The fields that members may write. Fields that only the server writes are in no schema. */
export const recordSchemas = {
  ...familySchemas,
  settings,
  family: z.object({ name: field.text }),
  members: z.object({ displayName: field.text }),
  notifications: z.object({ read: field.flag }),
};
