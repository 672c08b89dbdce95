import { addDays } from "../time/dates.js";

const MARK_FIELDS = ["id", "eventId", "date", "doneAt", "deleted"];
const KEPT_DAYS = 397;
// About 13 months of a busy family's. Counting as well means that a wrong clock forgets nothing new.
const KEPT_MARKS = 3000;

/** An exception that changes nothing about its day: at most, it says that a ride was done. */
export const isBareMark = (exception) =>
  Object.keys(exception).every((name) => exception[name] == null || MARK_FIELDS.includes(name));

const dayOf = (id) => id.slice(-10);

/** The ids of the marks that a phone need not keep. The server has them all. */
export function forgettableMarks(exceptions, today) {
  const firstDay = addDays(today, -KEPT_DAYS);
  return exceptions
    .filter(isBareMark)
    .map(({ id }) => id)
    .sort((a, b) => (dayOf(a) + a < dayOf(b) + b ? 1 : -1))
    .slice(KEPT_MARKS)
    .filter((id) => dayOf(id) < firstDay);
}
