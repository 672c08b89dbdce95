import { expect, test } from "./support/fixtures.js";

const at = (time) => `2027-03-10T${time}:15+09:00`;
const button = (page, name) => page.getByRole("button", { name, exact: true });
const toast = (page) => page.getByTestId("news");
const PICKUP = "/event/piano-pickup?date=2027-03-10";

/** Answers the next question, and gives its text. */
const answer = (page, choice) =>
  page.waitForEvent("dialog").then(async (dialog) => {
    await dialog[choice]();
    return dialog.message();
  });

const arrivalsOf = async ({ api }) =>
  (await api.get("/notifications"))
    .filter(({ type }) => type === "arrival")
    .map(({ withdrawn }) => (withdrawn ? "withdrawn" : "told"));

test("I've arrived hours early asks, can be undone, and leaves room for the real one", async ({
  sample,
  mom,
  family,
  setTime,
}) => {
  await mom.goto(PICKUP);
  for (const choice of ["dismiss", "accept"]) {
    const asked = answer(mom, choice);
    await button(mom, "I've arrived").click();
    expect(await asked).toContain("it is 14:00 now");
  }
  await expect(mom.getByText("Your family has been told")).toBeVisible();
  expect(await arrivalsOf(family.dad)).toEqual(["told"]);
  await button(mom, "Undo arrival").click();
  await expect.poll(() => arrivalsOf(family.dad)).toEqual(["withdrawn"]);
  await expect(mom.getByText(/arrived 14:00/)).toBeHidden();

  await setTime(at("16:28"));
  await button(mom, "I've arrived").click();
  await expect(mom.getByText("You arrived at 16:28.")).toBeVisible();
  await expect.poll(() => arrivalsOf(family.dad)).toEqual(["told", "withdrawn"]);
});

test("arriving at an academy with no pin offers to pin it there", async ({
  sample,
  openPhone,
  family,
  setTime,
}) => {
  await family.dad.api.patch("/academies/piano", { lat: null, lng: null });
  await setTime(at("16:28"));
  const geolocation = { latitude: 37.5302, longitude: 126.8713, accuracy: 15 };
  const mom = await openPhone(family.mom, { permissions: ["geolocation"], geolocation });
  await mom.goto(PICKUP);
  await button(mom, "I've arrived").click();
  await button(mom, "Pin it here").click();
  await expect(button(mom, "Pin it here")).toBeHidden();
  await expect
    .poll(() => family.dad.api.get("/academies/piano"))
    .toMatchObject({ lat: 37.5302, lng: 126.8713 });
});

test.describe("a guardian who drives", () => {
  test.use({ plus: true });

  test("is reminded to leave, and her Done reaches a parent and opens the ride", async ({
    sample,
    guardian,
    openPhone,
    family,
    dad,
    setTime,
  }) => {
    await family.mom.api.patch("/events/piano-pickup", { driverMemberId: guardian.member.id });
    await guardian.api.post("/notifications/read-all");
    await family.dad.api.post("/notifications/read-all");
    const grandma = await openPhone(guardian);
    await grandma.goto(PICKUP);
    await button(grandma, "Remind me when to leave").click();
    await expect(button(grandma, "Remind me when to leave")).toBeHidden();
    await grandma.goto("/settings");
    await button(grandma, "20 min before").click();
    await expect
      .poll(async () => JSON.stringify(await guardian.api.sync()))
      .toContain('"leaveMinutes":20');

    await setTime(at("16:10"));
    await expect(toast(grandma)).toContainText(/Time to leave for .* at 16:30\s+Last synced/);
    await toast(grandma).getByRole("button", { name: "View" }).click();
    await setTime(at("16:45"));
    await grandma.getByRole("button", { name: /done/i }).last().click();

    await expect(toast(dad)).toContainText(/marked .* \(김서연\) done, 16:45/);
    await toast(dad).getByRole("button", { name: "View" }).click();
    await expect(dad).toHaveURL(PICKUP);
  });
});

test("a pasted link pins the place, and an unlikely pin is asked about", async ({
  sample,
  mom,
}) => {
  const coordinates = mom.getByLabel("Or paste coordinates");
  await mom.goto("/academy/add");
  await mom.getByRole("button", { name: "Choose on the map" }).click();
  for (const [text, error] of [
    ["95, 127", "A pin needs a latitude"],
    ["https://naver.me/5abcDEF1", "This link holds no position"],
  ]) {
    await coordinates.fill(text);
    await expect(mom.getByRole("alert")).toBeHidden();
    await button(mom, "Use this location").click();
    await expect(mom.getByRole("alert")).toContainText(error);
  }

  await coordinates.fill("37.4979, 12.70605");
  const asked = answer(mom, "dismiss");
  await button(mom, "Use this location").click();
  expect(await asked).toContain("outside Korea");
  await coordinates.fill(
    "https://www.google.com/maps/place/A/@37.4990,127.0550,16z/data=!8m2!3d37.4946!4d127.0633",
  );
  await button(mom, "Use this location").click();
  await expect(mom.getByRole("button", { name: /Pinned.*37\.4946, 127\.0633/ })).toBeVisible();
});

test("a notice shows its class although Today was filtered to a sibling", async ({
  sample,
  dad,
  setTime,
}) => {
  await setTime(at("17:58"));
  await button(dad, "김민준").click();
  await expect(dad.getByTestId("item-art")).toBeHidden();
  await sample.mom.api.post("/arrivals", { id: "a", academyId: "art", arrivedAt: at("17:58") });
  await toast(dad).filter({ hasText: "김서연" }).getByRole("button", { name: "View" }).click();
  await expect(dad.getByTestId("day-list")).toContainText(/미술.*엄마 arrived 17:58/);
});
