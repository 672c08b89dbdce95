// Whatever is sent, the answer is a success or a clear 4xx, and the family stays usable.
import assert from "node:assert/strict";
import { after, before, describe, test } from "node:test";
import fc from "fast-check";
import { checkRecord, FAMILY_COLLECTIONS, recordSchemas } from "#core";
import {
  addOneOfEach,
  createDevice,
  createFamily,
  listRoutes,
  PASSWORD,
  signUp,
  startTestServer,
} from "./support/index.js";

const SEED = Number(process.env.SEED ?? 20270310);
const AWKWARD = [
  ...[
    "",
    " ",
    "\0",
    "\ud800",
    "__proto__",
    "constructor",
    "none",
    "school:",
    "a:b@c",
    "가".repeat(201),
  ],
  ...["24:00", "00:00", "23:59", "2027-02-30", "2000-01-01", "2099-12-31", "2027-03-11", "2099-12"],
  ...["0000-01-01T00:00:00Z", "9999-12-31T23:59:59+14:00", "ride", "makeup", "end"],
  ...[-1, 0, 1, 1.5, 1e21, true, false, null, [], [0, 6], [[]], {}, { $gt: "" }, { toString: 1 }],
];
const CALL_FIELDS = `email password newPassword displayName name inviteCode role deviceId cursor
  sentAt changes memberId id familyId deleted academyId arrivedAt rideId type childId from to
  __proto__ constructor`.split(/\s+/);

describe("malformed requests", () => {
  let server, family, records, value;

  before(async () => {
    server = await startTestServer(undefined, { env: { RATE_LIMITS: "off" } });
    family = await createFamily(server, { plus: true });
    records = await addOneOfEach(family.mom);
    const ids = [...Object.values(records).map(({ id }) => id), family.dad.member.id];
    value = fc.oneof(
      { weight: 3, arbitrary: fc.constantFrom(...AWKWARD, ...ids) },
      { weight: 1, arbitrary: fc.jsonValue({ maxDepth: 2, stringUnit: "binary" }) },
    );
  });
  after(() => server.close());

  const check = (arbitrary, numRuns, predicate) =>
    fc.assert(fc.asyncProperty(arbitrary, predicate), { seed: SEED, numRuns });

  /** `sound`, with one or two of its fields, or of `names`, spoiled. */
  function spoiled(sound, names) {
    const name = fc.constantFrom(...Object.keys(sound), ...names);
    return fc
      .array(fc.tuple(name, value), { minLength: 1, maxLength: 2 })
      .map((entries) => Object.fromEntries([...Object.entries(sound), ...entries]));
  }

  function assertClear({ status, error, text }) {
    assert.ok(status < 500, text);
    if (status >= 400) assert.ok(error.code && error.message, text);
  }

  function soundBodyFor(path) {
    const { mom } = family;
    const instant = new Date(server.now()).toISOString();
    return (
      records[path.split("/")[1]] ??
      {
        "/auth/register": { email: mom.email, password: "short", displayName: "엄마" },
        "/sync": { deviceId: "phone", cursor: null, sentAt: instant, changes: [] },
        "/arrivals": { id: "a", academyId: records.academies.id, arrivedAt: instant },
        "/notifications/test": { id: "a", memberId: mom.member.id, type: "arrival" },
        "/school-days": { childId: records.children.id, from: "2027-03-01", to: "2027-03-05" },
        "/schools": { name: "초등" },
      }[path] ??
      {}
    );
  }

  test("spoiled bodies, ids and queries, on every route", async () => {
    const outsider = await signUp(server);
    for (const route of await listRoutes(server)) {
      const [method, pattern] = route.split(" ");
      if (pattern === "/auth/logout") continue;
      const collection = pattern.split("/")[1];
      const caller = collection === "families" ? outsider : family.mom;
      const names = Object.keys(recordSchemas[collection]?.shape ?? {});
      const fields = spoiled(
        soundBodyFor(pattern),
        names.length ? [...names, "deleted"] : CALL_FIELDS,
      );
      const ownId = method === "PATCH" ? [records[collection].id] : [];
      const id = fc.oneof(
        fc.constantFrom("%", "%00", "%E0%A4%A", "__proto__"),
        ...ownId.map(fc.constant),
      );

      await check(fc.tuple(id, fc.oneof(fields, fields, value)), 40, async ([pathId, body]) => {
        const path = pattern.replace(":id", pathId);
        if (method !== "GET") return assertClear(await caller.request(method, path, body));
        const pairs = Object.entries(body ?? {}).map(([name, given]) => [
          name,
          typeof given === "string" ? given : JSON.stringify(given),
        ]);
        return assertClear(await caller.request(method, `${path}?${new URLSearchParams(pairs)}`));
      });
    }
  });

  test("bodies that are not JSON, on every route", async () => {
    const deep = `{"name":${"[".repeat(100_000)}${"]".repeat(100_000)}}`;
    const routes = (await listRoutes(server)).filter((route) => !/^GET|logout/.test(route));
    for (const [method, pattern] of routes.map((route) => route.split(" "))) {
      for (const [body, headers] of [
        ['{"name": "민준'],
        [deep],
        ["{}", { "Content-Type": "application/json; charset=euc-kr" }],
        ["{}", { "Content-Encoding": "gzip" }],
        ["name=x", { "Content-Type": "application/x-www-form-urlencoded" }],
        ["--x\r\nbroken", { "Content-Type": "multipart/form-data; boundary=x" }],
      ]) {
        const response = await fetch(`${server.url}/api${pattern}`, {
          method,
          body,
          headers: {
            Authorization: `Bearer ${family.mom.token}`,
            "Content-Type": "application/json",
            ...headers,
          },
        });
        assertClear({ status: response.status, text: pattern, ...(await response.json()) });
      }
    }
  });

  test("spoiled changes from two phones each get their own result", async () => {
    const phones = [family.mom, family.dad].map((person) => createDevice(server, person));
    const { mom } = family;
    const targets = { ...records, family, members: mom.member, settings: mom.member };
    const change = fc.constantFrom(...Object.keys(targets)).chain((collection) => {
      const names = [...Object.keys(recordSchemas[collection].shape), "deleted"];
      const sound = spoiled({}, names).map((fields) => ({
        collection,
        id: targets[collection].id,
        fields,
      }));
      return fc.oneof(
        sound,
        sound,
        sound.chain((given) => spoiled(given, ["baseRev", "editedAt"])),
      );
    });

    let count = 0;
    const turn = fc.tuple(fc.nat(1), fc.array(change, { maxLength: 10, size: "max" }));
    await check(turn, 300, async ([who, given]) => {
      const changes = given.map((entry) => ({ ...entry, changeId: `change-${(count += 1)}` }));
      const { results } = await phones[who].sync(changes);
      assert.equal(results.length, changes.length);
      for (const { ok, error } of results) assert.ok(ok || (error.code && error.message));
    });
  });

  test("afterwards every record is valid, the jobs run and nothing has failed", async () => {
    const data = await server.context.families.read(family.id);
    for (const collection of FAMILY_COLLECTIONS) {
      for (const record of data[collection]) assert.ok(checkRecord(collection, record).ok);
    }
    await server.setTime("2027-03-11T07:00:00+09:00");
    assert.equal((await family.mom.request("GET", "/calendar.ics")).status, 200);
    assert.deepEqual(server.errors, []);
  });

  test("the log of all this holds no token, password, email or name", async () => {
    const { mom } = family;
    await mom.request("GET", `/children/김민준?name=김민준&token=${mom.token}`);
    await mom.request("GET", "/김민준");
    const log = decodeURI(server.logs.join("\n"));
    assert.match(log, /GET \/api\/children\/:id 404 notFound/);
    for (const secret of [mom.token, PASSWORD, mom.email, "민준"]) assert.ok(!log.includes(secret));
  });
});
