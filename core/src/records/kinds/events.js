import * as z from "zod";
import * as field from "../fields.js";
import { isSparse, weekdayKeys } from "../patches.js";

const { endsAfterStart, optional, rule, withDefault } = field;

export const EVENT_KINDS = ["school", "academy", "ride", "makeup", "other"];
export const RIDE_MODES = ["car", "walk", "shuttle", "other"];

const travelMinutes = field.whole(0, 600);
const times = z
  .object({ start: field.time, end: field.time, offsetMinutes: optional(field.offset) }, "badTime")
  .check(endsAfterStart);

const shape = {
  childId: field.recordId,
  kind: field.oneOf(EVENT_KINDS),
  title: field.text,
  // The part of a ride's title that stands for its class's.
  namedAfter: optional(field.text),
  memo: optional(field.text),
  academyId: optional(field.recordId),
  date: optional(field.date),
  weekdays: optional(field.weekdays),
  everyWeeks: optional(field.whole(1, 4)),
  rhythmFrom: optional(field.date),
  startsOn: optional(field.date),
  endsOn: optional(field.date),
  seriesId: optional(field.recordId),
  start: field.time,
  end: field.time,
  timesByWeekday: optional(field.byWeekday(times)),
  startsAtDismissal: optional(field.flag),
  outsideBreakIds: optional(z.array(field.recordId, "badId").max(100, "badId")),
  location: optional(z.object({ lat: field.latitude, lng: field.longitude }, "badPin")),
  source: withDefault(field.oneOf(["manual", "school", "scan"]), "manual"),
  makeupOfAbsenceId: optional(field.recordId),
  movedFromId: optional(field.recordId),
  movedFromDate: optional(field.date),
  mode: optional(field.oneOf(RIDE_MODES)),
  driverMemberId: optional(field.recordId),
  driversByWeekday: optional(field.byWeekday(field.recordId)),
  travelMinutes: withDefault(travelMinutes, 0),
  tripId: optional(field.recordId),
  forEventId: optional(field.recordId),
  anchor: optional(field.oneOf(["start", "end"])),
  offsetMinutes: optional(field.offset),
};

const RULES = [
  endsAfterStart,
  rule("date", "dateAndWeekdays", (r) => !(r.date && r.weekdays?.length)),
  rule("endsOn", "endsBeforeStart", (r) => !r.startsOn || !r.endsOn || r.startsOn <= r.endsOn),
  rule("startsOn", "required", (r) => !r.seriesId || Boolean(r.startsOn)),
];

const schema = z.object(shape).check(
  ...RULES,
  // A class's ride goes whenever the class does.
  rule("weekdays", "noWeekday", (r) =>
    Boolean(r.date || r.weekdays?.length || (r.kind === "ride" && r.forEventId && !r.weekdays)),
  ),
  rule("forEventId", "required", (r) => !r.anchor || Boolean(r.forEventId)),
  rule("movedFromDate", "required", (r) => !r.movedFromId || Boolean(r.movedFromDate)),
);

const { source, ...inherited } = shape;
const segmentSchema = z
  .object({ ...inherited, travelMinutes: optional(travelMinutes), ...field.weekdayShape(shape) })
  .partial()
  .check(...RULES);

export default {
  schema,
  schemaOf: (record) => (isSparse(record) ? segmentSchema : schema),
  groups: [
    ["start", "end", "forEventId", "anchor", "offsetMinutes"],
    ["date", "weekdays"],
    ["title", "namedAfter"],
  ],
  idOf: ({ seriesId, startsOn }) => (seriesId ? `${seriesId}@${startsOn}` : null),
  guardianFields: [
    ...field.names(`childId kind title namedAfter memo academyId date weekdays everyWeeks rhythmFrom
      startsOn endsOn seriesId start end timesByWeekday startsAtDismissal outsideBreakIds location
      source makeupOfAbsenceId movedFromId movedFromDate mode driverMemberId driversByWeekday
      travelMinutes tripId forEventId anchor offsetMinutes`),
    ...["timesByWeekday", "driversByWeekday"].flatMap(weekdayKeys),
  ],
  owners: ["seriesId", "forEventId", "movedFromId", "childId"],
  plans: "series",
};
