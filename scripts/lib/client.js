import { randomUUID } from "node:crypto";

const CHANGES_PER_CALL = 500;

/** One account's side of the HTTP API. A call resolves to the reply's data, or throws its error. */
export function createClient(url, token) {
  const deviceId = randomUUID();

  async function call(method, route, body) {
    const response = await fetch(`${url}/api${route}`, {
      method,
      headers: { "content-type": "application/json", authorization: `Bearer ${token}` },
      body: body && JSON.stringify(body),
    });
    const { data, error } = await response.json();
    if (!error) return data;
    throw Object.assign(new Error(`${method} ${route}: ${response.status} ${error.message}`), {
      status: response.status,
      code: error.code,
    });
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
    sync,
    save,
    get: (route) => call("GET", route),
    post: (route, body = {}) => call("POST", route, body),
    patch: (route, body) => call("PATCH", route, body),
    delete: (route) => call("DELETE", route),
  };
}

async function openAccount(url, route, credentials) {
  const { token } = await createClient(url).post(route, credentials);
  return { ...credentials, api: createClient(url, token) };
}

export const signUp = (url, credentials) => openAccount(url, "/auth/register", credentials);
export const signIn = (url, credentials) => openAccount(url, "/auth/login", credentials);
