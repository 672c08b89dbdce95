// What we ask the school service. `client` is the HTTP client or the sample one.
import { compactDate, schoolDaysIn, schoolsIn } from "./neisRows.js";

const SEARCH_SIZE = 100;
const TIMETABLES = {
  초등학교: "elsTimetable",
  중학교: "misTimetable",
  고등학교: "hisTimetable",
  특수학교: "spsTimetable",
};
// The service matches only part of the full name, which 여고 and the like are not.
const SHORT_FORMS = { 여: "여자", 외: "외국어", 예: "예술", 공: "공업", 상: "상업", 과: "과학" };

function spellingsOf(name) {
  const spelledOut = name.replace(/[여외예공상과](?=[중고]$)/, (short) => SHORT_FORMS[short]);
  return [...new Set([name, spelledOut])];
}

/** Schools whose name holds `name`, the closest first, and whether there are `more`. */
export async function searchSchools(client, name) {
  const pages = await Promise.all(
    spellingsOf(name).map((SCHUL_NM) =>
      client.page("schoolInfo", { SCHUL_NM }, { size: SEARCH_SIZE }),
    ),
  );
  const schools = schoolsIn(pages.flatMap(({ rows }) => rows)).sort(
    (a, b) => a.schoolName.length - b.schoolName.length || a.address.localeCompare(b.address, "ko"),
  );
  return { schools, more: pages.some(({ rows, total }) => rows.length < total) };
}

/** Rarer kinds, such as 각종학교(중), mostly use the timetable of the level in their name. */
function timetablesFor(schoolKind) {
  if (Object.hasOwn(TIMETABLES, schoolKind)) return [TIMETABLES[schoolKind]];
  const isLikely = (kind) => Number(Boolean(schoolKind?.includes(kind[0])));
  return Object.keys(TIMETABLES)
    .sort((a, b) => isLikely(b) - isLikely(a))
    .map((kind) => TIMETABLES[kind]);
}

// A high school's electives have no class, so only a request for the whole grade returns them.
async function highSchoolLessons(client, params, classNames) {
  const rows = await client.allRows(TIMETABLES.고등학교, params);
  const named = rows.filter((row) => row.CLASS_NM);
  if (named.length === 0) return rows;
  const own = named.filter((row) => classNames.includes(row.CLASS_NM));
  const electives = rows.filter((row) => !row.CLASS_NM).map((row) => ({ ...row, elective: true }));
  return own.length ? [...own, ...electives] : [];
}

async function classLessons(client, endpoint, params, classNames) {
  if (endpoint === TIMETABLES.고등학교) return highSchoolLessons(client, params, classNames);
  for (const CLASS_NM of classNames) {
    const rows = await client.allRows(endpoint, { ...params, CLASS_NM });
    if (rows.length) return rows;
  }
  return [];
}

async function fetchLessons(client, params, { schoolKind, classNo }) {
  // A school writes its class 1 as either "1" or "01".
  const classNames = /^0?\d$/.test(classNo) ? [`${+classNo}`, `0${+classNo}`] : [`${classNo}`];
  for (const endpoint of timetablesFor(schoolKind)) {
    const rows = await classLessons(client, endpoint, params, classNames);
    if (rows.length) return rows;
  }
  return [];
}

/** A class's days from `from` to `to`. Rejects if any part failed, so a failure is never a day. */
export async function fetchSchoolDays(client, child, { from, to }) {
  const codes = { ATPT_OFCDC_SC_CODE: child.regionCode, SD_SCHUL_CODE: child.schoolCode };
  const during = (prefix) => ({
    ...codes,
    [`${prefix}_FROM_YMD`]: compactDate(from),
    [`${prefix}_TO_YMD`]: compactDate(to),
  });
  const [lessons, meals, events] = await Promise.all([
    fetchLessons(client, { ...during("TI"), GRADE: child.grade }, child),
    client.allRows("mealServiceDietInfo", during("MLSV")),
    client.allRows("SchoolSchedule", during("AA")),
  ]);
  // An unknown code and a term not yet entered look alike; only the school list tells them apart.
  const schoolNotFound =
    !lessons.length && !schoolsIn(await client.allRows("schoolInfo", codes)).length;
  const days = schoolDaysIn({ lessons, meals, events }, { ...child, from, to });
  return days.map((day) => ({ ...day, sample: client.sample, schoolNotFound }));
}
