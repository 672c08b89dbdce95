// The web app on a home screen: opened from its cache, and moved on to new versions.
import { once } from "node:events";
import { cpSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import sharp from "sharp";
import { createApp } from "../backend/src/app.js";
import { temporaryFolder } from "../backend/test/support/processes.js";
import { writeServiceWorker } from "../scripts/lib/serviceWorker.js";
import { test as base, expect } from "./support/fixtures.js";

const test = base.extend({
  /** A page with the app cached, from a copy of the web build that can be upgraded or stopped. */
  installed: async ({ backend: { context }, sample, openPhone }, use) => {
    const webDir = temporaryFolder();
    cpSync(context.config.webDir, webDir, { recursive: true });
    const app = await createApp({ ...context, config: { ...context.config, webDir } });
    const listener = app.listen(0, "127.0.0.1");
    await once(listener, "listening");
    const stopServer = () => listener.close().closeAllConnections();

    async function release(version) {
      const file = path.join(webDir, "index.html");
      writeFileSync(file, readFileSync(file, "utf8").replace(/<title>[^<]*/, `<title>${version}`));
      await writeServiceWorker(webDir);
    }

    const baseURL = `http://127.0.0.1:${listener.address().port}`;
    const page = await openPhone(sample.mom, { baseURL, serviceWorkers: "allow" });
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    await use({ page, release, stopServer });
    stopServer();
  },
});

const cachedPaths = (page) =>
  page.evaluate(async () => {
    const stores = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
    const requests = await Promise.all(stores.map((store) => store.keys()));
    return requests.flat().map(({ url }) => new URL(url).pathname);
  });

test("offline, a reload shows the clock and a link its screen, and /api is never cached", async ({
  installed: { page, stopServer },
}) => {
  expect((await (await page.goto("/api/health")).json()).success).toBe(true);
  const synced = page.waitForResponse("**/api/sync");
  await page.goto("/");
  await synced;
  const cached = await cachedPaths(page);
  expect(cached).toContain("/index.html");
  expect(cached.filter((url) => /^\/(api|map)/.test(url))).toEqual([]);

  stopServer();
  await page.context().setOffline(true);
  await page.reload();
  await expect(page.getByTestId("clock")).toBeVisible();
  await page.goto("/tuition");
  await expect(page.getByTestId("tuition-taekwondo")).toBeVisible();
});

test("a page left open finds the new version, and loses no typing to it", async ({
  installed: { page, release },
}) => {
  await page.goto("/exam/add");
  const title = page.getByRole("textbox", { name: "Title" });
  await title.click();
  await title.fill("받아쓰기");
  await release("version 2");
  await page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));
  await expect(page.getByText("A new version is ready.")).toBeVisible();
  await expect(title).toHaveValue("받아쓰기");

  await title.clear();
  await page.getByRole("button", { name: "Reload" }).click();
  await expect(page).toHaveTitle("version 2");
});

test("a page that no one has touched moves to the new version by itself", async ({
  installed: { page, release },
}) => {
  await release("version 2");
  const opened = await page.context().newPage();
  await page.close();
  // Looking into the page would count as a touch.
  const isNew = async (response) =>
    response.request().isNavigationRequest() &&
    (await response.text().catch(() => "")).includes("version 2");
  await Promise.all([opened.waitForResponse(isNew), opened.goto("/", { waitUntil: "commit" })]);
  await expect(opened).toHaveTitle("version 2");
});

test("the manifest is one that a browser can install", async ({ mom }) => {
  const session = await mom.context().newCDPSession(mom);
  const { errors, data } = await session.send("Page.getAppManifest");
  expect(errors).toEqual([]);
  const { display, icons } = JSON.parse(data);
  expect([display, icons.length]).toEqual(["standalone", 2]);
  for (const { src, sizes } of icons) {
    const { width, height } = await sharp(await (await mom.request.get(src)).body()).metadata();
    expect(`${width}x${height}`).toBe(sizes);
  }
});
