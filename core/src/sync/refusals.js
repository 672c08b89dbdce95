import { errorText } from "../records/errorText.js";
import { LIMITS } from "../records/limits.js";
import { SCHOOL_REFUSALS } from "../school/refusals.js";

const recordLimit = LIMITS.records.toLocaleString("en-US");

/** Why the server said no, by the error's `reason`, with the HTTP status that goes with it. */
export const REFUSALS = {
  ...SCHOOL_REFUSALS,
  badRequest: {
    status: 400,
    en: "The request could not be read. Send a JSON object in UTF-8.",
    ko: "요청을 읽을 수 없어요. 앱을 업데이트해 주세요.",
  },
  unknownCollection: {
    status: 400,
    en: "There is no such kind of record.",
    ko: "알 수 없는 종류의 기록이에요.",
  },
  unknownReference: {
    status: 400,
    en: "This points to something that is not in your family.",
    ko: "우리 가족에 없는 항목과 연결되어 있어요.",
  },
  notSeriesId: {
    status: 400,
    en: "Name a repeating event by the id of its first event.",
    ko: "반복 일정은 첫 일정의 ID로 연결해야 해요.",
  },
  wrongId: {
    status: 400,
    en: "The id does not fit this record. To move the record, delete it and add another.",
    ko: "기록과 맞지 않는 ID예요. 삭제한 뒤 새로 추가해 주세요.",
  },
  tooManyChildren: {
    status: 400,
    en: `A family can have at most ${LIMITS.children} children.`,
    ko: `아이는 ${LIMITS.children}명까지 등록할 수 있어요.`,
  },
  tooManyAcademies: {
    status: 400,
    en: `A family can have at most ${LIMITS.academies} academies.`,
    ko: `학원은 ${LIMITS.academies}곳까지 등록할 수 있어요.`,
  },
  tooManyRecords: {
    status: 400,
    en: `A family can keep at most ${recordLimit} records. Delete some old ones.`,
    ko: `기록은 ${recordLimit}개까지 저장할 수 있어요. 지난 일정을 삭제해 주세요.`,
  },
  signedOut: { status: 401, en: "Sign in to continue.", ko: "다시 로그인해 주세요." },
  wrongLogin: {
    status: 401,
    en: "The email or password is wrong.",
    ko: "이메일 또는 비밀번호가 맞지 않아요.",
  },
  planRequired: {
    status: 402,
    en: "This needs the family plan.",
    ko: "패밀리 플랜에서 쓸 수 있어요.",
  },
  parentSeatsFull: {
    status: 402,
    en: "A family has at most two parents. With the family plan, others can join as guardians.",
    ko: "부모는 두 명까지 함께할 수 있어요. 패밀리 플랜에서는 보호자로 초대할 수 있어요.",
  },
  guardianNeedsPlan: {
    status: 402,
    en: "Guardians can join only a family that has the family plan.",
    ko: "보호자는 패밀리 플랜을 쓰는 가족에만 참여할 수 있어요.",
  },
  guardianExpired: {
    status: 402,
    en: "The family plan has ended. Ask a parent to renew it.",
    ko: "패밀리 플랜이 끝났어요. 가족에게 갱신을 부탁해 주세요.",
  },
  wrongPassword: { status: 403, en: "The password is wrong.", ko: "비밀번호가 맞지 않아요." },
  noFamily: {
    status: 403,
    en: "Create or join a family first.",
    ko: "먼저 가족을 만들거나 가족에 참여해 주세요.",
  },
  parentsOnly: { status: 403, en: "Only a parent can do this.", ko: "부모만 할 수 있어요." },
  readOnly: { status: 403, en: "You cannot change this.", ko: "바꿀 수 없는 항목이에요." },
  notFound: { status: 404, en: "This was not found.", ko: "찾을 수 없어요." },
  unknownInviteCode: {
    status: 404,
    en: "No family has this invite code. Check it, or ask for a new one.",
    ko: "없는 초대 코드예요. 다시 확인하거나 새 코드를 받아 주세요.",
  },
  emailTaken: {
    status: 409,
    en: "This email already has an account. Sign in instead.",
    ko: "이미 가입한 이메일이에요. 로그인해 주세요.",
  },
  alreadyInFamily: {
    status: 409,
    en: "You are already in a family. Leave it first.",
    ko: "이미 참여한 가족이 있어요. 먼저 가족에서 나가 주세요.",
  },
  lastParent: {
    status: 409,
    en: "You are the only parent, so leaving deletes the family and all its records.",
    ko: "다른 부모가 없어서, 나가면 가족과 모든 기록이 삭제돼요.",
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
  tooManyRequests: {
    status: 429,
    en: "Too many tries. Wait a few minutes and try again.",
    ko: "시도가 너무 많아요. 몇 분 뒤에 다시 해 주세요.",
  },
  serverError: {
    status: 500,
    en: "The server could not do this. Try again later.",
    ko: "서버에서 처리하지 못했어요. 잠시 뒤에 다시 해 주세요.",
  },
  busy: {
    status: 503,
    en: "The server is busy. Try again in a moment.",
    ko: "서버가 바빠요. 잠시 뒤에 다시 해 주세요.",
  },
};

/** The text for any `reason` that the server sends, a field's included. */
export const refusalText = (reason, language) =>
  REFUSALS[reason]?.[language] ?? errorText(reason, language);
