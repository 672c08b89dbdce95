import * as years from "@hyunbinseo/holidays-kr/all";

const GAZETTE = new Map(Object.values(years).flatMap(Object.entries));

// Where the gazette's name is not what people say.
const KOREAN = { "1월 1일": "신정", "3ㆍ1절": "삼일절", 기독탄신일: "성탄절" };
const ENGLISH = [
  [/^대체/, "Substitute holiday"],
  [/선거/, "Election Day"],
  [/1월 1일/, "New Year's Day"],
  [/설날/, "Seollal"],
  [/1절/, "Independence Movement Day"],
  [/노동절/, "Labour Day"],
  [/어린이날/, "Children's Day"],
  [/부처님/, "Buddha's Birthday"],
  [/현충일/, "Memorial Day"],
  [/제헌절/, "Constitution Day"],
  [/광복절/, "Liberation Day"],
  [/추석/, "Chuseok"],
  [/개천절/, "National Foundation Day"],
  [/한글날/, "Hangeul Day"],
  [/기독탄신일/, "Christmas Day"],
];

const NAMERS = {
  ko: (name) =>
    name
      .replace(/1월 1일|3ㆍ1절|기독탄신일/, (formal) => KOREAN[formal])
      .replace(/ (전날|다음 날)$/, " 연휴"),
  en: (name) => ENGLISH.find(([pattern]) => pattern.test(name))?.[1] ?? "Public holiday",
};

export const holidayName = (date, language = "ko") =>
  GAZETTE.get(date)?.map(NAMERS[language]).join(", ") ?? null;

/** False for a year that the table does not hold, where no day counts as a holiday. */
export const knowsHolidays = (date) => GAZETTE.has(`${date.slice(0, 4)}-01-01`);
