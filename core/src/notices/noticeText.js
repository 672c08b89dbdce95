import account from "./account.js";
import arrival from "./arrival.js";
import daily from "./daily.js";
import lostEdit from "./lostEdit.js";
import problem from "./problem.js";
import ride from "./ride.js";

const WRITERS = { ...account, ...arrival, ...daily, ...lostEdit, ...ride, ...problem };

/**
 * A notice's `{ title, body }`, the same on the server and the phone. A newer server may send a
 * type that this app has no words for, which keeps the server's.
 */
export const noticeText = ({ type, params, body = "" }, language) =>
  WRITERS[type]?.(params, language) ?? { title: "", body };
