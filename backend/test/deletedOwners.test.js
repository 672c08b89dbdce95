import assert from "node:assert/strict";
import test from "node:test";
import { deleteChild } from "#core";
import {
  createDevice,
  createFamily,
  noticesOf,
  ride,
  startTestServer,
  weeklyClass,
} from "./support/index.js";

/** Both phones have synced a child with a class at an academy. */
async function setUp(t) {
  const server = await startTestServer(t);
  const { id, mom, dad } = await createFamily(server);
  const child = await mom.post("/children", { name: "민준" });
  const academy = await mom.post("/academies", { name: "소리샘", monthlyFee: 150_000 });
  const lesson = await mom.post(
    "/events",
    weeklyClass(child, { title: "피아노", academyId: academy.id }),
  );
  const [hers, his] = [createDevice(server, mom), createDevice(server, dad)];
  await Promise.all([hers.sync(), his.sync()]);
  const told = async (person) => (await noticesOf(person, "lostEdit")).map(({ body }) => body);
  const data = () => server.context.families.read(id);
  return { server, mom, dad, hers, his, child, academy, lesson, told, data };
}

const CASES = {
  "an exam for a child": ({ child }) => ({
    owner: ["children", child.id],
    added: ["exams", "quiz", { childId: child.id, title: "받아쓰기", date: "2027-03-12" }],
    words: /엄마 님이 민준 기록을 삭제.*제목 받아쓰기.*날짜 3월 12일/,
  }),
  "a ride for a class": ({ child, dad, lesson }) => ({
    owner: ["events", lesson.id],
    added: ["events", "pickup", ride(child, dad, "16:00", "16:20", { forEventId: lesson.id })],
    words: /피아노 기록을 삭제.*시작 16:00.*운전자 아빠/,
  }),
  "a day's time for a child's class": ({ child, lesson }) => ({
    owner: ["children", child.id],
    added: ["exceptions", `${lesson.id}:2027-03-15`, { start: "17:00", end: "18:00" }],
    words: /피아노.*3월 15일.*시작 17:00, 종료 18:00/,
  }),
  "a payment to an academy": ({ academy }) => ({
    owner: ["academies", academy.id],
    added: [
      "payments",
      `${academy.id}:2027-03`,
      {
        academyId: academy.id,
        periodMonth: "2027-03",
        amount: 150_000,
        paidAt: "2027-03-10T05:00:00Z",
      },
    ],
    words: /소리샘.*납부 달 2027-03, 금액 150,000원, 납부 예/,
  }),
};

for (const [name, caseFor] of Object.entries(CASES)) {
  for (const order of ["before", "after"]) {
    test(`${name} that syncs ${order} the owner's deletion goes with it, and is told`, async (t) => {
      const world = await setUp(t);
      const { mom, dad, hers, his, told } = world;
      const { owner, added, words } = caseFor(world);
      const stored = async () => (await mom.get(`/${added[0]}`)).some(({ id }) => id === added[1]);
      hers.edit(...owner, { deleted: true });
      his.edit(...added);
      for (const phone of order === "before" ? [his, hers] : [hers, his]) await phone.sync();

      assert.equal(await stored(), false);
      const [notice, ...others] = await told(dad);
      assert.match(notice, words);
      assert.deepEqual([others, await told(mom)], [[], []]);

      await hers.save(...owner, { deleted: false });
      assert.equal(await stored(), true, "Undo brings it back");
    });
  }
}

test("what the deleting parent had seen goes without a notice", async (t) => {
  const { mom, dad, child, lesson, told, data } = await setUp(t);
  await dad.post("/events", ride(child, dad, "16:00", "16:20", { forEventId: lesson.id }));
  await dad.post("/exceptions", { eventId: lesson.id, date: "2027-03-15", cancelled: true });
  await mom.delete(`/children/${child.id}`);
  const { events, exceptions } = await data();
  assert.deepEqual([events, exceptions, await told(dad)], [[], [], []]);
});

test("a class that passed to a sibling outlives its first child", async (t) => {
  const { mom, hers, child, lesson, data } = await setUp(t);
  const sibling = await mom.post("/children", { name: "서연" });
  const segment = { ...weeklyClass(sibling), seriesId: lesson.id, startsOn: "2027-04-01" };
  await mom.post("/events", segment);
  for (const { collection, id, fields } of deleteChild(await data(), child.id)) {
    hers.edit(collection, id, fields);
  }
  await hers.sync();
  assert.equal((await data()).events.length, 2);
});

test("a class handed from a day on to a child who was deleted meanwhile is told", async (t) => {
  const { mom, dad, hers, his, lesson, told } = await setUp(t);
  const sibling = await mom.post("/children", { name: "서연" });
  await his.sync();
  await hers.save("children", sibling.id, { deleted: true });
  const segment = { seriesId: lesson.id, startsOn: "2027-04-05", childId: sibling.id };
  await his.save("events", `${lesson.id}@2027-04-05`, segment);
  assert.match((await told(dad)).join(), /^피아노 · 4월 5일.*서연 기록을 삭제.*\(아이 서연\)$/);
});

test("a second change to a day is told when its class was deleted in between", async (t) => {
  const { dad, hers, his, lesson, server } = await setUp(t);
  const dayId = `${lesson.id}:2027-03-15`;
  await his.save("exceptions", dayId, { memo: "악보" });
  await hers.sync();
  his.edit("exceptions", dayId, { title: "연주회" });
  await server.setTime(server.now() + 60_000);
  await hers.save("events", lesson.id, { deleted: true });
  await his.sync();
  const notices = await noticesOf(dad, "lostEdit");
  assert.deepEqual(
    notices.map(({ params }) => params.lost),
    [{ title: "연주회" }],
  );
});

test("a lost edit names its field and value, and not what still shows", async (t) => {
  const { dad, hers, his, lesson, told } = await setUp(t);
  await his.save("events", lesson.id, { end: "17:30" });
  await hers.save("events", lesson.id, { end: "18:00" });
  assert.deepEqual(await told(dad), [
    "피아노: 엄마 님이 나중에 고쳐서 내가 바꾼 내용은 반영되지 않았어요 (종료 17:30)",
  ]);
  assert.equal((await noticesOf(dad, "lostEdit"))[0].params.eventId, lesson.id);
});
