// Both parents edit with no connection. Each edit shows, or its author is told what was lost.
import { openTab } from "./support/everyday.js";
import { expect, test } from "./support/fixtures.js";
import { button, child, shown, textbox, weekly } from "./support/today.js";

const KEYS = { name: "Keys", monthlyFee: 150_000, dueDay: 25 };

test.beforeEach(async ({ family, mom, dad }) => {
  await family.mom.api.save([
    child("ann", "Ann"),
    child("ben", "Ben"),
    { collection: "academies", id: "keys", fields: KEYS },
    weekly("piano", "ann", "16:00-17:00"),
  ]);
  for (const page of [mom, dad]) {
    await expect(shown(page, "item-piano")).toBeVisible();
    await page.context().setOffline(true);
    page.on("dialog", (question) => question.accept());
  }
});

async function reconnect(...pages) {
  for (const page of pages) {
    const synced = page.waitForResponse("**/api/sync");
    await page.context().setOffline(false);
    await synced;
  }
}

async function tap(page, ...names) {
  for (const name of names) await button(page, name).click();
}

async function editPiano(page, label, text, scope) {
  await shown(page, "item-piano").click();
  await tap(page, "Edit");
  await textbox(page, label).fill(text);
  await tap(page, "Save", scope);
}

async function addPickup(page) {
  await shown(page, "item-piano").click();
  await tap(page, "Add pickup", "Save");
}

async function lossTold(page, text) {
  await page.goto("/inbox");
  const notice = page.getByTestId("notice").filter({ hasText: "Your edit was not kept" });
  await expect(notice).toContainText(text);
  return notice;
}

test("different fields changed from the same day both hold", async ({ mom, dad }) => {
  await editPiano(mom, "Title", "Violin", /^From this day/);
  await editPiano(dad, "End", "17:30", /^From this day/);
  await reconnect(mom, dad);
  for (const page of [mom, dad]) {
    await expect(shown(page, "item-piano")).toContainText(/Violin.*17:30/);
  }
});

test("a later End for all days wins, and the other's notice opens the class", async ({
  mom,
  dad,
  setTime,
}) => {
  await editPiano(mom, "End", "17:30", /^From this day/);
  await setTime("2027-03-10T14:30:00+09:00");
  await editPiano(dad, "End", "18:00", /^All days/);
  await reconnect(mom, dad);
  await (await lossTold(mom, /piano.*End 17:30/)).click();
  await expect(mom).toHaveURL(/\/event\/piano/);
  for (const page of [mom, dad]) await expect(shown(page, "item-piano")).toContainText("18:00");
});

test("a pickup for a class that was deleted is told", async ({ family, mom, dad }) => {
  await shown(mom, "item-piano").click();
  await tap(mom, "Delete", /^All days/);
  await addPickup(dad);
  await reconnect(mom, dad);
  await lossTold(dad, /From piano.*엄마 deleted/);
  expect(await family.dad.api.get("/events")).toEqual([]);
});

test("so is one that arrives before its child's deletion", async ({ family, mom, dad }) => {
  await openTab(mom, "More");
  await tap(mom, /^Children/, /Ann/, "Delete child");
  await addPickup(dad);
  await reconnect(dad, mom);
  await lossTold(dad, /From piano.*엄마 deleted/);
  expect(await family.dad.api.get("/events")).toEqual([]);
});

test("a payment to an academy that was deleted is told", async ({ family, mom, dad }) => {
  await openTab(mom, "More");
  await tap(mom, /^Academies/, /^Keys/, "Delete academy");
  await openTab(dad, "Tuition");
  await tap(dad, /^Mark paid: March/);
  await reconnect(mom, dad);
  await lossTold(dad, /엄마 deleted Keys.*150,000/);
  expect(await family.dad.api.get("/payments")).toEqual([]);
});
