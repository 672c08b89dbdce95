import assert from "node:assert/strict";
import { test } from "node:test";
import * as core from "../src/index.js";
import { familyWith, NOW, PLUS, TODAY, weekly } from "./support/everydayFamily.js";

const { instantOf, nextNoticeAt, noticesAhead, noticesDue } = core;

const dueAt = (data, date, time, type) =>
  noticesDue(data, instantOf(date, time)).filter((notice) => notice.type === type);
const recipients = (notices) => notices.map(({ memberId }) => memberId);
const textOf = (data, { type, params }, language = "en") =>
  core.noticeText({ type, params: params(core.plannerFor(data, NOW)) }, language);
const ride = (id, start, end, fields) => weekly(id, [3], start, end, { kind: "ride", ...fields });

const busyWednesday = (records) =>
  familyWith({
    events: [
      weekly("Piano", [3], "15:30", "16:30"),
      weekly("Swim", [3], "18:00", "19:00"),
      ride("To piano", "15:00", "15:30", { driverMemberId: "mom" }),
      ride("Home", "15:20", "15:50", { driverMemberId: "mom", childId: "seoyeon" }),
      ride("Pool", "17:30", "18:00", { tripId: "car" }),
      ride("Pool too", "17:30", "18:00", { tripId: "car", childId: "seoyeon" }),
    ],
    ...records,
  });

test("the briefing lists each child's first event, overlaps, and a shared car once", () => {
  const data = busyWednesday();
  data.children.push({ id: "baby", name: "김하은" });
  const [notice] = dueAt(data, TODAY, "07:00", "briefing");
  assert.equal(textOf(data, notice).title, "Morning briefing · Wed 10 Mar");
  assert.deepEqual(textOf(data, notice).body.split("\n"), [
    "김민준: 15:30 Piano",
    "김서연: 15:20 Home",
    "김하은: nothing planned",
    "⚠ Nobody is driving 김민준, 김서연 at 17:30",
    "⚠ 엄마 has two rides at 15:20–15:30",
    "Rides",
    "15:00 김민준 To piano (엄마)",
    "15:20 김서연 Home (엄마)",
    "17:30 김민준·김서연 Pool (Needs a driver)",
  ]);
  assert.equal(textOf(data, notice, "ko").title, "아침 브리핑 · 3월 10일 (수)");
});

test("a missed class is not the first event", () => {
  const absences = [{ id: "a", eventId: "Piano", childId: "minjun", date: TODAY }];
  const data = busyWednesday({ absences });
  assert.match(
    textOf(data, dueAt(data, TODAY, "07:00", "briefing")[0]).body,
    /^김민준: 18:00 Swim/,
  );
});

test("each parent is briefed at their own time, and a guardian never", () => {
  const data = familyWith({ family: PLUS, settings: [{ id: "dad", briefingTime: "08:15" }] });
  data.members.push({ id: "gran", role: "guardian" });
  assert.deepEqual(recipients(dueAt(data, TODAY, "06:59", "briefing")), []);
  assert.deepEqual(recipients(dueAt(data, TODAY, "07:00", "briefing")), ["mom"]);
  assert.deepEqual(recipients(dueAt(data, TODAY, "08:15", "briefing")), ["mom", "dad"]);
  assert.equal(nextNoticeAt(data, instantOf(TODAY, "07:00")), instantOf(TODAY, "08:15"));
});

test("no briefing comes hours late, to someone who joined after it, or without children", () => {
  const data = familyWith();
  assert.deepEqual(dueAt(data, TODAY, "10:00", "briefing"), []);
  data.members[1].joinedAt = new Date(instantOf(TODAY, "07:30")).toISOString();
  assert.deepEqual(recipients(dueAt(data, TODAY, "08:00", "briefing")), ["mom"]);
  assert.deepEqual(dueAt(familyWith({ children: [] }), TODAY, "07:00", "briefing"), []);
});

test("the radar covers the next day, only while the plan runs", () => {
  assert.deepEqual(dueAt(busyWednesday(), "2027-03-09", "21:00", "radar"), []);
  const data = busyWednesday({ family: PLUS });
  const [radar] = dueAt(data, "2027-03-09", "21:00", "radar");
  assert.equal(radar.date, TODAY);
  assert.match(
    textOf(data, radar).body,
    /^⚠ Nobody is driving.*\n⚠ 엄마 has two rides.*\nRides\n15:00/,
  );

  data.family = { ...PLUS, planExpiresAt: "2027-03-12T00:00:00Z" };
  assert.equal(noticesAhead(data, "mom", NOW).filter(({ type }) => type === "radar").length, 2);
});

test("tuition is announced 3 days ahead, across a month's end, unless settled or left", () => {
  const academy = { ...familyWith().academies[0], dueDay: 1 };
  const reminders = (records) =>
    dueAt(familyWith({ academies: [academy], ...records }), "2027-03-29", "09:00", "tuition");
  assert.deepEqual(recipients(reminders()), ["mom", "dad"]);
  assert.equal(textOf(familyWith(), reminders()[0]).body, "Keys: ₩150,000 is due on Thu 1 Apr.");

  const april = { academyId: "keys", periodMonth: "2027-04", amount: 0, skipped: true };
  assert.deepEqual(reminders({ payments: [april] }), []);
  assert.deepEqual(reminders({ academies: [{ ...academy, leftOn: "2027-04-01" }] }), []);
  assert.deepEqual(reminders({ academies: [{ ...academy, monthlyFee: 0 }] }), []);
});

test("an exam is announced 7 days and 1 day ahead", () => {
  const data = familyWith({
    exams: [{ id: "x", childId: "seoyeon", title: "중간고사", date: "2027-03-20" }],
  });
  const exams = noticesAhead(data, "mom", NOW).filter(({ type }) => type === "exam");
  assert.deepEqual(
    exams.map((notice) => [core.koreanDate(notice.at), textOf(data, notice, "ko").title]),
    [
      ["2027-03-13", "시험 D-7"],
      ["2027-03-19", "시험 D-1"],
    ],
  );
});

test("a phone schedules 14 days and at most 60, dropping the furthest reminders", () => {
  const exams = Array.from({ length: 40 }, (_, index) => ({
    ...{ id: `x${index}`, childId: "minjun", title: "Test" },
    date: core.addDays("2027-03-18", index % 7),
  }));
  const ahead = noticesAhead(familyWith({ family: PLUS, exams }), "mom", NOW);
  const ofType = (type) => ahead.filter((notice) => notice.type === type);
  assert.deepEqual([ahead.length, ofType("briefing").length, ofType("radar").length], [60, 14, 14]);
  assert.ok(ofType("exam").every(({ at }) => at < instantOf("2027-03-17")));
});
