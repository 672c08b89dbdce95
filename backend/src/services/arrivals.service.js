import {
  activeMembers,
  DAY_MS,
  isPlusActive,
  koreanDate,
  MINUTE_MS,
  planRelay,
  stopHolding,
  UNDONE,
} from "#core";
import { ApiError, refusal } from "../utils/ApiError.js";
import { actingMember } from "./family/members.service.js";
import { withdrawNotice } from "./notices/inbox.service.js";
import { plannerFrom } from "./school/outline.js";

/** Arrivals are kept this long. An older one could not be told from one that was already relayed. */
export const ARRIVAL_LIFE_MS = 60 * DAY_MS;
const CLOCK_TOLERANCE_MS = 2 * MINUTE_MS;

const refuse = (status, reason, field, text) =>
  new ApiError(status, reason, `${field}: ${text}`, { field, reason });

const noticeId = (arrivalId, memberId) => `arrival:${arrivalId}:${memberId}`;

/** Every id that a notice of these sent arrivals can have. */
const noticeIdsOf = (draft, entries) =>
  entries.flatMap(({ id }) => draft.data.members.map((member) => noticeId(id, member.id)));

const membersWithAccess = ({ data, now }) =>
  activeMembers(data.members, isPlusActive(data.family, now));

/** `sentAt` shows how far the phone's clock is off, so a wrong clock does not cost the arrival. */
function onServerClock({ arrivedAt, sentAt }, now) {
  const drift = sentAt ? now - Date.parse(sentAt) : 0;
  const at = Date.parse(arrivedAt) + (Math.abs(drift) > CLOCK_TOLERANCE_MS ? drift : 0);
  if (at > now + CLOCK_TOLERANCE_MS) {
    throw refuse(400, "futureArrival", "arrivedAt", "An arrival cannot be in the future.");
  }
  if (at < now - ARRIVAL_LIFE_MS) {
    throw refuse(400, "staleArrival", "arrivedAt", "This arrival is more than 60 days old.");
  }
  return new Date(at).toISOString();
}

function checkOwnership(draft, member, { id }) {
  const owner = draft.get("arrivals", id)?.memberId ?? member.id;
  if (owner !== member.id) throw refuse(409, "idTaken", "id", "Another arrival has this id.");
}

/** The notice is the newest entry's, and replaces those of the entries before it. */
async function tellOthers(draft, { memberId, date, entries }, { params, quiet }) {
  if (entries.length > 1) await draft.load(["notifications"]);
  for (const id of noticeIdsOf(draft, entries.slice(0, -1))) draft.remove("notifications", id);
  const late = date < koreanDate(draft.now);
  for (const other of membersWithAccess(draft)) {
    if (other.id === memberId) continue;
    const notice = { type: "arrival", params: { ...params, late }, date, quiet };
    draft.notify({ ...notice, id: noticeId(entries.at(-1).id, other.id), memberId: other.id });
  }
}

/** Stores an arrival once, whatever is resent, and tells the other members. Gives its record. */
export function relayArrival({ families }, familyId, memberId, input) {
  async function relay(draft) {
    const member = actingMember(draft, memberId);
    checkOwnership(draft, member, input);
    const { id, rideId = null } = input;
    // A ride outlives its academy, and a tap on it is still told.
    const academyId = draft.get("academies", input.academyId)?.id ?? null;
    const entry = { id, academyId, rideId, arrivedAt: onServerClock(input, draft.now) };
    const planner = plannerFrom(draft, koreanDate(Date.parse(entry.arrivedAt) - DAY_MS));
    const plan = planRelay(draft.data, planner, member, entry);
    if (!plan) throw refusal("unknownReference", input.academyId ? "academyId" : "rideId");
    const record = draft.put("arrivals", plan.id, plan.fields);
    if (plan.notice) await tellOthers(draft, record, plan.notice);
    return record;
  }
  return families.write(familyId, relay, { reads: ["arrivals"] });
}

/** Takes back the member's arrival, and the others' notices of it. An unknown id is already gone. */
export const undoArrival = ({ families }, familyId, memberId, id) =>
  families.write(familyId, (draft) => {
    const stop = stopHolding(draft.data.arrivals, actingMember(draft, memberId).id, id);
    if (!stop) return;
    draft.put("arrivals", stop.id, UNDONE);
    for (const notice of noticeIdsOf(draft, stop.entries)) withdrawNotice(draft, notice);
  });

/** Sends one member a notice that takes the same way as an arrival, and says that it is a test. */
export const sendTestAlert = ({ families }, familyId, senderId, { id, memberId, type }) =>
  families.write(familyId, (draft) => {
    const sender = actingMember(draft, senderId);
    if (!membersWithAccess(draft).some((member) => member.id === memberId)) {
      throw refusal("unknownReference", "memberId");
    }
    const notice = { id: `test:${id}:${memberId}`, memberId, type };
    if (draft.row("notifications", notice.id)) return;
    draft.notify({ ...notice, params: { test: true, who: sender.displayName } });
  });
