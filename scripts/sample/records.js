import {
  addDays,
  bellOf,
  datesBetween,
  derivedId,
  instantOf,
  RECORD_COLORS,
  toClock,
  toMinutes,
  weekdayOf,
} from "#core";
import { SAMPLE_SCHOOLS } from "../../backend/src/services/school/sampleSchools.js";
import { ACADEMIES, CHILDREN, classesDrivenBy } from "./week.js";

const RIDE_MINUTES = 20;
const RECENT_DAYS = 60;
const YEAR_DAYS = 365;
const TERM_DAYS = 150;
const EXCEPTIONS_A_YEAR = 100;

const toChange = (collection, { id, ...fields }) => ({
  collection,
  id: id ?? derivedId(collection, fields),
  fields: { ...fields, deleted: false },
});

const isoAt = (date, time) => new Date(instantOf(date, time)).toISOString();
const datesOf = ({ weekdays }, from, to) =>
  datesBetween(from, to).filter((date) => weekdays.includes(weekdayOf(date)));

function childRecord(child, index, today) {
  const { address, ...school } = SAMPLE_SCHOOLS.find((s) => s.schoolCode === child.schoolCode);
  // The school year turns on the first of March.
  const schoolYear = Number(today.slice(0, 4)) - (today.slice(5) < "03-01" ? 1 : 0);
  return { ...child, ...school, schoolYear, color: RECORD_COLORS[index], bell: bellOf(school) };
}

function classWithRides({ hours: [start, end], dropOff, pickup, ...fields }, startsOn) {
  const lesson = { kind: "academy", academyId: fields.id, ...fields, start, end, startsOn };
  const ride = (name, label, anchor, offsetMinutes) => {
    const from = toMinutes(lesson[anchor]) + offsetMinutes;
    return {
      ...lesson,
      id: `${lesson.id}-${name}`,
      kind: "ride",
      title: `${lesson.title} ${label}`,
      mode: "car",
      start: toClock(from),
      end: toClock(from + RIDE_MINUTES),
      forEventId: lesson.id,
      anchor,
      offsetMinutes,
    };
  };
  return [
    lesson,
    dropOff && { ...ride("drop-off", "등원", "start", -RIDE_MINUTES), ...dropOff },
    pickup && { ...ride("pickup", "하원", "end", 0), ...pickup },
  ].filter(Boolean);
}

const paymentsUpTo = (today, since) =>
  datesBetween(`${since.slice(0, 7)}-01`, addDays(today, -1)).flatMap((dueDate) =>
    ACADEMIES.filter(({ dueDay }) => dueDay === Number(dueDate.slice(8))).map((academy) => ({
      academyId: academy.id,
      periodMonth: dueDate.slice(0, 7),
      amount: academy.monthlyFee,
      dueDate,
      paidAt: isoAt(dueDate, "09:30"),
    })),
  );

/** What the years leave behind: a new segment of every series each term, and rides marked done. */
function historyOf(events, since, today, years) {
  const pastDates = datesBetween(since, addDays(today, -1));
  const termStarts = pastDates.filter((_, day) => day > 0 && day % TERM_DAYS === 0);
  const segments = termStarts.flatMap((startsOn) =>
    events.map(({ id, ...fields }) => ({ ...fields, seriesId: id, startsOn })),
  );
  const rides = events
    .filter((event) => event.driverMemberId)
    .flatMap((ride) => datesOf(ride, since, pastDates.at(-1)).map((date) => ({ ride, date })));
  const count = years * EXCEPTIONS_A_YEAR;
  const exceptions = Array.from({ length: count }, (_, index) => {
    const { ride, date } = rides[Math.floor((index * rides.length) / count)];
    return { eventId: ride.id, date, doneAt: isoAt(date, ride.end) };
  });
  return { segments, exceptions };
}

/**
 * The changes that make the sample family as of `today`, given its parents' member ids. Each of
 * `years` adds about 60 event records, 100 exceptions and 96 payments of history.
 */
export function sampleChanges({ today, mom, dad, years = 0 }) {
  const since = addDays(today, -(years * YEAR_DAYS || RECENT_DAYS));
  const events = classesDrivenBy({ mom, dad }).flatMap((entry) => classWithRides(entry, since));
  const history = years ? historyOf(events, since, today, years) : { segments: [], exceptions: [] };
  const piano = events.find((event) => event.id === "piano");
  const missedOn = datesOf(piano, since, addDays(today, -1)).at(-1);

  const records = {
    children: CHILDREN.map((child, index) => childRecord(child, index, today)),
    academies: ACADEMIES.map((academy, index) => ({
      ...academy,
      address: `서울 양천구 샘플로 ${11 * (index + 1)}`,
      color: RECORD_COLORS[index + CHILDREN.length],
      feesFrom: since.slice(0, 7),
    })),
    events: [...events, ...history.segments],
    exceptions: history.exceptions,
    absences: [{ childId: piano.childId, eventId: piano.id, date: missedOn }],
    breaks: [{ id: "trip", title: "제주 여행", from: addDays(since, -4), to: addDays(since, -1) }],
    busyTimes: [
      {
        id: "work",
        memberId: dad,
        title: "근무",
        weekdays: [1, 2, 3, 4, 5],
        start: "09:00",
        end: "13:00",
      },
    ],
    payments: paymentsUpTo(today, since),
    exams: [
      { id: "dictation", childId: "hajun", title: "받아쓰기", date: addDays(today, -4) },
      { id: "level-test", childId: "seoyeon", title: "영어 레벨 테스트", date: addDays(today, 5) },
      { id: "midterm", childId: "minjun", title: "중간고사", date: addDays(today, 23) },
    ],
  };
  return Object.entries(records).flatMap(([collection, list]) =>
    list.map((record) => toChange(collection, record)),
  );
}

/** Fills a family made by createFamily, through the API. Resolves once school days are in. */
export async function seedSample({ mom, dad }, options) {
  await mom.api.save(sampleChanges({ mom: mom.member.id, dad: dad.member.id, ...options }));
  await mom.api.post("/school-days/refresh");
}
