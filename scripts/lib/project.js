// Only Node's own modules here: this file runs before anything is installed.
import { spawn } from "node:child_process";
import { createHash } from "node:crypto";
import { once } from "node:events";
import fs from "node:fs";
import path from "node:path";

export const ROOT = path.resolve(import.meta.dirname, "../..");
export const MOBILE = path.join(ROOT, "mobile");

// A global install from a git URL runs the build too, and passes its own destination down.
const LOCAL_NPM = { npm_config_global: undefined, npm_config_prefix: undefined };

/** Runs a command to its end. Throws if it fails. `output` is a file descriptor to print to. */
export async function run(command, args, { cwd = ROOT, env, output } = {}) {
  const child = spawn(command, args, {
    cwd,
    env: { ...process.env, ...LOCAL_NPM, ...env },
    stdio: output ? ["ignore", output, output] : "inherit",
    // npm and npx are batch files on Windows.
    shell: process.platform === "win32",
  });
  const [status] = await once(child, "close");
  if (status !== 0) throw new Error(`Failed: ${command} ${args.join(" ")}`);
}

/** Every file under a folder, or the file itself, or nothing if there is no such path. */
export function filesUnder(target) {
  if (!fs.existsSync(target)) return [];
  if (fs.statSync(target).isFile()) return [target];
  return fs
    .readdirSync(target)
    .sort()
    .flatMap((name) => filesUnder(path.join(target, name)));
}

/** Does `work` unless the stamp file says it was last done with these files and settings. */
export async function whenChanged({ stamp, files, settings = [] }, work) {
  const hash = createHash("sha256").update(JSON.stringify(settings));
  for (const file of files) hash.update(path.relative(ROOT, file)).update(fs.readFileSync(file));
  const digest = hash.digest("hex");
  if (fs.existsSync(stamp) && fs.readFileSync(stamp, "utf8") === digest) return;
  await work();
  fs.writeFileSync(stamp, digest);
}
