// The second way for notices: an ntfy server of the operator's, whose own app stays connected.
import api from "./api";
import { syncNow } from "./sync.service";

/** The server makes the topic, and a pull brings it as `settings.ntfy`. */
export async function switchNtfy(isOn) {
  await (isOn ? api.post("/ntfy") : api.delete("/ntfy"));
  await syncNow();
}

export const sendNtfyTest = () => api.post("/ntfy/test");

/** Has ntfy's Android app subscribe: https://docs.ntfy.sh/subscribe/phone/#ntfy-links */
export const subscribeLink = ({ url, topic }) =>
  `${url.replace(/^https?/i, "ntfy")}/${topic}${/^https/i.test(url) ? "" : "?secure=false"}`;
