import { dueAt, obsoleteDays } from "../services/school/freshness.js";
import { refreshSchoolDays } from "../services/school/schoolDays.service.js";

// Saving a child with a new school or class makes the family due at once.
export default {
  name: "school",
  watches: ["children", "schoolDays"],
  reads: ["schoolDays"],

  nextAt({ data, now }) {
    if (obsoleteDays(data, now).length > 0) return now;
    return Math.min(...data.children.map((child) => dueAt(data, child, now)));
  },

  run(draft) {
    for (const { id } of obsoleteDays(draft.data, draft.now)) draft.remove("schoolDays", id);
  },

  refresh: refreshSchoolDays,
};
