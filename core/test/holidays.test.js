import assert from "node:assert/strict";
import { test } from "node:test";
import * as core from "../src/index.js";
import { after, exception, family, lesson, pupil, ride, schoolDay } from "./support/families.js";

const SEOLLAL = "2027-02-08";
const WEEK_BEFORE = "2027-02-01";
const forClass = (forEventId) => ({ forEventId, anchor: "end", weekdays: null });

const holidayFamily = (records) =>
  family({
    children: [pupil()],
    academies: [{ id: "music" }, { id: "pool" }],
    events: [
      lesson("care", "14:30-15:30", { kind: "school" }),
      ride("home", "15:30-15:50", forClass("care")),
      lesson("piano", "16:00-17:00", { academyId: "music", startsOn: "2027-01-01" }),
      ride("back", "17:00-17:20", forClass("piano")),
      lesson("swim", "18:00-19:00", { academyId: "pool", weekdays: [2] }),
    ],
    ...records,
  });

const idsOn = (data, date = SEOLLAL) =>
  core
    .createPlanner(data)
    .day(date)
    .items.filter(core.takesTime)
    .map(({ eventId }) => eventId);
const questionOf = (data, today = WEEK_BEFORE) =>
  core.holidayQuestion(data, core.createPlanner(data), today);

test("holidays are named as people say them, and a year beyond the table is known to be", () => {
  const dates = [SEOLLAL, "2027-03-01", "2027-12-27", "2027-03-02"];
  assert.deepEqual(
    dates.map((date) => core.holidayName(date)),
    ["설날 연휴", "삼일절", "대체공휴일(성탄절)", null],
  );
  assert.deepEqual(
    dates.map((date) => core.holidayName(date, "en")),
    ["Seollal", "Independence Movement Day", "Substitute holiday", null],
  );
  assert.deepEqual([SEOLLAL, "2099-03-01"].map(core.knowsHolidays), [true, false]);
});

test("school and what is held there are off, unless the service or a parent says otherwise", () => {
  assert.deepEqual(idsOn(holidayFamily()), ["piano", "back"]);
  for (const records of [
    { schoolDays: [schoolDay(SEOLLAL, 5)] },
    { exceptions: [exception("school:ann", SEOLLAL, { cancelled: false })] },
  ]) {
    assert.deepEqual(idsOn(holidayFamily(records)), [
      "school:ann",
      "care",
      "home",
      "piano",
      "back",
    ]);
  }
});

test("academies are asked about together, in the week before", () => {
  const { dates, academies } = questionOf(holidayFamily());
  assert.deepEqual(
    [dates, academies.map(({ academy }) => academy.id)],
    [
      [SEOLLAL, "2027-02-09"],
      ["music", "pool"],
    ],
  );
  assert.equal(questionOf(holidayFamily(), "2027-01-25"), null);
});

for (const closed of [true, false]) {
  for (const always of [true, false]) {
    test(`"${closed ? "closed" : "open"}, ${always ? "always" : "this time"}" holds and is not asked again`, () => {
      const before = holidayFamily();
      const data = after(
        before,
        ...questionOf(before).academies.map((entry) =>
          core.answerHoliday(entry, { closed, always }),
        ),
      );
      assert.equal(questionOf(data), null);
      assert.deepEqual(idsOn(data), closed ? [] : ["piano", "back"]);
      assert.equal(idsOn(data, "2027-03-01").includes("piano"), !(closed && always));
      assert.equal(questionOf(data, "2027-02-24") === null, always);
    });
  }
}
