import { workerData } from "piscina";
import { openSqliteStore } from "./sqliteStore.js";

const store = openSqliteStore(workerData);

// libsql's own errors lose their message on the way to another thread.
export default ({ method, args }) =>
  store[method](...args).catch((error) => Promise.reject(new Error(error.message)));
