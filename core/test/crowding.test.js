import assert from "node:assert/strict";
import test from "node:test";
import { crowdingOf } from "../src/index.js";

const TODAY = "2027-03-10";
const pickupFor = (forEventId) => ({ id: `${forEventId}-pickup`, kind: "ride", forEventId });

test("only what is still to come crowds a day, and a ride counts as its class does", () => {
  const events = [
    { id: "piano", weekdays: [1] },
    { id: "piano@2027-04-01", seriesId: "piano", startsOn: "2027-04-01", end: "17:00" },
    pickupFor("piano"),
    { id: "ballet", weekdays: [2] },
    { id: "ballet@2026-09-01", seriesId: "ballet", startsOn: "2026-09-01", endsOn: "2027-02-28" },
    pickupFor("ballet"),
    { id: "recital", date: "2027-03-13" },
    pickupFor("recital"),
    { id: "dentist", date: "2027-03-12" },
    ...["a", "b", "c"].map((id) => ({ id, date: "2027-03-09" })),
  ];
  assert.deepEqual(crowdingOf(events, TODAY), { weekly: 2, onDate: 2 });
});
