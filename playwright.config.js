import { availableParallelism } from "node:os";
import { defineConfig } from "@playwright/test";
import { launchOptions, PHONE } from "./e2e/support/browser.js";

export default defineConfig({
  testDir: "e2e",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: Math.ceil(availableParallelism() / 2),
  reporter: "list",
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: { launchOptions, viewport: PHONE, actionTimeout: 20_000, screenshot: "only-on-failure" },
});
