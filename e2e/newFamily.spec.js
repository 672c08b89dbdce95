import { expect, test } from "./support/fixtures.js";
import { button, choose, shown, textbox } from "./support/today.js";

const CHILDREN = [
  ["민준", "별빛", "1"],
  ["서연", "무지개", "4"],
  ["하준", "무지개", "1"],
];
// Child, academy, the weekday chips to tap (Wednesday starts chosen), start, end, there and back.
const WEEK = [
  ["서연", "피아노", ["월, 수, 금"], "330", "430", "도보", "엄마 운전"],
  ["하준", "태권도", ["월–금"], "오후 3시 40분", "16:40", "셔틀", "엄마 운전"],
  ["민준", "수학", ["월요일"], "18", "8", "도보", "아빠 운전"],
  ["서연", "미술", [], "1800", "1900"],
  ["하준", "바둑", ["목요일"], "2", "250", null, "도보"],
  ["민준", "영어", ["화, 목"], "4:20", "5:40", "셔틀", "셔틀"],
  ["서연", "수영", ["토요일"], "1930", "2020"],
  ["하준", "코딩", [], "1730", "1820", null, "아빠 운전"],
  ["민준", "논술", ["수요일", "금요일"], "5", "630"],
];
const [VACATION_DAY, CHILDRENS_DAY, WEEK_AFTER] = ["2027-03-24", "2027-05-05", "2027-05-12"];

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

async function addClass(page, [child, academy, weekdays, start, end, there, back]) {
  await button(page, child).click();
  await button(page, "일정 추가").click();
  await textbox(page, "학원 이름").fill(`${academy} 학원`);
  for (const weekday of weekdays) await button(page, weekday).click();
  await textbox(page, "시작").fill(start);
  await textbox(page, "끝").fill(end);
  if (there) await choose(page, "갈 때", there);
  if (back) await choose(page, "올 때", back);
  await button(page, "저장").click();
}

const row = (page, title) => button(shown(page, "day-list"), new RegExp(`^${title}`));

test.use({ language: "ko" });

test("two new parents enter a three-child week with nine academies, a vacation and a holiday", async ({
  openPhone,
  setTime,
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
  await dad.goto("/classes");
  await expect(button(dad, /학원\s*매주/)).toHaveCount(9);

  await test.step("the first-grader is fetched from school, and the clash is fixed", async () => {
    await mom.goto("/?date=2027-03-17");
    await expect(shown(mom, "overlap-banner")).toContainText("엄마 라이드가 16:40–16:50에 겹쳐요");
    await row(mom, "학교").filter({ hasText: "하준" }).click();
    await button(mom, "데려오기 추가").click();
    await button(mom, "저장").click();
    await button(mom, "뒤로").click();
    await shown(mom, "overlap-banner").click();
    await button(mom, /^하준 라이드를 아빠에게: 매주/).click();
    await dad.goto("/?date=2027-03-17");
    await expect(row(dad, "태권도 학원 데려오기")).toContainText("아빠 운전");
    await expect(row(dad, "태권도 학원 가는 길")).not.toContainText("운전");
  });

  await test.step("a vacation stops school, and the academies go on", async () => {
    await mom.goto("/more");
    await button(mom, /^방학/).click();
    await button(mom, "쉬는 기간 추가").first().click();
    await textbox(mom, "첫날").fill("3월 22일");
    await textbox(mom, "마지막 날").fill("0326");
    await choose(mom, "쉬는 일정", "학교");
    await textbox(mom, "이름 (선택)").fill("봄 방학");
    await button(mom, "저장").click();
    await dad.goto(`/?date=${VACATION_DAY}`);
    await expect(dad.getByText(/봄 방학/).first()).toBeVisible();
    await expect(row(dad, "학교").filter({ hasText: "쉬는 기간" })).toHaveCount(3);
    await expect(row(dad, "학교 데려오기")).toContainText("취소");
    await expect(row(dad, "피아노 학원 데려오기")).not.toContainText("취소");
  });

  await test.step("before a holiday, one card asks about its academies", async () => {
    await mom.goto("/");
    await setTime("2027-05-03T08:00:00+09:00");
    await shown(mom, "holiday-question").click();
    await button(mom, "모두 쉬어요").click();
    await choose(mom, "수학 학원", "수업");
    await button(mom, "이번만").click();
    await expect(shown(mom, "holiday-question")).toHaveCount(0);
    await dad.goto(`/?date=${CHILDRENS_DAY}`);
    await expect(dad.getByText(/어린이날/).first()).toBeVisible();
    await expect(row(dad, "피아노 학원 데려오기")).toContainText("취소");
    await expect(row(dad, "수학 학원 데려오기")).not.toContainText("취소");
    await dad.goto(`/?date=${WEEK_AFTER}`);
    await expect(row(dad, "피아노 학원 데려오기")).not.toContainText("취소");
  });
});
