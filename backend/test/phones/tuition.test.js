import assert from "node:assert/strict";
import { test } from "node:test";
import { koreanDate, tuitionOverview } from "#core";
import { startFamily } from "./phone.js";

/** An academy added on 10 March, at 150,000 due on the 15th. */
async function startWithAcademy(t) {
  const world = await startFamily(t);
  const { server, family, mom } = world;
  await family.mom.post("/academies", {
    id: "keys",
    name: "Keys",
    monthlyFee: 150_000,
    dueDay: 15,
  });
  await mom.sync();
  const owed = (phone) =>
    tuitionOverview(phone.data(), koreanDate(server.now())).accounts[0].overdue.map(
      ({ dueDate, amount }) => `${dueDate} ${amount}`,
    );
  return { ...world, owed, goTo: (date) => server.setTime(`${date}T12:00:00+09:00`) };
}

test("a program that changes the terms leaves earlier bills, and may set overdueFees", async (t) => {
  const { family, mom, owed, goTo } = await startWithAcademy(t);
  await goTo("2027-05-01");
  const payment = { academyId: "keys", periodMonth: "2027-03", amount: 150_000 };
  await family.dad.post("/payments", { ...payment, paidAt: "2027-03-15T00:00:00Z" });
  const raised = await family.dad.patch("/academies/keys", { monthlyFee: 200_000, dueDay: 3 });
  assert.deepEqual(raised.overdueFees, { "2027-04": 150_000 });
  await goTo("2027-05-04");
  await mom.sync();
  assert.deepEqual(owed(mom), ["2027-04-15 150000", "2027-05-03 200000"]);

  const overdueFees = { "2027-04": 140_000 };
  await family.dad.patch("/academies/keys", { ...raised, overdueFees, pastTerms: {} });
  assert.deepEqual((await family.dad.get("/academies/keys")).overdueFees, overdueFees);
  await mom.sync();
  assert.deepEqual(owed(mom), ["2027-04-15 140000", "2027-05-03 200000"]);
});

test("an offline change counts from when it was made, before and after it is sent", async (t) => {
  const { mom, dad, owed, goTo } = await startWithAcademy(t);
  mom.online = false;
  await goTo("2027-04-01");
  await mom.save("academies", "keys", { monthlyFee: 200_000 });
  await goTo("2027-04-20");
  const expected = ["2027-03-15 150000", "2027-04-15 200000"];
  assert.deepEqual(owed(mom), expected);

  mom.online = true;
  await mom.sync();
  await dad.sync();
  assert.deepEqual([owed(mom), owed(dad)], [expected, expected]);
});
