import assert from "node:assert/strict";
import { test } from "node:test";
import { addGuardian, createFamily, noticesOf, startTestServer } from "./support/index.js";

const at = (time) => `2027-03-10T${time}:00+09:00`;

async function setUp(t, options) {
  const server = await startTestServer(t, { time: at("15:30") });
  const family = await createFamily(server, options);
  const { mom } = family;
  const child = await mom.post("/children", { name: "서연" });
  const piano = await mom.post("/academies", { name: "피아노", lat: 37.5, lng: 127.06 });
  const lesson = await mom.post("/events", {
    childId: child.id,
    academyId: piano.id,
    kind: "academy",
    title: "피아노",
    weekdays: [3],
    start: "15:30",
    end: "16:30",
  });
  const arrival = { id: "a1", academyId: piano.id, arrivedAt: at("15:26") };
  return { server, family, ...family, lesson, arrival };
}

test("an arrival is stored once and told to everyone but its sender", async (t) => {
  const { server, family, mom, dad, lesson, arrival } = await setUp(t, { plus: true });
  const guardian = await addGuardian(server, family);
  const withPosition = { ...arrival, lat: 37.123456, lng: 127.654321 };
  await Promise.all([1, 2, 3].map(() => mom.post("/arrivals", withPosition)));

  const { arrivals } = await server.context.families.read(family.id);
  assert.deepEqual(
    arrivals.map(({ date, eventIds }) => ({ date, eventIds })),
    [{ date: "2027-03-10", eventIds: [lesson.id] }],
  );
  assert.doesNotMatch(JSON.stringify([arrivals, server.logs]), /123456/);
  for (const person of [dad, guardian]) {
    const bodies = (await noticesOf(person, "arrival")).map(({ body }) => body);
    assert.deepEqual(bodies, ["엄마, 15:26에 피아노에 도착했어요 (서연 15:30)"]);
  }
  assert.deepEqual(await noticesOf(mom, "arrival"), []);
  assert.equal((await guardian.request("POST", "/arrivals", arrival)).status, 403);
});

test("a quiet notice from the fence next door gives way to the one that was meant", async (t) => {
  const { mom, dad, arrival } = await setUp(t);
  const art = await mom.post("/academies", { name: "미술", lat: 37.502, lng: 127.06 });
  const passing = { id: "a0", academyId: art.id, arrivedAt: at("15:24") };
  const inbox = async () =>
    (await noticesOf(dad, "arrival")).map(({ params, quiet }) => [params.academy, quiet]);

  await mom.post("/arrivals", passing);
  assert.deepEqual(await inbox(), [["미술", true]]);
  for (const sent of [arrival, passing, arrival]) await mom.post("/arrivals", sent);
  assert.deepEqual(await inbox(), [["피아노", false]]);
});

test("an arrival that is sent the next morning gives its date", async (t) => {
  const { server, mom, dad, arrival } = await setUp(t);
  await server.setTime("2027-03-11T08:00:00+09:00");
  await mom.post("/arrivals", arrival);
  const [{ body, date }] = await noticesOf(dad, "arrival");
  assert.equal(body, "엄마, 3월 10일 15:26에 피아노에 도착했어요 (서연 15:30)");
  assert.equal(date, "2027-03-10");
});

test("Undo withdraws the notice, survives a resend, and lets the real arrival through", async (t) => {
  const { mom, dad, arrival } = await setUp(t);
  const withdrawn = async () =>
    (await noticesOf(dad, "arrival")).map((notice) => Boolean(notice.withdrawn)).sort();
  await mom.post("/arrivals", arrival);
  await dad.delete("/arrivals/a1");
  assert.deepEqual(await withdrawn(), [false]);

  await mom.delete("/arrivals/a1");
  await mom.delete("/arrivals/a1");
  assert.deepEqual((await mom.post("/arrivals", arrival)).eventIds, []);
  assert.deepEqual(await withdrawn(), [true]);
  await mom.post("/arrivals", { ...arrival, id: "a2", arrivedAt: at("15:29") });
  assert.deepEqual(await withdrawn(), [false, true]);
});

test("a tap needs no academy, but must name one of the day's rides", async (t) => {
  const { mom, dad, lesson } = await setUp(t);
  const hours = { weekdays: [3], start: "15:30", end: "15:45" };
  const fields = { childId: lesson.childId, kind: "ride", title: "유치원 하원", ...hours };
  const tap = { id: "t1", arrivedAt: at("15:28") };
  for (const [rideId, field] of [
    [undefined, "academyId"],
    [lesson.id, "rideId"],
  ]) {
    assert.equal((await mom.request("POST", "/arrivals", { ...tap, rideId })).error.field, field);
  }
  const ride = await mom.post("/events", fields);
  await mom.post("/arrivals", { ...tap, rideId: ride.id });
  const [{ body, params }] = await noticesOf(dad, "arrival");
  assert.equal(body, "엄마, 15:28에 유치원 하원 장소에 도착했어요 (서연 15:30)");
  assert.equal(params.rideId, ride.id);
});

test("a tap is told although the ride's academy has been deleted", async (t) => {
  const { mom, dad, lesson, arrival } = await setUp(t);
  const { childId, id: forEventId, weekdays } = lesson;
  const fields = { kind: "ride", title: "등원", start: "15:15", end: "15:30" };
  const ride = await mom.post("/events", { ...fields, childId, forEventId, weekdays });
  await mom.delete(`/academies/${arrival.academyId}`);
  await mom.post("/arrivals", { ...arrival, rideId: ride.id });
  assert.match((await noticesOf(dad, "arrival"))[0].body, /피아노에 도착했어요 \(서연 15:30\)/);
});

test("each parent's arrival is their own", async (t) => {
  const { mom, dad, arrival } = await setUp(t);
  await mom.post("/arrivals", arrival);
  assert.equal((await dad.request("POST", "/arrivals", arrival)).error.code, "idTaken");
  await dad.post("/arrivals", { ...arrival, id: "a2" });
  assert.equal((await noticesOf(mom, "arrival")).length, 1);
});

test("a phone whose clock is an hour fast is put right, not refused", async (t) => {
  const { mom, arrival } = await setUp(t);
  const sent = { ...arrival, arrivedAt: at("16:26"), sentAt: at("16:30") };
  assert.equal(Date.parse((await mom.post("/arrivals", sent)).arrivedAt), Date.parse(at("15:26")));
});

test("bad arrivals are refused by name and tell nobody", async (t) => {
  const { server, mom, dad, arrival } = await setUp(t);
  const strangers = await createFamily(server);
  const theirs = await strangers.mom.post("/academies", { name: "남의 학원" });
  for (const [change, field, reason] of [
    [{ academyId: theirs.id }, "academyId", "unknownReference"],
    [{ arrivedAt: at("15:40") }, "arrivedAt", "futureArrival"],
    [{ arrivedAt: "2026-01-01T00:00:00Z" }, "arrivedAt", "staleArrival"],
    [{ arrivedAt: "15:26" }, "arrivedAt", "badInstant"],
    [{ id: "" }, "id", "required"],
  ]) {
    const { status, error } = await mom.request("POST", "/arrivals", { ...arrival, ...change });
    assert.deepEqual([status, error.field, error.reason], [400, field, reason]);
  }
  assert.deepEqual(await noticesOf(dad, "arrival"), []);
});

test("a flood is refused, and the other parent can still send", async (t) => {
  const { mom, dad, arrival } = await setUp(t);
  for (let count = 0; count < 30; count += 1) {
    await mom.post("/arrivals", { ...arrival, id: `a${count}` });
  }
  const { status, error } = await mom.request("POST", "/arrivals", { ...arrival, id: "more" });
  assert.deepEqual([status, error.code], [429, "tooManyRequests"]);
  assert.equal((await noticesOf(dad, "arrival")).length, 1);
  await dad.post("/arrivals", { ...arrival, id: "his" });
});

test("a test alert reaches a member of the family and nobody else", async (t) => {
  const { server, mom, dad } = await setUp(t);
  const alertFor = ({ member }) => ({ id: "t1", type: "arrival", memberId: member.id });
  await mom.post("/notifications/test", alertFor(dad));
  assert.match((await noticesOf(dad, "arrival"))[0].body, /테스트 알림/);

  const strangers = await createFamily(server);
  const { error } = await mom.request("POST", "/notifications/test", alertFor(strangers.dad));
  assert.equal(error.reason, "unknownReference");
});

test("arrivals are forgotten after 60 days", async (t) => {
  const { server, family, mom, arrival } = await setUp(t);
  const kept = async () => (await server.context.families.read(family.id)).arrivals.length;
  await mom.post("/arrivals", arrival);
  await server.setTime("2027-05-08T12:00:00+09:00");
  assert.equal(await kept(), 1);
  await server.setTime("2027-05-11T12:00:00+09:00");
  assert.equal(await kept(), 0);
});
