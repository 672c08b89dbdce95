export default {
  en: {
    readAs: "= {{time}}",
    choose: "Choose one.",
    dateExample: "e.g. 0722",
    useTime: "Use {{time}}",
    doubt: {
      dawn: "That is before dawn.",
      evening: "That is the morning.",
      midnight: "A day ends at 23:59.",
    },
  },
  ko: {
    readAs: "= {{time}}",
    choose: "골라 주세요.",
    dateExample: "예: 0722",
    useTime: "{{time}} 입력",
    doubt: {
      dawn: "새벽 시간이에요.",
      evening: "아침 시간이에요.",
      midnight: "하루는 23:59에 끝나요.",
    },
  },
};
