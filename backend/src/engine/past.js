// Reads that reach the past days, which a family's state leaves out.
import { isBareMark } from "#core";
import { DATED, isLive, keyOf } from "./state.js";

const liveRecords = (rows) => rows.filter(isLive).map((row) => row.record);

export function createPastReader(store, { read }) {
  /** Every live record of a collection, a page at a time. */
  async function* list(familyId, collection) {
    for await (const rows of store.listRows(familyId, [collection])) yield liveRecords(rows);
  }

  return {
    list,

    find: async (familyId, collection, id) =>
      liveRecords(await store.findRows(familyId, [keyOf(collection, id)]))[0],

    /** As `read`, for planning any day that has been. Done marks that say nothing else stay out. */
    async readWithPast(familyId, reads) {
      const data = { ...(await read(familyId, reads)) };
      for (const collection of DATED) {
        data[collection] = [];
        for await (const records of list(familyId, collection)) {
          data[collection].push(...records.filter((record) => !isBareMark(record)));
        }
      }
      return data;
    },
  };
}
