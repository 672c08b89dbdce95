import { MOBILE, run } from "./project.js";

// Nothing in a build needs Expo's servers.
const EXPO_ENV = { EXPO_NO_TELEMETRY: "1", EXPO_OFFLINE: "1" };

export function expo(args, env, output) {
  return run("npx", ["expo", ...args], { cwd: MOBILE, env: { ...EXPO_ENV, ...env }, output });
}
