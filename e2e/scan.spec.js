import {
  ACADEMY_TABLE,
  NO_KOREAN_FONT,
  drawTable,
} from "../backend/test/support/timetablePictures.js";
import { expect, test } from "./support/fixtures.js";

const SCAN_TIMEOUT = { timeout: 60_000 };

test.use({ plus: true });
test.beforeEach(({ family }) => family.mom.api.post("/children", { name: "서연" }));

async function choosePhoto(page, buffer) {
  const chooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: "Choose a photo" }).click();
  await (await chooser).setFiles({ name: "timetable.png", mimeType: "image/png", buffer });
}

test("Acceptance 9: with 50 scans used, Scan is blocked and shows 0 remaining", async ({
  backend,
  family,
  mom,
}) => {
  const { id } = (await family.mom.api.get("/family")).family;
  await backend.context.families.write(id, (draft) => draft.put("family", id, { scansUsed: 50 }));
  await mom.goto("/scan");
  await expect(mom.getByText(/^0 remaining/)).toBeVisible();
  await expect(mom.getByText("All of this year's scans are used")).toBeVisible();
  await expect(mom.getByRole("button", { name: "Choose a photo" })).toHaveCount(0);
});

test("a photo is scanned, corrected and saved", async ({ family, mom }) => {
  test.skip(Boolean(NO_KOREAN_FONT), NO_KOREAN_FONT);
  test.slow();
  await mom.goto("/scan");
  await choosePhoto(mom, Buffer.from("not a picture"));
  await expect(mom.getByText("This did not use up a scan.")).toBeVisible(SCAN_TIMEOUT);

  const photo = await drawTable([...ACADEMY_TABLE.rows, ["운영시간", "", "13:00~22:00"]]);
  await choosePhoto(mom, photo);
  await expect(mom.getByRole("progressbar")).toBeVisible();
  await expect(mom.getByRole("heading", { name: "Check the events" })).toBeVisible(SCAN_TIMEOUT);
  await expect(mom.getByText(/^49 remaining/)).toBeVisible();

  await expect(mom.getByText(/^운영 ?시간.*22:00/)).toBeVisible();
  await mom.getByRole("textbox", { name: /^Last day/ }).fill("2027-07-20");
  const end = mom.getByRole("group", { name: "Event 1" }).getByRole("textbox", { name: "End" });
  await mom.getByRole("button", { name: "Remove event 2" }).click();
  await end.fill("1500");
  await mom.getByRole("button", { name: "Save events (1)" }).click();
  await expect(mom.getByText("The end must be after the start.")).toBeVisible();
  await end.fill("5:20");
  await mom.getByRole("button", { name: "Save events (1)" }).click();
  await expect
    .poll(() => family.mom.api.get("/events"))
    .toMatchObject([
      {
        ...ACADEMY_TABLE.events[0],
        end: "17:20",
        source: "scan",
        startsOn: "2027-03-10",
        endsOn: "2027-07-20",
      },
    ]);

  await mom.goto("/scan");
  await choosePhoto(mom, photo);
  await expect(mom.getByText("영어 16:00–17:20")).toBeVisible(SCAN_TIMEOUT);
  await end.fill("1720");
  await expect(mom.getByText("Already on the calendar: Mon, Wed")).toBeVisible();
  await expect(mom.getByRole("button", { name: "Save events (1)" })).toBeVisible();
});
