// Undo, lost Exits and "time to leave", on the same stand-in as the scenarios.
import { addDays, koreanTime } from "@family-planner/core";

import { beginScene, HOME, PIANO, stateOf } from "./device/scene";
import { setUpWorlds, TODAY } from "./device/world";

const createWorld = setUpWorlds();
const begin = (options) => beginScene(createWorld, options);

const save = (phone, collection, id, fields) =>
  phone.does((app) => app.saveChanges([{ collection, id, fields }]));
const pending = (phone, type) =>
  [...phone.notifications.pending.values()].filter(({ identifier }) => identifier.startsWith(type));

test("after a lost Exit, the class two days later is told", async () => {
  const { mom, piano, addClass, goAt, setTime, told } = await begin();
  await addClass(piano, "15:10", "16:30", { weekdays: [5] });
  await mom.does((app) => app.syncNow());
  mom.kill();
  Object.assign(mom.location, { losesExits: true, hasFix: false });
  await goAt("15:00", PIANO);
  await goAt("15:05", HOME);
  await setTime("15:02", addDays(TODAY, 2));
  await mom.moveTo(PIANO);
  expect(await told()).toEqual(["Piano 15:00", "Piano 15:02"]);
});

test("a ride taken over offline is the arriving parent's, and its notice opens it", async () => {
  const { world, mom, addRide, goAt, inboxOf, until } = await begin();
  const ride = await addRide("Drop-off", "14:55", "15:10", { driverMemberId: world.dad.member.id });
  const dad = await world.phoneOf(world.dad, HOME);
  await mom.does((app) => app.syncNow());
  mom.network.mode = "down";
  await save(mom, "events", ride.id, { driverMemberId: world.mom.member.id });
  mom.kill();
  mom.network.mode = "up";
  await goAt("15:00", PIANO);
  expect((await inboxOf(world.dad))[0].params.children).toMatchObject([{ name: "Seoyeon" }]);

  const banner = () => dad.notifications.shown.find(({ id }) => id.startsWith("arrival"));
  await until(banner);
  await dad.does(() => dad.notifications.tap(banner()));
  expect(dad.routes).toEqual([{ pathname: "/event/[id]", params: { id: ride.id, date: TODAY } }]);
});

test.each([
  ["down", []],
  ["losingReplies", [true]],
])("a tap undone while the network is %s leaves no live notice", async (mode, withdrawn) => {
  const { world, mom, piano, addRide, inboxOf } = await begin();
  const ride = await addRide("Drop-off", "14:00", "14:15");
  mom.network.mode = mode;
  const tap = { academyId: piano.id, eventId: ride.id };
  expect(await mom.does((app) => app.arriveByHand(tap))).toBe("waiting");
  mom.network.mode = "down";
  await mom.does((app) => app.undoArrival(stateOf(mom).unsent[0]));
  mom.kill();
  mom.network.mode = "up";
  await mom.open();
  expect((await inboxOf(world.dad)).map((notice) => notice.withdrawn)).toEqual(withdrawn);
  expect(stateOf(mom).unsent).toEqual([]);
});

test("an undone arrival leaves the other parent's lock screen", async () => {
  const { world, mom, piano, addRide, until } = await begin();
  const ride = await addRide("Drop-off", "14:00", "14:15");
  const { notifications } = await world.phoneOf(world.dad, HOME);
  const inTray = () => [...notifications.tray].some((id) => id.startsWith("arrival"));
  await mom.does((app) => app.arriveByHand({ academyId: piano.id, eventId: ride.id }));
  await until(inTray);
  await mom.does((app) => app.undoArrival(stateOf(mom).lastSent));
  await until(() => !inTray());
  expect(notifications.shown.filter(({ id }) => id.startsWith("arrival"))).toHaveLength(1);
});

test("time to leave shows with the app closed, and follows a change of driver", async () => {
  const { world, api, mom, addRide, setTime } = await begin();
  await addRide("Drop-off", "14:55", "15:10");
  const pickup = await addRide("Pickup", "16:30", "16:45");
  await save(mom, "settings", world.mom.member.id, { leaveMinutes: 10 });
  await mom.does((app) => app.syncNow());
  mom.kill();
  await setTime("14:45");
  const reminders = () => mom.banners().filter((body) => body.startsWith("Time to leave"));
  expect(reminders()).toEqual([
    "Time to leave for Drop-off (Seoyeon) at 14:55\nLast synced 10 Mar 14:00",
  ]);

  await api.patch(`/events/${pickup.id}`, { driverMemberId: world.dad.member.id });
  await mom.runPeriodicTask();
  await setTime("16:20");
  expect(reminders()).toHaveLength(1);
  await mom.open();
  await save(mom, "settings", world.mom.member.id, { leaveMinutes: null });
  expect(pending(mom, "leave")).toEqual([]);
});

test("with too many rides, the briefings stay and the furthest reminders wait", async () => {
  const { world, mom, addRide } = await begin();
  const daily = { forEventId: null, weekdays: [0, 1, 2, 3, 4, 5, 6] };
  for (let hour = 14; hour < 22; hour += 1) await addRide("Run", `${hour}:30`, `${hour}:45`, daily);
  await save(mom, "settings", world.mom.member.id, { leaveMinutes: 5 });
  await mom.does((app) => app.syncNow());
  const times = pending(mom, "leave").map(({ trigger }) => trigger.date);
  expect([pending(mom, "briefing").length, times.length]).toEqual([14, 46]);
  expect(koreanTime(Math.min(...times))).toBe("14:25");
});
