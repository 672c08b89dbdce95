export * from "./childEdits.js";
export * from "./dayEdits.js";
export * from "./eventEdits.js";
export * from "./overlapFixes.js";
export * from "./seriesEdits.js";
