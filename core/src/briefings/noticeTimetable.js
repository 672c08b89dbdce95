// When each parent's briefing, radar and reminders fall due. The server writes them from this and
// the phone schedules them ahead from this, under the same ids, so a parent sees each once.
import { findRecord, isPlusActive } from "../records/records.js";
import { DEFAULT_SETTINGS } from "../records/kinds/index.js";
import { DAY_MS, MINUTE_MS, addDays, datesBetween, instantOf, koreanDate } from "../time/dates.js";
import { monthOf } from "../time/calendar.js";
import { briefingParams, radarParams } from "./dayDigest.js";
import { dueDateIn } from "../academies/terms.js";
import { billFor, paymentsOf } from "../academies/tuition.js";

const HOUR_MS = 60 * MINUTE_MS;
const REMINDER_TIME = "09:00";
const TUITION_DAYS_BEFORE = 3;
const EXAM_DAYS_BEFORE = [7, 1];
/** More reminders would push the briefing out of the inbox. */
const MOST_EXAMS_A_DAY = 40;
const DAYS_AHEAD = 14;
/** iOS keeps 64 pending notifications and silently drops the rest. */
const MOST_PENDING = 60;
/** How long after its time a notice is still worth having. An exam's "D-7" ends at midnight. */
const USEFUL_FOR_MS = {
  briefing: 3 * HOUR_MS,
  radar: 3 * HOUR_MS,
  exam: 15 * HOUR_MS,
  tuition: 2 * DAY_MS,
};
const LONGEST_USEFUL_MS = Math.max(...Object.values(USEFUL_FOR_MS));

function tuitionReminders(data, day) {
  const dueDate = addDays(day, TUITION_DAYS_BEFORE);
  const month = monthOf(dueDate);
  return data.academies
    .filter((academy) => dueDateIn(academy, month) === dueDate)
    .flatMap((academy) => {
      const bill = billFor(academy, paymentsOf(data, academy), month, day);
      if (bill?.state !== "due") return [];
      const params = () => ({ academy: academy.name, amount: bill.amount, dueDate });
      return { type: "tuition", key: `${academy.id}:${dueDate}`, date: dueDate, params };
    });
}

const examReminders = (data, day) =>
  EXAM_DAYS_BEFORE.flatMap((daysLeft) => {
    const date = addDays(day, daysLeft);
    return data.exams
      .filter((exam) => exam.date === date)
      .sort((a, b) => (a.id < b.id ? -1 : 1))
      .slice(0, MOST_EXAMS_A_DAY)
      .flatMap(({ id, childId, title }) => {
        const child = findRecord(data.children, childId);
        if (!child) return [];
        const params = () => ({ name: child.name, title, date, daysLeft });
        return { type: "exam", key: `${id}:${date}:${daysLeft}`, date, params };
      });
  });

function digestsFor(data, member, day) {
  if (data.children.length === 0) return [];
  const { briefingTime, radarTime } = {
    ...DEFAULT_SETTINGS,
    ...findRecord(data.settings, member.id),
  };
  const digest = (type, time, date, paramsFor) => ({
    type,
    key: date,
    date,
    at: instantOf(day, time),
    params: (planner) => paramsFor(data, planner, date),
  });
  const briefing = digest("briefing", briefingTime, day, briefingParams);
  const radar = digest("radar", radarTime, addDays(day, 1), radarParams);
  const digests = isPlusActive(data.family, radar.at) ? [briefing, radar] : [briefing];
  // Joining at nine does not bring the seven o'clock briefing.
  return digests.filter(({ at }) => !(at < Date.parse(member.joinedAt)));
}

/**
 * Each `{ id, memberId, type, date, at, params(planner) }` that falls on the days from one instant
 * to another. `params` is a function because finding the next time must not plan any day.
 */
function noticesBetween(data, fromMs, toMs) {
  const parents = data.members.filter(({ role }) => role === "parent");
  return datesBetween(koreanDate(fromMs), koreanDate(toMs)).flatMap((day) => {
    const at = instantOf(day, REMINDER_TIME);
    const reminders = [...tuitionReminders(data, day), ...examReminders(data, day)];
    return parents.flatMap((member) =>
      [...digestsFor(data, member, day), ...reminders].map(({ key, ...notice }) => ({
        id: `${notice.type}:${member.id}:${key}`,
        memberId: member.id,
        at,
        ...notice,
      })),
    );
  });
}

/** Those whose time has come and that are not yet stale, whether or not they were delivered. */
export const noticesDue = (data, nowMs) =>
  noticesBetween(data, nowMs - LONGEST_USEFUL_MS, nowMs).filter(
    ({ type, at }) => at <= nowMs && nowMs < at + USEFUL_FOR_MS[type],
  );

/** When the next notice falls due, or when to look again if none does within a day. */
export function nextNoticeAt(data, nowMs) {
  const times = noticesBetween(data, nowMs, nowMs + DAY_MS).map(({ at }) => at);
  return Math.min(nowMs + DAY_MS, ...times.filter((at) => at > nowMs));
}

/**
 * What one member's phone should have scheduled, with the phone's own `reminders`.
 * Past the limit, the furthest reminders wait for a later sync; briefings and radars never do.
 */
export function noticesAhead(data, memberId, nowMs, reminders = []) {
  const untilMs = nowMs + DAYS_AHEAD * DAY_MS;
  const isReminder = ({ type }) => Number(type !== "briefing" && type !== "radar");
  return noticesBetween(data, nowMs, untilMs)
    .filter((notice) => notice.memberId === memberId && nowMs < notice.at && notice.at <= untilMs)
    .concat(reminders)
    .sort((a, b) => isReminder(a) - isReminder(b) || a.at - b.at)
    .slice(0, MOST_PENDING);
}
