import assert from "node:assert/strict";
import { test } from "node:test";
import {
  addClass,
  changeDay,
  checkRecord,
  createPlanner,
  deleteSeries,
  editEvent,
  endSeries,
  restoreDay,
} from "../src/index.js";
import { after, editOf, exception, family, lesson, linesOn, ride } from "./support/families.js";

const [FIRST, SECOND, THIRD, FOURTH] = ["2027-03-01", "2027-03-08", "2027-03-15", "2027-03-22"];
const LATER = { start: "16:30", end: "17:30" };
const piano = lesson("piano", "16:00-17:00", { startsOn: FIRST });
const dropOff = ride("drop", "15:40-16:00", {
  startsOn: FIRST,
  forEventId: "piano",
  anchor: "start",
  offsetMinutes: -20,
});

function edit(data, eventId, date, scope, fields) {
  const planner = createPlanner(data);
  const changes = editEvent(data, planner, {
    item: planner.item(eventId, date),
    date,
    scope,
    fields,
  });
  for (const event of after(data, changes).events) assert.ok(checkRecord("events", event).ok);
  return changes;
}
const edited = (data, ...how) => after(data, edit(data, ...how));
const itemOn = (data, eventId, date) => createPlanner(data).item(eventId, date);

test("a cancelled Monday stays cancelled when all Mondays move", () => {
  const data = family({
    events: [piano],
    exceptions: [exception("piano", THIRD, { cancelled: true })],
  });
  const moved = edited(data, "piano", SECOND, "all", LATER);
  assert.deepEqual(linesOn(moved, FIRST), ["piano 16:30-17:30 on"]);
  assert.deepEqual(linesOn(moved, THIRD), ["piano 16:30-17:30 cancelled"]);
});

test("a change from this day keeps the past, and the other parent's offline cancellation", () => {
  const data = family({ events: [piano] });
  const both = after(
    data,
    edit(data, "piano", SECOND, "from", LATER),
    changeDay("piano", THIRD, { cancelled: true }),
  );
  assert.deepEqual(
    [FIRST, SECOND, THIRD].flatMap((date) => linesOn(both, date)),
    ["piano 16:00-17:00 on", "piano 16:30-17:30 on", "piano 16:30-17:30 cancelled"],
  );
});

test("a change from this day reaches later segments and keeps their own changes", () => {
  const renamed = edited(family({ events: [piano] }), "piano", THIRD, "from", { title: "Duet" });
  const { title, start } = itemOn(edited(renamed, "piano", SECOND, "from", LATER), "piano", FOURTH);
  assert.deepEqual([title, start], ["Duet", "16:30"]);
});

test("any field can change for one day, and its ride follows", () => {
  const data = edited(family({ events: [piano, dropOff] }), "piano", SECOND, "day", {
    ...LATER,
    title: "Recital",
  });
  assert.deepEqual(
    [FIRST, SECOND, THIRD].map((date) => itemOn(data, "piano", date).title),
    ["piano", "Recital", "piano"],
  );
  assert.deepEqual(
    [SECOND, THIRD].map((date) => itemOn(data, "drop", date).start),
    ["16:10", "15:40"],
  );
});

test("a class that moves to another weekday takes its rides along", () => {
  const data = edited(family({ events: [piano, dropOff] }), "piano", SECOND, "from", {
    weekdays: [2],
  });
  assert.deepEqual(linesOn(data, SECOND), []);
  assert.deepEqual(linesOn(data, "2027-03-09"), ["drop 15:40-16:00 on", "piano 16:00-17:00 on"]);
});

test("retiming a ride that follows a class changes its offset", () => {
  const data = edited(family({ events: [piano, dropOff] }), "drop", SECOND, "from", {
    start: "15:30",
    end: "15:55",
  });
  assert.deepEqual(linesOn(data, THIRD)[0], "drop 15:30-15:55 on");
});

test("siblings in one car change driver together", () => {
  const events = [
    ride("a", "15:00-15:30", { tripId: "car" }),
    ride("b", "15:00-15:30", { tripId: "car", childId: "ben" }),
  ];
  const drivers = (scope, date) =>
    createPlanner(edited(family({ events }), "a", SECOND, scope, { driverMemberId: "dad" }))
      .day(date)
      .items.map((item) => item.driverMemberId);
  assert.deepEqual(drivers("day", SECOND), ["dad", "dad"]);
  assert.deepEqual(drivers("day", THIRD), ["mom", "mom"]);
  assert.deepEqual(drivers("from", THIRD), ["dad", "dad"]);
});

test("ending a series keeps its past and ends its rides and later segments", () => {
  const data = edited(family({ events: [piano, dropOff] }), "piano", FOURTH, "from", LATER);
  const ended = after(data, endSeries(data, "piano", THIRD));
  assert.deepEqual(
    [SECOND, THIRD, FOURTH].map((date) => linesOn(ended, date).length),
    [2, 0, 0],
  );
});

test("a deleted series stays deleted when the other parent adds a segment offline", () => {
  const data = family({ events: [piano, dropOff] });
  assert.deepEqual(
    linesOn(
      after(data, deleteSeries(data, "piano"), edit(data, "piano", SECOND, "from", LATER)),
      THIRD,
    ),
    [],
  );
});

test("putting one day of a break back on restores its rides too", () => {
  const data = family({ events: [piano, dropOff], breaks: [{ from: FIRST, to: THIRD }] });
  const restored = after(
    data,
    restoreDay(createPlanner(data), itemOn(data, "piano", SECOND), SECOND),
  );
  assert.deepEqual(linesOn(restored, SECOND), ["drop 15:40-16:00 on", "piano 16:00-17:00 on"]);
});

test("a sibling who joins a ride does not lose it when the other child's class is off", () => {
  const data = family({
    events: [piano],
    exceptions: [exception("piano", THIRD, { cancelled: true })],
  });
  const ids = ["trip", "annRide", "benRide"];
  const link = { lesson: itemOn(data, "piano", SECOND), anchor: "end", date: SECOND };
  const added = after(
    data,
    addClass(
      data,
      createPlanner(data),
      { childIds: ["ann", "ben"], fields: ride("x", "17:00-17:20"), link },
      () => ids.shift(),
    ),
  );
  assert.deepEqual(createPlanner(added).day(SECOND).overlaps, []);
  assert.deepEqual(linesOn(added, THIRD).slice(1), [
    "annRide 17:00-17:20 cancelled",
    "benRide 17:00-17:20 on",
  ]);
});

test("a split series that becomes a one-off is held once", () => {
  const split = family({
    events: [piano, { id: `piano@${THIRD}`, seriesId: "piano", startsOn: THIRD, ...LATER }],
  });
  const once = after(
    split,
    editOf(split, "piano", SECOND, "all", { date: SECOND, weekdays: null }),
  );
  assert.deepEqual(
    [SECOND, THIRD].map((date) => linesOn(once, date)),
    [["piano 16:00-17:00 on"], []],
  );
});

test("a new end on a weekday with its own times leaves the other weekdays' classes", () => {
  const timesByWeekday = { 1: { start: "14:00", end: "15:00" } };
  const data = family({ events: [{ ...piano, weekdays: [1, 3], timesByWeekday }] });
  const longer = after(data, editOf(data, "piano", SECOND, "from", { end: "15:30" }));
  assert.deepEqual(
    [THIRD, "2027-03-17"].flatMap((date) => linesOn(longer, date)),
    ["piano 14:00-15:30 on", "piano 16:00-17:00 on"],
  );
});
