// The phone's location and fences. Positions stay in this process: none is stored, sent or logged.
import { FENCE_RADIUS, GOOD_FIX } from "@family-planner/core";
import { isRunningInExpoGo } from "expo";
import * as Location from "expo-location";
import * as TaskManager from "expo-task-manager";
import { Linking, Platform } from "react-native";

import { within } from "./background/deadline";

const TASK = "family-planner-fences";
const RECENT_FIX_MS = 1000;
const CURRENT_FIX_MS = 10_000;

/** The system takes no more, and says nothing when it is given more. */
export const FENCE_LIMIT = Platform.OS === "ios" ? 20 : 100;

export const openSystemSettings = () => Linking.openSettings();

const toFix = ({ coords, timestamp }) => ({
  lat: coords.latitude,
  lng: coords.longitude,
  accuracy: coords.accuracy,
  at: timestamp,
});

// Having no fix is normal, whatever the cause.
async function fixWithin(ms, request) {
  const position = await within(ms, request).catch(() => null);
  return position && toFix(position);
}

/** What the system already knows, or null. Safe in the background. */
export const recentFix = () =>
  fixWithin(RECENT_FIX_MS, Location.getLastKnownPositionAsync(GOOD_FIX));

/** A new fix, or null. Only for use on screen: in the background it may never come. */
export const currentFix = () =>
  fixWithin(CURRENT_FIX_MS, Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High }));

/** Why a position cannot be had: "locationOff", "denied" or "approximate"; else null. */
async function positionProblem() {
  if (!(await Location.hasServicesEnabledAsync())) return "locationOff";
  const { granted, ios, android } = await Location.getForegroundPermissionsAsync();
  if (!granted) return "denied";
  return ios?.accuracy === "reduced" || android?.accuracy === "coarse" ? "approximate" : null;
}

/** Why fences would not fire: one of the above, "notAlways" or "expoGo"; else null. */
export async function fenceProblem() {
  if (isRunningInExpoGo()) return "expoGo";
  const problem = await positionProblem();
  if (problem) return problem;
  return (await Location.getBackgroundPermissionsAsync()).granted ? null : "notAlways";
}

/** Asks for location while the app is in use, and gives the problem that remains. */
export async function askForPosition() {
  await Location.requestForegroundPermissionsAsync();
  return positionProblem();
}

/** Ask for the position first: on iOS, "Always" without it is only provisional. */
export async function askForFences() {
  await Location.requestBackgroundPermissionsAsync();
  return fenceProblem();
}

/** Replaces every fence. The system then replays an Enter or an Exit for each. */
export const startFences = (places) =>
  Location.startGeofencingAsync(
    TASK,
    places.map(({ id, lat, lng }) => ({
      identifier: id,
      latitude: lat,
      longitude: lng,
      radius: FENCE_RADIUS,
    })),
  );

// Through TaskManager, since Android's own calls reject once the permission is gone.
export const hasFences = () => TaskManager.isTaskRegisteredAsync(TASK);

export async function stopFences() {
  if (await hasFences()) await TaskManager.unregisterTaskAsync(TASK);
}

function toSignal({ eventType, region }) {
  // iOS reports losing track of a fence as an Exit.
  if (!region || region.state === Location.GeofencingRegionState.Unknown) return null;
  const type = eventType === Location.GeofencingEventType.Enter ? "enter" : "exit";
  return { type, placeId: region.identifier };
}

/**
 * Calls `handle({ type, placeId })`, or `handle(null)` for an event that says nothing of where the
 * phone is. Call it while the bundle loads: a task that is not defined by then gets unregistered.
 */
export function defineFenceTask(handle) {
  TaskManager.defineTask(TASK, ({ data, error }) => handle(error ? null : toSignal(data)));
}
