// Every route, collection and the socket, as each kind of caller.
import assert from "node:assert/strict";
import { once } from "node:events";
import { after, before, describe, test } from "node:test";
import { FAMILY_COLLECTIONS } from "#core";
import {
  addGuardian,
  addOneOfEach,
  createClient,
  createDevice,
  createFamily,
  listRoutes,
  openSocket,
  startTestServer,
} from "./support/index.js";

// IN means that the caller gets past the guards, whatever the route then makes of an empty body.
const IN = "in";
const CALLERS = ["parent", "guardian", "expired guardian", "who left", "removed", "nobody"];
const ANYONE = [IN, IN, IN, IN, IN, IN];
const USERS = [IN, IN, IN, IN, 401, 401];
const MEMBERS = [IN, IN, 402, 403, 401, 401];
const PARENTS = [IN, 403, 402, 403, 401, 401];

const PARENTS_READ = ["payments", "exams"];
const readersOf = (collection) => (PARENTS_READ.includes(collection) ? PARENTS : MEMBERS);

const ROUTES = {
  "GET /health": ANYONE,
  "POST /auth/register": ANYONE,
  "POST /auth/login": ANYONE,
  "GET /auth/me": USERS,
  "POST /auth/password": USERS,
  "DELETE /auth/account": USERS,
  "POST /families": USERS,
  "POST /families/join": USERS,
  "GET /family": MEMBERS,
  "POST /family/invites": PARENTS,
  "DELETE /members/:id": PARENTS,
  "GET /plan": PARENTS,
  "POST /plan/purchase": PARENTS,
  "POST /sync": MEMBERS,
  "GET /notifications": MEMBERS,
  "POST /notifications/read-all": MEMBERS,
  "POST /notifications/test": PARENTS,
  "POST /arrivals": PARENTS,
  "DELETE /arrivals/:id": PARENTS,
  "POST /ntfy": MEMBERS,
  "DELETE /ntfy": MEMBERS,
  "POST /ntfy/test": MEMBERS,
  "GET /schools": PARENTS,
  "GET /school-days": MEMBERS,
  "POST /school-days/refresh": MEMBERS,
  "GET /calendar.ics": PARENTS,
  "POST /calendar/link": PARENTS,
  "POST /scans": PARENTS,
  "GET /scans/progress": PARENTS,
  ...Object.fromEntries(
    // Owners last, since a record is deleted with its owner.
    FAMILY_COLLECTIONS.toReversed().flatMap((collection) => [
      [`GET /${collection}`, readersOf(collection)],
      [`GET /${collection}/:id`, readersOf(collection)],
      [`POST /${collection}`, PARENTS],
      [`PATCH /${collection}/:id`, PARENTS],
      [`DELETE /${collection}/:id`, PARENTS],
    ]),
  ),
  // Last, since it signs everyone out.
  "POST /auth/logout": USERS,
};

describe("access", () => {
  let server, family, records, stranger, callers;

  const snapshot = async () => (await server.context.store.readHead(family.id)).rev;

  before(async () => {
    server = await startTestServer(undefined, { time: "2026-03-01T00:00:00Z" });
    const lapsed = await createFamily(server, { plus: true });
    const expired = await addGuardian(server, lapsed);
    await server.setTime("2027-03-10T14:00:00+09:00");
    stranger = lapsed.mom;

    family = await createFamily(server, { plus: true });
    const { mom, dad } = family;
    const [guardian, left] = [await addGuardian(server, family), await addGuardian(server, family)];
    await left.delete(`/members/${left.member.id}`);
    await mom.delete(`/members/${dad.member.id}`);
    records = await addOneOfEach(mom);
    await mom.patch(`/children/${records.children.id}`, { color: "#047857" });
    await server.setTime("2027-03-11T07:00:00+09:00");
    callers = [mom, guardian, expired, left, dad, createClient(server)];
  });
  after(() => server.close());

  test("the table names every route", async () => {
    assert.deepEqual(Object.keys(ROUTES).sort(), (await listRoutes(server)).sort());
  });

  test("another family reaches none of this one's records", async () => {
    const rev = await snapshot();
    const phone = createDevice(server, stranger);
    for (const [collection, { id }] of Object.entries(records)) {
      assert.deepEqual(await stranger.get(`/${collection}`), []);
      for (const [method, body] of [["GET"], ["PATCH", {}], ["DELETE"]]) {
        assert.equal((await stranger.request(method, `/${collection}/${id}`, body)).status, 404);
      }
      await phone.save(collection, id, { deleted: true });
    }
    const { id: memberId } = family.mom.member;
    for (const [method, path, body] of [
      ["DELETE", `/members/${memberId}`],
      ["GET", `/school-days?childId=${records.children.id}`],
      ["POST", "/notifications/test", { id: "a", memberId, type: "arrival" }],
      [
        "POST",
        "/arrivals",
        { id: "a", academyId: records.academies.id, arrivedAt: "2027-03-10T21:59:00Z" },
      ],
    ]) {
      assert.ok([400, 404].includes((await stranger.request(method, path, body)).status), path);
    }
    assert.equal((await phone.save("family", family.id, { name: "x" })).error.code, "notFound");

    phone.cursor = (await createDevice(server, family.mom).sync()).cursor;
    assert.doesNotMatch(JSON.stringify(await phone.sync()), /김민준|한빛음악/);
    assert.equal(await snapshot(), rev);
  });

  test("a guardian is sent no fee, payment, exam, invite code or other member's notice", async () => {
    const [mom, guardian] = callers;
    const { inviteCode, guardianInviteCode } = (await mom.get("/family")).family;
    const [briefing] = await mom.get("/notifications");
    const secrets = [
      inviteCode,
      guardianInviteCode,
      briefing.id,
      "187000",
      "단원평가",
      "briefing:",
    ];
    const paths = ["/family", "/auth/me", "/notifications", `/academies/${records.academies.id}`];
    const lists = FAMILY_COLLECTIONS.map((collection) => `/${collection}`);

    const replies = await Promise.all(
      [...paths, ...lists].map((path) => guardian.request("GET", path)),
    );
    const sent = JSON.stringify([replies, await createDevice(server, guardian).sync()]);
    assert.match(sent, /한빛음악/);
    for (const secret of [...secrets, "monthlyFee", "dueDay", mom.member.userId]) {
      assert.ok(!sent.includes(secret), secret);
    }
  });

  test("a guardian writes only that a ride is done", async () => {
    const [mom, guardian] = callers;
    const phone = createDevice(server, guardian);
    const doneAt = "2027-03-11T06:30:00.000Z";
    const { id, eventId } = records.exceptions;
    const lesson = await mom.post("/events", { ...records.events, id: "lesson", kind: "academy" });
    const rev = await snapshot();
    const refused = [
      ...Object.entries(records).flatMap(([collection, record]) => [
        [collection, record.id, record],
        [collection, record.id, { deleted: true }],
      ]),
      ["exceptions", id, { doneAt, cancelled: true }],
      ["exceptions", id, { doneAt, deleted: true }],
      ["exceptions", `${lesson.id}:2027-03-11`, { doneAt }],
      ["family", family.id, { name: "할머니 집" }],
    ];
    for (const change of refused) phone.edit(...change);
    const { results } = await phone.sync();
    assert.deepEqual(new Set(results.map(({ error }) => error?.code)), new Set(["parentsOnly"]));
    // Only the receipts were written.
    assert.equal(await snapshot(), rev + refused.length);

    const moved = await phone.save("exceptions", id, { doneAt, date: "2027-03-18" });
    assert.equal(moved.error.code, "wrongId");
    assert.equal((await phone.save("exceptions", `${eventId}:2027-03-25`, { doneAt })).ok, true);
    assert.equal((await guardian.patch(`/exceptions/${id}`, { doneAt })).start, "15:10");
    assert.equal((await mom.get(`/exceptions/${id}`)).doneAt, doneAt);
  });

  test("the socket admits members, and tells only those who can see the change", async (t) => {
    const attempts = await Promise.allSettled(
      [...callers, stranger].map(({ token }) => openSocket(t, server, token)),
    );
    assert.deepEqual(
      attempts.map(({ reason }) => reason?.data.status ?? IN),
      [...MEMBERS, IN],
    );

    const sockets = attempts.flatMap(({ value }) => value ?? []);
    const [momSocket, ...others] = sockets;
    const heard = sockets.map(() => 0);
    sockets.forEach((socket, index) => socket.on("family:changed", () => (heard[index] += 1)));
    const hearing = (listeners, edit) =>
      Promise.all([...listeners.map((socket) => once(socket, "family:changed")), edit()]);
    const { mom } = family;
    await hearing([momSocket], () =>
      mom.patch(`/payments/${records.payments.id}`, { skipped: true }),
    );
    await hearing([momSocket, others[0]], () =>
      mom.patch(`/children/${records.children.id}`, { grade: 2 }),
    );
    await hearing([others[1]], () => stranger.post("/children", { name: "다른 집 아이" }));
    assert.deepEqual(heard, [2, 1, 1]);
  });

  for (const [route, expected] of Object.entries(ROUTES)) {
    test(route, async () => {
      const [method, pattern] = route.split(" ");
      const id = records[pattern.split("/")[1]]?.id ?? "someone-else";
      const body = method === "GET" ? undefined : {};
      const outcomes = {};
      // The parent goes last, since they may delete the record.
      for (const [index, caller] of [...callers.entries()].reverse()) {
        const { status } = await caller.request(method, pattern.replace(":id", id), body);
        assert.ok(status < 500);
        outcomes[CALLERS[index]] = [401, 402, 403].includes(status) ? status : IN;
      }
      assert.deepEqual(outcomes, Object.fromEntries(CALLERS.map((name, i) => [name, expected[i]])));
    });
  }
});
