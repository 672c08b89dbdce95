import { SMALL_PHONE } from "./support/browser.js";
import { expect, test } from "./support/fixtures.js";

const at = (time) => `2027-03-10T${time}:15+09:00`;

// Three academies along one road, about 900 m apart. Only the piano academy has a class today.
const ROAD = 37.4979;
const HOME = 127.04;
const STOPS = { Abacus: 127.05, Piano: 127.06, Swimming: 127.07 };
const PIANO_NOTICE = "엄마 arrived at Piano, 15:26 (Seoyeon, 15:30)";

const position = (longitude) => ({ latitude: ROAD, longitude, accuracy: 15 });
const toggle = (page) => page.getByRole("switch", { name: "Arrival alerts" });
const toast = (page) => page.getByTestId("news");

const arrivalsOf = async ({ api }) =>
  (await api.get("/notifications"))
    .filter(({ type }) => type === "arrival")
    .map(({ params, quiet }) => [params.academy, quiet ? "quiet" : "banner"])
    .reverse();

async function moveTo(page, longitude) {
  await page.context().setGeolocation(position(longitude));
}

async function turnOn(page) {
  await page.goto("/arrivals");
  await toggle(page).click();
  await page.getByRole("button", { name: "Continue" }).click();
}

/** Waits until the page has stored which academies it is inside, with none unknown. */
const expectInside = (page, academyIds) =>
  expect
    .poll(() =>
      page.evaluate(() =>
        JSON.parse(localStorage.getItem("arrivals/state"))
          .value.presence.filter(({ side }) => side !== "outside")
          .map((place) => (place.side === "inside" ? place.academyIds[0] : "unknown")),
      ),
    )
    .toEqual(academyIds);

async function watchingMom({ openPhone, family }) {
  const options = { permissions: ["geolocation"], geolocation: position(HOME) };
  const page = await openPhone(family.mom, options);
  await turnOn(page);
  await expect(page.getByText("Watching")).toHaveCount(3);
  await expect(page.getByRole("dialog")).toBeHidden();
  await expectInside(page, []);
  return page;
}

test.use({ startTime: at("15:00") });

test.beforeEach(async ({ family }) => {
  const event = (id, fields) => ({
    collection: "events",
    id,
    fields: { childId: "seoyeon", weekdays: [3], ...fields },
  });
  await family.mom.api.save([
    { collection: "children", id: "seoyeon", fields: { name: "Seoyeon" } },
    ...Object.entries(STOPS).map(([name, lng]) => ({
      collection: "academies",
      id: name,
      fields: { name, lat: ROAD, lng },
    })),
    event("lesson", {
      kind: "academy",
      title: "Piano",
      academyId: "Piano",
      start: "15:30",
      end: "16:30",
    }),
    event("ride", {
      kind: "ride",
      title: "Piano drop-off",
      forEventId: "lesson",
      driverMemberId: family.mom.member.id,
      start: "15:15",
      end: "15:30",
    }),
  ]);
});

test("a drive past three academies buzzes only for the one with a class", async ({
  openPhone,
  family,
  dad,
  setTime,
}) => {
  const mom = await watchingMom({ openPhone, family });
  await dad.goto("/?date=2027-03-12");

  await setTime(at("15:20"));
  await moveTo(mom, STOPS.Abacus - 0.001);
  await expect.poll(() => arrivalsOf(family.dad)).toEqual([["Abacus", "quiet"]]);
  await moveTo(mom, STOPS.Abacus + 0.005);
  await expectInside(mom, []);
  await expect(toast(dad)).toBeHidden();

  await setTime(at("15:26"));
  await moveTo(mom, STOPS.Piano);
  await expect(toast(dad)).toContainText(PIANO_NOTICE);
  await toast(dad).getByRole("button", { name: "View" }).click();
  await expect(dad).toHaveURL(/\/event\/ride\?date=2027-03-10/);
  await expect(dad.getByText("엄마 arrived 15:26").last()).toBeVisible();

  // Neither jitter at the edge nor reopening the app there is a new arrival.
  await moveTo(mom, STOPS.Piano + 0.002);
  await expectInside(mom, []);
  await moveTo(mom, STOPS.Piano);
  await expectInside(mom, ["Piano"]);
  await setTime(at("15:45"));
  await mom.reload();
  await expect(mom.getByText("Piano · Wed 10 Mar 15:26")).toBeVisible();
  await expectInside(mom, ["Piano"]);

  await moveTo(mom, STOPS.Swimming);
  await expect
    .poll(() => arrivalsOf(family.dad))
    .toEqual([
      ["Abacus", "quiet"],
      ["Piano", "banner"],
      ["Swimming", "quiet"],
    ]);
  await dad.goto("/inbox");
  await expect(dad.getByTestId("notice").filter({ hasText: "arrived at" })).toHaveCount(3);
  await expect(toast(dad)).toBeHidden();
  expect(await arrivalsOf(family.mom)).toEqual([]);
});

test("an arrival made offline goes later, with its own time and no position", async ({
  openPhone,
  family,
  dad,
  setTime,
}) => {
  const mom = await watchingMom({ openPhone, family });
  const bodies = [];
  mom.on("request", (request) => bodies.push(request.postData()));

  await mom.context().setOffline(true);
  await setTime(at("15:26"));
  await moveTo(mom, 127.060321);
  await expect(mom.getByText("Not sent yet")).toBeVisible();
  await setTime(at("15:50"));
  expect(await arrivalsOf(family.dad)).toEqual([]);

  await mom.context().setOffline(false);
  await expect(toast(dad)).toContainText(PIANO_NOTICE);
  await expect(mom.getByText("Not sent yet")).toBeHidden();
  expect(await arrivalsOf(family.dad)).toEqual([["Piano", "banner"]]);
  expect(bodies.join()).toContain("arrivedAt");
  expect(bodies.join()).not.toMatch(/37\.49|127\.06/);
});

test("with permission denied the toggle stays off and says why; a tap still tells", async ({
  mom,
  dad,
  family,
  setTime,
}) => {
  await mom.context().grantPermissions([]);
  await turnOn(mom);
  await expect(mom.getByText("Location permission is off")).toBeVisible();
  await expect(toggle(mom)).not.toBeChecked();
  await setTime(at("15:26"));
  await moveTo(mom, STOPS.Piano);

  await mom.goto("/event/ride?date=2027-03-10");
  expect(await arrivalsOf(family.dad)).toEqual([]);
  await mom.getByRole("button", { name: "I've arrived" }).click();
  await expect(toast(dad)).toContainText(PIANO_NOTICE);
  await expect(mom.getByRole("button", { name: "I've arrived" })).toBeHidden();
});

test("a permission taken back turns the toggle off, and Today offers the way back", async ({
  openPhone,
  family,
}) => {
  const mom = await watchingMom({ openPhone, family });
  await mom.context().clearPermissions();
  await mom.reload();
  await expect(mom.getByText("Location permission is off")).toBeVisible();
  await expect(toggle(mom)).not.toBeChecked();

  await mom.setViewportSize(SMALL_PHONE);
  await mom.goto("/");
  const stopped = mom.getByText("Arrival alerts have stopped");
  const wayBack = mom.getByRole("button", { name: "Turn on again" });
  for (const part of [stopped, wayBack]) await expect(part).toBeInViewport({ ratio: 1 });
  await mom.context().grantPermissions(["geolocation"]);
  await wayBack.click();
  await expect(stopped).toBeHidden();
  await expectInside(mom, []);
  await moveTo(mom, STOPS.Piano);
  await expect.poll(() => arrivalsOf(family.dad)).toEqual([["Piano", "banner"]]);
});

test("fences follow a mute here and a pin moved on the other phone", async ({
  openPhone,
  family,
  setTime,
}) => {
  const mom = await watchingMom({ openPhone, family });
  await mom.getByRole("button", { name: "Mute: Abacus" }).click();
  await family.dad.api.patch("/academies/Swimming", { lng: 127.09 });
  await expect
    .poll(() => mom.evaluate(() => localStorage.getItem("arrivals/state")))
    .toContain("127.09");
  await expectInside(mom, []);
  await setTime(at("15:05"));
  for (const longitude of [STOPS.Abacus, STOPS.Swimming, 127.09]) await moveTo(mom, longitude);
  await expectInside(mom, ["Swimming"]);
  await expect.poll(() => arrivalsOf(family.dad)).toEqual([["Swimming", "quiet"]]);
});

test("a test alert reaches both parents", async ({ mom, dad }) => {
  await mom.goto("/arrivals");
  await mom.getByRole("button", { name: "Send a test alert" }).click();
  for (const page of [mom, dad]) await expect(toast(page)).toContainText("Test alert from 엄마");
  await toast(mom).getByRole("button", { name: "View" }).click();
  await expect(mom).toHaveURL(/\/\?date=2027-03-10/);
});
