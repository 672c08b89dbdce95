import { LIMITS } from "@family-planner/core";

// A character is at most 3 bytes; the rest is room for the envelope.
const MAX_CHARACTERS = LIMITS.bytesPerCall / 4;
const UNREADABLE = { 400: "badRequest", 413: "callTooLarge" };

function nextBatch(pending) {
  const batch = [];
  let size = 0;
  for (const change of pending) {
    size += JSON.stringify(change).length;
    if (batch.length === LIMITS.changesPerCall || (batch.length > 0 && size > MAX_CHARACTERS))
      break;
    batch.push(change);
  }
  return batch;
}

const isUnreadable = (error) => error.response?.status in UNREADABLE;

/** A call that the server cannot take at all is halved until the change at fault stands alone. */
async function push(send, changes) {
  try {
    return { changes, reply: await send(changes) };
  } catch (error) {
    if (!isUnreadable(error) || changes.length === 0) throw error;
    if (changes.length > 1) return push(send, changes.slice(0, changes.length >> 1));
    // Throws as well if the change was not the trouble, and so keeps it.
    const reply = await send([]);
    const refusal = error.response.data?.error ?? { reason: UNREADABLE[error.response.status] };
    const results = [{ changeId: changes[0].changeId, ok: false, error: refusal }];
    return { changes, reply: { ...reply, results } };
  }
}

/**
 * Pushes one batch and pulls to the end. The pages come back together, so a screen never shows
 * half a reload, nor misses an edit that has left the outbox but is still a page away.
 */
export async function exchange({ transport, now, deviceId, memberId, cursor, pending }) {
  async function send(changes, from = cursor) {
    const sentAt = new Date(now()).toISOString();
    const body = { deviceId, memberId, cursor: from, sentAt, changes };
    return (await transport.post("/sync", body)).data.data;
  }

  const { changes, reply } = await push(send, nextBatch(pending));
  let page = reply;
  let { records } = reply;
  let reset = reply.reset || cursor === null;
  while (page.more) {
    page = await send([], page.cursor);
    records = page.reset ? page.records : records.concat(page.records);
    reset ||= page.reset;
  }

  const results = new Map(reply.results.map((result) => [result.changeId, result]));
  const refused = changes
    .filter(({ changeId }) => !results.get(changeId).ok)
    .map((change) => ({ ...change, error: results.get(change.changeId).error }));
  const settled = changes.map(({ changeId }) => changeId);
  return { records, cursor: page.cursor, reset, syncedAt: now(), settled, refused };
}
