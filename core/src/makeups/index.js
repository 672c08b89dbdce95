export * from "./makeups.js";
export * from "./makeupSlots.js";
export * from "./attendanceEdits.js";
