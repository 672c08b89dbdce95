import assert from "node:assert/strict";
import { test } from "node:test";
import * as core from "../src/index.js";
import { familyWith, NOW, TODAY } from "./support/everydayFamily.js";

const row = (title, weekdays, start, end) => ({ title, weekdays, start, end });
const formWith = (events, fields) => ({
  ...{ childId: "minjun", kind: "academy", academyId: null, startsOn: TODAY, endsOn: "" },
  ...{ events, ...fields },
});
const compare = (data, form) => core.compareScan(core.plannerFor(data, NOW), form);
const toAdd = (data, form) =>
  core.eventsFromScan(core.plannerFor(data, NOW), core.scanReviewSchema.parse(form));

test("scanning a timetable again adds only what is new", () => {
  const data = familyWith({ breaks: [{ id: "trip", from: "2027-03-15", to: "2027-03-16" }] });
  const form = formWith([row("Piano", [1, 3], "16:00", "17:00")], { endsOn: "2027.7.20" });
  assert.deepEqual(compare(data, form), [{ duplicateDays: [1], newDays: [3], clashes: [] }]);
  const [added] = toAdd(data, form);
  assert.deepEqual([added.weekdays, added.startsOn, added.endsOn], [[3], TODAY, "2027-07-20"]);

  data.events.push({ ...added, id: "scanned" });
  assert.deepEqual(toAdd(data, form), []);
  assert.deepEqual(toAdd(data, { ...form, childId: "seoyeon" })[0].weekdays, [1, 3]);
  assert.deepEqual(toAdd(data, { ...form, startsOn: "2027-08-01", endsOn: "" })[0].weekdays, [3]);
});

test("a row clashes with the child's events and with other rows", () => {
  const rows = [row("영어", [1], "16:30", "18:00"), row("수학", [1], "17:30", "19:00")];
  const titles = ({ clashes }) => clashes.map(({ title }) => title);
  assert.deepEqual(compare(familyWith(), formWith(rows)).map(titles), [
    ["piano", "수학"],
    ["영어"],
  ]);
});

test("nothing is compared until the form allows it, and a wrong range is named", () => {
  const rows = [row("영어", [1], "16:30", "18:00")];
  for (const [fields, field] of [
    [{ childId: null }, "childId"],
    [{ startsOn: "" }, "startsOn"],
    [{ endsOn: "2027-03-01" }, "endsOn"],
    [{ events: [row("영어", [], "16:30", "18:00")] }, "events.0.weekdays"],
  ]) {
    assert.deepEqual(compare(familyWith(), formWith(rows, fields)), [null]);
    assert.equal(core.checkInput(core.scanReviewSchema, formWith(rows, fields)).error.field, field);
  }
});
