import { expect, test } from "./support/fixtures.js";
import { child, ride } from "./support/today.js";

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

/** Mom adds two rides that overlap this afternoon, and gives the first one's id. */
async function addClash({ mom }, driver) {
  const { id: childId } = await mom.api.post("/children", { name: "민준" });
  const ride = {
    childId,
    kind: "ride",
    title: "픽업",
    date: "2027-03-10",
    driverMemberId: driver.member.id,
  };
  const first = await mom.api.post("/events", { ...ride, start: "15:00", end: "15:30" });
  await mom.api.post("/events", { ...ride, start: "15:20", end: "15:50" });
  return first.id;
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
  await expect(mom.getByTestId("notice").filter({ hasText: "Quiz" })).toHaveText(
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

test("signing in replays no notice, and an unknown type stops no later banner", async ({
  backend,
  family,
  openPhone,
}) => {
  const tell = (id, body) =>
    backend.context.families.write(family.id, (draft) => {
      draft.notify({ id, memberId: family.mom.member.id, type: "fromTheFuture", params: {} });
      draft.put("notifications", id, { body });
    });
  await tell("old", "Before signing in");
  const mom = await openPhone(family.mom);
  await expect(mom.getByRole("button", { name: /1 unread/ })).toBeVisible();
  await tell("new", "After signing in");
  await expect(mom.getByTestId("news")).toContainText("After signing in");
  await mom.getByTestId("news").getByRole("button").click();
  await mom.getByRole("tab", { name: "More" }).click();
  await addClash(family, family.mom);
  await expect(mom.getByTestId("news")).toContainText("엄마 has two rides");
});

test("an overlap does not pop up over its own banner, and is not unread once fixed", async ({
  family,
  mom,
  dad,
}) => {
  await dad.getByRole("tab", { name: "More" }).click();
  const id = await addClash(family, family.mom);
  await expect(dad.getByTestId("news")).toContainText("엄마 has two rides");
  await expect(mom.getByRole("button", { name: /1 unread/ })).toBeVisible();
  await mom.clock.runFor(1000);
  await expect(mom.getByText(/엄마 has two rides/)).toHaveCount(1);
  await expect(mom.getByTestId("news")).toHaveCount(0);

  await family.mom.api.delete(`/events/${id}`);
  await dad.getByRole("button", { name: /^Inbox/ }).click();
  await expect(dad.getByTestId("notice")).toContainText("No longer applies");
  await expect(dad.getByText("0 unread").last()).toBeVisible();
});

test("a pop-up goes with its cause, and none comes over the inbox", async ({ family, dad }) => {
  await dad.getByRole("tab", { name: "More" }).click();
  // So that it cannot go by its own timer.
  await dad.clock.pauseAt(await dad.evaluate(() => Date.now() + 10_000));
  await family.mom.api.save([child("ann", "Ann"), ride("home", "ann", "15:00-15:30", family.dad)]);
  await expect(dad.getByTestId("news")).toContainText("엄마 gave you a ride");
  await family.mom.api.patch("/events/home", { driverMemberId: family.mom.member.id });
  await expect(dad.getByTestId("news")).toContainText("엄마 took a ride off your list");
  await family.dad.api.post("/notifications/read-all");
  await expect(dad.getByTestId("news")).toHaveCount(0);
  await dad.clock.resume();

  await dad.getByRole("button", { name: /^Inbox/ }).click();
  await family.dad.api.patch("/events/home", { driverMemberId: null });
  await expect(dad.getByTestId("notice").first()).toContainText("Nobody is driving");
  await dad.clock.runFor(1000);
  expect(await dad.getByTestId("news").count()).toBe(0);
});

test("a tap on a lost edit opens its record", async ({ backend, sample, mom }) => {
  await backend.context.families.write(sample.id, (draft) => {
    const params = {
      collection: "events",
      id: "piano",
      eventId: "piano",
      name: "피아노",
      by: "아빠",
    };
    const notice = { memberId: sample.mom.member.id, type: "lostEdit", quiet: true };
    draft.notify({ ...notice, params: { ...params, lost: { end: "17:30" } } });
  });
  await mom.goto("/inbox");
  await mom.getByTestId("notice").filter({ hasText: "(End 17:30)" }).click();
  await expect(mom).toHaveURL(/\/event\/piano\?/);
});
