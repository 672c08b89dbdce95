import { signUp } from "../scripts/lib/client.js";
import { ACCOUNTS } from "../scripts/sample/accounts.js";
import { expect, test } from "./support/fixtures.js";

const button = (page, name) => page.getByRole("button", { name, exact: true });
const field = (page, name) => page.getByRole("textbox", { name, exact: true });

async function signIn(page, { email, password }) {
  await field(page, "Email").fill(email);
  await field(page, "Password").fill(password);
  await button(page, "Sign in").click();
}

async function submitAccount(page, { displayName, email, password }) {
  await button(page, "New here? Create an account").click();
  await field(page, "Your name in the family").fill(displayName);
  await field(page, "Email").fill(email);
  await field(page, "Password").fill(password);
  await button(page, "Create account").click();
}

async function register(page, account) {
  await submitAccount(page, account);
  await expect(page).toHaveURL("/family");
}

test("a new parent starts a family, and the other joins with a loosely typed code", async ({
  openPhone,
}) => {
  const mom = await openPhone(null);
  await register(mom, ACCOUNTS.mom);
  await field(mom, "Family name").fill("민준이네");
  await button(mom, "Create family").click();
  await expect(mom).toHaveURL("/child/add");
  await button(mom, "Back").click();
  await expect(mom).toHaveURL("/");

  await mom.goto("/members");
  await mom.getByRole("button", { name: /^Invite parent/ }).click();
  const code = await mom.getByTestId("invite-code").innerText();
  const dad = await openPhone(null);
  await register(dad, ACCOUNTS.dad);
  await field(dad, "Invite code").fill("AAAA AAAA");
  await button(dad, "Join family").click();
  await expect(dad.getByRole("alert")).toContainText("This invite code is wrong");
  await field(dad, "Invite code").fill(` ${code.toLowerCase().replace(" ", "-")} `);
  await button(dad, "Join family").click();
  await expect(dad).toHaveURL("/child/add");
  await expect(mom.getByText("아빠 joined the family as a parent")).toBeVisible();
  await expect(mom.getByText("아빠", { exact: true })).toBeVisible();
});

test("joining a family that has children leads to Today", async ({ openPhone, family }) => {
  await family.mom.api.post("/children", { name: "민준" });
  await family.dad.api.delete(`/members/${family.dad.member.id}`);
  const page = await openPhone(null);
  await register(page, ACCOUNTS.grandma);
  await field(page, "Invite code").fill((await family.mom.api.get("/family")).family.inviteCode);
  await button(page, "Join family").click();
  await expect(page).toHaveURL("/");
});

test("Acceptance 6: a third parent is refused and offered the plan", async ({
  mom,
  openPhone,
  family,
}) => {
  await mom.getByRole("tab", { name: "More" }).click();
  await mom.getByRole("button", { name: /^Members and invites/ }).click();
  await mom.getByRole("button", { name: /^Invite parent/ }).click();
  await expect(mom.getByRole("alert")).toContainText("at most two parents");
  await expect(mom.getByText("No payment is taken")).toBeVisible();

  const third = await openPhone(null);
  await register(third, ACCOUNTS.grandma);
  await field(third, "Invite code").fill(family.inviteCode);
  await button(third, "Join family").click();
  await expect(third.getByRole("alert")).toContainText(/at most two parents.*family plan/);

  await button(mom, "Start the family plan").click();
  await expect(mom.getByText("The family plan is on").last()).toBeVisible();
  await button(mom, "Back").click();
  await mom.getByRole("button", { name: /^Invite guardian/ }).click();
  await field(third, "Invite code").fill(await mom.getByTestId("invite-code").innerText());
  await button(third, "Join family").click();
  await expect(third.getByRole("tab")).toHaveText([/Today/, /Calendar/, /More/]);
  await third.goto("/event/add");
  await expect(third).toHaveURL("/");
});

test("a link outlasts signing in and reloading", async ({ openPhone, family }) => {
  const page = await openPhone(null);
  for (const link of ["/calendar", "/?date=2027-03-12", "/plan?reason=planRequired"]) {
    await page.evaluate(() => localStorage.clear());
    await page.goto(link);
    await expect(page).toHaveURL("/sign-in");
    await signIn(page, family.mom);
    await expect(page).toHaveURL(link);
    await page.reload();
    await expect(page.getByRole("heading").first()).toBeVisible();
    await expect(page).toHaveURL(link);
  }
});

test("a password change signs the other device out, at once", async ({
  mom,
  openPhone,
  family,
}) => {
  const tablet = await openPhone(null);
  await signIn(tablet, family.mom);
  await expect(tablet).toHaveURL("/");
  await mom.goto("/account");
  await button(mom, "Change password").click();
  await field(mom, "Current password").fill("not my password");
  await field(mom, "New password").fill("a newer password");
  await button(mom, "Save").click();
  await expect(mom.getByRole("alert")).toHaveText("The password is wrong.");
  await field(mom, "Current password").fill(family.mom.password);
  await button(mom, "Save").click();

  await expect(tablet.getByText("Please sign in again")).toBeVisible();
  await signIn(tablet, { ...family.mom, password: "a newer password" });
  await expect(tablet).toHaveURL("/");
  await expect(mom).toHaveURL("/account");
});

test("a removed parent's open screen is cleared, and the last parent can delete it all", async ({
  mom,
  dad,
}) => {
  mom.on("dialog", (dialog) => dialog.accept());
  await dad.goto("/settings");
  await mom.goto("/members");
  await button(mom, "Remove 아빠").click();
  await expect(dad.getByText("If you are still in the family")).toBeVisible();
  await expect
    .poll(() => dad.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain("민준이네");
  await signIn(dad, ACCOUNTS.dad);
  await expect(dad.getByText(/any unsent edits were cleared/)).toBeVisible();

  await button(mom, "Leave family").click();
  await expect(mom).toHaveURL("/family");
  await button(mom, "Delete account").click();
  await field(mom, "Password").fill(ACCOUNTS.mom.password);
  await button(mom, "Delete for good").click();
  await expect(mom).toHaveURL("/sign-in");
  await expect(field(mom, "Email")).toHaveValue("");
});

test("signing out asks before unsent edits are lost", async ({ mom }) => {
  await mom.goto("/account");
  await field(mom, "Your name in the family").fill("민준 엄마");
  await mom.context().setOffline(true);
  await button(mom, "Save").click();
  const asked = mom.waitForEvent("dialog").then(async (dialog) => {
    await dialog.dismiss();
    return dialog.message();
  });
  await button(mom, "Sign out").click();
  expect(await asked).toContain("Edits not sent yet: 1");

  await mom.context().setOffline(false);
  await button(mom, "Sign out").click();
  await expect(mom).toHaveURL("/sign-in");
});

test("settings are saved, and two devices in two languages do not fight", async ({
  mom,
  openPhone,
  family,
  backend,
}) => {
  const settings = async () =>
    (await backend.context.families.read(family.id)).settings.find(
      ({ id }) => id === family.mom.member.id,
    );
  await expect.poll(settings).toMatchObject({ language: "en" });
  await openPhone(family.mom, { language: "ko" });
  await expect.poll(settings).toMatchObject({ language: "ko" });

  await mom.goto("/settings");
  await field(mom, "Morning briefing").fill("630");
  await button(mom, "Save").click();
  await mom.getByRole("switch", { name: "Mask children's names" }).click();
  await expect
    .poll(settings)
    .toMatchObject({ briefingTime: "06:30", maskNames: false, language: "ko" });

  await button(mom, "한국어").click();
  await mom.reload();
  await expect(mom.getByRole("heading", { name: "설정" })).toBeVisible();
});

test("a language chosen in Settings reaches a second phone, and can be taken back", async ({
  mom,
  openPhone,
  family,
}) => {
  await mom.goto("/settings");
  await button(mom, "한국어").click();
  const second = await openPhone(family.mom);
  await expect(second.getByRole("tab", { name: "더보기" })).toBeVisible();
  await button(mom, "휴대폰 설정대로").click();
  await expect(second.getByRole("tab", { name: "More" })).toBeVisible();
});

test("when the reply to Create is lost, trying again opens the family", async ({ openPhone }) => {
  const mom = await openPhone(null);
  await register(mom, ACCOUNTS.mom);
  const loseReply = (route) => route.fetch().then(() => route.abort());
  await mom.route("**/api/families", loseReply, { times: 1 });
  await field(mom, "Family name").fill("민준이네");
  await button(mom, "Create family").click();
  await expect(mom.getByRole("alert")).toBeVisible();
  await button(mom, "Create family").click();
  await expect(mom).toHaveURL("/child/add");
});

test("a sign-out made offline ends the token once the server is reached", async ({
  mom,
  family,
}) => {
  const status = async () => (await family.mom.api.request("GET", "/auth/me")).status;
  await mom.goto("/account");
  await mom.route("**/api/auth/logout", (route) => route.abort());
  const tried = mom.waitForEvent("requestfailed", (request) => request.url().endsWith("/logout"));
  await button(mom, "Sign out").click();
  await tried;
  expect(await status()).toBe(200);

  await mom.unrouteAll();
  await mom.reload();
  await expect.poll(status).toBe(401);
  await expect
    .poll(() => mom.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain(family.mom.api.token);
});

test.describe(() => {
  test.use({ plus: true });

  test("Renew asks before it adds a year", async ({ mom }) => {
    await mom.goto("/plan");
    mom.once("dialog", (dialog) => dialog.dismiss());
    await button(mom, "Renew the plan").click();
    await expect(mom.getByText(/^Until .* 2028/)).toBeVisible();
    mom.once("dialog", (dialog) => dialog.accept());
    await button(mom, "Renew the plan").click();
    await expect(mom.getByText(/^Until .* 2029/)).toBeVisible();
  });
});

test.describe(() => {
  test.use({ serverEnv: { SIGN_UP: "invite" } });

  test("a closed server asks for the invite code with the account", async ({
    backend,
    openPhone,
  }) => {
    const { api } = await signUp(backend.url, ACCOUNTS.mom);
    const { family } = await api.post("/families", { name: "민준이네" });
    const dad = await openPhone(null);
    await submitAccount(dad, ACCOUNTS.dad);
    await expect(dad.getByRole("alert")).toContainText("only people with an invite code");
    await field(dad, "Invite code").fill(family.inviteCode.toLowerCase());
    await button(dad, "Create account").click();
    await expect(dad).toHaveURL("/");
    expect((await api.get("/family")).members).toHaveLength(2);
  });
});
