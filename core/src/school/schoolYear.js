import { addDays } from "../time/dates.js";

/** The school year runs from March to February, so January 2027 is in 2026. */
export const schoolYearOf = (date) => Number(date.slice(0, 4)) - (date.slice(5) < "03" ? 1 : 0);

export const schoolYearDates = (year) => ({
  from: `${year}-03-01`,
  to: addDays(`${year + 1}-03-01`, -1),
});

/** True from March until a parent gives the new grade and class. */
export const needsNewClass = (child, today) =>
  Boolean(child.schoolCode && child.schoolYear && child.schoolYear < schoolYearOf(today));
