export default {
  en: {
    title: "Inbox",
    unread: "{{unread}} unread",
    markAllRead: "Mark all read",
    new: "New",
    withdrawn: "No longer applies",
    empty: "Nothing here yet",
    emptyMessage: "Briefings, overlaps, arrivals and reminders collect here.",
  },
  ko: {
    title: "알림함",
    unread: "안 읽은 알림 {{unread}}개",
    markAllRead: "모두 읽음",
    new: "새 알림",
    withdrawn: "지금은 해당 없음",
    empty: "아직 알림이 없어요",
    emptyMessage: "아침 브리핑, 일정 겹침, 도착 알림이 여기에 모여요.",
  },
};
