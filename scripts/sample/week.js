// The sample family's usual week. Every name is made up; the pins are around Mok-dong, Seoul.
const MON_WED_FRI = [1, 3, 5];
const TUE_THU = [2, 4];
const WEEKDAYS = [1, 2, 3, 4, 5];
const SATURDAY = [6];

export const CHILDREN = [
  { id: "minjun", name: "김민준", schoolCode: "9900003", grade: 1, classNo: 4 },
  { id: "seoyeon", name: "김서연", schoolCode: "9900001", grade: 4, classNo: 2 },
  { id: "hajun", name: "김하준", schoolCode: "9900001", grade: 1, classNo: 3 },
];

export const ACADEMIES = [
  ["piano", "소리샘 피아노", 160_000, 5, 37.5301, 126.8712],
  ["taekwondo", "용호 태권도", 150_000, 10, 37.5262, 126.8649],
  ["english", "햇살 영어", 280_000, 12, 37.5348, 126.8761],
  ["math", "생각나무 수학", 350_000, 15, 37.5249, 126.8752],
  ["reading", "리딩트리 어학원", 320_000, 20, 37.5379, 126.8823],
  ["art", "꿈그린 미술", 110_000, 25, 37.5325, 126.8668],
  ["swim", "돌고래 수영장", 180_000, 25, 37.5296, 126.8809],
  ["science", "호기심 과학교실", 130_000, 28, 37.5213, 126.8701],
].map(([id, name, monthlyFee, dueDay, lat, lng]) => ({ id, name, monthlyFee, dueDay, lat, lng }));

// Mom has two pickups at once on every weekday but Tuesday.
export const classesDrivenBy = ({ mom, dad }) => [
  {
    id: "piano",
    childId: "seoyeon",
    title: "피아노",
    weekdays: MON_WED_FRI,
    hours: ["15:30", "16:30"],
    dropOff: { driverMemberId: mom },
    pickup: { driverMemberId: mom },
  },
  {
    id: "english",
    childId: "seoyeon",
    title: "영어",
    weekdays: TUE_THU,
    hours: ["15:10", "16:30"],
    dropOff: { mode: "shuttle" },
    pickup: { driverMemberId: mom, driversByWeekday: { 2: dad } },
  },
  { id: "art", childId: "seoyeon", title: "미술", weekdays: [3], hours: ["18:00", "19:00"] },
  {
    id: "care",
    childId: "hajun",
    kind: "other",
    academyId: null,
    title: "돌봄교실",
    weekdays: WEEKDAYS,
    hours: ["13:50", "15:20"],
  },
  {
    id: "taekwondo",
    childId: "hajun",
    title: "태권도",
    weekdays: WEEKDAYS,
    hours: ["15:40", "16:40"],
    dropOff: { mode: "shuttle" },
    pickup: { driverMemberId: mom },
  },
  {
    id: "math",
    childId: "minjun",
    title: "수학",
    weekdays: MON_WED_FRI,
    hours: ["18:00", "20:00"],
    pickup: { driverMemberId: dad, travelMinutes: 15 },
  },
  {
    id: "reading",
    childId: "minjun",
    title: "영어 독해",
    weekdays: TUE_THU,
    hours: ["18:30", "20:30"],
    dropOff: { mode: "shuttle" },
    pickup: { driverMemberId: dad, travelMinutes: 20 },
  },
  {
    id: "science",
    childId: "minjun",
    title: "과학 실험",
    weekdays: SATURDAY,
    hours: ["14:00", "16:00"],
    dropOff: { driverMemberId: mom },
  },
  ...["seoyeon", "hajun"].map((childId) => ({
    id: `swim-${childId}`,
    academyId: "swim",
    childId,
    title: "수영",
    weekdays: SATURDAY,
    hours: ["10:00", "11:00"],
    dropOff: { driverMemberId: dad, tripId: "swim-there" },
    pickup: { driverMemberId: dad, tripId: "swim-back" },
  })),
];
