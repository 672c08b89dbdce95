import { expect, test } from "./support/fixtures.js";

/** Notices for Friday 12 March, a minute apart. */
async function sendNotices({ context, now }, family, count) {
  for (let number = 1; number <= count; number += 1) {
    await context.families.write(family.id, (draft) => {
      const { id } = draft.notify({
        memberId: family.mom.member.id,
        type: "lostEdit",
        params: { name: `Quiz ${number}`, by: "아빠", deleted: true },
        date: "2027-03-12",
        quiet: true,
      });
      const createdAt = new Date(now() - (count - number) * 60_000).toISOString();
      draft.put("notifications", id, { createdAt });
    });
  }
}

test("Acceptance 11: Mark all read brings five unread items to 0", async ({
  backend,
  family,
  mom,
  openPhone,
}) => {
  const abroad = await openPhone(family.mom, { timezoneId: "America/Los_Angeles" });
  await sendNotices(backend, family, 5);
  await abroad.goto("/inbox");
  await expect(abroad.getByTestId("notice").first()).toContainText(/Quiz 5.*Today 14:0\d/s);
  await mom.getByRole("tab", { name: "More" }).click();
  await mom.getByRole("button", { name: /^Inbox 5 unread/ }).click();
  await expect(mom.getByTestId("notice")).toHaveText(
    [5, 4, 3, 2, 1].map((n) => RegExp(`Quiz ${n}`)),
  );

  await mom.context().setOffline(true);
  await mom.getByRole("button", { name: "Mark all read" }).click();
  await expect(mom.getByText("0 unread").last()).toBeVisible();
  await expect(abroad.getByText("5 unread")).toBeVisible();

  await mom.context().setOffline(false);
  await expect(abroad.getByText("0 unread")).toBeVisible();
});

test("a tap on a notice opens its day and marks it read", async ({ backend, family, mom }) => {
  await sendNotices(backend, family, 2);
  await mom.getByRole("tab", { name: "More" }).click();
  await mom.getByRole("button", { name: /^Inbox 2 unread/ }).click();
  await mom.getByTestId("notice").first().click();
  await expect(mom).toHaveURL("/?date=2027-03-12");
  await expect(mom.getByRole("tab", { name: "Today" })).toHaveAttribute("aria-selected", "true");

  await mom.goto("/inbox");
  await expect(mom.getByText("1 unread")).toBeVisible();
  await mom.getByTestId("notice").last().click();
  await expect(mom).toHaveURL("/?date=2027-03-12");
});

test("a tap on a tuition reminder opens Tuition", async ({ backend, sample, mom }) => {
  await backend.context.scheduler.tick();
  await mom.goto("/inbox");
  await mom.getByTestId("notice").filter({ hasText: "Tuition due soon" }).click();
  await expect(mom.getByTestId("tuition-total")).toBeVisible();
});

test("a tap on an overlap notice opens its fixes", async ({ sample, mom }) => {
  await mom.goto("/inbox");
  await mom.getByTestId("notice").filter({ hasText: "Overlap" }).first().click();
  await expect(mom).toHaveURL(/\/overlap\?date=2027-03-1\d&pair=/);
  await expect(mom.getByText(/엄마 has two rides/).last()).toBeVisible();
});
