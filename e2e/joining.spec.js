import { signUp } from "../scripts/lib/client.js";
import { ACCOUNTS } from "../scripts/sample/accounts.js";
import { button, textbox } from "./support/everyday.js";
import { expect, test } from "./support/fixtures.js";

test.use({ language: "ko", plus: true });

async function signIn(page, { email, password }) {
  await textbox(page, "이메일").fill(email);
  await textbox(page, "비밀번호").fill(password);
  await button(page, "로그인").click();
}

test("a full family's code points to the guardian's, and a lost reply to Join is no dead end", async ({
  backend,
  family,
  openPhone,
}) => {
  await signUp(backend.url, ACCOUNTS.grandma);
  const grandma = await openPhone(null);
  await signIn(grandma, ACCOUNTS.grandma);
  const join = button(grandma, "가족에 참여하기");
  await textbox(grandma, "초대 코드").fill(family.inviteCode);
  await join.click();
  await expect(grandma.getByRole("alert")).toContainText("‘보호자 초대’에 있는 코드");

  const { inviteCode } = await family.mom.api.post("/family/invites", { role: "guardian" });
  const loseReply = (route) => route.fetch().then(() => route.abort());
  await grandma.route("**/api/families/join", loseReply, { times: 1 });
  await textbox(grandma, "초대 코드").fill(inviteCode);
  await join.click();
  await expect(grandma.getByRole("alert")).toContainText("연결");
  await join.click();
  await expect(grandma.getByRole("tab", { name: "오늘" })).toBeVisible();
});

test("a removed parent is told that their unsent edits are gone", async ({ family, dad }) => {
  await dad.route("**/api/sync", (route) => route.abort());
  await dad.goto("/academy/add");
  await textbox(dad, "학원 이름").fill("바둑 교실");
  await button(dad, "저장").click();
  await expect.poll(() => dad.evaluate(() => JSON.stringify(localStorage))).toContain("바둑");
  await family.mom.api.delete(`/members/${family.dad.member.id}`);
  await dad.unrouteAll();
  await dad.reload();
  await signIn(dad, ACCOUNTS.dad);
  await expect(dad.getByText(/보내지 못한 변경 내용을 지웠어요/)).toBeVisible();
  await expect.poll(() => dad.evaluate(() => JSON.stringify(localStorage))).not.toContain("바둑");
  expect(await family.mom.api.get("/academies")).toEqual([]);
});
