import { expect, test } from "./support/fixtures.js";
import { button, child, choose, ride, shown, textbox, TODAY, weekly } from "./support/today.js";

const [LAST_WEEK, NEXT_WEEK, FORTNIGHT] = ["2027-03-03", "2027-03-17", "2027-03-24"];

async function rowOn(page, date, eventId) {
  await page.locator("input[type=date]").first().fill(date, { force: true });
  return shown(page, `item-${eventId}`);
}

test.beforeEach(({ family }) =>
  family.mom.api.save([
    child("ann", "Ann"),
    child("ben", "Ben"),
    weekly("piano", "ann", "16:00-17:00"),
  ]),
);

test("bad input is explained at its field, and what was typed stays", async ({ mom }) => {
  await button(mom, "Add event").click();
  await choose(mom, "Child", "Ann");
  await textbox(mom, "Title").fill("Ballet");
  await textbox(mom, "Start").fill("930");
  await textbox(mom, "End").fill("9");
  await choose(mom, "Weekdays", "Wednesday");
  await button(mom, "Save").click();
  await expect(mom.getByRole("alert")).toHaveText([
    /Choose at least one weekday/,
    "The end must be after the start.",
  ]);
  await expect(textbox(mom, "Start")).toHaveValue("09:30");

  await textbox(mom, "End").fill("1030");
  await choose(mom, "Repeat", "One day");
  await textbox(mom, "Date").fill("2027-02-30");
  await button(mom, "Save").click();
  await expect(mom.getByRole("alert")).toHaveText([/There is no such date/]);

  mom.once("dialog", (question) => question.dismiss());
  await button(mom, "Back").click();
  await textbox(mom, "Date").fill("20270310");
  await button(mom, "Save").click();
  await button(mom, /^Earlier today/).click();
  await expect(shown(mom, "day-list")).toContainText("Ballet");
});

test("a week is entered quickly: several weekdays, one car, then another", async ({
  family,
  mom,
}) => {
  await button(mom, "Add event").click();
  for (const name of ["Ann", "Ben"]) await choose(mom, "Child", name);
  await choose(mom, "Kind", "Ride");
  await textbox(mom, "Title").fill("To the pool");
  await textbox(mom, "Start").fill("1800");
  await textbox(mom, "End").fill("1820");
  await choose(mom, "Weekdays", "Friday");
  await choose(mom, "Driver", "아빠");
  await button(mom, "Save and add another").click();

  await expect(textbox(mom, "Start")).toHaveValue("18:20");
  await choose(mom, "Kind", "Academy");
  await textbox(mom, "Title").fill("Swimming");
  await textbox(mom, "End").fill("1920");
  await button(mom, "Save").click();

  await expect(button(mom, /To the pool.*아빠 drives.*Shared car/)).toHaveCount(2);
  await expect(shown(mom, "overlap-banner")).toHaveCount(0);
  const saved = async () =>
    (await family.dad.api.get("/events")).filter(({ weekdays }) => weekdays.join() === "3,5");
  await expect.poll(saved).toHaveLength(4);
});

test("a pickup follows its class, for this day or from this day, and the past stays", async ({
  family,
  mom,
}) => {
  await shown(mom, "item-piano").click();
  await button(mom, "Add pickup").click();
  await button(mom, "Save").click();
  for (const [end, scope] of [
    ["17:30", /^From this day/],
    ["18:00", /^This day/],
  ]) {
    await button(mom, "Edit").click();
    await textbox(mom, "End").fill(end);
    await button(mom, "Save").click();
    await button(mom, scope).click();
  }
  await button(mom, "Back").click();

  await expect(button(mom, /From piano.*18:00\s*–18:20/)).toBeVisible();
  await expect(await rowOn(mom, NEXT_WEEK, "piano")).toContainText("16:00–17:30");
  await expect(button(mom, /From piano.*17:30\s*–17:50/)).toBeVisible();
  await expect(await rowOn(mom, LAST_WEEK, "piano")).toContainText("16:00–17:00");
  await expect
    .poll(() => family.dad.api.get("/exceptions"))
    .toMatchObject([{ date: TODAY, end: "18:00" }]);
});

test("a class cancelled offline stays cancelled when the other parent changes it from this day", async ({
  mom,
  dad,
}) => {
  await dad.context().setOffline(true);
  await (await rowOn(dad, NEXT_WEEK, "piano")).click();
  await button(dad, /^Cancel this day/).click();

  await shown(mom, "item-piano").click();
  await button(mom, "Edit").click();
  await textbox(mom, "Start").fill("16:30");
  await button(mom, "Save").click();
  await button(mom, /^From this day/).click();
  await button(mom, "Back").click();
  await dad.context().setOffline(false);

  await expect(shown(dad, "item-piano")).toContainText(/Cancelled\s*16:30/);
  await expect(await rowOn(mom, NEXT_WEEK, "piano")).toContainText(/Cancelled\s*16:30/);
});

test("a break pauses a class, which resumes by itself", async ({ mom }) => {
  await shown(mom, "item-piano").click();
  await button(mom, /^Pause for a holiday/).click();
  await textbox(mom, "Last day").fill(NEXT_WEEK);
  await button(mom, "Save").click();
  await button(mom, "Back").click();
  await expect(await rowOn(mom, NEXT_WEEK, "piano")).toContainText("On a break");
  await expect(await rowOn(mom, FORTNIGHT, "piano")).not.toContainText("On a break");
});

test("deleting a class takes its rides, and Undo brings both back on both phones", async ({
  family,
  mom,
  dad,
}) => {
  await family.mom.api.save([
    ride("home", "ann", "17:00-17:20", family.mom, { forEventId: "piano" }),
  ]);
  await expect(shown(mom, "item-home")).toBeVisible();
  await shown(mom, "item-piano").click();
  await button(mom, "Delete").click();
  await button(mom, /^All days/).click();
  await expect(shown(dad, "day-list")).toHaveText("Nothing is planned for this day.");
  await button(mom, "Undo").click();
  await expect(shown(dad, "day-list").getByRole("button")).toHaveCount(2);
});

test("today's driver is swapped and the ride marked done, for this day only", async ({
  family,
  mom,
  dad,
}) => {
  await family.mom.api.save([ride("home", "ann", "17:00-17:20", null)]);
  await expect(shown(mom, "item-home")).toContainText("Needs a driver");
  await shown(mom, "item-home").click();
  await button(mom, "아빠").click();
  await button(mom, "Mark done").click();
  await expect(shown(dad, "item-home")).toContainText(/아빠 drives.*Done/);
  await expect(await rowOn(dad, NEXT_WEEK, "home")).toContainText("Needs a driver");
});
