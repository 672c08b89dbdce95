import { INTERNAL } from "../engine/state.js";
import { sendDue, waitingIn } from "../services/ntfy/queue.js";

export default {
  name: "ntfy",
  watches: [INTERNAL],
  nextAt: (draft) => Math.min(...waitingIn(draft).map(({ dueAt }) => dueAt)),
  refresh: sendDue,
  refreshesAfter: ({ fields }) => fields.relayed && !fields.read,
};
