export * from "./acceptEdits.js";
export * from "./busyEdits.js";
export * from "./childEdits.js";
export * from "./dayEdits.js";
export * from "./eventEdits.js";
export * from "./problemFixes.js";
export * from "./seriesEdits.js";
