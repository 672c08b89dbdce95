// Who gets into a family, and who can put whom out.
import assert from "node:assert/strict";
import test from "node:test";
import { DAY_MS, LIMITS } from "#core";
import {
  addGuardian,
  assertRefused,
  createDevice,
  createFamily,
  noticesOf,
  signUp,
  startTestServer,
} from "./support/index.js";

const join = (person, inviteCode) => person.request("POST", "/families/join", { inviteCode });
const remove = (parent, { member }) => parent.request("DELETE", `/members/${member.id}`);

async function startAlone(t) {
  const server = await startTestServer(t);
  const [mom, dad] = [await signUp(server), await signUp(server, "아빠")];
  const { family } = await mom.post("/families", { name: "민준이네" });
  return { server, mom, dad, family, wait: (days) => server.setTime(server.now() + days * DAY_MS) };
}

test("a code lapses after a week, and a phone is sent the next one", async (t) => {
  const { server, mom, dad, family, wait } = await startAlone(t);
  await wait(7);
  await assertRefused(join(dad, family.inviteCode), 404, "unknownInviteCode");

  const phone = createDevice(server, mom);
  await phone.sync();
  const [{ inviteCode, invitesExpireAt }] = phone.list("family");
  assert.equal(Date.parse(invitesExpireAt), server.now() + 7 * DAY_MS);
  assert.equal((await join(dad, inviteCode)).status, 200);
});

test("a code handed out on its last day holds for a week", async (t) => {
  const { mom, dad, family, wait } = await startAlone(t);
  await wait(6.9);
  const { inviteCode } = await mom.post("/family/invites", { role: "parent" });
  assert.equal(inviteCode, family.inviteCode);
  await wait(6.9);
  assert.equal((await join(dad, inviteCode)).status, 200);
});

for (const [name, stored] of Object.entries({
  "was stored with no date": { invitesExpireAt: undefined, createdAt: "2025-03-10T05:00:00.000Z" },
  "was dated by a clock a year ahead": { invitesExpireAt: "2028-03-17T05:00:00.000Z" },
})) {
  test(`a code that ${name} admits no one, and is never shown`, async (t) => {
    const { server, mom, dad, family } = await startAlone(t);
    await server.context.families.write(family.id, (draft) => {
      draft.put("family", family.id, stored);
    });
    await assertRefused(join(dad, family.inviteCode), 404, "unknownInviteCode");
    assert.equal((await join(dad, (await mom.get("/family")).family.inviteCode)).status, 200);
  });
}

test("the parents are told who joined", async (t) => {
  const server = await startTestServer(t);
  const family = await createFamily(server, { plus: true });
  await addGuardian(server, family);
  const told = async (person) => (await noticesOf(person, "joined")).map(({ body }) => body).sort();
  assert.deepEqual(await told(family.mom), [
    "아빠 님이 부모로 참여했어요",
    "할머니 님이 보호자로 참여했어요",
  ]);
  assert.deepEqual(await told(family.dad), ["할머니 님이 보호자로 참여했어요"]);
});

test("no one removes the founder, nor the parent who stays when the founder leaves", async (t) => {
  const server = await startTestServer(t);
  const { mom, dad } = await createFamily(server);
  await assertRefused(remove(dad, mom), 403, "founderStays");
  assert.equal((await remove(mom, mom)).status, 200);

  // Even if the clock says that the newcomer came first.
  await server.setTime(server.now() - DAY_MS);
  const newcomer = await signUp(server);
  const { member } = (await join(newcomer, (await dad.get("/family")).family.inviteCode)).data;
  await assertRefused(remove(newcomer, dad), 403, "founderStays");
  assert.equal((await remove(dad, { member })).status, 200);
});

test("a guardian past the limit is refused", async (t) => {
  const server = await startTestServer(t);
  const { id, mom } = await createFamily(server, { plus: true });
  const { inviteCode } = await mom.post("/family/invites", { role: "guardian" });
  await server.context.families.write(id, (draft) => {
    const guardian = { role: "guardian", displayName: "이모", joinedAt: mom.member.joinedAt };
    for (let count = 1; count < LIMITS.guardians; count += 1) {
      draft.put("members", `aunt${count}`, { ...guardian, userId: `aunt${count}` });
    }
  });
  assert.equal((await join(await signUp(server), inviteCode)).status, 200);
  await assertRefused(join(await signUp(server), inviteCode), 409, "guardianSeatsFull");
});

test("a purchase sent twice, or by both parents, adds one year", async (t) => {
  const server = await startTestServer(t);
  const { mom, dad } = await createFamily(server);
  const buyBoth = async (planExpiresAt) => {
    await Promise.all([mom, dad].map((parent) => parent.post("/plan/purchase", { planExpiresAt })));
    return (await mom.get("/plan")).planExpiresAt;
  };
  const first = await buyBoth(null);
  assert.equal(first, "2028-03-10T05:00:00.000Z");
  assert.equal(await buyBoth(first), "2029-03-10T05:00:00.000Z");
});
