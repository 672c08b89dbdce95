import assert from "node:assert/strict";
import { test } from "node:test";
import { LIMITS } from "#core";
import { selectPlanner } from "../../../mobile/src/store/selectors.js";
import { networkError, openPhone, pianoFor, startFamily } from "./phone.js";

const titles = (phone) => phone.data().events.map((event) => event.title);

test("an offline edit shows at once, outlives a restart and reaches the other parent", async (t) => {
  const { mom, dad } = await startFamily(t);
  mom.online = false;
  await mom.save(
    "events",
    "swim",
    pianoFor("minjun", { title: " 수영 ", start: "930", end: "11:00" }),
  );
  await mom.restart();
  assert.deepEqual(titles(mom), ["피아노", "수영"]);
  assert.equal(mom.data().events[1].start, "09:30");

  mom.online = true;
  await mom.sync();
  await dad.sync();
  assert.deepEqual(dad.data().events, mom.data().events);
  assert.deepEqual(mom.state().outbox.pending, []);
});

test("saving a whole form sends only what changed, with the fields that belong to it", async (t) => {
  const { mom, dad } = await startFamily(t);
  mom.online = false;
  await dad.save("events", "piano", { title: "바이올린" });
  await mom.save("events", "piano", pianoFor("minjun", { end: "16:30" }));
  const [{ fields }] = mom.state().outbox.pending;
  assert.deepEqual([fields.start, fields.end, "title" in fields], ["15:00", "16:30", false]);

  mom.online = true;
  await mom.sync();
  assert.deepEqual([mom.data().events[0].title, mom.data().events[0].end], ["바이올린", "16:30"]);
});

test("a deleted event stays deleted, after an offline edit to it and on a new phone", async (t) => {
  const { server, family, mom, dad } = await startFamily(t);
  dad.online = false;
  await mom.save("events", "piano", { deleted: true });
  await server.setTime(server.now() + 60_000);
  await dad.save("events", "piano", { title: "바이올린" });
  dad.online = true;
  await dad.sync();
  assert.deepEqual(titles(dad), []);
  assert.deepEqual(titles(await openPhone(server, family.mom)), []);
});

test("Undo reverses an edit, a deletion and a creation that were already sent", async (t) => {
  const { mom, dad } = await startFamily(t);
  const edits = [
    ["piano", { title: "바이올린", start: "14:00" }],
    ["piano", { deleted: true }],
    ["swim", pianoFor("minjun", { title: "수영" })],
  ];
  for (const [id, fields] of edits) {
    mom.client.edit(await mom.save("events", id, fields));
    assert.deepEqual(titles(mom), ["피아노"]);
    await mom.sync();
    await dad.sync();
    assert.deepEqual(titles(dad), ["피아노"]);
    assert.equal(dad.data().events[0].start, "15:00");
  }
});

test("undoing a change to one day leaves the other parent's change to that day", async (t) => {
  const { mom, dad } = await startFamily(t);
  const day = { eventId: "piano", date: "2027-03-15", deleted: false };
  const undo = await mom.save("exceptions", "piano:2027-03-15", { ...day, cancelled: true });
  await dad.save("exceptions", "piano:2027-03-15", { ...day, start: "17:00", end: "18:00" });
  mom.client.edit(undo);
  await mom.sync();
  const [{ cancelled, start }] = mom.data().exceptions;
  assert.deepEqual([cancelled, start], [null, "17:00"]);
});

test("lists and the planner keep their identity until their own inputs change", async (t) => {
  const { mom } = await startFamily(t);
  const [before, planner] = [mom.data(), selectPlanner(mom.state())];
  await mom.sync();
  assert.equal(mom.data(), before);

  await mom.save("exams", "quiz", { childId: "minjun", title: "받아쓰기", date: "2027-03-20" });
  assert.equal(mom.data().events, before.events);
  assert.equal(selectPlanner(mom.state()), planner);

  await mom.save("events", "piano", { end: "16:30" });
  assert.equal(mom.data().children, before.children);
  assert.equal(selectPlanner(mom.state()).item("piano", "2027-03-15").end, "16:30");
});

test("a refused change falls away with its reason, and blocks nothing behind it", async (t) => {
  const { mom } = await startFamily(t);
  mom.online = false;
  await mom.save("events", "stray", pianoFor("nobody"));
  await mom.save("events", "piano", { end: "14:00" });
  await mom.save("events", "piano", { title: "바이올린" });
  mom.online = true;
  await mom.sync();
  await mom.client.flush();
  await mom.restart();

  assert.deepEqual(titles(mom), ["바이올린"]);
  const reasons = mom.state().outbox.refused.map(({ error }) => error.reason);
  assert.deepEqual(reasons, ["unknownReference", "endNotAfterStart"]);
});

test("a long outbox goes in calls within the limits", async (t) => {
  const { mom, dad } = await startFamily(t);
  const calls = [];
  mom.network = (config, deliver) => {
    calls.push([JSON.parse(config.data).changes.length, Buffer.byteLength(config.data)]);
    return deliver();
  };
  const exam = (title) => (_, index) => ({
    collection: "exams",
    id: `${title.length}-${index}`,
    fields: { childId: "minjun", title, date: "2027-03-20" },
  });
  mom.client.edit(
    ["수", "수".repeat(200)].flatMap((title) => Array.from({ length: 700 }, exam(title))),
  );
  await mom.sync();
  await dad.sync();

  assert.equal(dad.data().exams.length, 1400);
  assert.ok(
    calls.every(([count, bytes]) => count <= LIMITS.changesPerCall && bytes <= LIMITS.bytesPerCall),
  );
});

test("a change too large for a proxy is refused alone", async (t) => {
  const { mom } = await startFamily(t);
  mom.network = (config, deliver) => {
    if (!config.data.includes("huge")) return deliver();
    throw Object.assign(networkError(config), { response: { status: 413, data: "", config } });
  };
  mom.client.edit(
    ["a", "huge", "z"].map((id) => ({ collection: "events", id, fields: pianoFor("minjun") })),
  );
  await mom.sync();
  assert.deepEqual(
    mom.data().events.map(({ id }) => id),
    ["a", "piano", "z"],
  );
  assert.deepEqual(
    mom.state().outbox.refused.map(({ id, error }) => [id, error.reason]),
    [["huge", "callTooLarge"]],
  );
});

test("an open app retries with backoff up to a minute, and a closed one not at all", async (t) => {
  const { mom } = await startFamily(t);
  mom.online = false;
  await mom.save("events", "piano", { title: "바이올린" });
  assert.equal(mom.timers.size, 0);
  assert.equal(mom.state().status.offline, true);

  mom.client.setActive(true);
  await mom.sync();
  for (const ceiling of [1000, 2000, 4000, 8000, 16_000, 32_000, 60_000, 60_000]) {
    const [timer, ...others] = mom.timers;
    assert.ok(others.length === 0 && timer.ms >= ceiling / 2 && timer.ms <= ceiling);
    await timer.callback();
  }
  mom.online = true;
  await [...mom.timers][0].callback();
  assert.deepEqual([mom.timers.size, mom.state().outbox.pending.length], [0, 0]);
  assert.equal(mom.state().status.offline, false);
});
