// The backend with a clock that its parent process sets. It does not outlive the parent.
import fs from "node:fs";
import { pathToFileURL } from "node:url";

const { startServer } = await import(pathToFileURL(`${process.argv[3]}/backend/src/server.js`));

let offset = Number(process.argv[2]);
const { url } = await startServer({ now: () => Date.now() + offset });

function cpuMs() {
  const { user, system } = process.cpuUsage();
  return (user + system) / 1000;
}

let watch = null;
let longestHoldMs = 0;

// Linux counts how long a thread has waited for a core, which is the machine's doing.
const SCHEDULING = "/proc/thread-self/schedstat";
const queuedMs = () =>
  fs.existsSync(SCHEDULING) ? fs.readFileSync(SCHEDULING, "utf8").split(" ")[1] / 1e6 : 0;

function watchHolds() {
  const clock = () => performance.now() - queuedMs();
  let last = clock();
  return setInterval(() => {
    const next = clock();
    longestHoldMs = Math.max(longestHoldMs, next - last);
    last = next;
  }, 1);
}

process.on("message", (message) => {
  offset = message.offset ?? offset;
  process.send({
    peakMegabytes: process.resourceUsage().maxRSS / 1024,
    cpuMs: cpuMs(),
    longestHoldMs,
  });
  if (!message.watch) return;
  watch ??= watchHolds();
  longestHoldMs = 0;
});
process.on("disconnect", () => process.exit());
process.send({ url });
