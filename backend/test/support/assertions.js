import assert from "node:assert/strict";

/** Awaits a client's `request` and checks how it was refused. */
export async function assertRefused(request, status, code, field) {
  const reply = await request;
  assert.deepEqual([reply.status, reply.error?.code], [status, code], reply.text);
  if (field) assert.equal(reply.error.field, field);
}
