export default {
  en: {
    channel: "Family notices",
    view: "View",
    off: "Notifications are off",
    offHint: "Arrivals and briefings will show only inside the app.",
    allow: "Turn on notifications",
    syncedAt: "Last synced {{when}}",
  },
  ko: {
    channel: "가족 알림",
    view: "보기",
    off: "알림이 꺼져 있어요",
    offHint: "도착 알림과 브리핑을 앱 안에서만 볼 수 있어요.",
    allow: "알림 켜기",
    syncedAt: "{{when}} 동기화 기준",
  },
};
