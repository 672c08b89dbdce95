// Gives each new notice in the inbox its one banner.
import { MINUTE_MS, noticeText } from "@family-planner/core";

import { i18n } from "@/i18n";
import { selectFamilyData, store } from "@/store";
import { createMemberValue } from "./background/memberValue";
import { linkOf } from "./notices/inApp";
import { askToNotify, showOnce } from "./notification.service";
import { isOnScreen, isReady, onWakeUp, runChores } from "./wakeup.service";

const NEW_FOR_MS = 60 * MINUTE_MS;

const permission = createMemberValue("notices/permission", { asked: false });

// An arrival that waited on its sender's phone is as old as the arrival, not as its notice.
const happenedAt = ({ params, createdAt }) => Date.parse(params?.arrivedAt ?? createdAt);

const wantsBanner = (notice) =>
  !notice.quiet && !notice.read && Date.now() - happenedAt(notice) <= NEW_FOR_MS;

async function showNewNotices() {
  const notices = selectFamilyData(store.getState())
    .notifications.filter(wantsBanner)
    .sort((a, b) => happenedAt(a) - happenedAt(b));
  for (const notice of notices) {
    const text = noticeText(notice, i18n.language);
    if (isReady()) await showOnce({ id: notice.id, link: linkOf(notice), ...text });
  }
}

/** Asks once, when the family has a schedule to be told about. Later it is up to Settings. */
async function askWhenUseful() {
  await permission.load();
  const hasSchedule = selectFamilyData(store.getState()).events.length > 0;
  if (permission.get().asked || !hasSchedule || !isOnScreen()) return;
  await permission.update({ asked: true });
  // Not awaited: this chore is among those that it runs.
  if (await askToNotify()) runChores("opened");
}

onWakeUp(showNewNotices);
onWakeUp(askWhenUseful);
