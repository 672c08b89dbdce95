import { koreanDate, stopHolding } from "@family-planner/core";
import { useEffect, useSyncExternalStore } from "react";

import { keepSending } from "@/services/arrival.service";
import { arrivalState } from "@/services/arrivals/state";
import { useMe, useRecords } from "./useFamily";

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

/** This member's latest arrival for a ride, with `isTold` once the server has it; or undefined. */
export function useOwnArrival(rideId, date) {
  const { id: memberId } = useMe().member;
  const stops = useRecords("arrivals");
  const { unsent, lastSent, lastUndoneId } = useArrivalState();
  const isThisTap = (arrival) =>
    arrival?.rideId === rideId && koreanDate(Date.parse(arrival.arrivedAt)) === date;

  const waiting = unsent.findLast(isThisTap);
  if (waiting) return waiting;
  const undoneIds = [lastUndoneId, ...unsent.filter(({ undo }) => undo).map(({ id }) => id)];
  const isUndone = ({ id }) => undoneIds.includes(id);
  const isThisRide = (stop) =>
    stop.memberId === memberId &&
    stop.date === date &&
    stop.eventIds.includes(rideId) &&
    !stop.entries.some(isUndone);
  const isNotPulledYet =
    isThisTap(lastSent) && !isUndone(lastSent) && !stopHolding(stops, memberId, lastSent.id);
  const told = isNotPulledYet ? lastSent : stops.findLast(isThisRide);
  return told && { ...told, isTold: true };
}
