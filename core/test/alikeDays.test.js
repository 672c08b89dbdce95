import assert from "node:assert/strict";
import test from "node:test";
import fc from "fast-check";
import { createPlanner, datesBetween, firstAlikeDates } from "../src/index.js";
import { randomFamilyWithAdults } from "./support/randomAdults.js";

const DATES = datesBetween("2027-02-01", "2027-06-30");

const withoutSchoolDays = ({ items, ...day }) => ({
  ...day,
  items: items.map(({ schoolDay, ...item }) => item),
});

test("dates that are called alike have the same plan, before and after an edit", () => {
  const holds = (before, other, everyWeeks) => {
    const events = other.events.map((event, n) => (n % 2 ? event : { ...event, everyWeeks }));
    const versions = [before, { ...before, events }];
    const firsts = firstAlikeDates(DATES, versions);
    assert.ok(new Set(firsts).size < DATES.length);
    for (const { day } of versions.map((records) => createPlanner(records))) {
      const planOf = (date) => JSON.stringify(withoutSchoolDays(day(date)));
      DATES.forEach((date, n) => assert.equal(planOf(date), planOf(firsts[n]), date));
    }
  };
  const rhythm = fc.constantFrom(1, 1, 2, 3, 4);
  fc.assert(fc.property(randomFamilyWithAdults, randomFamilyWithAdults, rhythm, holds), {
    seed: 3,
    numRuns: 40,
  });
});
