import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { test } from "node:test";
import fc from "fast-check";
import * as core from "../src/index.js";

const { addDays, applyChanges, instantOf, tuitionOverview } = core;

const added = (createdOn, fields) => ({
  academies: [{ id: "keys", name: "Keys", monthlyFee: 150_000, dueDay: 10, createdOn, ...fields }],
  payments: [],
});
function edit(data, date, fields) {
  const [before] = data.academies;
  const after = core.stamped("academies", before, { ...before, ...fields }, instantOf(date));
  return { ...data, academies: [after] };
}
const accountOf = (data, today) => tuitionOverview(data, today).accounts[0];
const termsOf = ({ dueDate, amount }) => `${dueDate.slice(5)} ${amount / 1000}`;
const owed = (data, today) => accountOf(data, today).overdue.map(termsOf);

test("a new due day leaves earlier debts as they were", () => {
  const data = edit(added("2027-01-07"), "2027-03-12", { dueDay: 3 });
  assert.deepEqual(owed(data, "2027-04-04"), ["01-10 150", "02-10 150", "03-10 150", "04-03 150"]);
});

test("a due day that has gone by starts next month, and a later one at once", () => {
  const earlier = edit(added("2027-03-01"), "2027-03-07", { dueDay: 3, monthlyFee: 160_000 });
  assert.deepEqual(owed(earlier, "2027-04-30"), ["03-10 160", "04-03 160"]);
  const later = edit(earlier, "2027-03-08", { dueDay: 25 });
  assert.deepEqual(owed(later, "2027-04-30"), ["03-25 160", "04-25 160"]);
});

test("a slip in the form can be put right on the day that the academy is added", () => {
  const data = edit(added("2027-03-07", { dueDay: 1 }), "2027-03-07", { dueDay: 25 });
  assert.deepEqual(owed(data, "2027-03-31"), ["03-25 150"]);
});

test("months without a fee are not owed when one is filled in", () => {
  const free = edit(added("2027-03-01"), "2027-04-02", { monthlyFee: 0 });
  const data = edit(free, "2027-05-02", { monthlyFee: 90_000 });
  assert.deepEqual(owed(data, "2027-05-31"), ["03-10 150", "05-10 90"]);
});

for (const today of ["2027-02-03", "2027-02-12"]) {
  test(`paying, raising the fee and undoing on ${today} owes the old fee`, () => {
    let data = added("2027-02-01");
    data = applyChanges(data, [core.payBill(accountOf(data, today).next, instantOf(today))]);
    data = edit(data, today, { monthlyFee: 200_000 });
    const undo = core.reopenBill(accountOf(data, today).lastSettled, data.academies[0]);
    assert.deepEqual(owed(applyChanges(data, [undo]), "2027-03-31"), ["02-10 150", "03-10 200"]);
  });
}

test("only a correction alters what has fallen due", () => {
  const [today, data] = ["2027-03-10", added("2027-02-01")];
  const raised = edit(data, today, { monthlyFee: 160_000 });
  assert.deepEqual(owed(raised, "2027-03-31"), ["02-10 150", "03-10 150"]);
  const bills = core.billsKeepingFee(data, data.academies[0], 160_000, today);
  const corrected = applyChanges(raised, core.correctBills(data.academies[0], bills, 160_000));
  assert.deepEqual(owed(corrected, "2027-03-31"), ["02-10 160", "03-10 160"]);
});

test("no change of fee or due day alters a bill that has fallen due, or adds a late one", () => {
  const terms = {
    monthlyFee: fc.constantFrom(0, 90_000, 150_000, 200_000),
    dueDay: fc.integer({ min: 1, max: 28 }),
  };
  const step = fc.record({
    days: fc.oneof(fc.nat(2), fc.nat(70)),
    change: fc.record(terms, { requiredKeys: [] }),
    action: fc.constantFrom("nothing", "pay", "skip", "undo"),
  });
  function act(data, today, action) {
    const { academy, next, lastSettled } = accountOf(data, today);
    const change = {
      pay: next && core.payBill(next, instantOf(today)),
      skip: next && core.skipBill(next),
      undo: lastSettled && core.reopenBill(lastSettled, academy),
    }[action];
    return applyChanges(data, change ? [change] : []);
  }
  function fallenDue({ academies: [academy], payments }, today) {
    const byMonth = core.paymentsOf({ payments }, academy);
    return core
      .monthsUpTo(academy, core.monthOf(today), today)
      .map((month) => core.billFor(academy, byMonth, month, today))
      .filter((bill) => bill?.dueDate <= today);
  }
  const check = (day, fields, steps) => {
    let today = addDays("2027-01-01", day);
    let data = added(today, fields);
    today = addDays(today, 1);
    for (const { days, change, action } of steps) {
      today = addDays(today, days);
      data = act(data, today, action);
      const changed = edit(data, today, change);
      // A first fee is owed for the month in which it is entered.
      const hadNoFee = data.academies[0].monthlyFee === 0;
      const before = fallenDue(data, today);
      const after = fallenDue(changed, today);
      assert.deepEqual(hadNoFee ? after.slice(0, before.length) : after, before);
      data = changed;
    }
  };
  fc.assert(fc.property(fc.nat(40), fc.record(terms), fc.array(step, { maxLength: 12 }), check), {
    seed: 13,
    numRuns: 1000,
  });
});

test("tuition stored by the first release gives the amounts that it gave then", () => {
  const released = JSON.parse(readFileSync(new URL("released/tuition.json", import.meta.url)));
  for (const [today, expected] of Object.entries(released.overviews)) {
    const { accounts, total, paid, arrears } = tuitionOverview(released.records, today);
    const bill = (found) => found && `${found.state} ${found.dueDate} ${found.amount}`;
    const bills = accounts
      .map(({ academy, overdue, current }) => [academy.id, [...overdue, current].map(bill)])
      .filter(([, list]) => list.some(Boolean));
    assert.deepEqual({ total, paid, arrears, bills: Object.fromEntries(bills) }, expected, today);
  }
});
