import { renderApp } from "./support/renderApp";

import { router } from "expo-router";
import { act, screen } from "expo-router/testing-library";

import { press, stored, type } from "./support/forms";

const booked = () => stored().events.find(({ date }) => date === "2027-03-14");
const onSunday = () => stored().events.filter(({ date }) => date === "2027-03-14");

async function bookForSunday() {
  await renderApp("/makeups");
  await press(/^Schedule: 피아노/);
  await type("Date", "2026-03-14");
  await type("Start", "4:30");
  await press("Book this time");
  expect(screen.getByText(/is before the absence/)).toBeOnTheScreen();
  await type("Date", "2027-03-14");
  await press("Book this time");
}

test("a typed make-up is in the afternoon, takes the class's rides, and goes with its absence", async () => {
  await bookForSunday();
  const { start, makeupOfAbsenceId } = booked();
  expect(start).toBe("16:30");
  await press(/^Add the class's rides/);
  expect(onSunday().map(({ kind }) => kind)).toEqual(["makeup", "ride", "ride"]);

  await act(async () => router.push(`/event/piano?date=${makeupOfAbsenceId.slice(-10)}`));
  await press(/^Not absent after all/);
  expect(screen.getByText(/The make-up on Sun 14 Mar is removed/)).toBeOnTheScreen();
  expect(onSunday()).toEqual([]);
});

test("leaving an academy warns of the make-up that it removes", async () => {
  await bookForSunday();
  await act(async () => router.push("/academy/piano"));
  await press("Leave this academy");
  expect(screen.getByText("피아노 Sun 14 Mar")).toBeOnTheScreen();
});
