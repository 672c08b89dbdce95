import assert from "node:assert/strict";
import fs from "node:fs";
import { test } from "node:test";
import mongoose from "mongoose";
import { backUp, restore } from "../../src/operator.js";
import { createFamily, startTestServer } from "../support/index.js";
import { temporaryFolder } from "../support/processes.js";
import { mongoSettings, onMongo } from "../support/storage.js";
import { openPhone, pianoFor } from "./phone.js";

/** What copying a stopped server's files does: the same data, under the same epoch. */
async function copyOf({ DATA_DIR }) {
  const copy = { DATA_DIR: temporaryFolder() };
  fs.cpSync(DATA_DIR, copy.DATA_DIR, { recursive: true });
  if (!onMongo) return copy;
  const [from, to] = [DATA_DIR, copy.DATA_DIR].map(
    (folder) => new mongoose.mongo.MongoClient(mongoSettings(folder).MONGODB_URI),
  );
  for (const collection of await from.db().collections()) {
    const documents = await collection.find().toArray();
    if (documents.length > 0)
      await to.db().collection(collection.collectionName).insertMany(documents);
  }
  await Promise.all([from.close(), to.close()]);
  return copy;
}

/** Both parents' phones, and `restart(env)`, which moves them to a server on other data. */
async function setUp(t) {
  const env = { DATA_DIR: temporaryFolder() };
  let server = await startTestServer(null, { env });
  t.after(() => server.close());
  const family = await createFamily(server);
  await family.mom.post("/children", { id: "minjun", name: "민준" });
  await family.mom.post("/events", { id: "piano", ...pianoFor("minjun") });
  const [mom, dad] = [await openPhone(server, family.mom), await openPhone(server, family.dad)];

  async function restart(nextEnv) {
    await server.close();
    mom.server = dad.server = server = await startTestServer(null, { env: await nextEnv() });
  }
  return { env, mom, dad, restart };
}

for (const edits of [0, 1, 2, 13]) {
  test(`a phone reloads after older files are put back and ${edits} edits made`, async (t) => {
    const { env, mom, dad, restart } = await setUp(t);
    let copy;
    await restart(async () => (copy = await copyOf(env)) && env);
    await mom.save("events", "piano", { start: "17:00", end: "18:00" });
    await restart(() => copy);
    for (let n = 0; n < edits; n += 1) await dad.save("children", "minjun", { name: `민준 ${n}` });

    await mom.save("events", "piano", { title: "첼로" });
    await dad.sync();
    assert.deepEqual(mom.data().events, dad.data().events);
    assert.deepEqual(
      mom.data().events.map(({ title, start }) => [title, start]),
      [["첼로", "15:00"]],
    );
  });
}

test("ordinary restarts make no phone reload", async (t) => {
  const { env, mom, dad, restart } = await setUp(t);
  for (const name of ["하나", "둘"]) {
    await restart(() => env);
    await dad.save("children", "minjun", { name });
  }
  const [piano] = mom.data().events;
  await mom.sync();
  assert.deepEqual([mom.data().children[0].name, mom.data().events[0] === piano], ["둘", true]);
});

test("a phone keeps its copy and edits while the server has another database", async (t) => {
  const { env, mom, dad, restart } = await setUp(t);
  await restart(() => ({ DATA_DIR: temporaryFolder() }));
  await mom.save("events", "piano", { title: "첼로" });
  await mom.restart();
  await mom.sync();
  assert.deepEqual([mom.stage(), mom.state().status.otherServer], ["ready", true]);

  await restart(() => env);
  await mom.sync();
  await dad.sync();
  assert.deepEqual([dad.data().events[0].title, mom.state().status.otherServer], ["첼로", false]);
});

test("a restored database is still the phone's own, and can sign it out", async (t) => {
  const { mom, restart } = await setUp(t);
  const backup = `${temporaryFolder()}/backup`;
  await backUp(mom.server.context.config, backup);
  const DATA_DIR = temporaryFolder();
  await restore({ dataDir: DATA_DIR, mongodbUri: mongoSettings(DATA_DIR).MONGODB_URI }, backup);
  await restart(() => ({ DATA_DIR }));

  await mom.server.context.store.deleteSessions(mom.state().session.account.userId);
  await mom.sync();
  assert.deepEqual([mom.stage(), mom.data().events], ["signedOut", []]);
});
