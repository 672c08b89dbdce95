import { refusalText } from "@family-planner/core";
import { create } from "axios";

import { i18n } from "@/i18n";
import { SERVER_ADDRESS } from "./serverAddress";

const TIMEOUT_MS = 15_000;

/** The store adds the bearer token and answers 401 and 402: see store/client.js. */
const api = create({ baseURL: `${SERVER_ADDRESS}/api`, timeout: TIMEOUT_MS });

/** The server's `{ code, message, field, reason }` for a failed call, if it answered. */
export const refusalOf = (error) => error.response?.data?.error;

/** A reason that this app has no words for falls back on the server's English message. */
export function explainRefusal({ reason = "", message }, language) {
  const text = refusalText(reason, language);
  return text === reason ? message : text;
}

export function apiErrorText(error, language) {
  const t = i18n.getFixedT(language);
  const refusal = refusalOf(error);
  if (refusal) return explainRefusal(refusal, language);
  return t(SERVER_ADDRESS ? "sync.errors.offline" : "sync.errors.noAddress");
}

export default api;
