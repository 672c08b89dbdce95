import { button, CHILDREN, openTab, PIANO, record, textbox, weekly } from "./support/everyday.js";
import { expect, test } from "./support/fixtures.js";

const ABSENCE = record("absences", "piano:2027-03-08", {
  childId: "minjun",
  eventId: "piano",
  date: "2027-03-08",
});

const pending = (page) => page.getByTestId("pending-absence");
const makeupsOf = async ({ api }) =>
  (await api.get("/events")).filter(({ kind }) => kind === "makeup");

async function openSuggestions(page) {
  await openTab(page, "Make-ups");
  await button(page, /^Schedule: Piano/).click();
}

test("Acceptance 2: marking Monday's class absent lists one pending make-up", async ({
  family,
  mom,
}) => {
  await family.mom.api.save([...CHILDREN, ...PIANO]);
  await openTab(mom, "Calendar");
  await button(mom, /^Monday 8 March/).click();
  await button(mom, /Piano/).click();
  await button(mom, "Mark absent").click();
  await button(mom, /^Back$/).click();

  await openTab(mom, "Make-ups");
  await expect(pending(mom)).toHaveCount(1);
  await expect(pending(mom)).toContainText("Missed Mon 8 Mar · 1h");
});

test.describe("with a pending absence", () => {
  test.beforeEach(({ family }) => family.mom.api.save([...CHILDREN, ...PIANO, ABSENCE]));

  test("Acceptance 3: picking Thursday's 2-hour gap schedules the make-up", async ({
    family,
    mom,
  }) => {
    await family.mom.api.save([
      weekly("day", "minjun", "Day camp", [4], ["07:00", "16:00"]),
      weekly("evening", "minjun", "Swimming", [4], ["18:00", "22:00"]),
    ]);
    await openSuggestions(mom);
    await button(mom, /Thu 11 Mar 16:00–17:00.*Free 16:00–18:00/).click();

    await expect(mom.getByTestId("scheduled-absence")).toContainText("Scheduled");
    await expect(pending(mom)).toHaveCount(0);
    await openTab(mom, "Calendar");
    await button(mom, /^Thursday 11 March/).click();
    await expect(button(mom, /Piano.*Make-up.*16:00.*17:00/)).toBeVisible();
    await expect
      .poll(() => makeupsOf(family.dad))
      .toMatchObject([{ date: "2027-03-11", makeupOfAbsenceId: ABSENCE.id }]);
  });

  test("a typed time is checked, booked, done after its day, and pending if deleted", async ({
    family,
    mom,
    setTime,
  }) => {
    await openSuggestions(mom);
    await textbox(mom, "Date").fill("2027.3.15");
    await textbox(mom, "Start").fill("2530");
    await button(mom, "Book this time").click();
    await expect(mom.getByRole("alert")).toHaveText("Enter a time from 00:00 to 23:59.");
    await textbox(mom, "Start").fill("1630");
    await expect(mom.getByText("Piano 16:00–17:00")).toBeVisible();
    await button(mom, "Book this time").click();
    await expect(mom.getByTestId("scheduled-absence")).toContainText("Mon 15 Mar 16:30–17:30");
    await expect.poll(() => makeupsOf(family.dad)).toHaveLength(1);

    await setTime("2027-03-16T00:01:00+09:00");
    await expect(mom.getByTestId("done-absence")).toBeVisible();
    const [makeup] = await makeupsOf(family.dad);
    await family.dad.api.delete(`/events/${makeup.id}`);
    await expect(pending(mom)).toHaveCount(1);
  });

  test("a swipe or the button dismisses, and it can be restored", async ({ mom }) => {
    await openTab(mom, "Make-ups");
    const { x, y, width } = await pending(mom).boundingBox();
    await mom.mouse.move(x + width - 30, y + 25);
    await mom.mouse.down();
    await mom.mouse.move(x + 60, y + 30, { steps: 8 });
    await mom.mouse.up();
    await expect(pending(mom)).toHaveCount(0);

    await button(mom, "Restore").click();
    await button(mom, /^Dismiss: Piano/).click();
    await expect(mom.getByTestId("dismissed-absence")).toBeVisible();
  });

  test("two parents booking it offline end with one make-up", async ({ family, mom, dad }) => {
    for (const [page, day] of [
      [mom, /Thu 11 Mar/],
      [dad, /Fri 12 Mar/],
    ]) {
      await page.context().setOffline(true);
      await openSuggestions(page);
      await button(page, day).click();
    }
    for (const page of [mom, dad]) await page.context().setOffline(false);

    const shown = (page) => page.getByTestId("scheduled-absence").innerText();
    await expect.poll(async () => (await shown(mom)) === (await shown(dad))).toBe(true);
    expect(await makeupsOf(family.mom)).toHaveLength(1);
  });
});
