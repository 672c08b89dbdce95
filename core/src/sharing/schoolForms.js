// The ways that a family writes a school, a kindergarten or a class.
import { ACTIVITY, loosely, PARTICLE, SORT, WORD_ENDS, WORD_STARTS } from "./koreanWords.js";

const ENDINGS = {
  school: "(?:초등|중|고등)학교",
  kindergarten: "유치원",
  daycare: "어린이집",
};
const PROPER_NAME = `(?<![가-힣a-z\\d])(?!${SORT} ?(?:${Object.values(ENDINGS).join("|")}))[가-힣a-z\\d]+`;
const FULL_NAME = new RegExp(`${PROPER_NAME}(?:${Object.values(ENDINGS).join("|")})`, "gi");
const NAME_PARTS = /^(.+?) ?(?:여자)?(?:(초)등학교|(중)학교|(고)등학교|유치원|어린이집)$/;
const AT_SCHOOL = "(?= ?(?:돌봄|늘봄|방과후|병설|정문|후문|운동회|학교))";
const IS_ORDINARY = new RegExp(`^${SORT}$`);
const NAMES_ACTIVITY = new RegExp(ACTIVITY);
const NAMED_CLASS = new RegExp(`${WORD_STARTS}(?!${SORT}반)[가-힣]{2,4}반(?![가-힣])`, "g");

const typeOf = (name) =>
  ["kindergarten", "daycare"].find((type) => name.includes(ENDINGS[type])) ?? "school";

/** 서울한빛초등학교 is also 서울한빛초, 한빛초 and 한빛. */
function formsOf(name) {
  const [, stem = "", ...levels] = NAME_PARTS.exec(name) ?? [];
  const level = levels.find(Boolean);
  const stems = [...stem].slice(0, -1).map((_, index) => stem.slice(index));
  const ending = level ? `(?:여자?)?${level}(?:등?학교|교)?` : ENDINGS[typeOf(name)];
  // A child of 수영초등학교 can still go swimming.
  const alone = (form) => (IS_ORDINARY.test(form) ? AT_SCHOOL : `(?:${WORD_ENDS}|${AT_SCHOOL})`);
  return [
    { length: name.length, pattern: loosely(name) },
    ...stems.flatMap((form) => [
      { length: form.length + 1, pattern: `${loosely(form)} ?${ending}` },
      { length: form.length - 0.5, pattern: WORD_STARTS + loosely(form) + alone(form) },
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

/** `{ type, length, pattern }` for each; `type` is "school", "kindergarten" or "daycare". */
export function schoolForms({ children, events, academies }) {
  const texts = [...titlesOf(events), ...academies.map(({ name }) => name.normalize("NFKC"))];
  // The school service lists no kindergartens, so one is entered as an event at school.
  const enrolled = new Set(children.filter(({ schoolName }) => schoolName).map(({ id }) => id));
  const ownSchools = titlesOf(atSchool(events).filter(({ childId }) => !enrolled.has(childId)));
  const names = new Set([
    ...children.flatMap(({ schoolName }) => schoolName?.normalize("NFKC") ?? []),
    ...ownSchools.filter((title) => !NAMES_ACTIVITY.test(title) && loosely(title)),
    ...texts.flatMap((text) => text.match(FULL_NAME) ?? []),
  ]);
  return [...ANY_SCHOOL, ...[...names].flatMap(formsOf)];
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
  const named = new Set(
    titlesOf(atSchool(events)).flatMap((text) => text.match(NAMED_CLASS) ?? []),
  );
  const classes = [
    ...children.filter(({ classNo }) => classNo),
    ...[...named].map((classNo) => ({ classNo })),
  ];
  const forms = [...ANY_CLASS, ...classes.flatMap(ownClassForms)];
  return new RegExp(`(?:${forms.join("|")})(?:${PARTICLE}(?![가-힣]))?`, "gi");
}
