// What the app hands to the system: the calendar file, a photo, and Android's alarm question.
import { renderApp } from "./support/renderApp";

import { File } from "expo-file-system";
import { ImageManipulator } from "expo-image-manipulator";
import { launchImageLibraryAsync } from "expo-image-picker";
import { startActivityAsync } from "expo-intent-launcher";
import { screen, waitFor } from "expo-router/testing-library";
import { shareAsync } from "expo-sharing";
import { Linking, Platform } from "react-native";

import api from "@/services/api";
import { pickPhoto } from "@/services/scan.service";
import { press } from "./support/forms";

jest.mock("@/services/serverAddress", () => ({ SERVER_ADDRESS: "http://127.0.0.1" }));
jest.mock("expo", () => ({ ...jest.requireActual("expo"), isRunningInExpoGo: () => false }));
jest.mock("expo-constants", () => {
  const actual = jest.requireActual("expo-constants");
  const expoConfig = require("../app.json").expo;
  return { ...actual, __esModule: true, default: { ...actual.default, expoConfig } };
});
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-image-picker", () => ({
  ...jest.requireActual("expo-image-picker"),
  launchImageLibraryAsync: jest.fn(),
}));

const onAndroid = Platform.OS === "android" ? test : test.skip;
const onIos = Platform.OS === "ios" ? test : test.skip;

const REPLIES = {
  "/calendar.ics": "BEGIN:VCALENDAR",
  "/calendar/link": { data: { path: "/calendar.ics?ticket=abc" } },
};

async function openExport() {
  await renderApp("/export", { plus: true });
  const offline = api.defaults.adapter;
  api.defaults.adapter = async (config) =>
    config.url in REPLIES ? { status: 200, data: REPLIES[config.url], config } : offline(config);
}

async function expectSharedCalendar() {
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const [uri, { mimeType }] = shareAsync.mock.lastCall;
  expect([await new File(uri).text(), mimeType]).toEqual(["BEGIN:VCALENDAR", "text/calendar"]);
}

beforeEach(() => jest.clearAllMocks());

test("offline, the export says so", async () => {
  await renderApp("/export", { plus: true });
  await press("Export .ics");
  expect(await screen.findByText(/cannot be reached/)).toBeOnTheScreen();
});

test("the calendar can be sent as a file", async () => {
  await openExport();
  await press("Send the file instead");
  await expectSharedCalendar();
});

onIos("an iPhone opens the calendar's link in the browser", async () => {
  await openExport();
  await press("Export .ics");
  await waitFor(() =>
    expect(Linking.openURL).toHaveBeenCalledWith("http://127.0.0.1/api/calendar.ics?ticket=abc"),
  );
});

onAndroid("Android is asked to open the calendar, and shares it if no app can", async () => {
  await openExport();
  await press("Export .ics");
  await waitFor(() =>
    expect(startActivityAsync).toHaveBeenCalledWith("android.intent.action.VIEW", {
      data: expect.any(String),
      type: "text/calendar",
      flags: 1,
    }),
  );
  expect(shareAsync).not.toHaveBeenCalled();

  startActivityAsync.mockRejectedValueOnce(new Error("No Activity found to handle Intent"));
  await press("Export .ics");
  await expectSharedCalendar();
});

test.each([
  [{ width: 8160, height: 6120 }, 3000],
  [{ width: 6120, height: 8160 }, 2250],
  [{ width: 2800, height: 2100, fileSize: 12e6 }, 2800],
  [{ width: 1170, height: 2532, fileSize: 1e6 }, undefined],
])("a photo of %j is resized to the width %s", async (size, resizedTo) => {
  launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: "file:///a.jpg", ...size }] });
  ImageManipulator.manipulate = () => ({
    resize: ({ width }) => ({
      renderAsync: async () => ({ saveAsync: async () => ({ resizedTo: width }) }),
    }),
  });
  expect((await pickPhoto()).resizedTo).toBe(resizedTo);
});

onAndroid(
  "Android 14 is asked once for exact alarms, and Settings keeps the way there",
  async () => {
    const version = jest.spyOn(Platform, "Version", "get").mockReturnValue(33);
    await renderApp("/");
    expect(screen.queryByText("Briefings on the minute")).toBeNull();
    screen.unmount();

    version.mockReturnValue(34);
    await renderApp("/");
    await press("Allow");
    await waitFor(() =>
      expect(startActivityAsync).toHaveBeenCalledWith(
        "android.settings.REQUEST_SCHEDULE_EXACT_ALARM",
        { data: "package:app.familyplanner.mobile" },
      ),
    );
    expect(screen.queryByText("Briefings on the minute")).toBeNull();

    screen.unmount();
    await renderApp("/settings");
    await press(/^Briefings on the minute/);
    await waitFor(() => expect(startActivityAsync).toHaveBeenCalledTimes(2));
  },
);
