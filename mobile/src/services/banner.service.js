// Gives each new notice in the inbox its one banner, until it is read or withdrawn.
import { findRecord, MINUTE_MS, noticeText } from "@family-planner/core";

import { i18n } from "@/i18n";
import { selectFamilyData, store } from "@/store";
import { createMemberValue } from "./background/memberValue";
import { linkOf } from "./notices/inApp";
import { loadShown, shownAt } from "./notices/shownNotices";
import { isProblemShown } from "./notices/shownProblems";
import { askToNotify, showOnce, takeDown } from "./notification.service";
import { onSignOut } from "./session.service";
import { isOnScreen, isReady, onWakeUp, runChores } from "./wakeup.service";

const NEW_FOR_MS = 60 * MINUTE_MS;

// Time for the screen to draw the change that a notice is about.
const DRAW_MS = 250;

// The notices that need no banner: those from before signing in, and those that a screen showed.
const passed = createMemberValue("notices/passed", { ids: null });
const permission = createMemberValue("notices/permission", { asked: false });

// An arrival that waited on its sender's phone is as old as the arrival, not as its notice.
const happenedAt = ({ params, createdAt }) => Date.parse(params?.arrivedAt ?? createdAt);

const wantsBanner = (notice) =>
  !notice.quiet && !notice.read && Date.now() - happenedAt(notice) <= NEW_FOR_MS;

const isProblem = ({ type }) => type === "overlap" || type === "uncovered";

async function newNotices() {
  await passed.load();
  const notices = selectFamilyData(store.getState()).notifications.filter(wantsBanner);
  if (!passed.get().ids) await passed.update({ ids: notices.map(({ id }) => id) });
  return notices
    .filter(({ id }) => !passed.get().ids?.includes(id))
    .sort((a, b) => happenedAt(a) - happenedAt(b));
}

async function show(notices) {
  for (const notice of notices) {
    const text = noticeText(notice, i18n.language);
    if (isReady())
      await showOnce({ id: notice.id, link: linkOf(notice), relayed: notice.relayed, ...text });
  }
}

const showNews = async () => show((await newNotices()).filter((notice) => !isProblem(notice)));

async function showProblems() {
  const waiting = async () => (await newNotices()).filter(isProblem);
  if ((await waiting()).length === 0) return;
  if (isOnScreen()) await new Promise((resolve) => setTimeout(resolve, DRAW_MS));
  const notices = await waiting();
  const inbox = selectFamilyData(store.getState()).notifications.filter(wantsBanner);
  await show(notices.filter(({ params }) => !(isOnScreen() && isProblemShown(params.key))));
  const ids = [...(passed.get().ids ?? []), ...notices.map(({ id }) => id)];
  await passed.update({ ids: ids.filter((id) => findRecord(inbox, id)) });
}

/** An arrival that was undone must not stay on a lock screen. A withdrawn notice counts as read. */
async function takeDownRead() {
  await loadShown();
  const { notifications } = selectFamilyData(store.getState());
  const ids = notifications.filter(({ id, read }) => read && shownAt(id)).map(({ id }) => id);
  if (ids.length > 0) await takeDown(ids);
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

onWakeUp(showNews);
onWakeUp(showProblems);
onWakeUp(takeDownRead);
onSignOut(passed.clear);
onWakeUp(askWhenUseful);
