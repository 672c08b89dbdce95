import { koreanTime } from "../time/dates.js";

const TEXTS = {
  en: {
    title: "Arrival",
    arrived: ({ who, academy }, time) => `${who} arrived at ${academy}, ${time}`,
    child: ({ name, time, ends }) => `${name}, ${ends ? "ends " : ""}${time}`,
    test: ({ who }) => `Test alert from ${who}. Arrivals will show up like this.`,
  },
  ko: {
    title: "도착 알림",
    arrived: ({ who, academy }, time) => `${who}, ${time}에 ${academy}에 도착했어요`,
    child: ({ name, time, ends }) => `${name} ${time}${ends ? " 끝" : ""}`,
    test: ({ who }) => `${who} 님이 보낸 테스트 알림이에요. 도착하면 이렇게 알려 드려요.`,
  },
};

function arrivalBody(params, texts) {
  if (params.test) return texts.test(params);
  const arrived = texts.arrived(params, koreanTime(Date.parse(params.arrivedAt)));
  const children = params.children.map(texts.child).join(" / ");
  return children ? `${arrived} (${children})` : arrived;
}

export default {
  arrival: (params, language) => ({
    title: TEXTS[language].title,
    body: arrivalBody(params, TEXTS[language]),
  }),
};
