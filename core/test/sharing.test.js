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
  ["김민준", "3-2 공개수업", "공개수업"],
  ["김민준", "공개수업(3-2)", "공개수업"],
  ["김민준", "한빛초3-2 모임", "School 모임"],
  ["김민준", "Class 3-2 party", "party"],
  ["김민준", "3학년 2반에서 생일파티", "생일파티"],
  ["김민준", "2반친구 생일", "친구 생일"],
  ["김민준", "한빛 돌봄교실", "School 돌봄교실"],
  ["김민준", "한빛방과후, 한빛에서 픽업", "School방과후, School에서 픽업"],
  ["김민준", "햇살유치원 데려다주기", "Kindergarten 데려다주기"],
  ["김민준", "햇살 어린이집에서 픽업", "Daycare에서 픽업"],
  ["김민준", "민준이 유치원 픽업", "Child 1 유치원 픽업"],
  ["김솔", "솔한테 전달", "Child 1한테 전달"],
  ["김솔", "솔에게는 비밀, 솔과 솔맘", "Child 1에게는 비밀, Child 1과 Child 1맘"],
  ["김솔", "솔픽업", "Child 1픽업"],
  ["김민준", "준이한테 전달", "Child 1한테 전달"],
  ["김솔", "솔과의 약속, 솔치과, 솔네집", "Child 1과의 약속, Child 1치과, Child 1네집"],
  ["김민준", "민\u200b준 수학", "Child 1 수학"],
  ["김민준", "한빛초등 앞", "School 앞"],
]) {
  test(`for ${name}, "${text}" is shared as "${expected}"`, () => {
    assert.equal(createMask([{ name, ...SCHOOL }], "en")(text), expected);
  });
}

for (const [name, text] of [
  ["김민준", "수학 4-1 복습, 13-20쪽, 2027-03-2"],
  ["김민준", "3학년 심화반, 4시 반 기초반"],
  ["김민준", "영어유치원 설명회, 유치원 픽업"],
  ["김솔", "솔방울 공예, 칫솔 챙기기"],
  ["김별", "교재비 별도"],
  ["이서아", "아이 간식"],
  ["서아", "아이스하키"],
  ["지후", "수업 후 픽업"],
]) {
  test(`for ${name}, "${text}" is left alone`, () => {
    assert.equal(createMask([{ name, ...SCHOOL }], "en")(text), text);
  });
}

test("a class with a name is masked however it was entered", () => {
  for (const classNo of ["해님", "해님반"]) {
    const mask = createMask([{ name: "김솔", classNo }], "ko");
    assert.equal(mask("해님반 참관수업"), "참관수업");
    assert.equal(mask("해님 반에서 해님 그리기"), "해님 그리기");
  }
});

test("a school that is named like an activity does not hide the activity", () => {
  const mask = createMask([{ name: "김솔", schoolName: "수영초등학교" }], "ko");
  assert.equal(mask("수영초 끝나고 수영, 수영 돌봄"), "학교 끝나고 수영, 학교 돌봄");
});

for (const [schoolName, ...forms] of [
  ["서울교육대학교부설초등학교", "교대부초", "서울교대부설초"],
  ["경북대학교사범대학부설초등학교", "사대부초"],
  ["대원외국어고등학교", "대원외고"],
  ["대원국제중학교", "대원중"],
  ["한국우진학교", "우진학교"],
  ["한빛초등학교금산분교장", "한빛초", "금산분교"],
]) {
  test(`${schoolName} is also ${forms.join(" and ")}`, () => {
    const mask = createMask([{ name: "김솔", schoolName }], "en");
    for (const form of forms)
      assert.equal(mask(`${form}에서 기초 수업 중`), "School에서 기초 수업 중");
  });
}

test("an academy that is named like the school keeps its name, unless it is the school's", () => {
  const academies = ["한빛 수학", "한빛 돌봄교실", "한빛초 앞 공부방"].map((name) => ({ name }));
  const mask = createMask([{ name: "김솔", ...SCHOOL }], "en", { academies });
  assert.deepEqual([...academies.map(({ name }) => name), "한빛수학 픽업", "한빛 픽업"].map(mask), [
    "한빛 수학",
    "School 돌봄교실",
    "School 앞 공부방",
    "한빛수학 픽업",
    "School 픽업",
  ]);
});

test("a kindergarten and its class are learnt from the family's events", () => {
  const atSchool = (childId, title) =>
    weekly(title, [1, 2, 3, 4, 5], "09:00", "14:00", { kind: "school", childId, title });
  const events = [atSchool("sol", "햇살유치원 달님반"), atSchool("sol", "리틀 베어")];
  events.push({ id: "later", seriesId: "리틀 베어", startsOn: TODAY, end: "15:00" });
  events.push(
    atSchool("sol", "아이사랑 어린이집 등원"),
    { id: "sports", kind: "school", childId: "sol", title: "운동회", date: TODAY },
    { id: "party", kind: "other", childId: "sol", title: "꽃잎반에서 부모동반 파티", date: TODAY },
  );
  const mask = createMask([{ id: "sol", name: "김솔" }], "en", { events });
  assert.equal(mask("아이사랑 꽃잎반 부모동반 운동회"), "Daycare 부모동반 운동회");
  assert.equal(mask("햇살 달님반 소풍"), "Kindergarten 소풍");
  assert.equal(mask("리틀베어 픽업"), "School 픽업");
});

test("a row names its child once, tells care from a club, and has no memo", () => {
  const data = familyWith({
    events: [
      weekly("care", [3], "13:00", "14:00", { kind: "school", title: "한빛 돌봄교실" }),
      weekly("club", [3], "14:00", "15:00", { kind: "school", title: "바둑부" }),
      weekly("piano", [3], "16:00", "17:00", { title: "민준이 피아노", memo: "현관 1234" }),
      weekly("swim", [3], "18:00", "19:00", { title: "서연이랑 수영" }),
    ],
  });
  Object.assign(data.children[0], SCHOOL);
  const options = { childIds: ["minjun"], dates: [TODAY], masked: true, language: "en" };
  const [{ rows }] = sharedSchedule(data, plannerFor(data, NOW), options).days;
  assert.deepEqual(
    rows.map(({ before, child, after }) => before + child.name + after),
    ["School", "School 돌봄교실", "바둑부", "피아노", "Child 2랑 수영"].map(
      (text) => `Child 1 ${text}`,
    ),
  );
  assert.doesNotMatch(JSON.stringify(rows), /1234/);
});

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
  assert.match(shared(true), / 수학.*Child 2네 공부방.*Child 1맘/);
  assert.match(shared(false), /김민준.*서울한빛초등학교.*민준이 수학/);
});
