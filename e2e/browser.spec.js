import { ACCOUNTS } from "../scripts/sample/accounts.js";
import { HOME_HOST } from "./support/browser.js";
import { expect, test } from "./support/fixtures.js";
import { button, child, textbox } from "./support/today.js";

test.use({ language: "ko" });

test("over plain HTTP a parent signs up, saves a child and copies the invite code", async ({
  backend,
  openPhone,
}) => {
  const page = await openPhone(null, { baseURL: backend.url.replace("127.0.0.1", HOME_HOST) });
  expect(await page.evaluate(() => window.isSecureContext)).toBe(false);
  await button(page, "처음이에요, 계정 만들기").click();
  await textbox(page, "이메일").fill(ACCOUNTS.mom.email);
  await textbox(page, "비밀번호").fill(ACCOUNTS.mom.password);
  await textbox(page, "가족에게 보일 이름").fill("엄마");
  await button(page, "가입하기").click();
  await textbox(page, "가족 이름").fill("서연이네");
  await button(page, "가족 만들기").click();
  await textbox(page, "이름").fill("서연");
  await button(page, "저장").click();

  await button(page, /함께 볼 부모 초대/).click();
  await button(page, /^부모 초대/).click();
  await button(page, "코드 복사").click();
  await expect(button(page, "복사했어요")).toBeVisible();
  const code = await page.getByTestId("invite-code").innerText();
  await page.goto("/academy/add");
  await textbox(page, "학원 이름").press("ControlOrMeta+V");
  await expect(textbox(page, "학원 이름")).toHaveValue(code.replace(" ", ""));
});

test("the browser's Back and Reload ask before typing is lost", async ({ family, mom }) => {
  async function answer(choice, leave) {
    const asked = mom.waitForEvent("dialog").then((dialog) => dialog[choice]());
    await Promise.all([asked, mom.evaluate(leave)]);
  }
  const goBack = () => window.history.back();
  const name = textbox(mom, "학원 이름");

  await family.mom.api.save([child("seoyeon", "서연")]);
  await button(mom, "학원 수업이나 라이드 추가").click();
  await name.fill("소리샘 피아노");
  for (const leave of [goBack, goBack, () => window.location.reload()]) {
    await answer("dismiss", leave);
    await expect(name).toHaveValue("소리샘 피아노");
    await expect(mom).toHaveURL(/event\/add/);
  }

  await answer("accept", goBack);
  await expect(name).toBeHidden();
  await expect(mom).toHaveURL("/");
});

test("icons show however long their font takes", async ({ family, mom }) => {
  await family.mom.api.save([child("seoyeon", "서연")]);
  const font = new Promise((resolve) => mom.route("**/*.ttf", resolve));
  await mom.reload({ waitUntil: "commit" });
  const add = button(mom, "학원 수업이나 라이드 추가");
  await expect(add).toBeVisible();
  const request = await font;
  await mom.clock.fastForward(60_000);
  await request.continue();
  await expect(add).toHaveText(/[\uE000-\uF8FF]/);
  await expect.poll(() => mom.evaluate(() => document.fonts.check("20px ionicons"))).toBe(true);
});
