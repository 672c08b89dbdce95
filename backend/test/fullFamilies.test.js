// Memory is tested here. How long the thread is held is a timing, so `npm run bench limits` has it.
import test from "node:test";
import fc from "fast-check";
import { HEAP_MB, liveAtTheLimits } from "./support/atTheLimits.js";
import { FILLINGS } from "./support/fullFamily.js";
import { onMongo } from "./support/storage.js";

// Cubed, so that one or two kinds of record take most of the room.
const share = fc.integer({ min: 1, max: 9 }).map((n) => n ** 3);
const anyMix = fc.record({
  shares: fc.record(Object.fromEntries(FILLINGS.map((name) => [name, share]))),
  spacing: fc.constantFrom(0, 1, 2),
});

test(`random families at the limits live through a day in a ${HEAP_MB} MB heap`, () =>
  fc.assert(fc.asyncProperty(anyMix, liveAtTheLimits), {
    seed: onMongo ? 13 : 12,
    numRuns: onMongo ? 1 : 2,
    endOnFailure: true,
  }));
