import { FAMILY_COLLECTIONS, forgettableMarks, koreanDate } from "@family-planner/core";
import { createSlice, original } from "@reduxjs/toolkit";

import { familyForgotten } from "./session.js";

/** The server's copy: `collections[collection][id] = { rev, record }`, deleted records too. */
const initialState = { cursor: null, syncedAt: null, collections: {} };

function withRecords(collections, records, today) {
  const changed = {};
  for (const { collection, id, rev, fields } of records) {
    changed[collection] ??= { ...collections[collection] };
    // Only what a member can bring back is worth a tombstone here.
    if (fields.deleted && !FAMILY_COLLECTIONS.includes(collection)) delete changed[collection][id];
    else changed[collection][id] = { rev, record: { ...fields, id } };
  }
  const exceptions = Object.values(changed.exceptions ?? {}).map(({ record }) => record);
  for (const id of forgettableMarks(exceptions, today)) delete changed.exceptions[id];
  return { ...collections, ...changed };
}

const slice = createSlice({
  name: "copy",
  initialState,
  reducers: {
    copyLoaded: (state, { payload }) => payload,
    /** One whole exchange with the server: `{ records, cursor, reset, syncedAt, settled, refused }`. */
    exchanged(state, { payload: { records, cursor, reset, syncedAt } }) {
      state.cursor = cursor;
      state.syncedAt = syncedAt;
      if (reset || records.length > 0) {
        const kept = reset ? {} : original(state.collections);
        state.collections = withRecords(kept, records, koreanDate(syncedAt));
      }
    },
  },
  extraReducers: (builder) => builder.addCase(familyForgotten, () => initialState),
});

export const { copyLoaded, exchanged } = slice.actions;
export default slice.reducer;
