import { workerData } from "piscina";
import { connect } from "./sqliteConnection.js";
import { storeOn } from "./sqliteStore.js";

const store = storeOn(connect(workerData.dataDir));

// libsql's own errors lose their message on the way to another thread.
export default ({ method, args }) =>
  store[method](...args).catch((error) => Promise.reject(new Error(error.message)));
