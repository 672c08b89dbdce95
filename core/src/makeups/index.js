export * from "./attendanceEdits.js";
export * from "./makeupRides.js";
export * from "./makeupSlots.js";
export * from "./makeups.js";
