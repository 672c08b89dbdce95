// Import this before anything from "@/", so that its mock is in place first.
import { DEFAULT_SETTINGS, derivedId, koreanDate } from "@family-planner/core";
import { AxiosError } from "axios";
import { act, renderRouter } from "expo-router/testing-library";

import api from "@/services/api";
import { chooseLanguage, openStore } from "@/services/session.service";
import { store } from "@/store";
import { exchanged } from "@/store/slices/copy";
import { familyForgotten, sessionUpdated } from "@/store/slices/session";
import { sampleChanges } from "../../../scripts/sample/records.js";

jest.mock("@/services/live.service", () => ({
  followDevice: () => () => {},
  followFamily: () => () => {},
}));

/** Wednesday afternoon in Korea, in term. */
export const NOW = Date.parse("2027-03-10T14:00:00+09:00");
export const TODAY = koreanDate(NOW);

const MEMBERS = [
  { id: "mom", displayName: "엄마", role: "parent" },
  { id: "dad", displayName: "아빠", role: "parent" },
  { id: "grandma", displayName: "할머니", role: "guardian" },
];

function familyRecords(memberId, plus) {
  const plan = plus ? { plan: "plus", planExpiresAt: "2028-01-01T00:00:00Z" } : { plan: "free" };
  const family = {
    name: "민준이네",
    inviteCode: "ABCD2345",
    createdAt: new Date(NOW).toISOString(),
    scansUsed: 0,
    ...plan,
  };
  return [
    { collection: "family", id: "family", fields: family },
    { collection: "settings", id: memberId, fields: DEFAULT_SETTINGS },
    ...MEMBERS.filter(({ role }) => plus || role === "parent").map(({ id, ...fields }, place) => ({
      collection: "members",
      id,
      fields: {
        ...fields,
        userId: id,
        joinedAt: new Date(NOW + place).toISOString(),
        unseenRideIds: [],
      },
    })),
  ];
}

function signInAs(memberId, records) {
  const account = { userId: memberId, email: `${memberId}@example.com`, memberId };
  store.dispatch(sessionUpdated({ token: "token", account }));
  store.dispatch(
    exchanged({
      records: records.map((record) => ({
        id: derivedId(record.collection, record.fields),
        rev: 1,
        ...record,
      })),
      cursor: "cursor",
      reset: true,
      syncedAt: NOW,
      settled: [],
      refused: [],
    }),
  );
}

/**
 * Renders the real routes at `url`, offline, with the clock at NOW and the sample family on the
 * phone. `as` is "mom", "dad", "grandma" (needs `plus`) or null for signed out. `records` are more
 * `{ collection, id, fields }`; with `sample: false` they are the only ones.
 */
export async function renderApp(
  url,
  { as = "mom", plus = false, language = "en", sample = true, records = [] } = {},
) {
  jest.useFakeTimers({ now: NOW });
  api.defaults.adapter = (config) =>
    Promise.reject(new AxiosError("Network Error", AxiosError.ERR_NETWORK, config));
  await openStore();
  store.dispatch(familyForgotten({ token: null, account: null, ended: null }));
  chooseLanguage(language);
  if (as) {
    const week = sample ? sampleChanges({ today: TODAY, mom: "mom", dad: "dad" }) : [];
    signInAs(as, [...familyRecords(as, plus), ...week, ...records]);
  }
  const view = renderRouter("./app", { initialUrl: url });
  await act(async () => {});
  return view;
}
