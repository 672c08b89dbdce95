export default {
  en: {
    title: "Exams",
    add: "Add an exam",
    edit: "Edit exam",
    name: "Title",
    example: "Midterm",
    reminders: "Both parents are reminded 7 days and 1 day before.",
    deleted: "Exam deleted",
    empty: {
      title: "No exams yet",
      message: "Add one to count down the days.",
      action: "Add your first exam",
    },
  },
  ko: {
    title: "시험",
    add: "시험 추가",
    edit: "시험 수정",
    name: "시험 이름",
    example: "중간고사",
    reminders: "7일 전과 하루 전에 부모님 모두에게 알려 드려요.",
    deleted: "시험을 삭제했어요",
    empty: {
      title: "등록된 시험이 없어요",
      message: "시험을 추가하면 남은 날을 세어 드려요.",
      action: "첫 시험 추가하기",
    },
  },
};
