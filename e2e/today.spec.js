import { seedDemo } from "../scripts/sample/demo.js";
import { expect, test as base } from "./support/fixtures.js";
import { button, child, clockPoint, ride, shown, weekly } from "./support/today.js";

const test = base.extend({
  demo: async ({ backend, family, guardian }, use) => {
    await seedDemo({ ...family, grandma: guardian }, backend.now());
    await use(family);
  },
});

const banner = (page) => shown(page, "overlap-banner");
const myRides = (page) => shown(page, "my-rides").getByTestId(/^my-ride-/);

/** Wholly on the screen, and not behind the tabs. */
const expectOnFirstScreen = (locator) => expect(locator).toBeInViewport({ ratio: 1 });

test.describe("with a guardian", () => {
  test.use({ plus: true, startTime: "2027-03-09T07:20:00+09:00" });

  test("an ordinary Tuesday: each adult sees their own rides at once", async ({
    demo,
    guardian,
    mom,
    dad,
    openPhone,
    setTime,
  }) => {
    await expect(myRides(mom)).toHaveText([
      /08:30\s*김하준, 김서연 등교\s*in 1h \d+m\s*무지개샘플초등학교 · then 09:00 School/,
      /16:30\s*김서연 영어 하원\s*햇살 영어/,
    ]);
    await expect(banner(mom)).toHaveText(/아빠 is busy during the 20:30 ride\s*Fix/);
    for (const part of [banner(mom), shown(mom, "clock"), shown(mom, "my-rides")]) {
      await expectOnFirstScreen(part);
    }
    await expect(shown(mom, "clock-centre")).toContainText(/My next ride\s*08:30 김하준, 김서연/);
    await expect(myRides(dad)).toHaveText([/20:30\s*김민준 영어 독해 하원.*Busy then/]);

    const grandma = await openPhone(guardian);
    await expect(myRides(grandma)).toHaveText([/16:40.*용호 태권도\s*1층 현관에서 만나요/]);
    const [rides, clock] = await Promise.all(
      ["my-rides", "clock"].map((part) => shown(grandma, part).boundingBox()),
    );
    expect(rides.y).toBeLessThan(clock.y);
    await expect(banner(grandma)).toHaveCount(0);

    await expect(shown(grandma, "adults-row")).toContainText("아빠 08:00–22:00");
    await button(grandma, "Remind me").click();
    await expect(shown(grandma, "leave-question")).toHaveCount(0);
    await expect
      .poll(async () => JSON.stringify(await guardian.api.sync()))
      .toContain('"leaveMinutes":10');
    await button(dad, "No thanks").click();
    await expect(shown(dad, "leave-question")).toHaveCount(0);
    await dad.reload();
    await expect(myRides(dad)).toHaveCount(1);
    await expect(shown(dad, "leave-question")).toHaveCount(0);

    const evening = { eventId: "reading-pickup", date: "2027-03-09" };
    await demo.dad.api.post("/exceptions", { ...evening, driverMemberId: demo.mom.member.id });
    await expect(myRides(mom)).toHaveCount(3);
    await expectOnFirstScreen(shown(mom, "my-rides"));
    await expect(banner(mom)).toHaveCount(0);
    await expect(shown(dad, "my-rides")).toContainText("None this day. Next: Wed 10 Mar, 20:00");

    await setTime("2027-03-09T16:45:00+09:00");
    await expect(myRides(mom)).toHaveText([/16:30.*Now/, /20:30/]);
    await expect(shown(mom, "item-school:hajun")).toHaveCount(0);
    await button(mom, /^Earlier today/).click();
    await expect(shown(mom, "item-school:hajun")).toBeVisible();

    await myRides(grandma).click();
    await button(grandma, "Mark done").click();
    await expect(shown(mom, "item-taekwondo-pickup")).toContainText(/할머니 drives.*Done/);
  });

  test("an open Today shows the rides that lose their driver when a member leaves", async ({
    family,
    guardian,
    mom,
  }) => {
    await family.mom.api.save([child("ann", "Ann"), ride("home", "ann", "16:00-16:20", guardian)]);
    await button(mom, "Next day").click();
    await expect(shown(mom, "item-home")).toContainText("할머니 drives");
    await family.mom.api.delete(`/members/${guardian.member.id}`);
    await expect(banner(mom)).toContainText("Nobody is driving Ann at 16:00");
    await expect(mom.getByTestId("outline-danger-home")).toBeAttached();
  });
});

test.describe("on Seollal", () => {
  test.use({ plus: true, startTime: "2027-02-08T07:20:00+09:00" });

  test("school is off, and one answer closes the academies", async ({ demo, mom, dad }) => {
    await expect(shown(mom, "day-notes")).toHaveText("Seollal");
    await expect(myRides(mom)).toHaveText([/15:10.*피아노 등원/, /16:30.*피아노 하원/]);
    await expectOnFirstScreen(shown(mom, "my-rides"));
    await shown(mom, "holiday-question").click();
    await button(mom, /^All .*closed/).click();
    await button(mom, /this time/i).click();
    await expect(shown(mom, "my-rides")).toContainText("None this day. Next: Wed 10 Feb, 08:30");
    await expect(myRides(dad)).toHaveCount(0);
    await expect(shown(dad, "holiday-question")).toHaveCount(0);
    const academies = await demo.mom.api.get("/academies");
    expect(academies.filter(({ closedOnHolidays }) => closedOnHolidays)).toEqual([]);
  });
});

test("a missing pickup is on the clock, in the banner with the others, and on the calendar", async ({
  family,
  mom,
}) => {
  await family.mom.api.save([
    child("ann", "Ann"),
    child("ben", "Ben"),
    weekly("judo", "ben", "17:00-18:00"),
    weekly("piano", "ann", "15:00-16:00"),
    ride("home", "ann", "18:00-18:20", null, { weekdays: [5] }),
  ]);
  await button(mom, "Always fetch Ben").click();
  await button(mom, "Warn me for these").click();
  await expect(shown(mom, "pickup-question")).toHaveCount(0);
  await expect(mom.getByTestId("tap-shield")).toHaveCount(0);
  await expect(banner(mom)).toHaveText(/Nobody fetches Ann at 16:00\s*1 more/);
  await expect(shown(mom, "item-piano")).toContainText("Needs a pickup");
  await mom.mouse.click(...(await clockPoint(mom, "16:08")));
  await expect(mom).toHaveURL(/overlap\?date=2027-03-10&pair=noPickup/);

  await mom.goto("/calendar");
  await expect(button(mom, "Wednesday 10 March, Ann, Ben, Needs a pickup")).toBeVisible();
  await expect(button(mom, "Friday 12 March, Ann, Needs a driver")).toBeVisible();
  // What is past can no longer be fixed.
  await expect(button(mom, "Wednesday 3 March, Ann, Ben")).toBeVisible();
});

test("a notice about one child's ride shows it while Today is on a sibling", async ({
  family,
  mom,
}) => {
  await family.mom.api.save([child("ann", "Ann"), child("ben", "Ben")]);
  await family.dad.api.save([ride("home", "ben", "16:00-16:20", family.mom)]);
  await button(mom, "Ann").click();
  await expect(shown(mom, "item-home")).toHaveCount(0);
  await button(mom, /^Inbox/).click();
  await button(mom, /home/).first().click();
  await expect(shown(mom, "item-home")).toContainText("Ben · 엄마 drives");
});
