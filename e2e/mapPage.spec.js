// The one-file page that a phone's WebView loads, here opened from disk in Chromium.
import { writeFile } from "node:fs/promises";
import { pathToFileURL } from "node:url";
import { expect, test } from "@playwright/test";
import { buildMap } from "../mobile/map/build.js";

test("with no archive the page shows towns, takes a pin and keeps names apart", async ({
  page,
}, testInfo) => {
  await buildMap({ archive: null, outDir: testInfo.outputDir });
  await page.addInitScript(() => {
    window.heard = [];
    window.ReactNativeWebView = { postMessage: (text) => window.heard.push(JSON.parse(text)) };
  });
  const requests = [];
  page.on("request", (request) => requests.push(request.url()));
  const address = pathToFileURL(testInfo.outputPath("generated/map.html")).href;
  await page.goto(address);

  const jeonju = { lat: 35.8219, lng: 127.1489 };
  const view = { pin: jeonju, radius: 150, others: [], focus: 0, texts: {} };
  await page.evaluate((message) => postMessage(message, "*"), view);
  await expect(page.getByText("Jeonju", { exact: true })).toBeInViewport();
  await page.mouse.click(100, 300);
  expect(await page.evaluate(() => window.heard)).toEqual([
    { type: "ready", hasStreets: false },
    { type: "pin", lat: expect.closeTo(jeonju.lat, 1), lng: expect.closeTo(jeonju.lng, 1) },
  ]);
  expect(requests).toEqual([address]);

  // Three in one building, one next door and one down the street.
  const others = [0, 0, 0.0001, 0.0004, 0.003].map((east, index) => ({
    name: `Academy number ${index}`,
    color: "#2563EB",
    lat: jeonju.lat,
    lng: jeonju.lng + east,
  }));
  await page.evaluate((message) => postMessage(message, "*"), { ...view, others, focus: 1 });
  await expect(page.locator(".academy")).toHaveText([/0.*1.*2.*3$/, /4$/]);
});

test("an archive that is missing or of another kind stops the build", async ({}, testInfo) => {
  const options = { archive: testInfo.outputPath("map.pmtiles"), outDir: testInfo.outputDir };
  await expect(buildMap(options)).rejects.toThrow("does not exist");
  await writeFile(options.archive, "SQLite format 3");
  await expect(buildMap(options)).rejects.toThrow("not a PMTiles version 3 archive");
});
