// Academies differ on public holidays, so the family is asked and nothing is guessed.
import { addDays, datesBetween } from "../time/dates.js";
import { holidayName } from "../time/holidays.js";
import { changeDay, exceptionOf } from "./dayEdits.js";

const DAYS_AHEAD = 7;

/** The holidays of the coming week. One of several days is asked about whole. */
function holidaysAhead(today) {
  let last = addDays(today, DAYS_AHEAD);
  while (holidayName(last) && holidayName(addDays(last, 1))) last = addDays(last, 1);
  return datesBetween(today, last).filter((date) => holidayName(date));
}

/** `{ dates, academies: [{ academy, classes }] }` for the academies still to ask about, or null. */
export function holidayQuestion(data, planner, today) {
  const unanswered = holidaysAhead(today).flatMap((date) =>
    planner
      .day(date)
      .items.filter((item) => item.status === "on" && item.kind !== "ride" && item.event?.weekdays)
      .filter(({ eventId }) => exceptionOf(data, eventId, date)?.cancelled !== false)
      .map(({ eventId, academyId }) => ({ eventId, academyId, date })),
  );
  const academies = (data.academies ?? [])
    .filter((academy) => academy.closedOnHolidays == null)
    .map((academy) => ({
      academy,
      classes: unanswered.filter(({ academyId }) => academyId === academy.id),
    }))
    .filter(({ classes }) => classes.length > 0);
  const dates = new Set(academies.flatMap(({ classes }) => classes.map(({ date }) => date)));
  return academies.length > 0 ? { dates: [...dates].sort(), academies } : null;
}

export const answerHoliday = ({ academy, classes }, { closed, always }) =>
  always
    ? [{ collection: "academies", id: academy.id, fields: { closedOnHolidays: closed } }]
    : classes.map(({ eventId, date }) => changeDay(eventId, date, { cancelled: closed }));
