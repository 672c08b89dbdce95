// Only what was paid or skipped is stored. Due dates follow from that, so nothing has to roll.
import { daysBetween, koreanDate } from "../time/dates.js";
import { addMonths, monthOf } from "../time/calendar.js";
import { dueDateIn, firstBilledMonth, monthsUpTo, termsIn } from "./terms.js";

const UNDO_DAYS = 7;

const hasLeftBy = (academy, date) => Boolean(academy.leftOn) && academy.leftOn <= date;
const isSettled = (payment) => Boolean(payment?.paidAt || payment?.skipped);

/** One academy's payments by month. */
export const paymentsOf = (data, academy) =>
  new Map(
    data.payments
      .filter(({ academyId }) => academyId === academy.id)
      .map((payment) => [payment.periodMonth, payment]),
  );

/** The `{ amount, dueDate }` of a month with no payment. */
export const chargeIn = (academy, month) => ({
  amount: academy.overdueFees?.[month] ?? termsIn(academy, month).monthlyFee,
  dueDate: dueDateIn(academy, month),
});

/**
 * A month's `{ academyId, periodMonth, dueDate, amount, payment, state }`, or null if nothing is
 * charged. `state` is "paid", "skipped", "overdue", "due" or "unconfirmed". A stored payment keeps
 * its own amount.
 */
export function billFor(academy, payments, periodMonth, today) {
  const payment = payments.get(periodMonth);
  const charge = chargeIn(academy, periodMonth);
  const dueDate = payment?.dueDate ?? charge.dueDate;
  const amount = payment?.amount ?? charge.amount;
  const bill = { academyId: academy.id, periodMonth, dueDate, amount, payment };
  if (isSettled(payment)) return { ...bill, state: payment.skipped ? "skipped" : "paid" };
  const isBilled =
    academy.overdueFees?.[periodMonth] > 0 || periodMonth >= firstBilledMonth(academy, today);
  if (!isBilled || !(amount > 0) || hasLeftBy(academy, dueDate)) return null;
  if (dueDate >= today) return { ...bill, state: "due" };
  // Due before the academy was added, and so most likely paid: it is asked about.
  const predates = !payment && !academy.feesFrom && dueDate < (academy.createdOn ?? today);
  return { ...bill, state: predates ? "unconfirmed" : "overdue" };
}

/** The bills that are neither paid nor skipped, oldest first, up to the first one still to come. */
export function openBills(academy, payments, today) {
  const lastKnownMonth = [firstBilledMonth(academy, today), monthOf(today), ...payments.keys()]
    .sort()
    .pop();
  return monthsUpTo(academy, addMonths(lastKnownMonth, 1), today)
    .map((month) => billFor(academy, payments, month, today))
    .filter((bill) => bill && !isSettled(bill.payment));
}

/** `overdueFees` as the API gives it: each unpaid month that `monthlyFee` does not apply to. */
export function overdueFeesOf(data, academy) {
  const payments = paymentsOf(data, academy);
  const kept = Object.keys(academy.pastTerms ?? {})
    .filter((month) => !isSettled(payments.get(month)))
    .map((month) => [month, termsIn(academy, month).monthlyFee])
    .filter(([, fee]) => fee !== academy.monthlyFee);
  return kept.length > 0
    ? { ...Object.fromEntries(kept), ...academy.overdueFees }
    : academy.overdueFees;
}

// Last month's routine payment is history, but arrears that were paid just now may be a slip.
const isWorthUndoing = ({ periodMonth, payment: { paidAt } }, today) =>
  periodMonth >= monthOf(today) ||
  !paidAt ||
  daysBetween(koreanDate(Date.parse(paidAt)), today) <= UNDO_DAYS;

function accountOf(academy, payments, today) {
  const billIn = (month) => billFor(academy, payments, month, today);
  const settled = [...payments.keys()].filter((month) => isSettled(payments.get(month))).sort();
  const latest = settled.length > 0 ? billIn(settled.pop()) : null;
  const open = openBills(academy, payments, today);
  return {
    academy,
    unconfirmed: open.find(({ state }) => state === "unconfirmed") ?? null,
    next: open.find(({ state }) => state !== "unconfirmed") ?? null,
    overdue: open.filter(({ state }) => state === "overdue"),
    current: billIn(monthOf(today)),
    lastSettled: latest && isWorthUndoing(latest, today) ? latest : null,
  };
}

const sumOf = (bills) => bills.reduce((sum, { amount }) => sum + amount, 0);

/**
 * This month's `total`, how much of it is `paid`, the `arrears` of earlier months, and for each
 * academy its `next` bill, all `overdue` ones, the `current` month's, an `unconfirmed` one to ask
 * about and, while it is worth offering to undo, the `lastSettled`.
 */
export function tuitionOverview(data, today) {
  const accounts = data.academies
    .map((academy) => accountOf(academy, paymentsOf(data, academy), today))
    .filter(
      ({ academy, next, current, unconfirmed }) =>
        next || current || unconfirmed || !hasLeftBy(academy, today),
    )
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
