// A record's fields in words, so that someone can type them again.
import { formatDate, formatDuration, formatSpan, formatWon, weekdayName } from "../time/format.js";

const WORDS = {
  en: { none: "none", yes: "yes", no: "no", changed: "changed" },
  ko: { none: "없음", yes: "예", no: "아니요", changed: "변경" },
};
const CHOICES = {
  car: ["car", "자가용"],
  walk: ["walk", "도보"],
  shuttle: ["shuttle", "셔틀"],
  other: ["other", "기타"],
  school: ["school", "학교"],
  academy: ["academy", "학원"],
  ride: ["ride", "라이드"],
  makeup: ["make-up", "보강"],
  pending: ["owed", "보강 대기"],
  dismissed: ["dismissed", "보강 안 함"],
  ko: ["Korean", "한국어"],
  en: ["English", "영어"],
};

const inLanguage = ([en, ko], language) => (language === "ko" ? ko : en);

const text = (value) => `${value}`;
const date = (value, { language }) => formatDate(value, language);
const won = (value, { language }) => formatWon(value, language);
const minutes = (value, { language }) => formatDuration(value, language);
const flag = (value, { language }) => WORDS[language][value ? "yes" : "no"];
const changed = (value, { language }) => WORDS[language].changed;
const choice = (value, { language }) => inLanguage(CHOICES[value] ?? [value, value], language);
const named = (id, { names, language }) => names[id] ?? WORDS[language].none;
const weekday = (day, { language }) => weekdayName(Number(day), language);
const list = (write) => (values, context) => values.map((value) => write(value, context)).join("·");
const byWeekday = (write) => (values, context) =>
  Object.entries(values)
    .map(([day, value]) => `${weekday(day, context)} ${orNone(write, value, context)}`)
    .join(" · ");
const bell = (value, { language }) =>
  `${value.firstPeriod}, ${formatDuration(value.lessonMinutes, language)}`;

const orNone = (write, value, context) =>
  value == null ? WORDS[context.language].none : write(value, context);

/** English label, Korean label and how to write the value. Fields that only link records have none. */
export const FIELD_TEXTS = {
  title: ["Title", "제목", text],
  name: ["Name", "이름", text],
  displayName: ["Name", "이름", text],
  childId: ["Child", "아이", named],
  memberId: ["Who", "누가", named],
  academyId: ["Academy", "학원", named],
  kind: ["Kind", "종류", choice],
  date: ["Date", "날짜", date],
  weekdays: ["Weekdays", "요일", list(weekday)],
  everyWeeks: ["Weeks between", "반복 간격(주)", text],
  start: ["Start", "시작", text],
  end: ["End", "종료", text],
  startsAtDismissal: ["Starts at dismissal", "하교 후 시작", flag],
  rhythmFrom: ["Week with a class", "수업 있는 주", date],
  timesByWeekday: ["Times", "요일별 시간", byWeekday(formatSpan)],
  startsOn: ["First day", "첫날", date],
  endsOn: ["Last day", "마지막 날", date],
  from: ["First day", "첫날", date],
  to: ["Last day", "마지막 날", date],
  memo: ["Memo", "메모", text],
  mode: ["How", "이동 방법", choice],
  driverMemberId: ["Driver", "운전자", named],
  driversByWeekday: ["Drivers", "요일별 운전자", byWeekday(named)],
  travelMinutes: ["Travel time", "이동 시간", minutes],
  tripId: ["One car", "한 차로", (value, context) => flag(value !== "none", context)],
  location: ["Place", "장소", changed],
  withSchoolEvents: ["Events at school too", "학교 일정도 쉼", flag],
  cancelled: ["Cancelled", "취소", flag],
  doneAt: ["Done", "완료", flag],
  status: ["Make-up", "보강", choice],
  color: ["Colour", "색", changed],
  schoolName: ["School", "학교", text],
  department: ["Department", "학과·과정", text],
  grade: ["Grade", "학년", text],
  classNo: ["Class", "반", text],
  bell: ["Bell times", "수업 시간", bell],
  dismissalByWeekday: ["Dismissal", "하교", byWeekday(text)],
  needsPickup: ["Needs a pickup", "데리러 가야 함", flag],
  address: ["Address", "주소", text],
  lat: ["Pin", "위치", changed],
  closedOnHolidays: ["Closed on holidays", "공휴일 휴원", flag],
  monthlyFee: ["Monthly fee", "월 학원비", won],
  dueDay: ["Due day", "납부일", text],
  feesFrom: ["First bill", "첫 납부 달", text],
  overdueFees: [
    "Overdue fees",
    "밀린 학원비",
    (fees, context) => list(won)(Object.values(fees), context),
  ],
  leftOn: ["Left on", "그만둔 날", date],
  periodMonth: ["Month", "납부 달", text],
  amount: ["Amount", "금액", won],
  paidAt: ["Paid", "납부", flag],
  skipped: ["Skipped", "건너뜀", flag],
  onHolidays: ["On holidays too", "공휴일에도", flag],
  freeDates: ["Free on", "시간 되는 날", list(date)],
  briefingTime: ["Briefing", "아침 브리핑", text],
  radarTime: ["Evening radar", "저녁 레이더", text],
  leaveMinutes: ["Time to leave", "출발 알림", minutes],
  arrivalAlerts: ["Arrival alerts", "도착 알림", flag],
  mutedAcademyIds: ["Muted academies", "알림 끈 학원", list(named)],
  maskNames: ["Mask names", "이름 가리기", flag],
  language: ["Language", "언어", choice],
  deleted: ["Deleted", "삭제", flag],
};

/** Such as "End 17:30, Driver Dad". `names` has the name for each id among the fields. */
export const describeFields = (fields, names, language) =>
  Object.entries(FIELD_TEXTS)
    .filter(([name]) => name in fields)
    .map(([name, entry]) => {
      const value = orNone(entry[2], fields[name], { names, language });
      return `${inLanguage(entry, language)} ${value}`;
    })
    .join(", ");
