export * from "./makeups.js";
export * from "./makeupSlots.js";
