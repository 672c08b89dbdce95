import { expect, test } from "./support/fixtures.js";
import { button, child, fillRide, ride, shown, weekly } from "./support/today.js";

const CHILDREN = [child("ann", "Ann"), child("ben", "Ben")];
const banner = (page) => shown(page, "overlap-banner");
const clashingRides = ({ mom }) =>
  [ride("Piano ride", "ann", "15:00-15:30", mom), ride("Swim ride", "ben", "15:20-15:50", mom)].map(
    (change, index) => ({ ...change, id: `ride${index}` }),
  );

test.beforeEach(({ family }) => family.mom.api.save(CHILDREN));

test("Acceptance 4: two rides with one driver raise an alert in the Inbox and as a banner", async ({
  mom,
  dad,
}) => {
  await fillRide(mom, {
    name: "Ann",
    title: "To piano",
    start: "1500",
    end: "1530",
    driver: "엄마",
  });
  await button(mom, "Save").click();
  await fillRide(mom, {
    name: "Ben",
    title: "To swimming",
    start: "15:20",
    end: "15:50",
    driver: "엄마",
  });
  await expect(shown(mom, "draft-overlap")).toContainText("엄마 has two rides at 15:20–15:30");
  await button(mom, "Save").click();

  for (const parent of [mom, dad]) {
    await expect(banner(parent)).toContainText("엄마 has two rides at 15:20–15:30");
    await expect(parent.locator("[data-testid^=outline-danger]").first()).toBeAttached();
    await button(parent, /^Inbox/).click();
    await expect(button(parent, /Wed 10 Mar · 엄마 has two rides/)).toHaveCount(1);
  }
});

test("a new overlap pops up for the parent on another screen, and opens its fixes", async ({
  family,
  mom,
  dad,
}) => {
  await family.mom.api.save([ride("first", "ann", "15:00-15:30", family.mom)]);
  await dad.getByRole("tab", { name: "More" }).click();
  await fillRide(mom, { name: "Ben", title: "Swim", start: "1520", end: "1550", driver: "엄마" });
  await button(mom, "Save").click();
  await expect(mom.getByTestId("toast")).toContainText("Undo");
  await expect(dad.getByTestId("news")).toContainText("엄마 has two rides");
  await dad.getByTestId("news").getByRole("button", { name: "View" }).click();
  await expect(dad).toHaveURL(/\/overlap\?date=2027-03-10&pair=/);
});

test("Acceptance 5: travel time makes an overlap on the plan, and none on the free plan", async ({
  family,
  mom,
  dad,
}) => {
  await family.mom.api.save([ride("first", "ann", "15:00-15:30", family.mom)]);
  await fillRide(mom, {
    name: "Ben",
    title: "To swimming",
    start: "15:35",
    end: "16:00",
    driver: "엄마",
    travel: "20",
  });
  await button(mom, "Save").click();
  await expect(shown(dad, "day-list")).toContainText("To swimming");
  await expect(banner(mom)).toHaveCount(0);
  await expect(banner(dad)).toHaveCount(0);

  await family.mom.api.post("/plan/purchase");
  for (const parent of [mom, dad])
    await expect(banner(parent)).toContainText("엄마 is 15 min short for the 15:35 ride");
});

test("two taps give a ride to the other parent every week, who is told", async ({
  family,
  mom,
  dad,
}) => {
  await family.mom.api.save(clashingRides(family));
  await banner(mom).click();
  await button(mom, "아빠 takes Ben: Every Wednesday").click();

  await expect(shown(mom, "item-ride1")).toContainText("Not seen yet");
  await expect(shown(dad, "item-ride1")).toContainText("아빠 drives");
  await expect(shown(dad, "item-ride1")).not.toContainText("Not seen yet");
  for (const parent of [mom, dad]) await expect(banner(parent)).toHaveCount(0);

  await button(dad, /^Inbox/).click();
  await button(dad, "Mark all read").click();
  await expect(shown(mom, "item-ride1")).not.toContainText("Not seen yet");
});

test("offline, a fix for one day moves the banner on to next week, and Undo brings it back", async ({
  family,
  mom,
}) => {
  await family.mom.api.save(clashingRides(family));
  await expect(banner(mom)).toBeVisible();
  await mom.context().setOffline(true);
  await banner(mom).click();
  mom.once("dialog", (question) => question.accept());
  await button(mom, "Both ride in one car: This day").click();
  await expect(shown(mom, "item-ride0")).toContainText("Shared car");
  await expect(banner(mom)).toContainText("Wed 17 Mar");

  await button(mom, "Undo").click();
  await expect(banner(mom)).not.toContainText("17 Mar");
});

test("a drop-off starts earlier by the fewest minutes", async ({ family, mom }) => {
  const follows = { forEventId: "piano", anchor: "start", offsetMinutes: -30 };
  await family.mom.api.save([
    weekly("piano", "ann", "15:30-16:30"),
    ride("drop", "ann", "15:00-15:30", family.mom, follows),
    ride("swim", "ben", "15:20-15:50", family.mom),
  ]);
  await banner(mom).click();
  await button(mom, "Leave 10 min earlier with Ann: Every week").click();
  await expect(shown(mom, "item-drop")).toContainText("14:50–15:20");
  await expect(banner(mom)).toHaveCount(0);
});

test("an overlap with estimated school hours asks for the dismissal time", async ({
  family,
  mom,
}) => {
  const school = {
    regionCode: "X00",
    schoolCode: "9900001",
    schoolKind: "초등학교",
    grade: 6,
    classNo: 1,
  };
  await family.mom.api.save([child("cy", "Cy", school), weekly("piano", "cy", "13:30-15:00")]);
  await expect(banner(mom)).toContainText("Check dismissal time for Cy");
  await banner(mom).click();
  await button(mom, "School ends at 13:30: Every Wednesday").click();
  await button(mom, /^Earlier today/).click();
  await expect(shown(mom, "item-school:cy")).toContainText("09:00–13:30");
  await expect(banner(mom)).toHaveCount(0);
});
