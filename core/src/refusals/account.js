import { LIMITS } from "../records/limits.js";

export default {
  signedOut: { status: 401, en: "Sign in to continue.", ko: "다시 로그인해 주세요." },
  wrongLogin: {
    status: 401,
    en: "The email or password is wrong.",
    ko: "이메일 또는 비밀번호가 맞지 않아요.",
  },
  wrongPassword: { status: 403, en: "The password is wrong.", ko: "비밀번호가 맞지 않아요." },
  emailTaken: {
    status: 409,
    en: "This email already has an account. Sign in instead.",
    ko: "이미 가입한 이메일이에요. 로그인해 주세요.",
  },
  noFamily: {
    status: 403,
    en: "Create or join a family first.",
    ko: "먼저 가족을 만들거나 가족에 참여해 주세요.",
  },
  unknownInviteCode: {
    status: 404,
    en: "This invite code is wrong or has lapsed. Check it, or ask for a new one.",
    ko: "없거나 기간이 지난 초대 코드예요. 다시 확인하거나 새 코드를 받아 주세요.",
  },
  inviteRequired: {
    status: 403,
    en: "This server admits only people with an invite code.",
    ko: "이 서버는 초대 코드가 있어야 쓸 수 있어요.",
  },
  founderStays: {
    status: 403,
    en: "The parent who started the family cannot be removed by someone else.",
    ko: "가족을 만든 부모는 다른 사람이 내보낼 수 없어요.",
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
  guardianSeatsFull: {
    status: 409,
    en: `A family can have at most ${LIMITS.guardians} guardians.`,
    ko: `보호자는 ${LIMITS.guardians}명까지 함께할 수 있어요.`,
  },
  guardianExpired: {
    status: 402,
    en: "The family plan has ended. Ask a parent to renew it.",
    ko: "패밀리 플랜이 끝났어요. 가족에게 갱신을 부탁해 주세요.",
  },
  ntfyOff: {
    status: 409,
    en: "This server has no ntfy. Ask whoever runs it to set one up.",
    ko: "이 서버에는 ntfy가 연결되어 있지 않아요. 서버 관리자에게 요청해 주세요.",
  },
  ntfyFailed: {
    status: 502,
    en: "The ntfy server did not take the message. Tell whoever runs your server.",
    ko: "ntfy 서버가 알림을 받지 않았어요. 서버 관리자에게 알려 주세요.",
  },
};
