import assert from "node:assert/strict";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { test } from "node:test";
import { backUp, restore } from "../../src/operator.js";
import { startTestServer } from "../support/index.js";
import { pianoFor, startFamily } from "./phone.js";

test("after a restore, phones reload and keep their unsent edits", async (t) => {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), "planner-restore-"));
  const backup = path.join(folder, "backup");
  const restoredDir = path.join(folder, "restored");
  const onDisk = (dataDir) => ({ env: { DATA_DIR: dataDir, MONGODB_URI: "" } });
  const { server, mom, dad } = await startFamily(t, onDisk(path.join(folder, "live")));
  await backUp(server.context.config, backup);

  await mom.save("events", "swim", pianoFor("minjun", { title: "수영" }));
  await dad.sync();
  mom.online = false;
  await mom.save("events", "piano", { title: "바이올린" });
  await mom.save("events", "swim", { title: "수영 심화" });
  await mom.save("events", "art", pianoFor("minjun", { title: "미술" }));

  await restore({ dataDir: restoredDir }, backup);
  mom.server = dad.server = await startTestServer(t, onDisk(restoredDir));
  t.after(() => fs.rmSync(folder, { recursive: true }));
  await mom.restart();
  mom.online = true;

  for (const phone of [mom, dad]) {
    await phone.sync();
    await phone.client.flush();
    await phone.restart();
    assert.deepEqual(
      phone.data().events.map(({ title }) => title),
      ["미술", "바이올린"],
    );
  }
  // The backup never had the swimming class, so the edit to it can only be reported.
  assert.deepEqual(
    mom.state().outbox.refused.map(({ id }) => id),
    ["swim"],
  );
});
