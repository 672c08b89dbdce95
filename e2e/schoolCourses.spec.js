// Schools whose timetable is not one class's alone, against a stand-in for the school service.
import {
  lessonRows,
  schoolRow,
  startSchoolService,
} from "../backend/test/support/schoolService.js";
import { test as base, expect } from "./support/fixtures.js";
import { button, choose, shown, textbox } from "./support/today.js";

const THURSDAY = "20270311";

const test = base.extend({
  tables: [{}, { option: true }],
  serverEnv: async ({ tables }, use) => {
    let stop;
    const service = await startSchoolService({ after: (close) => (stop = close) }, tables);
    await use(service.env);
    stop();
  },
});

async function addPupil(page) {
  await page.goto("/child/add");
  await textbox(page, "Name").fill("Ann");
  await textbox(page, "School").fill("지어낸");
  await button(page, /지어낸학교/).click();
  await choose(page, "Grade", "Grade 2");
  await textbox(page, "Class").fill("3");
  await button(page, "Save").click();
}

async function schoolOnThursday(page) {
  await page.goto("/?date=2027-03-11");
  return button(shown(page, "day-list"), /^School/);
}

const schoolOf = (kind) => [schoolRow({ SCHUL_NM: "지어낸학교", SCHUL_KND_SC_NM: kind })];

test.describe("a high school", () => {
  const rows = [
    ...lessonRows(THURSDAY, ["국어", "수학", "영어"], { CLASS_NM: "3" }),
    ...lessonRows(THURSDAY, Array(7).fill("물리"), { CLASS_NM: null }).slice(3),
  ];
  const hisTimetable = ({ CLASS_NM }) =>
    rows.filter((row) => !CLASS_NM || row.CLASS_NM === CLASS_NM);
  test.use({ tables: { schoolInfo: schoolOf("고등학교"), hisTimetable } });

  test("ends after the electives", async ({ mom }) => {
    await addPupil(mom);
    await expect(await schoolOnThursday(mom)).toContainText(/선택 과목.*16:20/);
  });
});

test.describe("a special school", () => {
  const [elementary, middle] = ["초등학교", "중학교"].map((name) => ({ SCHUL_CRSE_SC_NM: name }));
  const closure = { EVENT_NM: "재량휴업일", SBTR_DD_SC_NM: "휴업일", TW_GRADE_EVENT_YN: "Y" };
  test.use({
    tables: {
      schoolInfo: schoolOf("특수학교"),
      spsTimetable: [
        ...lessonRows(THURSDAY, ["수학"], elementary),
        ...lessonRows(THURSDAY, Array(6).fill("국어"), middle),
      ],
      SchoolSchedule: [{ AA_YMD: THURSDAY, ...closure, ...elementary }],
    },
  });

  test("asks for the child's course, and follows its bell and its days off", async ({ mom }) => {
    await addPupil(mom);
    await mom.goto("/child");
    await button(mom, /Choose a department/).click();
    await choose(mom, "Department or course", "중학교");
    await button(mom, "Save").click();
    await expect(await schoolOnThursday(mom)).toContainText(/국어.*09:00\s*–15:00/);
  });
});
