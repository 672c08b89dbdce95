// Runs every check, or the ones named: npm test -- lint node
import fs from "node:fs";
import path from "node:path";
import { expo } from "./lib/expo.js";
import { NO_MONGOD, startMongod } from "./lib/mongod.js";
import { findMongod, requireChromium } from "./lib/programs.js";
import { filesUnder, MOBILE, ROOT, run } from "./lib/project.js";

const HUNG_MS = 600_000;

function runNodeTests(folders, env) {
  const files = folders
    .flatMap((folder) => filesUnder(path.join(ROOT, folder, "test")))
    .filter((file) => file.endsWith(".test.js"))
    .map((file) => path.relative(ROOT, file));
  return run("node", ["--test", "--test-reporter=spec", `--test-timeout=${HUNG_MS}`, ...files], {
    env,
  });
}

const CHECKS = {
  lint: () => run("npm", ["run", "--silent", "lint"]),

  node: () => runNodeTests(["core", "backend"]),

  async mongo() {
    if (!findMongod()) return console.log(`Skipped: ${NO_MONGOD}.`);
    const mongod = await startMongod();
    try {
      await runNodeTests(["backend"], { TEST_MONGODB_URI: mongod.getUri() });
    } finally {
      await mongod.stop();
    }
  },

  jest: () => run("npx", ["jest", "--maxWorkers=2"], { cwd: MOBILE }),

  async export() {
    const output = "dist-native";
    // The Hermes compiler has no build for Linux on Arm.
    const bytecode =
      process.platform === "linux" && process.arch !== "x64" ? ["--no-bytecode"] : [];
    await expo(["export", "-p", "ios", "-p", "android", "--output-dir", output, ...bytecode]);
    fs.rmSync(path.join(MOBILE, output), { recursive: true });
  },

  async e2e() {
    await requireChromium();
    await run("npx", ["playwright", "test"]);
  },
};

const asked = process.argv.slice(2);
const unknown = asked.find((name) => !Object.hasOwn(CHECKS, name));
if (unknown) {
  console.error(`There is no check "${unknown}". Checks: ${Object.keys(CHECKS).join(", ")}.`);
  process.exit(2);
}

const failed = [];
for (const name of asked.length ? asked : Object.keys(CHECKS)) {
  console.log(`\n=== ${name} ===`);
  try {
    await CHECKS[name]();
  } catch (error) {
    console.error(error.message);
    failed.push(name);
  }
}
console.log(failed.length ? `\nFailed checks: ${failed.join(", ")}` : "\nAll checks passed.");
process.exitCode = failed.length ? 1 : 0;
