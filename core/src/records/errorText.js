import { LIMITS } from "./limits.js";

const REASONS = {
  required: { en: "Fill this in.", ko: "입력해 주세요." },
  notText: { en: "This must be text.", ko: "글자로 입력해 주세요." },
  tooLong: {
    en: `Use at most ${LIMITS.text} characters.`,
    ko: `${LIMITS.text}자까지 입력할 수 있어요.`,
  },
  range: { en: "Enter a whole number from $1 to $2.", ko: "$1부터 $2까지의 숫자로 입력해 주세요." },
  badId: { en: "This is not a valid id.", ko: "올바른 ID가 아니에요." },
  badTime: { en: "Enter a time from 00:00 to 23:59.", ko: "00:00~23:59 사이로 입력해 주세요." },
  badDate: {
    en: "There is no such date. Enter one like 2027-03-10.",
    ko: "없는 날짜예요. 2027-03-10처럼 입력해 주세요.",
  },
  badMonth: { en: "Enter a month like 2027-03.", ko: "2027-03처럼 입력해 주세요." },
  badInstant: { en: "This must be an ISO date and time.", ko: "ISO 형식의 시각이어야 해요." },
  badFlag: { en: "This must be true or false.", ko: "true 또는 false여야 해요." },
  badColor: { en: "Choose a colour like #2563EB.", ko: "#2563EB 같은 색을 골라 주세요." },
  badChoice: { en: "Choose one of the options.", ko: "항목 중에서 골라 주세요." },
  badAmount: {
    en: "Enter whole won, up to 100,000,000.",
    ko: "1억 원 이하의 금액을 원 단위로 입력해 주세요.",
  },
  badPin: {
    en: "A pin needs a latitude from -90 to 90 and a longitude from -180 to 180.",
    ko: "위도는 -90~90, 경도는 -180~180 사이여야 해요.",
  },
  badWeekday: { en: "Weekdays run from 0 (Sunday) to 6.", ko: "요일은 0(일)부터 6(토)까지예요." },
  badClass: { en: "Enter the class number or name.", ko: "반 번호나 이름을 입력해 주세요." },
  badBell: { en: "The bell times are incomplete.", ko: "수업 시간을 모두 입력해 주세요." },
  lateFirstPeriod: {
    en: "The first period must start by 18:00.",
    ko: "1교시는 18:00 전에 시작해야 해요.",
  },
  beforeAbsence: {
    en: "That day has passed, and is before the absence.",
    ko: "결석한 날보다 앞선, 이미 지난 날짜예요.",
  },
  endNotAfterStart: {
    en: "The end must be after the start.",
    ko: "끝나는 시간은 시작 시간보다 늦어야 해요.",
  },
  endsBeforeStart: {
    en: "The last day cannot be before the first.",
    ko: "마지막 날이 첫날보다 빠를 수 없어요.",
  },
  noWeekday: { en: "Choose at least one weekday, or a date.", ko: "요일을 하나 이상 골라 주세요." },
  dateAndWeekdays: {
    en: "Give a date or weekdays, not both.",
    ko: "날짜와 요일 중 하나만 정해 주세요.",
  },
  noChild: { en: "Choose a child.", ko: "아이를 골라 주세요." },
  schoolNotFound: { en: "School not found", ko: "학교를 찾을 수 없어요" },
  badEmail: { en: "Enter an email address.", ko: "이메일 주소를 확인해 주세요." },
  shortPassword: { en: "Use at least 8 characters.", ko: "8자 이상 입력해 주세요." },
  longPassword: {
    en: "Use at most 72 characters (24 in Hangul).",
    ko: "72자(한글은 24자)까지 입력할 수 있어요.",
  },
  badInviteCode: {
    en: "An invite code is 8 letters and digits.",
    ko: "초대 코드는 영문과 숫자 8자리예요.",
  },
};

/** A reason is a key, with any values after colons ("range:1:28"). Other text passes through. */
export function errorText(reason, language) {
  const [key, ...values] = reason.split(":");
  return REASONS[key]?.[language].replace(/\$(\d)/g, (_, place) => values[place - 1]) ?? reason;
}
