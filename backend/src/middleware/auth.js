import { isPlusActive } from "#core";
import { authenticate, membershipOf } from "../services/auth/sessions.service.js";
import { refusal } from "../utils/ApiError.js";

const contextOf = (req) => req.app.locals.context;

async function loadSession(req) {
  const token = req.headers.authorization?.match(/^Bearer +(.+)$/i)?.[1];
  req.session ??= await authenticate(contextOf(req), token);
}

async function loadMember(req) {
  await loadSession(req);
  if (!req.member) Object.assign(req, await membershipOf(contextOf(req), req.session));
}

/** Anyone signed in. Sets `req.session`. */
export async function requireUser(req, res, next) {
  await loadSession(req);
  next();
}

/** A member with access. Also sets `req.member`, `req.members` and `req.family`. */
export async function requireMember(req, res, next) {
  await loadMember(req);
  next();
}

export async function requireParent(req, res, next) {
  await loadMember(req);
  if (req.member.role !== "parent") throw refusal("parentsOnly");
  next();
}

export async function requirePlan(req, res, next) {
  await loadMember(req);
  if (!isPlusActive(req.family, contextOf(req).now())) throw refusal("planRequired");
  next();
}
