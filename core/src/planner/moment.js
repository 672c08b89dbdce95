import { takesTime } from "./dayItems.js";

/** Among a day's items at `minute`: those under way, the next to start, and the next ride. */
export function momentOf(items, minute) {
  const live = items.filter((item) => takesTime(item) && !item.doneAt);
  const coming = live.filter((item) => item.startMinute > minute);
  return {
    current: live.filter((item) => item.startMinute <= minute && minute < item.endMinute),
    next: coming[0] ?? null,
    nextRide: coming.find((item) => item.kind === "ride") ?? null,
  };
}
