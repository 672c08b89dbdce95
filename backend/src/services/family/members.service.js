// Starting a family, and being let into one.
import { randomUUID } from "node:crypto";
import { DEFAULT_SETTINGS, isPlusActive, LIMITS } from "#core";
import { refusal } from "../../utils/ApiError.js";
import { checkAccess } from "../auth/sessions.service.js";
import { CODE_FIELDS, fullTerm, newCodes, replaceLapsedCodes, roleOfCode } from "./invites.js";

export const parentsOf = (members) => members.filter((member) => member.role === "parent");

/** The member as the transaction finds them: they may have been removed since the request began. */
export function actingMember(draft, memberId) {
  const member = draft.get("members", memberId);
  checkAccess(member, draft.data.family, draft.now);
  return member;
}

function checkSeat({ family, members }, role, nowMs) {
  const taken = members.filter((member) => member.role === role).length;
  if (role === "parent") {
    if (taken >= LIMITS.parents) throw refusal("parentSeatsFull");
  } else {
    if (!isPlusActive(family, nowMs)) throw refusal("guardianNeedsPlan");
    if (taken >= LIMITS.guardians) throw refusal("guardianSeatsFull");
  }
}

function addMember(draft, user, role) {
  const { members } = draft.data;
  // The order of joining says who the founder is, so it must hold whatever the clock reads.
  const at = Math.max(draft.now, ...members.map(({ joinedAt }) => Date.parse(joinedAt) + 1));
  const member = draft.put("members", randomUUID(), {
    userId: user.id,
    displayName: user.displayName,
    role,
    joinedAt: new Date(at).toISOString(),
    unseenRideIds: [],
  });
  draft.put("settings", member.id, DEFAULT_SETTINGS);
  for (const { id: memberId } of parentsOf(members)) {
    draft.notify({ memberId, type: "joined", params: { who: member.displayName, role } });
  }
  return { family: draft.data.family, member };
}

/** With SIGN_UP=invite, there is no way in but a code once the server has a family. */
export async function checkSignUpOpen({ config, store }, field) {
  if (config.signUp === "invite" && (await store.hasFamilies())) {
    throw refusal("inviteRequired", field);
  }
}

export function createFamily({ families }, user, name) {
  const familyId = randomUUID();

  function found(draft) {
    draft.put("family", familyId, {
      name,
      ...newCodes(draft.now),
      plan: "free",
      planExpiresAt: null,
      scansUsed: 0,
      createdAt: new Date(draft.now).toISOString(),
    });
    return addMember(draft, user, "parent");
  }

  return families.write(familyId, found, { isNew: true });
}

/** Runs `edit(draft, role)` on the family whose code this is. */
async function withInvite({ families, store }, inviteCode, edit) {
  const unknownCode = refusal("unknownInviteCode", "inviteCode");
  const familyId = await store.findFamilyIdByCode(inviteCode);
  if (!familyId) throw unknownCode;

  return families.write(familyId, (draft) => {
    const role = roleOfCode(draft.data.family, inviteCode, draft.now);
    if (!role) throw unknownCode;
    return edit(draft, role);
  });
}

/** Refuses unless the code would admit someone now. */
export const checkInvite = (context, inviteCode) =>
  withInvite(context, inviteCode, (draft, role) => checkSeat(draft.data, role, draft.now));

export const joinFamily = (context, user, inviteCode) =>
  withInvite(context, inviteCode, (draft, role) => {
    const isIn = draft.data.members.some((member) => member.userId === user.id);
    if (isIn) throw refusal("alreadyInFamily");
    checkSeat(draft.data, role, draft.now);
    return addMember(draft, user, role);
  });

/** A code that is about to be handed out gets a full term, however old it is. */
export const invite = ({ families }, familyId, memberId, role) =>
  families.write(familyId, (draft) => {
    actingMember(draft, memberId);
    checkSeat(draft.data, role, draft.now);
    replaceLapsedCodes(draft);
    const family = draft.put("family", familyId, fullTerm(draft.now));
    return { role, inviteCode: family[CODE_FIELDS[role]], expiresAt: family.invitesExpireAt };
  });
