// A family's two invite codes. They lapse together, and new ones take their place.
import { randomInt } from "node:crypto";
import { INVITE_LIFE_MS, invitesExpireAt } from "#core";

// No 0, O, 1, I or L, which are misread when a code is copied by hand.
const CODE_LETTERS = "23456789ABCDEFGHJKMNPQRSTUVWXYZ";
const CODE_LENGTH = 8;

export const CODE_FIELDS = { parent: "inviteCode", guardian: "guardianInviteCode" };

const newCode = () =>
  Array.from({ length: CODE_LENGTH }, () => CODE_LETTERS[randomInt(CODE_LETTERS.length)]).join("");

/** The family's field that makes its codes hold for a full term from now. */
export const fullTerm = (nowMs) => ({
  invitesExpireAt: new Date(nowMs + INVITE_LIFE_MS).toISOString(),
});

export const newCodes = (nowMs) => ({
  inviteCode: newCode(),
  guardianInviteCode: newCode(),
  ...fullTerm(nowMs),
});

/** A date far beyond a term was set while the server's clock ran ahead. */
export function haveCodesLapsed(family, nowMs) {
  const left = invitesExpireAt(family) - nowMs;
  return left <= 0 || left > 2 * INVITE_LIFE_MS;
}

/** Gives the family, with codes that hold. */
export function replaceLapsedCodes(draft) {
  const { family } = draft.data;
  if (!haveCodesLapsed(family, draft.now)) return family;
  return draft.put("family", family.id, newCodes(draft.now));
}

/** The role that a code admits to now, if any. */
export function roleOfCode(family, code, nowMs) {
  if (haveCodesLapsed(family, nowMs)) return undefined;
  return Object.keys(CODE_FIELDS).find((role) => family[CODE_FIELDS[role]] === code);
}
