export { ApiError, parseInput, refusal } from "../utils/ApiError.js";
export { reply } from "../utils/reply.js";
export { requireMember, requireParent, requirePlan, requireUser } from "./auth.js";
export { byAddress, byUser, createLimiter } from "./rateLimit.js";
