import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { io } from "socket.io-client";

/** The least that a phone does: it queues edits, syncs, and keeps what it is sent. */
export function createDevice(server, person, { clockErrorMs = 0 } = {}) {
  const deviceId = randomUUID();
  const rows = new Map();
  const clock = () => new Date(server.now() + clockErrorMs).toISOString();
  let outbox = [];

  const device = {
    cursor: null,

    /** The fields of a record as last pulled. */
    get: (collection, id) => rows.get(`${collection}/${id}`)?.fields,

    list: (collection) =>
      [...rows.values()]
        .filter((row) => row.collection === collection && !row.fields.deleted)
        .map(({ id, fields }) => ({ id, ...fields })),

    edit(collection, id, fields) {
      const baseRev = rows.get(`${collection}/${id}`)?.rev ?? 0;
      const change = { changeId: randomUUID(), collection, id, baseRev, editedAt: clock(), fields };
      outbox.push(change);
      return change;
    },

    /** One call, with the queued edits unless `changes` are given. */
    async sync(changes = outbox) {
      outbox = [];
      const call = { deviceId, cursor: device.cursor, sentAt: clock(), changes };
      const reply = await person.post("/sync", call);
      if (reply.reset) rows.clear();
      for (const row of reply.records) rows.set(`${row.collection}/${row.id}`, row);
      device.cursor = reply.cursor;
      return reply;
    },

    /** Sends one edit at once, and gives its result. */
    async save(collection, id, fields) {
      device.edit(collection, id, fields);
      return (await device.sync()).results.at(-1);
    },
  };
  return device;
}

/** An open socket, closed when the test `t` ends. Rejects with the server's refusal. */
export function openSocket(t, server, token) {
  const socket = io(server.url, {
    auth: { token },
    transports: ["websocket"],
    reconnection: false,
  });
  t.after(() => socket.close());
  return Promise.race([
    once(socket, "connect").then(() => socket),
    once(socket, "connect_error").then(([error]) => Promise.reject(error)),
  ]);
}
