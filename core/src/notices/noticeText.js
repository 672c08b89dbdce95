import arrival from "./arrival.js";
import daily from "./daily.js";
import edits from "./edits.js";
import overlap from "./overlap.js";

const WRITERS = { ...arrival, ...daily, ...edits, ...overlap };

/** A notice's `{ title, body }`, the same on the server and the phone. */
export const noticeText = ({ type, params }, language) => WRITERS[type](params, language);
