import { findRecord } from "../records/records.js";
import { formatDuration } from "../time/format.js";

const TEXTS = {
  en: {
    title: "Overlap",
    driver: ({ who, start, end }) => `${who} has two rides at ${start}–${end}`,
    travel: ({ who, start, short }) => `${who} is ${short} short for the ${start} ride`,
    child: ({ who, start, end }) => `${who} has two things at ${start}–${end}`,
    estimated: ({ who }) => `Check dismissal time for ${who}`,
  },
  ko: {
    title: "일정 겹침",
    driver: ({ who, start, end }) => `${who} 라이드가 ${start}–${end}에 겹쳐요`,
    travel: ({ who, start, short }) => `${who} ${start} 라이드까지 이동 시간이 ${short} 모자라요`,
    child: ({ who, start, end }) => `${who} 일정이 ${start}–${end}에 겹쳐요`,
    estimated: ({ who }) => `${who} 하교 시간을 확인해 주세요`,
  },
};

/** What the texts need, from an entry of `overlapsOn` or `upcomingOverlaps`. */
export function overlapParams(data, { type, key, date, eventIds, items, minutes, estimated }) {
  const [first, second] = items;
  const childName = (item) => findRecord(data.children, item.childId).name;
  const driver = findRecord(data.members, first.driverMemberId);
  return {
    kind: estimated ? "estimated" : type,
    key,
    date,
    eventIds,
    minutes,
    who: type === "child" ? childName(first) : driver.displayName,
    start: second.start,
    end: first.end < second.end ? first.end : second.end,
    titles: items.map((item) => `${childName(item)} ${item.title}`),
  };
}

export const overlapHeadline = (params, language) =>
  TEXTS[language][params.kind]({ ...params, short: formatDuration(params.minutes, language) });
