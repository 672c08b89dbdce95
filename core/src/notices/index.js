export * from "./noticeText.js";
export * from "./problem.js";
