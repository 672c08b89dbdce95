// Finds times, weekdays and a title in a line of recognised text.

const HALF_DAY = 12 * 60;
const LATEST_START = 22 * 60;
const DAWN = 6 * 60;
const TIME =
  /(?:(?<before>오전|오후|낮|저녁|밤)\s*)?(?<![\d.:])(?<hour>[01]?\d|2[0-3])\s*(?:[:.]\s?(?<minute>[0-5]\d)(?![\d.])|시(?!간)(?:\s*(?:(?<spoken>[0-5]?\d)\s*분|(?<half>반)))?)(?:\s*(?<after>[ap]m)\b)?(?:\s*(?:부터|까지|[~-]))?/gi;
const BARE_START_HOUR = /(?<![\d:.])(\d{1,2})(?=\s*[~-]\s*\d{1,2}\s*시(?!간))/g;
const DURATION =
  /(?<![\d.])(?:(?<hours>\d(?:\.5)?)\s*시간\s*(?:(?<half>반)|(?<extra>\d\d)\s*분)?|(?<minutes>\d{2,3})\s*(?:분|min))(?:\s*(?:간|동안|수업))?/i;
const BRACKETED_DURATION = new RegExp(`[([]\\s*${DURATION.source}\\s*[)\\]]`, "i");
const DOTTED_DATE = /(?<![\d:])(?:1[0-2]|0?[1-9])\.(?:3[01]|[12]\d|0?[1-9])(?!\d)/;
const DOTTED_DATES = new RegExp(`${DOTTED_DATE.source}\\.?\\s*[~-]\\s*${DOTTED_DATE.source}`, "g");
const LAST_SEPARATOR = /[/,;](?=[^/,;]*$)/;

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
    return { minutes: (written % HALF_DAY) + (morning ? 0 : HALF_DAY), certain: true, morning };
  }
  return { minutes: written, certain: written >= HALF_DAY || /^0[6-9]/.test(hour) };
}

const withHoursSpelled = (text) => text.replace(BARE_START_HOUR, "$1시");

function isAfternoon(first, second, earliest) {
  const later = first.minutes + HALF_DAY;
  if (first.certain || second?.morning) return false;
  if (second?.certain && first.minutes >= DAWN) return later < second.minutes;
  return first.minutes < Math.max(earliest, DAWN) && later < LATEST_START;
}

function lengthOf({ hours = 0, half, extra = 0, minutes = 0 }) {
  return hours * 60 + (half ? 30 : Number(extra)) + Number(minutes);
}

/**
 * The `start` and `end` in minutes that a text gives by two times, or by a time and a length, and
 * the `rest` of it. Timetables often leave out 오후, so a bare time before `earliest` is afternoon.
 */
export function findTimes(text, earliest = 0) {
  const spelled = withHoursSpelled(text);
  const [first, second] = [...spelled.matchAll(TIME)].map((match) => timeFrom(match.groups));
  const untimed = spelled.replace(TIME, " ");
  if (!first) return { rest: untimed };

  const start = first.minutes + (isAfternoon(first, second, earliest) ? HALF_DAY : 0);
  const length = BRACKETED_DURATION.exec(untimed) ?? (second ? null : DURATION.exec(untimed));
  const ends = second
    ? [second.minutes, second.minutes + HALF_DAY]
    : [start + lengthOf(length?.groups ?? {})];
  const rest = length ? untimed.replace(length[0], " ") : untimed;
  return { start, end: ends.find((end) => end > start && end < 2 * HALF_DAY), rest };
}

/** Where each span of time lies in a text. Two times are one span unless a weekday parts them. */
function spansIn(text) {
  const spans = [];
  for (const { index, 0: time } of text.matchAll(TIME)) {
    const last = spans.at(-1);
    const to = index + time.length;
    const isEnd = last?.open && findWeekdays(text.slice(last.to, index)).weekdays.length === 0;
    if (isEnd) Object.assign(last, { to, open: false });
    else spans.push({ from: index, to, open: true });
  }
  return spans;
}

/** 3.15~4.20 can be times or dates. It is dates if the line's weekdays have times without it. */
function withDatesSlashed(text) {
  const slashed = text.replace(DOTTED_DATES, (dates) => dates.replace(/\.(?=\d)/g, "/"));
  return spansIn(slashed).length >= (text.match(DAY_LIST)?.length ?? 1) ? slashed : text;
}

/** Cuts a line such as "피아노 월 4~5시 / 수 5~6시" into parts that hold one span of time each. */
export function clausesOf(line) {
  const text = withDatesSlashed(withHoursSpelled(line));
  const spans = spansIn(text);
  const lead = findWeekdays(text.slice(0, spans[0]?.from));
  const cuts = spans.slice(1).map(({ from }, index) => {
    const { to } = spans[index];
    const between = text.slice(to, from);
    const separator = between
      .replace(DAY_LIST, (days) => " ".repeat(days.length))
      .search(LAST_SEPARATOR);
    if (separator >= 0) return to + separator;
    // With no separator, each part opens as the first one did.
    if (titleFrom(lead.rest)) return to + (/^\s*[([].*?[)\]]/.exec(between)?.[0].length ?? 0);
    const days = between.search(DAY_LIST);
    return lead.weekdays.length > 0 && days >= 0 ? to + days : from;
  });
  return [0, ...cuts].map((cut, index) => text.slice(cut, cuts[index]));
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

/** One form of each digit, tilde and dash, however it was printed. */
export const plainText = (text) =>
  text
    .normalize("NFKC")
    .replace(/[∼〜]/g, "~")
    .replace(/[‐-―−]/g, "-");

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
