import assert from "node:assert/strict";
import { test } from "node:test";
import { addGuardian, createFamily, noticesOf, startTestServer } from "./support/index.js";

const DATE = "2027-03-10";
const at = (time) => `${DATE}T${time}:00+09:00`;

async function setUp(t) {
  const server = await startTestServer(t, { time: at("16:05") });
  const family = await createFamily(server, { plus: true });
  const guardian = await addGuardian(server, family);
  const rides = [];
  for (const name of ["서연", "하준"]) {
    const { id: childId } = await family.mom.post("/children", { name });
    const hours = { weekdays: [3], start: "16:00", end: "16:15", tripId: "car" };
    const driver = { driverMemberId: guardian.member.id };
    const fields = { childId, kind: "ride", title: "유치원 하원", ...hours, ...driver };
    rides.push(await family.mom.post("/events", fields));
  }
  const mark = (person, doneAt) =>
    person.save(
      rides.map(({ id: eventId }) => ({
        collection: "exceptions",
        id: `${eventId}:${DATE}`,
        fields: { eventId, date: DATE, doneAt },
      })),
    );
  return { server, ...family, guardian, rides, mark };
}

test("both parents hear once of the car that a guardian marked done", async (t) => {
  const { mom, dad, guardian, rides, mark } = await setUp(t);
  await mark(guardian, at("16:04"));
  await mark(dad, at("16:05"));
  for (const parent of [mom, dad]) {
    const notices = await noticesOf(parent, "done");
    assert.deepEqual(
      notices.map(({ body, quiet, params }) => [body, quiet, params.rideId]),
      [["할머니, 16:04에 유치원 하원 (서연, 하준) 완료했어요", false, rides[0].id]],
    );
  }
  assert.deepEqual(await noticesOf(guardian, "done"), []);
});

test("undoing withdraws the notice, and marking again tells again", async (t) => {
  const { mom, dad, mark } = await setUp(t);
  for (const doneAt of [at("16:03"), null, at("16:05")]) await mark(dad, doneAt);
  const withdrawn = (await noticesOf(mom, "done")).map((notice) => Boolean(notice.withdrawn));
  assert.deepEqual(withdrawn.sort(), [false, true]);
  assert.deepEqual(await noticesOf(dad, "done"), []);
});

test("a mark that is sent the next morning gives its date, with no banner", async (t) => {
  const { server, mom, guardian, mark } = await setUp(t);
  await server.setTime("2027-03-11T08:00:00+09:00");
  await mark(guardian, at("16:04"));
  const [{ body, quiet }] = await noticesOf(mom, "done");
  assert.match(body, /3월 10일 16:04/);
  assert.equal(quiet, true);
});
