import { signUp } from "../lib/client.js";

export const SAMPLE_PASSWORD = "sample-family";

const account = (name, displayName) => ({
  email: `${name}@example.com`,
  password: SAMPLE_PASSWORD,
  displayName,
});

export const ACCOUNTS = {
  mom: account("mom", "엄마"),
  dad: account("dad", "아빠"),
  grandma: account("grandma", "할머니"),
};

async function readJoinNotices({ api }) {
  const notices = (await api.get("/notifications")).filter(({ type }) => type === "joined");
  const fields = { read: true };
  await api.save(notices.map(({ id }) => ({ collection: "notifications", id, fields })));
}

/** The `parents` have seen that they joined, so that it is no news to a demo or a test. */
async function join(url, credentials, inviteCode, parents) {
  const person = await signUp(url, credentials);
  const { member } = await person.api.post("/families/join", { inviteCode });
  await Promise.all(parents.map(readJoinNotices));
  return { ...person, member };
}

/** Two parents in a family with no records. Each is `{ email, password, member, api }`. */
export async function createFamily(url, { plus = false } = {}) {
  const mom = await signUp(url, ACCOUNTS.mom);
  const { family, member } = await mom.api.post("/families", { name: "민준이네" });
  const dad = await join(url, ACCOUNTS.dad, family.inviteCode, [mom]);
  if (plus) await mom.api.post("/plan/purchase");
  return { id: family.id, inviteCode: family.inviteCode, mom: { ...mom, member }, dad };
}

/** Adds a guardian to a family that is on the plan. */
export async function addGuardian(url, { mom, dad }) {
  const { family } = await mom.api.get("/family");
  return join(url, ACCOUNTS.grandma, family.guardianInviteCode, [mom, dad]);
}
