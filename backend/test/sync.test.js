import assert from "node:assert/strict";
import { once } from "node:events";
import test from "node:test";
import { MongoAdapter } from "@socket.io/mongo-adapter";
import { DAY_MS } from "#core";
import { createDevice, noticesOf, openSocket, setUpTwoPhones } from "./support/index.js";

const passDays = (server, days) => server.setTime(server.now() + days * DAY_MS);

test("an edit is announced with no data, and the other phone pulls only that", async (t) => {
  const { server, dad, momPhone, dadPhone } = await setUpTwoPhones(t);
  const heard = once(await openSocket(t, server, dad.token), "family:changed");
  await momPhone.save("events", "piano", { title: "첼로" });
  assert.deepEqual(await heard, []);

  const { records, cursor } = await dadPhone.sync();
  assert.deepEqual(
    records.map(({ id, fields }) => [id, fields.title, fields.start]),
    [["piano", "첼로", "15:00"]],
  );
  const idle = { results: [], records: [], cursor, more: false, reset: false };
  assert.deepEqual(await dadPhone.sync(), idle);
});

test("a phone hears of an edit through its own process while MongoDB's relay hangs", async (t) => {
  const { server, mom, dad } = await setUpTwoPhones(t);
  const socket = await openSocket(t, server, dad.token);
  t.mock.method(MongoAdapter.prototype, "publish", () => new Promise(() => {}));
  const heard = once(socket, "family:changed", { signal: AbortSignal.timeout(60_000) });
  await mom.post("/children", { name: "서연" });
  assert.deepEqual(await heard, []);
});

test("a change sent again applies once, even at the same moment", async (t) => {
  const { momPhone } = await setUpTwoPhones(t);
  const first = momPhone.edit("events", "piano", { title: "첼로" });
  const replies = await Promise.all([momPhone.sync([first, first]), momPhone.sync([first])]);
  assert.ok(replies.flatMap(({ results }) => results).every(({ ok }) => ok));
  await momPhone.save("events", "piano", { title: "바이올린" });

  const { results, records } = await momPhone.sync([first]);
  assert.deepEqual([results, records], [[{ changeId: first.changeId, ok: true }], []]);
});

test("a refused change blocks nothing, and stays refused when sent again", async (t) => {
  const { momPhone } = await setUpTwoPhones(t);
  const exam = { childId: "later", title: "수학", date: "2027-04-02" };
  const changes = [
    momPhone.edit("exams", "exam", exam),
    momPhone.edit("internal", "floor", { rev: 0 }),
    { changeId: "shapeless" },
    momPhone.edit("children", "later", { name: "서연" }),
  ];
  const { results } = await momPhone.sync(changes);
  assert.deepEqual(
    results.map(({ error }) => error?.code),
    ["unknownReference", "unknownCollection", "invalid", undefined],
  );
  assert.deepEqual((await momPhone.sync(changes)).results, results);
  assert.deepEqual(momPhone.list("exams"), []);
});

test("pages miss nothing that changes between them", async (t) => {
  const { server, mom, dad, child, momPhone } = await setUpTwoPhones(t);
  for (let n = 1; n <= 1200; n += 1) {
    momPhone.edit("exams", `x${n}`, { childId: child.id, title: "수학", date: "2027-09-02" });
    if (n % 400 === 0) await momPhone.sync();
  }
  const newPhone = createDevice(server, dad);
  assert.equal((await newPhone.sync()).more, true);
  await mom.patch("/exams/x1", { title: "국어" });
  await mom.delete("/exams/x2");
  await mom.delete("/exams/x1100");
  while ((await newPhone.sync()).more);

  assert.equal(newPhone.list("exams").length, 1198);
  assert.equal(newPhone.get("exams", "x1").title, "국어");
});

test("a cursor holds only for its member and its database", async (t) => {
  const { server, momPhone, dadPhone } = await setUpTwoPhones(t);
  const own = dadPhone.cursor;
  for (const cursor of [
    momPhone.cursor,
    own.replace(server.context.store.epoch, "before-a-restore"),
    `${own}000`,
    "nonsense",
  ]) {
    dadPhone.cursor = cursor;
    assert.equal((await dadPhone.sync()).reset, true);
    assert.equal(dadPhone.get("events", "piano").title, "피아노");
  }
});

test("Undo works for 30 days; then the content goes and the tombstone stays", async (t) => {
  const { server, dad, momPhone, dadPhone } = await setUpTwoPhones(t);
  await momPhone.save("events", "piano", { deleted: true });
  await passDays(server, 29);
  await momPhone.save("events", "piano", { deleted: false });
  assert.equal((await dad.get("/events/piano")).title, "피아노");

  await momPhone.save("events", "piano", { deleted: true });
  await passDays(server, 31);
  assert.equal((await dadPhone.save("events", "piano", { title: "첼로" })).error.code, "notFound");
  assert.equal((await momPhone.save("events", "piano", { deleted: false })).ok, false);
  const newPhone = createDevice(server, dad);
  await newPhone.sync();
  assert.deepEqual(newPhone.get("events", "piano"), { deleted: true });
});

test("old notices go, and only a phone that missed their end has to reload", async (t) => {
  const { server, mom, momPhone, dadPhone, later } = await setUpTwoPhones(t);
  momPhone.edit("events", "piano", { title: "바이올린" });
  await later();
  await dadPhone.save("events", "piano", { title: "첼로" });
  await momPhone.sync();
  const drawerPhone = createDevice(server, mom);
  await drawerPhone.sync();
  const [{ id }] = await noticesOf(mom, "lostEdit");

  await passDays(server, 61);
  await momPhone.sync();
  assert.equal(momPhone.get("notifications", id).deleted, true);
  await passDays(server, 31);
  assert.equal((await momPhone.sync()).reset, false);
  assert.equal((await drawerPhone.sync()).reset, true);
  assert.equal(drawerPhone.get("notifications", id), undefined);
  assert.equal((await drawerPhone.sync()).reset, false);
});

test("members write their own name and settings, and nothing of the server's", async (t) => {
  const { id, mom, dad, momPhone } = await setUpTwoPhones(t);
  for (const [collection, recordId, fields, code] of [
    ["family", id, { name: "우리 집" }],
    ["members", mom.member.id, { displayName: "민준맘" }],
    ["settings", mom.member.id, { briefingTime: "730" }],
    ["family", id, { plan: "plus" }, "readOnly"],
    ["family", id, { name: "다른 집", planExpiresAt: "2030-01-01T00:00:00Z" }, "readOnly"],
    ["family", id, { scansUsed: 0 }, "readOnly"],
    ["family", id, { inviteCode: "AAAAAAAA" }, "readOnly"],
    ["family", id, { deleted: true }, "readOnly"],
    ["family", "second", { name: "다른 집" }, "notFound"],
    ["members", mom.member.id, { role: "guardian" }, "readOnly"],
    ["members", dad.member.id, { displayName: "아저씨" }, "readOnly"],
    ["members", "new", { displayName: "유령" }, "notFound"],
    ["settings", dad.member.id, { briefingTime: "03:00" }, "notFound"],
    ["settings", mom.member.id, { mutedAcademyIds: ["unknown"] }, "unknownReference"],
    ["notifications", "new", { read: false }, "notFound"],
    ["schoolDays", "day", { state: "closed" }, "unknownCollection"],
    ["arrivals", "arrival", { memberId: dad.member.id }, "unknownCollection"],
  ]) {
    const { error } = await momPhone.save(collection, recordId, fields);
    assert.equal(error?.code, code, `${collection} ${JSON.stringify(fields)}`);
  }
  const { name, plan } = momPhone.get("family", id);
  const { briefingTime, radarTime } = momPhone.get("settings", mom.member.id);
  assert.deepEqual([name, plan, briefingTime, radarTime], ["우리 집", "free", "07:30", "21:00"]);
});
