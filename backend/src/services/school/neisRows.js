// Turns the school service's rows into schools and school days.
import { datesBetween, SPECIAL_SCHOOL, weekdayOf } from "#core";

const GRADE_FLAGS = ["ONE", "TW", "THREE", "FR", "FIV", "SIX"];
const DAYS_OFF = ["휴업일", "공휴일"];
const ORDINARY_SATURDAY = "토요휴업일";
const CLOSURE_AS_SUBJECT = /(휴업일|공휴일|방학)$/;
const SUBJECT_MARKS = /^(?:[-*\s]|\[보강\])+/;
const ELECTIVE = "선택 과목";
const ELEMENTARY_COURSE = "초등학교";
const LUNCH = "2";
const ALLERGEN = "(?:1\\d|[1-9])";
// "(5.6)" and "(5,6)" anywhere; a lone "(9)" only after a space, since 배추김치(1) is a name; and
// the older "9.13." with no brackets.
const ALLERGENS = new RegExp(
  `\\((?:${ALLERGEN}[.,] ?)+${ALLERGEN}?\\)|\\s\\(${ALLERGEN}\\)$|(?<!\\d)(?:${ALLERGEN}\\.)+$`,
  "g",
);

const distinct = (values) => [...new Set(values.filter(Boolean))];

export const compactDate = (date) => date.replaceAll("-", "");

/** Planned schools are left out: their code is blank, and would fetch another school's data. */
export const schoolsIn = (rows) =>
  rows
    .filter((row) => row.SD_SCHUL_CODE?.trim())
    .map((row) => ({
      regionCode: row.ATPT_OFCDC_SC_CODE,
      schoolCode: row.SD_SCHUL_CODE,
      schoolName: row.SCHUL_NM,
      schoolKind: row.SCHUL_KND_SC_NM,
      address: row.ORG_RDNMA?.trim() || row.LCTN_SC_NM || "",
    }));

function periodsIn(rows) {
  const subjects = new Map();
  for (const row of rows) {
    const period = Number(row.PERIO);
    const subject = row.ITRT_CNTNT?.replace(SUBJECT_MARKS, "").trim();
    if (period > 0) subjects.set(period, distinct([...(subjects.get(period) ?? []), subject]));
  }
  return [...subjects]
    .map(([period, names]) => ({ period, subject: names.join(" / ") }))
    .sort((a, b) => a.period - b.period);
}

const dishesIn = (row) =>
  distinct(
    (row.DDISH_NM ?? "").split(/<br\s*\/?>/i).map((dish) =>
      dish
        .trim()
        .replace(ALLERGENS, "")
        .replace(/^[*@#\s]+|[*@#\s]+$/g, ""),
    ),
  );

/** Lunch dish by dish, then breakfast and dinner as one named line each. */
function mealsIn(rows) {
  const lunch = rows.filter((row) => row.MMEAL_SC_CODE === LUNCH).flatMap(dishesIn);
  const others = rows
    .filter((row) => row.MMEAL_SC_CODE !== LUNCH)
    .map((row) => `${row.MMEAL_SC_NM}: ${dishesIn(row).join(", ")}`);
  return distinct([...lunch, ...others]);
}

/** Vocational schools number classes within a department, and special schools within a course. */
const departmentOf = (row) => row.DDDEP_NM ?? row.SCHUL_CRSE_SC_NM;

/** A choice that matches no row is ignored, since it was made for another school or year. */
function ofDepartment(rows, department) {
  const isKnown = department && rows.some((row) => departmentOf(row) === department);
  return isKnown ? rows.filter((row) => (departmentOf(row) ?? department) === department) : rows;
}

const closesSchool = (row) => DAYS_OFF.includes(row.SBTR_DD_SC_NM);

/** A special school lists each course apart. Of several, a day is off only if it is off for all. */
function ofCourses(events, courses) {
  const concerns = (row, course) => (row.SCHUL_CRSE_SC_NM ?? course) === course;
  const isOffForAll = courses.every((course) =>
    events.some((row) => closesSchool(row) && concerns(row, course)),
  );
  return events.filter(
    (row) => courses.some((course) => concerns(row, course)) && (isOffForAll || !closesSchool(row)),
  );
}

/** The class's own periods, and the grade's electives in the periods that those leave open. */
function listedPeriods(lessons) {
  const own = periodsIn(lessons.filter((row) => !row.elective));
  if (own.length > 0 && own.every(({ subject }) => CLOSURE_AS_SUBJECT.test(subject))) return own;
  const electives = periodsIn(lessons.filter((row) => row.elective))
    .filter((elective) => own.every(({ period }) => period !== elective.period))
    .map(({ period, subject }) => ({
      period,
      subject: CLOSURE_AS_SUBJECT.test(subject) ? subject : ELECTIVE,
    }));
  return [...own, ...electives].sort((a, b) => a.period - b.period);
}

function dayFrom(date, { lessons, meals, events }) {
  const listed = listedPeriods(lessons);
  const periods = listed.filter(({ subject }) => !CLOSURE_AS_SUBJECT.test(subject));
  const isDayOff = events.some(closesSchool);
  const isWeekend = [0, 6].includes(weekdayOf(date));
  const isOpen = !isDayOff && periods.length > 0;
  const isClosed = isDayOff || isWeekend || listed.length > 0;
  const names = events.map((row) => row.EVENT_NM?.trim());
  // A closure that only the timetable names still tells parents why there is no school.
  if (!isOpen && !isDayOff) names.push(...listed.map(({ subject }) => subject));
  return {
    date,
    state: isOpen ? "open" : isClosed ? "closed" : "unknown",
    periods: isOpen ? periods : [],
    meals: mealsIn(meals),
    calendarItems: distinct(names).filter((name) => name !== ORDINARY_SATURDAY),
  };
}

/**
 * One day for every date from `from` to `to`. Where the grade and class name several classes, or
 * a special school's course decides the bell, a day lists the `departments` to choose from.
 */
export function schoolDaysIn({ lessons, meals, events }, child) {
  const { schoolKind, grade, department, from, to } = child;
  const ownLessons = ofDepartment(lessons, department);
  const gradeEvents = events.filter(
    (row) => row[`${GRADE_FLAGS[grade - 1]}_GRADE_EVENT_YN`] === "Y",
  );
  const departments = distinct(lessons.filter((row) => !row.elective).map(departmentOf)).sort();
  const isSpecial = schoolKind === SPECIAL_SCHOOL;
  const courses = isSpecial
    ? distinct(lessons.length ? ownLessons.map(departmentOf) : [department])
    : [];
  const mustChoose = departments.length > 1 || courses.some((name) => name !== ELEMENTARY_COURSE);
  return datesBetween(from, to).map((date) => {
    const ymd = compactDate(date);
    const dayEvents = gradeEvents.filter((row) => row.AA_YMD === ymd);
    const day = dayFrom(date, {
      lessons: ownLessons.filter((row) => row.ALL_TI_YMD === ymd),
      meals: meals.filter((row) => row.MLSV_YMD === ymd),
      events: courses.length ? ofCourses(dayEvents, courses) : dayEvents,
    });
    return { ...day, departments: mustChoose && departments.length ? departments : null };
  });
}
