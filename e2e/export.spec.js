import { readFile } from "node:fs/promises";
import { plannerFor } from "#core";
import { SAMPLE_SCHOOLS } from "../backend/src/services/school/sampleSchools.js";
import { occurrencesIn, plannedOccurrences } from "../backend/test/support/calendarOccurrences.js";
import { expect, test } from "./support/fixtures.js";

const YEAR = ["2027-03-01", "2028-02-29"];

test("the free plan is offered the plan instead of an export", async ({ mom }) => {
  await mom.goto("/export");
  await expect(mom.getByRole("button", { name: "See the plan" })).toBeVisible();
  await expect(mom.getByRole("button", { name: "Export .ics" })).toHaveCount(0);
});

test.describe(() => {
  test.use({ plus: true });

  test("Acceptance 12: the exported .ics opens with every event intact", async ({
    backend,
    family,
    dad,
  }) => {
    const { api, member } = family.mom;
    const child = { name: "서연", grade: 3, classNo: 2, ...SAMPLE_SCHOOLS[0] };
    const { id: childId } = await api.post("/children", child);
    const weekly = {
      childId,
      weekdays: [1, 3],
      startsOn: "2027-03-02",
      start: "16:00",
      end: "17:00",
    };
    const lesson = await api.post("/events", {
      ...weekly,
      kind: "academy",
      title: "피아노, 2부; 🎹",
    });
    const pickup = { kind: "ride", title: "픽업", driverMemberId: member.id, end: "16:15" };
    await api.post("/events", { ...weekly, ...pickup, forEventId: lesson.id, anchor: "end" });
    await api.post("/exceptions", { eventId: lesson.id, date: "2027-03-15", cancelled: true });
    await api.post("/exceptions", { eventId: lesson.id, date: "2027-03-17", end: "17:30" });
    await api.post("/school-days/refresh");

    await dad.goto("/export");
    const download = dad.waitForEvent("download");
    await dad.getByRole("button", { name: "Export .ics" }).click();
    expect((await download).suggestedFilename()).toBe("family-planner.ics");
    const imported = occurrencesIn(await readFile(await (await download).path(), "utf8"), ...YEAR);

    const data = await backend.context.families.read((await api.get("/family")).family.id);
    expect(imported).toEqual(plannedOccurrences(data, plannerFor(data, backend.now()), ...YEAR));
    expect(imported.filter((line) => line.startsWith("2027-03-17"))).toEqual([
      "2027-03-17 09:00-13:40 서연 · 무지개샘플초등학교",
      "2027-03-17 16:00-17:30 서연 · 피아노, 2부; 🎹",
      "2027-03-17 17:30-17:45 서연 · 픽업",
    ]);
  });
});
