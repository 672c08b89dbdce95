import { format } from "date-fns/format";
import { ko } from "date-fns/locale/ko";
import { parseISO } from "date-fns/parseISO";
import { addDays } from "./dates.js";

const A_SUNDAY = "2027-01-03";
const PATTERNS = {
  long: { en: "EEEE d MMMM", ko: "M월 d일 EEEE" },
  short: { en: "EEE d MMM", ko: "M월 d일 (EEE)" },
  full: { en: "EEE d MMM yyyy", ko: "yyyy년 M월 d일 (EEE)" },
  day: { en: "d MMM", ko: "M월 d일" },
  month: { en: "MMMM yyyy", ko: "yyyy년 M월" },
  monthName: { en: "MMMM", ko: "M월" },
  weekday: { en: "EEEE", ko: "EEEE" },
  weekdayShort: { en: "EEE", ko: "EEE" },
};

export const LANGUAGES = ["ko", "en"];

/** `style` is one of PATTERNS. The month styles also take "YYYY-MM". */
export const formatDate = (date, language, style = "short") =>
  format(parseISO(date), PATTERNS[style][language], { locale: language === "ko" ? ko : undefined });

export const weekdayName = (weekday, language, style = "short") =>
  formatDate(addDays(A_SUNDAY, weekday), language, style === "long" ? "weekday" : "weekdayShort");

export function formatDuration(minutes, language) {
  const [hours, rest] = [Math.floor(minutes / 60), minutes % 60];
  if (hours === 0) return language === "ko" ? `${rest}분` : `${rest} min`;
  if (language === "ko") return rest ? `${hours}시간 ${rest}분` : `${hours}시간`;
  return rest ? `${hours}h ${rest}m` : `${hours}h`;
}

export const formatSpan = ({ start, end }) => `${start}–${end}`;

export function formatWon(amount, language) {
  const digits = amount.toLocaleString("en-US");
  return language === "ko" ? `${digits}원` : `₩${digits}`;
}
