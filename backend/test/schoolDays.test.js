import assert from "node:assert/strict";
import { test } from "node:test";
import { datesBetween, parseDate, weekdayOf } from "#core";
import { compactDate } from "../src/services/school/neisRows.js";
import { SAMPLE_SCHOOLS } from "../src/services/school/sampleSchools.js";
import { addGuardian, createFamily, startTestServer } from "./support/index.js";
import { temporaryFolder } from "./support/processes.js";
import { API_KEY, SCHOOL, lessonRows, startSchoolService } from "./support/schoolService.js";

const TODAY = "2027-03-10";
const CHILD = { name: "서연", grade: 2, classNo: 3, schoolYear: 2027, ...SCHOOL };
const outage = ({ KEY }) => `<html>Down for maintenance (${KEY})</html>`;
const korean = (date, time = "14:00") => `${date}T${time}:00+09:00`;

/** Every weekday has one lesson, named after the grade and class that was asked for. */
const everyWeekday = ({ TI_FROM_YMD, TI_TO_YMD, GRADE, CLASS_NM }) =>
  datesBetween(parseDate(TI_FROM_YMD), parseDate(TI_TO_YMD))
    .filter((date) => weekdayOf(date) % 6)
    .flatMap((date) => lessonRows(compactDate(date), [`${GRADE}-${CLASS_NM}`]));

async function setUp(t, { time, child: fields, elsTimetable = everyWeekday, answer } = {}) {
  t.mock.method(console, "error", () => {});
  const service = await startSchoolService(t, { elsTimetable });
  if (answer) service.answer = answer;
  const server = await startTestServer(t, { env: service.env, time });
  const family = await createFamily(server, { plus: true });
  const child = await family.mom.post("/children", { ...CHILD, ...fields });
  const settle = () => server.context.scheduler.tick();
  await settle();
  const stored = async () => (await server.context.families.read(family.id)).schoolDays;
  const dayOn = async (date) => (await stored()).find((day) => day.date === date);
  const dates = async () => (await stored()).map(({ date }) => date).sort();
  return { service, server, family, mom: family.mom, child, settle, stored, dayOn, dates };
}

test("saving a child stores last week to beyond six weeks ahead", async (t) => {
  const { child, dayOn, dates } = await setUp(t);
  assert.deepEqual(await dates(), datesBetween("2027-03-01", "2027-05-02"));
  const { id, state, periods, fetchedAt, sample } = await dayOn(TODAY);
  assert.deepEqual(
    [id, state, periods, fetchedAt, sample],
    [
      `${child.id}:${TODAY}`,
      "open",
      [{ period: 1, subject: "2-3" }],
      "2027-03-10T05:00:00.000Z",
      false,
    ],
  );
});

test("families in one class share one fetch", async (t) => {
  const { service, server } = await setUp(t);
  const asked = service.requests.length;
  const { mom } = await createFamily(server);
  const { id } = await mom.post("/children", { ...CHILD, classNo: "3" });
  assert.equal(
    (await mom.get(`/school-days?childId=${id}&from=${TODAY}&to=${TODAY}`))[0].state,
    "open",
  );
  assert.equal(service.requests.length, asked);
});

test("days are fetched again after a week, and on a pull", async (t) => {
  const { server, mom, dayOn } = await setUp(t);
  const fetchedAt = async () => Date.parse((await dayOn("2027-04-01")).fetchedAt);
  const first = server.now();
  await server.setTime(korean("2027-03-17", "13:59"));
  assert.equal(await fetchedAt(), first);
  await server.setTime(korean("2027-03-17"));
  assert.equal(await fetchedAt(), server.now());
  await server.setTime(korean("2027-03-17", "14:05"));
  assert.deepEqual(await mom.post("/school-days/refresh"), { fresh: true });
  assert.equal(await fetchedAt(), server.now());
});

test("an empty week is unknown, and is asked for again the next day", async (t) => {
  const { service, server, dayOn } = await setUp(t, { elsTimetable: [] });
  assert.equal((await dayOn("2027-03-11")).state, "unknown");
  service.tables.elsTimetable = everyWeekday;
  await server.setTime(korean("2027-03-11"));
  assert.equal((await dayOn("2027-03-11")).state, "open");
});

test("while the service is down the cache is served with its date, and the key is not logged", async (t) => {
  const { service, server, mom, child, stored } = await setUp(t);
  const before = await stored();
  service.answer = outage;
  await server.setTime(korean("2027-03-10", "15:00"));
  assert.deepEqual(await mom.post("/school-days/refresh"), { fresh: false });
  assert.deepEqual(await stored(), before);
  const [day] = await mom.get(`/school-days?childId=${child.id}&from=${TODAY}&to=${TODAY}`);
  assert.equal(day.fetchedAt, "2027-03-10T05:00:00.000Z");
  assert.match(server.logs.join(), /school service failed/);
  assert.ok(!server.logs.join().includes(API_KEY));
});

test("a failure of any part stores nothing, and is retried", async (t) => {
  const answer = ({ endpoint }) =>
    endpoint === "SchoolSchedule" ? { RESULT: { CODE: "INFO-300" } } : null;
  const { service, server, mom, child, stored, dayOn } = await setUp(t, { answer });
  assert.deepEqual(await stored(), []);
  assert.equal((await mom.request("GET", `/school-days?childId=${child.id}`)).status, 503);
  service.answer = () => {};
  await server.setTime(korean(TODAY, "14:10"));
  assert.equal((await dayOn(TODAY)).state, "open");
});

test("unknown codes give School not found", async (t) => {
  const { service, mom, settle } = await setUp(t);
  service.tables = {};
  const { id } = await mom.post("/children", { ...CHILD, schoolCode: "0000000" });
  await settle();
  const { status, error } = await mom.request("GET", `/school-days?childId=${id}`);
  assert.deepEqual([status, error.message], [404, "School not found"]);
});

test("a new class replaces the coming days and leaves the past", async (t) => {
  const { mom, child, settle, dayOn } = await setUp(t);
  await mom.patch(`/children/${child.id}`, { classNo: 4 });
  await settle();
  assert.equal((await dayOn("2027-03-09")).periods[0].subject, "2-3");
  assert.equal((await dayOn(TODAY)).periods[0].subject, "2-4");
});

test("a class changed during its fetch ends with the new class's days", async (t) => {
  const { service, mom, child, settle, dayOn } = await setUp(t);
  service.answer = async ({ CLASS_NM }) => {
    if (CLASS_NM === "4") await mom.patch(`/children/${child.id}`, { classNo: 5 });
  };
  await mom.patch(`/children/${child.id}`, { classNo: 4 });
  await settle();
  assert.equal((await dayOn(TODAY)).periods[0].subject, "2-5");
});

test("leaving a school drops the coming days, and deleting the child drops all", async (t) => {
  const { mom, child, settle, dates } = await setUp(t);
  await mom.patch(`/children/${child.id}`, { schoolCode: null, regionCode: null });
  await settle();
  assert.equal((await dates()).at(-1), "2027-03-09");
  await mom.delete(`/children/${child.id}`);
  await settle();
  assert.deepEqual(await dates(), []);
});

test("last year's grade is never asked for in March, and old days are dropped", async (t) => {
  const options = { time: korean("2027-02-17"), child: { schoolYear: 2026 } };
  const { service, server, mom, child, settle, dates, dayOn } = await setUp(t, options);
  assert.equal((await dates()).at(-1), "2027-02-28");
  const asked = service.requests.length;
  await server.setTime(korean("2027-04-20"));
  await mom.post("/school-days/refresh");
  assert.deepEqual(
    await mom.get(`/school-days?childId=${child.id}&from=2027-03-02&to=2027-03-05`),
    [],
  );
  assert.equal(service.requests.length, asked);

  await mom.patch(`/children/${child.id}`, { grade: 3, classNo: 1, schoolYear: 2027 });
  await settle();
  assert.equal((await dayOn("2027-04-20")).periods[0].subject, "3-1");
  await server.setTime(korean("2027-06-20"));
  await server.setTime(korean("2027-06-20", "14:10"));
  assert.deepEqual(await dates(), [
    ...datesBetween("2027-02-25", "2027-02-28"),
    ...datesBetween("2027-04-12", "2027-08-08"),
  ]);
});

test("dates beyond the stored ones are fetched for the caller, guardians included", async (t) => {
  const { server, family, child, dates } = await setUp(t);
  const guardian = await addGuardian(server, family);
  const days = await guardian.get(`/school-days?childId=${child.id}&from=2027-04-30&to=2027-05-03`);
  assert.deepEqual(
    days.map(({ state }) => state),
    ["open", "closed", "closed", "open"],
  );
  assert.equal((await dates()).at(-1), "2027-05-02");
});

test("bad queries are refused by field", async (t) => {
  const { server, mom, child } = await setUp(t);
  const stranger = (await createFamily(server)).mom;
  const days = `/school-days?childId=${child.id}`;
  for (const [person, path, status, field] of [
    [mom, "/schools?name=%20", 400, "name"],
    [mom, `${days}&from=2027-02-30`, 400, "from"],
    [mom, `${days}&from=2027-03-10&to=2027-03-09`, 400, "to"],
    [mom, `${days}&from=2027-03-10&to=2029-03-09`, 400, "to"],
    [stranger, days, 404, "childId"],
  ]) {
    const answer = await person.request("GET", path);
    assert.deepEqual([answer.status, answer.error.field], [status, field], path);
  }
});

test("a search ignores spaces, is cached, and says when the service is down", async (t) => {
  const { service, mom } = await setUp(t);
  const found = await mom.get("/schools?name= 지어낸 초");
  assert.equal(service.requests.at(-1).SCHUL_NM, "지어낸초");
  service.answer = () => ({ RESULT: { CODE: "ERROR-290" } });
  assert.deepEqual(await mom.get("/schools?name=지어낸초"), found);
  assert.equal((await mom.request("GET", "/schools?name=다른초")).error.code, "schoolServiceDown");
});

test("without a key, each sample school has a labelled week", async (t) => {
  const { mom } = await createFamily(await startTestServer(t));
  const { schools, sample } = await mom.get("/schools?name=Sample");
  assert.deepEqual([schools.length, sample], [SAMPLE_SCHOOLS.length, true]);
  for (const school of schools) {
    const { id } = await mom.post("/children", { ...CHILD, ...school });
    const days = await mom.get(`/school-days?childId=${id}&from=2027-03-08&to=2027-03-12`);
    assert.equal(
      days.filter((day) => day.sample && day.periods.length && day.meals.length).length,
      5,
    );
  }
});

test("an empty timetable reply leaves good days with their date, and is asked again", async (t) => {
  const { service, server, mom, dayOn } = await setUp(t);
  const { fetchedAt } = await dayOn("2027-03-12");
  service.tables = {};
  await server.setTime(korean(TODAY, "15:00"));
  await mom.post("/school-days/refresh");
  const kept = await dayOn("2027-03-12");
  assert.deepEqual([kept.state, kept.fetchedAt, kept.schoolNotFound], ["open", fetchedAt, false]);

  service.tables.elsTimetable = everyWeekday;
  await server.setTime(korean("2027-03-11", "15:00"));
  assert.equal(Date.parse((await dayOn("2027-03-12")).fetchedAt), server.now());
  const asked = service.requests.length;
  await server.setTime(korean("2027-03-12", "16:00"));
  assert.equal(service.requests.length, asked, "back to once a week");
});

test("a start without the key leaves a real school's days alone", async (t) => {
  const env = { DATA_DIR: temporaryFolder() };
  const service = await startSchoolService(t, { elsTimetable: everyWeekday });
  const first = await startTestServer(null, { env: { ...env, ...service.env } });
  const { id, mom } = await createFamily(first);
  await mom.post("/children", CHILD);
  await first.context.scheduler.tick();
  const before = (await first.context.families.read(id)).schoolDays;
  await first.close();

  const keyless = await startTestServer(t, { env });
  await keyless.setTime(korean("2027-03-18"));
  assert.equal(before.length, 63);
  assert.deepEqual((await keyless.context.families.read(id)).schoolDays, before);
});

test("a clock that reads a year ahead once deletes no day", async (t) => {
  const { server, stored } = await setUp(t);
  const before = await stored();
  await server.setTime(korean("2028-03-10"));
  await server.setTime(korean(TODAY, "15:00"));
  assert.deepEqual(await stored(), before);
});

test("one family's edits use only its share of the service", async (t) => {
  const { service, server, mom, child, settle, dayOn } = await setUp(t);
  for (let classNo = 4; classNo <= 40; classNo++) {
    await mom.patch(`/children/${child.id}`, { classNo });
    await mom.request("GET", `/school-days?childId=${child.id}`);
  }
  await settle();
  assert.ok(service.requests.length <= 60, `${service.requests.length} requests`);
  assert.equal((await mom.request("GET", "/schools?name=지어낸")).status, 429);

  const other = (await createFamily(server)).mom;
  const { id } = await other.post("/children", { ...CHILD, grade: 5 });
  assert.equal((await other.get(`/school-days?childId=${id}&from=${TODAY}`))[0].state, "open");
  await server.setTime(korean(TODAY, "14:10"));
  assert.equal((await dayOn(TODAY)).periods[0].subject, "2-40");
});

test("stopping ends a request that the school service never answers", async (t) => {
  const service = await startSchoolService(t);
  const asked = new Promise((resolve) => {
    service.answer = () => new Promise(resolve);
  });
  const server = await startTestServer(null, { env: service.env });
  await (await createFamily(server)).mom.post("/children", CHILD);
  const ticking = server.context.scheduler.tick();
  await asked;
  await Promise.all([server.close(), ticking]);
  assert.match(server.logs.join(), /STOPPED/);
  assert.doesNotMatch(server.logs.join(), /no answer/);
});
