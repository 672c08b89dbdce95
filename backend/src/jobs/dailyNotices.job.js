// Morning briefings, evening radars, and tuition and exam reminders.
import { findRecord, nextNoticeAt, noticesDue, plannerFor } from "#core";

// Ids are derived, so a restart or a second process finds a notice already written.
const unwritten = (data, nowMs) =>
  noticesDue(data, nowMs).filter(({ id }) => !findRecord(data.notifications, id));

export default {
  // An edit can make a notice due at once, as when an exam is added the day before it.
  nextAt: (data, nowMs) => (unwritten(data, nowMs).length > 0 ? nowMs : nextNoticeAt(data, nowMs)),

  run(draft, nowMs) {
    const due = unwritten(draft.data, nowMs);
    if (due.length === 0) return;
    const planner = plannerFor(draft.data, nowMs);
    for (const { params, ...notice } of due) draft.notify({ ...notice, params: params(planner) });
  },
};
