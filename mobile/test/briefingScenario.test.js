import { addDays, instantOf } from "@family-planner/core";

import { setUpWorlds } from "./device/world";

const THURSDAY = "2027-03-11";

const createWorld = setUpWorlds();

const isBriefing = (id) => id.startsWith("briefing:");
const briefingsShown = (phone) => phone.notifications.shown.filter(({ id }) => isBriefing(id));
const briefingsPending = (phone) => [...phone.notifications.pending.keys()].filter(isBriefing);
const edit = (phone, collection, id, fields) =>
  phone.does((app) => {
    app.saveChanges([{ collection, id, fields }]);
    return app.syncNow();
  });

/** Wednesday at 22:00, with piano on Thursdays at 16:00. */
async function beginEvening() {
  const world = await createWorld("22:00");
  const { api } = world.mom;
  const child = await api.post("/children", { name: "Seoyeon" });
  const hours = { weekdays: [4], start: "16:00", end: "17:00" };
  const piano = await api.post("/events", {
    childId: child.id,
    kind: "academy",
    title: "Piano",
    ...hours,
  });
  return { world, api, child, piano };
}

test("15: with both apps closed, each parent gets one briefing, as of their last sync", async () => {
  const { world, api, child, piano } = await beginEvening();
  // Each exam wants two reminders within the fortnight, which makes 80.
  for (let index = 0; index < 40; index += 1) {
    const date = addDays("2027-03-19", index % 6);
    await api.post("/exams", { childId: child.id, title: `Test ${index}`, date });
  }
  const mom = await world.phoneOf(world.mom);
  const dad = await world.phoneOf(world.dad);
  dad.kill();
  await world.setTime("23:00");
  await edit(mom, "events", piano.id, { start: "16:30", end: "17:30" });
  mom.kill();
  for (const phone of [mom, dad]) {
    expect(phone.notifications.pending.size).toBe(60);
    expect(briefingsPending(phone)).toHaveLength(14);
  }

  await world.setTime("07:00", THURSDAY);
  expect(mom.banners()).toEqual(["Seoyeon: 16:30 Piano\nNo rides\nLast synced 10 Mar 23:00"]);
  expect(dad.banners()).toEqual(["Seoyeon: 16:00 Piano\nNo rides\nLast synced 10 Mar 22:00"]);

  // The server's copy arrives, by a wake-up or by opening, and gets no second banner.
  await world.setTime("07:10", THURSDAY);
  await mom.runPeriodicTask();
  await dad.open();
  for (const phone of [mom, dad]) {
    expect(phone.banners()).toHaveLength(1);
    expect(phone.notifications.pending.size).toBe(60);
    expect(briefingsPending(phone)).toHaveLength(14);
  }
  expect(await world.dad.api.get("/notifications")).toMatchObject([
    { id: briefingsShown(dad)[0].id, body: "Seoyeon: 16:30 Piano\nNo rides" },
  ]);
});

test("a wake-up in the night brings the other parent's edit into the briefing", async () => {
  const { world, api, piano } = await beginEvening();
  const dad = await world.phoneOf(world.dad);
  dad.kill();
  await api.patch(`/events/${piano.id}`, { title: "Recital" });
  await world.setTime("02:00", THURSDAY);
  await dad.runPeriodicTask();
  await world.setTime("07:00", THURSDAY);
  expect(dad.banners()).toEqual(["Seoyeon: 16:00 Recital\nNo rides\nLast synced 11 Mar 02:00"]);
});

test("an open app shows it once, and moving the time later does not repeat it", async () => {
  const { world } = await beginEvening();
  const mom = await world.phoneOf(world.mom);
  await world.setTime("07:00", THURSDAY);
  await edit(mom, "settings", world.mom.member.id, {
    briefingTime: "08:00",
  });
  await world.setTime("08:00", THURSDAY);
  await mom.open();

  expect(briefingsShown(mom)).toHaveLength(1);
  const next = mom.notifications.pending.get(briefingsPending(mom)[0]);
  expect(next.trigger.date).toBe(instantOf("2027-03-12", "08:00"));
});

test("an alarm that fires just as the server's copy arrives is one banner", async () => {
  const { world } = await beginEvening();
  const mom = await world.phoneOf(world.mom);
  mom.notifications.firesLate = true;
  await world.setTime("07:00", THURSDAY);
  await mom.does((app) => app.syncNow());
  expect(briefingsShown(mom)).toHaveLength(1);
  expect(briefingsShown(mom)[0].body).toMatch(/Last synced/);
});

test("briefings lost to a force-stop are set again at the next opening, even offline", async () => {
  const { world } = await beginEvening();
  const mom = await world.phoneOf(world.mom);
  mom.forceStop();
  mom.network.mode = "down";
  await world.setTime("23:00");
  await mom.open();
  mom.kill();
  await world.setTime("07:00", THURSDAY);
  expect(mom.banners()).toEqual([expect.stringMatching(/Last synced 10 Mar 22:00$/)]);
});

test("a deleted exam's reminders are cancelled, and signing out cancels the rest", async () => {
  const { world, api, child } = await beginEvening();
  const exam = await api.post("/exams", { childId: child.id, title: "Quiz", date: "2027-03-20" });
  const mom = await world.phoneOf(world.mom);
  expect(mom.notifications.pending.size).toBe(16);
  await edit(mom, "exams", exam.id, { deleted: true });
  expect(mom.notifications.pending.size).toBe(14);
  await mom.does((app) => app.signOut());
  expect(mom.notifications.pending.size).toBe(0);
});
