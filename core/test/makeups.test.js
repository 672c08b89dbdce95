import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import * as core from "../src/index.js";
import { familyWith, NOW, TODAY, weekly } from "./support/everydayFamily.js";
import { editOf } from "./support/families.js";

const { absenceStatus, applyChanges, makeupPocket, plannerFor } = core;
const THURSDAY = { date: "2027-03-11", start: "16:00", end: "17:00" };

const missPiano = (data = familyWith(), date = "2027-03-08") =>
  applyChanges(data, [core.markAbsent({ eventId: "piano", childId: "minjun" }, date)]);
const lessonOf = (data) => core.missedLesson(data.absences[0], data, plannerFor(data, NOW));
const booking = (data, slot) => core.bookMakeup(data, data.absences[0], lessonOf(data), slot);
const book = (data, slot = THURSDAY) => applyChanges(data, [booking(data, slot)]);
const statuses = (data, today = TODAY) => makeupPocket(data, today).map(({ status }) => status);
const slotsOf = (data, now = NOW) =>
  core.makeupSlots(data, plannerFor(data, now), lessonOf(data), now);
const timesOn = (slots, date) => slots.filter((slot) => slot.date === date).map(core.formatSpan);

test("an absence is pending, then scheduled, then done once the make-up's date has passed", () => {
  assert.deepEqual(statuses(missPiano()), ["pending"]);
  const data = book(missPiano());
  const days = [TODAY, "2027-03-11", "2027-03-12"];
  assert.deepEqual(
    days.map((day) => absenceStatus(data.absences[0], data, day)),
    ["scheduled", "scheduled", "done"],
  );
});

test("a booking is a valid make-up event at the class's academy", () => {
  const { ok, fields } = core.checkRecord("events", booking(missPiano(), THURSDAY).fields);
  assert.ok(ok);
  assert.deepEqual([fields.kind, fields.title, fields.academyId], ["makeup", "piano", "keys"]);
});

test("deleting the make-up returns the absence to pending", () => {
  const data = book(missPiano());
  const deleted = applyChanges(data, core.deleteSeries(data, data.events[1].id));
  assert.deepEqual(statuses(deleted), ["pending"]);
});

for (const [how, change] of Object.entries({
  missed: (id) => core.markAbsent({ eventId: id, childId: "minjun" }, THURSDAY.date),
  cancelled: (id) => core.changeDay(id, THURSDAY.date, { cancelled: true }),
})) {
  test(`a ${how} make-up reopens its absence, makes no second one, and can be booked again`, () => {
    const booked = book(missPiano());
    const firstId = booked.events[1].id;
    const reopened = applyChanges(booked, [change(firstId)]);
    assert.deepEqual(statuses(reopened, "2027-03-20"), ["pending"]);
    assert.deepEqual(statuses(book(reopened)), ["scheduled"]);

    const deleted = applyChanges(reopened, core.deleteSeries(reopened, firstId));
    assert.deepEqual(statuses(deleted), ["pending"]);
    assert.deepEqual(statuses(book(deleted)), ["scheduled"]);
  });
}

test("two parents booking one absence apart make one make-up", () => {
  const data = missPiano();
  const friday = { ...THURSDAY, date: "2027-03-12" };
  const merged = applyChanges(data, [booking(data, THURSDAY), booking(data, friday)]);
  assert.equal(merged.events.filter(({ kind }) => kind === "makeup").length, 1);
});

test("a dismissal holds unless the other parent booked the make-up", () => {
  const data = missPiano();
  const dismissed = applyChanges(data, [core.setAbsenceStatus(data.absences[0], "dismissed")]);
  assert.deepEqual(statuses(dismissed), ["dismissed"]);
  assert.deepEqual(statuses(book(dismissed)), ["scheduled"]);
});

test("the absence outlives a move of its class, but not its deletion", () => {
  const data = missPiano();
  const moved = applyChanges(data, editOf(data, "piano", "2027-03-15", "all", { weekdays: [2] }));
  assert.equal(lessonOf(moved).minutes, 60);
  assert.deepEqual(statuses(applyChanges(data, core.deleteSeries(data, "piano"))), []);
});

test("the length to make up is that day's own", () => {
  const longer = core.changeDay("piano", "2027-03-08", { start: "16:00", end: "17:30" });
  assert.equal(lessonOf(applyChanges(missPiano(), [longer])).minutes, 90);
});

test("suggestions skip a public holiday if the academy closes on those", () => {
  const childrensDay = "2027-05-05";
  const offered = (closedOnHolidays) => {
    const answer = { collection: "academies", id: "keys", fields: { closedOnHolidays } };
    const data = applyChanges(missPiano(familyWith(), "2027-04-26"), [answer]);
    return timesOn(slotsOf(data, core.instantOf("2027-04-27", "12:00")), childrensDay);
  };
  assert.deepEqual([offered(true), offered(false)], [[], ["14:00–15:00"]]);
});

test("suggestions skip what has passed today and prefer the afternoon", () => {
  const slots = slotsOf(missPiano(), core.instantOf(TODAY, "17:42"));
  assert.deepEqual(timesOn(slots, TODAY), ["17:50–18:50"]);
  assert.deepEqual(timesOn(slots, "2027-03-11"), ["14:00–15:00"]);
  assert.deepEqual(timesOn(slotsOf(missPiano(), core.instantOf(TODAY, "21:10")), TODAY), []);
});

test("the hours before school come last, and short gaps are left out", () => {
  const data = missPiano();
  data.events.push(weekly("day", [4], "09:00", "15:00"), weekly("late", [4], "15:50", "20:00"));
  const slots = slotsOf(data);
  assert.deepEqual(timesOn(slots, "2027-03-11"), ["20:00–21:00", "08:00–09:00"]);
  assert.equal(slots.at(-1).start, "08:00");
});

test("neither the missed hour itself nor a trip is offered", () => {
  const trip = { id: "trip", from: "2027-03-12", to: "2027-03-14" };
  const data = missPiano(familyWith({ breaks: [trip] }), "2027-03-15");
  const slots = slotsOf(data);
  assert.deepEqual(timesOn(slots, "2027-03-15"), ["14:00–15:00", "17:00–18:00"]);
  assert.deepEqual(timesOn(slots, "2027-03-13"), []);
});

test("booking any suggestion takes the class's length and makes no overlap", () => {
  const busy = fc.tuple(
    fc.nat(6),
    fc.integer({ min: 360, max: 1200 }),
    fc.integer({ min: 5, max: 200 }),
  );
  const check = (spans) => {
    const data = missPiano();
    for (const [index, [weekday, from, length]] of spans.entries()) {
      data.events.push(
        weekly(`e${index}`, [weekday], core.toClock(from), core.toClock(from + length)),
      );
    }
    for (const slot of slotsOf(data)) {
      const overlapsIn = (records) => plannerFor(records, NOW).day(slot.date).overlaps.length;
      assert.equal(core.toMinutes(slot.end) - core.toMinutes(slot.start), 60);
      assert.equal(overlapsIn(book(data, slot)), overlapsIn(data));
    }
  };
  fc.assert(fc.property(fc.array(busy, { maxLength: 20 }), check), { seed: 4, numRuns: 40 });
});

test("a typed time takes the class's length unless it has an end", () => {
  const check = (input) =>
    core.checkInput(core.makeupTimeSchema({ date: "2027-03-08", minutes: 50 }, TODAY), {
      date: "20270311",
      ...input,
    });
  assert.deepEqual(check({ start: "930", end: "" }).fields, {
    date: "2027-03-11",
    start: "09:30",
    end: "10:20",
  });
  assert.equal(check({ start: "16:00", end: "15:00" }).error.reason, "endNotAfterStart");
  assert.equal(check({ start: "25:00" }).error.reason, "badTime");
});

test("a make-up may precede a planned absence, but not be past and before it", () => {
  const accepts = (missedOn) => (date) =>
    core
      .makeupTimeSchema({ date: missedOn, minutes: 50 }, TODAY)
      .safeParse({ date, start: "16:00" }).success;
  const dates = ["2026-03-11", "2027-03-07", "2027-03-09", TODAY];
  assert.deepEqual(dates.map(accepts("2027-03-08")), [false, false, true, true]);
  assert.deepEqual(dates.map(accepts("2027-03-15")), [false, false, false, true]);
});

const itemOf = (data, eventId, date) => plannerFor(data, NOW).item(eventId, date);

for (const [edit, status] of [
  [core.attendAfterAll, "on"],
  [core.cancelDay, "cancelled"],
  [core.cancelFrom, undefined],
]) {
  test(`${edit.name} on an absent class leaves nothing owed, and no make-up`, () => {
    const data = book(missPiano());
    const changes = edit(data, itemOf(data, "piano", "2027-03-08"), "2027-03-08");
    assert.deepEqual(core.makeupsRemovedBy(data, changes), [data.events[1]]);
    const after = applyChanges(data, changes);
    assert.equal(itemOf(after, "piano", "2027-03-08")?.status, status);
    assert.deepEqual([statuses(after), plannerFor(after, NOW).day(THURSDAY.date).items], [[], []]);
  });
}

test("cancelling, rebooking and restoring leaves one make-up", () => {
  let data = book(missPiano());
  const first = () => itemOf(data, "makeup1:piano:2027-03-08", THURSDAY.date);
  data = applyChanges(data, core.cancelDay(data, first(), THURSDAY.date));
  data = book(data, { ...THURSDAY, date: "2027-03-12" });
  data = applyChanges(data, core.putBackOn(data, plannerFor(data, NOW), first(), THURSDAY.date));
  assert.equal(first().status, "on");
  assert.deepEqual(plannerFor(data, NOW).day("2027-03-12").items, []);
});

test("a make-up goes with its class, however that is deleted", () => {
  const [usual, moved] = ["2027-03-15", "2027-03-16"];
  let data = familyWith();
  const piano = () => itemOf(data, "piano", usual);
  const planner = () => plannerFor(data, NOW);
  data = applyChanges(data, core.moveClass(data, planner(), piano(), usual, { date: moved }));
  const [lesson] = planner().day(moved).items;
  data = book(applyChanges(data, [core.markAbsent(lesson, moved)]));
  for (const changes of [
    core.putBackOn(data, planner(), piano(), usual),
    core.cancelFrom(data, piano(), usual),
    core.cancelAll(data, piano()),
    core.cancelAll(data, lesson),
  ]) {
    assert.equal(core.makeupsRemovedBy(data, changes).length, 1);
    assert.deepEqual(plannerFor(applyChanges(data, changes), NOW).day(THURSDAY.date).items, []);
  }
});

test("leaving an academy names the make-ups that go with it", () => {
  const data = book(missPiano());
  const removedFrom = (date) =>
    core.makeupsRemovedBy(data, core.leaveAcademy(data, data.academies[0], date)).length;
  assert.deepEqual([removedFrom("2027-03-11"), removedFrom("2027-03-12")], [1, 0]);
});

test("a booked make-up is offered the missed day's rides, once", () => {
  const ride = { kind: "ride", forEventId: "piano", driverMemberId: "mom" };
  const data = book(missPiano(), { date: "2027-03-11", start: "18:00", end: "19:30" });
  data.events.push(
    weekly("there", [1], "15:40", "16:00", { ...ride, anchor: "start", offsetMinutes: -20 }),
    weekly("back", [1], "17:00", "17:15", { ...ride, driversByWeekday: { 1: "dad" } }),
  );
  const offer = (records) =>
    core.addClassRides(plannerFor(records, NOW), data.absences[0], data.events[1]);
  assert.ok(offer(data).every(({ fields }) => core.checkRecord("events", fields).ok));
  const added = applyChanges(data, offer(data));
  assert.deepEqual(
    plannerFor(added, NOW)
      .day("2027-03-11")
      .items.map((item) => `${core.formatSpan(item)} ${item.driverMemberId}`),
    ["17:40–18:00 mom", "18:00–19:30 null", "19:30–19:45 dad"],
  );
  assert.deepEqual(offer(added), []);
});
