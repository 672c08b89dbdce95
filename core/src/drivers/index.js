export { SEARCH_LIMITS, TooManyRides } from "./search.js";
export { suggestDrivers } from "./suggestDrivers.js";
export * from "./sortOut.js";
