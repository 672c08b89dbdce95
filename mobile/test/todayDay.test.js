import { NOW, renderApp, TODAY } from "./support/renderApp";

import { createPlanner } from "@family-planner/core";
import { act, screen, within } from "@testing-library/react-native";
import { layOutDial } from "@/components/clock/dialLayout";
import { colors } from "@/theme";
import { family, lesson, ride } from "../../core/test/support/families";

const inside = (testId) => within(screen.getByTestId(testId));
const wait = (ms) => act(async () => jest.advanceTimersByTime(ms));

function dialOf(events, size = 360) {
  const data = family({ events });
  return layOutDial({
    size,
    children: data.children,
    day: createPlanner(data).day("2027-03-08"),
    problems: [],
    memberId: "mom",
    words: { item: ({ title }) => title, ride: () => "" },
  });
}

const itemArcs = (dial) => dial.rings.flatMap(({ arcs }) => arcs).filter(({ item }) => item);

test("rides look different by who goes along, and the busiest child gets the outer ring", () => {
  const dial = dialOf([
    lesson("long", "09:00-15:00"),
    ride("mine", "08:00-08:20", { childId: "cy" }),
    ride("dads", "10:00-10:20", { childId: "cy", driverMemberId: "dad" }),
    ride("bus", "12:00-12:20", { childId: "cy", driverMemberId: null, mode: "shuttle" }),
    ride("open", "14:00-14:20", { childId: "ben", driverMemberId: null }),
  ]);
  expect(dial.rings.map(({ child }) => child.id)).toEqual(["cy", "ben", "ann"]);
  expect(itemArcs(dial).map(({ look }) => look)).toEqual([
    "mine",
    "theirs",
    "unescorted",
    "nobody",
    "academy",
  ]);
});

test.each([360, 290])("an hour's class keeps its whole subject on a clock %i wide", (size) => {
  const piano = (childId) => lesson(childId, "15:30-16:30", { childId, title: "소리샘 피아노" });
  const long = lesson("long", "09:00-13:00", { title: "소리샘 피아노" });
  const labels = itemArcs(dialOf([long, ...["ann", "ben", "cy"].map(piano)], size));
  expect(labels.map(({ label }) => label?.text)).toEqual([
    "소리샘 피아노",
    "피아노",
    "피아노",
    "피아노",
  ]);
});

const record = (collection, id, fields) => ({ collection, id, fields });
const grandmasRide = (fields) =>
  record("events", "home", {
    kind: "ride",
    childId: "minjun",
    title: "하교",
    date: TODAY,
    start: "15:05",
    end: "15:20",
    driverMemberId: "grandma",
    ...fields,
  });

test("an open Today shows a guardian's ride lose its driver when the plan ends", async () => {
  const planExpiresAt = new Date(NOW + 90_000).toISOString();
  const ending = record("family", "family", { name: "민준이네", plan: "plus", planExpiresAt });
  await renderApp("/", { plus: true, records: [ending, grandmasRide()] });
  expect(inside("overlap-banner").queryByText(/Nobody/)).toBeNull();
  await wait(120_000);
  expect(inside("overlap-banner").getByText("Nobody is driving 김민준 at 15:05")).toBeTruthy();
  expect(screen.getByTestId("outline-danger-home")).toBeTruthy();
});

test("a walk that a guardian joins is in their rides, and is not called driving", async () => {
  await renderApp("/", { as: "grandma", plus: true, records: [grandmasRide({ mode: "walk" })] });
  expect(inside("my-ride-home").getByText(/^On foot/)).toBeTruthy();
  expect(inside("item-home").getByText("김민준 · Walk · With 할머니")).toBeTruthy();
});

test("a holiday and a break are named, and the date is red", async () => {
  const fields = { title: "겨울방학", from: "2027-02-01", to: "2027-02-28", childId: "hajun" };
  await renderApp("/?date=2027-02-08", {
    language: "ko",
    records: [record("breaks", "b", fields)],
  });
  expect(inside("day-notes").getByText(/^설날/)).toBeTruthy();
  expect(inside("day-notes").getByText("겨울방학 · 김하준")).toBeTruthy();
  expect(screen.getByText(/^2월 8일/)).toHaveStyle({ color: colors.holiday });
});

test("the calendar names a holiday, and has it and Sundays in red", async () => {
  await renderApp("/calendar", { language: "ko" });
  const dayOf = (name) => within(screen.getByRole("button", { name }));
  expect(dayOf(/^3월 1일 월요일, 삼일절/).getByText("1")).toHaveStyle({ color: colors.holiday });
  expect(dayOf(/^3월 7일/).getByText("7")).toHaveStyle({ color: colors.holiday });
  expect(dayOf(/^3월 8일/).getByText("8")).not.toHaveStyle({ color: colors.holiday });
});

test("a year that the holiday table lacks says so", async () => {
  await renderApp("/?date=2090-05-05");
  expect(inside("day-notes").getByText(/Public holidays of 2090/)).toBeTruthy();
});

test("nobody is asked about school while a timetable may still be on its way", async () => {
  await renderApp("/");
  expect(screen.getByText("Getting 김민준's timetable")).toBeTruthy();
  expect(screen.queryByText(/have school this day|Is school on/)).toBeNull();
  await wait(20_000);
  expect(screen.getByText("Does 김민준 have school this day?")).toBeTruthy();
});
