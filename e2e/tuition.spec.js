import { button, CHILDREN, openTab, PIANO, textbox } from "./support/everyday.js";
import { expect, test } from "./support/fixtures.js";

// Keys Academy is added on 10 March, at 150,000 due on the 25th.
test.use({ language: "ko" });
test.beforeEach(({ family }) => family.mom.api.save([...CHILDREN, ...PIANO]));

const card = (page) => page.getByTestId("tuition-keys");
const paid = async ({ mom }) =>
  (await mom.api.get("/payments"))
    .filter(({ paidAt }) => paidAt)
    .map(({ periodMonth, amount }) => `${periodMonth} ${amount}`);

async function changeAcademy(page, label, value) {
  await card(page).getByText("Keys Academy").click();
  await textbox(page, label).fill(value);
  await button(page, "저장").click();
}

test("a double tap, and the other parent's a moment later, pay one month", async ({
  family,
  mom,
  dad,
  setTime,
}) => {
  await setTime("2027-04-27T12:00:00+09:00");
  for (const page of [mom, dad]) await openTab(page, "학원비");
  await expect(card(mom)).toContainText("김민준");
  await expect(card(mom)).toContainText("2개월 미납");
  await button(mom, "3월분 납부 처리").dblclick({ delay: 60 });
  await button(dad, "4월분 납부 처리").click();
  await expect(textbox(dad, "낸 금액")).toBeVisible();
  expect(await paid(family)).toEqual(["2027-03 150000"]);

  await textbox(dad, "낸 금액").fill("13만 5천원");
  await button(dad, "4월분 납부 처리").last().click();
  await expect.poll(() => paid(family)).toEqual(["2027-03 150000", "2027-04 135000"]);
  await expect(button(mom, "5월분 미리 내기")).toBeVisible();
});

test("Undo after a new fee and due day owes what was billed", async ({ mom, setTime }) => {
  await setTime("2027-03-26T12:00:00+09:00");
  await openTab(mom, "학원비");
  await button(mom, "3월분 납부 처리").click();
  await changeAcademy(mom, "월 학원비", "21만5천원");
  await changeAcademy(mom, "납부일", "3");
  await expect(card(mom)).toContainText("215,000원 · 4월 3일까지");
  await button(card(mom), "되돌리기").click();
  await expect(card(mom)).toContainText("150,000원 · 3월 25일까지");
});

test("a bill from before the academy was added is still asked about next month", async ({
  family,
  mom,
  setTime,
}) => {
  await family.mom.api.patch("/academies/keys", { dueDay: 5 });
  await setTime("2027-04-02T12:00:00+09:00");
  await openTab(mom, "학원비");
  await expect(card(mom)).toContainText("이미 내셨나요? 150,000원 · 3월 5일까지");
  await button(mom, "아직 안 냈어요").click();
  await expect(mom.getByText("이전 달 미납 150,000원")).toBeVisible();
});
