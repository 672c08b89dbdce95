// Scores the children that notices name against the handovers of streetTrips.js.
import * as core from "../../src/index.js";
import { DAD, MOM, phoneAt, relayAll } from "./neighbourhood.js";
import { streetsOf, tripOf } from "./streetTrips.js";

const { MINUTE_MS } = core;
const DISTANT_METRES = 300;
const DUE_MS = 30 * MINUTE_MS;
const LONGEST_JITTER_MS = 3 * MINUTE_MS;

const mutedBy = (family, { id }) => core.findRecord(family.settings, id)?.mutedAcademyIds ?? [];

function placesOf(family, parent) {
  const { academies } = family;
  const mutedAcademyIds = mutedBy(family, parent);
  const { places } = core.planFences({ academies, mutedAcademyIds, now: 0, limit: 20 });
  const metresOf = (place) => academies.find(({ lng }) => lng === place.lng).metres;
  return places.map((place) => ({ ...place, metres: metresOf(place) }));
}

/** The product. Gives `{ who, at, name, academy, ends }` for each child named in a banner. */
export function byHandovers(drivers) {
  const phones = drivers.map(({ places }) => phoneAt(places));
  return (family, planner, trips, resent) => {
    const sent = trips
      .flatMap(({ signals, parent }, index) =>
        phones[index](signals, planner).map((entry) => ({
          ...entry,
          id: parent.id + entry.id,
          by: parent,
        })),
      )
      .sort((a, b) => a.arrivedAt.localeCompare(b.arrivedAt));
    const { notices } = relayAll(family, resent ? [...sent, ...sent] : sent, planner);
    return notices.flatMap(({ params: { who, arrivedAt, children }, quiet }) =>
      quiet ? [] : children.map((child) => ({ ...child, who, at: Date.parse(arrivedAt) })),
    );
  };
}

/** The naive rule: every Enter names each child whose class there starts or ends in 30 minutes. */
export const byEveryEnter = () => (family, planner, trips) =>
  trips.flatMap(({ signals, parent, places }) =>
    signals
      .filter(({ type }) => type === "enter")
      .flatMap(({ at, placeId }) =>
        family.events
          .filter(({ academyId }) =>
            core.findRecord(places, placeId).academyIds.includes(academyId),
          )
          .flatMap(({ childId: name, academyId: academy, date, start, end }) =>
            [start, end]
              .filter((time) => Math.abs(core.instantOf(date, time) - at) <= DUE_MS)
              .map((time) => ({ who: parent.displayName, at, name, academy, ends: time === end })),
          ),
      ),
  );

/** An Exit was lost, and nothing since shows that the parent left: the Enter may be a replay. */
function looksLikeOneVisit({ place, from }, { signals, delayMs, places }) {
  const enteredAt = from + delayMs;
  const isEnter = ({ type, placeId }) => type === "enter" && placeId === place.id;
  const isDistant = (metres) => Math.abs(metres - place.metres) > DISTANT_METRES;
  const showsLeaving = ({ type, placeId, at, fix, metres }) =>
    type === "exit"
      ? placeId === place.id && enteredAt - at >= LONGEST_JITTER_MS
      : isDistant(core.findRecord(places, placeId).metres) || (fix && isDistant(metres));
  const before = signals.filter(({ at }) => at < enteredAt - 2);
  const last = before.findLastIndex(isEnter);
  return last >= 0 && !before.slice(last + 1).some(showsLeaving);
}

function scoreTrip(score, trip, family, named) {
  const own = named.filter(({ who }) => who === trip.parent.displayName);
  score.wrong += own.length;
  for (const { child, academy, ends, dueAt, doneAt } of trip.duties) {
    if (mutedBy(family, trip.parent).includes(academy.id)) continue;
    const ofChild = own.filter((one) => one.name === child && one.academy === academy.id);
    const told = ofChild.filter((one) => one.ends === ends);
    const visit = trip.visits.find(
      ({ place, from, to }) =>
        place.academyIds.includes(academy.id) && from <= doneAt && doneAt <= to,
    );
    const isDuringStop = ({ at }) => visit.from - 2 <= at && at <= visit.to + trip.delayMs;
    score.wrong -= told.length;
    score.doubled += Math.max(0, told.length - 1);
    if (told.length > 0 && !told.some(isDuringStop)) score.drivenPast += 1;
    // A parent who waits inside the fence from long before crosses nothing that could be reported.
    if (visit.unreported || visit.from < dueAt - DUE_MS) continue;
    score.handovers += 1;
    // After a drop-off that was never reported, a short class's pickup can be worded as that.
    if (told.length > 0 || ofChild.some(isDuringStop)) continue;
    score[looksLikeOneVisit(visit, trip) ? "unseenLeaving" : "missed"] += 1;
  }
}

/** Counts, over `count` afternoons, what is amiss in the children that a rule names. */
export function scoreStreets(rule, count, seed) {
  const score = { handovers: 0, wrong: 0, missed: 0, doubled: 0, drivenPast: 0, unseenLeaving: 0 };
  for (const { family: usual, afternoons } of streetsOf(count, seed)) {
    const drivers = [MOM, DAD].map((parent) => ({ parent, places: placesOf(usual, parent) }));
    const notify = rule(drivers);
    for (const afternoon of afternoons) {
      const family = { ...usual, events: afternoon.events };
      const trips = drivers.map((it) => ({ ...it, ...tripOf(afternoon, it.parent, it.places) }));
      const named = notify(family, core.plannerFor(family, 0), trips, afternoon.resent);
      for (const trip of trips) scoreTrip(score, trip, family, named);
    }
  }
  return score;
}
