export { FIELD_TEXTS } from "./fieldTexts.js";
export * from "./noticeText.js";
export * from "./problem.js";
