// Leaves the coming briefings, radars and reminders with the system, to show with the app closed.
import {
  DAY_MS,
  findRecord,
  formatDate,
  koreanDate,
  koreanTime,
  leaveRemindersAhead,
  noticesAhead,
  noticeText,
} from "@family-planner/core";

import { i18n } from "@/i18n";
import { selectFamilyData, selectMe, selectPlanner, store } from "@/store";
import { linkOf } from "./notices/inApp";
import { loadShown, shownAt } from "./notices/shownNotices";
import { cancel, canNotify, schedule, scheduledIds } from "./notification.service";
import { isReady, onWakeUp } from "./wakeup.service";

/** What each pending notice was last scheduled with, so that an edit redoes only what it changed. */
let scheduledAs = new Map();

// The text is fixed once scheduled, and the other parent may edit after this phone's last sync.
function syncLine(syncedAt) {
  const when = `${formatDate(koreanDate(syncedAt), i18n.language, "day")} ${koreanTime(syncedAt)}`;
  return i18n.t("notices.syncedAt", { when });
}

function wantedNotices(state, now) {
  const data = selectFamilyData(state);
  const planner = selectPlanner(state);
  const synced = syncLine(state.copy.syncedAt);
  const { id: memberId } = selectMe(state).member;
  const toLeave = leaveRemindersAhead(data, planner, memberId, now);
  // One that has already shown must not come again when its time is moved later.
  return noticesAhead(data, memberId, now, toLeave)
    .filter(({ id }) => !findRecord(data.notifications, id) && !(shownAt(id) <= now))
    .map(({ id, type, at, date, params }) => {
      const notice = { type, date, params: params(planner) };
      const { title, body } = noticeText(notice, i18n.language);
      // A newer sync time alone is worth redoing only the next day's.
      const version = JSON.stringify([at, title, body, at - now < DAY_MS && synced]);
      return { id, at, link: linkOf(notice), title, body: `${body}\n${synced}`, version };
    });
}

async function scheduleAhead({ fresh }) {
  const [allowed, pendingIds] = await Promise.all([canNotify(), scheduledIds(), loadShown()]);
  if (!allowed || !isReady()) return;
  const wanted = wantedNotices(store.getState(), Date.now());
  for (const id of pendingIds) if (!findRecord(wanted, id)) await cancel(id);

  for (const { at, body, version, ...notice } of wanted) {
    // Signing out cancels what is pending, and nothing may be added after it.
    if (!isReady()) return;
    const isCurrent = pendingIds.includes(notice.id) && scheduledAs.get(notice.id) === version;
    if (fresh || !isCurrent) await schedule(at, body, notice);
  }
  scheduledAs = new Map(wanted.map(({ id, version }) => [id, version]));
}

onWakeUp(scheduleAhead);
