// The app's real task code against the real backend, on a stand-in for each platform.
import { Platform } from "react-native";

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

test("1: a drop-off and a pickup are two notices, at once on an open phone", async () => {
  const { world, mom, goAt, told, until } = await begin();
  const dad = await world.phoneOf(world.dad, HOME);
  await mom.background();
  await goAt("15:00", PIANO);
  await until(() => arrivalBanners(dad).length > 0);
  await goAt("15:05", HOME);
  await goAt("16:30", PIANO);
  await until(() => arrivalBanners(dad).length > 1);

  expect(await told()).toEqual(["Piano 15:00", "Piano 16:30"]);
  expect(arrivalBanners(dad)).toEqual([
    AT_THREE,
    "Mom arrived at Piano, 16:30 (Seoyeon, ends 16:30)",
  ]);
  expect(arrivalBanners(mom)).toEqual([]);
  expect(JSON.stringify(mom.network.requests)).not.toMatch(/latitude|\blat\b|37\.[45]\d{3}/);
});

test.each([
  ["with a fix", {}],
  ["with no fix", { hasFix: false }],
  ["with no replay", { replays: false }],
])("2: switched on while inside, %s", async (_, conditions) => {
  const prepare = (phone) => Object.assign(phone.location, conditions);
  const { mom, goAt, setTime, told } = await begin({ at: PIANO, prepare });
  await setTime("14:30");
  await mom.does(() => mom.location.replay());
  await goAt("15:00", ART);
  expect(await told()).toEqual(["Art 15:00"]);
});

test("3: living inside a fence, only coming home is an arrival", async () => {
  const { mom, goAt, setTime, told } = await begin({ at: ART, time: "00:10" });
  for (const time of ["00:30", "01:00", "01:30", "02:00", "02:30"]) {
    mom.kill();
    await setTime(time);
    await mom.open();
  }
  mom.kill();
  await goAt("03:00", east(2200));
  await goAt("03:01", ART);
  await goAt("08:00", HOME);
  await goAt("18:00", ART);
  expect(await told()).toEqual(["Art 18:00"]);
});

test("4: jitter at the edge is one arrival", async () => {
  const { mom, goAt, setTime, regionAt, told } = await begin();
  await goAt("15:00", east(140));
  // Later than the backend would merge two arrivals, so this is the phone's doing.
  for (const minute of ["15:20", "15:21", "15:22"]) {
    await goAt(minute, east(160));
    await goAt(`${minute}:30`, east(140));
  }
  await mom.does(() => mom.location.report(false, regionAt(PIANO), 0));
  await setTime("15:50");
  await mom.does(() => mom.location.report(true, regionAt(PIANO)));
  expect(await told()).toEqual(["Piano 15:00"]);
});

test("5: a cold entry with no screen is sent once, and the task stays", async () => {
  const { mom, goAt, told } = await begin();
  mom.kill();
  await goAt("15:00", PIANO);
  expect(await told()).toEqual(["Piano 15:00"]);
  expect(mom.network.requests.filter(({ url }) => url === "/arrivals")).toHaveLength(1);
  expect(hasFenceTask(mom)).toBe(true);
});

test("6: five academies in one building are one fence and one notice", async () => {
  const { mom, addAcademy, addClass, goAt, told, until } = await begin();
  const others = [];
  for (const metres of [10, 20, 30, 40])
    others.push(await addAcademy(`Floor ${metres}`, east(metres)));
  await addClass(others[2], "17:00", "18:00");
  await addClass(others[3], "17:15", "18:00");
  await mom.does((app) => app.syncNow());
  await until(() => stateOf(mom).presence.some(({ academyIds }) => academyIds.length === 5));
  expect(mom.location.regions).toHaveLength(2);
  await goAt("16:55", PIANO);
  expect(await told()).toEqual(["Floor 30 16:55"]);
});

test("7: a drive-by is dropped on a good fix, and is quiet without one", async () => {
  const { world, mom, inboxOf, regionAt, setTime, told } = await begin({ at: east(2600) });
  async function driveBy(time) {
    await setTime(time);
    await mom.does(() => mom.location.report(true, regionAt(ART)));
    await setTime(`${time}:40`);
    await mom.does(() => mom.location.report(false, regionAt(ART)));
  }
  await driveBy("14:10");
  expect(await told()).toEqual([]);
  mom.location.hasFix = false;
  await driveBy("14:15");
  expect(await told()).toEqual(["Art 14:15"]);
  expect((await inboxOf(world.dad))[0].quiet).toBe(true);
  expect(arrivalBanners(await world.phoneOf(world.dad, HOME))).toEqual([]);
});

test("8: offline at arrival, it goes at the next wake-up with its own time", async () => {
  const { mom, goAt, setTime, told } = await begin();
  mom.kill();
  mom.network.mode = "hanging";
  await goAt("15:00", PIANO);
  expect(await told()).toEqual([]);

  mom.network.mode = "up";
  await setTime("15:20");
  await mom.runPeriodicTask();
  expect(await told()).toEqual(["Piano 15:00"]);
});

test("9: sent twice and received twice, it is one record and one banner", async () => {
  const { world, api, mom, goAt, setTime, told, until } = await begin();
  const dad = await world.phoneOf(world.dad, HOME);
  mom.kill();
  mom.network.mode = "losingReplies";
  await goAt("15:00", PIANO);
  await until(() => arrivalBanners(dad).length > 0);
  mom.network.mode = "up";
  await setTime("15:20");
  await mom.runPeriodicTask();
  dad.kill();
  await dad.runPeriodicTask();
  await dad.open();

  expect(mom.network.requests.filter(({ url }) => url === "/arrivals").length).toBeGreaterThan(1);
  const sentAt = new Date(Date.now()).toISOString();
  const { records } = await api.post("/sync", {
    deviceId: "test",
    cursor: null,
    sentAt,
    changes: [],
  });
  expect(records.filter(({ collection }) => collection === "arrivals")).toHaveLength(1);
  expect(await told()).toEqual(["Piano 15:00"]);
  expect(arrivalBanners(dad)).toEqual([AT_THREE]);
});

test("10: of 25 places iOS watches the 20 due soonest, and a deleted one is silent", async () => {
  const { api, mom, piano, addAcademy, addClass, regionAt, setTime, told } = await begin();
  const pins = Array.from({ length: 23 }, (_, index) => east(3000 + index * 1000));
  for (const [index, pin] of pins.entries()) {
    // The last one added is due first.
    const date = `2027-03-${11 + Math.floor((22 - index) / 2)}`;
    await addClass(await addAcademy(`No. ${index}`, pin), index % 2 ? "18:00" : "17:00", "19:00", {
      date,
    });
  }
  await mom.does((app) => app.syncNow());
  const unwatched = () => [ART, ...pins].filter((pin) => !regionAt(pin));
  expect(mom.location.regions).toHaveLength(Platform.OS === "ios" ? 20 : 25);
  expect(unwatched()).toEqual(Platform.OS === "ios" ? [ART, ...pins.slice(0, 4)] : []);

  const deleted = regionAt(PIANO);
  await api.delete(`/academies/${piano.id}`);
  await mom.does((app) => app.syncNow());
  await setTime("15:00");
  mom.location.position = PIANO;
  await mom.does(() => mom.location.report(true, deleted));
  expect(await told()).toEqual([]);
  expect(unwatched()).toHaveLength(Platform.OS === "ios" ? 4 : 0);
});

test("11: signing out clears fences, the outbox and pending notices", async () => {
  const { world, mom, goAt, inboxOf, regionAt, told } = await begin();
  const region = regionAt(ART);
  const later = { id: "reminder", title: "Reminder", date: "2027-03-11" };
  await mom.does((app) => app.notificationService.schedule(Date.now() + 864e5, "Soon", later));
  mom.network.mode = "down";
  await goAt("15:00", PIANO);
  expect(stateOf(mom).unsent).toHaveLength(1);

  await mom.does((app) => app.signOut());
  expect([mom.tasks.size, mom.notifications.pending.size]).toEqual([0, 0]);
  expect(mom.disk.has("arrivals/state")).toBe(false);
  mom.network.mode = "up";
  await mom.does(() => mom.location.report(true, region));
  await mom.signIn(world.dad);
  await mom.runPeriodicTask();
  expect(await told()).toEqual([]);
  expect(await inboxOf(world.mom)).toEqual([]);
  expect(hasFenceTask(mom)).toBe(false);
});

test.each([
  ["notAlways", (location) => Object.assign(location.permission, { background: false })],
  [
    "denied",
    (location) => Object.assign(location.permission, { foreground: false, background: false }),
  ],
  ["approximate", (location) => Object.assign(location.permission, { precise: false })],
  ["locationOff", (location) => location.turnOff()],
])("12: permission lost (%s) turns the toggle off and says why", async (problem, lose) => {
  const { mom, goAt, told } = await begin();
  mom.kill();
  await mom.does(() => lose(mom.location));
  await goAt("15:00", PIANO);
  await mom.open();
  expect([alertsOn(mom), stateOf(mom).problem, hasFenceTask(mom)]).toEqual([false, problem, false]);
  expect(stateOf(mom).interrupted).toBe(true);
  expect(await told()).toEqual([]);
});

test.each([
  ["a reboot that resumes", (phone) => phone.reboot(true)],
  ["a reboot that does not", (phone) => phone.reboot(false)],
  ["a force-stop", (phone) => phone.forceStop()],
  [
    "location off for a while",
    async (phone) => {
      await phone.background();
      await phone.does(() => phone.location.turnOff());
      phone.location.servicesOn = true;
    },
  ],
])("13: after %s, fences and alarms are set again", async (_, loseFences) => {
  const { mom, goAt, setTime, told } = await begin({ at: PIANO });
  await loseFences(mom);
  await setTime("15:00");
  await mom.open();
  expect(await told()).toEqual([]);
  expect(mom.location.regions).toHaveLength(2);
  const alarms = [...mom.notifications.pending.values()];
  expect(alarms.length).toBeGreaterThan(0);
  expect(alarms.filter(({ armed }) => !armed)).toEqual([]);

  await goAt("15:20", HOME);
  await goAt("16:30", PIANO);
  expect(await told()).toEqual(["Piano 16:30"]);
});

describe("14: with the recipient's app closed", () => {
  async function arriveUnheard() {
    const scene = await begin();
    const dad = await scene.world.phoneOf(scene.world.dad, HOME);
    dad.kill();
    await scene.goAt("15:00", PIANO);
    expect(arrivalBanners(dad)).toEqual([]);
    return { ...scene, dad };
  }
  const inboxOn = ({ app }) =>
    app
      .selectFamilyData(app.store.getState())
      .notifications.filter(({ type }) => type === "arrival");

  test("a wake-up at 15:25 shows one banner saying 15:00, and a tap opens the day", async () => {
    const { dad, setTime } = await arriveUnheard();
    await setTime("15:25");
    await dad.runPeriodicTask();
    expect(arrivalBanners(dad)).toEqual([AT_THREE]);
    dad.notifications.tap(dad.notifications.shown.at(-1));
    await dad.open();
    expect(dad.routes).toEqual([{ pathname: "/", params: { date: "2027-03-10" } }]);
    expect(arrivalBanners(dad)).toEqual([AT_THREE]);
  });

  test("a wake-up at 02:00 puts it in the inbox only", async () => {
    const { dad, setTime } = await arriveUnheard();
    await setTime("02:00", "2027-03-11");
    await dad.runPeriodicTask();
    dad.network.mode = "down";
    await dad.open();
    expect([inboxOn(dad).length, arrivalBanners(dad)]).toEqual([1, []]);
  });

  test("with no wake-up it is in the inbox at the next opening", async () => {
    const { dad, setTime } = await arriveUnheard();
    await setTime("20:00");
    await dad.open();
    expect([inboxOn(dad).length, arrivalBanners(dad)]).toEqual([1, []]);
  });
});
