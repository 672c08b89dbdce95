// Replays real replies of the school service, published by other projects, over loopback HTTP.
import assert from "node:assert/strict";
import { existsSync, readFileSync } from "node:fs";
import { describe, test } from "node:test";
import { createNeisClient } from "../src/services/school/neisClient.js";
import { fetchSchoolDays, searchSchools } from "../src/services/school/neisQueries.js";
import { API_KEY, SCHOOL, startSchoolService } from "./support/schoolService.js";

const FOLDER = new URL("../../../shared/school-service/recordings/", import.meta.url);
const skip = !existsSync(FOLDER) && "the recordings are not in ../shared";
const KINDS = { misTimetable: "중학교", hisTimetable: "고등학교" };

const bodyOf = (name) => readFileSync(new URL(`${name}.json`, FOLDER), "utf8");

async function connect(t, tables) {
  const service = await startSchoolService(t, tables);
  const client = createNeisClient({ baseUrl: service.url, apiKey: API_KEY, now: Date.now });
  return { service, client };
}

async function replaying(t, name) {
  const { service, client } = await connect(t);
  service.answer = () => bodyOf(name);
  return client;
}

/** The days, by date, from a recording's rows served as a complete reply. */
async function daysOf(t, name, from, to = from, grade = 1) {
  const body = JSON.parse(bodyOf(name));
  const [endpoint] = Array.isArray(body) ? ["hisTimetable"] : Object.keys(body);
  const rows = body[endpoint]?.[1].row ?? body;
  const { client } = await connect(t, { [endpoint]: rows });
  const classNo = rows[0].CLASS_NM ?? 1;
  const child = { ...SCHOOL, schoolKind: KINDS[endpoint] ?? "초등학교", grade, classNo };
  const days = await fetchSchoolDays(client, child, { from, to });
  return Object.fromEntries(days.map((day) => [day.date, day]));
}

const lessonsOf = ({ periods }) => periods.map(({ period, subject }) => period + subject).join(" ");
const closureOf = ({ state, periods, calendarItems }) => [state, periods.length, ...calendarItems];

describe("recorded replies", { skip }, () => {
  test("a search drops the planned school and says that there are more", async (t) => {
    const client = await replaying(t, "schoolInfo-search-blank-code");
    const { schools, more } = await searchSchools(client, "서울");
    assert.equal(schools.length, 4);
    assert.ok(schools.every(({ schoolCode }) => /^\d{7}$/.test(schoolCode)));
    assert.equal(more, true);
  });

  test("an exact match has its codes, kind and address", async (t) => {
    const client = await replaying(t, "schoolInfo-one-school");
    const school = {
      regionCode: "B10",
      schoolCode: "7010083",
      schoolName: "서울고등학교",
      schoolKind: "고등학교",
      address: "서울특별시 서초구 효령로 197",
    };
    assert.deepEqual(await searchSchools(client, "서울고등학교"), {
      schools: [school],
      more: false,
    });
  });

  test("the five rows given without a key are never taken for the whole", async (t) => {
    for (const name of ["elsTimetable-week-no-key", "misTimetable-day-no-key"]) {
      const client = await replaying(t, name);
      await assert.rejects(client.allRows(name.split("-")[0], {}), { code: "INCOMPLETE" });
    }
  });

  test("no data is empty, and errors are failures", async (t) => {
    const rowsOf = async (name) => (await replaying(t, name)).allRows("elsTimetable", {});
    assert.deepEqual(await rowsOf("empty-INFO-200"), []);
    await assert.rejects(rowsOf("error-290-bad-key"), { code: "ERROR-290" });
    await assert.rejects(rowsOf("error-300-missing-parameter"), { code: "ERROR-300" });
  });

  for (const [name, date, lessons] of [
    ["elsTimetable-week-no-key", "2025-10-13", "1국어 2수학 3슬기로운생활 4즐거운생활"],
    ["misTimetable-day-no-key", "2026-11-03", "1사회 2음악 3수학 4체육 5국어"],
    [
      "hisTimetable-complete-day",
      "2021-12-24",
      "1자율활동 2자율활동 3자율활동 4자율활동 5진로활동 6진로활동",
    ],
    ["hisTimetable-duplicates", "2025-10-13", "1조색 2조색 3배색"],
    ["hisTimetable-sparse-week", "2026-11-04", "5R&E 6R&E 7R&E"],
    [
      "hisTimetable-cover-and-closure.rows",
      "2026-05-11",
      "1한국사1 2공통영어1 3공통국어1 4기술·가정 5과학탐구실험1",
    ],
    [
      "hisTimetable-cover-and-closure.rows",
      "2026-06-22",
      "1한국사1 2공통영어1 3기술·가정 4공통국어1 5과학탐구실험1",
    ],
  ]) {
    test(`${name} has lessons on ${date}`, async (t) => {
      const day = (await daysOf(t, name, date))[date];
      assert.deepEqual([day.state, lessonsOf(day)], ["open", lessons]);
    });
  }

  for (const [name, date, expected] of [
    ["misTimetable-saturday", "2026-11-07", ["closed", 0]],
    ["hisTimetable-sparse-week", "2026-11-05", ["unknown", 0]],
    ["hisTimetable-closed-day", "2026-11-02", ["closed", 0, "재량휴업일"]],
    ["hisTimetable-cover-and-closure.rows", "2026-05-04", ["closed", 0, "재량휴업일"]],
    ["SchoolSchedule-elementary", "2026-03-07", ["closed", 0]],
    ["SchoolSchedule-elementary", "2026-05-04", ["closed", 0, "학교장재량휴업일"]],
    ["SchoolSchedule-elementary", "2026-07-24", ["unknown", 0, "여름방학식"]],
  ]) {
    test(`${name} is ${expected[0]} on ${date}`, async (t) => {
      assert.deepEqual(closureOf((await daysOf(t, name, date))[date]), expected);
    });
  }

  test("calendar items follow the grade flags", async (t) => {
    const date = "2026-03-03";
    const itemsFor = async (grade) =>
      (await daysOf(t, "SchoolSchedule-high-grade-flags", date, date, grade))[date].calendarItems;
    assert.ok((await itemsFor(1)).includes("입학식"));
    assert.deepEqual(await itemsFor(3), ["개학식"]);
    assert.deepEqual(await itemsFor(4), []);
  });

  test("a week of lunches", async (t) => {
    const days = await daysOf(t, "meal-elementary-week", "2025-10-13", "2025-10-17");
    assert.equal(
      days["2025-10-13"].meals.join(),
      "옥수수밥,쇠고기미역국,메추리알조림,진미간장조림,치즈떡볶이,김구이,배추김치(1),우유",
    );
    assert.equal(days["2025-10-14"].meals.at(-1), "과일주스(망고)");
  });

  test("three meals in a day", async (t) => {
    const { meals } = (await daysOf(t, "meal-three-meals", "2026-11-03"))["2026-11-03"];
    assert.deepEqual(meals.slice(2, 5), [
      "수육&마늘소스(과)",
      "콩나물파채무침(과)",
      "보쌈김치((과)",
    ]);
    assert.match(meals.at(-2), /^조식: 발아현미밥, 미니생크림케이크, /);
    assert.match(meals.at(-1), /^석식: .*, 깍두기, 포도$/);
  });
});
