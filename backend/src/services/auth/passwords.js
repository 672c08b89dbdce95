import { Piscina } from "piscina";

const COST = 10;

// bcryptjs holds its thread for about 100 ms, even in its async form, so it gets threads of its own.
const pool = new Piscina({
  filename: new URL("./passwords.worker.js", import.meta.url).href,
  minThreads: 0,
  maxThreads: 2,
  idleTimeout: 10_000,
});

export const hashPassword = (password) => pool.run({ password, cost: COST }, { name: "hash" });

/** With no hash it takes as long as with one, so the time does not tell who has an account. */
export async function isPasswordRight(password, passwordHash) {
  if (passwordHash) return pool.run({ password, passwordHash }, { name: "check" });
  await hashPassword(password);
  return false;
}
