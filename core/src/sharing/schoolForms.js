// The ways that a family writes a school, a kindergarten or a class.
import { findRecord } from "../records/records.js";
import { ACTIVITY, loosely, PARTICLE, SORT, WORD_ENDS, WORD_STARTS } from "./koreanWords.js";

const ENDINGS = {
  school: "(?:초등|중|고등)학교",
  kindergarten: "유치원",
  daycare: "어린이집",
};
const ANY_ENDING = `(?:${Object.values(ENDINGS).join("|")})`;
const PROPER_NAME = `(?<![가-힣a-z\\d])(?!${SORT} ?${ANY_ENDING})[가-힣a-z\\d]+`;
const FULL_NAME = new RegExp(PROPER_NAME + ANY_ENDING, "gi");
const OPENS_WITH_NAME = new RegExp(`^${PROPER_NAME} ${ANY_ENDING}`, "i");
const NAME_PARTS =
  /^(.+?) ?(?:여자)?(?:(초)등학교|(중)학교|(고)등학교|(학교|분교|유치원|어린이집)장?)$/;
const BRANCH = /^(.+학교) ?(.+분교장?)$/;
const AT_SCHOOL = "(?= ?(?:돌봄|늘봄|방과후|병설|정문|후문|운동회|학교))";
const IS_ORDINARY = new RegExp(`^${SORT}$`);
const NAMES_ACTIVITY = new RegExp(ACTIVITY);
// Not 여섯시반 or 부모동반.
const NAMED_CLASS = new RegExp(
  `${WORD_STARTS}(?!${SORT}반)[가-힣]{2,4}(?<![시동])반${WORD_ENDS}`,
  "g",
);
const FEWEST_SCHOOL_DAYS = 3;
const LONGEST_STEM = 16;

const typeOf = (name) =>
  ["kindergarten", "daycare"].find((type) => name.includes(ENDINGS[type])) ?? "school";

/** Two or more of its syllables, in order: 교대부 of 서울교육대학교부설, 대원외 of 대원외국어. */
function shortened(stem) {
  const syllables = (stem.match(/[가-힣]/g) ?? []).map((syllable) => `${syllable}?`);
  return `${WORD_STARTS}${syllables.slice(-LONGEST_STEM).join("")}(?<=[가-힣]{2})`;
}

/** 서울한빛초등학교 is also 서울한빛초, 한빛초 and 한빛, but not the 한빛 of `otherPlaces`. */
function formsOf(name, otherPlaces) {
  const [, stem = "", ...endings] = NAME_PARTS.exec(name) ?? [];
  const short = endings.find(Boolean);
  const hasLevel = short?.length === 1;
  const ending = hasLevel ? `(?:여자?)?${short}(?:등?학교|교|등)?` : short;
  const tails = [...stem].slice(0, -1).map((_, index) => stem.slice(index));
  const stems = new Set([...tails, ...stem.split(" ").filter((word) => word.length > 1)]);
  const notElsewhere = otherPlaces.map((place) => `(?!${loosely(place)})`).join("");
  function alone(form) {
    const ofSchool = loosely(form) + AT_SCHOOL;
    // A child of 수영초등학교 can still go swimming.
    if (IS_ORDINARY.test(form)) return ofSchool;
    return `(?:${ofSchool}|${notElsewhere}${loosely(form)}${WORD_ENDS})`;
  }
  return [
    { length: name.length, pattern: loosely(name) },
    ...(hasLevel ? [{ length: 3, pattern: shortened(stem) + ending + WORD_ENDS }] : []),
    ...[...stems].flatMap((form) => [
      { length: form.length + 1, pattern: `${loosely(form)} ?${ending}` },
      { length: form.length - 0.5, pattern: WORD_STARTS + alone(form) },
    ]),
  ].map((form) => ({ ...form, type: typeOf(name) }));
}

const ANY_SCHOOL = Object.entries(ENDINGS).flatMap(([type, ending]) => [
  { type, length: Infinity, pattern: PROPER_NAME + ending },
  // Last of all, because the word before 유치원 may as well be a child's name.
  { type, length: 0, pattern: `${PROPER_NAME} ${ending}` },
]);

const titlesOf = (events) => events.map(({ title }) => title.normalize("NFKC"));
const atSchool = (events) => events.filter(({ kind }) => kind === "school");
const withoutSchool = (events, children) =>
  events.filter(({ childId }) => !findRecord(children, childId)?.schoolName);

/** `{ type, length, pattern }` for each; `type` is "school", "kindergarten" or "daycare". */
export function schoolForms({ children, events, academies }) {
  const places = academies.map(({ name }) => name.normalize("NFKC"));
  // The school service lists no kindergartens, so one is entered as a daily event at school.
  const daily = atSchool(withoutSchool(events, children)).filter(
    ({ weekdays }) => weekdays?.length >= FEWEST_SCHOOL_DAYS,
  );
  const names = new Set([
    ...children
      .flatMap(({ schoolName }) => schoolName?.normalize("NFKC") ?? [])
      .flatMap((name) => BRANCH.exec(name) ?? name),
    ...titlesOf(daily).filter((title) => !NAMES_ACTIVITY.test(title) && loosely(title)),
    ...[...titlesOf(daily), ...places].flatMap((text) => text.match(OPENS_WITH_NAME) ?? []),
    ...[...titlesOf(events), ...places].flatMap((text) => text.match(FULL_NAME) ?? []),
  ]);
  // Academies are often named after the neighbourhood, as its school is. That gives no school away.
  const namesakesOf = (name) =>
    places.filter((place) => name.includes(place.slice(0, 2)) && !name.includes(place));
  return [...ANY_SCHOOL, ...[...names].flatMap((name) => formsOf(name, namesakesOf(name)))];
}

const ANY_CLASS = [
  "\\d ?학년 ?\\d{1,2} ?반",
  `\\d ?학년 ?(?!${SORT} ?반)[가-힣a-z]{1,3} ?반${WORD_ENDS}`,
  "\\d ?[-–의] ?\\d{1,2} ?반",
  "(?<!\\d)\\d{1,2}반",
];

function ownClassForms({ grade, classNo }) {
  const name = loosely(
    String(classNo)
      .normalize("NFKC")
      .replace(/(.)\s*반$/, "$1"),
  );
  const inGrade = `(?<![\\d:.-])${grade ?? "\\d"} ?(?:[-–]|학년) ?${name}`;
  return [
    `(?:class )?${inGrade}(?: ?반|(?![\\d:-]|시${WORD_ENDS}))`,
    `(?:grade \\d,? )?class ${name}(?![a-z\\d])`,
    `(?<![가-힣a-z\\d])(?:\\d ?학년 ?)?${name}(?:반| 반${WORD_ENDS})`,
    ...(String(classNo).replace(/반$/, "").length > 1 ? [`(?<!\\d)${name}반`] : []),
  ];
}

/** Matches a class together with its particle, which would mean nothing without it. */
export function classPattern({ children, events }) {
  const outings = withoutSchool(events, children).filter(({ kind }) => kind === "other");
  const named = new Set(
    titlesOf([...atSchool(events), ...outings]).flatMap((text) => text.match(NAMED_CLASS) ?? []),
  );
  const classes = [
    ...children.filter(({ classNo }) => classNo),
    ...[...named].map((classNo) => ({ classNo })),
  ];
  const forms = [...ANY_CLASS, ...classes.flatMap(ownClassForms)];
  return new RegExp(`(?:${forms.join("|")})(?:${PARTICLE}(?![가-힣]))?`, "gi");
}
