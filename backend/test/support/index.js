export * from "./assertions.js";
export * from "./device.js";
export * from "./parents.js";
export * from "./people.js";
export * from "./records.js";
export * from "./routes.js";
export * from "./server.js";
