import { renderApp } from "./support/renderApp";

import { act, fireEvent, screen, waitFor } from "expo-router/testing-library";
import { launchImageLibraryAsync } from "expo-image-picker";
import { Alert } from "react-native";
import api from "@/services/api";
import { selectFamilyData, store } from "@/store";

jest.mock("@/services/serverAddress", () => ({ SERVER_ADDRESS: "http://127.0.0.1" }));
jest.mock("expo-image-picker", () => ({
  ...jest.requireActual("expo-image-picker"),
  launchImageLibraryAsync: jest.fn(),
}));

const SCHOOL = {
  regionCode: "B10",
  schoolCode: "7000001",
  schoolName: "지어낸초등학교",
  schoolKind: "초등학교",
};
const CHILD = { name: "서연", color: "#2563EB", grade: 2, classNo: 3, schoolYear: 2027, ...SCHOOL };
const BELL = {
  firstPeriod: "08:50",
  lessonMinutes: 40,
  breakMinutes: 10,
  lunchAfter: 4,
  lunchMinutes: 50,
};

const stored = () => selectFamilyData(store.getState());
const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);

async function press(name) {
  const button = await screen.findByRole("button", { name });
  await act(async () => void fireEvent.press(button));
}

function open(url, { child, day, ...options } = {}) {
  const records = [{ collection: "children", id: "kid", fields: { ...CHILD, ...child } }];
  if (day) {
    const fields = {
      childId: "kid",
      date: "2027-03-10",
      state: "unknown",
      periods: [],
      meals: [],
      calendarItems: [],
      ...day,
    };
    records.push({ collection: "schoolDays", id: "kid:2027-03-10", fields });
  }
  return renderApp(url, { sample: false, records, ...options });
}

/** Answers one path; every other call stays offline. */
function answer(path, data) {
  const offline = api.defaults.adapter;
  api.defaults.adapter = async (config) =>
    config.url === path ? { status: 200, data, config } : offline(config);
}

test("the list shows each child's class, and an unknown school", async () => {
  await open("/child", { language: "ko", day: { schoolNotFound: true } });
  expect(screen.getByText("지어낸초등학교 · 2학년 · 3반")).toBeTruthy();
  expect(screen.getByText("학교를 찾을 수 없어요")).toBeTruthy();
});

test("a guardian sees the list with nothing to edit", async () => {
  await open("/child", { as: "grandma", plus: true });
  expect(screen.getByText("서연")).toBeTruthy();
  expect(screen.queryByRole("button", { name: /Add child|서연/ })).toBeNull();
});

test("a second child is added with a searched school and an unused colour", async () => {
  await open("/child/add");
  answer("/schools", { data: { schools: [{ ...SCHOOL, address: "가상구 1" }], more: false } });
  type("Name", "민준");
  type("School", "지어낸");
  await press(/지어낸초등학교/);
  await press("Grade 5");
  type("Class", "믿음");
  await press("Save");
  await waitFor(() => expect(stored().children).toHaveLength(2));
  const added = stored().children.find(({ name }) => name === "민준");
  expect(added).toMatchObject({ ...SCHOOL, grade: 5, classNo: "믿음", schoolAddress: "가상구 1" });
  expect(added.color).not.toBe(CHILD.color);
});

test("a new school year moves the grade up and makes the hours estimates again", async () => {
  await open("/child/kid", { child: { schoolYear: 2026, bell: BELL } });
  expect(screen.getByText(/bell times go back to estimates/)).toBeTruthy();
  type("Class", "1");
  await press("Save");
  await waitFor(() =>
    expect(stored().children).toMatchObject([
      { grade: 3, classNo: 1, schoolYear: 2027, bell: null },
    ]),
  );
});

test("a department is offered where classes share a number", async () => {
  await open("/child/kid", { child: { bell: BELL }, day: { departments: ["건축과", "전자과"] } });
  await press("전자과");
  await press("Save");
  await waitFor(() =>
    expect(stored().children).toMatchObject([{ department: "전자과", bell: BELL }]),
  );
});

test("a child is deleted only after the system's question", async () => {
  const alert = jest.spyOn(Alert, "alert");
  await open("/child/kid");
  await press("Delete child");
  expect(stored().children).toHaveLength(1);
  await act(async () => alert.mock.lastCall[2].at(-1).onPress());
  await waitFor(() => expect(stored().children).toEqual([]));
});

test("confirming the bell times stores them", async () => {
  await open("/child/bell?childId=kid");
  type("First period starts", "850");
  await press("Confirm these times");
  await waitFor(() => expect(stored().children[0].bell).toEqual(BELL));
});

test("a scan offers the plan on the free one", async () => {
  await open("/scan");
  expect(screen.getByRole("button", { name: "See the plan" })).toBeTruthy();
});

test("scanned events are saved as corrected", async () => {
  await open("/scan", { plus: true });
  launchImageLibraryAsync.mockResolvedValue({
    assets: [{ uri: "file:///a.jpg", width: 4, height: 3 }],
  });
  const event = { title: "제육", weekdays: [1], start: "16:00", end: "17:00" };
  answer("/scans", { data: { events: [event], remaining: 49 } });
  await press("Choose a photo");
  await screen.findByText(/^49 remaining/);
  type("Title", "체육");
  type("Start", "430");
  await press("Save events (1)");
  await waitFor(() =>
    expect(stored().events).toMatchObject([
      { ...event, title: "체육", start: "16:30", childId: "kid", source: "scan" },
    ]),
  );
});
