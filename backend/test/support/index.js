export * from "./device.js";
export * from "./people.js";
export * from "./server.js";
