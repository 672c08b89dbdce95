import { addDays, LIMITS, WEEKDAYS } from "#core";
import { named, onDay, paymentOf, times } from "./largeFamilies.js";

const childOf = (n) => `child${n % LIMITS.children}`;
const weeklyOf = (n) => `weekly${n % LIMITS.weeklyEvents}`;
const longText = (n) => String(n).padEnd(LIMITS.text, "뷁");

const ride = (n, driverMemberId) => ({
  childId: childOf(n),
  academyId: `academy${n % LIMITS.academies}`,
  kind: "ride",
  title: longText(n),
  start: "15:00",
  end: "15:30",
  driverMemberId,
});

// Each makes up to `count` records, of which the nth is about the date `dayOf(n)`.
const FILLERS = {
  oneOffs: (count, { today, driverId }) =>
    named("events", "once", count, (n) => ({
      ...ride(n, driverId),
      date: addDays(today, Math.floor(n / LIMITS.eventsOnDate)),
    })),
  ended: (count, { today, driverId }) =>
    named(
      "events",
      "ended",
      Math.min(count, LIMITS.weeklyEventsInYear - LIMITS.weeklyEvents),
      (n) => ({
        ...ride(n, driverId),
        weekdays: WEEKDAYS,
        endsOn: addDays(today, -1),
      }),
    ),
  segments: (count, { today }) =>
    times(count, (n) => {
      const seriesId = weeklyOf(Math.floor(n / LIMITS.segments));
      const startsOn = addDays(today, 1 + (n % LIMITS.segments));
      const fields = { seriesId, startsOn, memo: longText(n) };
      return { collection: "events", id: `${seriesId}@${startsOn}`, fields };
    }),
  breaks: (count, { dayOf }) =>
    named("breaks", "break", count, (n) => ({
      title: longText(n),
      from: dayOf(n),
      to: dayOf(n),
      eventId: weeklyOf(2 * n),
    })),
  exceptions: (count, { freeDayOf }) =>
    times(count, (n) =>
      onDay("exceptions", weeklyOf(n), freeDayOf(n), { start: "14:50", end: "15:20" }),
    ),
  absences: (count, { freeDayOf }) =>
    times(count, (n) =>
      onDay("absences", weeklyOf(n), freeDayOf(n), { childId: childOf(n % LIMITS.weeklyEvents) }),
    ),
  exams: (count, { dayOf }) =>
    named("exams", "exam", count, (n) => ({
      childId: childOf(n),
      title: longText(n),
      date: dayOf(n),
    })),
  busyTimes: (count, { driverId }) =>
    named("busyTimes", "busy", count, (n) => ({
      memberId: driverId,
      title: longText(n),
      weekdays: WEEKDAYS,
      start: "09:00",
      end: "14:00",
    })),
  acceptedProblems: (count) =>
    named("acceptedProblems", "fine", count, () => ({
      childId: childOf(0),
      eventId: weeklyOf(0),
      start: "15:30",
      weekdays: WEEKDAYS,
    })),
};

export const FILLINGS = Object.keys(FILLERS);

/**
 * The changes that leave a family no room: every ride clashes with all the others, and every text is
 * as long as it may be. `shares` deals the room out among FILLINGS, whose dates are `spacing` days
 * apart: 0 piles them up, and more spreads them out.
 */
export function fullFamily({ today, driverId, shares, spacing }) {
  const dayOf = (n) => addDays(today, 1 + n * spacing);
  // An event has one exception or absence a day.
  const freeDayOf = (n) => addDays(dayOf(n), Math.floor(n / LIMITS.weeklyEvents));
  const plan = { today, driverId, dayOf, freeDayOf };
  const frame = [
    ...named("children", "child", LIMITS.children, (n) => ({ name: longText(n) })),
    ...named("academies", "academy", LIMITS.academies, (n) => ({
      name: longText(n),
      monthlyFee: 1,
      dueDay: 14,
    })),
    ...named("events", "weekly", LIMITS.weeklyEvents, (n) => ({
      ...ride(n, driverId),
      weekdays: [0],
    })),
  ];
  const total = Object.values(shares).reduce((sum, share) => sum + share);
  const roomFor = (share) => Math.floor(((LIMITS.records - frame.length) * share) / total);
  return [
    ...frame,
    ...Object.entries(shares).flatMap(([name, share]) => FILLERS[name](roomFor(share), plan)),
    ...times(LIMITS.records / 2, (n) =>
      paymentOf(`academy${n % LIMITS.academies}`, Math.floor(n / LIMITS.academies)),
    ),
    // Last, since every push after it has far more to plan.
    ...named("events", "weekly", LIMITS.weeklyEvents, () => ({ weekdays: WEEKDAYS })),
  ];
}
