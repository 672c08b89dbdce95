import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { createMask, plannerFor, sharedSchedule, weekOf } from "../src/index.js";
import { familyWith, NOW, TODAY, weekly } from "./support/everydayFamily.js";

const SCHOOL = { schoolName: "서울한빛초등학교", schoolCode: "1", grade: 3, classNo: 2 };

for (const [name, text, expected] of [
  ["김민준", "민준이 수학", "Child 1 수학"],
  ["김민준", "김민준 영어", "Child 1 영어"],
  ["김민준", "김 민준 영어", "Child 1 영어"],
  ["김민준", "민준이랑 수영(준이 가방)", "Child 1랑 수영(Child 1 가방)"],
  ["김민준", "민준엄마", "Child 1엄마"],
  ["김민준", "민준이 수학".normalize("NFD"), "Child 1 수학"],
  ["김민준", "수준이 높은 반 준비", "수준이 높은 반 준비"],
  ["김 민준", "민준이 수학", "Child 1 수학"],
  ["민준", "김민준 수학", "Child 1 수학"],
  ["민준이", "민준 수학", "Child 1 수학"],
  ["이서아", "서아 이야기 교실", "Child 1 이야기 교실"],
  ["남궁민수", "민수 축구", "Child 1 축구"],
  ["김솔", "솔이 미술, 솔 픽업, 솔루션", "Child 1 미술, Child 1 픽업, 솔루션"],
  ["김솔", "솔이수학", "Child 1수학"],
  ["김솔이", "우리솔이 수학", "우리Child 1 수학"],
  ["Min-jun Kim", "MINJUN's piano, min jun", "Child 1's piano, Child 1"],
  ["Ann", "Ann planning", "Child 1 planning"],
  ["Ann", "Ann수학", "Child 1수학"],
  ["민준(첫째)", "민준이 수학", "Child 1 수학"],
  ["敏俊", "敏俊 수학", "Child 1 수학"],
  ["김민준", "한빛초 3학년 2반 픽업", "School 픽업"],
  ["김민준", "서울한빛초등학교 3-2반 모임", "School 모임"],
  ["김민준", "새봄중학교 설명회", "School 설명회"],
]) {
  test(`for ${name}, "${text}" is shared as "${expected}"`, () => {
    assert.equal(createMask([{ name, ...SCHOOL }], "en")(text), expected);
  });
}

test("siblings with like names keep their own numbers", () => {
  const mask = createMask([{ name: "김민준" }, { name: "김서준" }], "ko");
  assert.equal(mask("서준이, 민준이"), "아이 2, 아이 1");
});

test("no Korean given name survives, whatever surrounds it", () => {
  const syllable = fc
    .integer({ min: 0xac00, max: 0xd7a3 })
    .map((code) => String.fromCharCode(code));
  const text = fc.string({ unit: fc.oneof(syllable, fc.constantFrom(..." 이(.*$1a")) });
  const check = (surname, first, second, before, after) => {
    const mask = createMask([{ name: surname + first + second }], "en");
    assert.ok(!mask(before + first + second + after).includes(first + second));
  };
  fc.assert(fc.property(syllable, syllable, syllable, text, text, check), {
    seed: 7,
    numRuns: 500,
  });
});

test("a masked week holds no name, school or class, even a sibling's who is left out", () => {
  const data = familyWith({
    academies: [{ id: "keys", name: "서연이네 공부방" }],
    events: [
      weekly("math", [1], "16:00", "17:00", { title: "민준이 수학", academyId: "keys" }),
      weekly("ride", [1], "17:00", "17:20", { kind: "ride", driverMemberId: "mom" }),
      weekly("ballet", [2], "16:00", "17:00", { childId: "seoyeon" }),
    ],
  });
  Object.assign(data.children[0], SCHOOL);
  data.members[0].displayName = "민준맘";
  const options = { childIds: ["minjun"], dates: weekOf(TODAY), language: "en" };
  const shared = (masked) =>
    JSON.stringify(sharedSchedule(data, plannerFor(data, NOW), { ...options, masked }));

  assert.doesNotMatch(shared(true), /민준|서연|한빛|ballet/);
  assert.match(shared(true), /Child 1 수학.*Child 2네 공부방.*Child 1맘/);
  assert.match(shared(false), /김민준.*서울한빛초등학교.*민준이 수학/);
});
