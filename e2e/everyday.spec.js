import { readFile } from "node:fs/promises";
import sharp from "sharp";
import { button, CHILDREN, openTab, PIANO, record, textbox, weekly } from "./support/everyday.js";
import { expect, test } from "./support/fixtures.js";

const OVERLAP_RED = "rgb(220, 38, 38)";

const ride = (id, childId, title, times, { member }) =>
  weekly(id, childId, title, [4], times, { kind: "ride", driverMemberId: member.id });

async function attendSchool({ api }) {
  const { schools } = await api.get("/schools?name=초등");
  const [{ address, ...school }] = schools;
  await api.patch("/children/minjun", { ...school, grade: 3, classNo: 2 });
  return school;
}

test.beforeEach(({ family }) => family.mom.api.save([...CHILDREN, ...PIANO]));

test("the calendar outlines overlaps, filters by child and shows meals", async ({
  family,
  dad,
}) => {
  await attendSchool(family.mom);
  await family.mom.api.save([
    ride("out", "minjun", "To football", ["17:00", "17:30"], family.mom),
    ride("home", "seoyeon", "Home from ballet", ["17:20", "17:50"], family.mom),
  ]);
  await openTab(dad, "Calendar");
  const thursday = button(dad, /^Thursday 11 March/);
  await expect(thursday).toHaveCSS("border-top-color", OVERLAP_RED);
  await expect(button(dad, /^Friday 12 March/)).not.toHaveCSS("border-top-color", OVERLAP_RED);
  await thursday.click();
  await expect(button(dad, /To football/)).toBeVisible();
  await expect(dad.getByText("Fetched 10 Mar").last()).toBeVisible();
  await expect(dad.getByText(/^Meal: /).last()).toBeVisible();

  await button(dad, /^김서연$/).click();
  await button(dad, /^Week$/).click();
  await expect(thursday).toHaveAccessibleName("Thursday 11 March, 김서연, Overlaps");
  await expect(button(dad, /To football/)).toHaveCount(0);
  await button(dad, "Next week").click();
  await expect(dad.getByRole("heading", { name: "14 Mar – 20 Mar" })).toBeVisible();
});

test("tuition rolls when paid, skips a month, undoes, and goes overdue", async ({
  family,
  mom,
  setTime,
}) => {
  await openTab(mom, "Tuition");
  const card = mom.getByTestId("tuition-keys");
  const total = mom.getByTestId("tuition-total");
  await expect(card).toContainText("김민준₩150,000 · due 25 Mar");
  await button(card, /^Mark paid: March/).dblclick();
  await expect(card).toContainText("due 25 Apr");
  await expect(total).toContainText("₩150,000 paid · ₩0 to pay");

  await family.dad.api.patch("/academies/keys", { monthlyFee: 180_000 });
  await expect(card).toContainText("₩180,000 · due 25 Apr");
  await expect(card).toContainText("March: paid ₩150,000");
  await button(card, /^Adjust or skip/).click();
  await button(mom, /^Skip month: April/).click();
  await expect(card).toContainText("due 25 May");
  await button(card, /^Undo/).click();
  await expect(card).toContainText("due 25 Apr");

  await setTime("2027-05-02T12:00:00+09:00");
  await expect(card).toContainText("Overdue");
  await expect(total).toContainText("₩180,000 overdue from earlier months");

  await button(card, /^Adjust or skip/).click();
  await textbox(mom, /^Amount paid/).fill("15만5천원");
  await button(mom.getByRole("dialog"), /^Mark paid: April/).click();
  await expect(card).toContainText("April: paid ₩155,000");
});

test("a new fee leaves an overdue month alone, unless it is a correction", async ({
  mom,
  setTime,
}) => {
  await setTime("2027-04-02T12:00:00+09:00");
  await openTab(mom, "Tuition");
  const total = mom.getByTestId("tuition-total");
  async function changeFee(fee, answer) {
    await button(mom, /^Keys Academy/).click();
    await textbox(mom, /^Monthly fee/).fill(fee);
    await button(mom, /^Save$/).click();
    await button(mom, answer).click();
  }

  await changeFee("180,000원", /^From the next due day/);
  await expect(total).toContainText("₩180,000 to pay");
  await expect(total).toContainText("₩150,000 overdue from earlier months");
  await changeFee("160000", /^Overdue months too/);
  await expect(total).toContainText("₩160,000 overdue from earlier months");
});

test("nothing is overdue from before an academy or its fee was entered", async ({
  family,
  mom,
  setTime,
}) => {
  await family.mom.api.save([
    record("academies", "art", { name: "Art House", monthlyFee: 90_000, dueDay: 5 }),
    record("academies", "judo", { name: "Judo Hall", dueDay: 20 }),
  ]);
  await openTab(mom, "Tuition");
  await expect(mom.getByTestId("tuition-art")).toContainText("Paid already?");

  await setTime("2027-05-02T12:00:00+09:00");
  await button(mom, "Not yet, Art House").click();
  await expect(mom.getByTestId("tuition-art")).toContainText("2 months overdue");
  await button(mom, /^Judo Hall/).click();
  await textbox(mom, /^Monthly fee/).fill("120,000원");
  await button(mom, "Save").click();
  await expect(mom.getByTestId("tuition-judo")).toContainText("₩120,000 · due 20 May");
});

test("leaving an academy ends its classes and dues", async ({ family, mom }) => {
  await openTab(mom, "Tuition");
  await button(mom, /^Keys Academy/).click();
  await button(mom, "Leave this academy").click();
  await textbox(mom, "First day without it").fill("2027-03-16");
  await button(mom, "Leave from this date").click();
  await expect(mom.getByText("Not attending from Tue 16 Mar 2027")).toBeVisible();
  await button(mom, /^Back$/).click();

  await expect(mom.getByTestId("tuition-keys")).toContainText("Nothing more to pay");
  await expect
    .poll(() => family.dad.api.get("/events/piano"))
    .toMatchObject({ endsOn: "2027-03-15" });
});

test("exams are added, counted down, edited and deleted", async ({ family, mom }) => {
  const past = { childId: "minjun", title: "Spelling", date: "2027-03-08" };
  await family.mom.api.save([record("exams", "past", past)]);
  await openTab(mom, "More");
  await button(mom, /Exams/).click();
  await button(mom, "Add an exam").click();
  await button(mom, "김서연").click();
  await textbox(mom, "Title").fill("Midterm");
  await textbox(mom, "Date").fill("2027-02-30");
  await button(mom, "Save").click();
  await expect(mom.getByRole("alert")).toContainText("There is no such date");
  await textbox(mom, "Date").fill("20270322");
  await button(mom, "Save").click();
  const exams = mom.getByTestId("exam");
  await expect(exams).toHaveText([/Midterm김서연.*D-12/, /Spelling.*D\+2/]);

  await exams.first().click();
  await textbox(mom, "Date").fill("2027-03-10");
  await button(mom, "Save").click();
  await expect(exams.first()).toContainText("D-day");
  await exams.first().click();
  await button(mom, "Delete").click();
  await expect(exams).toHaveCount(1);
});

test("Acceptance 7: a week image with masking on shows no child's name", async ({
  family,
  mom,
}) => {
  const { schoolName } = await attendSchool(family.mom);
  await family.mom.api.save([
    record("academies", "room", { name: "서연이네 공부방" }),
    weekly("math", "minjun", "민준이 수학", [2], ["17:00", "18:00"], { academyId: "room" }),
    ride("home", "seoyeon", "김서연 픽업", ["17:20", "17:50"], family.dad),
  ]);
  await openTab(mom, "More");
  await button(mom, /Share/).click();
  const masking = mom.getByRole("switch", { name: "Mask names" });
  await expect(masking).toBeChecked();
  await button(mom, "This week").click();
  const picture = mom.getByTestId("share-picture");
  await expect(picture).toContainText("Child 1 수학 (Child 2네 공부방)");
  await expect(picture).not.toContainText(new RegExp(`민준|서연|${schoolName}`));

  const download = mom.waitForEvent("download");
  await button(mom, "Share image").click();
  const image = sharp(await readFile(await (await download).path()));
  const { format, width, height } = await image.metadata();
  const box = await picture.boundingBox();
  expect(format).toBe("png");
  expect(height / width).toBeCloseTo(box.height / box.width, 1);
  expect((await image.stats()).channels[0].stdev).toBeGreaterThan(10);

  await masking.click();
  await expect(picture).toContainText("김민준 민준이 수학");
});

test("Acceptance 8: at 07:00 both parents get each child's first event and the rides", async ({
  family,
  mom,
  dad,
  setTime,
}) => {
  await family.mom.api.save([
    weekly("football", "minjun", "Football", [4], ["15:30", "16:30"]),
    weekly("ballet", "seoyeon", "Ballet", [4], ["16:00", "17:00"]),
    ride("home", "seoyeon", "Home from ballet", ["17:00", "17:20"], family.dad),
  ]);
  const briefing = (page) => button(page, /Morning briefing · Thu 11 Mar/);
  await setTime("2027-03-11T06:58:00+09:00");
  for (const page of [mom, dad]) {
    await page.goto("/inbox");
    await expect(page.getByRole("heading", { name: "Inbox" })).toBeVisible();
    await expect(briefing(page)).toHaveCount(0);
  }

  await setTime("2027-03-11T07:00:00+09:00");
  for (const page of [mom, dad]) {
    await expect(briefing(page)).toContainText("김민준: 15:30 Football");
    await expect(briefing(page)).toContainText("김서연: 16:00 Ballet");
    await expect(briefing(page)).toContainText("17:00 김서연 Home from ballet (아빠)");
  }
});
