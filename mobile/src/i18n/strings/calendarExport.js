export default {
  en: {
    title: "Export calendar",
    offer: "Take every class and ride to Google, Apple or Outlook Calendar as an .ics file.",
    action: "Export .ics",
    share: "Send the file instead",
    contents: {
      title: "Every child's schedule",
      text: "Classes and rides with their repeats and changed days, and the school days known so far, in Korean time.",
    },
    copy: {
      title: "A copy as of now",
      text: "Later changes do not follow. Import into a calendar of its own, which you can empty before importing again.",
    },
    howTo: {
      title: "How to import it",
      text: "Open the file with your calendar app, or choose Import in the calendar's settings on a computer.",
    },
  },
  ko: {
    title: "캘린더 내보내기",
    offer: "수업과 라이드를 .ics 파일로 만들어 구글, 애플, 아웃룩 캘린더로 옮길 수 있어요.",
    action: ".ics 내보내기",
    share: "파일로 보내기",
    contents: {
      title: "모든 아이의 일정",
      text: "반복 일정과 바뀐 날을 포함한 수업과 라이드, 지금까지 확인된 등교일이 한국 시간으로 담겨요.",
    },
    copy: {
      title: "지금 시점의 사본",
      text: "나중에 바꾼 내용은 반영되지 않아요. 전용 캘린더를 만들어 가져오면, 비운 뒤 다시 가져오기 쉬워요.",
    },
    howTo: {
      title: "가져오는 방법",
      text: "파일을 캘린더 앱으로 열거나, 컴퓨터의 캘린더 설정에서 ‘가져오기’를 골라 주세요.",
    },
  },
};
