import { ipKeyGenerator, rateLimit } from "express-rate-limit";
import { refusal } from "../utils/ApiError.js";

/** The caller's address, as far back through proxies as TRUST_PROXY allows. */
export const byAddress = (req) => ipKeyGenerator(req.ip ?? "");

/** The signed-in user. Mount it after the middleware that signs them in. */
export const byUser = (req) => req.session.userId;

/**
 * Allows `limit` requests for each `key(req)` in `minutes`, and answers 429 after that. With
 * `countOnly`, a list of HTTP statuses, requests that end any other way are not counted.
 */
export function createLimiter({ config }, { limit, minutes, key = byUser, countOnly }) {
  return rateLimit({
    limit,
    windowMs: minutes * 60_000,
    keyGenerator: key,
    skip: () => !config.rateLimits,
    skipSuccessfulRequests: Boolean(countOnly),
    requestWasSuccessful: (req, res) => !countOnly.includes(res.statusCode),
    standardHeaders: true,
    legacyHeaders: false,
    handler: (req, res, next) => next(refusal("tooManyRequests")),
  });
}
