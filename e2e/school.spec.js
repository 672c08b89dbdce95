import { SAMPLE_SCHOOLS } from "../backend/src/services/school/sampleSchools.js";
import { expect, test } from "./support/fixtures.js";
import { button, shown, textbox } from "./support/today.js";

const [SCHOOL] = SAMPLE_SCHOOLS;
const CHILD = { name: "서연", grade: 3, classNo: 2, schoolYear: 2027, ...SCHOOL };

const childrenOf = (family) => () => family.mom.api.get("/children");

test("Acceptance 1: a new family adds a child with a school, and Today shows its periods", async ({
  openPhone,
}) => {
  const page = await openPhone(null);
  await button(page, /Create an account/).click();
  await textbox(page, "Your name in the family").fill("Mom");
  await textbox(page, "Email").fill("new.parent@example.com");
  await page.getByLabel("Password", { exact: true }).fill("correct horse");
  await button(page, "Create account").click();
  await textbox(page, "Family name").fill("The Kims");
  await button(page, "Create family").click();

  await textbox(page, "Name").fill("서연");
  await textbox(page, "School").fill("무지개");
  const result = button(page, /무지개샘플초등학교/);
  await expect(result).toContainText(SCHOOL.address);
  await expect(result).toContainText("Sample data");
  await result.click();
  await button(page, "Grade 3").click();
  await textbox(page, "Class").fill("2");
  await button(page, "Save").click();

  await expect(page.getByRole("tab", { name: "Today" })).toBeVisible();
  await expect(shown(page, "day-list")).toContainText(/국어.*과학.*수학.*음악.*창체/);
  await expect(page.getByText("Sample data").first()).toBeVisible();
});

test("the form names what is missing and keeps what was typed", async ({ mom, family }) => {
  await mom.goto("/child/add");
  await textbox(mom, "Name").fill("민준");
  await textbox(mom, "School").fill("없는초등학교");
  await expect(mom.getByText("School not found")).toBeVisible();
  await button(mom, "Save").click();
  await expect(mom.getByText(/Choose a school from the list/)).toBeVisible();

  await textbox(mom, "School").fill("별빛");
  await button(mom, /별빛샘플중학교/).click();
  await expect(button(mom, "Grade 4")).toHaveCount(0);
  await button(mom, "Save").click();
  await expect(mom.getByRole("alert")).toHaveText(["Choose one.", "Fill this in."]);
  await button(mom, "Grade 1").click();
  await textbox(mom, "Class").fill(" 4반 ");
  await button(mom, "Save").click();
  await expect
    .poll(childrenOf(family))
    .toMatchObject([
      { name: "민준", grade: 1, classNo: 4, schoolKind: "중학교", schoolYear: 2027 },
    ]);
});

test("a child can be saved offline, without a school", async ({ mom, family }) => {
  await mom.goto("/child/add");
  await textbox(mom, "Name").fill("하윤");
  await mom.context().setOffline(true);
  await textbox(mom, "School").fill("무지개");
  await expect(mom.getByText("School search cannot be reached")).toBeVisible();
  await button(mom, "Clear the search").click();
  await button(mom, "Save").click();
  await expect(mom.getByRole("tab", { name: "Today" })).toBeVisible();
  await mom.context().setOffline(false);
  await expect.poll(childrenOf(family)).toMatchObject([{ name: "하윤" }]);
});

test("in March a parent is asked for the new grade and class", async ({ mom, family }) => {
  await family.mom.api.post("/children", { ...CHILD, schoolYear: 2026 });
  await button(mom, /Which class is 서연 in now/).click();
  await textbox(mom, "Class").fill("5");
  await button(mom, "Save").click();
  await expect.poll(childrenOf(family)).toMatchObject([{ grade: 4, classNo: 5, schoolYear: 2027 }]);
  await expect(button(mom, /Which class/)).toHaveCount(0);
});

test("bell times are corrected and confirmed", async ({ mom, family }) => {
  const { id } = await family.mom.api.post("/children", CHILD);
  await mom.goto(`/child/bell?childId=${id}`);
  await textbox(mom, "First period starts").fill("850");
  await expect(mom.getByText("08:50–09:30")).toBeVisible();
  await textbox(mom, "Wednesday").fill("8:30");
  await button(mom, "Confirm these times").click();
  await expect(mom.getByText("The end must be after the start.")).toBeVisible();
  await textbox(mom, "Wednesday").fill("1:30");
  await button(mom, "Confirm these times").click();
  await expect
    .poll(childrenOf(family))
    .toMatchObject([{ bell: { firstPeriod: "08:50" }, dismissalByWeekday: { 3: "13:30" } }]);
});

test("deleting a child asks first, takes their events, and can be undone", async ({
  mom,
  family,
}) => {
  const { api } = family.mom;
  const { id: childId } = await api.post("/children", CHILD);
  const event = { childId, title: "피아노", weekdays: [1], start: "15:00", end: "16:00" };
  const lesson = await api.post("/events", { ...event, kind: "academy" });
  await api.post("/events", { ...event, kind: "ride", forEventId: lesson.id });
  await api.post("/absences", { childId, eventId: lesson.id, date: "2027-03-08" });
  const counts = () =>
    Promise.all(
      ["children", "events", "absences"].map(async (name) => (await api.get(`/${name}`)).length),
    );

  await mom.goto("/child");
  await button(mom, /서연/).click();
  mom.once("dialog", (dialog) => dialog.dismiss());
  await button(mom, "Delete child").click();
  mom.once("dialog", (dialog) => dialog.accept());
  await button(mom, "Delete child").click();
  await expect.poll(counts).toEqual([0, 0, 0]);
  await button(mom, "Undo").click();
  await expect.poll(counts).toEqual([1, 2, 1]);
});
