export * from "./attendance.js";
export * from "./billEdits.js";
export * from "./leaveAcademy.js";
export * from "./terms.js";
export * from "./tuition.js";
