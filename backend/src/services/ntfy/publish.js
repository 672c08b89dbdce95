// The one call to the operator's ntfy server: https://docs.ntfy.sh/publish/#publish-as-json
import { createHash } from "node:crypto";

export const SEND_MS = 10_000;
// From 4,096 bytes, ntfy takes a message for a file.
const MOST_CHARACTERS = 1000;
const POPS_UP = 4;

/** Resolves to whether ntfy took it. The log is told why not, but never the topic or the text. */
export async function publish({ config, log, stopping }, topic, { id, title, body }) {
  const { url, token } = config.ntfy;
  try {
    const response = await fetch(url, {
      method: "POST",
      headers: token ? { Authorization: `Bearer ${token}` } : {},
      body: JSON.stringify({
        topic,
        title,
        message: [...body].slice(0, MOST_CHARACTERS).join(""),
        priority: POPS_UP,
        firebase: "no",
        // If only the reply was lost, the retry replaces the message on the phone.
        sequence_id: createHash("sha256").update(id).digest("base64url"),
      }),
      redirect: "error",
      signal: AbortSignal.any([stopping, AbortSignal.timeout(SEND_MS)]),
    });
    await response.body?.cancel();
    if (!response.ok) log.info(`ntfy refused a message with status ${response.status}.`);
    return response.ok;
  } catch (error) {
    log.info(`ntfy was not reached: ${error.cause?.code ?? error.cause?.message ?? error.name}.`);
    return false;
  }
}
