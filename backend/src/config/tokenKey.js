import { createSecretKey, randomBytes } from "node:crypto";
import { existsSync, readFileSync, renameSync, writeFileSync } from "node:fs";
import path from "node:path";
import { keepPrivate, SECRET_FILE } from "../db/dataFolder.js";

export const SHORTEST_SECRET = 24;

const newSecret = () => randomBytes(32).toString("base64url");

function storedSecret(dataDir) {
  const file = path.join(dataDir, SECRET_FILE);
  if (!existsSync(file)) {
    // Renamed into place, so that a crash cannot leave an empty secret behind.
    writeFileSync(`${file}.new`, newSecret(), { mode: 0o600, flush: true });
    renameSync(`${file}.new`, file);
    keepPrivate(dataDir);
  }
  const secret = readFileSync(file, "utf8");
  if (secret.trim().length >= SHORTEST_SECRET) return secret;
  throw new Error(
    `${file} is empty or too short. Put it back from a backup, or delete it to have a new one ` +
      "made, which signs everyone out.",
  );
}

/** The key that signs session tokens. jsonwebtoken would parse a string secret on every call. */
export function loadTokenKey({ jwtSecret, dataDir }) {
  return createSecretKey(jwtSecret ?? (dataDir ? storedSecret(dataDir) : newSecret()), "utf8");
}
