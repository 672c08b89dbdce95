import assert from "node:assert/strict";
import { once } from "node:events";
import { mkdirSync, statSync, writeFileSync } from "node:fs";
import path from "node:path";
import test from "node:test";
import Database from "libsql";
import { createApp } from "../src/app.js";
import { readConfig } from "../src/config/env.js";
import { DATABASE_FILE } from "../src/db/dataFolder.js";
import { openSqliteStore } from "../src/db/sqliteStore.js";
import { startServer } from "../src/server.js";
import { createClient, signUp, startTestServer } from "./support/index.js";
import { temporaryFolder } from "./support/processes.js";

test("settings default to loopback, and a wrong one is named", () => {
  const { host, trustProxy, rateLimits } = readConfig({ HOST: " " });
  assert.deepEqual([host, trustProxy, rateLimits], ["127.0.0.1", false, true]);
  assert.throws(() => readConfig({ PORT: "eighty" }), /PORT/);
  assert.throws(() => readConfig({ TRUST_PROXY: "true" }), /TRUST_PROXY/);
  assert.throws(() => readConfig({ MONGODB_URI: "mongodb://127.0.0.1/planner" }), /JWT_SECRET/);
});

test("the token secret is made once, kept private, and outlives a restart", async (t) => {
  const env = { PORT: "0", DATA_DIR: temporaryFolder() };
  const first = await startServer({ env });
  const { token, email } = await signUp(first);
  await first.close();

  const second = await startServer({ env });
  t.after(second.close);
  assert.equal((await createClient(second, token).get("/auth/me")).user.email, email);
  assert.equal(statSync(path.join(env.DATA_DIR, "token-secret")).mode & 0o077, 0);
});

test("a port that is in use stops the start", async (t) => {
  const { port } = new URL((await startTestServer(t)).url);
  await assert.rejects(startServer({ env: { PORT: port, DATA_DIR: ":memory:" } }), /EADDRINUSE/);
});

test("a database from a newer version is left alone", () => {
  const dataDir = temporaryFolder();
  new Database(path.join(dataDir, DATABASE_FILE)).exec("PRAGMA user_version = 999");
  assert.throws(() => openSqliteStore({ dataDir }, {}), /Upgrade the server/);
});

test("the web app is served for its own routes, and can run over plain HTTP", async (t) => {
  const webDir = path.join(temporaryFolder(), ".hidden");
  mkdirSync(path.join(webDir, "_expo"), { recursive: true });
  writeFileSync(path.join(webDir, "index.html"), "the app");
  writeFileSync(path.join(webDir, "_expo/entry-1234.js"), "the script");
  const { context } = await startTestServer(t);
  const app = await createApp({ ...context, config: { ...context.config, webDir } });
  const listener = app.listen(0, "127.0.0.1");
  t.after(() => listener.close());
  await once(listener, "listening");
  const host = `127.0.0.1:${listener.address().port}`;
  const get = (url) => fetch(`http://${host}${url}`);

  const page = await get("/event/piano?date=2027-03-10");
  assert.equal(await page.text(), "the app");
  const policy = page.headers.get("Content-Security-Policy");
  assert.ok(policy.includes(`ws://${host}`) && policy.includes("img-src 'self' data: blob:"));
  assert.doesNotMatch(policy, /upgrade-insecure-requests/);
  assert.match((await get("/_expo/entry-1234.js")).headers.get("Cache-Control"), /immutable/);
  for (const missing of ["/_expo/old-entry.js", "/missing.js", "/api/missing"]) {
    assert.equal((await (await get(missing)).json()).error.code, "notFound");
  }
});
