import { randomInt, randomUUID } from "node:crypto";
import { DEFAULT_SETTINGS, isPlusActive, LIMITS } from "#core";
import { refusal } from "../../utils/ApiError.js";
import { checkAccess, endSessions } from "../auth/sessions.service.js";

// No 0, O, 1, I or L, which are misread when a code is copied by hand.
const CODE_LETTERS = "23456789ABCDEFGHJKMNPQRSTUVWXYZ";
const CODE_LENGTH = 8;

export const CODE_FIELDS = { parent: "inviteCode", guardian: "guardianInviteCode" };

const newCode = () =>
  Array.from({ length: CODE_LENGTH }, () => CODE_LETTERS[randomInt(CODE_LETTERS.length)]).join("");
const newCodes = () => ({ inviteCode: newCode(), guardianInviteCode: newCode() });
const parentsOf = (members) => members.filter((member) => member.role === "parent");

/** The member as the transaction finds them: they may have been removed since the request began. */
export function actingMember(draft, memberId) {
  const member = draft.get("members", memberId);
  checkAccess(member, draft.data.family, draft.now);
  return member;
}

export function checkSeat({ family, members }, role, nowMs) {
  if (role === "parent" && parentsOf(members).length >= LIMITS.parents) {
    throw refusal("parentSeatsFull");
  }
  if (role === "guardian" && !isPlusActive(family, nowMs)) throw refusal("guardianNeedsPlan");
}

function addMember(draft, user, role) {
  const member = draft.put("members", randomUUID(), {
    userId: user.id,
    displayName: user.displayName,
    role,
    joinedAt: new Date(draft.now).toISOString(),
    unseenRideIds: [],
  });
  draft.put("settings", member.id, DEFAULT_SETTINGS);
  return { family: draft.data.family, member };
}

export function createFamily({ families }, user, name) {
  const familyId = randomUUID();

  function found(draft) {
    draft.put("family", familyId, {
      name,
      ...newCodes(),
      plan: "free",
      planExpiresAt: null,
      scansUsed: 0,
      createdAt: new Date(draft.now).toISOString(),
    });
    return addMember(draft, user, "parent");
  }

  return families.write(familyId, found, { isNew: true });
}

export async function joinFamily({ families, store }, user, inviteCode) {
  const unknownCode = refusal("unknownInviteCode", "inviteCode");
  const familyId = await store.findFamilyIdByCode(inviteCode);
  if (!familyId) throw unknownCode;

  return families.write(familyId, (draft) => {
    const { family, members } = draft.data;
    const role = Object.keys(CODE_FIELDS).find((key) => family[CODE_FIELDS[key]] === inviteCode);
    if (!role) throw unknownCode;
    if (members.some((member) => member.userId === user.id)) throw refusal("alreadyInFamily");
    checkSeat(draft.data, role, draft.now);
    return addMember(draft, user, role);
  });
}

function takeOut(draft, memberId) {
  draft.remove("members", memberId);
  draft.remove("settings", memberId);
  for (const notice of draft.data.notifications) {
    if (notice.memberId === memberId) draft.remove("notifications", notice.id);
  }
  // They know the old codes.
  draft.put("family", draft.data.family.id, newCodes());
}

/** A parent removes someone else, which also signs that person out everywhere. */
export async function removeMember(context, { familyId, parentId, memberId }) {
  const { userId } = await context.families.write(familyId, (draft) => {
    actingMember(draft, parentId);
    const member = draft.get("members", memberId);
    if (!member) throw refusal("notFound");
    takeOut(draft, memberId);
    return member;
  });
  await endSessions(context, userId);
}

/** A family cannot go on without a parent, so the last one has to ask for it to be erased. */
export async function leaveFamily({ families, sockets }, { familyId, userId }, { eraseIfLast }) {
  const gone = await families.write(familyId, (draft) => {
    const { members } = draft.data;
    const member = members.find((candidate) => candidate.userId === userId);
    if (!member) throw refusal("noFamily");
    if (parentsOf(members).some((parent) => parent !== member)) {
      takeOut(draft, member.id);
      return [member];
    }
    if (!eraseIfLast) throw refusal("lastParent");
    draft.erase();
    return members;
  });
  for (const member of gone) sockets.disconnectUser(member.userId);
}
