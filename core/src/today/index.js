export * from "./memberRides.js";
export * from "./subjects.js";
