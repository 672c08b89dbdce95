import assert from "node:assert/strict";
import { once } from "node:events";
import { createServer } from "node:http";
import { after, before, describe, test } from "node:test";
import { MINUTE_MS } from "#core";
import { NO_NTFY, startNtfy } from "../../scripts/lib/ntfy.js";
import { resetPassword } from "../src/services/auth/accounts.service.js";
import {
  addGuardian,
  assertRefused,
  createClient,
  createFamily,
  noticesOf,
  PASSWORD,
  ride,
  startTestServer,
} from "./support/index.js";
import { lastingStorage } from "./support/processes.js";

const DATE = "2027-03-10";
const at = (time) => `${DATE}T${time}:00+09:00`;
const ARRIVED = "엄마, 15:26에 피아노에 도착했어요 (서연 15:30)";

/** Mom is about to drop Seoyeon off at Piano. */
async function setUp(t, env) {
  const server = await startTestServer(t, { env, time: at("15:26") });
  const family = await createFamily(server, { plus: true });
  const { mom } = family;
  const child = await mom.post("/children", { name: "서연" });
  const { id: academyId } = await mom.post("/academies", { name: "피아노", lat: 37.5, lng: 127 });
  const hours = { weekdays: [3], start: "15:30", end: "16:30" };
  await mom.post("/events", {
    childId: child.id,
    academyId,
    kind: "academy",
    title: "피아노",
    ...hours,
  });
  const arrive = (id = "a1", time = "15:26") =>
    mom.post("/arrivals", { id, academyId, arrivedAt: at(time) });
  const wait = (minutes) => server.setTime(server.now() + minutes * MINUTE_MS);
  return { server, family, ...family, child, arrive, wait };
}

const topicOf = async (person) =>
  (await person.sync()).records.find(({ collection }) => collection === "settings").fields.ntfy
    ?.topic;

test("without NTFY_URL it cannot be turned on, and no notice is made silent", async (t) => {
  const { dad, arrive } = await setUp(t);
  await assertRefused(dad.request("POST", "/ntfy"), 409, "ntfyOff");
  await arrive();
  assert.equal((await noticesOf(dad, "arrival"))[0].relayed, undefined);
});

test("an ntfy that never answers holds up no edit, and no stop", async (t) => {
  const silent = createServer().listen(0, "127.0.0.1");
  await once(silent, "listening");
  t.after(() => silent.close());
  const NTFY_URL = `http://127.0.0.1:${silent.address().port}`;
  const { server, mom, dad, arrive } = await setUp(null, { NTFY_URL });
  await dad.post("/ntfy");

  const [[request]] = await Promise.all([once(silent, "request"), arrive()]);
  await mom.post("/children", { name: "하준" });
  assert.equal(request.socket.closed, false, "the send is still waiting");
  await server.close();
  assert.deepEqual(
    server.logs.filter((line) => line.startsWith("ntfy")),
    ["ntfy was not reached: AbortError."],
  );
});

describe("with the real ntfy", { skip: NO_NTFY }, () => {
  let ntfy;
  before(async () => (ntfy = await startNtfy()));
  after(() => ntfy.close());

  const textsOn = async (topic) => (await ntfy.messagesOn(topic)).map(({ message }) => message);

  test("an arrival reaches the subscriber once, and the app's own copy is marked", async (t) => {
    const { mom, dad, arrive, wait } = await setUp(t, ntfy.settings);
    const [{ url, topic }, hers] = [await dad.post("/ntfy"), await mom.post("/ntfy")];
    assert.equal(url, ntfy.settings.NTFY_URL);
    const nextMessage = await ntfy.subscribe(topic);

    await Promise.all([arrive(), arrive()]);
    const { title, message, priority, sequence_id: sequence } = await nextMessage();
    assert.deepEqual([title, message, priority], ["도착 알림", ARRIVED, 4]);
    assert.match(sequence, /^[\w-]{43}$/);
    await wait(10);
    assert.deepEqual([await textsOn(topic), await textsOn(hers.topic)], [[ARRIVED], []]);
    assert.equal((await noticesOf(dad, "arrival"))[0].relayed, true);
  });

  test("done rides and today's changes go, and other days, quiet and old news do not", async (t) => {
    const { server, family, mom, dad, child, arrive, wait } = await setUp(t, ntfy.settings);
    const grandma = await addGuardian(server, family);
    const [his, hers] = [await dad.post("/ntfy"), await grandma.post("/ntfy")];
    const pickup = (date) => ride(child, grandma, "18:00", "18:15", { weekdays: null, date });

    await mom.post("/events", pickup("2027-03-11"));
    const { id: eventId } = await mom.post("/events", pickup(DATE));
    await wait(0);
    await wait(160);
    await arrive("late", "15:26");
    await arrive("quiet", "18:06");
    const fields = { eventId, date: DATE, doneAt: at("18:06") };
    await grandma.save([{ collection: "exceptions", id: `${eventId}:${DATE}`, fields }]);
    await wait(1);

    assert.equal((await noticesOf(dad, "arrival")).length, 2);
    const titlesOn = async ({ topic }) => (await ntfy.messagesOn(topic)).map(({ title }) => title);
    assert.deepEqual(await titlesOn(his), ["라이드 완료"]);
    assert.deepEqual(await titlesOn(hers), ["새로 맡은 라이드"]);
  });

  test("a message waits for ntfy over a restart, unless it was undone or is an hour old", async (t) => {
    const env = { ...lastingStorage(), ...ntfy.settings };
    const first = await setUp(null, env);
    const { topic } = await first.dad.post("/ntfy");
    const testAlert = (api, id) =>
      api.post("/notifications/test", { id, memberId: first.dad.member.id, type: "arrival" });
    await ntfy.stop();
    await testAlert(first.mom, "too-old");
    await first.wait(1);
    await first.arrive("undone");
    await first.mom.delete("/arrivals/undone");
    await first.wait(59);
    await first.arrive("pickup", "16:26");
    await first.wait(0);
    await first.server.close();
    assert.match(first.server.logs.join(), /ntfy was not reached: ECONNREFUSED/);

    await ntfy.start();
    const second = await startTestServer(t, { env, time: at("16:26") });
    await second.setTime(at("16:35"));
    await second.setTime(at("16:45"));
    assert.deepEqual(await textsOn(topic), ["엄마, 16:26에 피아노에 도착했어요 (서연 16:30 끝)"]);
    assert.equal((await noticesOf(createClient(second, first.dad.token), "arrival")).length, 3);
  });

  test("a topic is the member's own, and ends with their password or their place", async (t) => {
    const { server, mom, dad, arrive, wait } = await setUp(t, ntfy.settings);
    const { topic } = await dad.post("/ntfy");
    assert.match(topic, /^planner-[\da-f]{32}$/);
    assert.equal((await dad.post("/ntfy")).topic, topic);
    assert.ok(!JSON.stringify([await mom.sync(), await mom.get("/family")]).includes(topic));
    const chosen = { collection: "settings", id: dad.member.id, fields: { ntfy: { topic: "x" } } };
    await assert.rejects(dad.save([chosen]), /readOnly/);
    await dad.save([{ ...chosen, fields: { briefingTime: "06:30" } }]);
    assert.equal(await topicOf(dad), topic);

    await dad.post("/auth/password", { password: PASSWORD, newPassword: "a newer password" });
    const second = await topicOf(dad);
    assert.equal((await noticesOf(dad, "ntfyChanged")).length, 1);
    await arrive();
    await wait(60);
    assert.deepEqual([await textsOn(topic), await textsOn(second)], [[], [ARRIVED]]);

    await resetPassword(server.context, dad.email, PASSWORD);
    const login = await createClient(server).post("/auth/login", { ...dad, password: PASSWORD });
    const third = await topicOf(createClient(server, login.token));
    assert.equal(new Set([topic, second, third]).size, 3);
    await mom.delete(`/members/${dad.member.id}`);
    await arrive("pickup", "16:26");
    await wait(1);
    assert.deepEqual(await textsOn(third), []);
  });

  test("the test message arrives or says why not, and turning off ends it", async (t) => {
    const { dad, arrive, wait } = await setUp(t, ntfy.settings);
    const { topic } = await dad.post("/ntfy");
    await dad.post("/ntfy/test");
    await dad.delete("/ntfy");
    await arrive();
    await wait(1);
    assert.deepEqual(await textsOn(topic), ["잘 연결됐어요. 도착 알림이 이렇게 와요."]);
    assert.notEqual((await dad.post("/ntfy")).topic, topic);

    const other = await setUp(t, { ...ntfy.settings, NTFY_TOKEN: undefined });
    await other.dad.post("/ntfy");
    await assertRefused(other.dad.request("POST", "/ntfy/test"), 502, "ntfyFailed");
    assert.ok(other.server.logs.includes("ntfy refused a message with status 403."));
  });
});
