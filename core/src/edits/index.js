export * from "./acceptEdits.js";
export * from "./addClass.js";
export * from "./breakEdits.js";
export * from "./busyEdits.js";
export * from "./childEdits.js";
export * from "./classList.js";
export * from "./dayEdits.js";
export * from "./editEffects.js";
export {
  changedFields,
  classWeekdays,
  driverWeekdays,
  editScopes,
  editValues,
  rideWeekdays,
} from "./editValues.js";
export { editEvent, moveClass } from "./eventEdits.js";
export * from "./holidayEdits.js";
export * from "./problemFixes.js";
export { deleteSeries, endSeries, rideIdsFor } from "./seriesEdits.js";
export { weekdayQuestion } from "./weekdayEdits.js";
