// A browser has no fences, so the open page watches its position and raises the same signals.
// It calls the browser directly: expo-location's watcher hides errors, a revoked permission too.
import { GOOD_FIX, LIMITS, sideOf } from "@family-planner/core";

const PRECISE = { enableHighAccuracy: true };
const CURRENT_FIX_MS = 10_000;

export const FENCE_LIMIT = LIMITS.academies;

/** No page can open a browser's settings. */
export const openSystemSettings = null;

let handleSignal;
let watchId = null;
let lastFix = null;
// Safari goes on saying "prompt" after a yes.
let wasAllowed = false;

const toFix = ({ coords }) => ({
  lat: coords.latitude,
  lng: coords.longitude,
  accuracy: coords.accuracy,
  at: Date.now(),
});

function noteError(error) {
  wasAllowed = error.code !== error.PERMISSION_DENIED;
}

export const recentFix = async () => lastFix;

export const currentFix = () =>
  new Promise((resolve) => {
    function handlePosition(position) {
      wasAllowed = true;
      resolve(toFix(position));
    }
    function handleError(error) {
      noteError(error);
      resolve(null);
    }
    const options = { ...PRECISE, timeout: CURRENT_FIX_MS, maximumAge: CURRENT_FIX_MS };
    navigator.geolocation.getCurrentPosition(handlePosition, handleError, options);
  });

export async function fenceProblem() {
  if (!window.isSecureContext) return "insecure";
  const { state } = await navigator.permissions.query({ name: "geolocation" });
  return state === "granted" || (state === "prompt" && wasAllowed) ? null : "browserDenied";
}

export async function askForPosition() {
  // Asking for a position is the only way to make a browser ask.
  if (await fenceProblem()) await currentFix();
  return fenceProblem();
}

export const askForFences = fenceProblem;

export const hasFences = async () => watchId !== null;

export async function stopFences() {
  if (watchId !== null) navigator.geolocation.clearWatch(watchId);
  watchId = null;
  lastFix = null;
}

export async function startFences(places) {
  const sides = new Map();
  function handlePosition(position) {
    lastFix = toFix(position);
    if (lastFix.accuracy > GOOD_FIX.requiredAccuracy) return;
    for (const place of places) {
      const side = sideOf(place, lastFix);
      if (side === "unknown" || side === sides.get(place.id)) continue;
      sides.set(place.id, side);
      handleSignal({ type: side === "inside" ? "enter" : "exit", placeId: place.id });
    }
  }
  function handleError(error) {
    noteError(error);
    handleSignal(null);
  }
  await stopFences();
  watchId = navigator.geolocation.watchPosition(handlePosition, handleError, PRECISE);
}

export function defineFenceTask(handle) {
  handleSignal = handle;
}
