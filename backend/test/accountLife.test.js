// Who may make an account, how long its sessions last, and what is left once it is deleted.
import assert from "node:assert/strict";
import test from "node:test";
import { DAY_MS } from "#core";
import { signIn } from "../../scripts/lib/client.js";
import { ACCOUNTS } from "../../scripts/sample/accounts.js";
import { layOutFormat } from "./support/formats.js";
import {
  addOneOfEach,
  assertRefused,
  createClient,
  createFamily,
  PASSWORD,
  signUp,
  startTestServer,
} from "./support/index.js";
import { lastingStorage } from "./support/processes.js";
import { storedBytes } from "./support/storedBytes.js";

const me = (person) => person.request("GET", "/auth/me");

test("a session ends after 90 days unused, and is then pruned", async (t) => {
  const server = await startTestServer(t);
  const { scheduler, store, tokens } = server.context;
  const [used, unused] = [await signUp(server), await signUp(server)];
  const wait = (days) => server.setTime(server.now() + days * DAY_MS, { idle: true });

  await wait(89);
  assert.equal((await me(used)).status, 200);
  await wait(1.1);
  await assertRefused(me(unused), 401, "signedOut");
  // It goes by the earlier of two readings of the clock.
  await scheduler.dropExpired();
  await scheduler.dropExpired();
  assert.equal(await store.findSession(tokens.sessionIdOf(unused.token)), null);
  await wait(88);
  assert.equal((await me(used)).status, 200);
});

test("a released database keeps its founder, and its sessions for 90 days from the upgrade", async (t) => {
  const { env, phone } = await layOutFormat("2");
  const server = await startTestServer(t, { env, time: "2027-10-01T12:00:00+09:00" });
  const mom = createClient(server, phone.token);
  const stored = phone.records.find(({ collection }) => collection === "family").fields;
  const join = { inviteCode: stored.guardianInviteCode };
  const stranger = await signUp(server);
  await assertRefused(stranger.request("POST", "/families/join", join), 404, "unknownInviteCode");

  const { api: dad } = await signIn(server.url, ACCOUNTS.dad);
  const { member } = await mom.get("/auth/me");
  await assertRefused(dad.request("DELETE", `/members/${member.id}`), 403, "founderStays");
  await server.setTime(server.now() + 90 * DAY_MS, { idle: true });
  await assertRefused(me(mom), 401, "signedOut");
});

test("with SIGN_UP=invite, only a code admits after the first family", async (t) => {
  const server = await startTestServer(t, { env: { SIGN_UP: "invite" } });
  const [mom, early] = [await signUp(server), await signUp(server)];
  const { family } = await mom.post("/families", { name: "민준이네" });
  const register = (email, inviteCode) =>
    createClient(server).request("POST", "/auth/register", {
      email,
      password: PASSWORD,
      displayName: "아빠",
      inviteCode,
    });

  await assertRefused(early.request("POST", "/families", { name: "남" }), 403, "inviteRequired");
  await assertRefused(register(mom.email), 403, "inviteRequired", "inviteCode");
  await assertRefused(register(mom.email, "AAAAAAAA"), 404, "unknownInviteCode", "inviteCode");

  const emails = ["a@example.com", "b@example.com"];
  const replies = await Promise.all(emails.map((email) => register(email, family.inviteCode)));
  assert.deepEqual(replies.map(({ status }) => status).sort(), [201, 402]);
  const users = await Promise.all(
    emails.map((email) => server.context.store.findUserByEmail(email)),
  );
  assert.equal(users.filter(Boolean).length, 1, "whoever lost the seat has no account");
  const dad = createClient(server, replies.find(({ data }) => data).data.token);
  assert.equal((await dad.get("/family")).family.id, family.id);
});

test("a member who comes back has the name that they last went by", async (t) => {
  const { mom, dad } = await createFamily(await startTestServer(t));
  const fields = { displayName: "민준 아빠" };
  await dad.save([{ collection: "members", id: dad.member.id, fields }]);
  await dad.delete(`/members/${dad.member.id}`);
  const { inviteCode } = (await mom.get("/family")).family;
  assert.equal((await dad.post("/families/join", { inviteCode })).member.displayName, "민준 아빠");
});

test("a deleted account leaves nothing of the person, and the last one nothing of the family", async (t) => {
  const env = lastingStorage();
  const server = await startTestServer(t, { env });
  const { mom, dad } = await createFamily(server);
  const neighbour = await signUp(server, "이웃");
  const { academies } = await addOneOfEach(mom);
  await mom.patch(`/academies/${academies.id}`, { lat: 37.5, lng: 127 });
  const rename = (displayName) =>
    dad.save([{ collection: "members", id: dad.member.id, fields: { displayName } }]);
  await rename("박철수");
  const arrivedAt = "2027-03-10T04:47:13.000Z";
  await dad.post("/arrivals", { id: "a1", academyId: academies.id, arrivedAt });
  await rename("철수 씨");
  const busy = { memberId: dad.member.id, weekdays: [1], start: "09:00", end: "10:00" };
  await dad.post("/busyTimes", { ...busy, title: "병원 진료" });
  await dad.delete(`/busyTimes/${(await dad.post("/busyTimes", { ...busy, title: "면접" })).id}`);

  const secretsOf = async ({ email }) => {
    const { passwordHash } = await server.context.store.findUserByEmail(email);
    return [email, passwordHash];
  };
  const his = [
    ...(await secretsOf(dad)),
    "아빠",
    "박철수",
    "철수 씨",
    arrivedAt,
    "병원 진료",
    "면접",
  ];
  const theirs = [...(await secretsOf(mom)), "엄마", "김민준", "민준이네", "한빛음악"];
  async function stillStored(texts) {
    const bytes = await storedBytes(server.context.config);
    return texts.filter((text) => bytes.includes(text));
  }
  assert.deepEqual(await stillStored([...his, ...theirs]), [...his, ...theirs]);

  await dad.delete("/auth/account", { password: PASSWORD });
  assert.deepEqual(await stillStored([...his, ...theirs]), theirs);
  await mom.delete("/auth/account", { password: PASSWORD });
  assert.deepEqual(await stillStored([...theirs, neighbour.email]), [neighbour.email]);
});
