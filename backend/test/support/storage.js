import { createHash, randomUUID } from "node:crypto";

export const onMongo = Boolean(process.env.TEST_MONGODB_URI);

/** When the tests run on MongoDB, the settings for a new database, or for that of `dataDir`. */
export function mongoSettings(dataDir = randomUUID()) {
  if (!onMongo) return {};
  const uri = new URL(process.env.TEST_MONGODB_URI);
  uri.pathname = createHash("sha1").update(dataDir).digest("hex");
  return { MONGODB_URI: uri.href, JWT_SECRET: "a secret that a test's servers share" };
}
