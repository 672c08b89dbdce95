// Turns what people type into the stored form. Anything not understood is returned as it came, so
// that the schema refuses it by name.
import { toClock } from "../time/dates.js";

const TIME = /^(오전|오후)?(\d{1,2}?)(?:[:.시]?(\d\d)분?|시(\d)분|시(반)?)?(am|pm)?$/;
const DATE = /^(\d{4})(?:[-./년](\d{1,2})[-./월](\d{1,2})[.일]?|(\d\d)(\d\d))$/;
// A Korean keyboard's won key types a backslash.
const NUMBER = /^[₩\\]?(\d{1,3}(?:,\d{3})+|\d+)(?:원|won|분|min|일|학년)?$/;
// "15만5" is refused: it may be 150,005 or, as it is spoken, 155,000.
const IN_UNITS =
  /^₩?(?:(\d+(?:,\d{3})*(?:\.\d+)?)만)?(?:(\d{0,3})천)?(?:(\d?)백)?(\d,?\d{3}|\d{3})?원?$/;

const squeeze = (text) => text.normalize("NFKC").replace(/\s/g, "").toLowerCase();
const forText = (parse) => (value) =>
  typeof value === "string" ? (parse(squeeze(value)) ?? value) : value;

/** "930", "9:30", "오후 3시 반" and "3:30 pm" all become "HH:mm". */
export const parseTime = forText((text) => {
  const [, koreanHalf, hourText, twoDigitMinute, oneDigitMinute, halfPast, englishHalf] =
    TIME.exec(text) ?? [];
  let hour = Number(hourText);
  const minute = halfPast ? 30 : Number(twoDigitMinute ?? oneDigitMinute ?? 0);
  const half = koreanHalf ?? englishHalf;
  if ((half === "오후" || half === "pm") && hour < 12) hour += 12;
  if ((half === "오전" || half === "am") && hour === 12) hour = 0;
  return hour < 24 && minute < 60 ? toClock(hour * 60 + minute) : null;
});

export const parseDate = forText((text) => {
  const [year, month, day] = DATE.exec(text)?.slice(1).filter(Boolean) ?? [];
  return year && `${year}-${month.padStart(2, "0")}-${day.padStart(2, "0")}`;
});

const scaled = (digits, zeros) =>
  digits === undefined ? 0 : Number(`${digits.replaceAll(",", "") || 1}e${zeros}`);

/** "150,000원", "15만5천원" and "20분" become numbers. */
export const parseNumber = forText((text) => {
  const [, digits] = NUMBER.exec(text) ?? [];
  if (digits) return scaled(digits, 0);
  const parts = /[만천백]/.test(text) ? IN_UNITS.exec(text)?.slice(1) : null;
  return parts?.reduce((sum, part, index) => sum + scaled(part, [4, 3, 2, 0][index]), 0);
});

export const parseInviteCode = forText((text) => text.replaceAll("-", "").toUpperCase());
