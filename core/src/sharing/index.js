export * from "./masking.js";
export * from "./sharedSchedule.js";
