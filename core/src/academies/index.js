export * from "./leaveAcademy.js";
export * from "./tuition.js";
