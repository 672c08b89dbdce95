// Families at the limits, as the changes that make them.
import { addDays, datesBetween, instantOf, LIMITS, weekdayOf } from "#core";

const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];
const SCHOOL_DAYS = [1, 2, 3, 4, 5];
const TERM_DAYS = 182;
const TERMS = 24;

const times = (count, make) => Array.from({ length: count }, (_, n) => make(n));
const named = (collection, prefix, count, fieldsOf) =>
  times(count, (n) => ({ collection, id: `${prefix}${n}`, fields: fieldsOf(n) }));
const longText = (n) => String(n).padEnd(LIMITS.text, "뷁");

const onDay = (collection, eventId, date, fields) => ({
  collection,
  id: `${eventId}:${date}`,
  fields: { eventId, date, ...fields },
});

export const doneMark = (eventId, date) =>
  onDay("exceptions", eventId, date, { doneAt: new Date(instantOf(date, "18:00")).toISOString() });

function paymentOf(academyId, monthsFrom2000) {
  const month = String((monthsFrom2000 % 12) + 1).padStart(2, "0");
  const periodMonth = `${2000 + Math.floor(monthsFrom2000 / 12)}-${month}`;
  const fields = { academyId, periodMonth, amount: 180_000, paidAt: `${periodMonth}-05T03:00:00Z` };
  return { collection: "payments", id: `${academyId}:${periodMonth}`, fields };
}

/** How the worst family shares out its room. */
export const WORST_SHARES = {
  oneOffs: 3,
  breaks: 3,
  exceptions: 2,
  absences: 1,
  exams: 0.5,
  busyTimes: 0.5,
};

/**
 * A family with no room left: every ride clashes with all the others, every text is as long as it
 * may be, and records name as many dates as they can, `spacing` days apart.
 */
export function fullFamily({ today, driverId, shares = WORST_SHARES, spacing = 1 }) {
  const childOf = (n) => `child${n % LIMITS.children}`;
  const weeklyOf = (n) => `weekly${n % LIMITS.weeklyEvents}`;
  const dayOf = (n) => addDays(today, 1 + n * spacing);
  const ride = (n) => ({
    childId: childOf(n),
    academyId: `academy${n % LIMITS.academies}`,
    kind: "ride",
    title: longText(n),
    start: "15:00",
    end: "15:30",
    driverMemberId: driverId,
  });
  const onWeekly = (collection, count, fieldsOf) =>
    times(count, (n) => onDay(collection, weeklyOf(n), dayOf(n), fieldsOf(n)));

  const frame = [
    ...named("children", "child", LIMITS.children, (n) => ({ name: longText(n) })),
    ...named("academies", "academy", LIMITS.academies, (n) => ({
      name: longText(n),
      monthlyFee: 1,
    })),
    ...named("events", "weekly", LIMITS.weeklyEvents, (n) => ({ ...ride(n), weekdays: EVERY_DAY })),
  ];
  const total = Object.values(shares).reduce((sum, share) => sum + share);
  const countOf = (name) => Math.floor(((LIMITS.records - frame.length) * shares[name]) / total);
  return [
    ...frame,
    ...named("events", "once", countOf("oneOffs"), (n) => ({
      ...ride(n),
      date: dayOf(Math.floor(n / LIMITS.eventsOnDate)),
    })),
    ...named("breaks", "break", countOf("breaks"), (n) => ({
      title: longText(n),
      from: dayOf(n),
      to: dayOf(n),
      eventId: weeklyOf(n),
    })),
    ...onWeekly("exceptions", countOf("exceptions"), () => ({ start: "14:50", end: "15:20" })),
    ...onWeekly("absences", countOf("absences"), (n) => ({
      childId: childOf(n % LIMITS.weeklyEvents),
    })),
    ...named("exams", "exam", countOf("exams"), (n) => ({
      childId: childOf(n),
      title: longText(n),
      date: addDays(today, 1),
    })),
    ...named("busyTimes", "busy", countOf("busyTimes"), (n) => ({
      memberId: driverId,
      title: longText(n),
      weekdays: EVERY_DAY,
      start: "09:00",
      end: "18:00",
    })),
    ...times(LIMITS.records / 2, (n) => paymentOf(`academy${n % 100}`, Math.floor(n / 100))),
  ];
}

/** Five classes on every school day, each with a ride there and back: 50 rides a week. */
function termOf(startsOn, driverIds, prefix) {
  const endsOn = addDays(startsOn, TERM_DAYS - 1);
  return times(5, (n) => {
    const id = `${prefix}-class${n}`;
    const hour = 13 + n;
    const event = {
      childId: `child${n % 3}`,
      academyId: `academy${n}`,
      weekdays: SCHOOL_DAYS,
      startsOn,
      endsOn,
    };
    const ride = (anchor, start, end, offsetMinutes) => ({
      collection: "events",
      id: `${id}-${anchor}`,
      fields: {
        ...event,
        kind: "ride",
        title: anchor === "start" ? "등원" : "하원",
        start: `${hour}:${start}`,
        end: `${hour}:${end}`,
        driverMemberId: driverIds[n % driverIds.length],
        forEventId: id,
        anchor,
        offsetMinutes,
      },
    });
    const lesson = {
      ...event,
      kind: "academy",
      title: "수학",
      start: `${hour}:10`,
      end: `${hour}:50`,
    };
    return [
      { collection: "events", id, fields: lesson },
      ride("start", "00", "10", -10),
      ride("end", "50", "59", 0),
    ];
  }).flat();
}

/**
 * `terms` half-years, of which the last has a month to run. Every ride before `today` is done, and
 * each week has two moved classes and an absence. Ids are as long as a phone's.
 */
export function childhood({ today, driverIds, terms = TERMS }) {
  const changes = [
    ...named("children", "child", 3, (n) => ({ name: ["민준", "서연", "하준"][n] })),
    ...named("academies", "academy", 9, (n) => ({ name: `학원 ${n}` })),
  ];
  const thisMonth = Number(today.slice(2, 4)) * 12 + Number(today.slice(5, 7)) - 1;
  for (let term = 0; term < terms; term += 1) {
    const startsOn = addDays(today, 30 - (terms - term) * TERM_DAYS);
    const prefix = `t${startsOn}`;
    const events = termOf(startsOn, driverIds, prefix);
    const rides = events.filter(({ fields }) => fields.kind === "ride");
    changes.push(...events);
    for (const date of datesBetween(startsOn, events[0].fields.endsOn)) {
      const weekday = weekdayOf(date);
      if (date >= today || !SCHOOL_DAYS.includes(weekday)) continue;
      changes.push(...rides.map(({ id }) => doneMark(id, date)));
      const lessonId = `${prefix}-class0`;
      if (weekday <= 2)
        changes.push(onDay("exceptions", lessonId, date, { start: "13:00", end: "13:40" }));
      if (weekday === 5)
        changes.push(onDay("absences", lessonId, date, { childId: "child0", status: "dismissed" }));
    }
    changes.push(
      ...times(6 * 9, (n) =>
        paymentOf(`academy${n % 9}`, thisMonth - term * 6 - Math.floor(n / 9)),
      ),
    );
  }
  return changes;
}
