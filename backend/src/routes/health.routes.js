import { setTimeout as sleep } from "node:timers/promises";
import { Router } from "express";
import { refusal, reply } from "../middleware/index.js";

const ANSWER_MS = 2000;
// Anyone may ask, so the database is asked at most this often.
const VERDICT_MS = 1000;

export default function healthRoutes({ store, log }) {
  let verdict = null;
  let wasWell = true;

  async function examine() {
    const silence = sleep(ANSWER_MS, new Error("The database does not answer."), { ref: false });
    const checked = store.check().then(
      () => null,
      (error) => error,
    );
    const fault = await Promise.race([checked, silence]);
    // While a check hangs, it stays the verdict and no other piles up behind it.
    checked.then(() => sleep(VERDICT_MS, null, { ref: false })).then(() => (verdict = null));
    if (fault && wasWell) log.error(fault);
    wasWell = !fault;
    return wasWell;
  }

  return Router().get("/health", async (req, res) => {
    if (!(await (verdict ??= examine()))) throw refusal("databaseDown");
    reply(res, { status: "ok" });
  });
}
