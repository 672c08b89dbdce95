import { randomUUID } from "node:crypto";

export const onMongo = Boolean(process.env.TEST_MONGODB_URI);

/** Settings for a new MongoDB database when the tests run on MongoDB, and none otherwise. */
export function mongoSettings() {
  if (!onMongo) return {};
  const uri = new URL(process.env.TEST_MONGODB_URI);
  uri.pathname = randomUUID();
  return { MONGODB_URI: uri.href, JWT_SECRET: "a secret that a test's servers share" };
}
