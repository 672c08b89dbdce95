export * from "./calendar.js";
export * from "./dates.js";
export * from "./format.js";
export * from "./holidays.js";
