import {
  child,
  chips,
  choose,
  dayOf,
  go,
  itemsOn,
  march,
  openWeek,
  pickup,
  record,
  saveFor,
  SCHOOL,
  toggle,
  weekly,
} from "./support/week";

import { screen } from "expo-router/testing-library";
import { field, otherPhoneSaves, press, stored, type } from "./support/forms";

const piano = (fields) => weekly("piano", "ann", "16:00-17:00", fields);
const edit = (id, day) => `/event/edit?id=${id}&date=${march(day)}`;
const PIANO = "piano 16:00-17:00";
const home = (driver) => `From piano 17:00-17:20 ${driver}`;

describe("weekdays", () => {
  test("a Monday-only pickup moves to Tuesday with its class", async () => {
    const lesson = piano({ weekdays: [1, 3] });
    await openWeek(edit("piano", 10), [
      lesson,
      pickup("home", lesson, "17:00-17:20", { weekdays: [1] }),
    ]);
    await choose("Weekdays", "Monday");
    await choose("Weekdays", "Tuesday");
    await saveFor("From this day");
    expect([8, 15, 16, 17].map(march).map(dayOf)).toEqual([
      [PIANO, home("mom")],
      [],
      [PIANO, home("mom")],
      [PIANO],
    ]);
  });

  test("Dad's Thursday becomes his Monday, and the ride's detail says so", async () => {
    const lesson = piano({ weekdays: [2, 4] });
    const ride = pickup("home", lesson, "17:00-17:20", { driversByWeekday: { 4: "dad" } });
    await openWeek(edit("piano", 11), [lesson, ride]);
    await choose("Weekdays", "Thursday");
    await choose("Weekdays", "Monday");
    await saveFor("From this day");
    expect(dayOf(march(15))).toEqual([PIANO, home("dad")]);
    await go(`/event/home?date=${march(15)}`);
    expect(screen.getByText(/엄마: Tuesday/)).toHaveTextContent(/아빠: Mon/);
  });

  test("a lone ride's weekday takes its own times and driver to the new one", async () => {
    const own = {
      timesByWeekday: { 4: { start: "18:00", end: "18:30" } },
      driversByWeekday: { 4: "dad" },
    };
    const ride = weekly("run", "ann", "17:00-17:20", {
      kind: "ride",
      weekdays: [3, 4],
      driverMemberId: "mom",
      ...own,
    });
    await openWeek(edit("run", 10), [ride]);
    await choose("Weekdays", "Thursday");
    await choose("Weekdays", "Monday");
    await saveFor("From this day");
    expect([15, 17].map(march).map(dayOf)).toEqual([
      ["run 18:00-18:30 dad"],
      ["run 17:00-17:20 mom"],
    ]);
  });

  test("when two weekdays replace two, the parent pairs them", async () => {
    const lesson = piano({ weekdays: [1, 3] });
    const ride = pickup("home", lesson, "17:00-17:20", { driversByWeekday: { 3: "dad" } });
    await openWeek(edit("piano", 10), [lesson, ride]);
    for (const day of ["Monday", "Wednesday", "Tuesday", "Thursday"]) await choose("Weekdays", day);
    await saveFor("From this day");
    await choose("Tuesday replaces", "Wednesday");
    await choose("Thursday replaces", "Monday");
    await press("Apply");
    expect([16, 18].map((day) => dayOf(march(day))[1])).toEqual([home("dad"), home("mom")]);
  });

  test("an edit that drops a ride says so before it is saved", async () => {
    const lesson = piano({ weekdays: [1, 3] });
    await openWeek(edit("piano", 10), [
      lesson,
      pickup("home", lesson, "17:00-17:20", { weekdays: [1] }),
    ]);
    await choose("Weekdays", "Monday");
    await saveFor("From this day");
    expect(screen.getByText("From piano is dropped")).toBeTruthy();
    expect(dayOf(march(15))).toHaveLength(2);
    await press("Save anyway");
    expect(dayOf(march(15))).toEqual([]);
  });

  test("a drop-off added from before a split serves the new weekday too", async () => {
    await openWeek(edit("piano", 17), [piano()]);
    await choose("Weekdays", "Friday");
    await saveFor("From this day");
    await go(`/event/piano?date=${march(10)}`);
    expect(screen.getByText(/From Wed 17 Mar: Every Wed, Fri 16:00–17:00/)).toBeTruthy();
    await press("Add drop-off");
    await press("Save");
    expect(dayOf(march(19))).toEqual(["To piano 15:40-16:00 mom", PIANO]);
  });

  test("a pickup added for the other weekday does not double the first", async () => {
    const lesson = piano({ weekdays: [1, 3] });
    const monday = pickup("home", lesson, "17:00-17:20", { weekdays: [1], driverMemberId: "dad" });
    await openWeek(`/event/piano?date=${march(10)}`, [lesson, monday]);
    await press("Add pickup");
    await press("Save");
    expect([15, 17].map(march).map(dayOf)).toEqual([
      [PIANO, home("dad")],
      [PIANO, home("mom")],
    ]);
  });

  test("after a rename and a new weekday, the rides and the detail are current", async () => {
    const lesson = piano();
    await openWeek(`/event/piano?date=${march(17)}`, [
      lesson,
      pickup("home", lesson, "17:00-17:20"),
    ]);
    await press("Edit");
    await type("Title", "Violin");
    await type("Memo (optional)", "Bring the bow");
    await choose("Weekdays", "Wednesday");
    await choose("Weekdays", "Thursday");
    await saveFor("From this day");
    for (const text of ["Every Thursday 16:00–17:00", "From Violin"])
      expect(screen.getByText(text)).toBeTruthy();
    expect(screen.getAllByText("Bring the bow").length).toBeGreaterThan(0);
  });
});

describe("scopes", () => {
  const ends = (days) => days.map((day) => itemsOn(march(day))[0]?.end);

  test.each([
    ["This day", "17:00 17:30 17:00 17:00"],
    ["Wednesdays from now on", "17:00 17:30 17:00 17:30"],
    ["From this day", "17:00 17:30 17:30 17:30"],
    ["All days", "17:30 17:30 17:30 17:30"],
  ])("%s", async (scope, expected) => {
    await openWeek(edit("piano", 10), [piano({ weekdays: [1, 3] })]);
    await type("End", "530");
    await saveFor(scope);
    expect(ends([3, 10, 15, 17]).join(" ")).toBe(expected);
  });

  test("between two dates, after which the usual returns", async () => {
    await openWeek(edit("piano", 10), [piano()]);
    await type("End", "17:30");
    await saveFor("Between two dates");
    await type("From", march(15));
    await type("Until", march(14));
    await press("Apply");
    expect(screen.getByText("The last day cannot be before the first.")).toBeTruthy();
    await type("Until", march(24));
    await press("Apply");
    expect(ends([10, 17, 24, 31])).toEqual(["17:00", "17:30", "17:30", "17:00"]);
  });

  test("changing only End does not spread a day's own start", async () => {
    const own = record("exceptions", `piano:${march(10)}`, {
      eventId: "piano",
      date: march(10),
      start: "17:00",
      end: "18:00",
    });
    await openWeek(edit("piano", 10), [piano(), own]);
    expect(field("Start").props.value).toBe("17:00");
    await type("End", "18:30");
    await saveFor("From this day");
    expect([10, 17].map(march).map(dayOf)).toEqual([["piano 17:00-18:30"], ["piano 16:00-18:30"]]);
  });

  test("a new End with a last day that has passed leaves past classes alone", async () => {
    await openWeek(edit("piano", 10), [piano()]);
    await type("End", "17:30");
    await type("Last day (optional)", march(5));
    await saveFor("From this day");
    expect([3, 10].map(march).map(dayOf)).toEqual([[PIANO], []]);
  });

  test("one weekday gets its own times, then loses them", async () => {
    await openWeek(edit("piano", 10), [piano({ weekdays: [1, 3] })]);
    await toggle("Times differ by weekday");
    await type("Monday End", "18:00");
    await saveFor("From this day");
    expect(ends([8, 15, 17])).toEqual(["17:00", "18:00", "17:00"]);
    await go(edit("piano", 22));
    expect(field("Wednesday End").props.value).toBe("17:00");
    await toggle("Times differ by weekday");
    await saveFor("From this day");
    expect(ends([15, 17, 22, 24])).toEqual(["18:00", "17:00", "18:00", "18:00"]);
  });

  test("a weekly class becomes fortnightly, and is then shifted", async () => {
    await openWeek(edit("piano", 10), [piano()]);
    await choose("Repeat", "Every other week");
    await saveFor("From this day");
    const held = () => [3, 10, 17, 24, 31].filter((day) => dayOf(march(day)).length > 0);
    expect(held()).toEqual([3, 10, 24]);
    await go(edit("piano", 24));
    await toggle("Shift by one week");
    await saveFor("From this day");
    expect(held()).toEqual([3, 10, 31]);
  });

  test.each([
    ["End", { end: "17:30" }, ["piano 15:00-17:30"], ["piano 16:00-17:30"]],
    ["Friday", { weekdays: [1, 3, 5] }, ["piano 15:00-17:00"], ["piano 16:00-17:00"]],
  ])("the other parent's new %s holds beside my row for Monday", async (_name, theirs, ...days) => {
    await openWeek(edit("piano", 10), [piano({ weekdays: [1, 3] })]);
    await toggle("Times differ by weekday");
    await type("Monday Start", "3");
    await otherPhoneSaves("events", "piano", theirs);
    await saveFor("All days");
    expect([15, 17].map(march).map(dayOf)).toEqual(days);
    expect(stored().events[0].weekdays).toEqual(theirs.weekdays ?? [1, 3]);
  });

  test("my weekdays and child outlast the other parent's save", async () => {
    await openWeek(edit("piano", 10), [piano({ weekdays: [1, 3, 5] })]);
    await choose("Weekdays", "Friday");
    await choose("Child", "Ben");
    await otherPhoneSaves("events", "piano", { memo: "Books" });
    await otherPhoneSaves("events", "piano", { memo: "Scores" });
    await saveFor("All days");
    expect(stored().events).toMatchObject([{ weekdays: [1, 3], childId: "ben", memo: "Scores" }]);
  });

  test("the other parent's new title shows in the open form, and stays", async () => {
    await openWeek(edit("piano", 10), [piano()]);
    await type("End", "17:30");
    await otherPhoneSaves("events", "piano", { title: "Violin", start: "15:30" });
    expect(field("Title").props.value).toBe("Violin");
    await saveFor("All days");
    expect(dayOf(march(17))).toEqual(["Violin 15:30-17:30"]);
  });
});

describe("rides", () => {
  test("the form shows a swapped driver, and choosing the usual one swaps back", async () => {
    await openWeek(`/event/home?date=${march(10)}`, [
      piano(),
      pickup("home", piano(), "17:00-17:20"),
    ]);
    await press("아빠");
    await press("Edit");
    expect(chips("Driver").getByRole("button", { name: "아빠" })).toBeSelected();
    await choose("Driver", "엄마");
    await saveFor("This day");
    expect(dayOf(march(10))).toEqual([PIANO, home("mom")]);
  });

  test("a drop-off that leaves earlier for a day follows its class", async () => {
    const there = pickup("there", piano(), "15:40-16:00", {
      title: "To piano",
      anchor: "start",
      offsetMinutes: -20,
    });
    await openWeek(edit("there", 17), [piano(), there]);
    await type("Start", "15:30");
    await type("End", "15:50");
    await saveFor("This day");
    await go(edit("piano", 17));
    await type("Start", "18:00");
    await type("End", "19:00");
    await saveFor("This day");
    expect(dayOf(march(17))).toEqual(["To piano 17:30-17:50 mom", "piano 18:00-19:00"]);
  });

  test("one car becomes two rides when a class moves, and a swap changes only one", async () => {
    const art = weekly("art", "ben", "16:00-17:00");
    const rides = [piano(), art].map((lesson) =>
      pickup(`${lesson.id}-home`, lesson, "17:00-17:20", { tripId: "car" }),
    );
    await openWeek(edit("art", 10), [piano(), art, ...rides]);
    await type("End", "19:00");
    await saveFor("This day");
    expect(screen.getByText(/no longer shares a car/)).toBeTruthy();
    await press("Save anyway");
    await go(`/event/art-home?date=${march(10)}`);
    await press("아빠");
    expect(dayOf(march(10)).slice(2)).toEqual([home("mom"), "From art 19:00-19:20 dad"]);
  });

  test("siblings' one school pickup follows each one's own dismissal", async () => {
    const pupils = [
      child("ann", "Ann", { ...SCHOOL, dismissalByWeekday: { 3: "13:40", 4: "13:40" } }),
      child("ben", "Ben", { ...SCHOOL, dismissalByWeekday: { 3: "14:30", 4: "13:40" } }),
    ];
    await openWeek(`/event/add?forEventId=school:ben&anchor=end&date=${march(10)}`, pupils);
    await choose("Child", "Ann");
    await press("Save");
    const starts = (day) =>
      itemsOn(march(day))
        .filter(({ kind }) => kind === "ride")
        .map(({ start }) => start);
    expect([starts(10), starts(11)]).toEqual([
      ["13:40", "14:30"],
      ["13:40", "13:40"],
    ]);
  });

  test("a class passes to a sibling with its ride and its absence", async () => {
    const absence = record("absences", `piano:${march(3)}`, {
      eventId: "piano",
      childId: "ann",
      date: march(3),
      status: "pending",
    });
    await openWeek(edit("piano", 10), [piano(), pickup("home", piano(), "17:00-17:20"), absence]);
    await choose("Child", "Ben");
    await saveFor("All days");
    expect([...itemsOn(march(17)), ...stored().absences].map(({ childId }) => childId)).toEqual([
      "ben",
      "ben",
      "ben",
    ]);
  });

  test("a ride that becomes a shuttle has no adult", async () => {
    await openWeek(edit("home", 10), [piano(), pickup("home", piano(), "17:00-17:20")]);
    await choose("How", "Shuttle");
    expect(screen.queryByLabelText("Driver")).toBeNull();
    await saveFor("From this day");
    expect(dayOf(march(17))).toEqual([PIANO, home("shuttle")]);
  });

  test("in Korean, a pickup that becomes a walk is no longer worded as fetching", async () => {
    await openWeek("/event/add?forEventId=piano&anchor=end", [piano()], { language: "ko" });
    await choose("이동 방법", "도보");
    await press("저장");
    expect(dayOf(march(17))).toEqual([PIANO, "piano 오는 길 17:00-17:20 walk"]);
  });

  test("one class moves to another day with its ride and that day's driver", async () => {
    const swap = record("exceptions", `home:${march(17)}`, {
      eventId: "home",
      date: march(17),
      driverMemberId: "dad",
    });
    await openWeek(`/event/piano?date=${march(17)}`, [
      piano(),
      pickup("home", piano(), "17:00-17:20"),
      swap,
    ]);
    await press(/^Move to another day/);
    await type("New date", march(19));
    await press("Move");
    expect(screen.getByText("Moved to Fri 19 Mar")).toBeTruthy();
    expect([17, 19, 24].map(march).map(dayOf)).toEqual([
      [],
      [PIANO, home("dad")],
      [PIANO, home("mom")],
    ]);
  });
});
