import { formatDate } from "../time/format.js";

const RIDE_TEXTS = {
  en: {
    titles: { given: "Your ride", taken: "No need to go", moved: "Your ride has moved" },
    given: (who) => `${who} gave you a ride`,
    taken: (who) => `${who} took a ride off your list`,
    moved: (who) => `${who} changed the time of your ride`,
    from: (date) => `from ${date}`,
    more: (count) => ` and ${count} more`,
  },
  ko: {
    titles: { given: "새로 맡은 라이드", taken: "라이드 해제", moved: "라이드 시간 변경" },
    given: (who) => `${who} 님이 라이드를 맡겼어요`,
    taken: (who) => `${who} 님이 일정을 바꿔서 이 라이드는 안 가도 돼요`,
    moved: (who) => `${who} 님이 라이드 시간을 바꿨어요`,
    from: (date) => `${date}부터`,
    more: (count) => ` 외 ${count}건`,
  },
};

function ride({ change, by, date, repeats, start, childNames, title, more }, language) {
  const texts = RIDE_TEXTS[language];
  const day = formatDate(date, language);
  const what = `${repeats ? texts.from(day) : day} ${start} ${childNames.join("·")} ${title}`;
  return {
    title: texts.titles[change],
    body: `${texts[change](by)}: ${what}${more > 0 ? texts.more(more) : ""}`,
  };
}

export default { ride };
