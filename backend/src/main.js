import dotenv from "dotenv";
import { startServer } from "./server.js";
import { createLog } from "./utils/log.js";

dotenv.config({ quiet: true });

try {
  const { url, close } = await startServer({ log: createLog({ requests: true }) });
  console.log(`Family Planner is running at ${url}`);
  for (const signal of ["SIGINT", "SIGTERM"]) process.once(signal, close);
} catch (error) {
  console.error(`The server could not start.\n${error.message}`);
  process.exitCode = 1;
}
