// Long random sequences of edits, made through the functions that the screens call, against a diary.
import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import * as core from "../src/index.js";
import * as paper from "./support/diary.js";
import { family } from "./support/families.js";

const { DATES } = paper;
const { toClock, weekdayOf } = core;
const SEEDS = Number(process.env.EDIT_SEEDS ?? 15);
const STEPS = 40;
const CHILDREN = ["ann", "ben", "cy"];
const DRIVERS = ["mom", "dad", core.NONE];
// Every start is before every end, so no edit has to move a time that it was not given.
const SPANS = {
  lesson: { from: [840, 870, 900], to: [960, 975, 1020] },
  start: { from: [-40, -30, -20], to: [-5, 0] },
  end: { from: [0, 5], to: [15, 20, 30] },
};

function addCourse(world, { childIds = [world.pick(CHILDREN)], startsOn = world.pick(DATES) }) {
  const { diary, pick } = world;
  const weekdays = world.weekdays();
  const everyWeeks = pick([1, 1, 2]);
  const academyName = pick(["Shuts", "Opens"]);
  const title = `class ${world.next()}`;
  const fields = {
    kind: "academy",
    title,
    weekdays,
    everyWeeks,
    startsOn,
    start: "14:30",
    end: "16:00",
  };
  const rides = ["start", "end"].map((anchor) => ({
    anchor,
    title: `${anchor}: ${title}`,
    driverMemberId: "mom",
    weekdays: pick([null, null, weekdays.slice(0, 1)]),
  }));
  const newId = () => `id${world.next()}`;
  const changes = core.addClass(
    world.data,
    world.planner,
    { childIds, fields, academyName, rides },
    newId,
  );

  const firstClass = core
    .datesBetween(startsOn, "2027-07-01")
    .find((date) => weekdays.includes(weekdayOf(date)));
  for (const { id, fields: event } of changes) {
    const { anchor, childId, forEventId: classId, tripId: trip } = event;
    if (anchor) {
      const span = anchor === "start" ? { from: -20, to: 0 } : { from: 0, to: 20 };
      const page = { span, driver: "mom", weekdays: event.weekdays };
      paper.addEntry(diary, id, { classId, anchor, trip, page });
      continue;
    }
    const page = { title, memo: null, childId, weekdays, span: { from: 870, to: 960 } };
    const closesOnHolidays = academyName === "Shuts";
    paper.addEntry(diary, id, { startsOn, firstClass, everyWeeks, closesOnHolidays, page });
    for (const pause of diary.breaks) {
      const inside = pause.from <= startsOn && startsOn <= pause.to;
      if (inside && paper.isCovered(pause, id, childId)) pause.outside.push(id);
    }
  }
  return changes;
}

/** Saves the form with these values, in one of the scopes that it then offers. */
function save(world, { item, date }, values) {
  const fields = core.changedFields(core.editValues(world.data, item, date), values);
  const scope = world.pick(core.editScopes(item.event, fields));
  const edit = { item, date, scope, fields, to: core.addDays(date, world.pick([3, 9, 16])) };
  return { edit, changes: core.editEvent(world.data, world.planner, edit) };
}

const editPlain =
  (name, valueFor) =>
  (world, { lesson: opened }) => {
    const value = valueFor(world);
    const { edit, changes } = save(world, opened, { [name]: value });
    if (name in edit.fields) paper.setPlain(world.diary, opened.item.eventId, edit, name, value);
    return changes;
  };

function editTimes(world, { any: opened }) {
  const { item, date } = opened;
  const { anchor } = item.event;
  const lesson = anchor && world.planner.item(item.forEventId, date);
  const zero = { start: lesson?.startMinute, end: lesson?.endMinute }[anchor] ?? 0;
  const shown = { from: item.startMinute - zero, to: item.endMinute - zero };
  const picked = world
    .pick([["from"], ["to"], ["from", "to"]])
    .map((name) => [name, world.pick(SPANS[anchor ?? "lesson"][name])]);
  const change = core.changedFields(shown, Object.fromEntries(picked));
  if (Object.keys(change).length === 0) return [];
  const { from, to } = { ...shown, ...change };
  const times = { start: toClock(zero + from), end: toClock(zero + to) };
  const rows = core.editValues(world.data, item, date).timesByWeekday;
  const { edit, changes } = save(
    world,
    opened,
    rows ? { timesByWeekday: { ...rows, [weekdayOf(date)]: times } } : times,
  );
  paper.setSpan(world.diary, item.eventId, edit, change, rows || edit.scope === "weekday");
  return changes;
}

function swap(world, { ride: { item, date } }, driver = world.pick(DRIVERS)) {
  const { car } = paper
    .thingsOn(world.diary, date)
    .find(({ id, isMoved }) => id === item.eventId && !isMoved);
  for (const { id } of car) paper.pageOf(world.diary, id, date).own.driver = driver;
  return core.swapDriver(world.planner, item, date, driver === core.NONE ? null : driver);
}

function editDriver(world, { ride: opened }) {
  const { item, date } = opened;
  const driver = world.pick(DRIVERS.filter((id) => id !== (item.driverMemberId ?? core.NONE)));
  if (item.event.tripId) return swap(world, { ride: opened });
  const rows = core.editValues(world.data, item, date).driversByWeekday;
  const values = rows
    ? { driversByWeekday: { ...rows, [weekdayOf(date)]: driver } }
    : { driverMemberId: driver === core.NONE ? null : driver };
  const { edit, changes } = save(world, opened, values);
  if (edit.scope === "day") paper.pageOf(world.diary, item.eventId, date).own.driver = driver;
  else paper.setDriver(world.diary, item.eventId, edit, driver, rows || edit.scope === "weekday");
  return changes;
}

function editWeekdays(world, { lesson: opened }) {
  const weekdays = world.weekdays();
  const { edit, changes } = save(world, opened, { weekdays });
  if (edit.fields.weekdays) paper.setWeekdays(world.diary, opened.item.eventId, edit, weekdays);
  return changes;
}

function cancelOrRestore({ diary, planner }, { lesson: { item, date } }) {
  const cancelled = item.status === "on";
  if (item.movedTo)
    diary.moves = diary.moves.filter(({ id, from }) => id !== item.eventId || from !== date);
  else paper.pageOf(diary, item.eventId, date).own.cancelled = cancelled;
  return cancelled
    ? [core.changeDay(item.eventId, date, { cancelled })]
    : core.restoreDay(planner, item, date);
}

function move({ data, diary, planner, pick }, { lesson: { item, date } }) {
  const to = pick(DATES);
  if (item.movedTo || to === date) return [];
  const { lesson, rides } = paper.outingOn(diary, item.eventId, date);
  const along = (ride) => ({ ...ride, isMoved: true, trip: ride.trip && `${ride.trip} ${date}` });
  diary.moves.push({
    id: item.eventId,
    from: date,
    to,
    lesson: { ...lesson, on: true },
    rides: rides.map(along),
  });
  return core.moveClass(data, planner, item, date, { date: to });
}

function addBreak({ data, diary, pick, next }, { lesson: { item, date } }) {
  const whose = pick([{}, { childId: item.childId }, { eventId: item.eventId }]);
  const fields = { from: date, to: core.addDays(date, pick([0, 4, 10])), ...whose };
  const pause = { ...fields, outside: [] };
  diary.breaks.push(pause);
  for (const { id, pages } of diary.entries.values()) {
    for (const day of paper.datesInScope({ scope: "between", date, to: fields.to })) {
      const { own, childId } = pages.get(day);
      if (own.cancelled === false && paper.isCovered(pause, id, childId)) delete own.cancelled;
    }
  }
  return core.saveBreak(data, `break${next()}`, fields);
}

function end({ data, diary }, { lesson: { item, date } }) {
  if (date < DATES[28] || date === item.event.startsOn) return [];
  diary.entries.get(item.eventId).endsOn = core.addDays(date, -1);
  diary.moves = diary.moves.filter(({ id, to }) => id !== item.eventId || to < date);
  return core.endClasses(data, [item.eventId], date);
}

const ACTIONS = {
  title: editPlain("title", (world) => `class ${world.next()}`),
  memo: editPlain("memo", (world) => world.pick([null, `memo ${world.next()}`])),
  child: editPlain("childId", (world) => world.pick(CHILDREN)),
  editTimes,
  editTimesAgain: editTimes,
  editDriver,
  swap,
  editWeekdays,
  cancelOrRestore,
  move,
  addBreak,
  addCourse: (world, { lesson }) => addCourse(world, { startsOn: lesson.date }),
  end,
};

function linesOn(planner, date) {
  const day = planner.day(date);
  return day.items.map((item) => {
    const [from, to, on] = [item.startMinute, item.endMinute, item.status === "on"];
    const car = core.tripOf(day, item);
    return paper.lineOf({ ...item, from, to, on, car, driver: item.driverMemberId });
  });
}

function apply(world, changes, story) {
  for (const change of changes) {
    world.data = core.applyChanges(world.data, [change]);
    const record = core.findRecord(world.data[change.collection], change.id);
    assert.equal(record && core.checkRecord(change.collection, record).error, undefined, story);
  }
  world.planner = core.createPlanner(world.data);
  for (const date of DATES) {
    const expected = paper.thingsOn(world.diary, date).map(paper.lineOf);
    assert.deepEqual(
      { story, date, lines: linesOn(world.planner, date).sort() },
      { story, date, lines: expected.sort() },
    );
  }
}

function play(seed, tally) {
  const numbers = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: STEPS * 20 });
  const pick = (choices) => choices[numbers.pop() % choices.length];
  let serial = 100;
  const academies = [
    { id: "shuts", name: "Shuts", closedOnHolidays: true },
    { id: "opens", name: "Opens" },
  ];
  const world = {
    pick,
    next: () => (serial += 1),
    weekdays: () => pick([[1], [4], [1, 3], [2, 3], [2, 4], [1, 3, 5], [0, 3]]),
    diary: paper.createDiary(),
    data: family({ academies }),
  };
  apply(world, addCourse(world, { startsOn: DATES[2] }), "start");
  apply(world, addCourse(world, { startsOn: DATES[0], childIds: ["ann", "ben"] }), "siblings");

  for (let step = 0; step < STEPS; step += 1) {
    const days = DATES.flatMap((date) =>
      world.planner.day(date).items.map((item) => ({ item, date })),
    );
    const weekly = days.filter(({ item }) => world.diary.entries.has(item.eventId));
    const lesson = pick(weekly.filter(({ item }) => item.kind !== "ride"));
    const ride = pick(weekly.filter(({ item }) => item.kind === "ride" && item.status === "on"));
    if (!ride) return;
    const name = pick(Object.keys(ACTIONS));
    const changes = ACTIONS[name](world, { lesson, ride, any: pick([lesson, ride]) });
    tally[name] = (tally[name] ?? 0) + Math.sign(changes.length);
    apply(world, changes, `seed ${seed}, step ${step}: ${name} ${JSON.stringify(changes)}`);
  }
}

test("after each of many edits, every day is what a paper diary says", () => {
  const tally = {};
  for (let seed = 1; seed <= SEEDS; seed += 1) play(seed, tally);
  for (const name of Object.keys(ACTIONS)) assert.ok(tally[name] > 10, `too few of ${name}`);
});
