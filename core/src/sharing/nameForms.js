// The ways that a family writes a child's name, each as `{ length, pattern }`.
import { BELONGING, loosely, WORD_ENDS, WORD_STARTS } from "./koreanWords.js";

const SURNAMES =
  "[김이박최정강조윤장임한오서신권황안송전홍유고문양손배백허남심노하곽성차주우구민류나]";
const NAME_ENDS = `(?:${WORD_ENDS}|(?=${BELONGING}|[아야것](?![가-힣])))`;
/** Words that only look like a one-syllable name with a particle. */
const LOOKALIKES = "(?!결과|효과|치과|안과|별도|진도|온도|유도|지도|강의|주의|휴가|요가|유아)";
/** More often a word of its own than the second half of a given name such as 지후. */
const EVERYDAY_SYLLABLE = /^[^김이박최][안후전주원시반월화수목금토일]$/;

const hasFinalConsonant = (syllable) => (syllable.charCodeAt(0) - 0xac00) % 28 !== 0;

// One syllable is part of many words, so it counts only at the start of one, as "솔" or "솔이".
function lastSyllableForms(name) {
  const last = name.slice(-1);
  const mayBeWholeName = name.length <= 2 && !EVERYDAY_SYLLABLE.test(name);
  const lead = name.length > 1 ? WORD_STARTS : `${WORD_STARTS}${SURNAMES}?`;
  return [
    hasFinalConsonant(last) && `${lead}${last}이${mayBeWholeName ? "" : NAME_ENDS}`,
    mayBeWholeName && `${LOOKALIKES}${lead}${last}${NAME_ENDS}`,
  ]
    .filter(Boolean)
    .map((pattern) => ({ length: 1, pattern }));
}

/** 김민준 is also 민준, 민준이 and 준이; entered as 민준 or 민준이, he is also 김민준. */
function koreanForms(written) {
  const endsInSuffix = written.length > 2 && written.endsWith("이");
  const isPetName = endsInSuffix && hasFinalConsonant(written.slice(-2));
  const name = isPetName ? written.slice(0, -1) : written;
  const suffix = hasFinalConsonant(name.slice(-1)) ? `(?:이${NAME_ENDS})?` : "";
  const surname = `(?:${WORD_STARTS}${SURNAMES})?`;
  const forms = [name, name.slice(1), name.slice(-2), written.slice(-2)]
    .filter((form) => form.length > 1)
    .map((form) => ({ length: form.length, pattern: surname + loosely(form) + suffix }));
  return [...forms, ...lastSyllableForms(name)];
}

const otherForm = (name) => ({
  length: name.length,
  pattern: `(?<![a-z])${loosely(name)}(?=s?(?![a-z]))`,
});

export function nameForms(name) {
  const words = name.match(/[가-힣]+|[a-zÀ-ɏ]+(?:-[a-zÀ-ɏ]+)*/gi) ?? [];
  const korean = words.filter((word) => /[가-힣]/.test(word));
  const others = words.filter((word) => word.length > 1 && !korean.includes(word));
  const whole = name === korean[0] ? [] : [otherForm(name)];
  const koreanNames = korean.length > 1 ? [korean.join(""), ...korean] : korean;
  return [...whole, ...koreanNames.flatMap(koreanForms), ...others.map(otherForm)];
}
