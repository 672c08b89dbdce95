import { createSlice } from "@reduxjs/toolkit";

const slice = createSlice({
  name: "status",
  initialState: {
    /** The last attempt to reach the server failed. */
    offline: false,
    /** It was answered by a server that does not have the database this phone knows. */
    otherServer: false,
    /** The last write to the phone's own storage failed. */
    storageFailed: false,
    /** The server's last plan refusal, until the plan offer has been opened. */
    planRefusal: null,
  },
  reducers: {
    statusChanged(state, { payload }) {
      Object.assign(state, payload);
    },
  },
});

export const { statusChanged } = slice.actions;
export default slice.reducer;
