import {
  child,
  chips,
  choose,
  dayOf,
  go,
  march,
  openWeek,
  record,
  SCHOOL,
  toggle,
  weekly,
} from "./support/week";

import { screen } from "expo-router/testing-library";
import { field, press, stored, type } from "./support/forms";

async function fillClass(records = [], options) {
  await openWeek("/event/add?childId=ann&start=16:00", records, options);
  await type("Academy name", "Swim");
  await type("End", "5");
}

test("a new academy, its class and both rides are one save", async () => {
  await fillClass();
  expect(field("Start").props.value).toBe("16:00");
  await choose("Repeat", "Every other week");
  await choose("Getting there", "Shuttle");
  await choose("Getting back", "아빠 drives");
  await type("Minutes to get back", "30");
  await press("Save");
  expect(stored().academies).toMatchObject([{ name: "Swim" }]);
  const day = ["To Swim 15:40-16:00 shuttle", "Swim 16:00-17:00", "From Swim 17:00-17:30 dad"];
  expect([10, 17, 24].map(march).map(dayOf)).toEqual([day, [], day]);
});

test("a name that the family already has is that academy", async () => {
  await fillClass([record("academies", "pool", { name: "Swim" })]);
  await press("Save");
  expect(stored().academies).toHaveLength(1);
  expect(stored().events).toMatchObject([{ academyId: "pool", title: "Swim" }]);
});

test("times and the way home may differ by weekday", async () => {
  await fillClass();
  await press("Mon, Wed, Fri");
  await toggle("Times differ by weekday");
  await type("Friday Start", "3");
  await type("Friday End", "2");
  await choose("Getting back", "엄마 drives");
  await toggle("Getting back differs by weekday");
  await choose("Getting back · Wednesday", "아빠 drives");
  await choose("Getting back · Friday", "Walk");
  await press("Save");
  expect(screen.getByText("The end must be after the start.")).toBeTruthy();
  await type("Friday End", "4");
  await press("Save");
  expect([15, 17, 19].map(march).map(dayOf)).toEqual([
    ["Swim 16:00-17:00", "From Swim 17:00-17:20 mom"],
    ["Swim 16:00-17:00", "From Swim 17:00-17:20 dad"],
    ["Swim 15:00-16:00", "From Swim 16:00-16:20 walk"],
  ]);
});

test("the form warns of a missing pickup, a missing driver and a busy one", async () => {
  const work = { memberId: "dad", weekdays: [3], start: "09:00", end: "18:00" };
  await fillClass([child("ann", "Ann", { needsPickup: true }), record("busyTimes", "work", work)]);
  const warning = () => screen.queryByTestId("draft-overlap");
  expect(warning()).toHaveTextContent(/Nobody fetches Ann at 17:00/);
  await choose("Getting back", "Car, no driver yet");
  expect(warning()).toHaveTextContent(/Nobody is driving Ann at 17:00/);
  await choose("Getting back", "아빠 drives (busy)");
  expect(warning()).toHaveTextContent(/아빠 is busy during the 17:00 ride/);
  await choose("Getting back", "엄마 drives");
  expect(warning()).toBeNull();
  await type("End", "18:00");
  expect(chips("Getting back").getByRole("button", { name: "아빠 drives" })).toBeTruthy();
});

test("care starts at each day's dismissal", async () => {
  const pupil = child("ann", "Ann", { ...SCHOOL, dismissalByWeekday: { 3: "12:50", 4: "13:40" } });
  await openWeek("/event/add?childId=ann", [pupil]);
  await choose("Kind", "School");
  await type("Title", "Care");
  await press("Mon–Fri");
  await toggle("Starts when school ends");
  await type("End", "5");
  await press("Save");
  expect([17, 18].map(march).map(dayOf)).toEqual([["Care 12:50-17:00"], ["Care 13:40-17:00"]]);
});

test("a vacation course added inside a break is on", async () => {
  const vacation = record("breaks", "spring", { from: march(8), to: march(19) });
  await fillClass([vacation, weekly("piano", "ann", "18:00-19:00")]);
  await press("Save");
  expect(dayOf(march(17))).toEqual(["Swim 16:00-17:00"]);
});

test("dates need no year: the first day may have passed, and the last is still to come", async () => {
  await fillClass();
  await type("First day", "0302");
  await type("Last day (optional)", "2/28");
  expect(screen.getByText("Mon 28 Feb 2028")).toBeTruthy();
  await press("Save");
  expect(stored().events).toMatchObject([{ startsOn: march(2), endsOn: "2028-02-28" }]);
});

test("a course added on a day of a coming break starts then, and is on", async () => {
  const vacation = record("breaks", "spring", { from: march(15), to: march(26) });
  await openWeek(`/event/add?childId=ann&date=${march(15)}&start=10:00&end=11:00`, [vacation]);
  await type("Academy name", "Swim");
  await press("Mon–Fri");
  await press("Save");
  expect([12, 15, 26].map((day) => dayOf(march(day)).length)).toEqual([0, 1, 1]);
});

test("after one child's appointment, the next form is a weekly class for whoever is tapped", async () => {
  await openWeek("/event/add?childId=ann&start=15:00&end=15:30", []);
  await choose("Kind", "Other");
  await choose("Repeat", "One day");
  await type("Title", "Dentist");
  await press("Save");
  await go("/event/add?start=16:00&end=17:00");
  await choose("Child", "Ben");
  await type("Academy name", "Swim");
  await press("Save");
  const classes = stored().events.filter(({ title }) => title === "Swim");
  expect(classes).toMatchObject([{ childId: "ben", weekdays: [3] }]);
});
