import assert from "node:assert/strict";
import { test } from "node:test";
import { startTestServer } from "../support/index.js";
import { createSimulation } from "./simulation.js";

test("three phones on a bad network end equal to the server, with no edit lost", async (t) => {
  const server = await startTestServer(t);
  const run = await createSimulation(server);
  const tallies = [];
  for (let seed = 1; seed <= 12; seed += 1) tallies.push(await run(seed));

  for (const name of Object.keys(tallies[0])) {
    assert.ok(
      tallies.some((tally) => tally[name] > 0),
      `No run had any: ${name}`,
    );
  }
  assert.deepEqual(server.errors, []);
});
