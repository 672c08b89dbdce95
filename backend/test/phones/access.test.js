import assert from "node:assert/strict";
import { test } from "node:test";
import { addGuardian, createClient, PASSWORD } from "../support/index.js";
import { openPhone, startFamily } from "./phone.js";

const storedText = (phone) => [...phone.disk.values()].join();

async function newToken(server, { email }) {
  return (await createClient(server).post("/auth/login", { email, password: PASSWORD })).token;
}

async function editOffline(phone) {
  phone.online = false;
  await phone.save("events", "piano", { title: "바이올린" });
  phone.online = true;
}

test("a 401 clears the family but keeps the outbox for that member alone", async (t) => {
  const { server, family, mom, dad } = await startFamily(t);
  const listener = t.mock.fn();
  mom.client.onSignOut(listener);
  await editOffline(mom);
  await family.mom.post("/auth/logout");
  await mom.sync();
  assert.deepEqual([mom.stage(), listener.mock.callCount()], ["signedOut", 1]);
  assert.doesNotMatch(storedText(mom), /민준/);

  await mom.restart();
  await mom.client.signIn(await newToken(server, family.dad));
  assert.equal(mom.data().events[0].title, "피아노");
  await mom.client.signOut();

  await mom.client.signIn(await newToken(server, family.mom));
  await dad.sync();
  assert.equal(dad.data().events[0].title, "바이올린");
});

test("signing out leaves nothing, even if a reply is still on its way", async (t) => {
  const { family, mom } = await startFamily(t);
  await editOffline(mom);
  mom.network = async (config, deliver) => {
    const reply = await deliver();
    await mom.client.signOut();
    return reply;
  };
  await mom.sync();
  await mom.client.flush();
  assert.equal(mom.stage(), "signedOut");
  assert.deepEqual([...mom.disk.keys()].sort(), ["planner/device", "planner/session"]);
  assert.ok(!storedText(mom).includes(family.mom.token));
});

test("a removed member's phone is cleared, and says why at the next sign-in", async (t) => {
  const { server, family, dad } = await startFamily(t);
  await editOffline(dad);
  await family.mom.delete(`/members/${family.dad.member.id}`);
  await dad.sync();
  assert.deepEqual(dad.data().children, []);

  await dad.client.signIn(await newToken(server, family.dad));
  await dad.client.flush();
  assert.deepEqual([dad.stage(), dad.state().session.ended], ["noFamily", "removed"]);
  assert.doesNotMatch(storedText(dad), /민준|바이올린/);
});

test("an outbox never lands in the family that its member joined since", async (t) => {
  const { family, dad } = await startFamily(t);
  dad.online = false;
  await dad.save("children", "seoyeon", { name: "서연" });
  await family.dad.delete(`/members/${family.dad.member.id}`);
  await family.dad.post("/families", { name: "새 가족" });
  dad.online = true;
  await dad.sync();
  await dad.sync();
  assert.equal(dad.data().family.name, "새 가족");
  assert.deepEqual(await family.dad.get("/children"), []);
});

test("a guardian's phone closes when the plan ends, and opens again on renewal", async (t) => {
  const { server, family } = await startFamily(t, { plus: true });
  const phone = await openPhone(server, await addGuardian(server, family));
  const listener = t.mock.fn();
  phone.client.onSignOut(listener);
  await server.setTime("2028-03-11T09:00:00+09:00");
  assert.equal(phone.stage(), "planEnded");

  await phone.sync();
  await phone.sync();
  assert.deepEqual([phone.stage(), listener.mock.callCount()], ["planEnded", 1]);
  assert.doesNotMatch(storedText(phone), /민준/);

  await family.mom.post("/plan/purchase");
  await phone.restart();
  await phone.sync();
  assert.deepEqual([phone.stage(), phone.data().children.length], ["ready", 1]);
});
