import { createSecretKey, randomBytes } from "node:crypto";
import { existsSync, readFileSync, renameSync, writeFileSync } from "node:fs";
import path from "node:path";

export const SECRET_FILE = "token-secret";

const newSecret = () => randomBytes(32).toString("base64url");

function storedSecret(dataDir) {
  const file = path.join(dataDir, SECRET_FILE);
  if (!existsSync(file)) {
    // Renamed into place, so that a crash cannot leave an empty secret behind.
    writeFileSync(`${file}.new`, newSecret(), { mode: 0o600, flush: true });
    renameSync(`${file}.new`, file);
  }
  return readFileSync(file, "utf8");
}

/** The key that signs session tokens. jsonwebtoken would parse a string secret on every call. */
export function loadTokenKey({ jwtSecret, dataDir }) {
  return createSecretKey(jwtSecret ?? (dataDir ? storedSecret(dataDir) : newSecret()), "utf8");
}
