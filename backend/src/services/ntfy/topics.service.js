// A member's ntfy topic. Whoever knows it can read it, so it lives in their private settings.
import { randomBytes, randomUUID } from "node:crypto";
import { noticeText } from "#core";
import { refusal } from "../../utils/ApiError.js";
import { actingMember } from "../family/members.service.js";
import { publish } from "./publish.js";

// The prefix lets the operator open just these topics in ntfy's access rules.
const newTopic = () => `planner-${randomBytes(16).toString("hex")}`;

function editSettings({ families }, { familyId, memberId }, edit) {
  const run = (draft) => edit(draft, draft.get("settings", actingMember(draft, memberId).id));
  return families.write(familyId, run, { reads: [] });
}

function requireNtfy({ config }) {
  if (!config.ntfy) throw refusal("ntfyOff");
  return config.ntfy;
}

/** Gives `{ url, topic }`. Asking again keeps the topic. */
export function turnOn(context, caller) {
  const { url } = requireNtfy(context);
  return editSettings(context, caller, (draft, { id, ntfy }) => {
    return draft.put("settings", id, { ntfy: { url, topic: ntfy?.topic ?? newTopic() } }).ntfy;
  });
}

export const turnOff = (context, caller) =>
  editSettings(context, caller, (draft, { id }) => void draft.put("settings", id, { ntfy: null }));

/** Unlike a notice, it is sent at once and only once, so that the member hears of a failure. */
export async function sendTest(context, caller) {
  requireNtfy(context);
  const { ntfy, language } = await editSettings(context, caller, (draft, settings) => settings);
  if (!ntfy) throw refusal("notFound");
  const message = { id: randomUUID(), ...noticeText({ type: "ntfyTest" }, language) };
  if (!(await publish(context, ntfy.topic, message))) throw refusal("ntfyFailed");
}

/** Someone who knew the old password may know the old topic. */
export async function replaceTopic({ families, store }, userId) {
  const familyId = await store.findFamilyIdByUser(userId);
  if (!familyId) return;
  await families.write(familyId, (draft) => {
    const memberId = draft.data.members.find((member) => member.userId === userId)?.id;
    const ntfy = draft.get("settings", memberId)?.ntfy;
    if (!ntfy) return;
    draft.put("settings", memberId, { ntfy: { ...ntfy, topic: newTopic() } });
    draft.notify({ memberId, type: "ntfyChanged", params: {} });
  });
}
