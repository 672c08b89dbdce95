import { randomUUID } from "node:crypto";
import { DAY_MS, hasAccess, MINUTE_MS } from "#core";
import { refusal } from "../../utils/ApiError.js";

/** A session ends once it has gone unused for this long. */
export const SESSION_LIFE_MS = 90 * DAY_MS;
const USE_NOTED_EVERY_MS = 60 * MINUTE_MS;

export async function openSession({ now, store, tokens }, userId) {
  const id = randomUUID();
  await store.createSession({ id, userId, usedAt: now() });
  return { id, token: tokens.sign(id) };
}

async function resumeSession({ log, now, store }, id) {
  const session = id && (await store.findSession(id));
  if (!session) throw refusal("signedOut");
  const idleMs = now() - session.usedAt;
  if (idleMs >= SESSION_LIFE_MS) throw refusal("signedOut");
  // A full disk must not keep anyone from reading.
  if (Math.abs(idleMs) >= USE_NOTED_EVERY_MS) await store.touchSession(id, now()).catch(log.error);
  return { id, ...session };
}

/** The token's session: `{ id, userId, familyId, rev }`. */
export const authenticate = (context, token) =>
  resumeSession(context, context.tokens.sessionIdOf(token));

export const authenticateTicket = (context, ticket, path) =>
  resumeSession(context, context.tokens.sessionIdOfTicket(ticket, path, context.now()));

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
