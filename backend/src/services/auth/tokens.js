import jwt from "jsonwebtoken";
import { LRUCache } from "lru-cache";

const ALGORITHM = "HS256";
const REMEMBERED_TOKENS = 10_000;

/**
 * A token names a stored session and holds until that ends. It has no expiry, because a phone
 * that sat in a pocket for weeks must still be able to report an arrival.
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
    sessionIdOf(token) {
      try {
        return verified.memo(token);
      } catch {
        return null;
      }
    },
  };
}
