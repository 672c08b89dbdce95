import { LIMITS } from "../records/limits.js";

const recordLimit = LIMITS.records.toLocaleString("en-US");

export default {
  unknownCollection: {
    status: 400,
    en: "There is no such kind of record.",
    ko: "알 수 없는 종류의 기록이에요.",
  },
  unknownReference: {
    status: 400,
    en: "This points to something that is not in your family.",
    ko: "우리 가족에 없는 항목과 연결되어 있어요.",
  },
  notSeriesId: {
    status: 400,
    en: "Name a repeating event by the id of its first event.",
    ko: "반복 일정은 첫 일정의 ID로 연결해야 해요.",
  },
  wrongId: {
    status: 400,
    en: "The id does not fit this record. To move the record, delete it and add another.",
    ko: "기록과 맞지 않는 ID예요. 삭제한 뒤 새로 추가해 주세요.",
  },
  tooManyChildren: {
    status: 400,
    en: `A family can have at most ${LIMITS.children} children.`,
    ko: `아이는 ${LIMITS.children}명까지 등록할 수 있어요.`,
  },
  tooManyAcademies: {
    status: 400,
    en: `A family can have at most ${LIMITS.academies} academies.`,
    ko: `학원은 ${LIMITS.academies}곳까지 등록할 수 있어요.`,
  },
  tooManyWeeklyEvents: {
    status: 400,
    en: `A family can have at most ${LIMITS.weeklyEvents} repeating events at a time. End some first.`,
    ko: `반복 일정은 한 번에 ${LIMITS.weeklyEvents}개까지 둘 수 있어요. 끝난 일정을 먼저 종료해 주세요.`,
  },
  tooManyEventsInYear: {
    status: 400,
    en: `At most ${LIMITS.weeklyEventsInYear} events can repeat in one year, ended ones too. Delete some that have ended.`,
    ko: `반복 일정은 끝난 것까지 한 해에 ${LIMITS.weeklyEventsInYear}개까지 둘 수 있어요. 끝난 일정을 삭제해 주세요.`,
  },
  tooManySegments: {
    status: 400,
    en: `A repeating event can change on at most ${LIMITS.segments} dates. End it, and add a new one.`,
    ko: `반복 일정 하나는 날짜를 정해 ${LIMITS.segments}번까지 바꿀 수 있어요. 이 일정을 종료하고 새로 추가해 주세요.`,
  },
  tooManyEventsOnDate: {
    status: 400,
    en: `A date can have at most ${LIMITS.eventsOnDate} one-off events.`,
    ko: `한 번만 있는 일정은 하루에 ${LIMITS.eventsOnDate}개까지 넣을 수 있어요.`,
  },
  tooManyRecords: {
    status: 400,
    en: `A family can keep at most ${recordLimit} records. Delete some old ones.`,
    ko: `기록은 ${recordLimit}개까지 저장할 수 있어요. 지난 일정을 삭제해 주세요.`,
  },
  tooManyMarks: {
    status: 400,
    en: "There is no room for more marks on single days. Delete rides that you no longer need.",
    ko: "날짜별 표시를 더 저장할 수 없어요. 필요 없는 픽업 일정을 삭제해 주세요.",
  },
  parentsOnly: { status: 403, en: "Only a parent can do this.", ko: "부모만 할 수 있어요." },
  readOnly: { status: 403, en: "You cannot change this.", ko: "바꿀 수 없는 항목이에요." },
};
