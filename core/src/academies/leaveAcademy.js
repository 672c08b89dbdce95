import * as z from "zod";
import { endSeries } from "../edits/seriesEdits.js";
import { seriesIdOf } from "../planner/series.js";
import * as field from "../records/fields.js";
import { addMonths, monthOf } from "../time/calendar.js";
import { eventsHeldAt } from "./attendance.js";
import { skipBill } from "./billEdits.js";
import { billFor, paymentsOf } from "./tuition.js";

export const leaveDateSchema = z.object({ date: field.date });

const setLeftOn = ({ id }, leftOn) => ({ collection: "academies", id, fields: { leftOn } });

/** From `date` on, the academy has no classes, rides, dues or fence. What came before stays. */
export function leaveAcademy(data, academy, date) {
  const held = eventsHeldAt(data, academy, date);
  const endings = held.flatMap((event) => endSeries(data, seriesIdOf(event), date));
  // A ride is reached both through its class and through its own academy.
  const byId = new Map(endings.map((change) => [change.id, change]));
  return [setLeftOn(academy, date), ...byId.values()];
}

/** Brings back the dues and the fence. The months away are skipped, not owed. */
export function rejoinAcademy(data, academy, today) {
  const payments = paymentsOf(data, academy);
  const changes = [setLeftOn(academy, null)];
  for (let month = monthOf(academy.leftOn); month <= monthOf(today); month = addMonths(month, 1)) {
    const bill = billFor({ ...academy, leftOn: null }, payments, month, today);
    if (bill?.state === "overdue" && bill.dueDate >= academy.leftOn) changes.push(skipBill(bill));
  }
  return changes;
}
