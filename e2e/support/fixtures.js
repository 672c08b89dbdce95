import { test as base, expect } from "@playwright/test";
import { addGuardian, createFamily } from "../../scripts/sample/accounts.js";
import { START_TIME, startBackend } from "./backend.js";
import { newPhone, signInAs } from "./browser.js";

export { expect };

export const test = base.extend({
  // Options, for test.use().
  language: ["en", { option: true }],
  startTime: [START_TIME, { option: true }],
  serverEnv: [{}, { option: true }],
  plus: [false, { option: true }],

  backend: async ({ startTime, serverEnv }, use) => {
    const backend = await startBackend({ startTime, env: serverEnv });
    await use(backend);
    await backend.close();
  },

  family: async ({ backend, plus }, use) => use(await createFamily(backend.url, { plus })),

  guardian: async ({ backend, family }, use) => use(await addGuardian(backend.url, family)),

  /** Opens a phone at the backend's time, signed in if given a person. Uncaught errors fail. */
  openPhone: async ({ browser, backend, language }, use) => {
    const pages = [];
    const errors = [];
    await use(async (person, options) => {
      const page = await newPhone(browser, backend.url, { language, ...options });
      pages.push(page);
      page.on("pageerror", (error) => errors.push(error.stack));
      await page.clock.install({ time: backend.now() });
      await (person ? signInAs(page, person) : page.goto("/"));
      return page;
    });
    await Promise.all(pages.map((page) => page.context().close()));
    expect(errors).toEqual([]);
  },

  mom: async ({ openPhone, family }, use) => use(await openPhone(family.mom)),

  dad: async ({ openPhone, family }, use) =>
    use(await openPhone(family.dad, { timezoneId: "America/Los_Angeles" })),

  /** Moves the backend and every open phone to an instant, firing the timers that fell due. */
  setTime: async ({ browser, backend }, use) => {
    await use(async (instant) => {
      const jump = new Date(instant) - backend.now();
      backend.setNow(instant);
      for (const { clock } of browser.contexts()) {
        await (jump > 0 ? clock.fastForward(jump) : clock.setSystemTime(instant));
      }
    });
  },
});
