import assert from "node:assert/strict";
import test from "node:test";
import { setImmediate as nextTurn } from "node:timers/promises";
import { createFairQueue } from "../src/utils/fairQueue.js";

const outcomeOf = (promise) => promise.catch(({ body }) => body.code);

test("a family waits for one task of a family that queued many", async () => {
  const inTurn = createFairQueue({ perFamily: 3, most: 10 });
  const order = [];
  const task = (name) => () => nextTurn(order.push(name));
  await Promise.all(["a1", "a2", "a3", "b1", "c1"].map((name) => inTurn(name[0], task(name))));
  assert.deepEqual(order, ["a1", "b1", "c1", "a2", "a3"]);
});

test("a family past its share is refused, and leaves room for the others", async () => {
  const inTurn = createFairQueue({ perFamily: 2, most: 6 });
  const ask = (familyId) => outcomeOf(inTurn(familyId, () => nextTurn("ok")));
  const outcomes = await Promise.all([..."aaabbcdef"].map(ask));
  assert.equal(outcomes.join(" "), "ok ok busy ok busy ok ok ok busy");
  assert.equal(await ask("a"), "ok");
});
