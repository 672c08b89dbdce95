import { MongoMemoryReplSet } from "mongodb-memory-server-core";
import { findMongod } from "./programs.js";

export const NO_MONGOD = "no mongod on PATH or in MONGOD";

/** A throwaway one-node replica set on loopback, run by the installed mongod. */
export async function startMongod() {
  process.env.MONGOMS_RUNTIME_DOWNLOAD = "false";
  process.env.MONGOMS_SYSTEM_BINARY_VERSION_CHECK = "false";
  return MongoMemoryReplSet.create({
    binary: { systemBinary: findMongod() },
    // A killed process's transaction holds its family until it expires: a minute, by default.
    replSet: { count: 1, args: ["--setParameter", "transactionLifetimeLimitSeconds=30"] },
  });
}
