import path from "node:path";
import { ROOT } from "../../scripts/lib/project.js";
import { LOCALES, PHONE, SMALL_PHONE } from "./browser.js";
import { saveMontage } from "./montage.js";

const SETTLE_MS = 500;

/**
 * Saves screenshots/<name>.png: a row for each view, in both languages at both sizes.
 * `open({ language })` gives a page. A view is a route, or `async (page, language) => {}`.
 */
export async function shoot(name, open, views) {
  const rows = views.map(() => []);
  for (const language of Object.keys(LOCALES)) {
    const page = await open({ language });
    for (const [index, view] of views.entries()) {
      await (typeof view === "string" ? page.goto(view) : view(page, language));
      for (const size of [PHONE, SMALL_PHONE]) {
        await page.setViewportSize(size);
        await page.waitForTimeout(SETTLE_MS);
        rows[index].push(await page.screenshot());
      }
    }
    await page.close();
  }
  const file = path.join(ROOT, "screenshots", `${name}.png`);
  await saveMontage(rows, file);
  return file;
}
