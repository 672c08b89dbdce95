export { breakCovers, takesTime } from "./dayItems.js";
export * from "./moment.js";
export * from "./planner.js";
export { seriesIdOf } from "./recordIndex.js";
export * from "./schoolHours.js";
export * from "./upcoming.js";
