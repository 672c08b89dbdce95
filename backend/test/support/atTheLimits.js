import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";
import { addDays, FAMILY_COLLECTIONS, instantOf, LIMITS } from "#core";
import { startServerProcess } from "../../../scripts/lib/serverProcess.js";
import { fullFamily } from "./fullFamily.js";
import { doneMark, times } from "./largeFamilies.js";
import { createClient, createFamily, noticesOf } from "./people.js";
import { lastingStorage } from "./processes.js";

export const HEAP_MB = 256;
const TODAY = "2027-03-10";
const TOMORROW = addDays(TODAY, 1);
const NOW = instantOf(TODAY, "14:50");

async function pullAll(person) {
  let reply = await person.sync();
  while (reply.more) reply = await person.sync({ cursor: reply.cursor });
  return reply.cursor;
}

async function pushFrom(cursor, person, changes) {
  const { results } = await person.sync({ cursor, changes });
  assert.deepEqual(results.filter(({ ok }) => !ok).slice(0, 1), []);
}

async function liveADay({ mom, dad }, mix, watch) {
  const changes = fullFamily({ today: TODAY, driverId: dad.member.id, ...mix });
  const setAll = (name, fields) =>
    changes
      .filter(({ collection }) => collection === name)
      .slice(0, LIMITS.weeklyEvents)
      .map((change) => ({ ...change, fields }));
  const whenEmpty = await pullAll(dad);

  await watch("filling it, 500 changes a push", () => mom.save(changes));
  assert.ok((await noticesOf(dad, "overlap")).length > 0, "its clashes are announced");
  const whenFull = await watch("a new phone's first pull", () => pullAll(dad));
  await watch("moving and handing over every ride", () =>
    mom.save(setAll("events", { weekdays: [1, 2, 3, 4], driverMemberId: mom.member.id })),
  );
  assert.ok((await noticesOf(dad, "ride")).length > 0, "and so are its rides");
  await watch("edits to them from a phone that was offline", () =>
    pushFrom(whenFull, dad, setAll("events", { "driversByWeekday:5": dad.member.id })),
  );
  await watch("500 Done marks", () =>
    dad.save(times(LIMITS.changesPerCall, (n) => doneMark("weekly0", addDays(TODAY, -100 - n)))),
  );
  await watch("an arrival", () =>
    mom.post("/arrivals", { id: randomUUID(), academyId: "academy0", arrivedAt: new Date(NOW) }),
  );
  await watch("listing every collection at once", () =>
    Promise.all([...FAMILY_COLLECTIONS, "notifications"].map((name) => mom.get(`/${name}`))),
  );
  await watch("the calendar file", async () =>
    assert.ok([200, 422].includes((await mom.request("GET", "/calendar.ics")).status)),
  );
  await watch("deleting every child unseen, and undoing that", async () => {
    await pushFrom(whenEmpty, dad, setAll("children", { deleted: true }));
    await dad.save(setAll("children", { deleted: false }));
  });
}

async function awaitBriefing(person) {
  const isTomorrows = ({ date }) => date === TOMORROW;
  while (!(await noticesOf(person, "briefing")).some(isTomorrows)) await sleep(500);
}

/**
 * Fills a family on a server with a capped heap, and does all that is heaviest to it.
 * `watch(server, name, step)` runs each step.
 */
export async function liveAtTheLimits(mix, watch = (server, name, step) => step()) {
  const env = { ...lastingStorage(), NODE_OPTIONS: `--max-old-space-size=${HEAP_MB}` };
  async function withServer(startTime, work) {
    const server = await startServerProcess(env, { startTime });
    try {
      return await work(server, (name, step) => watch(server, name, step));
    } finally {
      await server.kill();
      assert.equal(server.errors(), "");
    }
  }

  const token = await withServer(NOW, async (server, watchHere) => {
    const family = await createFamily(server, { plus: true });
    await liveADay(family, mix, watchHere);
    return family.mom.token;
  });
  await withServer(instantOf(TOMORROW, "07:00"), (server, watchHere) =>
    watchHere("a restart, the nightly jobs and the briefing", () =>
      awaitBriefing(createClient(server, token)),
    ),
  );
}
