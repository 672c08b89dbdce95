import assert from "node:assert/strict";
import test from "node:test";
import fc from "fast-check";
import { crowdingAddedBy, crowdingOf } from "../src/index.js";

const TODAY = "2027-03-10";
const pickupFor = (forEventId) => ({ id: `${forEventId}-pickup`, kind: "ride", forEventId });

test("an ended series counts only in its years, and a ride counts as its class does", () => {
  const events = [
    { id: "piano", weekdays: [1], startsOn: "2027-03-01" },
    { id: "piano@2027-04-01", seriesId: "piano", startsOn: "2027-04-01", end: "17:00" },
    pickupFor("piano"),
    { id: "ballet", weekdays: [2], startsOn: "2026-03-01" },
    { id: "ballet@2026-09-01", seriesId: "ballet", startsOn: "2026-09-01", endsOn: "2027-02-28" },
    pickupFor("ballet"),
    { id: "recital", date: "2027-03-13" },
    pickupFor("recital"),
    { id: "dentist", date: "2027-03-12" },
    ...["a", "b", "c"].map((id) => ({ id, date: "2027-03-09" })),
  ];
  assert.deepEqual(Object.fromEntries(crowdingOf(events, TODAY)), {
    weekly: 2,
    "year 2026": 2,
    "year 2027": 4,
    "date 2027-03-09": 3,
    "date 2027-03-12": 1,
    "date 2027-03-13": 2,
  });
});

test("what each save adds sums up to the count of the whole", () => {
  const name = fc.constantFrom("a", "b", "c", "d");
  const date = fc.constantFrom("2025-05-01", "2027-03-01", "2028-01-01");
  const fields = { kind: fc.constantFrom("ride", "other"), date, startsOn: date, endsOn: date };
  const anyEvent = fc
    .record(
      { id: name, seriesId: name, forEventId: name, deleted: fc.boolean(), ...fields },
      { requiredKeys: ["id"] },
    )
    .filter(({ seriesId, startsOn }) => !seriesId || startsOn)
    .map((event) =>
      event.seriesId ? { ...event, id: `${event.seriesId}@${event.startsOn}` } : event,
    );
  const sumsUp = (saves) => {
    const events = new Map();
    const sums = new Map();
    for (const record of saves) {
      for (const [key, added] of crowdingAddedBy(record, [...events.values()], TODAY)) {
        sums.set(key, (sums.get(key) ?? 0) + added);
      }
      events.set(record.id, record);
    }
    assert.deepEqual(
      new Map([...sums].filter(([, sum]) => sum)),
      crowdingOf([...events.values()], TODAY),
    );
  };
  fc.assert(fc.property(fc.array(anyEvent, { minLength: 15 }), sumsUp), { seed: 1, numRuns: 300 });
});
