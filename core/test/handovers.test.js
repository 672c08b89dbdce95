// Which children an arrival names, on a street full of academies.
import assert from "node:assert/strict";
import { describe, test } from "node:test";
import * as core from "../src/index.js";
import { academy, DAD, familyWith, lesson, MOM, relayAll, ride } from "./support/neighbourhood.js";
import { byEveryEnter, byHandovers, scoreStreets } from "./support/streetScore.js";

const DATE = "2027-03-10";
const iso = (time) => new Date(core.instantOf(DATE, time)).toISOString();

const fence = (academyId, time, by) => ({
  id: academyId + time,
  academyId,
  arrivedAt: iso(time),
  by,
});
const tap = (rideId, time, by) => ({ id: `tap${time}`, rideId, arrivedAt: iso(time), by });

const told = (family, entries, language = "en") =>
  relayAll(family, entries).notices.map(({ params, quiet }) =>
    quiet ? "quiet" : core.noticeText({ type: "arrival", params }, language).body,
  );
const marked = (family, entries) =>
  relayAll(family, entries).records.map(({ eventIds }) =>
    eventIds.filter((id) => !/class/.test(id)),
  );

/** Mom takes Seoyeon to Piano at 15:30. Minjun has Maths at 15:40, `metres` before it. */
const street = (metres, toMaths) =>
  familyWith(
    [academy("Maths", -metres), academy("Piano", 0)],
    [
      lesson("Piano", "15:30", "17:30"),
      ride("toPiano", "Piano-class", "15:15", "15:30"),
      ride("fromPiano", "Piano-class", "17:30", "17:45"),
      lesson("Maths", "15:40", "18:30", { childId: "minjun" }),
      ride("toMaths", "Maths-class", "15:30", "15:40", { childId: "minjun", ...toMaths }),
    ],
  );
const PAST_MATHS = [fence("Maths", "15:24"), fence("Piano", "15:25")];
const AT_PIANO = "Mom arrived at Piano, 15:25 (Seoyeon, 15:30)";
const muting = (family, academyId) => ({
  ...family,
  settings: [{ id: MOM.id, mutedAcademyIds: [academyId] }],
});

describe("on a street", () => {
  test("passing the academy of a child who goes by shuttle or on foot names the other", () => {
    for (const mode of ["shuttle", "walk"]) {
      const family = street(200, { mode, driverMemberId: null });
      assert.deepEqual(told(family, [PAST_MATHS[0]]), ["quiet"]);
      assert.deepEqual(told(family, PAST_MATHS), [AT_PIANO]);
    }
  });

  test("two drop-offs 200 m apart are both told, by fence or by tap", () => {
    const both = ["Mom arrived at Maths, 15:24 (Minjun, 15:40)", AT_PIANO];
    assert.deepEqual(told(street(200), PAST_MATHS), both);
    assert.deepEqual(told(street(200), [tap("toMaths", "15:24"), tap("toPiano", "15:25")]), both);
    assert.deepEqual(marked(street(200), PAST_MATHS), [["toMaths"], ["toPiano"]]);
  });

  test("another member's ride is never marked, and its child is not named", () => {
    const family = street(200, { driverMemberId: DAD.id });
    assert.deepEqual(told(family, [PAST_MATHS[0]]), ["Mom arrived at Maths, 15:24"]);
    assert.deepEqual(marked(family, [PAST_MATHS[0]]), [[]]);
    assert.deepEqual(told(family, PAST_MATHS), [AT_PIANO]);
    assert.deepEqual(told(family, [fence("Piano", "15:25"), fence("Maths", "15:27")]), [AT_PIANO]);
    assert.deepEqual(marked(family, [PAST_MATHS[0], fence("Maths", "15:38", DAD)]), [
      [],
      ["toMaths"],
    ]);
  });

  test("a car ride with no driver, and a walk that the member escorts, are theirs", () => {
    for (const fields of [{ driverMemberId: null }, { mode: "walk" }]) {
      assert.deepEqual(marked(street(200, fields), [PAST_MATHS[0]]), [["toMaths"]]);
    }
  });
});

test("noisy afternoons on a street name the right children, where every Enter does not", () => {
  const { handovers, wrong, missed, doubled } = scoreStreets(byHandovers, 200);
  assert.ok(handovers > 500);
  assert.deepEqual({ wrong, missed, doubled }, { wrong: 0, missed: 0, doubled: 0 });
  assert.ok(scoreStreets(byEveryEnter, 20).wrong > 0);
});

describe("in one building", () => {
  test("one notice names each child with their academy", () => {
    const entries = [fence("Piano", "15:25"), fence("Maths", "15:27"), tap("toMaths", "15:29")];
    assert.deepEqual(told(street(20), entries), [
      "Mom arrived at Piano and Maths, 15:25 (Seoyeon, Piano 15:30 / Minjun, Maths 15:40)",
    ]);
    assert.deepEqual(told(street(20), entries, "ko"), [
      "Mom, 15:25에 Piano, Maths에 도착했어요 (Seoyeon Piano 15:30 / Minjun Maths 15:40)",
    ]);
  });

  test("academies on either side of the fence's centre are one building", () => {
    const family = street(90);
    family.academies.push(academy("Abacus", -45));
    assert.deepEqual(marked(family, [fence("Piano", "15:25")]), [["toPiano", "toMaths"]]);
  });

  test("a muted academy gives no banner through its neighbour, but a tap there does", () => {
    const family = muting(street(20, { mode: "shuttle" }), "Piano");
    assert.deepEqual(told(family, [fence("Maths", "15:25")]), ["quiet"]);
    assert.deepEqual(told(family, [tap("toPiano", "15:25")]), [AT_PIANO]);
    assert.deepEqual(marked(muting(street(20), "Piano"), [fence("Maths", "15:25")]), [["toMaths"]]);
  });

  test("of one child's classes with no rides, the nearest is meant", () => {
    const family = familyWith(
      [academy("Piano", 0), academy("Art", 10)],
      [lesson("Piano", "15:30", "16:30"), lesson("Art", "17:00", "18:00")],
    );
    assert.match(told(family, [fence("Piano", "16:55")])[0], /at Art/);
    assert.match(told(family, [fence("Art", "16:35")])[0], /at Piano/);
  });

  test("a child who only changes rooms is not handed over then", () => {
    const family = familyWith(
      [academy("Piano", 0), academy("Art", 10)],
      [lesson("Piano", "15:30", "16:30"), lesson("Art", "16:35", "17:20")],
    );
    assert.deepEqual(told(family, [fence("Piano", "16:58")]), [
      "Mom arrived at Art, 16:58 (Seoyeon, ends 17:20)",
    ]);
  });
});

describe("a short class", () => {
  const classOnly = [lesson("Piano", "10:00", "10:40")];
  const rides = [
    ride("toPiano", "Piano-class", "09:45", "10:00"),
    ride("fromPiano", "Piano-class", "10:40", "10:55"),
  ];
  const familyOf = (events) => familyWith([academy("Piano", 0)], events);

  test("a late first arrival is the drop-off, and the next one the pickup", () => {
    const entries = [fence("Piano", "10:21"), fence("Piano", "10:24"), fence("Piano", "10:38")];
    for (const events of [classOnly, [...classOnly, ...rides]]) {
      assert.deepEqual(told(familyOf(events), entries), [
        "Mom arrived at Piano, 10:21 (Seoyeon, 10:00)",
        "Mom arrived at Piano, 10:38 (Seoyeon, ends 10:40)",
      ]);
    }
  });

  test("the other parent's drop-off, or one marked done, is not claimed again", () => {
    const [, byDad] = told(familyOf(classOnly), [
      fence("Piano", "09:58"),
      fence("Piano", "10:25", DAD),
    ]);
    assert.equal(byDad, "Dad arrived at Piano, 10:25 (Seoyeon, ends 10:40)");

    const done = { eventId: "toPiano", date: DATE, doneAt: iso("10:08") };
    const family = { ...familyOf([...classOnly, ...rides]), exceptions: [done] };
    assert.deepEqual(marked(family, [fence("Piano", "10:11")]), [[]]);
    assert.deepEqual(marked(family, [fence("Piano", "10:28")]), [["fromPiano"]]);
  });
});

describe("I've arrived", () => {
  test("hours early silences neither that ride's real arrival nor the drop-off's", () => {
    const entries = [tap("fromPiano", "15:00"), fence("Piano", "15:04"), fence("Piano", "17:28")];
    assert.deepEqual(told(street(900), entries), [
      "Mom arrived at Piano, 15:00 (Seoyeon, ends 17:30)",
      "Mom arrived at Piano, 15:04 (Seoyeon, 15:30)",
      "Mom arrived at Piano, 17:28 (Seoyeon, ends 17:30)",
    ]);
  });

  test("is told again when the fence spoke of a drive past, well before", () => {
    assert.deepEqual(told(street(900), [fence("Piano", "15:03"), tap("toPiano", "15:25")]), [
      AT_PIANO,
    ]);
  });

  test("marks another member's ride, since the parent says so", () => {
    assert.deepEqual(marked(street(900), [tap("toPiano", "15:25", DAD)]), [["toPiano"]]);
  });

  test("at a kindergarten names the siblings fetched there, and no other", () => {
    const dayAt = (id, title, childId) => [
      lesson(null, "09:00", "16:00", { id, kind: "other", title, childId }),
      ride(`from-${id}`, id, "16:00", "16:15", { childId }),
    ];
    const familyOf = (title) =>
      familyWith([], [...dayAt("a", "Sunshine", "seoyeon"), ...dayAt("b", title, "minjun")]);
    assert.deepEqual(told(familyOf("Sunshine"), [tap("from-a", "15:58")]), [
      "Mom arrived at Sunshine, 15:58 (Seoyeon, ends 16:00 / Minjun, ends 16:00)",
    ]);
    assert.deepEqual(marked(familyOf("Moonlight"), [tap("from-a", "15:58")]), [["from-a", "a"]]);
  });
});

describe("time to leave", () => {
  function remindersOf(family, leaveMinutes, memberId = MOM.id) {
    const data = { ...family, settings: [{ id: memberId, leaveMinutes }] };
    const now = core.instantOf(DATE, "14:00");
    return core
      .leaveRemindersAhead(data, core.plannerFor(data, now), memberId, now)
      .filter(({ date }) => date === DATE)
      .map(({ type, at, params }) => {
        return `${core.koreanTime(at)} ${core.noticeText({ type, params: params() }, "en").body}`;
      });
  }

  test("comes before each of the member's own rides, by the lead and the travel time", () => {
    const family = street(900, { driverMemberId: DAD.id, travelMinutes: 20 });
    assert.deepEqual(remindersOf(family, 10, DAD.id), [
      "15:00 Time to leave for toMaths (Minjun) at 15:30",
    ]);
    assert.equal(remindersOf(family, 0).length, 2);
    assert.deepEqual(remindersOf(family, null), []);
  });

  test("ends for a guardian with the plan", () => {
    const plan = { plan: "plus", planExpiresAt: iso("16:00") };
    const family = { ...street(900), family: plan, members: [{ ...MOM, role: "guardian" }] };
    assert.deepEqual([remindersOf(street(900), 5).length, remindersOf(family, 5).length], [3, 2]);
  });

  test("is one for a shared car, and none for a ride that is done", () => {
    const family = street(20, { tripId: "car", start: "15:20" });
    family.events[1].tripId = "car";
    family.exceptions.push({ eventId: "fromPiano", date: DATE, doneAt: iso("13:00") });
    assert.deepEqual(remindersOf(family, 5), [
      "15:10 Time to leave for toPiano (Seoyeon, Minjun) at 15:15",
    ]);
  });
});
