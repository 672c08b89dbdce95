export * from "./access.js";
export * from "./marks.js";
export * from "./merge.js";
export * from "./segments.js";
export * from "./stranded.js";
export { isSameDevice, lastWriteOf } from "./writes.js";
