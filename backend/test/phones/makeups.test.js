import assert from "node:assert/strict";
import { test } from "node:test";
import { bookMakeup, changeDay } from "#core";
import { noticesOf } from "../support/index.js";
import { startFamily } from "./phone.js";

const LESSON = { childId: "minjun", title: "피아노" };
const HOURS = { start: "17:00", end: "18:00" };

function setCancelled(phone, eventId, cancelled) {
  const { id, fields } = changeDay(eventId, "2027-03-11", { cancelled });
  return phone.save("exceptions", id, fields);
}

/** Piano was missed on Monday 8 March; it is Wednesday. */
async function startAbsent(t) {
  const world = await startFamily(t);
  const { family, mom, dad } = world;
  const missed = { childId: "minjun", eventId: "piano", date: "2027-03-08" };
  const absence = await family.mom.post("/absences", missed);
  async function book(phone, date) {
    const { id, fields } = bookMakeup(phone.data(), absence, LESSON, { date, ...HOURS });
    await phone.save("events", id, fields);
    return id;
  }
  async function bookedDates() {
    for (const phone of [mom, dad, mom]) await Object.assign(phone, { online: true }).sync();
    assert.deepEqual(dad.data().events, mom.data().events);
    return mom.data().events.flatMap(({ date }) => date ?? []);
  }
  await bookedDates();
  return { ...world, absence, book, bookedDates };
}

test("a program cannot date a make-up before its absence, nor give it two", async (t) => {
  const { family, absence, bookedDates } = await startAbsent(t);
  const makeup = { ...LESSON, ...HOURS, kind: "makeup", makeupOfAbsenceId: absence.id };
  const { id } = await family.mom.post("/events", { ...makeup, date: "2027-03-11" });
  for (const [method, path] of [
    ["POST", "/events"],
    ["PATCH", `/events/${id}`],
  ]) {
    const early = { ...makeup, date: "2027-03-07" };
    const { status, error } = await family.mom.request(method, path, early);
    assert.deepEqual([status, error.field, error.reason], [400, "date", "beforeAbsence"]);
  }
  await family.dad.post("/events", { ...makeup, date: "2027-03-12" });
  assert.deepEqual(await bookedDates(), ["2027-03-12"]);
});

test("one parent restores a make-up while the other books anew, and one holds", async (t) => {
  const { family, mom, dad, book, bookedDates } = await startAbsent(t);
  const eventId = await book(mom, "2027-03-11");
  await setCancelled(mom, eventId, true);
  await dad.sync();
  dad.online = false;
  await book(mom, "2027-03-12");
  await setCancelled(dad, eventId, null);
  assert.deepEqual(await bookedDates(), ["2027-03-11"]);
  const [{ params }] = await noticesOf(family.mom, "lostEdit");
  assert.deepEqual([params.by, params.lost], ["아빠", { date: "2027-03-12", ...HOURS }]);
});

test("a booking made offline goes with the absence that was taken back", async (t) => {
  const { family, mom, dad, absence, book, bookedDates } = await startAbsent(t);
  dad.online = false;
  await book(dad, "2027-03-12");
  await mom.save("absences", absence.id, { deleted: true });
  assert.deepEqual(await bookedDates(), []);
  assert.equal((await noticesOf(family.dad, "lostEdit")).length, 1);
});

test("a make-up that was cancelled long ago is no rival to a new one", async (t) => {
  const { server, family, mom, book, bookedDates } = await startAbsent(t);
  await setCancelled(mom, await book(mom, "2027-03-11"), true);
  await server.setTime("2027-05-01T12:00:00+09:00");
  await book(mom, "2027-05-04");
  assert.deepEqual(await bookedDates(), ["2027-03-11", "2027-05-04"]);
  assert.deepEqual(await noticesOf(family.mom, "lostEdit"), []);
});
