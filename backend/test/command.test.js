import assert from "node:assert/strict";
import { execFile, spawn } from "node:child_process";
import { once } from "node:events";
import fs from "node:fs";
import path from "node:path";
import { test } from "node:test";
import { fileURLToPath } from "node:url";
import { promisify } from "node:util";
import { koreanDate } from "#core";
import { createClient, signIn } from "../../scripts/lib/client.js";
import { createFamily } from "../../scripts/sample/accounts.js";
import { seedSample } from "../../scripts/sample/records.js";
import { lastingStorage, startProcess, temporaryFolder } from "./support/processes.js";
import { onMongo } from "./support/storage.js";

const COMMAND = fileURLToPath(new URL("../bin/family-planner.js", import.meta.url));
// An empty folder, so that a developer's .env is not read.
const cwd = temporaryFolder();

const command = (env, ...args) =>
  promisify(execFile)(process.execPath, [COMMAND, ...args], { env, cwd });
const newBackupPath = () => path.join(temporaryFolder(), "백업 1");
const namesOf = async (api) => (await api.get("/academies")).map(({ name }) => name);

async function startBackedUpFamily(t) {
  const storage = lastingStorage();
  const server = await startProcess(t, storage);
  const { api } = (await createFamily(server.url)).mom;
  await api.post("/academies", { name: "before" });
  const backup = newBackupPath();
  await command(storage, "backup", backup);
  await api.post("/academies", { name: "after" });
  return { storage, server, api, backup };
}

test("with no arguments it serves, and it ends cleanly on SIGTERM", async (t) => {
  const env = { ...lastingStorage(), PORT: "0" };
  const child = spawn(process.execPath, [COMMAND], { env, cwd });
  t.after(() => child.kill("SIGKILL"));
  let printed = "";
  while (!printed.includes("Data: ")) printed += await once(child.stdout, "data");
  assert.match(printed, /new database/);
  const [url] = printed.match(/http:\S+/);

  assert.equal((await fetch(`${url}/api/health`)).status, 200);
  child.kill("SIGTERM");
  assert.deepEqual(await once(child, "exit"), [0, null]);
});

test("a backup taken under writes restores elsewhere, and tells phones to reload", async (t) => {
  const storage = lastingStorage();
  const family = await createFamily((await startProcess(t, storage)).url);
  await seedSample(family, { today: koreanDate(Date.now()) });
  const { api } = family.mom;
  const events = await api.get("/events");
  const backup = newBackupPath();

  let done = false;
  const backingUp = command(storage, "backup", backup).finally(() => (done = true));
  for (let count = 0; !done; count += 1) {
    const rename = (id) => ({ collection: "academies", id, fields: { name: `name ${count}` } });
    await api.save([rename("piano"), rename("math")]);
  }
  await backingUp;
  const { cursor } = await api.sync();

  const elsewhere = lastingStorage();
  await command(elsewhere, "restore", backup);
  const restored = createClient((await startProcess(t, elsewhere)).url, api.token);

  assert.deepEqual(new Set(await restored.get("/events")), new Set(events));
  const [piano, math] = await Promise.all(
    ["piano", "math"].map((id) => restored.get(`/academies/${id}`)),
  );
  assert.equal(piano.name, math.name, "both come from one transaction");
  const unsent = { collection: "academies", id: "new", fields: { name: "unsent" } };
  const reply = await restored.sync({ cursor, changes: [unsent] });
  assert.equal(reply.reset, true);
  assert.ok((await namesOf(restored)).includes("unsent"));
});

test("a restore is refused where a server's data is in use", async (t) => {
  const { storage, api, backup } = await startBackedUpFamily(t);

  await assert.rejects(command(storage, "restore", backup), /Stop it first|is in use/);
  await assert.rejects(command(storage, "backup", backup), /already exists/);
  assert.deepEqual((await namesOf(api)).sort(), ["after", "before"]);
});

test("a restore in place keeps the data that it replaces", { skip: onMongo }, async (t) => {
  const { storage, server, api, backup } = await startBackedUpFamily(t);
  const { cursor } = await api.sync();
  await server.kill();

  const { stdout } = await command(storage, "restore", backup);

  assert.ok(stdout.includes(`Data: ${storage.DATA_DIR}`));
  const open = async (env) => createClient((await startProcess(t, env)).url, api.token);
  const restored = await open(storage);
  assert.deepEqual(await namesOf(restored), ["before"]);
  for (const name of ["one", "two"]) await restored.post("/academies", { name });
  assert.equal((await restored.sync({ cursor })).reset, true, "also once revisions catch up");
  const replaced = await open({ DATA_DIR: stdout.match(/kept in (.+)/)[1] });
  assert.deepEqual((await namesOf(replaced)).sort(), ["after", "before"]);
});

test("a damaged backup changes nothing", { skip: onMongo }, async (t) => {
  const { storage, server, api, backup } = await startBackedUpFamily(t);
  await server.kill();
  fs.truncateSync(path.join(backup, "planner.db"), 10_000);

  await assert.rejects(command(storage, "restore", backup), /nothing was changed/);

  const untouched = createClient((await startProcess(t, storage)).url, api.token);
  assert.deepEqual((await namesOf(untouched)).sort(), ["after", "before"]);
});

test("the wrong folder is named, and no empty backup is made", async () => {
  const backup = newBackupPath();
  await assert.rejects(command(lastingStorage(), "backup", backup), /no planner.db|unused/);
  assert.deepEqual(fs.readdirSync(path.dirname(backup)), []);
  await assert.rejects(command(lastingStorage(), "restore", backup), /백업 1/);
});

test("reset-password prints a working password and signs the account out", async (t) => {
  const storage = lastingStorage();
  const { url } = await startProcess(t, storage);
  const { mom, dad } = await createFamily(url);

  const { stdout } = await command(storage, "reset-password", ` ${mom.email.toUpperCase()}`);

  await assert.rejects(mom.api.get("/family"), { status: 401 });
  await assert.rejects(signIn(url, { email: mom.email, password: mom.password }), { status: 401 });
  const again = await signIn(url, { email: mom.email, password: stdout.trim().split(" ").at(-1) });
  assert.deepEqual(await again.api.get("/family"), await dad.api.get("/family"));
  await assert.rejects(command(storage, "reset-password", "nobody@example.com"), /nobody@example/);
});
