import * as z from "zod";
import * as field from "../fields.js";

const { endsAfterStart, optional, rule, withDefault } = field;

export const EVENT_KINDS = ["school", "academy", "ride", "makeup", "other"];
export const RIDE_MODES = ["car", "walk", "shuttle", "other"];

const schema = z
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

export default {
  schema,
  groups: [
    ["start", "end", "forEventId", "anchor", "offsetMinutes"],
    ["date", "weekdays", "startsOn", "endsOn"],
  ],
  idOf: ({ seriesId, startsOn }) => (seriesId ? `${seriesId}@${startsOn}` : null),
  guardianFields: field.names(`childId kind title academyId date weekdays startsOn endsOn seriesId
    start end location source makeupOfAbsenceId mode driverMemberId driversByWeekday travelMinutes
    tripId forEventId anchor offsetMinutes`),
  owners: ["childId", "seriesId", "forEventId"],
  plans: "series",
};
