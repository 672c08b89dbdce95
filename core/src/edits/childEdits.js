import { OWNED_COLLECTIONS, ownerOf } from "../records/owners.js";
import { removeRecord } from "./dayEdits.js";

// Years of marks would flood the outbox. They show nothing without their event, and the server
// deletes them.
const SHOWN_ALONE = OWNED_COLLECTIONS.filter((name) => name !== "exceptions");

/** The changes that delete a record and all that belongs to it, the record itself last. */
function deleteWithBelongings(data, collection, id) {
  const segments = data.events.filter((event) => event.childId && event.seriesId);
  const belongs = (name) => (record) => {
    const owner = ownerOf(name, record, segments);
    return owner?.collection === collection && owner.id === id;
  };
  const belongings = SHOWN_ALONE.flatMap((name) =>
    (data[name] ?? [])
      .filter(belongs(name))
      .flatMap((record) => deleteWithBelongings(data, name, record.id)),
  );
  return [...belongings, removeRecord(collection, id)];
}

export const deleteChild = (data, childId) => deleteWithBelongings(data, "children", childId);
