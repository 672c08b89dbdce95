// The cheapest way to share out cars, found exactly.
//
// Cars are taken in order of leaving, so all that the past leaves to an adult is the first car that
// they are free for. The cheapest finish from such a state is remembered. Days are solved from the
// last car back: the finish with everyone free is a floor for every other state at that car, and it
// cuts off nearly all of the search.

export const SEARCH_LIMITS = { cars: 60, steps: 200_000 };

// More than any day costs, and small enough for twice it to stay a small integer.
const NO_LIMIT = 2 ** 28;

export class TooManyRides extends RangeError {
  constructor() {
    super(`Too much to sort out: over ${SEARCH_LIMITS.cars} cars in a day, or too many at once.`);
  }
}

/** In a car's options, in place of an adult's number. */
export const NOBODY = -1;

function firstCarsAfter(cars) {
  return cars.map(({ until }, index) => {
    let next = index + 1;
    while (next < cars.length && cars[next].from < until) next++;
    return next;
  });
}

/**
 * `cars` are `{ from, until, options: [{ adult, cost }] }` in order of `from`, each with its
 * cheapest option first and NOBODY among them. Gives the adult of each car.
 */
export function cheapestAdults(cars, adultCount) {
  if (cars.length > SEARCH_LIMITS.cars) throw new TooManyRides();
  const firstAfter = firstCarsAfter(cars);
  const base = Math.max(1, ...firstAfter.map((next, index) => next - index));
  if (base ** adultCount > Number.MAX_SAFE_INTEGER) throw new TooManyRides();
  const freeFor = new Array(adultCount).fill(0);
  const floors = new Array(cars.length + 1).fill(0);
  // By state: twice the cost of the cheapest finish, plus 1 if it is only known to be no less.
  const known = cars.map(() => new Map());
  let steps = 0;

  function stateAt(index) {
    let state = 0;
    for (let adult = 0; adult < adultCount; adult++) {
      state = state * base + Math.max(freeFor[adult] - index, 0);
    }
    return state;
  }

  function finishAfter(index, adult, limit) {
    if (adult === NOBODY) return finish(index + 1, limit);
    const before = freeFor[adult];
    freeFor[adult] = firstAfter[index];
    const cost = finish(index + 1, limit);
    freeFor[adult] = before;
    return cost;
  }

  /** The cheapest finish from this car on, or some cost of at least `limit` if none is below it. */
  function finish(index, limit) {
    if (index === cars.length) return 0;
    const state = stateAt(index);
    const entry = known[index].get(state) ?? 2 * floors[index] + 1;
    const floor = entry >> 1;
    if (entry % 2 === 0 || floor >= limit) return floor;
    if (++steps > SEARCH_LIMITS.steps) throw new TooManyRides();

    let best = NO_LIMIT;
    for (const { adult, cost } of cars[index].options) {
      const toBeat = Math.min(best, limit);
      if (cost + floors[index + 1] >= toBeat) {
        best = Math.min(best, cost + floors[index + 1]);
        break;
      }
      if (adult !== NOBODY && freeFor[adult] > index) continue;
      best = Math.min(best, cost + finishAfter(index, adult, toBeat - cost));
      if (best <= floor) break;
    }
    known[index].set(state, 2 * best + (best < limit ? 0 : 1));
    return best;
  }

  for (let index = cars.length - 1; index >= 0; index--) floors[index] = finish(index, NO_LIMIT);

  let left = floors[0];
  return cars.map(({ options }, index) => {
    const { adult, cost } = options.find(
      (option) =>
        (option.adult === NOBODY || freeFor[option.adult] <= index) &&
        option.cost + finishAfter(index, option.adult, left - option.cost + 1) === left,
    );
    left -= cost;
    if (adult !== NOBODY) freeFor[adult] = firstAfter[index];
    return adult;
  });
}
