import { breathe } from "../../utils/breathe.js";
import { withdrawNotice } from "./inbox.service.js";

/** How the ids of the reminders that this change ends go on, after their type and member. */
function endedBy(draft, { collection, id, record }) {
  const before = draft.rowBefore(collection, id)?.record;
  if (collection === "exams" && before && (record.deleted || record.date !== before.date)) {
    return [`${id}:${before.date}`];
  }
  if (collection === "academies" && record.deleted) return [`${id}:`];
  // A payment's id is its academy's and its month.
  return collection === "payments" && !record.deleted && (record.paidAt || record.skipped)
    ? [id]
    : [];
}

/** Takes back reminders of an exam that moved or is gone, and of a bill that is settled. */
export async function withdrawOutdatedReminders(draft) {
  const ended = draft.changedRows
    .filter(({ collection }) => ["exams", "academies", "payments"].includes(collection))
    .flatMap((row) => endedBy(draft, row));
  if (ended.length === 0) return;
  await draft.load(["notifications"]);
  for (const { id, type, memberId, read } of draft.data.notifications) {
    const isEnded = (start) => id.startsWith(`${type}:${memberId}:${start}`);
    if (!read && ended.some(isEnded)) withdrawNotice(draft, id);
    await breathe();
  }
}
