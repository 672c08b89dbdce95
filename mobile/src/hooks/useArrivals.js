import { useEffect, useSyncExternalStore } from "react";

import { keepSending } from "@/services/arrival.service";
import { arrivalState } from "@/services/arrivals/state";

/** For the root layout. */
export function useArrivals() {
  useEffect(() => keepSending(), []);
}

/** This phone's side of arrival alerts: see services/arrivals/state.js. */
export const useArrivalState = () => useSyncExternalStore(arrivalState.subscribe, arrivalState.get);
