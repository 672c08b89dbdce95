import assert from "node:assert/strict";
import { test } from "node:test";
import { doubtAbout, meantTime } from "../src/index.js";

test("a bare early hour is the afternoon, however it is typed", () => {
  for (const typed of ["4:30", "430", " 4.30", "4시 반", "４：３０", "오후 4:30", "1630"]) {
    assert.equal(meantTime(typed), "16:30", typed);
  }
  for (const typed of ["04:30", "0430", "오전 4:30", "4:30 AM"]) {
    assert.equal(meantTime(typed), "04:30", typed);
  }
  assert.deepEqual(
    ["930", "12", "25:00", ""].map((typed) => meantTime(typed)),
    ["09:30", "12:00", "25:00", ""],
  );
});

test("an end is read beside its start", () => {
  assert.equal(meantTime("8", "18:00"), "20:00");
  assert.equal(meantTime("1", "11:00"), "13:00");
  assert.equal(meantTime("6", "05:00"), "06:00");
  assert.equal(meantTime("9", "09:30"), "09:00");
});

test("dawn, a bare evening hour and midnight each get an offer", () => {
  assert.deepEqual(doubtAbout("04:30", "0430"), { why: "dawn", offer: "16:30" });
  assert.deepEqual(doubtAbout("07:00", "7"), { why: "evening", offer: "19:00" });
  for (const typed of ["24:00", "2400", "24"]) {
    assert.deepEqual(doubtAbout(typed, typed), { why: "midnight", offer: "23:59" });
  }
  assert.equal(doubtAbout("07:00", "07:00"), null);
  assert.equal(doubtAbout("16:30", "430"), null);
});
