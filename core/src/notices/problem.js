// What a banner, a notice or a briefing says about an entry of `problemsOn`.
import { findRecord } from "../records/records.js";
import { toClock } from "../time/dates.js";
import { formatDate, formatDuration } from "../time/format.js";

const HEADLINES = {
  en: {
    noDriver: ({ who, start }) => `Nobody is driving ${who} at ${start}`,
    busy: ({ who, start }) => `${who} is busy during the ${start} ride`,
    noPickup: ({ who, start }) => `Nobody fetches ${who} at ${start}`,
    estimatedPickup: ({ who, start }) => `Nobody fetches ${who} at about ${start}`,
    driver: ({ who, start, end }) => `${who} has two rides at ${start}–${end}`,
    travel: ({ who, start, short }) => `${who} is ${short} short for the ${start} ride`,
    child: ({ who, start, end }) => `${who} has two things at ${start}–${end}`,
    estimated: ({ who }) => `Check dismissal time for ${who}`,
  },
  ko: {
    noDriver: ({ who, start }) => `${who} ${start} 라이드에 운전자가 없어요`,
    busy: ({ who, start }) => `${who} 바쁜 시간에 ${start} 라이드가 있어요`,
    noPickup: ({ who, start }) => `${who} ${start}에 데리러 갈 사람이 없어요`,
    estimatedPickup: ({ who, start }) => `${who} ${start}쯤 데리러 갈 사람이 없어요`,
    driver: ({ who, start, end }) => `${who} 라이드가 ${start}–${end}에 겹쳐요`,
    travel: ({ who, start, short }) => `${who} ${start} 라이드까지 이동 시간이 ${short} 모자라요`,
    child: ({ who, start, end }) => `${who} 일정이 ${start}–${end}에 겹쳐요`,
    estimated: ({ who }) => `${who} 하교 시간을 확인해 주세요`,
  },
};
const AMBER_KINDS = { child: "estimated", noPickup: "estimatedPickup" };

/** Plain data for the texts. It names no busy time, whose title a guardian may not see. */
export function problemParams(data, problem) {
  const { type, key, date, eventIds, items, minutes, memberId } = problem;
  const childName = (item) => findRecord(data.children, item.childId).name;
  return {
    kind: problem.estimated ? AMBER_KINDS[type] : type,
    key,
    date,
    eventIds,
    minutes,
    who: memberId
      ? findRecord(data.members, memberId).displayName
      : [...new Set(items.map(childName))].join(", "),
    start: toClock(problem.startMinute),
    end: toClock(problem.endMinute),
    titles: items.map((item) => `${childName(item)} ${item.title}`),
  };
}

export const problemHeadline = (params, language) =>
  HEADLINES[language][params.kind]({ ...params, short: formatDuration(params.minutes, language) });

const TITLES = {
  overlap: { en: "Overlap", ko: "일정 겹침" },
  uncovered: { en: "Someone needs to go", ko: "갈 사람이 필요해요" },
};

const writerOf = (type) => (params, language) => ({
  title: TITLES[type][language],
  body: `${formatDate(params.date, language)} · ${problemHeadline(params, language)} (${params.titles.join(" / ")})`,
});

export default { overlap: writerOf("overlap"), uncovered: writerOf("uncovered") };
