// Pictures of routes in the sample family, in both languages and sizes:
// npm run screenshots -- / /calendar
import { chromium } from "@playwright/test";
import { koreanDate } from "#core";
import { startBackend } from "../e2e/support/backend.js";
import { launchOptions, newPhone, openSignedIn } from "../e2e/support/browser.js";
import { shoot } from "../e2e/support/screenshots.js";
import { createFamily } from "./sample/accounts.js";
import { seedSample } from "./sample/records.js";

const routes = process.argv.slice(2);
const backend = await startBackend();
const family = await createFamily(backend.url, { plus: true });
await seedSample(family, { today: koreanDate(backend.now()) });
const browser = await chromium.launch(launchOptions);

async function open(options) {
  const page = await newPhone(browser, backend.url, options);
  page.on("pageerror", console.error);
  await page.clock.install({ time: backend.now() });
  await openSignedIn(page, family.mom.api.token);
  return page;
}

console.log(await shoot("routes", open, routes.length ? routes : ["/"]));
await browser.close();
await backend.close();
