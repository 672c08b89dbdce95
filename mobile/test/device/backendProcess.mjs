// The real backend as a child process, on a clock that its parent sets.
import { startTestServer } from "../../../backend/test/support/server.js";

const server = await startTestServer(null, { time: Number(process.argv[2]) });
process.on("message", (instant) => server.setTime(instant).then(() => process.send("set")));
process.on("disconnect", () => process.exit());
process.send(server.url);
