import { formatDate, formatSpan } from "../time/format.js";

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

const LOST_EDIT_TEXTS = {
  en: {
    title: "Your edit was replaced",
    unnamed: { settings: "Settings", breaks: "Break", other: "A record" },
    edited: (who) => `${who} changed it later, so your edit was not kept`,
    editedElsewhere: "A later edit on another device replaced yours",
    deleted: (who) => `${who} deleted it, so your edit was not kept`,
    deletedElsewhere: "It was deleted on another device, so your edit was not kept",
  },
  ko: {
    title: "수정이 반영되지 않았어요",
    unnamed: { settings: "설정", breaks: "쉬는 기간", other: "기록" },
    edited: (who) => `${who} 님이 나중에 고쳐서 내가 바꾼 내용은 반영되지 않았어요`,
    editedElsewhere: "다른 기기에서 나중에 고쳐서 내가 바꾼 내용은 반영되지 않았어요",
    deleted: (who) => `${who} 님이 삭제해서 내가 바꾼 내용은 반영되지 않았어요`,
    deletedElsewhere: "다른 기기에서 삭제해서 내가 바꾼 내용은 반영되지 않았어요",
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

// What was typed, where a line can show it, so that it can be typed again.
const typedValues = (lost) =>
  [lost.title, lost.name, lost.address, lost.start && lost.end && formatSpan(lost)].filter(Boolean);

function lostEdit({ collection, name, by, deleted, lost }, language) {
  const texts = LOST_EDIT_TEXTS[language];
  const subject = name ?? texts.unnamed[collection] ?? texts.unnamed.other;
  const cause = deleted ? "deleted" : "edited";
  const typed = deleted ? "" : typedValues(lost).join(", ");
  return {
    title: texts.title,
    body: `${subject}: ${by ? texts[cause](by) : texts[`${cause}Elsewhere`]}${typed && ` (${typed})`}`,
  };
}

export default { ride, lostEdit };
