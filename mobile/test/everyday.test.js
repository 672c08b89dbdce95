import { renderApp } from "./support/renderApp";

import { act, fireEvent, screen, waitFor, within } from "expo-router/testing-library";
import { captureRef } from "react-native-view-shot";

import { shareFile } from "@/services/shareFile";

jest.mock("react-native-view-shot", () => ({ captureRef: jest.fn(async () => "cGljdHVyZQ==") }));
jest.mock("@/services/shareFile", () => ({ shareFile: jest.fn(async () => {}) }));

const press = (name, scope = screen) =>
  act(async () => fireEvent.press(scope.getAllByRole("button", { name })[0]));

test("the calendar shows the month, the week and a chosen day", async () => {
  await renderApp("/calendar");
  expect(screen.getByText("March 2027")).toBeOnTheScreen();
  await press(/^Thursday 11 March, .*Overlaps$/);
  await press("Week");
  expect(screen.getByText("7 Mar – 13 Mar")).toBeOnTheScreen();
  expect(screen.getByText("Thursday 11 March")).toBeOnTheScreen();
});

test("a guardian's calendar has nothing to add with", async () => {
  await renderApp("/calendar", { as: "grandma", plus: true });
  expect(screen.getByText("March 2027")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Add an event on this day" })).toBeNull();
});

test("a pending absence is scheduled from a suggested gap, offline", async () => {
  await renderApp("/makeups");
  await press(/^Schedule: 피아노/);
  await press(/Sun 14 Mar 14:00–15:00/);
  expect(screen.getByTestId("scheduled-absence")).toHaveTextContent(/Sun 14 Mar 14:00–15:00/);
  expect(screen.queryByTestId("pending-absence")).toBeNull();
});

test("marking tuition paid rolls its due date, in Korean", async () => {
  await renderApp("/tuition", { language: "ko" });
  const card = screen.getByTestId("tuition-taekwondo");
  expect(card).toHaveTextContent(/150,000원 · 3월 10일까지/);
  await press(/^3월분 납부 처리/, within(card));
  expect(card).toHaveTextContent(/150,000원 · 4월 10일까지/);
});

test("exams count down, and a new one takes its place among them", async () => {
  await renderApp("/exam");
  await press("Add an exam");
  fireEvent.changeText(screen.getByLabelText("Title"), "Quiz");
  fireEvent.changeText(screen.getByLabelText("Date"), "20270310");
  await press("Save");
  const countdowns = screen.getAllByText(/^D[-+]/).map(({ props }) => props.children);
  expect(countdowns).toEqual(["D-day", "D-5", "D-23", "D+4"]);
});

test("the masked picture goes to the share sheet, and a failure is shown", async () => {
  await renderApp("/share");
  const picture = screen.getByTestId("share-picture");
  expect(picture).toHaveTextContent(/Child 3/);
  expect(picture).not.toHaveTextContent(/민준|서연|하준/);
  await press("Share image");
  await waitFor(() =>
    expect(shareFile).toHaveBeenCalledWith({
      name: "schedule-2027-03-10.png",
      mimeType: "image/png",
      base64: "cGljdHVyZQ==",
    }),
  );

  captureRef.mockRejectedValueOnce(new Error("No space left"));
  await press("Share image");
  expect(await screen.findByText(/could not be shared.*No space left/)).toBeOnTheScreen();
});

test("a guardian finds Share, and picks the day or the week", async () => {
  await renderApp("/more", { as: "grandma", plus: true });
  await press(/^Share/);
  await press("Next day");
  expect(screen.getByTestId("share-picture")).toHaveTextContent(/^Thu 11 Mar/);
  await press("This week");
  await press("Next week");
  expect(screen.getByTestId("share-picture")).toHaveTextContent(/^Sun 14 Mar – Sat 20 Mar/);
});

test.each([
  ["/calendar", "Add your first child"],
  ["/makeups", "Nothing to make up"],
  ["/tuition", "No tuition to track"],
  ["/exam", "Add your first child"],
  ["/share", "Add your first child"],
  ["/makeup/unknown", "This is no longer here"],
  ["/exam/unknown", "This is no longer here"],
])("%s says what to do in a family with no records", async (url, text) => {
  await renderApp(url, { sample: false });
  expect(screen.getByText(text)).toBeOnTheScreen();
});
