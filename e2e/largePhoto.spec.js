import sharp from "sharp";
import { expect, test } from "./support/fixtures.js";

test.use({ plus: true });

test("a 50 MP photo goes up for a scan at 3,000 pixels", async ({ sample, mom }) => {
  const create = { width: 8160, height: 6120, channels: 3, background: "white" };
  const buffer = await sharp({ create }).jpeg().toBuffer();
  await mom.goto("/scan");
  await mom.route("**/api/scans", () => {});
  await mom.evaluate(() => {
    const { append } = FormData.prototype;
    FormData.prototype.append = function (name, file) {
      createImageBitmap(file).then(({ width, height }) => (window.sent = [width, height]));
      append.call(this, name, file);
    };
  });
  const chooser = mom.waitForEvent("filechooser");
  await mom.getByRole("button", { name: "Choose a photo" }).click();
  await (await chooser).setFiles({ name: "timetable.jpg", mimeType: "image/jpeg", buffer });
  await expect.poll(() => mom.evaluate(() => window.sent)).toEqual([3000, 2250]);
});
