import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";

export const PASSWORD = "correct horse";

/**
 * Someone calling the API. `request` gives `{ status, headers, data, error, text }`; `get`, `post`,
 * `patch` and `delete` give the `data`, and fail the test on a refusal.
 */
export function createClient(server, token) {
  async function request(method, path, body, headers) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(`${server.url}/api${path}`, {
      method,
      body: isJson ? JSON.stringify(body) : body,
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(isJson && { "Content-Type": "application/json" }),
        ...headers,
      },
    });
    const text = await response.text();
    const json = response.headers.get("Content-Type")?.includes("json") ? JSON.parse(text) : {};
    return { status: response.status, headers: response.headers, text, ...json };
  }

  const expectingSuccess = (method) => async (path, body) => {
    const { success, status, data, text } = await request(method, path, body);
    assert.ok(success, `${method} ${path} gave ${status}: ${text}`);
    return data;
  };

  return {
    token,
    request,
    get: expectingSuccess("GET"),
    post: expectingSuccess("POST"),
    patch: expectingSuccess("PATCH"),
    delete: expectingSuccess("DELETE"),
  };
}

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
