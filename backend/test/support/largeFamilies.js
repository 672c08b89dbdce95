// Large families, as the changes that make them.
import { addDays, datesBetween, instantOf, weekdayOf } from "#core";

const SCHOOL_DAYS = [1, 2, 3, 4, 5];
const TERM_DAYS = 182;
const TERMS = 24;

export const times = (count, make) => Array.from({ length: count }, (_, n) => make(n));
export const named = (collection, prefix, count, fieldsOf) =>
  times(count, (n) => ({ collection, id: `${prefix}${n}`, fields: fieldsOf(n) }));

export const onDay = (collection, eventId, date, fields) => ({
  collection,
  id: `${eventId}:${date}`,
  fields: { eventId, date, ...fields },
});

export const doneMark = (eventId, date) =>
  onDay("exceptions", eventId, date, { doneAt: new Date(instantOf(date, "18:00")).toISOString() });

export function paymentOf(academyId, monthsFrom2000) {
  const month = String((monthsFrom2000 % 12) + 1).padStart(2, "0");
  const periodMonth = `${2000 + Math.floor(monthsFrom2000 / 12)}-${month}`;
  const fields = { academyId, periodMonth, amount: 180_000, paidAt: `${periodMonth}-05T03:00:00Z` };
  return { collection: "payments", id: `${academyId}:${periodMonth}`, fields };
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
