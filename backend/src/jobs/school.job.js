import { dueAt, obsoleteDays } from "../services/school/freshness.js";
import { refreshSchoolDays } from "../services/school/schoolDays.service.js";

// Saving a child with a new school or class makes the family due at once.
export default {
  nextAt(data, nowMs) {
    if (obsoleteDays(data, nowMs).length > 0) return nowMs;
    return Math.min(...data.children.map((child) => dueAt(data, child, nowMs)));
  },

  run(draft, nowMs) {
    for (const { id } of obsoleteDays(draft.data, nowMs)) draft.remove("schoolDays", id);
  },

  refresh: refreshSchoolDays,
};
