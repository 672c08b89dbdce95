import { LIMITS } from "#core";
import { refusal } from "../../utils/ApiError.js";
import { createFairQueue } from "../../utils/fairQueue.js";
import { actingMember } from "../family/members.service.js";
import { planOf } from "../family/plan.service.js";
import { readPhoto } from "./readPhoto.js";
import { readTimetable, whyNoEvents } from "./timetable.js";

// Each waiting photo is held in memory.
const ROOM = { perFamily: 3, most: 12 };

export function checkScansLeft(family, nowMs) {
  const { active, scansRemaining } = planOf(family, nowMs);
  if (!active) throw refusal("planRequired");
  if (scansRemaining === 0) throw refusal("noScansLeft");
}

/** Reads photos one at a time, since each takes a core and over half a gigabyte. */
export function createScanner({ families, now }) {
  const inTurn = createFairQueue(ROOM);
  const running = new Set();

  async function read(familyId, bytes, status, signal) {
    signal.throwIfAborted();
    checkScansLeft((await families.read(familyId, [])).family, now());
    status.step = "reading";
    const onProgress = (progress) => Object.assign(status, { progress });
    const result = await readPhoto(bytes, { signal, onProgress });
    if (result.refusal) throw refusal(result.refusal, "photo");
    const { events, unread } = readTimetable(result.lines);
    if (events.length === 0) throw refusal(whyNoEvents(result.lines), "photo");
    return { events, ...(unread.length > 0 && { unread }) };
  }

  // Checked and counted in one transaction, so that two scans at once cannot pass the limit.
  function count(draft, memberId) {
    actingMember(draft, memberId);
    const { family } = draft.data;
    checkScansLeft(family, draft.now);
    const { scansUsed } = draft.put("family", family.id, { scansUsed: family.scansUsed + 1 });
    return LIMITS.scansPerYear - scansUsed;
  }

  return {
    /** `{ events, unread, remaining }`. A scan that fails or is aborted does not count. */
    async scan({ familyId, memberId, bytes, signal }) {
      const entry = { memberId, status: { step: "waiting", progress: 0 } };
      running.add(entry);
      try {
        const timetable = await inTurn(familyId, () => read(familyId, bytes, entry.status, signal));
        const remaining = await families.write(familyId, (draft) => count(draft, memberId));
        return { ...timetable, remaining };
      } finally {
        running.delete(entry);
      }
    },

    /** `{ step, progress }` of the member's scan in this process, if there is one. */
    statusOf: (memberId) => [...running].find((entry) => entry.memberId === memberId)?.status,
  };
}
