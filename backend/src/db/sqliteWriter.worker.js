import { workerData } from "piscina";
import { connect } from "./sqliteConnection.js";
import { storeOn } from "./sqliteStore.js";

const store = storeOn(connect(workerData.dataDir));
const parts = new Map();

/** Gathers a commit's rows, until the part that brings the rest of the `change`. */
store.commitPart = async (id, rows, change) => {
  const all = [...(parts.get(id) ?? []), ...rows];
  if (!change) return void parts.set(id, all);
  parts.delete(id);
  return store.commitPacked({ rows: all, ...change });
};

// libsql's own errors lose their message on the way to another thread.
export default ({ method, args }) =>
  store[method](...args).catch((error) => Promise.reject(new Error(error.message)));
