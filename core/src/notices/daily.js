import { countdownLabel } from "../exams/countdown.js";
import { formatDate, formatWon } from "../time/format.js";
import { holidayName } from "../time/holidays.js";
import { problemHeadline } from "./problem.js";

const TEXTS = {
  en: {
    briefing: "Morning briefing",
    radar: "Evening radar",
    tuition: "Tuition due soon",
    exam: "Exam",
    nothingOn: "nothing planned",
    rides: "Rides",
    noRides: "No rides",
    moreRides: (count) => `and ${count} more`,
    noOverlaps: "No overlaps",
    notes: { sample: "sample data", unconfirmed: "not confirmed", makeup: "make-up" },
    driverless: { car: "Needs a driver", walk: "Walk", shuttle: "Shuttle" },
    due: ({ academy, amount, date }) => `${academy}: ${amount} is due on ${date}.`,
  },
  ko: {
    briefing: "아침 브리핑",
    radar: "저녁 레이더",
    tuition: "학원비 납부 알림",
    exam: "시험",
    nothingOn: "일정 없음",
    rides: "라이드",
    noRides: "라이드가 없어요",
    moreRides: (count) => `외 ${count}건`,
    noOverlaps: "겹치는 일정이 없어요",
    notes: { sample: "예시 데이터", unconfirmed: "확인 필요", makeup: "보강" },
    driverless: { car: "운전자 필요", walk: "도보", shuttle: "셔틀" },
    due: ({ academy, amount, date }) => `${academy} ${amount}, ${date}까지 내야 해요.`,
  },
};

const withNote = (line, note) => (note ? `${line} (${note})` : line);

const childLine = ({ name, start, title, note }, texts) =>
  withNote(`${name}: ${start ? `${start} ${title}` : texts.nothingOn}`, texts.notes[note]);

const rideLine = ({ start, names, title, driver, mode }, texts) =>
  withNote(`${start} ${names.join("·")} ${title}`, driver ?? texts.driverless[mode]);

function rideLines({ rides, moreRides }, texts) {
  if (rides.length === 0) return [texts.noRides];
  const lines = [texts.rides, ...rides.map((ride) => rideLine(ride, texts))];
  return moreRides ? [...lines, texts.moreRides(moreRides)] : lines;
}

const warningLines = ({ uncovered = [], overlaps }, language) =>
  [...uncovered, ...overlaps].map((problem) => `⚠ ${problemHeadline(problem, language)}`);

/** Why the day is not the usual one. */
function occasionLines({ date, breaks = [] }, language) {
  const names = [holidayName(date, language), ...breaks].filter(Boolean);
  return names.length > 0 ? [names.join(" · ")] : [];
}

const digest = (type, date, lines, language) => ({
  title: `${TEXTS[language][type]} · ${formatDate(date, language)}`,
  body: lines.join("\n"),
});

// Warnings come before the rides because a lock screen shows only the first few lines.
export default {
  briefing(params, language) {
    const texts = TEXTS[language];
    const lines = [
      ...occasionLines(params, language),
      ...params.children.map((child) => childLine(child, texts)),
      ...warningLines(params, language),
      ...rideLines(params, texts),
    ];
    return digest("briefing", params.date, lines, language);
  },
  radar(params, language) {
    const texts = TEXTS[language];
    const warnings = warningLines(params, language);
    const lines = [
      ...(warnings.length > 0 ? warnings : [texts.noOverlaps]),
      ...occasionLines(params, language),
      ...rideLines(params, texts),
    ];
    return digest("radar", params.date, lines, language);
  },
  tuition: ({ academy, amount, dueDate }, language) => ({
    title: TEXTS[language].tuition,
    body: TEXTS[language].due({
      academy,
      amount: formatWon(amount, language),
      date: formatDate(dueDate, language),
    }),
  }),
  exam: ({ name, title, date, daysLeft }, language) => ({
    title: `${TEXTS[language].exam} ${countdownLabel(daysLeft)}`,
    body: `${name} ${title} · ${formatDate(date, language)}`,
  }),
};
