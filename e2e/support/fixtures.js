import { test as base, expect } from "@playwright/test";
import { koreanDate } from "#core";
import { addGuardian, createFamily } from "../../scripts/sample/accounts.js";
import { seedSample } from "../../scripts/sample/records.js";
import { START_TIME, startBackend } from "./backend.js";
import { newPhone, openSignedIn } from "./browser.js";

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

  /** `family`, filled with the demo's week. Ask for it before `mom` or `dad`. */
  sample: async ({ backend, family }, use) => {
    await seedSample(family, { today: koreanDate(backend.now()) });
    await use(family);
  },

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
      await (person ? openSignedIn(page, person.api.token) : page.goto("/"));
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
      await backend.context.scheduler.tick();
      for (const { clock } of browser.contexts()) {
        await (jump > 0 ? clock.fastForward(jump) : clock.setSystemTime(instant));
      }
    });
  },
});
