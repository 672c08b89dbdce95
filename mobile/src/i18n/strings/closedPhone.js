export default {
  en: {
    on: "At once, through ntfy",
    off: "They come 15 minutes late or more",
    why: "With this app closed, alerts come 15 minutes late at best, and in a browser not until you open it. On Android, the free ntfy app can bring them at once.",
    iphone: "A closed iPhone still hears late",
    iphoneWhy: "Often not until you open the app. This app does not use Apple's push service.",
    switch: "Also send to ntfy",
    switchHint:
      "Arrivals, done rides and changes to today's rides. This app's own copy is then silent.",
    setUp: "Set it up",
    steps: {
      install:
        "1. Install ntfy from Google Play or F-Droid. Allow its notifications, and exempt it from battery saving.",
      subscribe:
        "2. Subscribe to your topic. Keep it to yourself: anyone who has it can read your alerts.",
      test: "3. Check that a test shows up.",
    },
    open: "Subscribe in ntfy",
    notInstalled: "Install ntfy first.",
    server: "Server",
    topic: "Topic",
    copy: "Copy: {{name}}",
    test: "Send a test",
    testSent: "Sent. ntfy should show it now.",
  },
  ko: {
    on: "ntfy로 바로 받는 중",
    off: "15분 넘게 늦을 수 있어요",
    why: "이 앱이 꺼져 있으면 알림이 15분 넘게 늦고, 브라우저에서는 다시 열어야 보여요. 안드로이드에서는 무료 앱 ntfy로 바로 받을 수 있어요.",
    iphone: "아이폰은 앱이 꺼져 있으면 여전히 늦어요",
    iphoneWhy: "앱을 열어야 보일 때도 많아요. 이 앱은 애플 푸시 서비스를 쓰지 않아요.",
    switch: "ntfy로도 받기",
    switchHint: "도착, 라이드 완료, 오늘 라이드 변경을 보내요. 이 앱의 같은 알림은 소리 없이 와요.",
    setUp: "설정 순서",
    steps: {
      install:
        "1. Play 스토어나 F-Droid에서 ntfy를 설치하고, 알림을 허용한 뒤 배터리 최적화에서 빼 주세요.",
      subscribe:
        "2. 내 주제를 구독해 주세요. 주제를 아는 사람은 누구나 알림을 볼 수 있으니 혼자만 알고 계세요.",
      test: "3. 테스트 알림이 오는지 확인해 주세요.",
    },
    open: "ntfy에서 구독하기",
    notInstalled: "ntfy를 먼저 설치해 주세요.",
    server: "서버",
    topic: "주제",
    copy: "{{name}} 복사",
    test: "테스트 알림 보내기",
    testSent: "보냈어요. ntfy에 알림이 왔는지 확인해 주세요.",
  },
};
