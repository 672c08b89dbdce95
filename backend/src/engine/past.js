// Reads that reach the past days, which a family's state leaves out.
import { derivedId, isBareMark, LIMITS } from "#core";
import { refusal } from "../utils/ApiError.js";
import { breathe } from "../utils/breathe.js";
import { DATED, isLive, keyOf } from "./state.js";

const KEYS_AT_ONCE = 200;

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

    /** What decides absences' statuses: the make-ups, and what became of their days, past or not. */
    async readMakeups(familyId) {
      const data = await read(familyId, []);
      const events = data.events.filter((event) => event.makeupOfAbsenceId);
      const keys = events
        .filter(({ date }) => date)
        .map(({ id, date }) => keyOf("exceptions", derivedId("exceptions", { eventId: id, date })));
      const exceptions = [];
      while (keys.length > 0) {
        exceptions.push(
          ...liveRecords(await store.findRows(familyId, keys.splice(0, KEYS_AT_ONCE))),
        );
        await breathe();
      }
      return { ...data, events, exceptions };
    },

    /** As `read`, for planning any day that has been. Done marks that say nothing else stay out. */
    async readWithPast(familyId, reads) {
      const data = { ...(await read(familyId, reads)) };
      for (const collection of DATED) {
        data[collection] = [];
        for await (const records of list(familyId, collection)) {
          data[collection].push(...records.filter((record) => !isBareMark(record)));
          if (data[collection].length > LIMITS.exportedExceptions)
            throw refusal("tooManyDaysToExport");
        }
      }
      return data;
    },
  };
}
