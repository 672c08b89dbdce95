import assert from "node:assert/strict";
import test from "node:test";
import { exceptionOn, testConflict } from "./support/conflicts.js";
import { noticesOf, setUpTwoPhones } from "./support/index.js";

const HOUR_MS = 3_600_000;

testConflict(
  "edits to different fields both stand",
  { momEdits: { title: "바이올린" }, dadEdits: { start: "14:00" } },
  ({ piano, momLost, dadLost }) => {
    assert.deepEqual([piano.title, piano.start, momLost, dadLost], ["바이올린", "14:00", [], []]);
  },
);

for (const dadClockErrorMs of [0, -HOUR_MS, HOUR_MS]) {
  testConflict(
    `the later edit wins and the loser is told, with a clock ${dadClockErrorMs / HOUR_MS} h off`,
    { momEdits: { title: "바이올린" }, dadEdits: { title: "첼로" }, dadClockErrorMs },
    ({ piano, momLost, dadLost }) => {
      assert.deepEqual([piano.title, momLost.length, dadLost], ["첼로", 1, []]);
      assert.match(momLost[0].body, /^첼로: 아빠 .*\(제목 바이올린\)$/);
    },
  );
}

testConflict(
  "start and end win as one, even when a change names only one",
  { momEdits: { start: "17:00", end: "18:00" }, dadEdits: { end: "15:45" } },
  ({ piano, momLost }) => {
    assert.deepEqual([piano.start, piano.end], ["15:00", "15:45"]);
    assert.match(momLost[0].body, /시작 17:00, 종료 18:00/);
  },
);

testConflict(
  "an edit does not bring back a deleted record",
  { momEdits: { deleted: true }, dadEdits: { title: "첼로" } },
  ({ piano, momLost, dadLost }) => {
    assert.deepEqual([piano.deleted, momLost, dadLost[0].params.deleted], [true, [], true]);
  },
);

testConflict(
  "two people who mark the same thing done lose nothing",
  {
    momEdits: exceptionOn("2027-03-15", { doneAt: "2027-03-15T06:00:00Z" }),
    dadEdits: exceptionOn("2027-03-15", { doneAt: "2027-03-15T06:01:00Z" }),
  },
  ({ momPhone, momLost, dadLost }) => {
    assert.deepEqual([momPhone.list("exceptions").length, momLost, dadLost], [1, [], []]);
  },
);

test("an edit that would make the merged record invalid is refused", async (t) => {
  const { momPhone, dadPhone } = await setUpTwoPhones(t);
  await momPhone.save("events", "piano", { start: "15:50" });
  await dadPhone.sync();
  const { error } = await dadPhone.save("events", "piano", { end: "15:40" });
  assert.equal(error.reason, "endNotAfterStart");
  assert.equal(dadPhone.get("events", "piano").end, "16:00");
});

test("a change beats what it had seen, whatever its clock says", async (t) => {
  const { mom, momPhone, dadPhone } = await setUpTwoPhones(t);
  await momPhone.save("events", "piano", { title: "바이올린" });
  await dadPhone.sync();
  const change = dadPhone.edit("events", "piano", { title: "첼로" });
  await dadPhone.sync([{ ...change, editedAt: "2020-01-01T00:00:00Z" }]);
  assert.equal(dadPhone.get("events", "piano").title, "첼로");
  assert.deepEqual(await noticesOf(mom, "lostEdit"), []);
});

test("an edit dated in the future counts as made now", async (t) => {
  const { momPhone, dadPhone, later } = await setUpTwoPhones(t);
  const change = dadPhone.edit("events", "piano", { title: "첼로" });
  await dadPhone.sync([{ ...change, editedAt: "2030-01-01T00:00:00Z" }]);
  await later();
  await momPhone.save("events", "piano", { title: "바이올린" });
  assert.equal(momPhone.get("events", "piano").title, "바이올린");
});

test("a phone that loses a field and wins it back is not told that it lost", async (t) => {
  const { mom, dad, momPhone, dadPhone, later } = await setUpTwoPhones(t);
  dadPhone.edit("events", "piano", { title: "첼" });
  await later();
  await momPhone.save("events", "piano", { title: "바이올린" });
  await later();
  await dadPhone.save("events", "piano", { title: "첼로" });
  assert.equal(dadPhone.get("events", "piano").title, "첼로");
  assert.equal((await noticesOf(mom, "lostEdit")).length, 1);
  assert.deepEqual(await noticesOf(dad, "lostEdit"), []);
});
