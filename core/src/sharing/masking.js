// Takes children's names, schools and classes out of free text. In doubt it masks too much.

const LABELS = {
  en: { child: "Child", school: "School" },
  ko: { child: "아이", school: "학교" },
};
const SURNAMES =
  "[김이박최정강조윤장임한오서신권황안송전홍유고문양손배백허남심노하곽성차주우구민류나]";
const WORD_STARTS = "(?<![가-힣])";
const WORD_ENDS = "(?=[가는를의랑와네도]?(?![가-힣]))";
const ANY_SCHOOL = "[가-힣]+(?:초등|중|고등)학교";
const ANY_CLASS =
  /(?:\d ?학년 ?(?:\d{1,2}|[가-힣]{1,3}) ?반|\d ?- ?\d{1,2} ?반|\b\d{1,2}반)(?![가-힣])/g;

const escapeForRegExp = (text) => text.replace(/[\\^$.*+?()[\]{}|]/g, "\\$&");
/** "민 준" and "Min-jun" are the same names as "민준" and "Minjun". */
const loosely = (text) => [...text.replace(/[\s-]/g, "")].map(escapeForRegExp).join("[\\s-]?");
const hasFinalConsonant = (syllable) => (syllable.charCodeAt(0) - 0xac00) % 28 !== 0;

/** 김민준 is also 민준, 민준이 and 준이; entered as 민준 or 민준이, he is also 김민준. */
function koreanForms(written) {
  const endsInSuffix = written.length > 2 && written.endsWith("이");
  const isPetName = endsInSuffix && hasFinalConsonant(written.slice(-2));
  const name = isPetName ? written.slice(0, -1) : written;
  const last = name.slice(-1);
  const suffix = hasFinalConsonant(last) ? `(?:이${WORD_ENDS})?` : "";
  const surname = `(?:${WORD_STARTS}${SURNAMES})?`;
  const forms = [name, name.slice(1), name.slice(-2), written.slice(-2)]
    .filter((form) => form.length > 1)
    .map((form) => ({ length: form.length, pattern: surname + loosely(form) + suffix }));
  // One syllable is part of many words, so it counts only at the start of one, as "솔" or "솔이".
  const alone = name.length > 2 ? `${last}이${WORD_ENDS}` : `${last}(?:이|${WORD_ENDS})`;
  const lead = name.length > 1 ? WORD_STARTS : `${WORD_STARTS}${SURNAMES}?`;
  return [...forms, { length: 1, pattern: lead + alone }];
}

const otherForm = (name) => ({
  length: name.length,
  pattern: `(?<![a-z])${loosely(name)}(?=s?(?![a-z]))`,
});

function nameForms(name) {
  const words = name.match(/[가-힣]+|[a-zÀ-ɏ]+(?:-[a-zÀ-ɏ]+)*/gi) ?? [];
  const korean = words.filter((word) => /[가-힣]/.test(word));
  const others = words.filter((word) => word.length > 1 && !korean.includes(word));
  const whole = name === korean[0] ? [] : [otherForm(name)];
  const koreanNames = korean.length > 1 ? [korean.join(""), ...korean] : korean;
  return [...whole, ...koreanNames.flatMap(koreanForms), ...others.map(otherForm)];
}

/** 서울한빛초등학교 is also 서울한빛초 and 한빛초. */
function schoolForms(schoolName) {
  const [, stem, level] = /^(.+?)(?:여자)?(초등|중|고등)학교$/.exec(schoolName) ?? [];
  const stems = [...(stem ?? "")].slice(0, -1).map((_, index) => stem.slice(index));
  const short = (form) => `${loosely(form)} ?(?:여자?)?${level[0]}(?:등?학교|교)?`;
  return [
    { length: schoolName.length, pattern: loosely(schoolName) },
    ...stems.map((form) => ({ length: form.length + 1, pattern: short(form) })),
  ];
}

export const maskedChildName = (position, language) => `${LABELS[language].child} ${position + 1}`;
export const maskedSchoolName = (language) => LABELS[language].school;

/** Gives `mask(text)`. Children are numbered in the order given. */
export function createMask(children, language) {
  const labelled = (label) => (form) => ({ ...form, label });
  const schools = children.flatMap(({ schoolName }) => (schoolName ? schoolForms(schoolName) : []));
  const forms = [
    ...[{ length: Infinity, pattern: ANY_SCHOOL }, ...schools].map(
      labelled(maskedSchoolName(language)),
    ),
    ...children.flatMap(({ name }, position) =>
      nameForms(name.normalize("NFKC")).map(labelled(maskedChildName(position, language))),
    ),
  ].sort((a, b) => b.length - a.length);
  // One pass, longest form first, so that 김민준서 is not taken for 민준 and no label is masked again.
  const anyForm = new RegExp(forms.map(({ pattern }) => `(${pattern})`).join("|"), "gi");
  const labelFor = (_, ...groups) => forms[groups.findIndex((group) => group !== undefined)].label;
  return (text) =>
    text
      .normalize("NFKC")
      .replace(ANY_CLASS, "")
      .replace(anyForm, labelFor)
      .replace(/\s+/g, " ")
      .trim();
}
