// Segments as a program writes and reads them.
import assert from "node:assert/strict";
import test from "node:test";
import { createPlanner } from "#core";
import { ride, setUpTwoPhones } from "./support/index.js";

test("a segment inherits what it omits, also later changes, and is read whole", async (t) => {
  const { mom, child } = await setUpTwoPhones(t);
  const made = await mom.post("/events", {
    seriesId: "piano",
    startsOn: "2027-03-22",
    end: "17:00",
  });
  assert.deepEqual([made.id, made.title, made.start], ["piano@2027-03-22", "피아노", "15:00"]);

  await mom.patch("/events/piano", { title: "첼로", end: "16:30" });
  const planner = createPlanner({ children: [child], events: await mom.get("/events") });
  for (const { title, end } of [
    await mom.get(`/events/${made.id}`),
    planner.item("piano", "2027-03-29"),
  ]) {
    assert.deepEqual([title, end], ["첼로", "17:00"]);
  }
  assert.equal((await mom.patch(`/events/${made.id}`, { end: { inherit: true } })).end, "16:30");
});

test("a segment's drivers by weekday come back as the map that was sent", async (t) => {
  const { mom, dad, momPhone, child } = await setUpTwoPhones(t);
  const pickup = ride(child, mom, "16:00", "16:20");
  await mom.post("/events", { ...pickup, id: "pickup" });
  const driversByWeekday = { 4: dad.member.id };
  const { id } = await mom.post("/events", {
    ...pickup,
    seriesId: "pickup",
    startsOn: "2027-03-25",
    driversByWeekday,
  });
  await momPhone.sync();
  for (const event of [await mom.get(`/events/${id}`), momPhone.get("events", id)]) {
    assert.deepEqual(event.driversByWeekday, driversByWeekday);
  }
});
