import ical from "ical-generator";
import { DateTime } from "luxon";
import { findRecord, koreanDate, periodTimes, plannerFor } from "#core";
import { calendarEntries } from "./entries.js";

const ZONE = "Asia/Seoul";
const ZONE_DEFINITION = `BEGIN:VTIMEZONE
TZID:${ZONE}
BEGIN:STANDARD
DTSTART:19700101T000000
TZOFFSETFROM:+0900
TZOFFSETTO:+0900
TZNAME:KST
END:STANDARD
END:VTIMEZONE`;
const DAY_CODES = ["SU", "MO", "TU", "WE", "TH", "FR", "SA"];
const WORDS = {
  en: { driver: "Driver", estimated: "Times are estimated.", sample: "Sample data" },
  ko: { driver: "운전", estimated: "예상 시간이에요.", sample: "예시 데이터" },
};

// ical-generator would write a plain Date in the server's own zone.
const inKorea = (date, time) => DateTime.fromISO(`${date}T${time}`, { zone: ZONE });

function descriptionOf(item, child, members, words) {
  const driver = findRecord(members, item.driverMemberId);
  const periods = periodTimes(child, item.schoolDay?.periods ?? []);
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

function locationOf(item, academies) {
  const academy = findRecord(academies, item.academyId);
  const pin = item.event?.location ?? academy;
  const geo = pin?.lat == null ? undefined : { lat: pin.lat, lon: pin.lng };
  if (academy) return { title: academy.name, address: academy.address, geo };
  return geo && { geo };
}

const ruleOf = ({ weekdays, until, skipped }, time) => ({
  freq: "WEEKLY",
  byDay: weekdays.map((weekday) => DAY_CODES[weekday]),
  until: until && inKorea(until, time),
  exclude: skipped.length ? skipped.map((date) => inKorea(date, time)) : undefined,
});

/** A family's schedule as an iCalendar file. */
export function calendarFile(data, nowMs, language) {
  const calendar = ical({
    name: data.family.name.replace(/\s+/g, " "),
    prodId: { company: "Family Planner", product: "Family Planner", language },
    timezone: { name: null, generator: () => ZONE_DEFINITION },
  });
  const entries = calendarEntries(data, plannerFor(data, nowMs), koreanDate(nowMs));
  for (const { id, date, item, repeat } of entries) {
    const child = findRecord(data.children, item.childId);
    calendar.createEvent({
      id: `${encodeURIComponent(id)}@${data.family.id}`,
      stamp: new Date(nowMs),
      timezone: ZONE,
      start: inKorea(date, item.start),
      end: inKorea(date, item.end),
      repeating: repeat && ruleOf(repeat, item.start),
      summary: `${child.name} · ${item.title}`,
      description: descriptionOf(item, child, data.members, WORDS[language]),
      location: locationOf(item, data.academies),
    });
  }
  return `${calendar}\r\n`;
}
