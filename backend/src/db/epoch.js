// An epoch is the database's id, followed after a restore by `~` and something new.
import { randomUUID } from "node:crypto";

export const databaseIdOf = (epoch) => epoch.split("~")[0];

export const epochAfter = (epoch) => `${databaseIdOf(epoch)}~${randomUUID().slice(0, 8)}`;
