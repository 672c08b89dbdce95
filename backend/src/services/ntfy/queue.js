// Notices on their way to ntfy. One is queued by the write that makes it, and sent after that.
import { MINUTE_MS, noticeText } from "#core";
import { INTERNAL } from "../../engine/state.js";
import { publish, SEND_MS } from "./publish.js";

const QUEUE_ID = "ntfy";
const NEWS_FOR_MS = 60 * MINUTE_MS;
// Longer than a send can take, so that no other process picks up what one is still sending.
const FIRST_WAIT_MS = SEND_MS * 1.5;
const LONGEST_WAIT_MS = 5 * MINUTE_MS;

/** `[{ id, dueAt, tries }]`, each with a notice's id. */
export const waitingIn = (draft) => draft.get(INTERNAL, QUEUE_ID)?.waiting ?? [];

const keepWaiting = (draft, waiting) => draft.put(INTERNAL, QUEUE_ID, { waiting });

const isUrgent = ({ type, params }) =>
  type === "arrival" || type === "done" || (type === "ride" && params.touchesToday);

const isNews = ({ quiet, read, params, createdAt }, nowMs) =>
  !quiet && !read && nowMs - Date.parse(params.arrivedAt ?? createdAt) <= NEWS_FOR_MS;

const settingsFor = (draft, notice) => draft.get("settings", notice.memberId);

/** Queues the draft's urgent notices, and marks them so that the app's own copy makes no sound. */
export function queueForNtfy(draft) {
  const rows = draft.changedRows.filter(
    ({ collection, record }) =>
      collection === "notifications" &&
      !record.relayed &&
      isUrgent(record) &&
      isNews(record, draft.now) &&
      settingsFor(draft, record)?.ntfy,
  );
  if (rows.length === 0) return;
  for (const row of rows) draft.setRow({ ...row, record: { ...row.record, relayed: true } });
  const entries = rows.map(({ id }) => ({ id, dueAt: draft.now, tries: 0 }));
  keepWaiting(draft, [...waitingIn(draft), ...entries]);
}

/** Gives the messages that are due, and sets the time of their next try. Drops what is stale. */
async function claimDue(draft, isOn) {
  if (!waitingIn(draft).some(({ dueAt }) => dueAt <= draft.now)) return [];
  await draft.load(["notifications"]);
  const messages = [];
  const waiting = waitingIn(draft).flatMap((entry) => {
    const { id, dueAt, tries } = entry;
    if (dueAt > draft.now) return entry;
    const notice = draft.get("notifications", id);
    const { ntfy, language } = (notice && settingsFor(draft, notice)) ?? {};
    if (!isOn || !ntfy || !isNews(notice, draft.now)) return [];
    messages.push({ id, topic: ntfy.topic, ...noticeText(notice, language) });
    const waitMs = Math.min(FIRST_WAIT_MS * 2 ** tries, LONGEST_WAIT_MS);
    return { id, dueAt: draft.now + waitMs, tries: tries + 1 };
  });
  keepWaiting(draft, waiting);
  return messages;
}

/** Sends the family's messages that are due, and those that fall due meanwhile. */
export async function sendDue(context, familyId) {
  const write = (edit) => context.families.write(familyId, edit, { reads: [] });
  while (!context.stopping.aborted) {
    const messages = await write((draft) => claimDue(draft, Boolean(context.config.ntfy)));
    if (messages.length === 0) return;
    const taken = await Promise.all(messages.map((one) => publish(context, one.topic, one)));
    const sentIds = messages.filter((_, index) => taken[index]).map(({ id }) => id);
    await write((draft) => {
      keepWaiting(
        draft,
        waitingIn(draft).filter(({ id }) => !sentIds.includes(id)),
      );
    });
  }
}
