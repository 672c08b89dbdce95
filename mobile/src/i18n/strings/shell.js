export default {
  en: {
    tabs: {
      index: "Today",
      calendar: "Calendar",
      makeups: "Make-ups",
      tuition: "Tuition",
      more: "More",
    },
    newVersion: "A new version is ready.",
    reload: "Reload",
    crash: { title: "Something went wrong", message: "What you saved is still on this phone." },
  },
  ko: {
    tabs: { index: "오늘", calendar: "달력", makeups: "보강", tuition: "학원비", more: "더보기" },
    newVersion: "새 버전이 준비됐어요.",
    reload: "새로 고침",
    crash: { title: "문제가 생겼어요", message: "저장한 내용은 휴대폰에 그대로 있어요." },
  },
};
