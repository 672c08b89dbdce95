import { actingMember } from "../family/members.service.js";

/** A member's notices, newest first. */
export function inboxOf({ notifications }, memberId) {
  return notifications
    .filter((notice) => notice.memberId === memberId)
    .reverse()
    .sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt));
}

/** Returns how many were unread. */
export function markAllRead({ families }, familyId, memberId) {
  return families.write(familyId, (draft) => {
    actingMember(draft, memberId);
    const unread = inboxOf(draft.data, memberId).filter((notice) => !notice.read);
    for (const { id } of unread) draft.put("notifications", id, { read: true });
    return unread.length;
  });
}

/** For a notice whose cause is gone: it stays in the inbox, but is no longer news. */
export function withdrawNotice(draft, id) {
  if (draft.get("notifications", id))
    draft.put("notifications", id, { read: true, withdrawn: true });
}
