import { LIMITS } from "../records/limits.js";

export default {
  badRequest: {
    status: 400,
    en: "The request could not be read. Send a JSON object in UTF-8.",
    ko: "요청을 읽을 수 없어요. 앱을 업데이트해 주세요.",
  },
  tooManyChanges: {
    status: 413,
    en: `Send at most ${LIMITS.changesPerCall} changes in one call.`,
    ko: `한 번에 ${LIMITS.changesPerCall}개까지 보낼 수 있어요.`,
  },
  callTooLarge: {
    status: 413,
    en: "Send at most 1 MB in one call.",
    ko: "한 번에 1MB까지 보낼 수 있어요.",
  },
  listTooLong: { status: 400, en: "This list is too long.", ko: "항목이 너무 많아요." },
  tooManyRequests: {
    status: 429,
    en: "Too many tries. Wait a few minutes and try again.",
    ko: "시도가 너무 많아요. 몇 분 뒤에 다시 해 주세요.",
  },
  rangeTooLong: {
    status: 400,
    en: "Ask for at most a year at a time.",
    ko: "한 번에 1년까지만 조회할 수 있어요.",
  },
  notFound: { status: 404, en: "This was not found.", ko: "찾을 수 없어요." },
  serverError: {
    status: 500,
    en: "The server could not do this. Try again later.",
    ko: "서버에서 처리하지 못했어요. 잠시 뒤에 다시 해 주세요.",
  },
  databaseDown: {
    status: 503,
    en: "The server cannot use its database. Its log says why.",
    ko: "서버가 데이터베이스를 쓸 수 없어요. 서버 관리자에게 알려 주세요.",
  },
  busy: {
    status: 503,
    en: "The server is busy. Try again in a moment.",
    ko: "서버가 바빠요. 잠시 뒤에 다시 해 주세요.",
  },
};
