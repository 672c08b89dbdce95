import { spawn } from "node:child_process";
import { once } from "node:events";
import { fileURLToPath } from "node:url";
import { ROOT } from "./project.js";

const ENTRY = fileURLToPath(new URL("./serverProcess.child.js", import.meta.url));

/**
 * Starts the backend in a process of its own, on loopback, with only the settings in `env`.
 * `wrapper` is a command to run it through, and `root` the checkout whose server it is.
 */
export async function startServerProcess(
  env,
  { startTime = Date.now(), wrapper = [], root = ROOT } = {},
) {
  const [command, ...args] = [...wrapper, process.execPath, ENTRY, startTime - Date.now(), root];
  const child = spawn(command, args, {
    env: { PATH: process.env.PATH, PORT: "0", RATE_LIMITS: "off", ...env },
    stdio: ["ignore", "inherit", "pipe", "ipc"],
  });
  let errors = "";
  child.stderr.on("data", (text) => (errors += text));
  const exited = once(child, "close");

  async function nextMessage() {
    const [message] = await Promise.race([once(child, "message"), exited]);
    if (message === null || typeof message !== "object") {
      throw new Error(`The server ended.\n${errors}`);
    }
    return message;
  }

  function ask(message) {
    child.send(message);
    return nextMessage();
  }

  const { url } = await nextMessage();
  return {
    url,
    errors: () => errors,
    setNow: (ms) => ask({ offset: ms - Date.now() }),
    peakMegabytes: async () => (await ask({})).peakMegabytes,
    cpuMs: async () => (await ask({})).cpuMs,
    /** How long the main thread was held at most since the last call. */
    longestHoldMs: async () => (await ask({ watch: true })).longestHoldMs,
    async kill() {
      child.kill("SIGKILL");
      await exited;
    },
  };
}
