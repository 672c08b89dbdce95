import { expect, test } from "./support/fixtures.js";
import { shown } from "./support/today.js";

const listed = (page, title) => page.getByTestId("day-list").getByText(title);

async function addEvent(page, title) {
  await page.getByRole("button", { name: "Add event" }).first().click();
  await page.getByRole("textbox", { name: "Title" }).fill(title);
  await page.getByRole("textbox", { name: "Start", exact: true }).fill("16:00");
  await page.getByRole("textbox", { name: "End", exact: true }).fill("17:00");
  await page.getByRole("button", { name: "Save", exact: true }).click();
}

test.beforeEach(({ family }) => family.mom.api.post("/children", { id: "minjun", name: "민준" }));

test("Acceptance 10: an event added in airplane mode shows at once, then on the other phone", async ({
  mom,
  dad,
}) => {
  await expect(mom.getByTestId("clock")).toBeVisible();
  await mom.context().setOffline(true);
  await addEvent(mom, "치과");
  await expect(listed(mom, "치과")).toBeVisible();
  await expect(shown(mom, "sync-status")).toContainText("Offline · 1 unsent");
  await expect(listed(dad, "치과")).toBeHidden();

  await mom.context().setOffline(false);
  await expect(listed(dad, "치과")).toBeVisible();
  await expect(shown(mom, "sync-status")).toBeHidden();
});

test("the app starts from its cache, with unsent edits, while the server hangs", async ({
  mom,
}) => {
  await expect(mom.getByTestId("clock")).toBeVisible();
  await mom.route("**/api/**", () => {});
  await addEvent(mom, "치과");
  await mom.reload();
  await expect(listed(mom, "치과")).toBeVisible();
  await expect(shown(mom, "sync-status")).toContainText("unsent");
});

test("a full browser storage is shown, and the edit still reaches the other phone", async ({
  mom,
  dad,
}) => {
  await expect(mom.getByTestId("clock")).toBeVisible();
  await mom.evaluate(() => {
    for (let size = 2 ** 23; size >= 1; size /= 2) {
      try {
        localStorage.setItem("filler", (localStorage.getItem("filler") ?? "") + "x".repeat(size));
      } catch {
        // Too much: try half.
      }
    }
  });
  await addEvent(mom, "치과");
  await expect(listed(dad, "치과")).toBeVisible();
  await expect(shown(mom, "storage-failed")).toBeVisible();

  await mom.evaluate(() => localStorage.removeItem("filler"));
  await shown(mom, "storage-failed").click();
  await expect(shown(mom, "storage-failed")).toBeHidden();
});
