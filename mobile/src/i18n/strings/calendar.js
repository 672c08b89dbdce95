export default {
  en: {
    title: "Calendar",
    month: { name: "Month", previous: "Previous month", next: "Next month" },
    week: { name: "Week", previous: "Previous week", next: "Next week" },
    add: "Add an event on this day",
    fromSchool: "Meals and school calendar",
    meals: "Meal: {{items}}",
    schoolCalendar: "School calendar: {{items}}",
    fetched: "Fetched {{date}}",
    today: "Today",
  },
  ko: {
    title: "달력",
    month: { name: "월간", previous: "이전 달", next: "다음 달" },
    week: { name: "주간", previous: "이전 주", next: "다음 주" },
    add: "이날에 일정 추가",
    fromSchool: "급식과 학사 일정",
    meals: "급식: {{items}}",
    schoolCalendar: "학사 일정: {{items}}",
    fetched: "{{date}}에 받은 정보",
    today: "오늘",
  },
};
