// What a parent can do to a bill.
import * as z from "zod";
import { putDerived, removeRecord } from "../edits/dayEdits.js";
import * as field from "../records/fields.js";
import { derivedId } from "../records/records.js";
import { monthOf } from "../time/calendar.js";
import { koreanDate } from "../time/dates.js";
import { stampAcademy } from "./terms.js";
import { chargeIn, openBills, paymentsOf } from "./tuition.js";

const SAME_TAP_MS = 10_000;
const UNSETTLED = { paidAt: null, skipped: false, billedAmount: null };

export const paidAmountSchema = z.object({ amount: field.won });

const putPayment = ({ academyId, periodMonth, dueDate }, outcome) =>
  putDerived("payments", { academyId, periodMonth, dueDate, ...UNSETTLED, ...outcome });

export const payBill = (bill, nowMs, amount = bill.amount) =>
  putPayment(bill, { amount, billedAmount: bill.amount, paidAt: new Date(nowMs).toISOString() });

export const skipBill = (bill) => putPayment(bill, { amount: 0, skipped: true });

/** A paid bill is owed again on the terms that it was paid on, whatever they have become since. */
export function reopenBill(bill, academy) {
  const amount = bill.payment.billedAmount ?? bill.amount;
  const charge = chargeIn(academy, bill.periodMonth);
  const hasOwnTerms = amount !== charge.amount || bill.dueDate !== charge.dueDate;
  return bill.state === "paid" && hasOwnTerms
    ? putPayment(bill, { amount })
    : removeRecord("payments", derivedId("payments", bill));
}

/** Answers "Paid already?" with no. */
export const oweBill = ({ academyId, periodMonth }) => ({
  collection: "academies",
  id: academyId,
  fields: { feesFrom: periodMonth },
});

export const isAhead = (bill, today) => bill.periodMonth > monthOf(today);

/** Paying takes a second step for a later month, and just after either parent paid another one. */
export function needsConfirming(data, bill, nowMs) {
  const isJustPaid = ({ academyId, paidAt }) =>
    academyId === bill.academyId && Math.abs(nowMs - Date.parse(paidAt)) < SAME_TAP_MS;
  return isAhead(bill, koreanDate(nowMs)) || data.payments.some(isJustPaid);
}

/** The unpaid bills that have fallen due, and that a new fee would leave at another amount. */
export function billsKeepingFee(data, academy, monthlyFee, today) {
  const changed = stampAcademy(academy, { ...academy, monthlyFee }, today);
  return openBills(changed, paymentsOf(data, academy), today).filter(
    ({ dueDate, amount }) => dueDate <= today && amount !== monthlyFee,
  );
}

/** The one way to alter bills that have fallen due. */
export function correctBills(academy, bills, amount) {
  const corrected = Object.fromEntries(bills.map(({ periodMonth }) => [periodMonth, amount]));
  const overdueFees = { ...academy.overdueFees, ...corrected };
  return [
    { collection: "academies", id: academy.id, fields: { overdueFees } },
    ...bills.filter(({ payment }) => payment).map((bill) => putPayment(bill, { amount })),
  ];
}
