import { NO_NTFY, startNtfy } from "../scripts/lib/ntfy.js";
import { test as base, expect } from "./support/fixtures.js";

async function turnOn(page) {
  await page.goto("/settings");
  await page.getByRole("button", { name: /^Alerts with the app closed/ }).click();
  await page.getByRole("switch", { name: "Also send to ntfy" }).click();
}

base("on a server with no ntfy, the switch says so and stays off", async ({ dad }) => {
  await turnOn(dad);
  await expect(dad.getByRole("alert")).toContainText("This server has no ntfy");
  await expect(dad.getByRole("switch", { name: "Also send to ntfy" })).not.toBeChecked();
});

const test = base.extend({
  ntfy: async ({}, use) => {
    const ntfy = await startNtfy();
    await use(ntfy);
    await ntfy.close();
  },
  serverEnv: ({ ntfy }, use) => use(ntfy.settings),
});

test.describe(() => {
  test.skip(Boolean(NO_NTFY), NO_NTFY || undefined);

  test("a member sets ntfy up, and then hears with the page closed", async ({
    ntfy,
    family,
    dad,
  }) => {
    await turnOn(dad);
    const nextMessage = await ntfy.subscribe(await dad.getByText(/^planner-/).innerText());
    await dad.getByRole("button", { name: "Send a test" }).click();
    expect((await nextMessage()).message).toMatch(/^It works/);

    await dad.close();
    const alert = { id: "a", type: "arrival", memberId: family.dad.member.id };
    await family.mom.api.post("/notifications/test", alert);
    expect((await nextMessage()).message).toMatch(/^Test alert from 엄마/);
  });
});
