import { findChromium } from "../../scripts/lib/programs.js";

export const PHONE = { width: 390, height: 844 };
export const SMALL_PHONE = { width: 320, height: 640 };
export const LOCALES = { ko: "ko-KR", en: "en-US" };

/** This computer under a name that browsers do not trust, as on a home network. */
export const HOME_HOST = "planner.test";

export const launchOptions = {
  executablePath: findChromium(),
  args: ["--disable-gpu", "--disable-quic", `--host-resolver-rules=MAP ${HOME_HOST} 127.0.0.1`],
};

/** A new browser profile, like a phone with the app just installed. */
export async function newPhone(browser, url, { language = "en", ...options } = {}) {
  const context = await browser.newContext({
    baseURL: url,
    locale: LOCALES[language],
    timezoneId: "Asia/Seoul",
    viewport: PHONE,
    // It would fill a cache for every test, and hide requests from `page.route`.
    serviceWorkers: "block",
    ...options,
  });
  return context.newPage();
}

/** Opens Today with a member's session already stored, and waits for the first sync. */
export async function openSignedIn(page, token) {
  await page.goto("/api/health");
  await page.evaluate(
    (session) => localStorage.setItem("planner/session", session),
    JSON.stringify({ version: 1, token }),
  );
  const synced = page.waitForResponse((response) => response.url().endsWith("/api/sync"));
  await page.goto("/");
  await (await synced).finished();
}
