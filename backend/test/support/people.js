import { randomUUID } from "node:crypto";
import { createClient as createApiClient } from "../../../scripts/lib/client.js";

export const PASSWORD = "correct horse";

export const createClient = (server, token) => createApiClient(server.url, token);

export async function signUp(server, displayName = "엄마") {
  const email = `${randomUUID()}@example.com`;
  const credentials = { email, password: PASSWORD, displayName };
  const { token } = await createClient(server).post("/auth/register", credentials);
  return { ...createClient(server, token), email };
}

async function join(server, displayName, inviteCode) {
  const person = await signUp(server, displayName);
  const { member } = await person.post("/families/join", { inviteCode });
  return { ...person, member };
}

/** `{ id, inviteCode, mom, dad }`: two parents, each a client with its `member` and `email`. */
export async function createFamily(server, { plus = false } = {}) {
  const mom = await signUp(server, "엄마");
  const { family, member } = await mom.post("/families", { name: "민준이네" });
  const dad = await join(server, "아빠", family.inviteCode);
  await mom.post("/notifications/read-all");
  if (plus) await mom.post("/plan/purchase");
  return { id: family.id, inviteCode: family.inviteCode, mom: { ...mom, member }, dad };
}

/** Adds a guardian to a family that is on the plan. */
export async function addGuardian(server, { mom }, displayName = "할머니") {
  const { inviteCode } = await mom.post("/family/invites", { role: "guardian" });
  return join(server, displayName, inviteCode);
}

/** A member's notices of one type, newest first. */
export async function noticesOf(person, type) {
  return (await person.get("/notifications")).filter((notice) => notice.type === type);
}
