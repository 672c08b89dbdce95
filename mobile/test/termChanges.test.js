import {
  child,
  choose,
  dayOf,
  go,
  itemsOn,
  march,
  openWeek,
  pickup,
  record,
  SCHOOL,
  toggle,
  weekly,
} from "./support/week";

import { act, fireEvent, screen } from "expo-router/testing-library";
import { press, stored, type } from "./support/forms";

const academy = (id) => record("academies", id, { name: id, monthlyFee: 100_000, dueDay: 20 });
const PIANO = weekly("piano", "ann", "16:00-17:00", { academyId: "Keys" });
const WEEK = [academy("Keys"), PIANO, pickup("home", PIANO, "17:00-17:20")];

describe("breaks", () => {
  test("one added over a day that was put back on stops it, until it is shortened", async () => {
    await openWeek(`/event/piano?date=${march(17)}`, WEEK);
    await press(/^Cancel this day/);
    await press(/^Put this day back on/);
    await go("/breaks");
    await go("/breaks/add");
    await type("Last day", march(20));
    await press("Save");
    expect(dayOf(march(17))).toEqual([]);
    await press(/^Whole family/);
    await type("Last day", march(16));
    await press("Save");
    expect([10, 17].map((day) => dayOf(march(day)).length)).toEqual([0, 2]);
    expect(stored().breaks).toHaveLength(1);
  });

  test("a school break offers to pause care, and leaves academies on", async () => {
    const care = weekly("Care", "ann", "13:00-15:30", { kind: "school" });
    await openWeek("/breaks/add", [child("ann", "Ann", SCHOOL), care, PIANO]);
    await type("Last day", march(20));
    await choose("What stops", "School");
    await toggle("Also pause events at school");
    await press("Save");
    expect([17, 24].map((day) => dayOf(march(day)).length)).toEqual([1, 2]);
  });
});

test("several classes are ended at one date, with their rides", async () => {
  const others = [weekly("art", "ben", "16:00-17:00"), weekly("judo", "ben", "18:00-19:00")];
  await openWeek("/classes", [...WEEK, ...others]);
  expect(screen.getByText("Back: 엄마")).toBeTruthy();
  await press("Choose classes to end");
  for (const name of [/^piano/, /^judo/]) {
    await act(async () => fireEvent.press(screen.getByRole("checkbox", { name })));
  }
  await press("End the chosen (2)");
  await type("Last day", march(17));
  await press("End them");
  expect(screen.getAllByText(/Until Wed 17 Mar/)).toHaveLength(2);
  expect(dayOf(march(17))).toHaveLength(4);
  expect(dayOf(march(24))).toEqual(["art 16:00-17:00"]);
});

test("Delete, this day, on an absent class leaves nothing owed", async () => {
  await openWeek(`/event/piano?date=${march(10)}`, WEEK);
  await press(/^Mark absent/);
  await press("Delete");
  await press(/^This day/);
  expect(itemsOn(march(10))[0].status).toBe("cancelled");
  expect(stored().absences).toEqual([]);
});

describe("a child", () => {
  test("who is deleted leaves the academies that only they attended, unless kept", async () => {
    const art = weekly("art", "ann", "18:00-19:00", { academyId: "Brush" });
    await openWeek("/child/ann", [...WEEK, academy("Brush"), art]);
    await press("Delete child");
    await toggle("Also leave Brush");
    await press("Delete");
    const leftOn = Object.fromEntries(
      stored().academies.map((one) => [one.id, one.leftOn ?? null]),
    );
    expect(leftOn).toEqual({ Keys: march(10), Brush: null });
    expect(stored().events).toEqual([]);
  });

  test("with no school must be picked up, and a stored child is not changed unasked", async () => {
    await openWeek("/child/add", []);
    await type("Name", "Cho");
    await press("Save");
    await go("/child/ann");
    await type("Name", "Anna");
    await press("Save");
    const needs = Object.fromEntries(
      stored().children.map((one) => [one.name, one.needsPickup ?? null]),
    );
    expect(needs).toEqual({ Anna: null, Ben: null, Cho: true });
  });
});
