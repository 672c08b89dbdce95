// Finds times, weekdays and a title in a line of recognised text.

const HALF_DAY = 12 * 60;
const LATEST_START = 22 * 60;
const TIME =
  /(?:(?<before>오전|오후|낮|저녁|밤)\s*)?(?<![\d.:])(?<hour>[01]?\d|2[0-3])\s*(?:[:.]\s?(?<minute>[0-5]\d)(?![\d.])|시(?!간)(?:\s*(?:(?<spoken>[0-5]?\d)\s*분|(?<half>반)))?)(?:\s*(?<after>[ap]m)\b)?(?:\s*(?:부터|까지|[~-]))?/gi;
const BARE_START_HOUR = /(?<![\d:.])(\d{1,2})(?=\s*[~-]\s*\d{1,2}\s*시(?!간))/;

const KOREAN_DAYS = [..."일월화수목금토"];
const ENGLISH_DAYS = ["sun", "mon", "tue", "wed", "thu", "fri", "sat"];
const DAY_GROUPS = { 매일: [1, 2, 3, 4, 5], 평일: [1, 2, 3, 4, 5], 주말: [0, 6] };
const DAY = `(?:매일|평일|주말|[일월화수목금토](?:요일)?|(?:sun|mon|tues?|wed(?:nes)?|thu(?:rs?)?|fri|sat(?:ur)?)(?:day)?)`;
// The lookarounds keep 수학, 토론 and 3월 from being weekdays. ㆍ counts as a letter in Unicode.
const DAY_LIST = new RegExp(
  `(?<![가-힣a-z\\d])(?:매주\\s*)?${DAY}(?:[^가-힣a-z\\d]{0,3}${DAY})*반?(?![가-힣a-z])`,
  "gi",
);

function timeFrom({ before, hour, minute, spoken, half, after }) {
  const written = hour * 60 + Number(minute ?? spoken ?? (half ? 30 : 0));
  const marker = (before ?? after)?.toLowerCase();
  if (marker) {
    const morning = ["오전", "am"].includes(marker) || (marker === "낮" && hour > 9 && hour < 12);
    return { minutes: (written % HALF_DAY) + (morning ? 0 : HALF_DAY), certain: true };
  }
  return { minutes: written, certain: written >= HALF_DAY || /^0[6-9]/.test(hour) };
}

/**
 * The first one or two times in a text, as `start` and `end` in minutes, and the `rest` of it.
 * Timetables often leave out 오후, so a bare time before `earliest` is taken as afternoon.
 */
export function findTimes(text, earliest = 0) {
  const spelled = text.replace(BARE_START_HOUR, "$1시");
  const [first, second] = [...spelled.matchAll(TIME)].map((match) => timeFrom(match.groups));
  const rest = spelled.replace(TIME, " ");
  if (!first) return { rest };

  const later = first.minutes + HALF_DAY;
  const isAfternoon = second?.certain
    ? later < second.minutes
    : first.minutes < earliest && later < LATEST_START;
  const start = !first.certain && isAfternoon ? later : first.minutes;
  const ends = second ? [second.minutes, second.minutes + HALF_DAY] : [];
  return { start, end: ends.find((end) => end > start && end < 2 * HALF_DAY), rest };
}

function daysOf(word) {
  const korean = KOREAN_DAYS.indexOf(word[0]);
  const english = ENGLISH_DAYS.indexOf(word.slice(0, 3).toLowerCase());
  return DAY_GROUPS[word] ?? [Math.max(korean, english)];
}

/** The longest list or range of weekdays in a text, and the `rest` of it. */
export function findWeekdays(text) {
  const [list] = [...text.matchAll(DAY_LIST)].sort((a, b) => b[0].length - a[0].length);
  if (!list) return { weekdays: [], rest: text };

  let days = list[0].match(new RegExp(DAY, "gi")).flatMap(daysOf);
  const length = (days[1] - days[0] + 7) % 7;
  // A dash also separates days (화-목), so it makes a range only across most of the week.
  if (days.length === 2 && (list[0].includes("~") || (list[0].includes("-") && length > 2))) {
    days = Array.from({ length: length + 1 }, (_, step) => (days[0] + step) % 7);
  }
  const rest = `${text.slice(0, list.index)} ${text.slice(list.index + list[0].length)}`;
  return { weekdays: [...new Set(days)].sort(), rest };
}

/** Joins a word that is printed with its letters spread out, such as 수 학. */
export const closeUp = (text) =>
  /^[가-힣]( [가-힣])+$/.test(text) ? text.replaceAll(" ", "") : text;

/** A text without the bullets and separators left around it; empty unless it has a word. */
export function titleFrom(text) {
  const title = text
    .replace(/[([][^가-힣a-z\d]*[)\]]|^\s*\d{1,2}(?:[.)]|\s*교시)/gi, " ")
    .replace(/^[^가-힣a-z\d([]+|[^가-힣a-z\d)\]]+$/gi, "")
    .replace(/\s+/g, " ");
  return /[가-힣a-z]/i.test(title) ? title : "";
}
