import { randomUUID } from "node:crypto";
import { hasAccess } from "#core";
import { refusal } from "../../utils/ApiError.js";

export async function openSession({ store, tokens }, userId) {
  const id = randomUUID();
  await store.createSession({ id, userId });
  return { id, token: tokens.sign(id) };
}

async function resumeSession({ store }, id) {
  const session = id && (await store.findSession(id));
  if (!session) throw refusal("signedOut");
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
