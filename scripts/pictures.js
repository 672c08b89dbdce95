// Retakes the pictures in docs/pictures, by following the Korean guide as a new parent.
import path from "node:path";
import { chromium } from "@playwright/test";
import sharp from "sharp";
import { startBackend } from "../e2e/support/backend.js";
import { launchOptions, newPhone, openSignedIn } from "../e2e/support/browser.js";
import { button, choose, shown, textbox } from "../e2e/support/today.js";
import { ROOT } from "./lib/project.js";
import { addGuardian, createFamily } from "./sample/accounts.js";
import { seedDemo } from "./sample/demo.js";

const SETTLE_MS = 1000;
const backend = await startBackend();
const browser = await chromium.launch(launchOptions);

async function openPhone() {
  const page = await newPhone(browser, backend.url, { language: "ko", deviceScaleFactor: 2 });
  await page.clock.install({ time: backend.now() });
  return page;
}

async function save(page, name) {
  // Lets the last step's toast pass.
  await page.clock.fastForward(10_000);
  await page.waitForTimeout(SETTLE_MS);
  await sharp(await page.screenshot())
    .png({ palette: true })
    .toFile(path.join(ROOT, "docs/pictures", `${name}.png`));
}

async function followGuide(page) {
  await page.goto("/");
  await button(page, "처음이에요, 계정 만들기").click();
  await textbox(page, "가족에게 보일 이름").fill("엄마");
  await textbox(page, "이메일").fill("new@example.com");
  await page.getByLabel("비밀번호", { exact: true }).fill("우리집 비밀번호");
  await button(page, "가입하기").click();
  await textbox(page, "가족 이름").fill("서연이네");
  await save(page, "family");
  await button(page, "가족 만들기").click();

  await textbox(page, "이름").fill("서연");
  await page.getByPlaceholder("학교 이름으로 검색").fill("샘플");
  await button(page, /무지개/).click();
  await choose(page, "학년", "4학년");
  await textbox(page, "반").fill("2");
  await save(page, "child");
  await button(page, "저장").click();

  await button(page, "일정 추가").click();
  await textbox(page, "학원 이름").fill("소리샘 피아노");
  await button(page, "월, 수, 금").click();
  await textbox(page, "시작").fill("330");
  await textbox(page, "끝").fill("430");
  await textbox(page, "끝").blur();
  await save(page, "class");
  await choose(page, "갈 때", "셔틀");
  await choose(page, "올 때", "엄마 운전");
  await page.getByText("갈 때", { exact: true }).evaluate((label) => {
    label.style.scrollMarginTop = "24px";
    label.scrollIntoView();
  });
  await save(page, "rides");
  await button(page, "저장").click();

  await page.goto("/members");
  await button(page, /^부모 초대/).click();
  await shown(page, "invite-code").waitFor();
  await save(page, "invite");
}

async function showDemo(page) {
  const family = await createFamily(backend.url, { plus: true });
  const grandma = await addGuardian(backend.url, family);
  await seedDemo({ ...family, grandma }, backend.now());
  await family.mom.api.post("/notifications/read-all");
  await openSignedIn(page, family.mom.api.token);
  await shown(page, "overlap-banner").waitFor();
  await save(page, "today");
  await shown(page, "overlap-banner").click();
  await save(page, "fix");
}

try {
  await followGuide(await openPhone());
  await showDemo(await openPhone());
} finally {
  await browser.close();
  await backend.close();
}
