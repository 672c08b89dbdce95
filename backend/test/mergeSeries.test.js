// Two parents' offline edits to one class, where they land in different records.
import assert from "node:assert/strict";
import test from "node:test";
import { createPlanner, deleteSeries, endSeries } from "#core";
import { after, editOf } from "../../core/test/support/families.js";
import { startFamily } from "./phones/phone.js";
import { exceptionOn, from, testConflict } from "./support/conflicts.js";

const lostIn = (notices) => notices.map(({ params }) => params.lost);

testConflict(
  "a cancelled day stays cancelled under a new segment",
  {
    momEdits: from("2027-03-15", { start: "14:00" }),
    dadEdits: exceptionOn("2027-03-22", { cancelled: true }),
  },
  ({ on }) => {
    assert.deepEqual(["2027-03-15", "2027-03-22"].map(on), [
      "피아노 14:00 on",
      "피아노 14:00 cancelled",
    ]);
  },
);

testConflict(
  "an edit to all reaches a segment that it had not seen",
  {
    momEdits: from("2027-03-22", { start: "14:00" }),
    dadEdits: (data) =>
      editOf(data, "piano", "2027-03-15", "all", { title: "첼로", start: "15:30" }),
  },
  ({ on, momLost, dadLost }) => {
    assert.deepEqual(["2027-03-15", "2027-03-22"].map(on), ["첼로 15:30 on", "첼로 15:30 on"]);
    assert.deepEqual([momLost.map(({ params }) => params.lost.start), dadLost], [["14:00"], []]);
  },
);

testConflict(
  "two edits from different days both hold after the second",
  {
    momEdits: from("2027-03-29", { start: "14:00" }),
    dadEdits: from("2027-03-15", { title: "첼로" }),
  },
  ({ on }) => {
    assert.deepEqual(["2027-03-08", "2027-03-22", "2027-03-29"].map(on), [
      "피아노 15:00 on",
      "첼로 15:00 on",
      "첼로 14:00 on",
    ]);
  },
);

testConflict(
  "an edit to one day does not spread into a later segment",
  {
    momEdits: from("2027-03-29", { start: "14:00" }),
    dadEdits: (data) =>
      editOf(data, "piano", "2027-03-15", "between", { title: "연주회" }, { to: "2027-03-15" }),
  },
  ({ on }) => {
    assert.deepEqual(["2027-03-15", "2027-03-22", "2027-03-29"].map(on), [
      "연주회 15:00 on",
      "피아노 15:00 on",
      "피아노 14:00 on",
    ]);
  },
);

testConflict(
  "a series that was ended does not resume in a segment made offline",
  {
    momEdits: from("2027-03-29", { start: "14:00" }),
    dadEdits: (data) => endSeries(data, "piano", "2027-03-22"),
  },
  ({ on, momLost, dadLost }) => {
    assert.deepEqual(["2027-03-15", "2027-03-29"].map(on), ["피아노 15:00 on", undefined]);
    assert.deepEqual([momLost.length, dadLost.length], [1, 0]);
  },
);

testConflict(
  "different fields from the same day both hold",
  {
    momEdits: from("2027-03-22", { start: "14:00" }),
    dadEdits: from("2027-03-22", { title: "첼로" }),
  },
  ({ on, momLost, dadLost }) => {
    assert.deepEqual([on("2027-03-29"), momLost, dadLost], ["첼로 14:00 on", [], []]);
  },
);

testConflict(
  "a segment made offline does not start a class before its new first day",
  {
    momEdits: from("2027-03-15", { start: "14:00" }),
    dadEdits: (data) => editOf(data, "piano", "2027-03-15", "all", { startsOn: "2027-03-29" }),
  },
  ({ on, momLost, dadLost }) => {
    assert.deepEqual(["2027-03-22", "2027-03-29"].map(on), [undefined, "피아노 15:00 on"]);
    assert.deepEqual([lostIn(momLost), dadLost], [[{ start: "14:00", end: "16:00" }], []]);
  },
);

testConflict(
  "a change to a day whose class was moved away is told",
  {
    momEdits: exceptionOn("2027-03-15", { memo: "악보" }),
    dadEdits: (data) => editOf(data, "piano", "2027-03-15", "day", { date: "2027-03-17" }),
  },
  ({ on, momLost, dadLost }) => {
    assert.deepEqual(
      [on("2027-03-17"), lostIn(momLost), dadLost],
      ["피아노 15:00 on", [{ memo: "악보" }], []],
    );
  },
);

testConflict(
  "an edit written to several segments of a deleted class is told once",
  {
    momEdits(data) {
      const week = editOf(
        data,
        "piano",
        "2027-03-22",
        "between",
        { memo: "악보" },
        { to: "2027-03-28" },
      );
      return [...week, ...from("2027-03-15", { memo: "간식" })(after(data, week))];
    },
    dadEdits: (data) => deleteSeries(data, "piano"),
  },
  ({ momLost }) => {
    assert.deepEqual(
      momLost.map(({ body }) => body),
      [
        "피아노 · 3월 15일 (월): 아빠 님이 피아노 기록을 삭제해서 내가 바꾼 내용은 반영되지 않았어요 (메모 간식)",
      ],
    );
  },
);

test("undoing an edit from a day leaves the other parent's edit from that day", async (t) => {
  const { mom, dad } = await startFamily(t);
  const undo = mom.client.edit(from("2027-03-22", { end: "17:00" })(mom.data()));
  dad.client.edit(from("2027-03-22", { title: "첼로" })(dad.data()));
  for (const phone of [mom, dad, mom]) await phone.sync();
  mom.client.edit(undo);
  for (const phone of [mom, dad]) await phone.sync();
  const { title, end } = createPlanner(dad.data()).item("piano", "2027-03-29");
  assert.deepEqual([title, end], ["첼로", "16:00"]);
});
