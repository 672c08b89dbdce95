import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { createPlanner, datesBetween } from "../src/index.js";
import { randomFamily } from "./support/randomFamily.js";

const DATES = datesBetween("2027-02-22", "2027-03-28");
const anyOrder = fc.shuffledSubarray(DATES, { minLength: DATES.length });

test("a day is planned the same, whichever days were planned before it", () => {
  const holds = (family, dates, fortnightlyId) => {
    const events = family.events.map((event) =>
      event.id === fortnightlyId ? { ...event, everyWeeks: 2 } : event,
    );
    const data = { ...family, events };
    const planner = createPlanner(data);
    for (const date of dates) assert.deepEqual(planner.day(date), createPlanner(data).day(date));
  };
  // With few series, most weeks do repeat.
  const thinned = fc
    .tuple(randomFamily, fc.subarray(["l0", "l1", "r0", "r1", "r2"]))
    .map(([family, ids]) => ({
      ...family,
      events: family.events.filter(({ id, seriesId }) => ids.includes(seriesId ?? id)),
    }));
  fc.assert(fc.property(thinned, anyOrder, fc.constantFrom("l0", "r0", null), holds), {
    seed: 2027,
    numRuns: 200,
  });
});
