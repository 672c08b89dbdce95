import assert from "node:assert/strict";
import { test } from "node:test";
import {
  createPlanner,
  currentTrip,
  firstTripAfter,
  isTripOver,
  memberTrips,
  RECORD_COLORS,
  subjectOf,
  toMinutes,
} from "../src/index.js";
import { exception, family, lesson, ride } from "./support/families.js";

const MONDAY = "2027-03-08";

const events = [
  ride("ann-there", "15:00-15:20", { tripId: "car" }),
  ride("ben-there", "15:00-15:30", { tripId: "car", childId: "ben" }),
  lesson("swim", "15:30-16:30", { childId: "ben" }),
  ride("dads", "16:30-16:50", { childId: "ben", driverMemberId: "dad" }),
  ride("bus", "17:00-17:20", { mode: "shuttle", driverMemberId: null }),
  ride("walk", "18:00-18:10", { mode: "walk" }),
];
const momsTrips = (records) =>
  memberTrips(createPlanner(family({ events, ...records })).day(MONDAY), "mom");
const idsOf = (trip) => trip.rides.map(({ eventId }) => eventId);

test("a member's trips are one for each car, with the walks that they join", () => {
  const trips = momsTrips();
  assert.deepEqual(trips.map(idsOf), [["ann-there", "ben-there"], ["walk"]]);
  assert.deepEqual(
    trips.map(({ next }) => next?.eventId),
    ["swim", undefined],
  );
  const exceptions = [exception("ann-there", MONDAY, { cancelled: true })];
  assert.deepEqual(momsTrips({ exceptions }).map(idsOf), [["ben-there"], ["walk"]]);
});

test("a trip stays for half an hour after its end, unless it is done", () => {
  const [car, walk] = momsTrips();
  assert.equal(currentTrip([car, walk], toMinutes("15:25")), car);
  assert.equal(currentTrip([car, walk], toMinutes("15:30")), walk);
  assert.equal(isTripOver(car, toMinutes("15:59")), false);
  assert.equal(isTripOver(car, toMinutes("16:00")), true);

  const doneAt = "2027-03-08T06:10:00Z";
  const exceptions = idsOf(car).map((id) => exception(id, MONDAY, { doneAt }));
  const trips = momsTrips({ exceptions });
  assert.equal(currentTrip(trips, toMinutes("15:15")), trips[1]);
  assert.equal(isTripOver(trips[0], toMinutes("15:30")), true);
});

test("a member's next trip is looked for a week ahead", () => {
  const planner = createPlanner(family({ events }));
  assert.equal(firstTripAfter(planner, "dad", MONDAY).date, "2027-03-15");
  assert.equal(firstTripAfter(planner, "grandma", MONDAY), null);
});

test("a title's subject is what the class is, not whose it is", () => {
  for (const [title, subject] of [
    ["소리샘 피아노", "피아노"],
    ["소리샘피아노학원", "피아노"],
    ["영어 독해", "영어"],
    ["햇살영어학원", "영어"],
    ["리딩트리 어학원", "어학원"],
    ["호기심 과학교실", "과학"],
    ["대치동 초등 영재 사고력 수학 심화 경시대비반", "수학"],
    ["한빛 서예 학원", "서예"],
    ["푸른 펜싱클럽 2관", "펜싱"],
    ["학원", "학원"],
    ["Smart Kids Piano Academy", "Piano"],
    ["Junior Fencing Club", "Fencing"],
  ]) {
    assert.equal(subjectOf(title), subject);
  }
});

/** A colour in OKLab, where 0.02 is about the least difference that people see. */
function oklab(color) {
  const [r, g, b] = [1, 3, 5]
    .map((at) => parseInt(color.slice(at, at + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  const l = Math.cbrt(0.4122 * r + 0.5363 * g + 0.0514 * b);
  const m = Math.cbrt(0.2119 * r + 0.6807 * g + 0.1074 * b);
  const s = Math.cbrt(0.0883 * r + 0.2817 * g + 0.63 * b);
  return [
    0.2105 * l + 0.7936 * m - 0.0041 * s,
    1.978 * l - 2.4286 * m + 0.4506 * s,
    0.0259 * l + 0.7828 * m - 0.8087 * s,
  ];
}

test("default colours that can lie side by side are further apart than blue and violet", () => {
  const distance = (a, b) => Math.hypot(...oklab(a).map((value, axis) => value - oklab(b)[axis]));
  const least = 1.4 * distance("#2563EB", "#7C3AED");
  RECORD_COLORS.forEach((color, index) => {
    for (const other of RECORD_COLORS.slice(index < 5 ? 0 : index - 1, index)) {
      assert.ok(distance(color, other) > least, `${color} and ${other}`);
    }
  });
});
