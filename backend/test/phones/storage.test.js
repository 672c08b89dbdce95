import assert from "node:assert/strict";
import fs from "node:fs";
import { test } from "node:test";
import { addDays, LIMITS } from "#core";
import { exchanged } from "../../../mobile/src/store/slices/copy.js";
import { START_TIME } from "../support/index.js";
import { openPhone, pianoFor, startFamily } from "./phone.js";

const VALUE_LIMIT_BYTES = 500_000;
// Android's default total. The app raises it, but should not need to.
const TOTAL_LIMIT_BYTES = 6 * 1024 * 1024;

const titles = (phone) => phone.data().events.map((event) => event.title);
const partKeys = (phone) => [...phone.disk.keys()].filter((key) => key.includes("copy/events/"));

function recordWrites(phone) {
  const keys = [];
  phone.beforeWrite = (key) => keys.push(key);
  return keys;
}

/** Ten years of three children: a usual year is 60 weekly events and 100 exceptions. */
function tenYears(memberId) {
  const records = [];
  const put = (collection, id, fields) => records.push({ collection, id, rev: 1, fields });
  const uuid = (index) => `${index}-4a1f0c9e-7b52-4d38-9c61-2e8f5a7d3b04`;
  const childId = "minjun";
  const repeat = (count, add) => {
    for (let index = 0; index < count; index += 1)
      add(uuid(index), addDays("2027-03-10", -index), index);
  };
  const ride = { kind: "ride", mode: "car", driverMemberId: memberId, travelMinutes: 15 };
  repeat(600, (id, startsOn) =>
    put("events", id, pianoFor(childId, { ...ride, academyId: id, startsOn })),
  );
  repeat(1000, (id, date) =>
    put("exceptions", `${id}:${date}`, { eventId: id, date, start: "16:00", end: "17:00" }),
  );
  repeat(300, (id, date) => put("absences", `${id}:${date}`, { childId, eventId: id, date }));
  repeat(960, (id, dueDate) =>
    put("payments", id, { academyId: id, periodMonth: "2027-03", amount: 150_000, dueDate }),
  );
  const periods = [1, 2, 3, 4, 5, 6].map((period) => ({ period, subject: "창의적 체험활동" }));
  const meals = [
    "친환경 현미밥",
    "쇠고기 미역국",
    "돼지고기 고추장 불고기",
    "배추김치",
    "제철 과일",
  ];
  repeat(3 * 365, (id, date) => put("schoolDays", id, { childId, date, periods, meals }));
  repeat(2000, (id, date) =>
    put("arrivals", id, { memberId, academyId: id, date, eventIds: [id] }),
  );
  const body = "15:30 민준 피아노 학원 데려다주기 (엄마)\n".repeat(12);
  repeat(300, (id, date) =>
    put("notifications", id, { memberId, type: "briefing", body, params: { body }, date }),
  );
  return records;
}

test("format 1 opens whole, with no network", async () => {
  const stored = JSON.parse(fs.readFileSync(new URL("format-1.json", import.meta.url)));
  const server = { now: () => Date.parse(START_TIME) };
  const phone = await openPhone(server, null, {
    disk: new Map(Object.entries(stored)),
    online: false,
  });
  const { session, copy, outbox } = phone.state();
  const { family, ...lists } = phone.data();

  assert.deepEqual([phone.stage(), family.name, session.language], ["ready", "민준이네", "ko"]);
  assert.equal(copy.cursor, JSON.parse(stored["planner/copy/head"]).cursor);
  for (const [collection, records] of Object.entries(lists)) {
    const wasStored = collection in JSON.parse(stored["planner/copy/head"]).parts;
    assert.equal(records.length, collection === "members" ? 2 : Number(wasStored), collection);
  }
  assert.equal(copy.collections.events.old.record.deleted, true);
  assert.deepEqual(titles(phone), ["바이올린"]);
  assert.deepEqual(
    [outbox.pending.length, outbox.refused[0].error.reason],
    [1, "unknownReference"],
  );
  assert.deepEqual(Object.fromEntries(phone.disk), stored);
});

test("ten times the usual history fits Android's limits, and an edit rewrites one part", async (t) => {
  const { family, mom } = await startFamily(t);
  // Handed straight to the phone, since the server would prune some of it first.
  const records = tenYears(family.mom.member.id);
  mom.client.store.dispatch(exchanged({ ...mom.state().copy, records, settled: [] }));
  await mom.client.flush();
  const sizes = [...mom.disk].map(([key, value]) => Buffer.byteLength(key + value));
  const total = sizes.reduce((sum, size) => sum + size);
  t.diagnostic(`${total} bytes in ${sizes.length} values, the largest ${Math.max(...sizes)}`);
  assert.ok(Math.max(...sizes) < VALUE_LIMIT_BYTES && total < TOTAL_LIMIT_BYTES);

  const before = mom.data();
  await mom.restart();
  assert.deepEqual(mom.data(), before);

  const written = recordWrites(mom);
  await mom.save("events", "piano", { title: "바이올린" });
  const parts = written.filter((key) => key.startsWith("planner/copy/") && !key.endsWith("head"));
  assert.ok(partKeys(mom).length > 2);
  assert.equal(parts.length, 2, "one part is written, and the one it replaces is removed");
});

test("the longest texts that the limits allow still make small values", async (t) => {
  const { server, family, mom } = await startFamily(t);
  const exam = { childId: "minjun", title: "뷁".repeat(LIMITS.text), date: "2027-03-20" };
  await server.context.families.write(family.id, (draft) => {
    for (let id = 0; id < 2000; id += 1) draft.put("exams", String(id), exam);
  });
  await mom.sync();
  await mom.client.flush();
  assert.ok([...mom.disk.values()].every((value) => Buffer.byteLength(value) < VALUE_LIMIT_BYTES));
});

test("an edit is stored first, the cursor after its records, and then the edit is let go", async (t) => {
  const { mom } = await startFamily(t);
  const written = recordWrites(mom);
  await mom.save("events", "piano", { title: "바이올린" });
  const kinds = written.map((key) => key.match(/outbox|events|head/)[0]);
  assert.deepEqual(kinds.slice(0, 5), ["outbox", "events", "head", "events", "outbox"]);
});

test("a failed write is shown, and made good once there is room", async (t) => {
  const { mom } = await startFamily(t);
  mom.online = false;
  mom.beforeWrite = () => assert.fail("The disk is full.");
  await mom.save("events", "piano", { title: "바이올린" });
  assert.deepEqual([mom.state().status.storageFailed, titles(mom)], [true, ["바이올린"]]);

  mom.beforeWrite = () => {};
  assert.equal(await mom.client.flush(), true);
  assert.equal(mom.state().status.storageFailed, false);
  await mom.restart();
  assert.deepEqual(titles(mom), ["바이올린"]);
});

const DAMAGE = {
  missing: (disk, key) => disk.delete(key),
  unreadable: (disk, key) => disk.set(key, "[{"),
};

for (const [damage, inflict] of Object.entries(DAMAGE)) {
  test(`a part that is ${damage} is fetched again, and unsent edits are kept`, async (t) => {
    const { mom } = await startFamily(t);
    mom.online = false;
    await mom.save("children", "minjun", { name: "김민준" });
    inflict(mom.disk, partKeys(mom)[0]);
    await mom.restart();
    mom.online = true;
    await mom.sync();
    await mom.client.flush();
    await mom.restart();
    assert.deepEqual([titles(mom), mom.data().children[0].name], [["피아노"], "김민준"]);
  });
}

test("two browser tabs keep each other's offline edits, and send them in order", async (t) => {
  const { server, mom, dad } = await startFamily(t);
  const tab = await openPhone(server, null, { disk: mom.disk, online: false });
  mom.online = false;
  await mom.save("events", "piano", { title: "첫 탭", travelMinutes: 10 });
  await server.setTime(server.now() + 1000);
  await tab.save("events", "piano", { title: "둘째 탭" });

  for (const phone of [tab, mom]) {
    phone.online = true;
    await phone.sync();
    await phone.client.flush();
    await dad.sync();
    assert.deepEqual([titles(dad), dad.data().events[0].travelMinutes], [["둘째 탭"], 10]);
  }
  await tab.restart();
  assert.deepEqual([tab.data().events, tab.state().outbox.pending], [dad.data().events, []]);
});
