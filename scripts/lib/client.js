import { randomUUID } from "node:crypto";

const CHANGES_PER_CALL = 500;

/**
 * Someone calling the API. `request` gives `{ status, headers, data, error, text }`; `get`, `post`,
 * `patch` and `delete` give the `data`, and throw on a refusal.
 */
export function createClient(url, token) {
  const deviceId = randomUUID();

  async function request(method, path, body, headers) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(`${url}/api${path}`, {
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

  async function call(method, path, body) {
    const { success, status, data, text } = await request(method, path, body);
    if (success) return data;
    throw Object.assign(new Error(`${method} ${path} gave ${status}: ${text}`), { status });
  }

  function sync({ cursor = null, changes = [] } = {}) {
    const sentAt = new Date().toISOString();
    return call("POST", "/sync", {
      deviceId,
      cursor,
      sentAt,
      changes: changes.map((change) => ({
        changeId: randomUUID(),
        baseRev: 0,
        editedAt: sentAt,
        ...change,
      })),
    });
  }

  /** Saves `{ collection, id, fields }` changes as a phone would, and throws if one is refused. */
  async function save(changes) {
    for (let from = 0; from < changes.length; from += CHANGES_PER_CALL) {
      const batch = changes.slice(from, from + CHANGES_PER_CALL);
      const { results } = await sync({ changes: batch });
      const refused = results.findIndex((result) => !result.ok);
      if (refused >= 0) {
        throw new Error(`Refused: ${JSON.stringify([batch[refused], results[refused].error])}`);
      }
    }
  }

  return {
    token,
    request,
    sync,
    save,
    get: (path) => call("GET", path),
    post: (path, body) => call("POST", path, body),
    patch: (path, body) => call("PATCH", path, body),
    delete: (path, body) => call("DELETE", path, body),
  };
}

async function openAccount(url, path, credentials) {
  const { token } = await createClient(url).post(path, credentials);
  return { ...credentials, api: createClient(url, token) };
}

export const signUp = (url, credentials) => openAccount(url, "/auth/register", credentials);
export const signIn = (url, credentials) => openAccount(url, "/auth/login", credentials);
