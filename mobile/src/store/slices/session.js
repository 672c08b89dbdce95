import { createAction, createSlice } from "@reduxjs/toolkit";

/** This phone no longer holds a membership's data. The payload is what becomes of the session. */
export const familyForgotten = createAction("familyForgotten");

const initialState = {
  opened: false,
  token: null,
  /** `{ userId, email, displayName, memberId }` once the server has said whose token it is. */
  account: null,
  /** Why access ended, for the screen that follows: "expired", "removed" or "planEnded". */
  ended: null,
  /** The language chosen in Settings, or null to follow the phone. It outlasts signing out. */
  language: null,
  /** The app's language when this phone last told the server of it. */
  reportedLanguage: null,
};

const slice = createSlice({
  name: "session",
  initialState,
  reducers: {
    signedIn: (state, { payload: token }) => ({ ...state, token, account: null, ended: null }),
    sessionUpdated: (state, { payload }) => ({ ...state, ...payload }),
  },
  extraReducers: (builder) =>
    builder.addCase(familyForgotten, (state, { payload }) => ({
      ...state,
      reportedLanguage: null,
      ...payload,
    })),
});

export const { signedIn, sessionUpdated } = slice.actions;
export default slice.reducer;
