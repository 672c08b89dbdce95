import dotenv from "dotenv";
import { placeOf } from "./db/index.js";
import { startServer } from "./server.js";
import { createLog } from "./utils/log.js";
import { networkUrls } from "./utils/networkUrls.js";

dotenv.config({ quiet: true });

try {
  const { url, close, context } = await startServer({ log: createLog({ requests: true }) });
  console.log(`Family Planner is running at ${url}\nData: ${placeOf(context.config)}`);
  for (const address of networkUrls(url, context.config.host)) {
    console.log(`On a phone in this network: ${address}`);
  }
  for (const signal of ["SIGINT", "SIGTERM"]) process.once(signal, close);
} catch (error) {
  console.error(`The server could not start.\n${error.message}`);
  process.exitCode = 1;
}
