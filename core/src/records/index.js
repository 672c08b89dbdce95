export * from "./accountSchemas.js";
export * from "./colors.js";
export * from "./errorText.js";
export * as field from "./fields.js";
export * from "./limits.js";
export * from "./meantTime.js";
export * from "./records.js";
export * from "./kinds/index.js";
export * from "./typedInput.js";
