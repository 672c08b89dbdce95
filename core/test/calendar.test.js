import assert from "node:assert/strict";
import { test } from "node:test";
import { addMonths, countdownLabel, examCountdown, weeksOf } from "../src/index.js";

test("a month is covered by whole weeks from Sunday", () => {
  const span = (month) => [weeksOf(month).length, weeksOf(month)[0][0], weeksOf(month).at(-1)[6]];
  assert.deepEqual(span("2026-02"), [4, "2026-02-01", "2026-02-28"]);
  assert.deepEqual(span("2027-01"), [6, "2026-12-27", "2027-02-06"]);
});

test("months step across years", () => {
  assert.deepEqual([addMonths("2027-12", 1), addMonths("2027-01", -1)], ["2028-01", "2026-12"]);
});

test("exams count down, with past ones at the bottom", () => {
  const dates = ["2027-03-01", "2027-04-09", "2027-03-09", "2027-03-10", "2027-03-11"];
  const exams = examCountdown(
    dates.map((date) => ({ date, title: "Test" })),
    "2027-03-10",
  );
  assert.deepEqual(
    exams.map(({ daysLeft }) => countdownLabel(daysLeft)),
    ["D-day", "D-1", "D-30", "D+1", "D+9"],
  );
});
