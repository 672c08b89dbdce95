// Permissions, fences that follow edits, and banners, on the same stand-in as the scenarios.
import {
  alertsOn,
  arrivalBanners,
  ART,
  AT_THREE,
  beginScene,
  east,
  hasFenceTask,
  HOME,
  PIANO,
  stateOf,
} from "./device/scene";
import { setUpWorlds } from "./device/world";

const createWorld = setUpWorlds();
const begin = (options) => beginScene(createWorld, options);

test("location is asked for in use first, then always", async () => {
  const { mom } = await begin();
  expect(mom.location.asked).toEqual(["foreground", "background"]);
  expect([alertsOn(mom), stateOf(mom).problem]).toEqual([true, null]);
});

test.each([
  ["denied", ["foreground"], ({ answers }) => Object.assign(answers, { foreground: false })],
  [
    "approximate",
    ["foreground"],
    ({ permission }) => Object.assign(permission, { precise: false }),
  ],
  [
    "notAlways",
    ["foreground", "background"],
    ({ answers }) => Object.assign(answers, { background: false }),
  ],
])(
  "a refusal (%s) leaves alerts off, explained until it is put right",
  async (problem, asked, refuse) => {
    const { mom } = await begin({ prepare: (phone) => refuse(phone.location) });
    expect([alertsOn(mom), stateOf(mom).problem, mom.location.asked]).toEqual([
      false,
      problem,
      asked,
    ]);

    await mom.background();
    mom.location.permission = { foreground: true, background: true, precise: true };
    await mom.open();
    expect([alertsOn(mom), stateOf(mom).problem]).toEqual([false, null]);
  },
);

test("a second device without the permission does not switch the first one off", async () => {
  const { world, mom, goAt, told } = await begin();
  const tablet = await world.phoneOf(world.mom, HOME);
  expect([stateOf(tablet).problem, tablet.location.asked]).toEqual(["denied", []]);
  await mom.does((app) => app.syncNow());
  await goAt("15:00", PIANO);
  expect(await told()).toEqual(["Piano 15:00"]);
});

test("a closed phone follows the other parent's edits at its next wake-up", async () => {
  const { world, mom, piano, addAcademy, regionAt, goAt, told } = await begin();
  mom.kill();
  await world.dad.api.patch(`/academies/${piano.id}`, { leftOn: "2027-03-10" });
  await addAcademy("Swimming", east(4000));
  await mom.runPeriodicTask();
  expect(regionAt(PIANO)).toBeUndefined();
  await goAt("14:05", east(4000));
  expect(await told()).toEqual(["Swimming 14:05"]);
});

test("turning alerts off, or muting every academy, removes the fences", async () => {
  const { world, mom } = await begin();
  const mute = (mutedAcademyIds) =>
    mom.does((app) =>
      app.saveChanges([
        { collection: "settings", id: world.mom.member.id, fields: { mutedAcademyIds } },
      ]),
    );
  await mute(stateOf(mom).presence.flatMap(({ academyIds }) => academyIds));
  expect([alertsOn(mom), hasFenceTask(mom)]).toEqual([true, false]);
  await mute([]);
  expect(hasFenceTask(mom)).toBe(true);
  await mom.does((app) => app.turnAlertsOff());
  expect(hasFenceTask(mom)).toBe(false);
});

test("a member removed while the app is closed tells nobody, and loses the fences", async () => {
  const { world, api, setTime, inboxOf } = await begin();
  const dad = await world.phoneOf(world.dad, HOME);
  await dad.turnAlertsOn();
  expect(hasFenceTask(dad)).toBe(true);
  dad.kill();
  await api.delete(`/members/${world.dad.member.id}`);
  await setTime("15:00");
  await dad.moveTo(PIANO);
  expect(await inboxOf(world.mom)).toEqual([]);
  expect([dad.tasks.size, dad.notifications.pending.size]).toEqual([0, 0]);
  expect(dad.disk.has("arrivals/state")).toBe(false);
});

test("an arrival at an academy added offline waits for that academy to be synced", async () => {
  const { mom, goAt, setTime, told } = await begin();
  mom.network.mode = "down";
  const fields = { name: "Ballet", ...east(4000) };
  await mom.does((app) => app.saveChanges([{ collection: "academies", id: "ballet", fields }]));
  await goAt("14:20", east(4000));
  mom.kill();
  mom.network.mode = "up";
  await setTime("14:40");
  await mom.runPeriodicTask();
  expect(await told()).toEqual(["Ballet 14:20"]);
});

test("a refused arrival is shown, and does not hold up the next", async () => {
  const { api, mom, piano, goAt, told } = await begin();
  mom.network.mode = "down";
  await goAt("15:00", PIANO);
  await goAt("15:20", ART);
  mom.kill();
  await api.delete(`/academies/${piano.id}`);
  mom.network.mode = "up";
  await mom.open();
  expect(await told()).toEqual(["Art 15:20"]);
  expect(stateOf(mom)).toMatchObject({
    unsent: [],
    refused: { error: { reason: "unknownReference" } },
  });
});

test("a tap on I've arrived and the fence are one notice", async () => {
  const { mom, piano, addRide, goAt, setTime, told } = await begin();
  const ride = await addRide("Drop-off", "14:55", "15:10");
  await setTime("15:00");
  expect(await mom.does((app) => app.arriveByHand({ academyId: piano.id, eventId: ride.id }))).toBe(
    "sent",
  );
  await goAt("15:12", PIANO);
  expect(await told()).toEqual(["Piano 15:00"]);
});

test("with notifications refused, the banner waits for the app and shows inside it", async () => {
  const { world, goAt } = await begin();
  const dad = await world.phoneOf(world.dad, HOME);
  dad.notifications.allowed = false;
  dad.kill();
  await goAt("15:00", PIANO);
  await dad.runPeriodicTask();
  expect(arrivalBanners(dad)).toEqual([]);
  await dad.open();
  expect(dad.toasts).toEqual([AT_THREE]);
});

test("an arrival that was two hours on its way goes to the inbox only", async () => {
  const { world, mom, goAt, setTime, told } = await begin();
  mom.kill();
  mom.network.mode = "down";
  await goAt("15:00", PIANO);
  mom.network.mode = "up";
  await setTime("17:00");
  await mom.runPeriodicTask();
  expect(await told()).toEqual(["Piano 15:00"]);
  expect(arrivalBanners(await world.phoneOf(world.dad, HOME))).toEqual([]);
});

test("a registration that fails is shown, and tried again at the next opening", async () => {
  const { mom } = await begin({
    prepare: ({ location }) => Object.assign(location, { rejects: true }),
  });
  expect([stateOf(mom).problem, hasFenceTask(mom)]).toEqual(["failed", false]);
  mom.location.rejects = false;
  await mom.background();
  await mom.open();
  expect([stateOf(mom).problem, hasFenceTask(mom)]).toEqual([null, true]);
});
