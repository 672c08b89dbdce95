// The backend with a clock that its parent process sets. It does not outlive the parent.
import { startServer } from "../../backend/src/server.js";

let offset = Number(process.argv[2]);
const { url } = await startServer({ now: () => Date.now() + offset });

process.on("message", (message) => {
  offset = message.offset ?? offset;
  process.send({ peakMegabytes: process.resourceUsage().maxRSS / 1024 });
});
process.on("disconnect", () => process.exit());
process.send({ url });
