// Keeps the registered fences equal to what the family's data and the permissions call for.
import { planFences, watchPlaces } from "@family-planner/core";

import { selectFamilyData, selectMe, selectPlanner, store } from "@/store";
import { saveMySettings } from "../edits.service";
import * as geofence from "../geofence.service";
import { isOnScreen, isReady } from "../wakeup.service";
import { arrivalState } from "./state";

const idsOf = (places) => String(places.map(({ id }) => id));
const academiesOf = (places) => JSON.stringify(places.map(({ academyIds }) => academyIds));

/** What this phone should watch for the signed-in parent. */
export const fencesFor = ({ academies, settings, planner, now }) =>
  planFences({
    academies,
    mutedAcademyIds: settings.mutedAcademyIds,
    planner,
    now,
    limit: geofence.FENCE_LIMIT,
  });

function wantsAlerts() {
  const { isParent, settings } = selectMe(store.getState());
  return isReady() && isParent && settings.arrivalAlerts;
}

function wantedPlaces() {
  const state = store.getState();
  const { academies } = selectFamilyData(state);
  const { settings } = selectMe(state);
  return fencesFor({ academies, settings, planner: selectPlanner(state), now: Date.now() }).places;
}

async function stopWatching(problem) {
  await arrivalState.update({ watching: false, presence: [], problem });
  await geofence.stopFences();
}

async function watch(mayBeLost) {
  const places = wantedPlaces();
  const isRegistered = await geofence.hasFences();
  const { presence, watching } = arrivalState.get();
  const isSameSet = idsOf(places) === idsOf(presence) && isRegistered === places.length > 0;
  const mustRegister = !isSameSet || mayBeLost;
  if (!mustRegister && watching && academiesOf(places) === academiesOf(presence)) return;

  const fix = await geofence.recentFix();
  if (!wantsAlerts()) return;
  // With nothing registered nobody was looking, and what was known is stale.
  const known = isRegistered ? arrivalState.get().presence : [];
  const next = watchPlaces(known, places, { at: Date.now(), fix });
  await arrivalState.update({ watching: true, problem: null, interrupted: false, presence: next });
  if (places.length === 0) await geofence.stopFences();
  else if (mustRegister && wantsAlerts()) {
    // The next wake-up tries again. Until then the status screen must not say "Watching".
    await geofence.startFences(places).catch(() => stopWatching("failed"));
  }
}

/** The replay that would settle a new place can be absent, so a fix is asked for as well. */
async function settleUnknownPlaces() {
  const isUnsettled = () => arrivalState.get().presence.some(({ side }) => side === "unknown");
  if (!isOnScreen() || !isUnsettled()) return;
  const fix = await geofence.currentFix();
  if (!fix || !isUnsettled()) return;
  const { presence } = arrivalState.get();
  await arrivalState.update({ presence: watchPlaces(presence, presence, { at: Date.now(), fix }) });
}

export async function reconcileFences({ causes }) {
  await arrivalState.load();
  const before = arrivalState.get();
  if (!wantsAlerts()) {
    // The explanation stays for as long as its cause does.
    const problem = before.problem && (await geofence.fenceProblem());
    const isWatching = before.watching || (await geofence.hasFences());
    if (isWatching || problem !== before.problem) await stopWatching(problem);
    return;
  }

  const problem = await geofence.fenceProblem();
  if (!problem) {
    // Not after a fence: registering replays every fence, which would wake the app again.
    const mayBeLost = causes.includes("opened") || causes.includes("periodic");
    await watch(mayBeLost);
    if (mayBeLost || arrivalState.get().presence !== before.presence) settleUnknownPlaces();
    return;
  }
  // Unseen, nothing is switched off: location may be back on before the parent next looks.
  if (!isOnScreen() || !wantsAlerts()) return;
  // The setting is shared by the member's devices. One that never watched leaves it alone.
  if (before.watching) {
    saveMySettings({ arrivalAlerts: false });
    await arrivalState.update({ interrupted: true });
  }
  if (before.watching || problem !== before.problem) await stopWatching(problem);
}
