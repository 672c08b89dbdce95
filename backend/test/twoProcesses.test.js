import assert from "node:assert/strict";
import { once } from "node:events";
import { test } from "node:test";
import { setTimeout as sleep } from "node:timers/promises";
import { instantOf } from "#core";
import { createClient } from "../../scripts/lib/client.js";
import { createFamily } from "../../scripts/sample/accounts.js";
import { seedSample } from "../../scripts/sample/records.js";
import { openSocket } from "./support/device.js";
import { lastingStorage, startProcess } from "./support/processes.js";
import { onMongo } from "./support/storage.js";

const TODAY = "2027-03-10";
const options = { skip: !onMongo && "needs MongoDB (npm test -- mongo)", timeout: 120_000 };

/** Mom talks to one process, and Dad to another. */
async function startPair(t) {
  const storage = lastingStorage();
  const start = () => startProcess(t, storage, { startTime: instantOf(TODAY, "06:00") });
  const servers = await Promise.all([start(), start()]);
  const family = await createFamily(servers[0].url);
  const dad = createClient(servers[1].url, family.dad.api.token);
  return { servers, family, mom: family.mom.api, dad };
}

test("an edit through one process reaches a phone on the other", options, async (t) => {
  const { servers, mom, dad } = await startPair(t);
  const { cursor } = await dad.sync();
  const told = once(await openSocket(t, servers[1], dad.token), "family:changed");

  await mom.post("/children", { name: "민준" });
  await told;

  const { records } = await dad.sync({ cursor });
  assert.equal(records.find((record) => record.collection === "children").fields.name, "민준");
});

test("signing out through one process closes the socket on the other", options, async (t) => {
  const { servers, family, dad } = await startPair(t);
  const closed = once(await openSocket(t, servers[1], dad.token), "disconnect");

  await family.dad.api.post("/auth/logout");

  assert.equal((await closed)[0], "io server disconnect");
  await assert.rejects(dad.get("/family"), { status: 401 });
});

test("edits that race through both processes are all kept", options, async (t) => {
  const { mom, dad } = await startPair(t);
  const names = Array.from({ length: 40 }, (_, index) => `학원 ${index}`);

  await Promise.all(names.map((name, index) => [mom, dad][index % 2].post("/academies", { name })));

  for (const api of [mom, dad]) {
    const stored = (await api.get("/academies")).map((academy) => academy.name);
    assert.deepEqual(stored.sort(), names.toSorted());
  }
});

test("each parent's briefing is written once, though both processes wake", options, async (t) => {
  const { servers, family, mom, dad } = await startPair(t);
  await seedSample(family, { today: TODAY });
  const briefingDates = async (api) =>
    (await api.get("/notifications")).filter(({ type }) => type === "briefing").map((n) => n.date);

  for (const [index, date] of [TODAY, "2027-03-11", "2027-03-12"].entries()) {
    await Promise.all(servers.map((server) => server.setNow(instantOf(date, "07:00"))));
    while (!(await briefingDates(dad)).includes(date)) await sleep(100, null, { signal: t.signal });
    for (const api of [mom, dad]) assert.equal((await briefingDates(api)).length, index + 1);
  }
});
