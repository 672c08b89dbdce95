import assert from "node:assert/strict";
import { test } from "node:test";
import {
  accountSchemas,
  checkInput,
  checkRecord,
  errorText,
  instantOf,
  koreanDate,
  koreanTime,
} from "../src/index.js";
import { lesson } from "./support/families.js";

const event = (fields) => checkRecord("events", { ...lesson("piano", "09:00-23:00"), ...fields });

test("times are read as people type them", () => {
  const typed = {
    930: "09:30",
    " 9:30 ": "09:30",
    "9.30": "09:30",
    15: "15:00",
    "오후 3시 반": "15:30",
    "3:30 PM": "15:30",
    "９：３０": "09:30",
  };
  for (const [start, stored] of Object.entries(typed))
    assert.equal(event({ start }).fields.start, stored);
});

test("amounts are read as people type them, and refused when they are not whole won", () => {
  const fee = (monthlyFee) => checkRecord("academies", { name: "피아노", monthlyFee });
  for (const typed of ["150,000원", " 150000 ", "15만 원", "₩150,000"])
    assert.equal(fee(typed).fields.monthlyFee, 150_000);
  for (const typed of ["1,50", "150.5", "150.000", -1, "many"])
    assert.equal(fee(typed).error?.reason, "badAmount", typed);
});

test("bad events are refused at the field that is wrong", () => {
  const cases = [
    [{ end: "09:00" }, "end", "endNotAfterStart"],
    [{ end: "24:00" }, "end", "badTime"],
    [{ start: "12:5" }, "start", "badTime"],
    [{ weekdays: null, date: "2027-02-30" }, "date", "badDate"],
    [{ weekdays: [] }, "weekdays", "noWeekday"],
    [{ title: "  " }, "title", "required"],
    [{ title: "가".repeat(201) }, "title", "tooLong"],
    [{ startsOn: "2027-03-10", endsOn: "2027. 3. 9." }, "endsOn", "endsBeforeStart"],
  ];
  for (const [fields, field, reason] of cases) {
    const { error } = event(fields);
    assert.deepEqual([error.field, error.reason], [field, reason]);
    assert.match(errorText(reason, "ko"), /[가-힣]/);
  }
});

test("emails and invite codes ignore case and spaces", () => {
  assert.equal(
    checkInput(accountSchemas.login, { email: " Mom@Example.com ", password: "x" }).fields.email,
    "mom@example.com",
  );
  assert.equal(
    checkInput(accountSchemas.joinFamily, { inviteCode: "abcd-23 45" }).fields.inviteCode,
    "ABCD2345",
  );
});

test("the day turns at Korean midnight", () => {
  const midnight = Date.parse("2027-03-09T15:00:00Z");
  assert.equal(instantOf("2027-03-10"), midnight);
  assert.deepEqual([koreanDate(midnight - 1), koreanTime(midnight - 1)], ["2027-03-09", "23:59"]);
  assert.deepEqual([koreanDate(midnight), koreanTime(midnight)], ["2027-03-10", "00:00"]);
});
