// Only what was paid or skipped is stored. Due dates follow from that, so nothing has to roll.
import { putDerived, removeRecord } from "../edits/dayEdits.js";
import { derivedId } from "../records/records.js";
import { daysBetween, koreanDate } from "../time/dates.js";
import { addMonths, monthOf } from "../time/calendar.js";

const UNDO_DAYS = 7;

export const dueDateIn = (academy, month) =>
  `${month}-${String(academy.dueDay ?? 1).padStart(2, "0")}`;

const firstMonthOf = (academy, today) => academy.feesFrom ?? monthOf(academy.createdOn ?? today);
const hasLeftBy = (academy, date) => Boolean(academy.leftOn) && academy.leftOn <= date;
const isSettled = (payment) => Boolean(payment?.paidAt || payment?.skipped);

/** One academy's payments by month. */
export const paymentsOf = (data, academy) =>
  new Map(
    data.payments
      .filter(({ academyId }) => academyId === academy.id)
      .map((payment) => [payment.periodMonth, payment]),
  );

/**
 * A month's `{ academyId, periodMonth, dueDate, amount, paidAt, state }`, or null if nothing is
 * charged. `state` is "paid", "skipped", "overdue", "due" or "unconfirmed". A stored payment keeps
 * its own amount.
 */
export function billFor(academy, payments, periodMonth, today) {
  const payment = payments.get(periodMonth);
  const dueDate = payment?.dueDate ?? dueDateIn(academy, periodMonth);
  const overdueFee = academy.overdueFees?.[periodMonth];
  const amount = payment?.amount ?? overdueFee ?? academy.monthlyFee;
  const bill = { academyId: academy.id, periodMonth, dueDate, amount, paidAt: payment?.paidAt };
  if (isSettled(payment)) return { ...bill, state: payment.skipped ? "skipped" : "paid" };
  const isCharged = amount > 0 && (overdueFee > 0 || periodMonth >= firstMonthOf(academy, today));
  if (!isCharged || hasLeftBy(academy, dueDate)) return null;
  if (dueDate >= today) return { ...bill, state: "due" };
  // Due before the academy was added, and so most likely paid: it is asked about for that month.
  const predates = !payment && !academy.feesFrom && dueDate < (academy.createdOn ?? today);
  if (!predates) return { ...bill, state: "overdue" };
  return periodMonth === monthOf(today) ? { ...bill, state: "unconfirmed" } : null;
}

const isOpen = (bill) => ["due", "overdue", "unconfirmed"].includes(bill?.state);

// Last month's routine payment is history, but arrears that were paid just now may be a slip.
const isWorthUndoing = ({ periodMonth, paidAt }, today) =>
  periodMonth >= monthOf(today) ||
  !paidAt ||
  daysBetween(koreanDate(Date.parse(paidAt)), today) <= UNDO_DAYS;

function accountOf(academy, payments, today) {
  const billIn = (month) => billFor(academy, payments, month, today);
  const settled = [...payments.keys()].filter((month) => isSettled(payments.get(month))).sort();
  const billedFrom = firstMonthOf(academy, today);
  const [firstMonth] = [billedFrom, ...Object.keys(academy.overdueFees ?? {})].sort();
  const lastKnownMonth = [billedFrom, monthOf(today), ...payments.keys()].sort().pop();
  const lastMonth = addMonths(lastKnownMonth, 1);
  const latest = settled.length > 0 ? billIn(settled.pop()) : null;
  const open = [];
  for (let month = firstMonth; month <= lastMonth; month = addMonths(month, 1)) {
    const bill = billIn(month);
    if (isOpen(bill)) open.push(bill);
  }
  return {
    academy,
    next: open[0] ?? null,
    overdue: open.filter(({ state }) => state === "overdue"),
    current: billIn(monthOf(today)),
    lastSettled: latest && isWorthUndoing(latest, today) ? latest : null,
  };
}

export const overdueBills = (data, academy, today) =>
  accountOf(academy, paymentsOf(data, academy), today).overdue;

/** An academy's fields for a new fee. Overdue months keep theirs, unless this is a `correction`. */
export function feeFields(data, academy, { monthlyFee, correction, today }) {
  const feeOf = ({ periodMonth, amount }) => [periodMonth, correction ? monthlyFee : amount];
  return {
    monthlyFee,
    overdueFees: Object.fromEntries(overdueBills(data, academy, today).map(feeOf)),
    // A fee that is filled in later is not owed for the months before.
    ...(!academy.monthlyFee && { feesFrom: monthOf(today) }),
  };
}

const sumOf = (bills) => bills.reduce((sum, { amount }) => sum + amount, 0);

/**
 * This month's `total`, how much of it is `paid`, the `arrears` of earlier months, and for each
 * academy its `next` bill, all `overdue` ones, the `current` month's and, while it is worth offering
 * to undo, the `lastSettled`.
 */
export function tuitionOverview(data, today) {
  const accounts = data.academies
    .map((academy) => accountOf(academy, paymentsOf(data, academy), today))
    .filter(({ academy, next, current }) => next || current || !hasLeftBy(academy, today))
    // Not by next due date: a card that moved when paid would put another under the same thumb.
    .sort(
      ({ academy: a }, { academy: b }) =>
        Number(!a.monthlyFee) - Number(!b.monthlyFee) ||
        a.dueDay - b.dueDay ||
        a.name.localeCompare(b.name),
    );
  const bills = accounts.flatMap(({ current }) => current ?? []);
  const overdue = accounts.flatMap((account) => account.overdue);
  return {
    accounts,
    total: sumOf(bills.filter(({ state }) => state !== "skipped")),
    paid: sumOf(bills.filter(({ state }) => state === "paid")),
    arrears: sumOf(overdue.filter(({ periodMonth }) => periodMonth < monthOf(today))),
  };
}

const settle = ({ academyId, periodMonth, dueDate }, outcome) =>
  putDerived("payments", { academyId, periodMonth, dueDate, ...outcome });

export const payBill = (bill, nowMs) =>
  settle(bill, { amount: bill.amount, paidAt: new Date(nowMs).toISOString(), skipped: false });

export const skipBill = (bill) => settle(bill, { amount: 0, paidAt: null, skipped: true });

export const reopenBill = (bill) => removeRecord("payments", derivedId("payments", bill));
