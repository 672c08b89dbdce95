// Who founded a family, and how long its invite codes hold.
import { DAY_MS } from "../time/dates.js";

export const INVITE_LIFE_MS = 7 * DAY_MS;

export const byJoining = (a, b) => Date.parse(a.joinedAt) - Date.parse(b.joinedAt);

/** The parent who has been there longest, whom no one else can remove. */
export const founderOf = (members) =>
  members.filter(({ role }) => role === "parent").sort(byJoining)[0];

/** Codes with no date of their own count from the family's start. */
export const invitesExpireAt = ({ invitesExpireAt: stored, createdAt }) =>
  stored ? Date.parse(stored) : Date.parse(createdAt) + INVITE_LIFE_MS;

/** When a plan year bought now ends. Renewing early loses none of the time that was left. */
export function planYearEnd({ planExpiresAt }, nowMs) {
  const end = new Date(Math.max(nowMs, Date.parse(planExpiresAt) || 0));
  return end.setUTCFullYear(end.getUTCFullYear() + 1);
}
