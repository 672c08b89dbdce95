import { seriesIdOf } from "../planner/series.js";
import { schoolChildId } from "../records/records.js";
import { removeRecord } from "./dayEdits.js";

/** Deletes a child with everything that is only theirs. */
export function deleteChild(data, childId) {
  const eventIds = new Set(
    data.events.filter((event) => event.childId === childId).map(seriesIdOf),
  );
  const isTheirs = ({ childId: owner, eventId }) =>
    owner === childId || (eventId && (eventIds.has(eventId) || schoolChildId(eventId) === childId));
  return [
    ...["exams", "breaks", "absences", "events"].flatMap((collection) =>
      data[collection].filter(isTheirs).map(({ id }) => removeRecord(collection, id)),
    ),
    removeRecord("children", childId),
  ];
}
