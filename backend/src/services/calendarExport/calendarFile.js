// Entries are written as jCal (RFC 7265), which ical.js turns into escaped and folded text.
import ICAL from "ical.js";
import { findRecord, instantOf, periodTimes, LIMITS } from "#core";
import { refusal } from "../../utils/ApiError.js";
import { breathe } from "../../utils/breathe.js";
import { calendarEntries } from "./entries.js";

// The space that begins a folded line counts towards the limit of 75 bytes.
ICAL.foldLength = 74;

const ZONE = "Asia/Seoul";
const ZONE_DEFINITION = [
  "BEGIN:VTIMEZONE",
  `TZID:${ZONE}`,
  "BEGIN:STANDARD",
  "DTSTART:19700101T000000",
  "TZOFFSETFROM:+0900",
  "TZOFFSETTO:+0900",
  "TZNAME:KST",
  "END:STANDARD",
  "END:VTIMEZONE",
];
const DAY_CODES = ["SU", "MO", "TU", "WE", "TH", "FR", "SA"];
const WORDS = {
  en: {
    driver: "Driver",
    makeup: "Make-up",
    estimated: "Times are estimated.",
    sample: "Sample data",
  },
  ko: { driver: "운전", makeup: "보강", estimated: "예상 시간이에요.", sample: "예시 데이터" },
};

// Text may hold no control character but the line break.
const plain = (value) => value.replace(/\r\n?/g, "\n").replace(/[^\n\P{Cc}]/gu, " ");
const text = (name, value) => [name, {}, "text", plain(value)];
const inUtc = (ms) => `${new Date(ms).toISOString().slice(0, 19)}Z`;
const inKorea = (name, dates, time) => [
  ...[name, { tzid: ZONE }, "date-time"],
  ...dates.map((date) => `${date}T${time}:00`),
];

function descriptionOf(item, child, members, words) {
  const driver = findRecord(members, item.driverMemberId);
  const periods = item.schoolDay ? periodTimes(child, item.schoolDay.periods ?? []) : [];
  return [
    child.name,
    driver && `${words.driver}: ${driver.displayName}`,
    ...periods.map(({ start, subject }) => `${start} ${subject}`),
    item.estimated && words.estimated,
    item.schoolDay?.sample && words.sample,
  ]
    .filter(Boolean)
    .join("\n");
}

function placeOf(item, academies) {
  const academy = findRecord(academies, item.academyId);
  const pin = item.event?.location ?? academy;
  return [
    academy && text("location", [academy.name, academy.address].filter(Boolean).join("\n")),
    pin?.lat != null && ["geo", {}, "float", [pin.lat, pin.lng]],
  ];
}

function ruleOf({ weekdays, everyWeeks, until, skipped }, time) {
  const rule = {
    freq: "WEEKLY",
    ...(everyWeeks > 1 && { interval: everyWeeks, wkst: ICAL.Time.MONDAY }),
    ...(until && { until: inUtc(instantOf(until, time)) }),
    byday: weekdays.map((weekday) => DAY_CODES[weekday]),
  };
  return [["rrule", {}, "recur", rule], skipped.length > 0 && inKorea("exdate", skipped, time)];
}

function eventOf({ id, date, item, repeat }, data, nowMs, words) {
  const child = findRecord(data.children, item.childId);
  const isUnlabelled = item.kind === "makeup" && !item.title.includes(words.makeup);
  const properties = [
    text("uid", `${encodeURIComponent(id)}@${data.family.id}`),
    ["dtstamp", {}, "date-time", inUtc(nowMs)],
    inKorea("dtstart", [date], item.start),
    inKorea("dtend", [date], item.end),
    ...(repeat ? ruleOf(repeat, item.start) : []),
    text("summary", `${child.name} · ${item.title}${isUnlabelled ? ` (${words.makeup})` : ""}`),
    text("description", descriptionOf(item, child, data.members, words)),
    ...placeOf(item, data.academies),
  ];
  return ["vevent", properties.filter(Boolean), []];
}

/** A family's schedule as an iCalendar file's bytes. The zone makes it valid even with no events. */
export async function calendarFile(data, nowMs, language) {
  const name = plain(data.family.name).replace(/\s+/g, " ");
  const head = [
    "BEGIN:VCALENDAR",
    "VERSION:2.0",
    `PRODID:-//Family Planner//Family Planner//${language.toUpperCase()}`,
    ICAL.stringify.property(["x-wr-calname", {}, "unknown", name], ICAL.design.icalendar),
    ...ZONE_DEFINITION,
  ];
  const linesOf = (lines) => Buffer.from(`${lines}\r\n`);
  const parts = [linesOf(head.join("\r\n"))];
  let bytes = 0;
  for (const entry of await calendarEntries(data, nowMs)) {
    const event = eventOf(entry, data, nowMs, WORDS[language]);
    parts.push(linesOf(ICAL.stringify.component(event, ICAL.design.icalendar)));
    bytes += parts.at(-1).length;
    if (bytes > LIMITS.exportedBytes) throw refusal("tooManyDaysToExport");
    await breathe();
  }
  return Buffer.concat([...parts, linesOf("END:VCALENDAR")]);
}
