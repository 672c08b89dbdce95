import assert from "node:assert/strict";
import test from "node:test";
import { createPlanner, datesBetween } from "#core";
import { addGuardian, createFamily } from "../../scripts/sample/accounts.js";
import { seedSample } from "../../scripts/sample/records.js";
import { createClient, createDevice, startTestServer } from "./support/index.js";

const PLANNED = "members children events exceptions breaks absences schoolDays".split(" ");

async function planAs(server, { api }) {
  const phone = createDevice(server, createClient(server, api.token));
  while ((await phone.sync()).more);
  const records = Object.fromEntries(PLANNED.map((name) => [name, phone.list(name)]));
  const planner = createPlanner({ ...records, plus: true });
  return datesBetween("2027-03-01", "2027-04-15").map((date) => {
    const { items, ...rest } = planner.day(date);
    return { ...rest, items: items.map(({ schoolDay, ...item }) => item) };
  });
}

test("what a guardian is sent plans the same days as a parent's", async (t) => {
  const server = await startTestServer(t);
  const family = await createFamily(server.url, { plus: true });
  await seedSample(family, { today: "2027-03-10", years: 1 });
  const days = await planAs(server, await addGuardian(server.url, family));
  assert.ok(days.some(({ overlaps }) => overlaps.length > 0));
  assert.deepEqual(days, await planAs(server, family.mom));
});
