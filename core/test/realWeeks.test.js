// One edit after another, as life makes them. April 2027 has no public holiday.
import assert from "node:assert/strict";
import { test } from "node:test";
import * as core from "../src/index.js";
import {
  after,
  editOf,
  exception,
  family,
  lesson,
  linesOn,
  pupil,
  ride,
  schoolDay,
} from "./support/families.js";

const { createPlanner } = core;
const april = (day) => `2027-04-${String(day).padStart(2, "0")}`;
const [MON, TUE, WED, THU] = [12, 13, 14, 15].map(april);
const nextWeek = (date) => core.addDays(date, 7);
const lastWeek = (date) => core.addDays(date, -7);

const piano = (fields) =>
  lesson("piano", "16:00-17:00", { startsOn: april(1), weekdays: [1, 3], ...fields });
const follows = (anchor, offsetMinutes) => ({
  forEventId: "piano",
  anchor,
  offsetMinutes,
  weekdays: null,
});
const dropOff = (fields) => ride("drop", "15:40-16:00", { ...follows("start", -20), ...fields });
const pickup = (fields) => ride("pickup", "17:00-17:20", { ...follows("end", 0), ...fields });
const withEvents = (...events) => family({ events });

const edited = (data, ...how) => after(data, editOf(data, ...how));
const itemOn = (data, eventId, date) => createPlanner(data).item(eventId, date);
const spanOn = (...where) => core.formatSpan(itemOn(...where));
const editOn = (data, eventId, date, scope, fields) => ({
  item: itemOn(data, eventId, date),
  date,
  scope,
  fields,
});
const effectsOf = (data, ...how) =>
  core
    .editEffects(data, createPlanner(data), editOn(data, ...how))
    .map(({ type, ride: { eventId }, date }) => `${type} ${eventId} ${date}`);

function added(data, request) {
  let count = data.events.length;
  return after(
    data,
    core.addClass(data, createPlanner(data), request, () => `new${(count += 1)}`),
  );
}

function addRide(data, childIds, eventId, date, fields) {
  const link = { lesson: itemOn(data, eventId, date), anchor: fields.anchor, date };
  return added(data, { childIds, link, fields: { kind: "ride", title: "Ride", ...fields } });
}

test("a Monday-only pickup moves to the Tuesday that replaces Monday", () => {
  const data = withEvents(piano(), pickup({ weekdays: [1] }));
  const moved = edited(data, "piano", MON, "from", { weekdays: [2, 3] });
  assert.deepEqual(
    [lastWeek(MON), MON, TUE, WED].map((date) => linesOn(moved, date).length),
    [2, 0, 2, 1],
  );
  assert.deepEqual(effectsOf(data, "piano", MON, "from", { weekdays: [2, 3] }), []);
});

test("Dad still drives when his Thursday class moves to Monday, for good or for once", () => {
  const data = withEvents(
    piano({ weekdays: [2, 4] }),
    pickup({ weekdays: [2, 4], driversByWeekday: { 4: "dad" } }),
  );
  const forGood = edited(data, "piano", THU, "from", { weekdays: [1, 2] });
  assert.deepEqual(
    [MON, TUE].map((date) => itemOn(forGood, "pickup", nextWeek(date)).driverMemberId),
    ["dad", "mom"],
  );
  assert.deepEqual(core.driverWeekdays(forGood, "pickup", nextWeek(MON), "dad"), [1]);

  const once = edited(data, "piano", THU, "day", { date: MON, start: "10:00", end: "11:00" });
  const held = createPlanner(once).day(MON).items;
  assert.deepEqual(
    held.map((item) => `${item.start} ${item.driverMemberId}`),
    ["10:00 null", "11:00 dad"],
  );
  assert.deepEqual(
    [itemOn(once, "piano", THU).movedTo, itemOn(once, "pickup", THU).status],
    [MON, "cancelled"],
  );
  assert.deepEqual(after(once, core.deleteSeries(once, "piano")).events, []);
});

test("an unclear pairing of weekdays is asked about, and a dropped ride is announced", () => {
  const data = withEvents(piano(), pickup({ weekdays: [1] }));
  const ask = (records, weekdays) =>
    core.weekdayQuestion(records, editOn(records, "piano", MON, "from", { weekdays }));
  assert.deepEqual(ask(data, [2, 4]), { removed: [1, 3], added: [2, 4], pairs: { 2: 1, 4: 3 } });
  assert.deepEqual([ask(data, [2, 3]), ask(withEvents(piano(), pickup()), [2, 4])], [null, null]);
  const crossed = edited(
    data,
    "piano",
    MON,
    "from",
    { weekdays: [2, 4] },
    { pairs: { 2: 3, 4: 1 } },
  );
  assert.deepEqual(
    [TUE, THU].map((date) => linesOn(crossed, date).length),
    [1, 2],
  );
  assert.deepEqual(effectsOf(data, "piano", MON, "from", { weekdays: [3] }), [
    `rideDropped pickup ${MON}`,
  ]);
});

test("a swap that a change of weekday leaves behind is announced", () => {
  const exceptions = [exception("pickup", nextWeek(MON), { driverMemberId: "dad" })];
  const data = family({ events: [piano(), pickup()], exceptions });
  assert.deepEqual(effectsOf(data, "piano", MON, "from", { weekdays: [2, 3] }), [
    `driverChanged pickup ${nextWeek(MON)}`,
  ]);
});

test("a drop-off added from a date before a split goes with every class", () => {
  const split = edited(withEvents(piano()), "piano", nextWeek(MON), "from", { weekdays: [2] });
  const fields = { anchor: "start", weekdays: [1, 3], startsOn: MON, start: "15:40", end: "16:00" };
  const data = addRide(split, ["ann"], "piano", MON, fields);
  assert.deepEqual(
    [lastWeek(MON), MON, WED, nextWeek(MON), nextWeek(TUE)].map(
      (date) => linesOn(data, date).length,
    ),
    [1, 2, 2, 0, 2],
  );
});

test("leaving earlier for a day follows the class, also when it was stored as clock times", () => {
  const data = withEvents(piano(), dropOff());
  const earlier = { start: "15:30", end: "15:50" };
  for (const before of [
    edited(data, "drop", MON, "day", earlier),
    { ...data, exceptions: [exception("drop", MON, earlier)] },
  ]) {
    const moved = edited(before, "piano", MON, "day", { start: "14:00", end: "15:00" });
    assert.equal(spanOn(moved, "drop", MON), "13:30–13:50");
  }
});

const siblings = () =>
  withEvents(
    piano(),
    pickup({ tripId: "car" }),
    piano({ id: "swim", childId: "ben" }),
    pickup({ id: "other", forEventId: "swim", tripId: "car" }),
  );

test("rides that no longer meet are two rides", () => {
  const data = edited(siblings(), "piano", MON, "day", { end: "19:00" });
  const planner = createPlanner(data);
  const changed = (date) =>
    core.swapDriver(planner, planner.item("pickup", date), date, "dad").length;
  assert.deepEqual([changed(MON), changed(WED)], [1, 2]);
  assert.equal(core.markRideDone(planner, planner.item("other", MON), MON, "now").length, 1);
  assert.deepEqual(effectsOf(siblings(), "piano", MON, "day", { end: "19:00" }), [
    `carSplit pickup ${MON}`,
  ]);
});

test("a new driver takes a sibling only on the weekdays that they are one car", () => {
  const apart = edited(siblings(), "swim", WED, "weekday", { end: "19:00" });
  const data = edited(apart, "pickup", MON, "from", { driverMemberId: "dad" });
  const drivers = (date) => ["pickup", "other"].map((id) => itemOn(data, id, date).driverMemberId);
  assert.deepEqual([lastWeek(MON), MON, WED].map(drivers), [
    ["mom", "mom"],
    ["dad", "dad"],
    ["dad", "mom"],
  ]);
});

test("siblings' school pickup follows each one's own dismissal", () => {
  const children = [
    pupil({ dismissalByWeekday: { 1: "13:40", 3: "13:40" } }),
    pupil({ id: "ben", dismissalByWeekday: { 1: "14:30", 3: "13:40" } }),
  ];
  for (const [start, end] of [
    ["13:40", "14:00"],
    ["14:30", "14:50"],
  ]) {
    const fields = { anchor: "end", weekdays: [1, 2, 3, 4, 5], start, end };
    const data = addRide(family({ children }), ["ann", "ben"], "school:ann", MON, fields);
    const pickups = (date) =>
      createPlanner(data)
        .day(date)
        .items.filter(({ kind }) => kind === "ride")
        .map((item) => `${item.start} ${Boolean(item.tripId)}`);
    assert.deepEqual([MON, WED].map(pickups), [
      ["13:40 false", "14:30 false"],
      ["13:40 true", "13:40 true"],
    ]);
  }
});

test("a new break is off on days that had been put back on, and a renamed one changes nothing", () => {
  const exceptions = ["piano", "school:ann"].map((id) => exception(id, MON, { cancelled: false }));
  const data = family({ children: [pupil()], events: [piano()], exceptions });
  const statuses = (records) =>
    createPlanner(records)
      .day(MON)
      .items.map(({ status }) => status);
  const paused = after(data, core.saveBreak(data, "trip", { from: MON, to: THU }));
  assert.deepEqual(statuses(paused), ["cancelled", "cancelled"]);
  const putOn = { ...paused, exceptions };
  assert.deepEqual(statuses(after(putOn, core.saveBreak(putOn, "trip", { title: "Jeju" }))), [
    "on",
    "on",
  ]);
});

test("a course added inside a break runs with its rides, until a later break", () => {
  const { id, childId, ...fields } = piano({ startsOn: MON });
  const vacation = family({ breaks: [{ id: "vacation", from: april(10), to: april(30) }] });
  const rides = [{ anchor: "end", title: "From piano", mode: "shuttle" }];
  const data = added(vacation, { childIds: ["ann"], fields, rides, academyName: " Sori " });
  assert.deepEqual(linesOn(data, MON), ["new2 16:00-17:00 on", "new3 17:00-17:20 on"]);
  assert.deepEqual(
    [itemOn(data, "new3", MON).academyId, core.academyNamed(data, "sori").id],
    ["new1", "new1"],
  );
  const later = after(data, core.saveBreak(data, "trip", { from: MON, to: MON }));
  assert.equal(itemOn(later, "new3", MON).status, "cancelled");
});

test("the form opens with a swapped day's driver, and choosing the usual one takes", () => {
  const data = family({
    events: [piano(), pickup()],
    exceptions: [exception("pickup", MON, { driverMemberId: "dad" })],
  });
  const values = core.editValues(data, itemOn(data, "pickup", MON), MON);
  assert.deepEqual([values.driverMemberId, values.weekdays], ["dad", [1, 3]]);
  for (const scope of core.editScopes(values, { driverMemberId: "mom" })) {
    const back = edited(data, "pickup", MON, scope, { driverMemberId: "mom" }, { to: WED });
    assert.equal(itemOn(back, "pickup", MON).driverMemberId, "mom", scope);
  }
});

test("changing only End from a day with its own start changes only End", () => {
  const data = family({
    events: [piano()],
    exceptions: [exception("piano", MON, { start: "17:00", end: "18:00" })],
  });
  for (const fields of [{ end: "18:30" }, { start: "17:00", end: "18:30" }]) {
    const longer = edited(data, "piano", MON, "from", fields);
    assert.deepEqual(
      [MON, WED].map((date) => spanOn(longer, "piano", date)),
      ["17:00–18:30", "16:00–18:30"],
    );
  }
});

test("a last day that has passed does not let a change from this day reach the past", () => {
  const data = edited(withEvents(piano()), "piano", nextWeek(MON), "from", {
    end: "18:00",
    endsOn: MON,
  });
  assert.deepEqual(
    [MON, WED, nextWeek(MON)].flatMap((date) => linesOn(data, date)),
    ["piano 16:00-17:00 on", "piano 16:00-17:00 on"],
  );
});

test("a later last day, or an earlier first one, takes along a ride that had copied the old", () => {
  const dates = { startsOn: MON, endsOn: WED, weekdays: [1, 3] };
  const data = edited(withEvents(piano(dates), pickup(dates)), "piano", MON, "all", {
    startsOn: april(1),
    endsOn: null,
  });
  assert.deepEqual(
    [lastWeek(MON), nextWeek(MON)].map((date) => linesOn(data, date).length),
    [2, 2],
  );
});

test("a class's ride, absence and make-up go along to another child", () => {
  const absence = { id: `piano:${MON}`, eventId: "piano", childId: "ann", date: MON };
  const makeup = lesson("again", "10:00-11:00", {
    kind: "makeup",
    date: THU,
    weekdays: null,
    makeupOfAbsenceId: absence.id,
  });
  const data = edited(
    family({ events: [piano(), pickup(), makeup], absences: [absence] }),
    "piano",
    WED,
    "all",
    { childId: "ben" },
  );
  assert.deepEqual(
    [itemOn(data, "pickup", WED), data.absences[0], itemOn(data, "again", THU)].map(
      ({ childId }) => childId,
    ),
    ["ben", "ben", "ben"],
  );
});

test("a ride named after its class is renamed with it, and one with its own name is not", () => {
  const data = withEvents(
    piano(),
    dropOff({ title: "To piano" }),
    pickup({ title: "Gran's turn" }),
  );
  const renamed = edited(
    edited(data, "piano", MON, "from", { title: "cello" }),
    "piano",
    WED,
    "from",
    { title: "$& duet" },
  );
  assert.deepEqual(
    [lastWeek(MON), MON, WED].map((date) => itemOn(renamed, "drop", date).title),
    ["To piano", "To cello", "To $& duet"],
  );
  assert.equal(itemOn(renamed, "pickup", WED).title, "Gran's turn");
});

test("a one-off that moves takes its ride and that day's driver", () => {
  const once = { date: MON, weekdays: null, startsOn: null };
  const data = family({
    events: [piano(once), pickup(once)],
    exceptions: [exception("pickup", MON, { driverMemberId: "dad" })],
  });
  assert.equal(
    itemOn(edited(data, "piano", MON, "all", { date: THU }), "pickup", THU).driverMemberId,
    "dad",
  );
});

test("a fortnight counts from the first class, and keeps its weeks until the parent shifts it", () => {
  const data = withEvents(piano({ everyWeeks: 2, startsOn: april(7), weekdays: [4] }));
  const held = (records) =>
    core.datesBetween(april(1), april(30)).filter((date) => itemOn(records, "piano", date));
  assert.deepEqual(held(data), [8, 22].map(april));
  assert.deepEqual(held(edited(data, "piano", april(8), "all", { weekdays: [1] })), [april(19)]);
  assert.deepEqual(
    held(edited(data, "piano", april(22), "from", { rhythmFrom: april(29) })),
    [8, 29].map(april),
  );
});

test("care starts at dismissal, and at its own time when there is no school", () => {
  const care = lesson("care", "09:00-14:00", {
    kind: "school",
    startsAtDismissal: true,
    weekdays: [1, 2, 3],
  });
  const data = family({
    children: [pupil()],
    events: [care],
    schoolDays: [schoolDay(MON, 5), schoolDay(TUE, 6), schoolDay(WED, 0, { state: "closed" })],
  });
  assert.deepEqual(
    [MON, WED].map((date) => spanOn(data, "care", date)),
    ["13:40–14:00", "09:00–14:00"],
  );
  assert.equal(itemOn(data, "care", TUE).offBecause, "dismissal");

  const vacation = { eventId: "school:ann", from: MON, to: THU };
  assert.deepEqual(core.schoolEventsIn(data, vacation), [care]);
  const statusWith = (withSchoolEvents) =>
    itemOn({ ...data, breaks: [{ ...vacation, withSchoolEvents }] }, "care", MON).status;
  assert.deepEqual([false, true].map(statusWith), ["on", "cancelled"]);
});

test("home sick clears the day, and only academy classes are owed a make-up", () => {
  const data = family({
    children: [pupil()],
    events: [piano(), pickup(), lesson("park", "18:00-19:00", { kind: "other" })],
  });
  const sick = after(data, core.homeSick(createPlanner(data), "ann", MON));
  assert.deepEqual(createPlanner(sick).day(MON).items.filter(core.takesTime), []);
  assert.deepEqual(
    sick.absences.map(({ eventId }) => eventId),
    ["piano"],
  );
});

test("several classes end for the new term, with their rides", () => {
  const data = withEvents(
    piano(),
    pickup(),
    piano({ id: "art", weekdays: [2] }),
    piano({ id: "go", weekdays: [4] }),
  );
  const listed = (records) =>
    core
      .weeklyClasses(records, "ann", MON)
      .map(({ eventId, rides }) => `${eventId} ${rides.length}`);
  const ended = after(data, core.endClasses(data, ["piano", "art"], MON));
  assert.deepEqual([listed(data), listed(ended)], [["piano 1", "art 0", "go 0"], ["go 0"]]);
  assert.deepEqual(
    [lastWeek(MON), MON].map((date) => linesOn(ended, date).length),
    [2, 0],
  );
});
