// The random families, with busy adults, children who must be fetched, and academies in buildings.
import fc from "fast-check";
import { toClock } from "../../src/index.js";
import { DATES, randomFamily } from "./randomFamily.js";

const maybe = (arbitrary) => fc.option(arbitrary, { freq: 2 });
const date = fc.constantFrom(...DATES);

export const randomBusyTimes = fc.array(
  fc
    .record({
      memberId: fc.constantFrom("mom", "dad", "gran"),
      weekdays: maybe(fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 })),
      from: maybe(date),
      to: maybe(date),
      onHolidays: fc.boolean(),
      freeDates: fc.subarray(DATES, { maxLength: 2 }),
      begins: fc.option(fc.constantFrom(540, 860, 900, 915, 945)),
      length: fc.constantFrom(1, 15, 30, 360),
    })
    .map(({ begins, length, ...fields }) => ({
      ...fields,
      ...(begins && { start: toClock(begins), end: toClock(begins + length) }),
    })),
  { maxLength: 4 },
);

const academiesIn = (isOneBuilding) => [
  { id: "a0", building: "tower", lat: 37.53, lng: 126.87 },
  isOneBuilding
    ? { id: "a1", building: "tower", lat: 37.5302, lng: 126.87 }
    : { id: "a1", building: "annex", lat: 37.5306, lng: 126.87 },
];

export const randomFamilyWithAdults = fc
  .tuple(randomFamily, randomBusyTimes, fc.subarray(["ann", "ben", "cy"]), fc.boolean())
  .map(([data, busyTimes, fetchedIds, isOneBuilding]) => ({
    ...data,
    busyTimes,
    academies: academiesIn(isOneBuilding),
    children: data.children.map((child) => ({
      ...child,
      needsPickup: fetchedIds.includes(child.id),
    })),
    events: data.events.map((event) =>
      event.kind === "other" && !event.academyId ? { ...event, kind: "school" } : event,
    ),
  }));
