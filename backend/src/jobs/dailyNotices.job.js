// Morning briefings, evening radars, and tuition and exam reminders.
import { DAY_MS, findRecord, koreanDate, nextNoticeAt, noticesDue } from "#core";
import { INTERNAL, ROSTER } from "../engine/state.js";
import { plannerFrom } from "../services/school/outline.js";
import { breathe } from "../utils/breathe.js";

// Notice ids are derived, and this note lists the recent ones that are written. It is saved in the
// same transaction, so a restart or a second process writes none again.
const WRITTEN_ID = "dailyNotices";
// Longer than any notice stays due.
const REMEMBERED_MS = 3 * DAY_MS;

const writtenOf = (draft) => draft.get(INTERNAL, WRITTEN_ID)?.written ?? [];

const unwritten = (draft) =>
  noticesDue(draft.data, draft.now).filter(({ id }) => !findRecord(writtenOf(draft), id));

export default {
  name: "dailyNotices",
  watches: [...ROSTER, "settings", "children", "academies", "payments", "exams"],
  reads: ["payments"],

  // An edit can make a notice due at once, as when an exam is added the day before it.
  nextAt: (draft) =>
    unwritten(draft).length > 0 ? draft.now : nextNoticeAt(draft.data, draft.now),

  async run(draft) {
    const due = unwritten(draft);
    // These were written while the clock was ahead, and are due again on their day.
    const early = writtenOf(draft).filter(({ at }) => at > draft.now);
    if (due.length + early.length === 0) return;
    if (early.length > 0) await draft.load(["notifications"]);
    for (const { id } of early) draft.remove("notifications", id);
    await breathe();
    const planner = plannerFrom(
      draft,
      due.map(({ date }) => date).sort()[0] ?? koreanDate(draft.now),
    );
    for (const { params, ...notice } of due) {
      await breathe();
      draft.notify({ ...notice, params: params(planner) });
    }
    const written = [...writtenOf(draft), ...due.map(({ id, at }) => ({ id, at }))];
    draft.put(INTERNAL, WRITTEN_ID, {
      written: written.filter(({ at }) => draft.now - REMEMBERED_MS < at && at <= draft.now),
    });
  },
};
