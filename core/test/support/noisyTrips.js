// Seeded trips as the platforms report them, scored against what the parent really did.
import fc from "fast-check";
import * as core from "../../src/index.js";
import { academy, east, familyWith, lesson, phoneAt, relayAll } from "./neighbourhood.js";

const { MINUTE_MS, addDays, instantOf } = core;

const FAMILY = familyWith(
  [
    academy("piano", 0),
    academy("maths", 2000),
    academy("english", 2020),
    academy("art", 4000),
    academy("swim", 4220),
    academy("abacus", 6000),
  ],
  [
    lesson("piano", "15:30", "16:40"),
    lesson("english", "15:30", "16:40"),
    lesson("swim", "15:30", "16:40", { childId: "minjun" }),
  ],
);
const PLANNER = core.plannerFor(FAMILY, 0);
const { places: PLACES } = core.planFences({
  academies: FAMILY.academies,
  mutedAcademyIds: [],
  planner: PLANNER,
  now: 0,
  limit: 20,
});
const HOME = east(-3000);

const twoStops = (through) => [
  { through, from: "15:20", minutes: 8, expected: true },
  { through, from: "16:35", minutes: 8, expected: true },
];
const OUTINGS = {
  dropOffAndPickup: twoStops(["piano"]),
  oneBuilding: twoStops(["english"]),
  neighbours: twoStops(["art", "swim"]),
  waitThroughClass: [{ through: ["piano"], from: "15:20", minutes: 85, expected: true }],
  errand: [{ through: ["abacus"], from: "15:20", minutes: 8, expected: false }],
  offHours: [{ through: ["piano"], from: "11:00", minutes: 20, expected: false }],
};

const sometimes = (percent) => fc.nat(99).map((roll) => roll < percent);
const visitNoise = fc.record({
  delaySeconds: fc.nat(360),
  secondsToNeighbour: fc.nat(180),
  unreported: sometimes(5),
  doubled: sometimes(30),
  coldStart: sometimes(50),
  jitters: fc.nat(3),
  restarts: fc.nat(2),
  hasFix: sometimes(60),
});
const trip = fc.record({
  outing: fc.constantFrom(...Object.keys(OUTINGS)),
  noise: fc.tuple(visitNoise, visitNoise),
  strayEnter: sometimes(10),
  resent: sometimes(20),
});

const placeOf = (academyId) => PLACES.find(({ academyIds }) => academyIds.includes(academyId));
const fixAt = (position, at) => ({ lat: position.lat, lng: position.lng, accuracy: 30, at });

const replay = (inside, at) =>
  PLACES.map((place) => ({
    type: inside.includes(place) ? "enter" : "exit",
    placeId: place.id,
    at,
    restart: true,
  }));

function signalsOfVisit({ through, startsAt, minutes }, noise) {
  const places = through.map(placeOf);
  const firstAt = startsAt + noise.delaySeconds * 1000;
  const settledAt = firstAt + noise.secondsToNeighbour * 1000 + 1000;
  const signals = [];
  const add = (type, place, at) =>
    signals.push({ type, placeId: place.id, at, fix: noise.hasFix ? fixAt(place, at) : null });

  places.forEach((place, index) => {
    const at = index === 0 ? firstAt : settledAt - 1000;
    add("enter", place, at);
    if (noise.doubled) add("enter", place, at + 50);
    for (let turn = 0; turn < noise.jitters; turn += 1) {
      add("exit", place, settledAt + (turn * 60 + 15) * 1000);
      add("enter", place, settledAt + (turn * 60 + 45) * 1000);
    }
    add("exit", place, settledAt + minutes * MINUTE_MS);
  });
  if (noise.coldStart) signals.push(...replay(places.slice(0, 1), firstAt));
  for (let turn = 1; turn <= noise.restarts; turn += 1) {
    const at = settledAt + (minutes * MINUTE_MS * turn) / 2.1;
    signals.push({ type: "register", at, fix: noise.hasFix ? fixAt(places.at(-1), at) : null });
    signals.push(...replay(places, at + 1));
  }
  return signals;
}

function playTrip({ outing, noise, strayEnter }, date) {
  const visits = OUTINGS[outing]
    .map((visit, index) => ({ ...visit, startsAt: instantOf(date, visit.from), ...noise[index] }))
    .filter(({ unreported }) => !unreported);
  const morning = instantOf(date, "08:00");
  const signals = [
    { type: "register", at: morning, fix: null },
    ...replay([], morning + 1),
    ...visits.flatMap((visit) => signalsOfVisit(visit, visit)),
  ];
  if (strayEnter) {
    const [at, placeId] = [instantOf(date, "09:00"), placeOf("abacus").id];
    signals.push({ type: "enter", placeId, at, fix: fixAt(HOME, at) });
    signals.push({ type: "exit", placeId, at: at + MINUTE_MS });
  }
  return { visits, signals: signals.sort((a, b) => a.at - b.at) };
}

/** The product: the phone's state machine, then the backend's relay. */
export function stateMachine() {
  const phone = phoneAt(PLACES);
  return (signals, { resent }) => {
    const sent = phone(signals, PLANNER);
    const { notices } = relayAll(FAMILY, resent ? [...sent, ...sent] : sent, PLANNER);
    return notices.map(({ params, quiet }) => ({ at: Date.parse(params.arrivedAt), quiet }));
  };
}

export const everyEnter = () => (signals) =>
  signals.filter(({ type }) => type === "enter").map(({ at }) => ({ at, quiet: false }));

/** Counts what went wrong when `notify(signals, trip)` gives each trip's notices. */
export function scoreTrips(notify, count) {
  const trips = fc.sample(trip, { numRuns: count, seed: 20270310, unbiased: true });
  const score = {
    visits: 0,
    missed: 0,
    doubled: 0,
    fromRestart: 0,
    withoutVisit: 0,
    splitStops: 0,
    needlessBanners: 0,
  };
  trips.forEach((plan, index) => {
    const { visits, signals } = playTrip(plan, addDays("2027-03-01", index));
    const notices = notify(signals, plan);
    const onlyReplaysAt = (at) =>
      signals.every((signal) => signal.at !== at || signal.restart || signal.type !== "enter");
    score.fromRestart += notices.filter(({ at }) => onlyReplaysAt(at)).length;
    score.withoutVisit += notices.length;
    for (const { startsAt, minutes, expected, through } of visits) {
      const endsAt = startsAt + (minutes + 10) * MINUTE_MS;
      const told = notices.filter(({ at }) => startsAt <= at && at <= endsAt);
      const banners = told.filter(({ quiet }) => !quiet).length;
      score.visits += 1;
      score.withoutVisit -= told.length;
      score.doubled += Math.max(0, told.length - 1);
      if ((expected ? banners : told.length) === 0) score.missed += 1;
      if (through.length > 1 && told.length !== 1) score.splitStops += 1;
      if (!expected) score.needlessBanners += banners;
    }
  });
  return score;
}
