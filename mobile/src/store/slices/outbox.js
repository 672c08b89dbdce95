import { createSlice, original } from "@reduxjs/toolkit";

import { exchanged } from "./copy.js";
import { familyForgotten } from "./session.js";

// Change ids sort by when they were made, so they are also the order of sending.
const byChangeId = (a, b) => (a.changeId < b.changeId ? -1 : 1);

/** `pending` waits for the server; `refused` keeps its `error` until the member dismisses it. */
const initialState = { pending: [], refused: [] };

const slice = createSlice({
  name: "outbox",
  initialState,
  reducers: {
    changesAdded(state, { payload: changes }) {
      const { pending, refused } = original(state);
      return {
        pending: [...pending, ...changes.filter((change) => !change.error)].sort(byChangeId),
        refused: [...refused, ...changes.filter((change) => change.error)].sort(byChangeId),
      };
    },
    refusalsDismissed(state) {
      state.refused = [];
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(exchanged, (state, { payload: { settled, refused } }) => {
        if (settled.length === 0) return;
        const done = new Set(settled);
        state.pending = original(state.pending).filter((change) => !done.has(change.changeId));
        state.refused.push(...refused);
      })
      .addCase(familyForgotten, () => initialState),
});

export const { changesAdded, refusalsDismissed } = slice.actions;
export default slice.reducer;
