import { useEffect, useSyncExternalStore } from "react";

import { keepSending } from "@/services/arrival.service";
import { arrivalState } from "@/services/arrivals/state";
import { useMe } from "./useFamily";

/** For the root layout. */
export function useArrivals() {
  useEffect(() => keepSending(), []);
}

/** This phone's side of arrival alerts: see services/arrivals/state.js. */
export const useArrivalState = () => useSyncExternalStore(arrivalState.subscribe, arrivalState.get);

/** On for this member, and nothing keeps this phone from watching. */
export function useAlertsOn() {
  const { problem } = useArrivalState();
  return useMe().settings.arrivalAlerts && !problem;
}
