import assert from "node:assert/strict";
import test from "node:test";
import { createScheduler } from "../src/scheduler.js";
import { createFamilies } from "../src/services/family/families.service.js";
import { RETRY_WAKE_MS } from "../src/engine/wakes.js";
import { createFamily } from "../src/services/family/members.service.js";
import { openStore } from "../src/db/index.js";
import { readConfig } from "../src/config/env.js";
import { mongoSettings } from "./support/storage.js";

const HOUR_MS = 3_600_000;

const hourly = (run, name = "hourly") => ({
  name,
  watches: ["family"],
  nextAt: ({ now }) => now - (now % HOUR_MS) + HOUR_MS,
  run,
});

/** A scheduler with only the given jobs, over `count` families. */
async function setUp(t, jobs, count = 1) {
  const store = await openStore(readConfig({ DATA_DIR: ":memory:", ...mongoSettings() }));
  t.after(store.close);
  const clock = { ms: Date.parse("2027-03-10T00:30:00Z") };
  const now = () => clock.ms;
  const errors = [];
  const families = createFamilies({ store, now, jobs });
  const context = { store, now, families, log: { error: (error) => errors.push(error.message) } };
  const ids = [];
  for (let n = 0; n < count; n += 1) {
    const user = { id: `user-${n}`, displayName: "엄마" };
    ids.push((await createFamily(context, user, `가족 ${n}`)).family.id);
  }
  return { ...context, clock, errors, ids, scheduler: createScheduler(context, jobs) };
}

test("every family is woken once when its time comes, and not before", async (t) => {
  const woken = [];
  const job = hourly((draft) => woken.push(draft.data.family.id));
  const { clock, scheduler, ids } = await setUp(t, [job], 25);
  await scheduler.tick();
  assert.deepEqual(woken, []);

  clock.ms += HOUR_MS;
  await Promise.all([scheduler.tick(), scheduler.tick()]);
  assert.deepEqual(woken.sort(), ids.sort());
});

test("an edit just after the hour does not put off that hour's run", async (t) => {
  const run = t.mock.fn();
  const { clock, scheduler, families, ids } = await setUp(t, [hourly(run)]);
  clock.ms += HOUR_MS / 2 + 1;
  await families.write(ids[0], (draft) => draft.put("family", ids[0], { name: "우리 집" }));
  await scheduler.tick();
  assert.equal(run.mock.callCount(), 1);
});

test("a job that stays due is tried again after a pause", async (t) => {
  const refresh = t.mock.fn(async () => Promise.reject(new Error("down")));
  const { clock, scheduler, errors } = await setUp(t, [{ ...hourly(), nextAt: () => 0, refresh }]);
  await scheduler.tick();
  clock.ms += RETRY_WAKE_MS - 1;
  await scheduler.tick();
  assert.deepEqual(errors, ["down"]);
  clock.ms += 1;
  await scheduler.tick();
  assert.deepEqual(errors, ["down", "down"]);
});

test("a failing job and a hanging refresh hold up no other job or family", async (t) => {
  const count = 25;
  let left = count;
  let release;
  const allRan = new Promise((resolve) => (release = resolve));
  const failing = hourly(() => assert.fail("broken"), "failing");
  const counting = { ...hourly(() => (left -= 1) === 0 && release()), refresh: () => allRan };
  const { clock, scheduler, errors } = await setUp(t, [failing, counting], count);
  clock.ms += HOUR_MS;
  await scheduler.tick();
  assert.deepEqual([left, errors.length], [0, count]);
});

test("a write that another process overtakes runs again on what that one wrote", async (t) => {
  const { store, now, families, ids } = await setUp(t, [hourly()]);
  const otherProcess = createFamilies({ store, now, jobs: [hourly()] });
  const countScan = (draft) =>
    draft.put("family", ids[0], { scansUsed: draft.data.family.scansUsed + 1 });

  await Promise.all(
    [families, otherProcess, families, otherProcess].map((f) => f.write(ids[0], countScan)),
  );
  for (const reader of [families, otherProcess]) {
    assert.equal((await reader.read(ids[0])).family.scansUsed, 4);
  }
});

test("a write that fails leaves nothing behind, in the store or the cache", async (t) => {
  const { store, families, ids } = await setUp(t, [hourly()]);
  const announce = t.mock.fn();
  families.onWritten(announce);
  t.mock.method(store, "commit", async () => Promise.reject(new Error("disk full")), { times: 1 });

  const write = families.write(ids[0], (draft) => draft.put("children", "c", { name: "민준" }));
  await assert.rejects(write, /disk full/);
  assert.deepEqual([(await families.read(ids[0])).children, announce.mock.callCount()], [[], 0]);
});
