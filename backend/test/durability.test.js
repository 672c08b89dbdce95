import assert from "node:assert/strict";
import { test } from "node:test";
import { createClient } from "../../scripts/lib/client.js";
import { createFamily } from "../../scripts/sample/accounts.js";
import { lastingStorage, startProcess } from "./support/processes.js";
import { onMongo } from "./support/storage.js";

// On MongoDB each kill leaves a transaction to wait out.
const KILLS = onMongo ? 5 : 50;
const WRITERS = 4;
const DISK_BLOCKS = 3000;

const exam = (id) => ({
  changeId: id,
  collection: "exams",
  id,
  fields: { childId: "child", title: id.padEnd(200, "가"), date: "2027-04-01" },
});

async function startFamily(t, storage, options) {
  const server = await startProcess(t, storage, options);
  const { api } = (await createFamily(server.url)).mom;
  await api.save([{ collection: "children", id: "child", fields: { name: "민준" } }]);
  return { server, api };
}

const storedIds = async (api) => new Set((await api.get("/exams")).map(({ id }) => id));

test(`kill -9 under writes, ${KILLS} times, loses no acknowledged edit`, async (t) => {
  const storage = lastingStorage();
  let { server, api } = await startFamily(t, storage);
  const acknowledged = [];
  const unanswered = [];

  for (let round = 0; round < KILLS; round += 1) {
    // The kill follows a reply at once, while the other writers' requests are in flight.
    const killAfter = acknowledged.length + 1 + ((round * 7) % 20);
    const writeUntilKilled = async (_, writer) => {
      for (let count = 0; ; count += 1) {
        const pair = ["a", "b"].map((half) => `${round}-${writer}-${count}-${half}`);
        try {
          await api.save(pair.map(exam));
        } catch (error) {
          assert.ok(error instanceof TypeError, `not a lost connection: ${error.message}`);
          return unanswered.push(pair);
        }
        if (acknowledged.push(pair) === killAfter) server.kill();
      }
    };
    await Promise.all(Array.from({ length: WRITERS }, writeUntilKilled));
    await server.kill();
    server = await startProcess(t, storage);
    api = createClient(server.url, api.token);
  }

  const stored = await storedIds(api);
  const lost = acknowledged.flat().filter((id) => !stored.has(id));
  const storedInPart = unanswered.filter(([a, b]) => stored.has(a) !== stored.has(b));
  assert.deepEqual({ lost, storedInPart }, { lost: [], storedInPart: [] });

  // The phones then send again what got no answer.
  await api.save(unanswered.flat().map(exam));
  assert.equal((await storedIds(api)).size, 2 * (acknowledged.length + unanswered.length));
});

test(
  "a full disk gives an error and no acknowledgement, and loses nothing",
  { skip: (onMongo && "the disk is mongod's") || (process.platform === "win32" && "needs sh") },
  async (t) => {
    const storage = lastingStorage();
    // A limit on file size fails the same write calls as a full disk, and needs no root.
    const wrapper = ["sh", "-c", `ulimit -f ${DISK_BLOCKS}; exec "$@"`, "sh"];
    const { server, api } = await startFamily(t, storage, { wrapper });
    const acknowledged = [];
    const nextId = () => `exam-${acknowledged.length}`;

    await assert.rejects(
      async () => {
        while (acknowledged.length < DISK_BLOCKS) {
          await api.save([exam(nextId())]);
          acknowledged.push(nextId());
        }
      },
      (error) => error.status >= 500,
    );
    assert.ok(acknowledged.length > 0);
    assert.deepEqual(await storedIds(api), new Set(acknowledged), "it still answers reads");

    await server.kill();
    const withRoom = createClient((await startProcess(t, storage)).url, api.token);
    assert.deepEqual(await storedIds(withRoom), new Set(acknowledged));
    await withRoom.save([exam(nextId())]);
    assert.ok((await storedIds(withRoom)).has(nextId()));
  },
);
