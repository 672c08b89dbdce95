import { expect, test } from "./support/fixtures.js";
import { button, choose, shown, textbox } from "./support/today.js";

const CHILDREN = [
  ["민준", "별빛", "1"],
  ["서연", "무지개", "4"],
  ["하준", "무지개", "1"],
];
// Child, academy, weekdays besides Wednesday, start, end, and who picks up.
const WEEK = [
  ["서연", "피아노", ["월요일", "금요일"], "1530", "1630", "엄마"],
  ["하준", "태권도", ["화요일"], "오후 3시 40분", "16:40", "엄마"],
  ["민준", "수학", ["월요일"], "18", "20", "아빠"],
  ["서연", "미술", [], "1800", "1900"],
  ["하준", "바둑", ["목요일"], "1400", "1450"],
  ["민준", "영어", ["금요일"], "1620", "1740"],
  ["서연", "수영", ["토요일"], "1930", "2020"],
  ["하준", "코딩", [], "1730", "1820"],
];

async function signUp(page, name, email) {
  await button(page, "처음이에요, 계정 만들기").click();
  await textbox(page, "가족에게 보일 이름").fill(name);
  await textbox(page, "이메일").fill(email);
  await page.getByLabel("비밀번호", { exact: true }).fill("우리집 비밀번호 123");
  await button(page, "가입하기").click();
}

async function addChild(page, [name, school, grade]) {
  await textbox(page, "이름").fill(name);
  await page.getByPlaceholder("학교 이름으로 검색").fill(school);
  await button(page, new RegExp(school)).click();
  await choose(page, "학년", `${grade}학년`);
  await textbox(page, "반").fill("2반");
  await button(page, "저장").click();
}

async function addClass(page, [child, academy, weekdays, start, end, driver]) {
  await button(page, child).click();
  await button(page, "일정 추가").click();
  await button(page, "+ 새 학원").click();
  await textbox(page, "학원 이름").fill(`${academy} 학원`);
  await textbox(page, "월 학원비 (원)").fill("150,000원");
  await button(page, "저장").click();
  await expect(textbox(page, "제목")).toHaveValue(`${academy} 학원`);
  await textbox(page, "시작").fill(start);
  await textbox(page, "끝").fill(end);
  for (const weekday of weekdays) await choose(page, "요일", weekday);
  await button(page, "저장").click();
  if (!driver) return;

  await button(page, new RegExp(`^${academy} 학원`)).click();
  await button(page, "데려오기 추가").click();
  await choose(page, "운전", driver);
  await button(page, "저장").click();
  await button(page, "뒤로").click();
}

test.use({ language: "ko" });

test("two new parents enter a three-child week with eight academies, and fix its overlap", async ({
  openPhone,
}) => {
  test.slow();
  const [mom, dad] = [await openPhone(null), await openPhone(null)];
  await signUp(mom, "엄마", " Mom@Example.com");
  await textbox(mom, "가족 이름").fill("서연이네");
  await button(mom, "가족 만들기").click();
  for (const child of CHILDREN) {
    if (child !== CHILDREN[0]) await button(mom, "아이 더 추가").click();
    await addChild(mom, child);
  }

  await button(mom, "함께 볼 부모 초대").click();
  await button(mom, /^부모 초대/).click();
  const code = await mom.getByTestId("invite-code").textContent();
  await button(mom, "닫기").click();
  await button(mom, "뒤로").click();
  await signUp(dad, "아빠", "dad@example.com");
  await textbox(dad, "초대 코드").fill(code.toLowerCase());
  await button(dad, "가족에 참여하기").click();

  for (const lesson of WEEK) await addClass(mom, lesson);
  await button(dad, /^지난 일정/).click();
  await expect(shown(dad, "day-list").getByTestId(/^item-/)).toHaveCount(14);
  await expect(shown(dad, "overlap-banner")).toContainText("엄마 라이드가 16:40–16:50에 겹쳐요");
  await shown(dad, "overlap-banner").click();
  await button(dad, "하준 라이드를 아빠에게: 매주 수요일").click();
  await expect(shown(mom, "overlap-banner")).toHaveCount(0);
  await expect(button(mom, /^태권도 학원 데려오기/)).toContainText("아빠 운전");
  await mom.getByRole("tab", { name: "학원비" }).click();
  await expect(mom.getByText("1,200,000원").first()).toBeVisible();
});
