import { expect, test } from "./support/fixtures.js";
import { button, child, choose, ride, shown, textbox, weekly } from "./support/today.js";

test.beforeEach(({ family }) => family.mom.api.save([child("ann", "Ann"), child("ben", "Ben")]));

// The weekday chips to tap (Wednesday starts chosen), and Thursday's own end if it has one.
for (const [days, chips, ownEnd] of [
  ["Thursday and Saturday", ["Wednesday", "Thursday", "Saturday"]],
  ["Monday and Thursday, at different times", ["Mon, Thu"], "18:00"],
  ["Tuesday, Thursday and Saturday, at different times", ["Tue, Thu", "Saturday"], "18:00"],
]) {
  test(`a new academy with two rides takes at most 8 taps: ${days}`, async ({ family, mom }) => {
    await mom.evaluate(() => {
      globalThis.taps = 0;
      globalThis.addEventListener("pointerdown", () => globalThis.taps++, true);
    });
    await button(mom, "Add event").click();
    await choose(mom, "Child", "Ben");
    await textbox(mom, "Academy name").fill("Taekwondo");
    for (const chip of chips) await button(mom, chip).click();
    await textbox(mom, "Start").fill("430");
    await textbox(mom, "End").fill("530");
    if (ownEnd) {
      await mom.getByRole("switch", { name: "Times differ by weekday" }).click();
      await textbox(mom, "Thursday End").fill(ownEnd);
    }
    await choose(mom, "Getting there", "Shuttle");
    await choose(mom, "Getting back", "아빠 drives");
    await textbox(mom, "Memo (optional)").fill("Back gate");
    await button(mom, "Save").click();
    expect(await mom.evaluate(() => globalThis.taps)).toBeLessThanOrEqual(8);

    await expect.poll(() => family.dad.api.get("/events")).toHaveLength(3);
    await mom.goto("/?date=2027-03-11");
    await expect(shown(mom, "day-list").getByRole("button")).toContainText([
      /To Taekwondo\s*Ben · Shuttle.*16:10/,
      /Taekwondo.*Back gate.*16:30/,
      new RegExp(`From Taekwondo\\s*Ben · 아빠 drives.*${ownEnd ?? "17:30"}`),
    ]);
  });
}

test("a double tap on Save neither picks a scope nor reaches the screen behind", async ({
  family,
  mom,
}) => {
  await family.mom.api.save([weekly("piano", "ann", "16:00-17:00")]);
  await shown(mom, "item-piano").click();
  await button(mom, "Edit").click();
  await textbox(mom, "End").fill("17:30");
  await button(mom, "Save").dblclick();
  await expect(button(mom, /^All days/)).toBeVisible();
  await button(mom, /^All days/).dblclick();
  await expect(shown(mom, "item-piano")).toContainText("17:30");
  await expect(mom.getByRole("dialog")).toHaveCount(0);
  await expect(mom).toHaveURL(/event\/piano/);
});

test("Home sick today clears one child's day and collects the make-up", async ({
  family,
  mom,
  dad,
}) => {
  await family.mom.api.save([
    weekly("piano", "ann", "16:00-17:00"),
    ride("home", "ann", "17:00-17:20", family.dad, { forEventId: "piano" }),
    weekly("art", "ben", "16:00-17:00"),
  ]);
  await button(mom, "Ann").first().click();
  await button(mom, "Home sick today").click();
  await expect(button(mom, "Home sick today")).toHaveCount(0);
  await expect(shown(dad, "item-piano")).toContainText("Absent");
  await expect(shown(dad, "item-home")).toContainText("Cancelled");
  await expect(shown(dad, "item-art")).not.toContainText("Absent");
  await dad.getByRole("tab", { name: "Make-ups" }).click();
  await expect(button(dad, /^Schedule/)).toHaveCount(1);
});
