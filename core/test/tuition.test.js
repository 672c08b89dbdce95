import assert from "node:assert/strict";
import { test } from "node:test";
import * as core from "../src/index.js";
import { familyWith, NOW, TODAY, weekly } from "./support/everydayFamily.js";
import { editOf } from "./support/families.js";

const { applyChanges, tuitionOverview } = core;

const withAcademy = (fields, data = familyWith()) =>
  applyChanges(data, [{ collection: "academies", id: "keys", fields }]);
const accountOf = (data, today = TODAY) => tuitionOverview(data, today).accounts[0];
const pay = (data) => applyChanges(data, [core.payBill(accountOf(data).next, NOW)]);
const leave = (data, date) => applyChanges(data, core.leaveAcademy(data, data.academies[0], date));
const idsOn = (data, date) =>
  core
    .plannerFor(data, NOW)
    .day(date)
    .items.map(({ eventId }) => eventId);

test("paying rolls the due date to the next month, and undoing rolls it back", () => {
  const paid = pay(familyWith());
  assert.ok(core.checkRecord("payments", paid.payments[0]).ok);
  assert.equal(accountOf(paid).next.dueDate, "2027-04-25");
  assert.equal(accountOf(pay(paid)).next.dueDate, "2027-05-25");
  const undone = applyChanges(paid, [
    core.reopenBill(accountOf(paid).lastSettled, paid.academies[0]),
  ]);
  assert.equal(accountOf(undone).next.dueDate, "2027-03-25");
});

test("two parents marking the same month pay it once", () => {
  const change = core.payBill(accountOf(familyWith()).next, NOW);
  assert.equal(tuitionOverview(applyChanges(familyWith(), [change, change]), TODAY).paid, 150_000);
});

test("unpaid months stay overdue across a new year, and the oldest is paid first", () => {
  const data = withAcademy({ feesFrom: "2026-12" });
  const months = (records) => accountOf(records).overdue.map(({ periodMonth }) => periodMonth);
  assert.deepEqual(months(data), ["2026-12", "2027-01", "2027-02"]);
  assert.equal(tuitionOverview(data, TODAY).arrears, 450_000);
  assert.deepEqual(months(pay(data)), ["2027-01", "2027-02"]);
});

test("an earlier month's payment can be undone for a week", () => {
  const data = pay(withAcademy({ feesFrom: "2027-02" }));
  assert.equal(accountOf(data, "2027-03-17").lastSettled.periodMonth, "2027-02");
  assert.equal(accountOf(data, "2027-03-18").lastSettled, null);
});

test("a bill is not overdue on its due date", () => {
  assert.equal(accountOf(familyWith(), "2027-03-25").next.state, "due");
  assert.equal(accountOf(familyWith(), "2027-03-26").next.state, "overdue");
});

test("billing starts at feesFrom, else when the academy was added, else this month", () => {
  const firstDue = (fields) => accountOf(withAcademy(fields)).next.dueDate;
  assert.equal(firstDue({ feesFrom: "2027-06", createdOn: "2027-01-09" }), "2027-06-25");
  assert.equal(firstDue({ feesFrom: null, createdOn: "2027-01-09" }), "2027-01-25");
  assert.equal(firstDue({ feesFrom: null }), "2027-03-25");
});

test("a bill due before the academy was added is asked about until it is answered", () => {
  const data = withAcademy({ feesFrom: null, createdOn: "2027-01-07", dueDay: 5 });
  const { unconfirmed, next } = accountOf(data, "2027-02-01");
  assert.deepEqual([unconfirmed.dueDate, next.dueDate], ["2027-01-05", "2027-02-05"]);
  assert.equal(tuitionOverview(data, "2027-01-07").total, 150_000);
  assert.equal(tuitionOverview(data, "2027-02-01").arrears, 0);

  const answered = (change) => tuitionOverview(applyChanges(data, [change]), "2027-02-01");
  const [owed, paid] = [core.oweBill(unconfirmed), core.payBill(unconfirmed, NOW)].map(answered);
  assert.deepEqual([owed.arrears, owed.accounts[0].unconfirmed], [150_000, null]);
  assert.deepEqual([paid.arrears, paid.accounts[0].unconfirmed], [0, null]);
});

test("paying ahead, or just after either parent paid, takes a second step", () => {
  const asks = (data, nowMs) => core.needsConfirming(data, accountOf(data).next, nowMs);
  const behind = withAcademy({ feesFrom: "2027-02" });
  assert.equal(asks(behind, NOW), false);
  assert.equal(asks(pay(behind), NOW + 1000), true);
  assert.equal(asks(pay(behind), NOW + 60_000), false);
  assert.equal(asks(pay(pay(behind)), NOW + 60_000), true);
});

test("an amount corrected when paying counts, and Undo returns to what was billed", () => {
  const data = familyWith();
  const paid = applyChanges(data, [core.payBill(accountOf(data).next, NOW, 165_000)]);
  assert.equal(tuitionOverview(paid, TODAY).paid, 165_000);
  const undo = core.reopenBill(accountOf(paid).lastSettled, paid.academies[0]);
  assert.equal(accountOf(applyChanges(paid, [undo])).next.amount, 150_000);
});

test("amounts are read as Koreans write them", () => {
  const typed = ["15만5천원", "15만 5,000원", "15.5만", "155천원", "15만5천5백", "5천원", "15만5"];
  assert.deepEqual(
    typed.map((amount) => core.paidAmountSchema.safeParse({ amount }).data?.amount),
    [155_000, 155_000, 155_000, 155_000, 155_500, 5000, undefined],
  );
  assert.deepEqual(["\\150,000", "1,5만"].map(core.parseNumber), [150_000, "1,5만"]);
});

test("an academy is attended by the children who still have a class there", () => {
  const data = familyWith();
  const fields = { childId: "seoyeon", academyId: "keys", endsOn: "2027-03-31" };
  data.events.push(weekly("violin", [2], "16:00", "17:00", fields));
  const names = (date) => core.childrenAttending(data, data.academies[0], date).map(({ id }) => id);
  assert.deepEqual([names(TODAY), names("2027-04-01")], [["minjun", "seoyeon"], ["minjun"]]);
  assert.deepEqual(core.academiesOnlyAttendedBy(data, "minjun", TODAY), []);
  assert.deepEqual(core.academiesOnlyAttendedBy(data, "minjun", "2027-04-01"), data.academies);
});

test("a fee change leaves past payments alone", () => {
  const data = withAcademy({ monthlyFee: 180_000, dueDay: 5 }, pay(familyWith()));
  const { lastSettled, next } = accountOf(data);
  assert.deepEqual([lastSettled.amount, lastSettled.dueDate], [150_000, "2027-03-25"]);
  assert.deepEqual([next.amount, next.dueDate], [180_000, "2027-04-05"]);
  assert.equal(tuitionOverview(data, TODAY).total, 150_000);
});

test("a skipped month is neither owed nor in the total", () => {
  const data = applyChanges(familyWith(), [core.skipBill(accountOf(familyWith()).next)]);
  assert.ok(core.checkRecord("payments", data.payments[0]).ok);
  assert.equal(accountOf(data).next.periodMonth, "2027-04");
  assert.equal(tuitionOverview(data, TODAY).total, 0);
});

test("an academy without a fee is listed with nothing due", () => {
  assert.equal(accountOf(withAcademy({ monthlyFee: 0 })).next, null);
});

test("leaving ends classes, rides and dues from that date and keeps the past", () => {
  const data = withAcademy({ feesFrom: "2027-02" });
  const ride = { kind: "ride", forEventId: "piano", academyId: "keys" };
  data.events.push(
    weekly("pickup", [1], "17:00", "17:20", ride),
    weekly("chess", [1], "19:00", "20:00"),
  );
  const changes = core.leaveAcademy(data, data.academies[0], "2027-03-15");
  assert.equal(changes.length, 3);

  const left = applyChanges(data, changes);
  assert.deepEqual(idsOn(left, "2027-03-08"), ["piano", "pickup", "chess"]);
  assert.deepEqual(idsOn(left, "2027-03-15"), ["chess"]);
  assert.equal(accountOf(left, "2027-06-01").overdue.length, 1);
  assert.deepEqual(tuitionOverview(pay(left), "2027-06-01").accounts, []);
});

test("leaving spares a class that has moved to another academy", () => {
  const data = familyWith();
  const move = editOf(data, "piano", "2027-03-01", "from", { academyId: "other" });
  assert.deepEqual(idsOn(leave(applyChanges(data, move), TODAY), "2027-03-15"), ["piano"]);
});

test("coming back owes what was owed before, and nothing for the months away", () => {
  const left = leave(familyWith(), "2027-04-01");
  const back = applyChanges(left, core.rejoinAcademy(left, left.academies[0], "2027-07-10"));
  const { overdue, current } = accountOf(back, "2027-07-10");
  assert.deepEqual(
    [...overdue, current].map(({ periodMonth }) => periodMonth),
    ["2027-03", "2027-07"],
  );
});
