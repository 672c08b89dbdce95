// Runs every check, or the ones named, side by side: npm test -- lint node
import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import pLimit from "p-limit";
import { expo } from "./lib/expo.js";
import { NO_MONGOD, startMongod } from "./lib/mongod.js";
import { findMongod, requireChromium } from "./lib/programs.js";
import { filesUnder, MOBILE, ROOT, run } from "./lib/project.js";

const HUNG_MS = 600_000;
// Each check keeps about two cores busy at most, and spends part of its time waiting.
const AT_ONCE = Math.max(2, Math.round(os.availableParallelism() * 0.75));

function runNodeTests(folders, options) {
  const files = folders
    .flatMap((folder) => filesUnder(path.join(ROOT, folder, "test")))
    .filter((file) => file.endsWith(".test.js"))
    .map((file) => path.relative(ROOT, file));
  const flags = ["--test-reporter=spec", "--test-concurrency=2", `--test-timeout=${HUNG_MS}`];
  return run("node", ["--test", ...flags, ...files], options);
}

// The longest come first.
const CHECKS = {
  async e2e(output) {
    await requireChromium();
    await run("npx", ["playwright", "test"], { output });
  },

  jest: (output) => run("npx", ["jest", "--maxWorkers=2"], { cwd: MOBILE, output }),

  async mongo(output) {
    if (!findMongod()) return console.log(`Skipped mongo: ${NO_MONGOD}.`);
    const mongod = await startMongod();
    try {
      await runNodeTests(["backend"], { env: { TEST_MONGODB_URI: mongod.getUri() }, output });
    } finally {
      await mongod.stop();
    }
  },

  node: (output) => runNodeTests(["core", "backend"], { output }),

  async export(output) {
    const folder = "dist-native";
    // The Hermes compiler has no build for Linux on Arm.
    const bytecode =
      process.platform === "linux" && process.arch !== "x64" ? ["--no-bytecode"] : [];
    await expo(
      ["export", "-p", "ios", "-p", "android", "--output-dir", folder, ...bytecode],
      {},
      output,
    );
    fs.rmSync(path.join(MOBILE, folder), { recursive: true });
  },

  lint: (output) => run("npm", ["run", "--silent", "lint"], { output }),
};

const asked = process.argv.slice(2);
const unknown = asked.find((name) => !Object.hasOwn(CHECKS, name));
if (unknown) {
  console.error(`There is no check "${unknown}". Checks: ${Object.keys(CHECKS).join(", ")}.`);
  process.exit(2);
}

const names = asked.length ? asked : Object.keys(CHECKS);
const logs = fs.mkdtempSync(path.join(os.tmpdir(), "family-planner-checks-"));
const failed = [];

// Several checks would print through each other, so each one's output waits for its end.
async function runCheck(name) {
  const log = path.join(logs, name);
  const output = names.length > 1 ? fs.openSync(log, "w") : undefined;
  const startedAt = Date.now();
  console.log(`Started ${name}.`);
  await CHECKS[name](output).catch((error) => {
    console.error(error.message);
    failed.push(name);
  });
  console.log(`\n=== ${name}: ${Math.round((Date.now() - startedAt) / 1000)} s ===`);
  if (output) console.log(fs.readFileSync(log, "utf8"));
}

const limit = pLimit(AT_ONCE);
await Promise.all(names.map((name) => limit(runCheck, name)));
fs.rmSync(logs, { recursive: true });
console.log(failed.length ? `\nFailed checks: ${failed.join(", ")}` : "\nAll checks passed.");
process.exitCode = failed.length ? 1 : 0;
