import { renderApp, TODAY } from "./support/renderApp";

import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { Platform } from "react-native";
import { pointAt } from "@/components/clock/geometry";
import * as STRINGS from "@/i18n/strings";

const press = (name) => act(async () => fireEvent.press(screen.getByRole("button", { name })));

function touchClock(minute, slide = 0) {
  const clock = screen.getByTestId("clock");
  const size = clock.props.style[1].width;
  const { x, y } = pointAt(minute, size / 3);
  const at = { pageX: 200, pageY: 200, locationX: x + size / 2, locationY: y + size / 2 };
  fireEvent(clock, "responderGrant", { nativeEvent: at });
  fireEvent(clock, "responderRelease", {
    nativeEvent: { ...at, pageX: 200 + slide },
    preventDefault() {},
  });
}

test("a tap on the clock opens a ride, and a swipe changes the day", async () => {
  const view = await renderApp("/");
  // The chip comes before the rows that name her.
  fireEvent.press(screen.getAllByRole("button", { name: "김서연" })[0]);
  touchClock(600, -120);
  expect(screen.getByText("Tomorrow")).toBeTruthy();
  touchClock(600, 120);
  touchClock(16 * 60 + 40);
  expect(view.getPathname()).toBe("/event/piano-pickup");
  expect(screen.getByText("Driver this day")).toBeTruthy();
});

test("the system's date picker changes the day", async () => {
  await renderApp("/");
  await press("Pick a day");
  const friday = new Date(2027, 2, 12, 12);
  if (Platform.OS === "android") {
    act(() => DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, friday));
  } else {
    fireEvent(screen.UNSAFE_getByType("DateTimePicker"), "valueChange", {}, friday);
    await press("Done");
  }
  expect(screen.getByText("Friday")).toBeTruthy();
});

test("the banner leads to a fix, which clears the day", async () => {
  await renderApp("/", { language: "ko" });
  await press(/엄마 라이드가 16:40–16:50에 겹쳐요/);
  await press("김하준 라이드를 아빠에게: 이날만");
  expect(within(screen.getByTestId("overlap-banner")).getByText(/3월 11일/)).toBeTruthy();
});

test("the event form warns of an overlap and still saves", async () => {
  await renderApp(`/event/add?childId=seoyeon&date=${TODAY}&start=18:30&end=19:30`);
  expect(screen.getByText("김서연 has two things at 18:30–19:00")).toBeTruthy();
  fireEvent.changeText(screen.getByLabelText("Title"), "Dentist");
  await press("Save");
  expect(screen.getByRole("button", { name: /Dentist/ })).toBeTruthy();
});

test("editing a weekly class asks which days", async () => {
  await renderApp(`/event/edit?id=piano&date=${TODAY}`);
  fireEvent.changeText(screen.getByLabelText("Start"), "1520");
  await press("Save");
  for (const scope of ["This day", "From this day", "All days"])
    expect(screen.getByText(scope)).toBeTruthy();
});

test("a guardian may mark a ride done and nothing more", async () => {
  await renderApp(`/event/piano-pickup?date=${TODAY}`, { as: "grandma", plus: true });
  expect(screen.getByRole("button", { name: "Mark done" })).toBeTruthy();
  for (const name of ["Edit", "Delete", "아빠"])
    expect(screen.queryByRole("button", { name })).toBeNull();
});

test.each([
  ["/", { sample: false }, "Add your first child"],
  [`/event/school:seoyeon?date=${TODAY}`, {}, "Correct bell times"],
  ["/event/nothing", {}, "This is no longer here"],
  ["/breaks", { sample: false }, "No breaks yet"],
  [`/breaks/add?eventId=piano&date=${TODAY}`, {}, "Only 피아노"],
])("%s renders", async (url, options, text) => {
  await renderApp(url, options);
  expect(screen.getAllByText(text).length).toBeGreaterThan(0);
});

test("every text exists in both languages", () => {
  const keysOf = (texts, path) =>
    typeof texts === "string"
      ? [path]
      : Object.entries(texts).flatMap(([key, value]) => keysOf(value, `${path}.${key}`));
  for (const [name, { en, ko }] of Object.entries(STRINGS))
    expect(keysOf(ko, name).sort()).toEqual(keysOf(en, name).sort());
});
