// Serves the sample family from a data folder of its own, made afresh so that it is about today.
import fs from "node:fs";
import path from "node:path";
import { startServer } from "../backend/src/server.js";
import { ROOT } from "./lib/project.js";
import { ACCOUNTS, addGuardian, createFamily, SAMPLE_PASSWORD } from "./sample/accounts.js";
import { seedDemo } from "./sample/demo.js";

const DATA_DIR = path.join(ROOT, "data-demo");

fs.rmSync(DATA_DIR, { recursive: true, force: true });
// No other setting is passed on, so the demo cannot reach a real database or the school service.
const { url } = await startServer({
  env: { PORT: process.env.PORT, HOST: process.env.HOST, DATA_DIR },
});
const family = await createFamily(url, { plus: true });
const grandma = await addGuardian(url, family);
await seedDemo({ ...family, grandma }, Date.now());

console.log(`The sample family is at ${url}
Sign in with the password ${SAMPLE_PASSWORD} as
  ${ACCOUNTS.mom.email}      a parent
  ${ACCOUNTS.dad.email}      the other parent (use a private window to see both)
  ${ACCOUNTS.grandma.email}  a guardian`);
