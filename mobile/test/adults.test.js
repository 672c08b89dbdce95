import { renderApp, TODAY } from "./support/renderApp";

import { act, fireEvent, screen, within } from "expo-router/testing-library";
import { press, stored, type } from "./support/forms";

const record = (collection, id, fields) => ({ collection, id, fields });
const weekly = (id, childId, span, fields) => {
  const [start, end] = span.split("-");
  const usual = { kind: "academy", title: id, weekdays: [3, 4, 5] };
  return record("events", id, { ...usual, childId, start, end, ...fields });
};
const ride = (id, childId, span, driverMemberId) =>
  weekly(id, childId, span, { kind: "ride", driverMemberId });

const CHILDREN = [
  record("children", "ann", { name: "Ann", color: "#2563EB" }),
  record("children", "ben", { name: "Ben", color: "#047857" }),
];
const RIDES = [
  ride("piano", "ann", "16:00-16:30", "mom"),
  ride("swim", "ben", "16:10-16:40", "dad"),
];
const TRIP = record("busyTimes", "trip", {
  memberId: "dad",
  title: "Busan",
  from: TODAY,
  to: "2027-03-12",
});

const open = (url, records, options) =>
  renderApp(url, { sample: false, plus: true, records: [...CHILDREN, ...records], ...options });
const turnOn = (label) =>
  act(async () => fireEvent(screen.getByLabelText(label), "valueChange", true));
const driversStored = () =>
  stored().exceptions.flatMap(({ id, driverMemberId }) =>
    driverMemberId ? `${id} ${driverMemberId}` : [],
  );

test("dates away lead to Sort it out, which a guardian completes and one Undo takes back", async () => {
  const view = await open("/busy", RIDES);
  await press("아빠: Dates away");
  await press("Thursday 11 March");
  await press("Friday 12 March");
  await press("Save");
  expect(view.getPathname()).toBe("/sort-out");
  expect(screen.getByText("Rides that nobody can take: 2")).toBeOnTheScreen();

  await press("할머니");
  expect(screen.getByText("Every ride has someone")).toBeOnTheScreen();
  await press("Apply changes (2)");
  expect(driversStored()).toEqual(["swim:2027-03-11 grandma", "swim:2027-03-12 grandma"]);
  await press("Undo");
  expect(driversStored()).toEqual([]);
  expect(stored().busyTimes).toHaveLength(1);
});

test("a line offers nobody who is busy, and a whole day goes to one member", async () => {
  await open(`/sort-out?from=${TODAY}&to=2027-03-11`, [...RIDES, TRIP]);
  await act(async () => fireEvent.press(screen.getByTestId(`line-${TODAY}-swim`)));
  expect(screen.queryByRole("button", { name: "아빠" })).toBeNull();
  await press("엄마");
  expect(within(screen.getByTestId(`line-${TODAY}-swim`)).getByText(/pinned/)).toBeOnTheScreen();
  expect(within(screen.getByTestId(`line-${TODAY}-piano`)).getByText("Nobody")).toBeOnTheScreen();

  await press("Thu 11 Mar: Give the day to…");
  await act(async () => fireEvent.press(screen.getAllByRole("button", { name: "할머니" }).at(-1)));
  expect(screen.getByText("Given to 할머니")).toBeOnTheScreen();
  await press(/^Apply changes/);
  expect(driversStored()).toEqual([
    `piano:${TODAY} none`,
    `swim:${TODAY} mom`,
    "swim:2027-03-11 grandma",
  ]);
});

test("hours that end first are refused at the field, unless they end the next day", async () => {
  await open("/busy/add?memberId=mom&kind=weekly", []);
  await type("Start", "22:00");
  await type("End", "06:00");
  await press("Save");
  expect(screen.getByText("The end must be after the start.")).toBeOnTheScreen();
  expect(stored().busyTimes).toEqual([]);

  await turnOn("Ends the next day");
  await press("Save");
  expect(stored().busyTimes).toMatchObject([
    { memberId: "mom", weekdays: [1, 2, 3, 4, 5], start: "22:00", end: "23:59" },
    { memberId: "mom", weekdays: [2, 3, 4, 5, 6], start: "00:00", end: "06:00" },
  ]);
});

test("someone outside the family and dates out of order are refused at their fields", async () => {
  await open("/busy/add?memberId=stranger", []);
  await type("First day", "2027-03-12");
  await type("Last day", "2027-03-11");
  await press("Save");
  expect(screen.getByText("Choose one of the options.")).toBeOnTheScreen();
  expect(screen.getByText("The last day cannot be before the first.")).toBeOnTheScreen();
  expect(stored().busyTimes).toEqual([]);
});

test("one date of a busy time is freed in its form", async () => {
  await open("/busy/trip", [...RIDES, TRIP]);
  await press("Fri 12 Mar");
  await press("Save");
  expect(stored().busyTimes).toMatchObject([{ title: "Busan", freeDates: ["2027-03-12"] }]);
});

test("a busy ride's warning can free that date", async () => {
  await open(`/overlap?date=${TODAY}`, [...RIDES, TRIP]);
  expect(screen.getByText("아빠 is busy during the 16:10 ride")).toBeOnTheScreen();
  await press("아빠 is free after all: This day");
  expect(stored().busyTimes[0].freeDates).toEqual([TODAY]);
});

test("a guardian reads busy times, and can change none", async () => {
  await open("/busy", [TRIP], { as: "grandma" });
  expect(screen.getByText(/Wed 10 Mar – Fri 12 Mar/)).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /Dates away|Busan/ })).toBeNull();
});

test.each(["/busy/trip", "/sort-out"])("a guardian cannot open %s", async (url) => {
  expect((await open(url, [TRIP], { as: "grandma" })).getPathname()).toBe("/");
});

test("a day that is too large says so, and the later days come next", async () => {
  const crowd = Array.from({ length: 61 }, (_, index) =>
    weekly(`car${index}`, "ann", "18:00-18:20", { kind: "ride", weekdays: [3] }),
  );
  await open(`/sort-out?from=${TODAY}&to=2027-03-12`, [...RIDES, ...crowd, TRIP]);
  expect(screen.getByText(/^Too much to work out: over 60 cars/)).toBeOnTheScreen();
  expect(screen.queryByTestId("sort-out-verdict")).toBeNull();
  await press("Next days");
  expect(screen.getByText("Rides that nobody can take: 2")).toBeOnTheScreen();
});
