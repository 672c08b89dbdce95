import { findChromium } from "../../scripts/lib/programs.js";

export const PHONE = { width: 390, height: 844 };
export const SMALL_PHONE = { width: 320, height: 640 };
export const LOCALES = { ko: "ko-KR", en: "en-US" };

export const launchOptions = {
  executablePath: findChromium(),
  args: ["--disable-gpu", "--disable-quic"],
};

/** A new browser profile, like a phone with the app just installed. */
export async function newPhone(browser, url, { language = "en", ...options } = {}) {
  const context = await browser.newContext({
    baseURL: url,
    locale: LOCALES[language],
    timezoneId: "Asia/Seoul",
    viewport: PHONE,
    ...options,
  });
  return context.newPage();
}

/** Signs a member of a family in through the form, and waits for Today. */
export async function signInAs(page, { email, password }) {
  await page.goto("/sign-in");
  await page.locator("input[type=email]").fill(email);
  await page.locator("input[type=password]").fill(password);
  await page.getByTestId("sign-in-submit").click();
  await page.getByRole("tab").first().waitFor();
}
