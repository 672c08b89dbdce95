// A small family and its academies, for the arrival tests and benchmark.
import { computeDestinationPoint } from "geolib";
import { nearestDue, planRelay, plannerFor, readSignal, watchPlaces } from "../../src/index.js";

const CENTRE = { lat: 37.4979, lng: 127.0605 };
const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];

export const MOM = { id: "mom", displayName: "Mom", role: "parent" };
export const DAD = { id: "dad", displayName: "Dad", role: "parent" };

/** The point this many metres east of the neighbourhood's centre. */
export function east(metres) {
  const { latitude, longitude } = computeDestinationPoint(CENTRE, metres, 90);
  return { lat: latitude, lng: longitude };
}

export const academy = (id, metres, more) => ({ id, name: id, ...east(metres), ...more });

export const lesson = (academyId, start, end, more) => ({
  id: `${academyId}-class`,
  childId: "seoyeon",
  kind: "academy",
  title: academyId,
  academyId,
  weekdays: EVERY_DAY,
  start,
  end,
  ...more,
});

export const ride = (id, forEventId, start, end, more) =>
  lesson(null, start, end, {
    id,
    kind: "ride",
    title: id,
    forEventId,
    driverMemberId: MOM.id,
    ...more,
  });

export const familyWith = (academies, events = []) => ({
  family: { plan: "free" },
  members: [MOM, DAD],
  children: [
    { id: "seoyeon", name: "Seoyeon" },
    { id: "minjun", name: "Minjun" },
  ],
  academies,
  events,
  exceptions: [],
  breaks: [],
  absences: [],
  schoolDays: [],
  settings: [],
  arrivals: [],
});

/** A phone that watches `places`. Called with signals, it gives the arrivals that it would send. */
export function phoneAt(places) {
  let presence = watchPlaces([], places, { at: 0, fix: null });
  return (signals, planner) =>
    signals.flatMap((signal, index) => {
      if (signal.type === "register") {
        presence = watchPlaces(presence, places, signal);
        return [];
      }
      const result = readSignal(presence, signal, (ids, at) => nearestDue(planner, ids, at));
      presence = result.presence;
      if (!result.arrival) return [];
      const { academyId, at } = result.arrival;
      return { id: `a${index}`, academyId, arrivedAt: new Date(at).toISOString() };
    });
}

/** Relays sent arrivals (Mom's, unless `by` another) as the backend does, and gives the records and the recipient's notices. */
export function relayAll(family, entries, planner = plannerFor(family, 0)) {
  const records = new Map();
  const notices = new Map();
  for (const { by = MOM, ...entry } of entries) {
    const plan = planRelay({ ...family, arrivals: [...records.values()] }, planner, by, entry);
    records.set(plan.id, { ...records.get(plan.id), ...plan.fields, id: plan.id });
    if (plan.notice) notices.set(plan.id, plan.notice);
  }
  return { records: [...records.values()], notices: [...notices.values()] };
}
