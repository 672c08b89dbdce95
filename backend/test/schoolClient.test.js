import assert from "node:assert/strict";
import { test } from "node:test";
import { inspect } from "node:util";
import { createPlanner, instantOf } from "#core";
import { createNeisClient } from "../src/services/school/neisClient.js";
import { fetchSchoolDays, searchSchools } from "../src/services/school/neisQueries.js";
import {
  API_KEY,
  SCHOOL,
  lessonRows,
  resultReply,
  rowsReply,
  schoolRow,
  startSchoolService,
} from "./support/schoolService.js";

const CHILD = { ...SCHOOL, grade: 2, classNo: 3 };
const WEDNESDAY = { from: "2027-03-10", to: "2027-03-10" };
const YMD = "20270310";

async function connect(t, tables, now = Date.now) {
  const service = await startSchoolService(t, tables);
  const options = { baseUrl: service.url, apiKey: API_KEY, now, retryDelaysMs: [0, 0] };
  const client = createNeisClient(options);
  const day = async (child) =>
    (await fetchSchoolDays(client, { ...CHILD, ...child }, WEDNESDAY))[0];
  return { service, client, day };
}

const subjectsOf = (day) => day.periods.map(({ subject }) => subject);
const calendarRow = (EVENT_NM, SBTR_DD_SC_NM, fields) => ({
  AA_YMD: YMD,
  EVENT_NM,
  SBTR_DD_SC_NM,
  TW_GRADE_EVENT_YN: "Y",
  ...fields,
});

test("a timetable is asked for by dates, with no school year or term", async (t) => {
  const { service, day } = await connect(t, { elsTimetable: lessonRows(YMD, ["국어"]) });
  await day();
  assert.deepEqual(
    service.requests.find(({ endpoint }) => endpoint === "elsTimetable"),
    {
      endpoint: "elsTimetable",
      KEY: API_KEY,
      Type: "json",
      pIndex: "1",
      pSize: "1000",
      ATPT_OFCDC_SC_CODE: "B10",
      SD_SCHUL_CODE: "7000001",
      TI_FROM_YMD: YMD,
      TI_TO_YMD: YMD,
      GRADE: "2",
      CLASS_NM: "3",
    },
  );
});

test("pages are read until the total is reached", async (t) => {
  const rows = Array.from({ length: 2001 }, (_, index) => ({ index }));
  const { service, client } = await connect(t, { hisTimetable: rows });
  assert.deepEqual(await client.allRows("hisTimetable", {}), rows);
  assert.equal(service.requests.length, 3);

  service.answer = ({ pIndex }) => (pIndex > 1 ? resultReply("INFO-200") : undefined);
  await assert.rejects(client.allRows("hisTimetable", {}), { code: "INCOMPLETE" });
});

for (const [code, attempts] of [
  ...["INFO-100", "INFO-300"].map((code) => [code, 1]),
  ...[290, 300, 310, 333, 336, 337].map((number) => [`ERROR-${number}`, 1]),
  ...[500, 600, 601].map((number) => [`ERROR-${number}`, 3]),
]) {
  test(`${code} is a failure after ${attempts} attempt(s)`, async (t) => {
    const { service, client } = await connect(t);
    service.answer = () => resultReply(code);
    await assert.rejects(client.allRows("schoolInfo", {}), { code });
    assert.equal(service.requests.length, attempts);
  });
}

test("INFO-100 with rows is a success, and a passing fault is retried", async (t) => {
  const { service, client } = await connect(t);
  service.answer = (request) => {
    if (service.requests.length === 1) return resultReply("ERROR-600");
    const reply = rowsReply(request, [schoolRow()]);
    reply.schoolInfo[0].head[1] = resultReply("INFO-100");
    return reply;
  };
  assert.deepEqual(await client.allRows("schoolInfo", {}), [schoolRow()]);
});

test("after the daily cap nothing is asked until Korean midnight", async (t) => {
  let now = instantOf("2027-03-10", "23:59");
  const { service, client } = await connect(t, {}, () => now);
  service.answer = () => resultReply("ERROR-337");
  await assert.rejects(client.allRows("schoolInfo", {}));
  service.answer = () => {};
  await assert.rejects(client.allRows("schoolInfo", {}), { code: "ERROR-337" });
  assert.equal(service.requests.length, 1);
  now += 60_000;
  assert.equal((await client.allRows("schoolInfo", {})).length, 1);
});

test("an outage is a failure whose error does not hold the key", async (t) => {
  const { service, client } = await connect(t);
  const outages = [
    (request) => `<html>No route for KEY=${request.KEY}</html>`,
    (request) => resultReply(request.KEY),
    () => "null",
    () => ({ schoolInfo: [null, 7] }),
    (request, res) => void res.destroy(),
  ];
  for (const answer of outages) {
    service.answer = answer;
    const error = await client.allRows("schoolInfo", {}).catch((failure) => failure);
    assert.match(error.code, /^UN(READABLE|REACHABLE)$/);
    assert.ok(!inspect(error).includes(API_KEY));
  }
});

test("each kind of school is read from its own timetable", async (t) => {
  const tables = Object.fromEntries(
    ["els", "mis", "his", "sps"].map((level) => [`${level}Timetable`, lessonRows(YMD, [level])]),
  );
  const { service, day } = await connect(t, tables);
  const levels = { 초등학교: "els", 중학교: "mis", 고등학교: "his", 특수학교: "sps" };
  Object.assign(levels, {
    "각종학교(초)": "els",
    방송통신중학교: "mis",
    "평생학교(고)-3년6학기": "his",
  });
  for (const [schoolKind, level] of Object.entries(levels)) {
    assert.deepEqual(subjectsOf(await day({ schoolKind })), [level]);
  }
  service.tables = { hisTimetable: tables.hisTimetable };
  assert.deepEqual(subjectsOf(await day({ schoolKind: "각종학교(중)" })), ["his"]);
});

test("a class may be written 03, or be a word", async (t) => {
  const elsTimetable = ({ CLASS_NM }) =>
    ["03", "믿음"].includes(CLASS_NM) ? lessonRows(YMD, [CLASS_NM]) : [];
  const { day } = await connect(t, { elsTimetable });
  assert.deepEqual(subjectsOf(await day({ classNo: 3 })), ["03"]);
  assert.deepEqual(subjectsOf(await day({ classNo: "믿음" })), ["믿음"]);
});

test("subjects lose their marks, and a period is listed once", async (t) => {
  const elsTimetable = [
    ...lessonRows(YMD, ["-국어", "[보강]* 조색", null, "영어(2)"]),
    ...lessonRows(YMD, ["국어", "배색"]),
  ];
  const { day } = await connect(t, { elsTimetable });
  assert.deepEqual(subjectsOf(await day()), ["국어", "조색 / 배색", "", "영어(2)"]);
});

test("classes that share a number are told apart by department", async (t) => {
  const hisTimetable = [
    ...lessonRows(YMD, ["회로"], { DDDEP_NM: "전자과" }),
    ...lessonRows(YMD, ["제도", "측량"], { DDDEP_NM: "건축과" }),
  ];
  const { day } = await connect(t, { hisTimetable });
  assert.deepEqual((await day({ schoolKind: "고등학교" })).departments, ["건축과", "전자과"]);
  assert.deepEqual(subjectsOf(await day({ schoolKind: "고등학교", department: "전자과" })), [
    "회로",
  ]);
});

test("the calendar decides a day off, for the child's own grade", async (t) => {
  const { service, day } = await connect(t, { elsTimetable: lessonRows(YMD, ["추석", "추석"]) });
  assert.equal((await day()).state, "open");

  service.tables.SchoolSchedule = [calendarRow("추석", "공휴일"), calendarRow("추석", "공휴일")];
  const { state, periods, calendarItems } = await day();
  assert.deepEqual([state, periods, calendarItems], ["closed", [], ["추석"]]);

  service.tables.SchoolSchedule = [calendarRow("졸업 휴업", "휴업일", { TW_GRADE_EVENT_YN: "N" })];
  assert.equal((await day()).state, "open");
});

test("dishes lose allergen numbers in every form, and keep the rest of their name", async (t) => {
  const dishes = [
    "국 (5.6.)",
    "오이피클9.13.",
    "돈가스(1,2,5)&소스",
    "@비타500",
    "김치(1)",
    "우유 (2) ",
  ];
  const mealServiceDietInfo = [
    { MLSV_YMD: YMD, MMEAL_SC_CODE: "2", DDISH_NM: dishes.join("<br/>") },
  ];
  const { day } = await connect(t, { mealServiceDietInfo });
  assert.deepEqual((await day()).meals, [
    "국",
    "오이피클",
    "돈가스&소스",
    "비타500",
    "김치(1)",
    "우유",
  ]);
});

test("only the school list can say that a school is not found", async (t) => {
  const { service, day } = await connect(t);
  const empty = await day();
  assert.deepEqual([empty.state, empty.schoolNotFound], ["unknown", false]);
  service.tables.schoolInfo = [];
  assert.equal((await day()).schoolNotFound, true);
});

test("a search knows short forms, keeps namesakes apart and puts the closest first", async (t) => {
  const rows = [
    schoolRow({ SCHUL_NM: "한빛여자고등학교부설방송통신고", SD_SCHUL_CODE: "1" }),
    schoolRow({ SCHUL_NM: "한빛여자고등학교", SD_SCHUL_CODE: "2", ORG_RDNMA: "서울" }),
    schoolRow({ SCHUL_NM: "한빛여자고등학교", SD_SCHUL_CODE: "3", ORG_RDNMA: "부산" }),
  ];
  const schoolInfo = ({ SCHUL_NM }) => rows.filter((row) => row.SCHUL_NM.includes(SCHUL_NM));
  const { client } = await connect(t, { schoolInfo });
  const { schools, more } = await searchSchools(client, "한빛여고");
  assert.deepEqual([schools.map(({ schoolCode }) => schoolCode), more], [["3", "2", "1"], false]);
});

function hoursOf(child, day) {
  const children = [{ ...CHILD, ...child, id: "child" }];
  const schoolDays = [{ ...day, childId: "child" }];
  const [{ start, end, status }] = createPlanner({ children, schoolDays }).day(day.date).items;
  return `${start}-${end} ${status}`;
}

test("a high school's electives, which have no class, count towards dismissal", async (t) => {
  const rows = [
    ...lessonRows(YMD, ["국어", "수학", "영어"], { CLASS_NM: "3" }),
    ...lessonRows(YMD, Array(8).fill("자습"), { CLASS_NM: "4" }),
    ...lessonRows(YMD, Array(7).fill("물리"), { CLASS_NM: null }).slice(2),
  ];
  const hisTimetable = ({ CLASS_NM }) =>
    rows.filter((row) => !CLASS_NM || row.CLASS_NM === CLASS_NM);
  const { day } = await connect(t, { hisTimetable });
  const child = { schoolKind: "고등학교" };
  assert.deepEqual(subjectsOf(await day(child)).slice(2, 4), ["영어", "선택 과목"]);
  assert.equal(hoursOf(child, await day(child)), "08:40-16:20 on");
  assert.equal((await day({ ...child, classNo: 9 })).state, "unknown", "no such class");
});

test("a special school's child follows their own course", async (t) => {
  const ofCourse = (SCHUL_CRSE_SC_NM) => ({ SCHUL_CRSE_SC_NM });
  const middle = lessonRows(YMD, Array(6).fill("국어"), ofCourse("중학교"));
  const { service, day } = await connect(t, {
    spsTimetable: [...lessonRows(YMD, ["수학"], ofCourse("초등학교")), ...middle],
    SchoolSchedule: [calendarRow("재량휴업일", "휴업일", ofCourse("초등학교"))],
  });
  const child = { schoolKind: "특수학교", department: "중학교" };
  assert.equal(hoursOf(child, await day(child)), "09:00-15:00 on");
  assert.equal((await day({ ...child, department: "초등학교" })).state, "closed");
  assert.equal((await day({ ...child, department: null })).state, "open", "not off for all");

  service.tables.spsTimetable = middle;
  const unchosen = await day({ ...child, department: null });
  assert.deepEqual([unchosen.state, unchosen.departments], ["open", ["중학교"]]);
});

test("a failure names its cause", async (t) => {
  const { service, client } = await connect(t);
  service.answer = (request, res) => {
    res.statusCode = 502;
    return "<html>Bad gateway</html>";
  };
  await assert.rejects(client.allRows("schoolInfo", {}), /UNREADABLE \(HTTP 502\)/);
  service.answer = (request, res) => void res.destroy();
  await assert.rejects(client.allRows("schoolInfo", {}), /UNREACHABLE \(UND_ERR_SOCKET\)/);
});
