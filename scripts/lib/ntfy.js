// A real ntfy server on loopback, for tests and the benchmark. It has no upstream to call.
import { execFileSync, spawn } from "node:child_process";
import { randomInt } from "node:crypto";
import { once } from "node:events";
import fs from "node:fs";
import net from "node:net";
import os from "node:os";
import path from "node:path";
import readline from "node:readline";
import { Readable } from "node:stream";
import { setTimeout as sleep } from "node:timers/promises";
import { findNtfy } from "./programs.js";

export const NO_NTFY = !findNtfy() && "there is no ntfy on PATH or in NTFY (.ci/run installs one)";

const POLL_MS = 25;
// Below those that the system hands out, or another test's server could get it while ntfy is down.
const PORTS = [20_000, 32_768];

async function freePort() {
  const port = randomInt(...PORTS);
  const probe = net.createServer().listen(port, "127.0.0.1");
  try {
    await once(probe, "listening");
  } catch (error) {
    if (error.code === "EADDRINUSE") return freePort();
    throw error;
  }
  await once(probe.close(), "close");
  return port;
}

/** Set up as docs/server.md says: only the token's holder may publish, and anyone may read. */
function configure(folder, address) {
  const config = path.join(folder, "server.yml");
  const settings = {
    "listen-http": address,
    "cache-file": path.join(folder, "cache.db"),
    "auth-file": path.join(folder, "auth.db"),
    "auth-default-access": "deny-all",
    "visitor-request-limit-exempt-hosts": "127.0.0.1",
  };
  fs.writeFileSync(config, JSON.stringify(settings));
  fs.writeFileSync(settings["auth-file"], "");
  const env = { NTFY_CONFIG_FILE: config, NTFY_PASSWORD: "only for this test" };
  const ntfy = (...args) =>
    execFileSync(findNtfy(), args, { env, encoding: "utf8", stdio: "pipe" });
  ntfy("user", "add", "planner");
  ntfy("access", "planner", "planner-*", "write");
  ntfy("access", "everyone", "planner-*", "read");
  return { env, token: ntfy("token", "add", "planner").match(/tk_\w+/)[0] };
}

/** `settings` are the backend's for it. It keeps its address and messages over `stop` and `start`. */
export async function startNtfy() {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), "family-planner-ntfy-"));
  const address = `127.0.0.1:${await freePort()}`;
  const url = `http://${address}`;
  const { env, token } = configure(folder, address);
  let child;

  async function start() {
    child = spawn(findNtfy(), ["serve"], { env, stdio: "ignore" });
    while (!(await fetch(`${url}/v1/health`).catch(() => null))?.ok) {
      if (child.exitCode !== null) throw new Error("ntfy did not start.");
      await sleep(POLL_MS);
    }
  }

  async function stop() {
    if (child.kill()) await once(child, "exit");
  }

  await start();
  return {
    settings: { NTFY_URL: url, NTFY_TOKEN: token },
    start,
    stop,

    async close() {
      await stop();
      fs.rmSync(folder, { recursive: true });
    },

    /** Every message on the topic so far. */
    async messagesOn(topic) {
      const lines = await (await fetch(`${url}/${topic}/json?poll=1`)).text();
      return lines.split("\n").filter(Boolean).map(JSON.parse);
    },

    /** Holds a connection as the phone's app does. Gives a function that awaits the next message. */
    async subscribe(topic) {
      const { body } = await fetch(`${url}/${topic}/json`);
      const lines = readline.createInterface(Readable.fromWeb(body)).on("error", () => {});
      const events = lines[Symbol.asyncIterator]();
      async function next(kind) {
        const event = JSON.parse((await events.next()).value);
        return event.event === kind ? event : next(kind);
      }
      await next("open");
      return () => next("message");
    },
  };
}
