import jwt from "jsonwebtoken";
import { LRUCache } from "lru-cache";

const ALGORITHM = "HS256";
const REMEMBERED_TOKENS = 10_000;
const TICKET_SECONDS = 120;

const inSeconds = (ms) => Math.floor(ms / 1000);

function unlessInvalid(verify) {
  try {
    return verify();
  } catch {
    return null;
  }
}

/**
 * A token names a stored session and holds until that ends. It has no expiry of its own, because
 * the session lasts for as long as a phone keeps using it.
 */
export function createTokens(key) {
  // Checking a signature was the largest part of an idle sync. The session is still looked up.
  const verified = new LRUCache({
    max: REMEMBERED_TOKENS,
    memoMethod: (token) => jwt.verify(token, key, { algorithms: [ALGORITHM] }).jti,
  });
  return {
    sign: (sessionId) => jwt.sign({ jti: sessionId }, key, { algorithm: ALGORITHM }),

    /** Null unless this server signed it. */
    sessionIdOf: (token) => unlessInvalid(() => verified.memo(token)),

    /** A ticket stands for a session in a link: for two minutes, and on one path only. */
    signTicket: (sessionId, path, nowMs) =>
      jwt.sign({ sub: sessionId, aud: path, exp: inSeconds(nowMs) + TICKET_SECONDS }, key, {
        algorithm: ALGORITHM,
      }),

    sessionIdOfTicket(ticket, path, nowMs) {
      const checks = { algorithms: [ALGORITHM], audience: path, clockTimestamp: inSeconds(nowMs) };
      return unlessInvalid(() => jwt.verify(ticket, key, checks).sub);
    },
  };
}
