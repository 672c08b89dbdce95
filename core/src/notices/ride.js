import { formatDate, weekdayName } from "../time/format.js";

const RIDE_TEXTS = {
  en: {
    titles: { given: "Your ride", taken: "No need to go", moved: "Your ride has moved" },
    given: (who) => `${who} gave you a ride`,
    taken: (who) => `${who} took a ride off your list`,
    moved: (who) => `${who} changed the time of your ride`,
    from: (date, weekdays, until) => `${weekdays}from ${date}${until ? ` to ${until}` : ""}`,
    every: (names) => `every ${names.join(", ")} `,
    also: {
      taken: (count) => `. ${count} taken off your list`,
      moved: (count) => `. ${count} at a new time`,
    },
    more: (count) => ` and ${count} more`,
  },
  ko: {
    titles: { given: "새로 맡은 라이드", taken: "라이드 해제", moved: "라이드 시간 변경" },
    given: (who) => `${who} 님이 라이드를 맡겼어요`,
    taken: (who) => `${who} 님이 일정을 바꿔서 이 라이드는 안 가도 돼요`,
    moved: (who) => `${who} 님이 라이드 시간을 바꿨어요`,
    from: (date, weekdays, until) =>
      `${date}부터 ${until ? `${until}까지 ` : ""}${weekdays}`.trim(),
    every: (names) => `${names.join("·")}요일마다`,
    also: {
      taken: (count) => `. ${count}건은 안 가도 돼요`,
      moved: (count) => `. ${count}건은 시간이 바뀌었어요`,
    },
    more: (count) => ` 외 ${count}건`,
  },
};

function whenOf({ date, repeats, weekdays, until }, language) {
  const texts = RIDE_TEXTS[language];
  const day = formatDate(date, language);
  if (!repeats) return day;
  const every = weekdays
    ? texts.every(weekdays.map((weekday) => weekdayName(weekday, language)))
    : "";
  return texts.from(day, every, until && formatDate(until, language));
}

function ride(params, language) {
  const { change, by, start, childNames, title, more, also = {} } = params;
  const texts = RIDE_TEXTS[language];
  const what = `${whenOf(params, language)} ${start} ${childNames.join("·")} ${title}`;
  const others = Object.entries(also).map(([name, count]) => texts.also[name](count));
  return {
    title: texts.titles[change],
    body: `${texts[change](by)}: ${what}${more > 0 ? texts.more(more) : ""}${others.join("")}`,
  };
}

export default { ride };
