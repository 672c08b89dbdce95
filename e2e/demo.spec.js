import { seedDemo } from "../scripts/sample/demo.js";
import { expect, test } from "./support/fixtures.js";
import { shown } from "./support/today.js";

const STARTS = [
  ["late on a school night", "2027-03-09T22:30", "20:00 ride", "Wed 10 Mar"],
  ["on the school year's last weekend", "2027-02-27T10:00", "20:30 ride", "Tue 2 Mar"],
  ["in a year without a holiday table", "2090-01-01T10:00", "20:00 ride", "Mon 2 Jan"],
];

for (const [when, time, ride, date] of STARTS) {
  test.describe(`the demo, started ${when}`, () => {
    test.use({ plus: true, startTime: `${time}:00+09:00` });

    test("has one problem to fix", async ({ backend, family, guardian, openPhone }) => {
      await seedDemo({ ...family, grandma: guardian }, backend.now());
      const banner = shown(await openPhone(family.mom), "overlap-banner");
      await expect(banner).toContainText(`아빠 is busy during the ${ride}${date}Fix`);
    });
  });
}
