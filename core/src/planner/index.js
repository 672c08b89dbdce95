export * from "./alikeDays.js";
export * from "./crowding.js";
export { canBeAccepted } from "./accepted.js";
export * from "./availability.js";
export { busySpanDuring, busyTimeFallsOn, isWeeklyBusyTime } from "./busy.js";
export { breakCovers, takesTime } from "./item.js";
export * from "./moment.js";
export * from "./planner.js";
export * from "./problems.js";
export * from "./schoolHours.js";
export {
  firstClassOf,
  isOnWeek,
  recordsOf,
  driverOn,
  resolvedEvents,
  resolveSeries,
  segmentOn,
  segmentsOf,
  seriesIdOf,
} from "./series.js";
export { usuallyNeedsPickup } from "./uncovered.js";
export * from "./upcoming.js";
