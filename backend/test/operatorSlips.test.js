import assert from "node:assert/strict";
import fs from "node:fs";
import path from "node:path";
import { test } from "node:test";
import { setTimeout as sleep } from "node:timers/promises";
import { readConfig } from "../src/config/env.js";
import { openStore } from "../src/db/index.js";
import { openLock } from "../src/db/sqliteLock.js";
import { backUp, issueNewPassword, restore } from "../src/operator.js";
import {
  createClient,
  noticesOf,
  setUpTwoPhones,
  signUp,
  startTestServer,
} from "./support/index.js";
import { temporaryFolder } from "./support/processes.js";
import { onMongo } from "./support/storage.js";

const sqliteOnly = { skip: onMongo && "needs an SQLite file" };
const NOBODY = 65534;

/** A stopped server's folder, with one account. */
async function usedFolder() {
  const env = { DATA_DIR: temporaryFolder() };
  const server = await startTestServer(null, { env });
  const person = await signUp(server);
  await server.close();
  return { env, person, config: readConfig(env), fileOf: (name) => path.join(env.DATA_DIR, name) };
}

async function untilUnwell(server) {
  while ((await createClient(server).request("GET", "/health")).status === 200) await sleep(50);
  return createClient(server).request("GET", "/health");
}

for (const [slip, commit] of Object.entries({ missing: fs.rmSync, empty: fs.truncateSync })) {
  test(`a database that is ${slip} is neither replaced nor backed up`, sqliteOnly, async () => {
    const { env, config, fileOf } = await usedFolder();
    commit(fileOf("planner.db"));
    for (let attempt = 0; attempt < 2; attempt += 1) {
      await assert.rejects(startTestServer(null, { env }), /planner.db is missing or empty/);
    }
    await assert.rejects(backUp(config, path.join(temporaryFolder(), "backup")), /no planner.db/);
  });
}

test("only the start that makes a database says so", async (t) => {
  const env = { DATA_DIR: temporaryFolder() };
  const first = await startTestServer(null, { env });
  await first.close();
  assert.match(first.logs[0], /new database/);
  assert.deepEqual((await startTestServer(t, { env })).logs, []);
});

test("a second server on one folder is refused, and the first goes on", sqliteOnly, async (t) => {
  const env = { DATA_DIR: temporaryFolder() };
  const first = await startTestServer(t, { env });
  await assert.rejects(startTestServer(null, { env }), /Another server is using/);
  assert.ok((await signUp(first)).token);
});

test("a weak secret stops the start", sqliteOnly, async () => {
  assert.throws(() => readConfig({ JWT_SECRET: "a" }), /JWT_SECRET: use at least/);
  const { env, fileOf } = await usedFolder();
  fs.truncateSync(fileOf("token-secret"));
  await assert.rejects(startTestServer(null, { env }), /token-secret is empty/);
  fs.rmSync(fileOf("token-secret"));
  await (await startTestServer(null, { env })).close();
});

test("no one else can read the files, also in a folder that they can", sqliteOnly, async (t) => {
  const { env, fileOf } = await usedFolder();
  fs.chmodSync(env.DATA_DIR, 0o755);
  fs.chmodSync(fileOf("planner.db"), 0o644);
  await signUp(await startTestServer(t, { env }));
  const readable = fs
    .readdirSync(env.DATA_DIR)
    .filter((name) => fs.statSync(fileOf(name)).mode & 0o077);
  assert.deepEqual(readable, []);
});

test(
  "root's restore and reset-password leave the files to the folder's owner",
  { skip: sqliteOnly.skip || (process.getuid?.() !== 0 && "needs root") },
  async () => {
    const { config, person } = await usedFolder();
    const backup = path.join(temporaryFolder(), "backup");
    await backUp(config, backup);
    const home = temporaryFolder();
    fs.chownSync(home, NOBODY, NOBODY);
    const dataDir = path.join(home, "planner/data");
    await restore({ dataDir }, backup);
    await issueNewPassword({ dataDir }, person.email);
    const owners = fs
      .readdirSync(home, { recursive: true })
      .map((name) => fs.statSync(path.join(home, name)).uid);
    assert.deepEqual([...new Set(owners)], [NOBODY]);
  },
);

test(
  "reset-password folds no log in, and never writes beside another writer",
  sqliteOnly,
  async (t) => {
    const { env, config, person, fileOf } = await usedFolder();
    const server = await startTestServer(t, { env });
    await signUp(server);
    const logSize = fs.statSync(fileOf("planner.db-wal")).size;
    await issueNewPassword(config, person.email);
    assert.ok(fs.statSync(fileOf("planner.db-wal")).size > logSize);

    const guest = await openStore(config, { guest: true });
    t.after(guest.close);
    const otherWriter = openLock(fileOf("write.lock"), 0);
    t.after(otherWriter.close);
    const probe = {
      toJSON: () => assert.throws(otherWriter.take, { code: "SQLITE_BUSY" }) ?? "held",
    };
    await guest.cacheSet("probe", probe, Infinity);
    assert.equal(await server.context.store.cacheGet("probe"), "held");
  },
);

test("health fails, and the log says why, once the file is damaged", sqliteOnly, async (t) => {
  const { env, fileOf } = await usedFolder();
  t.mock.method(console, "error", () => {});
  const server = await startTestServer(t, { env });
  const { size } = fs.statSync(fileOf("planner.db"));
  const header = 8192;
  fs.writeFileSync(
    fileOf("planner.db"),
    fs.readFileSync(fileOf("planner.db")).fill(7, header, size),
  );
  assert.equal((await untilUnwell(server)).error.code, "databaseDown");
  assert.match(server.logs.join(), /malformed/);
});

test("health fails while the database does not answer, and recovers", async (t) => {
  t.mock.method(console, "error", () => {});
  const server = await startTestServer(t);
  const hang = {};
  t.mock.method(
    server.context.store,
    "check",
    () => new Promise((resolve) => (hang.resolve = resolve)),
    { times: 1 },
  );
  assert.equal((await untilUnwell(server)).status, 503);
  hang.resolve();
  while ((await createClient(server).request("GET", "/health")).status !== 200) await sleep(50);
});

test("a proxy that TRUST_PROXY does not cover is pointed out once", async (t) => {
  for (const [TRUST_PROXY, hints] of [
    ["off", 1],
    ["192.0.2.9, 10.0.0.0/8", 1],
    ["1", 0],
    ["loopback", 0],
  ]) {
    const server = await startTestServer(t, { env: { TRUST_PROXY } });
    const ask = () =>
      createClient(server).request("GET", "/health", undefined, { "X-Forwarded-For": "192.0.2.1" });
    await ask().then(ask);
    assert.equal(server.logs.filter((line) => line.includes("TRUST_PROXY")).length, hints);
  }
  assert.throws(() => readConfig({ TRUST_PROXY: "yes" }), /TRUST_PROXY: give/);
});

for (const ahead of ["2027-03-11T09:00", "2027-03-17T14:00", "2028-03-10T14:00"]) {
  test(`briefings go on after the clock has once read ${ahead}`, async (t) => {
    const { server, mom } = await setUpTwoPhones(t);
    await server.setTime(`${ahead}:00+09:00`);
    await server.setTime("2027-03-10T14:05:00+09:00");
    for (const date of ["2027-03-11", "2027-03-12", "2027-03-15"]) {
      await server.setTime(`${date}T07:00:00+09:00`);
      const briefing = (await noticesOf(mom, "briefing")).find((notice) => notice.date === date);
      assert.equal(Date.parse(briefing?.createdAt), server.now(), date);
    }
  });
}

test("sessions are pruned when long unused, but not by one wrong reading of the clock", async (t) => {
  const server = await startTestServer(t);
  const { store, scheduler } = server.context;
  await store.createSession({ id: "idle", userId: "someone", usedAt: server.now() });
  await server.setTime("2028-03-10T14:00:00+09:00", { idle: true });
  await scheduler.dropExpired();
  assert.ok(await store.findSession("idle"));
  await scheduler.dropExpired();
  assert.equal(await store.findSession("idle"), null);
});
