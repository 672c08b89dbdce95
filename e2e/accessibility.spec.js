import path from "node:path";
import { AxeBuilder } from "@axe-core/playwright";
import { signUp } from "../scripts/lib/client.js";
import { filesUnder, MOBILE } from "../scripts/lib/project.js";
import { ACCOUNTS } from "../scripts/sample/accounts.js";
import { expect, test } from "./support/fixtures.js";
import { SCREENS } from "./support/screens.js";

const OUTSIDE_A_FAMILY = ["sign-in", "family", "+not-found"];
const TRANSITION_MS = 400;

test.use({ plus: true });

async function expectNoSeriousIssue(page, screen) {
  await page.getByRole("heading").first().waitFor();
  // Contrast is misread while something fades in.
  await page.waitForTimeout(TRANSITION_MS);
  const { violations } = await new AxeBuilder({ page }).analyze();
  const serious = violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
  expect.soft(serious, screen).toEqual([]);
}

test("the list of screens covers every route", () => {
  const folder = path.join(MOBILE, "app");
  const routes = filesUnder(folder)
    .map((file) => path.relative(folder, file).replaceAll(path.sep, "/").replace(/\.js$/, ""))
    .filter((route) => !route.endsWith("_layout"));
  expect([...SCREENS.map(({ file }) => file), ...OUTSIDE_A_FAMILY].sort()).toEqual(routes.sort());
});

test("axe finds no serious issue on a family's screens", async ({ sample, mom }) => {
  test.setTimeout(SCREENS.length * 20_000);
  for (const { file, from, tap } of SCREENS) {
    await mom.goto(from);
    await tap(mom).waitFor();
    const before = mom.url();
    await tap(mom).click();
    await expect(mom).not.toHaveURL(before);
    await expectNoSeriousIssue(mom, file);
  }
  await mom.goto("/no-such-page");
  await expectNoSeriousIssue(mom, "+not-found");
});

test("axe finds no serious issue on the way in", async ({ backend, openPhone }) => {
  const page = await openPhone();
  await expect(page).toHaveURL(/sign-in/);
  await expectNoSeriousIssue(page, "sign-in");

  const { email, password } = await signUp(backend.url, ACCOUNTS.mom);
  await page.getByTestId("sign-in-submit").click();
  await expectNoSeriousIssue(page, "sign-in, with errors");

  await page.locator("input[type=email]").fill(email);
  await page.locator("input[type=password]").fill(password);
  await page.getByTestId("sign-in-submit").click();
  await expect(page).toHaveURL(/family/);
  await expectNoSeriousIssue(page, "family");
});

test("the keyboard reaches only the tab that is shown", async ({ sample, mom }) => {
  await mom.getByRole("tab", { name: "More" }).click();
  await mom.getByRole("heading", { name: "More" }).waitFor();
  for (let press = 0; press < 30; press += 1) {
    await mom.keyboard.press("Tab");
    await expect(mom.locator("[aria-hidden=true] :focus")).toHaveCount(0, { timeout: 500 });
  }
});
