// Forgets old arrivals: a family's comings and goings are nothing to keep.
import { DAY_MS } from "#core";
import { ARRIVAL_LIFE_MS } from "../services/arrivals.service.js";

const expiryOf = (arrival) => Date.parse(arrival.arrivedAt) + ARRIVAL_LIFE_MS;

export default {
  // A day late, so that the family's daily wake-up nearly always gets there first.
  nextAt: ({ arrivals }) =>
    arrivals.reduce((soonest, arrival) => Math.min(soonest, expiryOf(arrival) + DAY_MS), Infinity),

  run(draft, nowMs) {
    for (const arrival of draft.data.arrivals) {
      if (expiryOf(arrival) < nowMs) draft.remove("arrivals", arrival.id);
    }
  },
};
