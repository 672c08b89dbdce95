// Two parents and a guardian. The fixtures' clock starts on Wed 10 March.
import { expect, test } from "./support/fixtures.js";
import { button, child, choose, ride, shown, textbox, TODAY, weekly } from "./support/today.js";

test.use({ plus: true });

const banner = (page) => shown(page, "overlap-banner");
const THREE_DAYS = { weekdays: [3, 4, 5] };

async function noticesOf({ api }, type) {
  const notices = await api.get("/notifications");
  return notices.filter((notice) => notice.type === type && !notice.read);
}

async function saveRides({ mom, dad }) {
  await mom.api.save([
    child("ann", "Ann", { needsPickup: false }),
    child("ben", "Ben", { needsPickup: false }),
    ride("piano", "ann", "16:00-16:30", mom, THREE_DAYS),
    ride("swim", "ben", "16:10-16:40", dad, THREE_DAYS),
    ride("maths", "ben", "19:00-19:20", dad, THREE_DAYS),
  ]);
}

test("Dad's three-day trip is entered and covered in at most 8 taps", async ({
  family,
  guardian,
  openPhone,
}) => {
  await saveRides(family);
  const [mom, dad, grandma] = await Promise.all(
    [family.mom, family.dad, guardian].map((person) => openPhone(person)),
  );
  await expect(shown(mom, "day-list")).toContainText("maths");
  await mom.evaluate(() => {
    window.taps = 0;
    addEventListener("pointerdown", () => window.taps++, true);
  });

  await shown(mom, "adults-row").click();
  await button(mom, "아빠: Dates away").click();
  await button(mom, "Wednesday 10 March").click();
  await button(mom, "Friday 12 March").click();
  await button(mom, "Save").click();
  await expect(shown(mom, "sort-out-verdict")).toContainText("Rides that nobody can take: 3");
  await expect(banner(dad)).toContainText("아빠 is busy during the 16:10 ride");

  await button(mom, "할머니").click();
  await expect(shown(mom, "sort-out-verdict")).toContainText("Every ride has someone");
  await expect(shown(mom, `line-${TODAY}-maths`)).toContainText("엄마was 아빠");
  await Promise.all([family.dad, guardian].map(({ api }) => api.post("/notifications/read-all")));
  await button(mom, "Apply changes (6)").click();
  expect(await mom.evaluate(() => window.taps)).toBeLessThanOrEqual(8);

  await expect(shown(grandma, "my-ride-swim")).toBeVisible();
  for (const page of [mom, dad, grandma]) await expect(banner(page)).toHaveCount(0);
  expect(await noticesOf(guardian, "ride")).toHaveLength(1);
  expect(await noticesOf(family.dad, "ride")).toHaveLength(1);
  expect(await noticesOf(family.mom, "uncovered")).toHaveLength(0);

  await button(mom, "Undo").click();
  await expect(banner(dad)).toContainText("아빠 is busy during the 16:10 ride");
  await expect(shown(grandma, "my-ride-swim")).toHaveCount(0);
});

test("offline, a warning leads to sorting out the days away, and a guardian sees no title", async ({
  family,
  guardian,
  openPhone,
}) => {
  await saveRides(family);
  const trip = {
    memberId: family.dad.member.id,
    title: "Interview",
    from: TODAY,
    to: "2027-03-12",
  };
  await family.dad.api.post("/busyTimes", trip);
  const [mom, grandma] = await Promise.all([openPhone(family.mom), openPhone(guardian)]);
  await shown(grandma, "adults-row").click();
  await expect(grandma.getByText("Wed 10 Mar – Fri 12 Mar")).toBeVisible();
  await expect(grandma.getByText("Interview")).toHaveCount(0);

  await expect(banner(mom)).toBeVisible();
  await mom.context().setOffline(true);
  await banner(mom).click();
  await expect(shown(mom, "problem-headline")).toContainText("Interview");
  await expect(shown(mom, "fix-driver")).toHaveText(/^할머니 takes Ben/);
  await button(mom, "Sort out all the days away").click();
  await button(mom, "할머니").click();
  await button(mom, "Apply changes (6)").click();
  await expect(banner(mom)).toHaveCount(0);

  await mom.context().setOffline(false);
  await button(grandma, "Back").click();
  await expect(shown(grandma, "my-ride-swim")).toBeVisible();
});

const SCHOOL = { regionCode: "X00", schoolCode: "9900001", schoolKind: "초등학교", classNo: 1 };

test("a shortened school day asks for a pickup, and the guardian gets it", async ({
  family,
  guardian,
  openPhone,
}) => {
  const { mom: parent, dad } = family;
  const hours = { weekdays: [1, 2, 3, 4, 5], start: "09:00", end: "18:00" };
  await parent.api.save([
    child("ann", "Ann", { ...SCHOOL, grade: 1, dismissalByWeekday: { 4: "13:40" } }),
    weekly("care", "ann", "13:40-18:00", { kind: "school", weekdays: [4] }),
    ride("home", "ann", "18:00-18:20", parent, { weekdays: [4] }),
  ]);
  for (const { member } of [parent, dad]) {
    await parent.api.post("/busyTimes", { memberId: member.id, ...hours });
  }
  await parent.api.post("/school-days/refresh");
  const [mom, grandma] = await Promise.all([openPhone(parent), openPhone(guardian)]);
  await button(mom, "Warn me for these").click();
  await expect(shown(mom, "pickup-question")).toHaveCount(0);
  await button(mom, "Next day").click();

  const shortDay = { eventId: "school:ann", date: "2027-03-11", start: "09:00", end: "12:10" };
  await dad.api.post("/exceptions", shortDay);
  await expect(banner(mom)).toContainText("Nobody fetches Ann at 12:10");
  await banner(mom).click();
  await expect(button(mom, "care starts at 12:10: This day")).toBeVisible();
  await expect(shown(mom, "fix-pickup")).toHaveCount(1);
  await button(mom, "할머니 fetches Ann at 12:10: This day").click();
  await expect(banner(mom).filter({ hasText: "12:10" })).toHaveCount(0);

  await button(grandma, "Next day").click();
  await expect(grandma.locator("[data-testid^=my-ride-]")).toContainText("12:10");
});

test("That's fine silences a club inside care for both parents, until it is taken back", async ({
  family,
  mom,
  dad,
}) => {
  await family.mom.api.save([
    child("ann", "Ann", { needsPickup: false }),
    weekly("care", "ann", "14:00-18:00", THREE_DAYS),
    weekly("club", "ann", "16:00-16:50"),
  ]);
  await expect(banner(dad)).toBeVisible();
  await banner(mom).click();
  await button(mom, "That's fine: Every Wednesday").click();
  for (const parent of [mom, dad]) await expect(banner(parent)).toHaveCount(0);

  await shown(dad, "item-club").click();
  await expect(shown(dad, "accepted-problem")).toContainText("Overlaps care, and that's fine");
  await button(dad, "Warn me again").click();
  await expect(banner(mom)).toContainText("Ann has two things at 16:00–16:50");
});

test("the form and the calendar warn of each way that a child is left", async ({ family, mom }) => {
  await family.mom.api.save([child("ann", "Ann", { needsPickup: true })]);
  await family.dad.api.post("/busyTimes", { memberId: family.dad.member.id, weekdays: [3] });
  const warning = shown(mom, "draft-overlap");
  await button(mom, "Add event").click();
  await choose(mom, "Kind", "Other");
  await textbox(mom, "Title").fill("Kindergarten");
  await textbox(mom, "Start").fill("15:00");
  await textbox(mom, "End").fill("16:00");
  await expect(warning).toContainText("Nobody fetches Ann at 16:00");

  await choose(mom, "Kind", "Ride");
  await choose(mom, "Driver", "Nobody");
  await expect(warning).toContainText("Nobody is driving Ann at 15:00");
  await choose(mom, "Driver", /^아빠/);
  await expect(warning).toContainText("아빠 is busy during the 15:00 ride");
  await button(mom, "Save").click();

  await expect(banner(mom)).toContainText("아빠 is busy during the 15:00 ride");
  await family.dad.api.save([
    weekly("art", "ann", "17:00-18:00"),
    ride("late", "ann", "20:00-20:20"),
  ]);
  await expect(banner(mom)).toContainText("2 more");
  await mom.getByRole("tab", { name: "Calendar" }).click();
  await expect(button(mom, /^Wednesday 17 March/)).toHaveAccessibleName(
    /Busy then, Needs a pickup, Needs a driver$/,
  );
});
