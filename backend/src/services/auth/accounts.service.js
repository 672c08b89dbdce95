import { randomUUID } from "node:crypto";
import { accountSchemas } from "#core";
import { parseInput, refusal } from "../../utils/ApiError.js";
import { leaveFamily } from "../family/leaving.service.js";
import { checkInvite, checkSignUpOpen, joinFamily } from "../family/members.service.js";
import { replaceTopic } from "../ntfy/topics.service.js";
import { hashPassword, isPasswordRight } from "./passwords.js";
import { endSession, endSessions, openSession } from "./sessions.service.js";

/** With an invite code, the account is made only together with its seat in that family. */
export async function register(context, { email, password, displayName, inviteCode }) {
  // First, so that a closed server does not say which emails it knows.
  await (inviteCode ? checkInvite(context, inviteCode) : checkSignUpOpen(context, "inviteCode"));
  const user = { id: randomUUID(), email, displayName, passwordHash: await hashPassword(password) };
  if (!(await context.store.createUser(user))) throw refusal("emailTaken", "email");
  try {
    if (inviteCode) await joinFamily(context, user, inviteCode);
  } catch (error) {
    await context.store.deleteUser(user.id);
    throw error;
  }
  return (await openSession(context, user.id)).token;
}

export async function signIn(context, { email, password }) {
  const user = await context.store.findUserByEmail(email);
  if (!(await isPasswordRight(password, user?.passwordHash))) throw refusal("wrongLogin");
  const session = await openSession(context, user.id);
  // A password change during the check above could not end a session that was not yet open.
  if ((await context.store.findUser(user.id))?.passwordHash !== user.passwordHash) {
    await endSession(context, session.id);
    throw refusal("wrongLogin");
  }
  return session.token;
}

export async function userOf({ store }, session) {
  const user = await store.findUser(session.userId);
  if (!user) throw refusal("signedOut");
  return user;
}

async function confirmPassword(context, session, password) {
  const { passwordHash } = await userOf(context, session);
  if (!(await isPasswordRight(password, passwordHash))) throw refusal("wrongPassword", "password");
}

async function setPassword(context, userId, password, keptSessionId) {
  await context.store.setPasswordHash(userId, await hashPassword(password));
  await endSessions(context, userId, keptSessionId);
  await replaceTopic(context, userId);
}

/** Signs out every other device. */
export async function changePassword(context, session, { password, newPassword }) {
  await confirmPassword(context, session, password);
  await setPassword(context, session.userId, newPassword, session.id);
}

/** The operator's way in for a forgotten password. It needs no running server. */
export async function resetPassword(context, givenEmail, givenPassword) {
  const { email, password } = parseInput(accountSchemas.register.omit({ displayName: true }), {
    email: givenEmail,
    password: givenPassword,
  });
  const user = await context.store.findUserByEmail(email);
  if (!user) throw new Error(`No account has the email ${email}.`);
  await setPassword(context, user.id, password);
}

/** The only parent takes the family along. */
export async function deleteAccount(context, session, { password }) {
  await confirmPassword(context, session, password);
  if (session.familyId) await leaveFamily(context, session, { eraseIfLast: true });
  await context.store.deleteUser(session.userId);
  await endSessions(context, session.userId);
  await context.store.scrub();
}
