// The notices around a handover: time to leave, an arrival, and a ride marked done.
import { koreanDate, koreanTime } from "../time/dates.js";
import { formatDate } from "../time/format.js";

const TEXTS = {
  en: {
    titles: { arrival: "Arrival", done: "Ride done", leave: "Time to leave" },
    places: (names) => names.join(" and "),
    arrived: (who, place, when) => `${who} arrived at ${place}, ${when}`,
    arrivedFor: (who, ride, when) => `${who} arrived for ${ride}, ${when}`,
    child: (name, place, { time, ends }) => `${name}, ${place}${ends ? "ends " : ""}${time}`,
    test: ({ who }) => `Test alert from ${who}. Arrivals will show up like this.`,
    done: (who, ride, when) => `${who} marked ${ride} done, ${when}`,
    leave: (ride, start) => `Time to leave for ${ride} at ${start}`,
  },
  ko: {
    titles: { arrival: "도착 알림", done: "라이드 완료", leave: "출발 알림" },
    places: (names) => names.join(", "),
    arrived: (who, place, when) => `${who}, ${when}에 ${place}에 도착했어요`,
    arrivedFor: (who, ride, when) => `${who}, ${when}에 ${ride} 장소에 도착했어요`,
    child: (name, place, { time, ends }) => `${name} ${place}${time}${ends ? " 끝" : ""}`,
    test: ({ who }) => `${who} 님이 보낸 테스트 알림이에요. 도착하면 이렇게 알려 드려요.`,
    done: (who, ride, when) => `${who}, ${when}에 ${ride} 완료했어요`,
    leave: (ride, start) => `출발할 시간이에요. ${start} ${ride}`,
  },
};

/** `late` is set on a notice that was written on a later day than it speaks of. */
function whenText(instant, late, language) {
  const at = Date.parse(instant);
  return late ? `${formatDate(koreanDate(at), language, "day")} ${koreanTime(at)}` : koreanTime(at);
}

function arrivalBody(params, language) {
  const texts = TEXTS[language];
  if (params.test) return texts.test(params);
  const { who, academy, rideTitle, children } = params;
  const when = whenText(params.arrivedAt, params.late, language);
  const places = [...new Set([academy, ...children.flatMap((child) => child.academy ?? [])])];
  const arrived = academy
    ? texts.arrived(who, texts.places(places), when)
    : texts.arrivedFor(who, rideTitle, when);
  const childText = (child) =>
    texts.child(child.name, places.length > 1 ? `${child.academy} ` : "", child);
  return children.length > 0 ? `${arrived} (${children.map(childText).join(" / ")})` : arrived;
}

const rideText = ({ title, childNames }) => `${title} (${childNames.join(", ")})`;

/** `otherDate` is the ride's date, when that is not the day on which it was marked. */
function doneBody(params, language) {
  const day = params.otherDate ? `${formatDate(params.otherDate, language, "day")} ` : "";
  const when = whenText(params.doneAt, params.late, language);
  return TEXTS[language].done(params.who, day + rideText(params), when);
}

const BODIES = {
  arrival: arrivalBody,
  done: doneBody,
  leave: (params, language) => TEXTS[language].leave(rideText(params), params.start),
};

const writerOf = (type) => (params, language) => ({
  title: TEXTS[language].titles[type],
  body: BODIES[type](params, language),
});

export default { arrival: writerOf("arrival"), done: writerOf("done"), leave: writerOf("leave") };
