import { renderApp } from "./support/renderApp";

import { act, fireEvent, screen } from "expo-router/testing-library";
import { field, otherPhoneSaves, press, stored, type, unsent } from "./support/forms";

const BELL = {
  firstPeriod: "08:50",
  lessonMinutes: 40,
  breakMinutes: 10,
  lunchAfter: 4,
  lunchMinutes: 50,
};
const CHILD = {
  name: "서연",
  color: "#2563EB",
  regionCode: "B10",
  schoolCode: "7000001",
  schoolName: "지어낸초등학교",
  schoolKind: "초등학교",
  grade: 2,
  classNo: 3,
  schoolYear: 2027,
  bell: BELL,
};
const open = (url, options) =>
  renderApp(url, {
    sample: false,
    records: [{ collection: "children", id: "kid", fields: CHILD }],
    ...options,
  });

describe("while a form is open, another phone saves a different field", () => {
  test("Bell times shows it, and both hold", async () => {
    await open("/child/bell?childId=kid");
    await type("Monday", "13:00");
    await otherPhoneSaves("children", "kid", {
      bell: { ...BELL, firstPeriod: "09:10" },
      dismissalByWeekday: { 3: "12:40" },
    });
    expect(field("Wednesday").props.value).toBe("12:40");
    await press("Save");
    expect(stored().children[0]).toMatchObject({
      bell: { firstPeriod: "09:10" },
      dismissalByWeekday: { 1: "13:00", 3: "12:40" },
    });
    expect(unsent().map(({ fields }) => Object.keys(fields))).toEqual([["dismissalByWeekday:1"]]);
  });

  test("Edit child keeps their grade beside my class", async () => {
    await open("/child/kid");
    await type("Class", "5");
    await otherPhoneSaves("children", "kid", { name: "서윤", grade: 3, bell: null });
    expect(field("Name").props.value).toBe("서윤");
    await press("Save");
    expect(stored().children[0]).toMatchObject({ name: "서윤", grade: 3, classNo: 5 });
  });

  test("Settings sends only my field", async () => {
    await open("/settings", { plus: true });
    await type("Morning briefing", "6:30");
    await otherPhoneSaves("settings", "mom", { radarTime: "22:15" });
    expect(screen.getByDisplayValue("22:15")).toBeTruthy();
    await press("Save");
    expect(unsent().map(({ fields }) => fields)).toEqual([{ briefingTime: "06:30" }]);
  });

  const SPRING = { title: "봄", from: "2027-03-22", to: "2027-03-26" };
  test.each([
    ["academies", "piano", "/academy/piano", ["Name", "name"], "dueDay", [7, 9]],
    [
      "events",
      "piano",
      "/event/edit?id=piano",
      ["Memo (optional)", "memo"],
      "end",
      ["16:45", "17:05"],
    ],
    [
      "breaks",
      "spring",
      "/breaks/edit?id=spring",
      ["Name (optional)", "title"],
      "to",
      ["2027-03-27", "2027-03-28"],
    ],
  ])(
    "%s: twice over, and mine is all that is sent",
    async (collection, id, url, [label, mine], theirs, values) => {
      await renderApp(url, { records: [{ collection: "breaks", id: "spring", fields: SPRING }] });
      await type(label, "Mine");
      for (const value of values) {
        await otherPhoneSaves(collection, id, { [theirs]: value });
        expect(screen.getByDisplayValue(String(value))).toBeTruthy();
      }
      await press("Save");
      if (collection === "events") await press(/^All days/);
      const sent = unsent().filter((change) => change.id === id);
      expect(sent.map(({ fields }) => fields)).toEqual([{ [mine]: "Mine" }]);
    },
  );
});

test("a second tap on Save adds nothing, and cannot reach the next screen", async () => {
  await open("/exam/add");
  await type("Title", "중간고사");
  await type("Date", "2027-04-20");
  const save = screen.getByRole("button", { name: "Save" });
  await act(async () => {
    fireEvent.press(save);
    fireEvent.press(save);
  });
  expect(stored().exams).toHaveLength(1);
  expect(screen.getByTestId("tap-shield")).toBeTruthy();
  await act(async () => jest.advanceTimersByTime(1000));
  expect(screen.queryByTestId("tap-shield")).toBeNull();
});

describe("the time field", () => {
  const saved = async () => {
    await type("Title", "수학");
    await press("Save");
    return stored().events.map(({ start, end }) => `${start}-${end}`);
  };

  test.each(["4:30", "430"])("%s is the afternoon, though the box is not left", async (typed) => {
    await open("/event/add");
    await type("End", "6");
    await type("Start", typed);
    expect(screen.getByText("= 16:30")).toBeTruthy();
    expect(await saved()).toEqual(["16:30-18:00"]);
  });

  test("7 to 9 offers the evening, and the end follows", async () => {
    await open("/event/add");
    await type("Start", "7");
    await type("End", "9");
    await press("Use 19:00");
    expect(await saved()).toEqual(["19:00-21:00"]);
  });

  test("an end of 24:00 is not saved, and offers 23:59", async () => {
    await open("/event/add");
    await type("Start", "2200");
    await type("End", "24:00");
    expect(await saved()).toEqual([]);
    await press("Use 23:59");
    expect(await saved()).toEqual(["22:00-23:59"]);
  });
});
