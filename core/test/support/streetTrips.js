// Seeded afternoons on a street of academies: what two parents really did, and what their phones
// reported. Nothing here uses the rules under test. Positions are metres along the street.
import fc from "fast-check";
import { addDays, instantOf, MINUTE_MS, toClock } from "../../src/index.js";
import { academy, DAD, east, familyWith, lesson, MOM, ride } from "./neighbourhood.js";

const AFTERNOONS_A_STREET = 10;
const HOME = -1500;
const FENCE = 150;
const MS_A_METRE = MINUTE_MS / 500;
const STOP_MS = 3 * MINUTE_MS;
/** One stop serves the building's handovers that are due this soon after its first. */
const TOGETHER_MS = 15 * MINUTE_MS;
const CHILDREN = ["Seoyeon", "Minjun", "Hajun"].map((name) => ({ id: name, name }));

const sometimes = (percent) => fc.nat(99).map((roll) => roll < percent);
const listOf = (arbitrary, minLength, maxLength = minLength) =>
  fc.array(arbitrary, { minLength, maxLength, size: "max" });
const way = fc.constantFrom("mom", "mom", "dad", "dad", "shuttle", "walk", "notEntered");

const crossingNoise = fc.record({
  unreported: sometimes(5),
  exitLost: sometimes(10),
  doubled: sometimes(30),
  coldStart: sometimes(30),
  jitters: sometimes(20),
  hasFix: sometimes(60),
});
const afternoon = fc.record({
  daysLater: fc.integer({ min: 1, max: 3 }),
  // Only a lone driver leaves rides out: with two, nothing could say whose they are.
  momAlone: sometimes(30),
  delaySeconds: fc.nat(360),
  minutesEarly: fc.nat(8),
  resent: sometimes(20),
  noise: listOf(crossingNoise, 23),
  classes: listOf(
    fc.record({
      academy: fc.nat(99),
      start: fc.nat(8).map((step) => 15 * 60 + 10 + step * 5),
      minutes: fc.constantFrom(40, 50, 60, 90, 120),
      ways: listOf(way, 2),
    }),
    CHILDREN.length,
  ),
});
const street = fc.record({
  buildings: listOf(
    fc.record({ after: fc.constantFrom(200, 200, 250, 400, 900), doors: listOf(fc.nat(40), 1, 3) }),
    2,
    4,
  ),
  momMutes: sometimes(25),
  afternoons: listOf(afternoon, AFTERNOONS_A_STREET),
});

function academiesOf(buildings) {
  let metres = 0;
  return buildings.flatMap(({ after, doors }, building) => {
    metres += after;
    return doors.map((door, index) =>
      academy(`No. ${building}-${index}`, metres + door, { building, metres: metres + door }),
    );
  });
}

/** The day's events, and each `{ by, child, academy, ends, dueAt }` that a parent carries out. */
function scheduleOf({ classes, momAlone }, academies, date) {
  const duties = [];
  const events = classes.flatMap((planned, index) => {
    const { id: childId } = CHILDREN[index];
    const there = academies[planned.academy % academies.length];
    const times = [planned.start, planned.start + planned.minutes];
    const own = { childId, weekdays: null, date };
    const rides = planned.ways.flatMap((wanted, edge) => {
      const how = { dad: momAlone ? "mom" : "dad", notEntered: momAlone ? wanted : "shuttle" };
      const chosen = how[wanted] ?? wanted;
      const by = { mom: MOM, dad: DAD, notEntered: MOM }[chosen];
      const dueAt = instantOf(date, toClock(times[edge]));
      if (by) duties.push({ by, child: childId, academy: there, ends: edge === 1, dueAt });
      if (chosen === "notEntered") return [];
      const hours = (edge ? [0, 15] : [-15, 0]).map((offset) => toClock(times[edge] + offset));
      const carried = { driverMemberId: by?.id, mode: by ? "car" : chosen };
      return ride(`${childId}-${edge}`, childId, ...hours, { ...own, ...carried });
    });
    return [lesson(there.id, ...times.map(toClock), { ...own, id: childId }), ...rides];
  });
  return { events, duties: duties.sort((a, b) => a.dueAt - b.dueAt) };
}

/** A parent's way as `{ at, metres }` corners. Each duty gets the `doneAt` of its stop. */
function drive(duties, date, minutesEarly) {
  const path = [{ at: instantOf(date, "12:00"), metres: HOME }];
  const msTo = (metres) => Math.abs(metres - path.at(-1).metres) * MS_A_METRE;
  const go = (metres, notBefore = 0) => {
    const leavesAt = Math.max(path.at(-1).at, notBefore - msTo(metres));
    path.push({ ...path.at(-1), at: leavesAt }, { at: leavesAt + msTo(metres), metres });
  };
  for (const duty of duties) {
    if (duty.doneAt) continue;
    if (duty.dueAt - path.at(-1).at > 30 * MINUTE_MS) go(HOME);
    go(duty.academy.metres, duty.dueAt - minutesEarly * MINUTE_MS);
    const { at, metres } = path.at(-1);
    for (const other of duties) {
      const isHere = other.academy.building === duty.academy.building;
      if (isHere && other.dueAt - duty.dueAt <= TOGETHER_MS) other.doneAt ??= at;
    }
    path.push({ at: at + STOP_MS, metres });
  }
  go(HOME);
  return path;
}

function positionAt(path, at) {
  const next = path.findIndex((corner) => corner.at > at);
  if (next <= 0) return HOME;
  const [from, to] = [path[next - 1], path[next]];
  return from.metres + ((to.metres - from.metres) * (at - from.at)) / (to.at - from.at);
}

/** Each `{ place, from, to }` that the parent spent inside a fence, passing or stopping. */
function visitsOn(path, places) {
  const visitsTo = (place) => {
    const times = path.slice(1).flatMap((to, index) => {
      const from = path[index];
      return [place.metres - FENCE - 0.5, place.metres + FENCE + 0.5]
        .filter((edge) => from.metres < edge !== to.metres < edge)
        .map((edge) => from.at + Math.abs(edge - from.metres) * MS_A_METRE)
        .sort((a, b) => a - b);
    });
    return times.flatMap((from, index) => (index % 2 ? [] : { place, from, to: times[index + 1] }));
  };
  return places.flatMap(visitsTo).sort((a, b) => a.from - b.from);
}

/** What the platform reports of a visit: late, twice, with replays and jitter, or not at all. */
function signalsOf({ place, from, to, ...noise }, path, places, delayMs) {
  if (noise.unreported) return [];
  const signal = (type, { id }, at) => {
    const metres = positionAt(path, at);
    const fix = noise.hasFix && type === "enter" ? { ...east(metres), accuracy: 30, at } : null;
    return { type, placeId: id, at, fix, metres };
  };
  const at = Math.round(from + delayMs);
  const sideOf = (other) =>
    Math.abs(other.metres - positionAt(path, at)) > FENCE ? "exit" : "enter";
  const staysAWhile = to - from > STOP_MS;
  return [
    ...(noise.coldStart ? places.map((other) => signal(sideOf(other), other, at - 1)) : []),
    signal("enter", place, at),
    noise.doubled && signal("enter", place, at + 50),
    noise.jitters && staysAWhile && signal("exit", place, at + 15_000),
    noise.jitters && staysAWhile && signal("enter", place, at + 45_000),
    !noise.exitLost && signal("exit", place, Math.round(to + delayMs)),
  ].filter(Boolean);
}

/** One parent's `{ duties, visits, signals }` on an afternoon. Visits carry the reports' delay. */
export function tripOf({ date, duties, minutesEarly, delaySeconds, noise }, parent, places) {
  const own = duties.filter(({ by }) => by === parent).map((duty) => ({ ...duty }));
  const path = drive(own, date, minutesEarly);
  const delayMs = delaySeconds * 1000;
  const visits = visitsOn(path, places).map((visit, index) => ({
    ...visit,
    ...noise[(index + (parent === DAD ? 11 : 0)) % noise.length],
  }));
  const signals = visits.flatMap((visit) => signalsOf(visit, path, places, delayMs));
  return { duties: own, visits, delayMs, signals: signals.sort((a, b) => a.at - b.at) };
}

/** Streets, each `{ family, afternoons }`, that hold `count` afternoons in all. */
export function streetsOf(count, seed = 20270310) {
  const options = { numRuns: Math.ceil(count / AFTERNOONS_A_STREET), seed, unbiased: true };
  return fc.sample(street, options).map(({ buildings, momMutes, afternoons }) => {
    const academies = academiesOf(buildings);
    const settings = [{ id: MOM.id, mutedAcademyIds: momMutes ? [academies[0].id] : [] }];
    let date = "2027-03-02";
    return {
      family: { ...familyWith(academies), children: CHILDREN, settings },
      afternoons: afternoons.map((plan) => {
        date = addDays(date, plan.daysLater);
        return { ...plan, date, ...scheduleOf(plan, academies, date) };
      }),
    };
  });
}
