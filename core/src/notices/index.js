export * from "./noticeText.js";
export { overlapHeadline, overlapParams } from "./overlap.js";
export * from "./problem.js";
