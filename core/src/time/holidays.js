import * as years from "@hyunbinseo/holidays-kr/all";

const NAMES = new Map(Object.values(years).flatMap(Object.entries));

/** The public holiday's name as the official gazette gives it, or null. */
export const holidayName = (date) => NAMES.get(date)?.join(", ") ?? null;
