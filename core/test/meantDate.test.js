import assert from "node:assert/strict";
import { test } from "node:test";
import { meantDate } from "../src/index.js";

test("a date without its year is the first such date", () => {
  for (const typed of ["3/22", "0322", "3.22.", " 3월 22일", "３－２２"]) {
    assert.equal(meantDate(typed, "2027-03-22"), "2027-03-22");
    assert.equal(meantDate(typed, "2027-03-23"), "2028-03-22");
  }
});

test("a year that is given is kept, and what is no date is left for the check", () => {
  assert.equal(meantDate("2026.3.2", "2027-03-10"), "2026-03-02");
  for (const typed of ["", "2027", "122", "2/30", "22/3", "내일"]) {
    assert.equal(meantDate(typed, "2027-03-10"), typed);
  }
});
