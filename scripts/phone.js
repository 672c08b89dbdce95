// Starts the backend for this network, and Expo's development server pointed at it.
import dotenv from "dotenv";
import { startServer } from "../backend/src/server.js";
import { createLog } from "../backend/src/utils/log.js";
import { networkUrls } from "../backend/src/utils/networkUrls.js";
import { expo } from "./lib/expo.js";

dotenv.config({ quiet: true });

const HOST = "0.0.0.0";
const { url, close } = await startServer({
  env: { ...process.env, HOST },
  log: createLog({ requests: true }),
});
try {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL || networkUrls(url, HOST)[0];
  if (!apiUrl) throw new Error("This computer is on no network that a phone could reach.");
  console.log(`The phone will call ${apiUrl} (set EXPO_PUBLIC_API_URL to change that).`);
  // Expo would take PORT for its own.
  await expo(["start", ...process.argv.slice(2)], { EXPO_PUBLIC_API_URL: apiUrl, PORT: undefined });
} finally {
  await close();
}
