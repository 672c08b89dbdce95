import { randomUUID } from "node:crypto";
import jwt from "jsonwebtoken";
import { hasAccess } from "#core";
import { refusal } from "../../utils/ApiError.js";

const ALGORITHM = "HS256";

function sessionIdOf(token, tokenKey) {
  try {
    return jwt.verify(token, tokenKey, { algorithms: [ALGORITHM] }).jti;
  } catch {
    throw refusal("signedOut");
  }
}

/**
 * A token names a stored session and holds until that ends. It has no expiry, because a phone
 * that sat in a pocket for weeks must still be able to report an arrival.
 */
export async function openSession({ store, tokenKey }, userId) {
  const id = randomUUID();
  await store.createSession({ id, userId });
  return { id, token: jwt.sign({ jti: id }, tokenKey, { algorithm: ALGORITHM }) };
}

/** The token's session: `{ id, userId, familyId, rev }`. */
export async function authenticate({ store, tokenKey }, token) {
  const id = sessionIdOf(token, tokenKey);
  const session = await store.findSession(id);
  if (!session) throw refusal("signedOut");
  return { id, ...session };
}

/** `{ family, members, member }`, or null outside a family. Expired guardians are included. */
export async function findMembership({ families }, { userId, familyId, rev }) {
  if (!familyId) return null;
  const { family, members } = await families.roster(familyId, rev);
  const member = members.find((candidate) => candidate.userId === userId);
  return member ? { family, members, member } : null;
}

export function checkAccess(member, family, nowMs) {
  if (!member) throw refusal("noFamily");
  if (!hasAccess(member, family, nowMs)) throw refusal("guardianExpired");
}

/** The membership of someone who has access now. */
export async function membershipOf(context, session) {
  const membership = await findMembership(context, session);
  checkAccess(membership?.member, membership?.family, context.now());
  return membership;
}

export async function endSession({ store, sockets }, sessionId) {
  await store.deleteSession(sessionId);
  sockets.disconnectSession(sessionId);
}

// The operator's commands run without sockets.
export async function endSessions({ store, sockets }, userId, keptSessionId) {
  await store.deleteSessions(userId, keptSessionId);
  sockets?.disconnectUser(userId, keptSessionId);
}
