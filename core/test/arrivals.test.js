import assert from "node:assert/strict";
import { describe, test } from "node:test";
import * as core from "../src/index.js";
import {
  academy,
  east,
  familyWith,
  lesson,
  phoneAt,
  relayAll,
  ride,
} from "./support/neighbourhood.js";
import { everyEnter, scoreTrips, stateMachine } from "./support/noisyTrips.js";

const DATE = "2027-03-10";
const at = (time, date = DATE) => core.instantOf(date, time);
const fix = (metres, time, accuracy = 20) => ({ ...east(metres), accuracy, at: at(time) });

const fencesOf = (family, options) =>
  core.planFences({
    academies: family.academies,
    mutedAcademyIds: [],
    planner: core.plannerFor(family, 0),
    now: at("14:00"),
    limit: 20,
    ...options,
  });

describe("the decision", () => {
  const PLACE = { id: "p", ...east(0), academyIds: ["piano"] };

  /** Plays [type, time, fix, place] steps and gives the times of the arrivals. */
  function arrivalsOf(steps, isDue = false) {
    let presence = [];
    return steps.flatMap(([type, time, position = null, place = PLACE]) => {
      const signal = { type, placeId: place.id, at: at(time), fix: position };
      if (type === "watch") {
        presence = core.watchPlaces(presence, [place], signal);
        return [];
      }
      const result = core.readSignal(presence, signal, () => ({ academyId: "piano", isDue }));
      presence = result.presence;
      return result.arrival ? [time] : [];
    });
  }
  const OUTSIDE = ["watch", "14:00", fix(900, "14:00")];

  test("without a fix, an Enter is a baseline for ten minutes", () => {
    const after = (time) =>
      arrivalsOf([
        ["watch", "14:00"],
        ["enter", time],
      ]);
    assert.deepEqual([after("14:09"), after("14:10")], [[], ["14:10"]]);
  });

  test("a replayed Exit ends the baseline and does not restart the time away", () => {
    const steps = [
      ["watch", "14:00"],
      ["exit", "14:00"],
      ["enter", "14:02"],
      ["exit", "14:05"],
    ];
    assert.deepEqual(arrivalsOf([...steps, ["exit", "14:14"], ["enter", "14:15"]]), [
      "14:02",
      "14:15",
    ]);
  });

  test("opening the app just before a delayed Enter does not swallow it", () => {
    const steps = [OUTSIDE, ["watch", "15:26", fix(10, "15:26")], ["enter", "15:27"]];
    assert.deepEqual(arrivalsOf(steps), ["15:27"]);
  });

  test("a fix far away stands in for an Exit that was lost", () => {
    const steps = [OUTSIDE, ["enter", "15:00"], ["watch", "16:00", fix(900, "16:00")]];
    assert.deepEqual(arrivalsOf([...steps, ["enter", "16:05"]]), ["15:00", "16:05"]);
  });

  describe("after a lost Exit", () => {
    const FAR = { id: "far", ...east(400), academyIds: ["maths"] };
    const NEXT_DOOR = { id: "next", ...east(200), academyIds: ["art"] };

    /** Enters Piano at 15:00, then plays [type, instant, place, fix] steps. Is the last an arrival? */
    function isToldAfter(steps, isDue = true) {
      const start = { at: at("14:00"), fix: fix(-900, "14:00") };
      let result = { presence: core.watchPlaces([], [PLACE, FAR, NEXT_DOOR], start) };
      for (const [type, time, place = PLACE, position] of [["enter", at("15:00")], ...steps]) {
        const signal = { type, placeId: place.id, at: time, fix: position };
        result = core.readSignal(result.presence, signal, () => ({ academyId: "piano", isDue }));
      }
      return Boolean(result.arrival);
    }
    const FRIDAY = at("15:26", "2027-03-12");

    test("the class two days later is told, and a replay with nothing due is not", () => {
      assert.equal(isToldAfter([["enter", FRIDAY]]), true);
      assert.equal(isToldAfter([["enter", FRIDAY]], false), false);
    });

    test("an Exit replayed just before that class does not swallow it", () => {
      const exit = ["exit", FRIDAY - 2 * core.MINUTE_MS];
      assert.equal(isToldAfter([exit, ["enter", FRIDAY]]), true);
    });

    test("each Enter starts the twelve hours again", () => {
      const morning = ["enter", at("04:00", "2027-03-11")];
      assert.equal(isToldAfter([morning]), true);
      assert.equal(isToldAfter([["enter", at("22:00")], morning]), false);
    });

    test("a distant fence ends the visit, and a neighbouring or a stray one does not", () => {
      const backAfter = (place, position) =>
        isToldAfter([
          ["enter", at("16:25"), place, position],
          ["enter", at("16:30")],
        ]);
      assert.equal(backAfter(FAR), true);
      assert.equal(backAfter(NEXT_DOOR), false);
      assert.equal(backAfter(FAR, fix(10, "16:25")), false);
    });
  });

  test("a few minutes away is enough when another handover has come due", () => {
    const planner = core.plannerFor(familyWith([], [lesson("piano", "15:40", "16:40")]), 0);
    const arrivalsWith = (...steps) =>
      phoneAt([PLACE])(
        steps.map(([type, time]) => ({ type, placeId: PLACE.id, at: at(time) })),
        planner,
      ).length;
    const back = (time) => [
      ["exit", "15:25"],
      ["enter", time],
    ];
    assert.equal(arrivalsWith(["enter", "15:05"], ...back("15:30")), 2);
    assert.equal(arrivalsWith(["enter", "15:05"], ...back("15:26")), 1);
    assert.equal(arrivalsWith(["enter", "15:15"], ...back("15:30")), 1);
  });

  test("nudging the pin while inside announces nothing", () => {
    const moved = { ...PLACE, id: "q", ...east(30) };
    const steps = [OUTSIDE, ["enter", "15:00"], ["watch", "15:05", null, moved]];
    assert.deepEqual(arrivalsOf([...steps, ["enter", "15:40", null, moved]]), ["15:00"]);
  });

  test("only a fresh, accurate fix far away drops an Enter, and not when a class is due", () => {
    const count = (position, isDue) =>
      arrivalsOf([OUTSIDE, ["enter", "15:00", position]], isDue).length;
    assert.equal(count(fix(600, "15:00")), 0);
    assert.equal(count(fix(600, "15:00"), true), 1);
    assert.equal(count(fix(600, "14:58")), 1);
    assert.equal(count(fix(600, "15:00", 150)), 1);
    assert.equal(count(fix(600, "15:00", null)), 1);
    assert.equal(count(fix(280, "15:00")), 1);
  });

  test("noisy trips give one notice a visit, where announcing every Enter does not", () => {
    const { visits, ...faults } = scoreTrips(stateMachine(), 200);
    assert.ok(visits > 200);
    assert.deepEqual(
      Object.entries(faults).filter(([, count]) => count > 0),
      [],
    );
    assert.ok(scoreTrips(everyEnter(), 200).fromRestart > 0);
  });
});

describe("fences", () => {
  test("each academy is watched or has a reason", () => {
    const family = familyWith([
      academy("watched", 0, { leftOn: "2027-03-11" }),
      academy("left", 1000, { leftOn: DATE }),
      academy("muted", 2000),
      { id: "noPin", lat: null, lng: null },
    ]);
    const { places, stateOf } = fencesOf(family, { mutedAcademyIds: ["muted"] });
    assert.deepEqual(stateOf, { watched: "watched", left: "left", muted: "muted", noPin: "noPin" });
    assert.equal(places.length, 1);
  });

  test("a street of academies is not chained into one place", () => {
    const street = Array.from({ length: 12 }, (_, index) => academy(`a${index}`, index * 40));
    const { places } = fencesOf(familyWith(street));
    assert.equal(places.flatMap(({ academyIds }) => academyIds).length, 12);
    assert.ok(places.every(({ academyIds }) => academyIds.length <= 3));
    assert.deepEqual(fencesOf(familyWith(street.toReversed())).places, places);
  });

  test("over the limit, a class just ended still counts and this morning's does not", () => {
    const family = familyWith(
      [academy("morning", 0), academy("justEnded", 1000), academy("evening", 2000)],
      [
        lesson("morning", "09:00", "10:00"),
        lesson("justEnded", "13:00", "13:45"),
        lesson("evening", "19:00", "20:00"),
      ],
    );
    const { stateOf } = fencesOf(family, { limit: 2 });
    assert.deepEqual(stateOf, { morning: "overLimit", justEnded: "watched", evening: "watched" });
  });
});

describe("the relay", () => {
  const family = familyWith(
    [academy("piano", 0), academy("art", 220), academy("swim", 900)],
    [
      lesson("piano", "15:30", "16:10"),
      ride("dropOff", "piano-class", "15:15", "15:30"),
      ride("pickup", "piano-class", "16:10", "16:25"),
      lesson("swim", "15:30", "16:30", { childId: "minjun" }),
    ],
  );
  const sent = (academyId, time, rideId) => ({
    id: `${academyId}-${time}`,
    academyId,
    arrivedAt: new Date(at(time)).toISOString(),
    rideId,
  });
  const told = (entries, language = "en", data = family) =>
    relayAll(data, entries).notices.map(({ params, quiet }) =>
      quiet ? "quiet" : core.noticeText({ type: "arrival", params }, language).body,
    );

  test("names who, where, when and for whose class", () => {
    const visits = [sent("piano", "15:26"), sent("piano", "16:08")];
    assert.deepEqual(told(visits), [
      "Mom arrived at piano, 15:26 (Seoyeon, 15:30)",
      "Mom arrived at piano, 16:08 (Seoyeon, ends 16:10)",
    ]);
    assert.equal(told(visits, "ko")[0], "Mom, 15:26에 piano에 도착했어요 (Seoyeon 15:30)");
  });

  test("marks the class and the nearer of its rides", () => {
    const { records } = relayAll(family, [sent("piano", "15:42"), sent("piano", "16:08")]);
    assert.deepEqual(
      records.map(({ eventIds }) => eventIds.toSorted()),
      [
        ["dropOff", "piano-class"],
        ["piano-class", "pickup"],
      ],
    );
  });

  test("is quiet more than 30 minutes from anything, and when the child is absent", () => {
    assert.deepEqual(told([sent("swim", "14:59")]), ["quiet"]);
    assert.notDeepEqual(told([sent("swim", "15:00")]), ["quiet"]);
    const absent = { ...family, absences: [{ eventId: "piano-class", date: DATE }] };
    assert.deepEqual(told([sent("piano", "15:26")], "en", absent), ["quiet"]);
  });

  test("looks across midnight", () => {
    const late = familyWith(
      [academy("study", 0)],
      [lesson("study", "22:00", "23:50", { weekdays: [2] })],
    );
    assert.match(told([sent("study", "00:05")], "en", late)[0], /ends 23:50/);
  });

  test("neighbouring fences are one stop, named for the academy with a class", () => {
    const expected = ["Mom arrived at piano, 15:26 (Seoyeon, 15:30)"];
    assert.deepEqual(told([sent("art", "15:23"), sent("piano", "15:26")]), expected);
    assert.deepEqual(told([sent("piano", "15:26"), sent("art", "15:31")]), expected);
    assert.equal(told([sent("piano", "15:26"), sent("art", "15:32")]).length, 2);
    assert.equal(told([sent("piano", "15:26"), sent("swim", "15:28")]).length, 2);
  });

  test("a tap and the fence are one notice, in either order", () => {
    assert.equal(told([sent("piano", "15:05"), sent("piano", "15:29", "dropOff")]).length, 1);
    assert.equal(told([sent("piano", "15:15", "dropOff"), sent("piano", "15:28")]).length, 1);
    assert.deepEqual(told([sent("piano", "14:40"), sent("piano", "15:05", "dropOff")]), [
      "Mom arrived at piano, 15:05 (Seoyeon, 15:30)",
    ]);
  });

  test("a tap on the pickup is news after the drop-off, however late", () => {
    assert.equal(told([sent("piano", "15:38"), sent("piano", "16:05", "pickup")]).length, 2);
    assert.match(told([sent("piano", "17:30", "pickup")])[0], /17:30 \(Seoyeon, ends 16:10\)/);
  });
});
