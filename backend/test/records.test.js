import assert from "node:assert/strict";
import test from "node:test";
import { FAMILY_COLLECTIONS, LIMITS } from "#core";
import {
  addOneOfEach,
  assertRefused,
  createDevice,
  createFamily,
  startTestServer,
  weeklyClass,
} from "./support/index.js";

async function setUp(t) {
  const server = await startTestServer(t);
  const family = await createFamily(server);
  return { server, ...family, child: await family.mom.post("/children", { name: "서연" }) };
}

test("every collection is created, read, sent back whole and deleted", async (t) => {
  const { id, mom, dad } = await setUp(t);
  const records = await addOneOfEach(mom);
  // Owners last, since a record is deleted with its owner.
  for (const collection of FAMILY_COLLECTIONS.toReversed()) {
    const record = records[collection];
    const path = `/${collection}/${record.id}`;
    assert.equal(record.familyId, id);
    assert.deepEqual(await dad.get(path), record);
    assert.deepEqual(await dad.patch(path, record), record);

    await dad.delete(path);
    await assertRefused(mom.request("GET", path), 404, "notFound");
    await assertRefused(mom.request("PATCH", path, {}), 404, "notFound");
    assert.ok((await mom.get(`/${collection}`)).every((other) => other.id !== record.id));
  }
});

test("typed input is stored clean, and a patch leaves other fields alone", async (t) => {
  const { mom, child } = await setUp(t);
  const academy = await mom.post("/academies", { name: " 한빛 ", monthlyFee: "150,000원" });
  assert.deepEqual(
    [academy.name, academy.monthlyFee, academy.createdOn],
    ["한빛", 150000, "2027-03-10"],
  );
  assert.equal((await mom.patch(`/academies/${academy.id}`, { dueDay: 5 })).monthlyFee, 150000);

  const event = await mom.post("/events", weeklyClass(child, { id: "piano", start: "930" }));
  assert.deepEqual([event.id, event.start], ["piano", "09:30"]);
  const late = mom.request("PATCH", "/events/piano", { start: "16:00" });
  await assertRefused(late, 400, "invalid", "end");
  assert.deepEqual(await mom.get("/events/piano"), event);
});

test("a derived id makes one record, and cannot be moved or made up", async (t) => {
  const { mom, dad, child } = await setUp(t);
  const { payments, exceptions, events } = await addOneOfEach(mom);
  assert.equal(payments.id, `${payments.academyId}:2027-03`);
  await dad.post("/payments", { ...payments, id: undefined, paidAt: "2027-03-10T05:00:00Z" });
  assert.equal((await mom.get("/payments")).length, 1);

  const segment = weeklyClass(child, { seriesId: events.id, startsOn: "2027.4.5" });
  assert.equal((await mom.post("/events", segment)).id, `${events.id}@2027-04-05`);
  for (const [method, path, body] of [
    ["PATCH", `/exceptions/${exceptions.id}`, { date: "2027-03-25" }],
    ["POST", "/payments", { ...payments, id: "another" }],
    ["POST", "/events", weeklyClass(child, { id: `school:${child.id}` })],
    ["PATCH", `/events/${events.id}@2027-04-05`, { seriesId: null }],
  ]) {
    await assertRefused(mom.request(method, path, body), 400, "wrongId");
  }
  const onSegment = { eventId: `${events.id}@2027-04-05`, date: "2027-04-05" };
  await assertRefused(mom.request("POST", "/exceptions", onSegment), 400, "notSeriesId");
});

test("a record posted over a deleted one starts afresh", async (t) => {
  const { mom } = await setUp(t);
  const { absences, exceptions } = await addOneOfEach(mom);
  await mom.patch(`/absences/${absences.id}`, { status: "dismissed" });
  await mom.delete(`/absences/${absences.id}`);
  await mom.delete(`/exceptions/${exceptions.id}`);

  const { childId, eventId, date } = absences;
  assert.equal((await mom.post("/absences", { childId, eventId, date })).status, "pending");
  const day = await mom.post("/exceptions", { eventId, date: exceptions.date, cancelled: true });
  assert.deepEqual([day.start, day.cancelled], [null, true]);
});

test("an absence's status follows its make-up", async (t) => {
  const { server, mom, child } = await setUp(t);
  const lesson = await mom.post("/events", weeklyClass(child));
  const missed = { childId: child.id, eventId: lesson.id, date: "2027-03-08" };
  const { id } = await mom.post("/absences", missed);
  const progress = async () => {
    const { status, makeupEventId } = await mom.get(`/absences/${id}`);
    return [status, makeupEventId];
  };

  const booking = { kind: "makeup", weekdays: null, date: "2027-03-11", makeupOfAbsenceId: id };
  const makeup = await mom.post("/events", weeklyClass(child, booking));
  assert.deepEqual(await progress(), ["scheduled", makeup.id]);
  await server.setTime("2027-03-12T00:00:00+09:00");
  assert.deepEqual(await progress(), ["done", makeup.id]);
  await mom.delete(`/events/${makeup.id}`);
  assert.deepEqual(await progress(), ["pending", null]);
});

test("every id in a record must be the family's own", async (t) => {
  const { server, mom, child } = await setUp(t);
  const { mom: stranger, id: familyId } = await createFamily(server);
  const theirs = await addOneOfEach(stranger);
  for (const [field, value] of [
    ["childId", theirs.children.id],
    ["academyId", theirs.academies.id],
    ["seriesId", theirs.events.id],
    ["forEventId", theirs.events.id],
    ["forEventId", `school:${theirs.children.id}`],
    ["makeupOfAbsenceId", theirs.absences.id],
    ["driverMemberId", stranger.member.id],
    ["driversByWeekday", { 1: mom.member.id, 2: stranger.member.id }],
  ]) {
    const request = mom.request("POST", "/events", weeklyClass(child, { [field]: value }));
    await assertRefused(request, 400, "unknownReference", field);
  }
  const elsewhere = mom.request("POST", "/events", weeklyClass(child, { familyId }));
  await assertRefused(elsewhere, 403, "readOnly", "familyId");

  const own = { forEventId: `school:${child.id}`, driversByWeekday: { 1: "none", 2: null } };
  await mom.post("/events", weeklyClass(child, own));
});

test("children and academies stop at their limits, Undo included", async (t) => {
  const { server, mom, child } = await setUp(t);
  const phone = createDevice(server, mom);
  for (let n = 0; n < LIMITS.children; n += 1) phone.edit("children", `c${n}`, { name: "아이" });
  for (let n = 0; n <= LIMITS.academies; n += 1) phone.edit("academies", `a${n}`, { name: "학원" });
  const { results } = await phone.sync();
  assert.deepEqual(
    results.filter(({ ok }) => !ok).map(({ error }) => error.code),
    ["tooManyChildren", "tooManyAcademies"],
  );

  await mom.delete(`/children/${child.id}`);
  await mom.post("/children", { name: "막내" });
  const undo = await phone.save("children", child.id, { deleted: false });
  assert.equal(undo.error.code, "tooManyChildren");
});

test("a text, a batch and a call that are too large are refused by name", async (t) => {
  const { mom } = await setUp(t);
  await mom.post("/children", { name: "가".repeat(LIMITS.text) });
  const long = mom.request("POST", "/children", { name: "가".repeat(LIMITS.text + 1) });
  await assertRefused(long, 400, "invalid", "name");

  const changes = Array.from({ length: LIMITS.changesPerCall + 1 }, () => ({ changeId: "a" }));
  const many = mom.request("POST", "/sync", { deviceId: "phone", changes });
  await assertRefused(many, 413, "tooManyChanges");
  const large = mom.request("POST", "/children", { name: "a".repeat(LIMITS.bytesPerCall) });
  await assertRefused(large, 413, "callTooLarge");
});
