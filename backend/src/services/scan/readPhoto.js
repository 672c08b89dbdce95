import { fork } from "node:child_process";

const READER = new URL("./reader/main.js", import.meta.url);
const TIME_LIMIT_MS = 90_000;

/**
 * Reads the text in a photo in a process of its own, so that the server stays responsive and never
 * loads the models. Resolves to `{ lines }` or `{ refusal }`, with the process's `peakKilobytes`.
 */
export function readPhoto(bytes, { signal, onProgress } = {}) {
  return new Promise((resolve, reject) => {
    const reader = fork(READER, {
      execArgv: [],
      serialization: "advanced",
      stdio: ["ignore", "ignore", "inherit", "ipc"],
      timeout: TIME_LIMIT_MS,
      killSignal: "SIGKILL",
      signal,
    });
    let result;
    reader.on("message", (message) => {
      if ("progress" in message) return onProgress?.(message.progress);
      result = message;
      reader.kill("SIGKILL");
    });
    reader.on("error", reject);
    reader.on("exit", (code, killedBy) =>
      result ? resolve(result) : reject(new Error(`The photo reader ended: ${killedBy ?? code}`)),
    );
    reader.send(bytes);
  });
}
