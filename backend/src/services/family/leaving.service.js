// Leaving a family or being removed from it, and what goes with the leaver.
import { COLLECTIONS, founderOf } from "#core";
import { refusal } from "../../utils/ApiError.js";
import { endSessions } from "../auth/sessions.service.js";
import { newCodes } from "./invites.js";
import { actingMember, parentsOf } from "./members.service.js";

/** Others' notices that name the member, under any name that they have gone by. */
function noticesAbout(
  { arrivals, notifications },
  { id: memberId, displayName, formerNames = [] },
) {
  const names = [displayName, ...formerNames].map((name) => JSON.stringify(name));
  const prefixes = arrivals
    .filter((stop) => stop.memberId === memberId)
    .flatMap(({ entries }) => entries.map(({ id }) => `arrival:${id}:`));
  return notifications.filter(
    ({ id, params = {} }) =>
      names.some((name) => JSON.stringify(params).includes(name)) ||
      prefixes.some((prefix) => id.startsWith(prefix)),
  );
}

function takeOut(draft, member) {
  for (const { id } of noticesAbout(draft.data, member)) draft.remove("notifications", id);
  for (const collection of COLLECTIONS) {
    // Also what they deleted lately, whose content is still kept for Undo.
    for (const { id, record, deletedAt, writes } of [...draft.tables[collection].values()]) {
      const hasContent = deletedAt === undefined || writes;
      if (hasContent && record.memberId === member.id) draft.remove(collection, id);
    }
  }
  draft.remove("members", member.id);
  draft.remove("settings", member.id);
  // They know the old codes.
  draft.put("family", draft.data.family.id, newCodes(draft.now));
}

/** Each keeps the name that they last went by, for the next family. */
async function seeOff({ sockets, store }, members) {
  for (const { userId } of members) sockets.disconnectUser(userId);
  await Promise.all(
    members.map((member) => store.setDisplayName(member.userId, member.displayName)),
  );
  await store.scrub();
}

/** A parent removes someone else, which also signs that person out everywhere. */
export async function removeMember(context, { familyId, parentId, memberId }) {
  const gone = await context.families.write(familyId, (draft) => {
    actingMember(draft, parentId);
    const member = draft.get("members", memberId);
    if (!member) throw refusal("notFound");
    if (member === founderOf(draft.data.members)) throw refusal("founderStays");
    takeOut(draft, member);
    return member;
  });
  await endSessions(context, gone.userId);
  await seeOff(context, [gone]);
}

/** A family cannot go on without a parent, so the last one has to ask for it to be erased. */
export async function leaveFamily(context, { familyId, userId }, { eraseIfLast }) {
  const gone = await context.families.write(familyId, (draft) => {
    const { members } = draft.data;
    const member = members.find((candidate) => candidate.userId === userId);
    if (!member) throw refusal("noFamily");
    if (parentsOf(members).some((parent) => parent !== member)) {
      takeOut(draft, member);
      return [member];
    }
    if (!eraseIfLast) throw refusal("lastParent");
    draft.erase();
    return members;
  });
  await seeOff(context, gone);
}
