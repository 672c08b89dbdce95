export { FENCE_RADIUS, hasPin, parsePin, roundPin } from "./geo.js";
export { planFences } from "./fences.js";
export { GOOD_FIX, readSignal, sideOf, watchPlaces } from "./presence.js";
export { nearestDue } from "./due.js";
export { planRelay } from "./relay.js";
