export { planFences } from "./fences.js";
export { FENCE_RADIUS, hasPin } from "./geo.js";
export { isRideDue, nearestDue } from "./handovers.js";
export { leaveRemindersAhead } from "./leaveReminders.js";
export { parsePin, pinDoubt, roundPin } from "./pins.js";
export { GOOD_FIX, isGoodFix, readSignal, sideOf, watchPlaces } from "./presence.js";
export { planRelay, stopHolding, UNDONE } from "./relay.js";
