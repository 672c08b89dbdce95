import assert from "node:assert/strict";
import { once } from "node:events";
import test from "node:test";
import { COLLECTIONS } from "../src/engine/state.js";
import jwt from "jsonwebtoken";
import { resetPassword } from "../src/services/auth/accounts.service.js";
import {
  assertRefused,
  createClient,
  createFamily,
  openSocket,
  PASSWORD,
  signUp,
  startTestServer,
} from "./support/index.js";

const login = (server, email, password, headers) =>
  createClient(server).request("POST", "/auth/login", { email, password }, headers);

const signInAgain = async (server, { email }) =>
  createClient(server, (await login(server, email, PASSWORD)).data.token);

const assertSignedOut = (person) =>
  assertRefused(person.request("GET", "/auth/me"), 401, "signedOut");

test("an email is one account however it is typed", async (t) => {
  const server = await startTestServer(t);
  const nobody = createClient(server);
  const account = { email: " Mom@Example.com ", password: PASSWORD, displayName: " 엄마 " };
  await nobody.post("/auth/register", account);

  const again = nobody.request("POST", "/auth/register", { ...account, email: "mom@example.com" });
  await assertRefused(again, 409, "emailTaken", "email");
  const { data } = await login(server, "MOM@example.com", PASSWORD);
  const { user, member } = await createClient(server, data.token).get("/auth/me");
  assert.deepEqual([user.email, user.displayName, member], ["mom@example.com", "엄마", null]);
});

test("a wrong password and an unknown email get the same answer", async (t) => {
  const server = await startTestServer(t);
  const { email } = await signUp(server);
  const wrong = await login(server, email, "not the password");
  assert.equal(wrong.status, 401);
  assert.equal((await login(server, "nobody@example.com", PASSWORD)).text, wrong.text);
});

test("only a token that this server signed is accepted", async (t) => {
  const server = await startTestServer(t);
  const claims = jwt.decode((await signUp(server)).token);
  const tokens = [
    "nonsense",
    jwt.sign(claims, "other"),
    jwt.sign(claims, null, { algorithm: "none" }),
  ];
  for (const token of tokens) await assertSignedOut(createClient(server, token));
});

test("signing out ends that session and its socket, and no other", async (t) => {
  const server = await startTestServer(t);
  const { mom } = await createFamily(server);
  const tablet = await signInAgain(server, mom);
  const closed = once(await openSocket(t, server, mom.token), "disconnect");
  const tabletSocket = await openSocket(t, server, tablet.token);

  await mom.post("/auth/logout");
  await closed;
  await assertSignedOut(mom);
  const heard = once(tabletSocket, "family:changed");
  await tablet.post("/children", { name: "민준" });
  await heard;
});

test("a password change needs the old one, and ends the other sessions", async (t) => {
  const server = await startTestServer(t);
  const { mom } = await createFamily(server);
  const tablet = await signInAgain(server, mom);
  const closed = once(await openSocket(t, server, tablet.token), "disconnect");
  const newPassword = "새 비밀번호입니다";

  const guess = mom.request("POST", "/auth/password", { password: "a guess", newPassword });
  await assertRefused(guess, 403, "wrongPassword", "password");
  await mom.post("/auth/password", { password: PASSWORD, newPassword });
  await closed;
  await assertSignedOut(tablet);
  await mom.get("/family");
  assert.equal((await login(server, mom.email, PASSWORD)).status, 401);
  assert.equal((await login(server, mom.email, newPassword.normalize("NFD"))).status, 200);
});

test("the operator's reset sets a password and ends every session", async (t) => {
  const server = await startTestServer(t);
  const { store } = server.context;
  const mom = await signUp(server);

  await assert.rejects(resetPassword({ store }, "no@example.com", "long enough"), /No account/);
  await assert.rejects(resetPassword({ store }, mom.email, "short"), /at least 8/);
  await resetPassword({ store }, mom.email.toUpperCase(), "long enough");
  await assertSignedOut(mom);
  assert.equal((await login(server, mom.email, "long enough")).status, 200);
});

test("deleting an account leaves the family to the other parent, and the last erases it", async (t) => {
  const server = await startTestServer(t);
  const { id, mom, dad } = await createFamily(server);
  await mom.post("/children", { name: "민준" });

  const guess = mom.request("DELETE", "/auth/account", { password: "a guess" });
  await assertRefused(guess, 403, "wrongPassword");
  await mom.delete("/auth/account", { password: PASSWORD });
  await assertSignedOut(mom);
  assert.equal((await login(server, mom.email, PASSWORD)).status, 401);
  assert.equal((await dad.get("/children")).length, 1);

  await dad.delete("/auth/account", { password: PASSWORD });
  assert.deepEqual(await server.context.store.readRows(id, COLLECTIONS), []);
});

test("ten wrong passwords stop guessing, and right ones are not counted", async (t) => {
  const server = await startTestServer(t);
  const [mom, neighbour] = [await signUp(server), await signUp(server)];
  for (let round = 0; round < 10; round += 1) {
    assert.equal((await login(server, mom.email, PASSWORD)).status, 200);
    assert.equal((await login(server, ` ${mom.email.toUpperCase()}`, "a guess")).status, 401);
  }

  // With no proxy set, a caller cannot choose their own address.
  const blocked = await login(server, mom.email, PASSWORD, { "X-Forwarded-For": "192.0.2.1" });
  assert.equal(blocked.status, 429);
  assert.ok(Number(blocked.headers.get("Retry-After")) > 0);
  assert.equal((await login(server, neighbour.email, PASSWORD)).status, 200);
});

test("behind a proxy, the limit follows the address that the proxy saw", async (t) => {
  const server = await startTestServer(t, { env: { TRUST_PROXY: "1" } });
  const { email } = await signUp(server);
  const from = (chain) => ({ "X-Forwarded-For": chain });
  for (let guess = 0; guess < 10; guess += 1) {
    await login(server, email, "a guess", from(`198.51.100.${guess}, 192.0.2.1`));
  }
  assert.equal((await login(server, email, PASSWORD, from("192.0.2.1"))).status, 429);
  assert.equal((await login(server, email, PASSWORD, from("192.0.2.2"))).status, 200);
});

test("guessing invite codes is stopped", async (t) => {
  const server = await startTestServer(t);
  const stranger = await signUp(server);
  const guess = () => stranger.request("POST", "/families/join", { inviteCode: "AAAA0000" });
  for (let round = 0; round < 10; round += 1) {
    await assertRefused(guess(), 404, "unknownInviteCode", "inviteCode");
  }
  await assertRefused(guess(), 429, "tooManyRequests");
});

test("a socket whose session ended elsewhere is closed at its next heartbeat", async (t) => {
  const server = await startTestServer(t);
  const { mom } = await createFamily(server);
  const socket = await openSocket(t, server, mom.token);
  const closed = once(socket, "disconnect");
  await resetPassword({ ...server.context, sockets: undefined }, mom.email, "long enough");
  socket.io.engine.transport.send([{ type: "pong" }]);
  assert.deepEqual((await closed)[0], "io server disconnect");
});
