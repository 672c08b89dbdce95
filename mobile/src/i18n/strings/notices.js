export default {
  en: {
    channel: "Family notices",
    silentChannel: "Copies of ntfy alerts",
    view: "View",
    off: "Notifications are off",
    offHint: "Arrivals and briefings will show only inside the app.",
    allow: "Turn on notifications",
    exact: {
      title: "Briefings on the minute",
      message: "Without “Alarms & reminders”, Android can show them up to an hour late.",
      allow: "Allow",
      later: "Not now",
    },
    syncedAt: "Last synced {{when}}",
  },
  ko: {
    channel: "가족 알림",
    silentChannel: "ntfy로도 보낸 알림",
    view: "보기",
    off: "알림이 꺼져 있어요",
    offHint: "도착 알림과 브리핑을 앱 안에서만 볼 수 있어요.",
    allow: "알림 켜기",
    exact: {
      title: "브리핑을 제시간에 받기",
      message: "‘알람 및 리마인더’를 허용하지 않으면 알림이 한 시간까지 늦을 수 있어요.",
      allow: "허용하기",
      later: "나중에",
    },
    syncedAt: "{{when}} 동기화 기준",
  },
};
