import { LIMITS } from "../records/limits.js";

const most = LIMITS.exportedOccurrences.toLocaleString("en-US");

export default {
  tooManyDaysToExport: {
    status: 422,
    en: "The schedule has too many changes to single days for one file.",
    ko: "하루만 바꾼 일정이 너무 많아 파일 하나에 담을 수 없어요.",
  },
  tooMuchToExport: {
    status: 422,
    en: `The schedule has over ${most} occurrences, too many for one file. Look for a mistyped year in an event's first day.`,
    ko: `일정이 ${most}회를 넘어 파일 하나에 담을 수 없어요. 시작일의 연도를 잘못 입력한 일정이 있는지 확인해 주세요.`,
  },
};
