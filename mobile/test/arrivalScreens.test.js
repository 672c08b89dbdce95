import { Asset } from "expo-asset";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { Alert, Linking, Platform } from "react-native";

import { renderApp, TODAY } from "./support/renderApp";

import { saveChanges } from "@/services/edits.service";
import * as geofence from "@/services/geofence.service";
import { selectFamilyData, selectMe, store } from "@/store";

jest.mock("../generated/map.html", () => "page", { virtual: true });
jest.mock("react-native-webview", () => {
  const { Component, createElement } = require("react");
  class WebView extends Component {
    static scripts = [];
    injectJavaScript = (script) => WebView.scripts.push(script);
    render = () => createElement("WebView", this.props);
  }
  return { WebView };
});
jest.mock("@/services/geofence.service", () => ({
  ...jest.requireActual("@/services/geofence.service"),
  fenceProblem: jest.fn(async () => null),
  askForPosition: jest.fn(async () => null),
  recentFix: async () => null,
  hasFences: async () => false,
  startFences: async () => {},
}));

const press = (name) => act(async () => fireEvent.press(screen.getByRole("button", { name })));
const academyNamed = (wanted) =>
  selectFamilyData(store.getState()).academies.find(({ name }) => name === wanted);

async function turnOn() {
  await act(async () => fireEvent(screen.getByLabelText("Arrival alerts"), "valueChange", true));
  await press("Continue");
}

test("an academy is pinned through the WebView and saved", async () => {
  const { WebView } = require("react-native-webview");
  const { fromModule } = Asset;
  await renderApp("/academy/add");
  const page = { downloadAsync: async () => ({ localUri: "file:///map.html" }) };
  jest
    .spyOn(Asset, "fromModule")
    .mockImplementation((asset) => (asset === "page" ? page : fromModule(asset)));
  fireEvent.changeText(screen.getByLabelText("Name"), "Ballet");
  fireEvent.changeText(screen.getByLabelText("Monthly fee (won)"), "150,000원");
  await press(/Choose on the map/);

  const fromPage = (message) =>
    fireEvent(screen.getByLabelText("Map"), "message", {
      nativeEvent: { data: JSON.stringify(message) },
    });
  expect(screen.getByLabelText("Map").props.source).toEqual({ uri: "file:///map.html" });
  fromPage({ type: "ready", hasStreets: false });
  expect(screen.getByText("This build has no street map")).toBeOnTheScreen();
  expect(screen.queryByText(/Tap the map/)).toBeNull();
  fromPage({ type: "pin", lat: 37.51234567, lng: 126.87 });
  expect(WebView.scripts.at(-1)).toMatch(/"lat":37.512346.*"radius":150.*소리샘 피아노/);

  await press("Use this location");
  await press("Save");
  expect(academyNamed("Ballet")).toMatchObject({ lat: 37.512346, lng: 126.87, monthlyFee: 150000 });
});

test("a guardian sees the academies with nothing to edit", async () => {
  await renderApp("/academy", { as: "grandma", plus: true });
  expect(screen.getByText("소리샘 피아노")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /Add academy|피아노/ })).toBeNull();
});

test("the status screen names what is watched, and why the rest is not", async () => {
  const records = Array.from({ length: 22 }, (_, index) => ({
    collection: "academies",
    id: `a${index}`,
    fields: {
      name: `No. ${index}`,
      color: "#2563EB",
      ...(index > 0 && { lat: 37 + index / 100, lng: 127 }),
    },
  }));
  await renderApp("/arrivals", { sample: false, records });
  await turnOn();
  const isIos = Platform.OS === "ios";
  expect(screen.getAllByText("Watching")).toHaveLength(isIos ? 20 : 21);
  expect(screen.queryAllByText(/limit of 20 places/)).toHaveLength(isIos ? 1 : 0);
  expect(screen.getByText("No pin. Tap to add one.")).toBeOnTheScreen();

  await press("Mute: No. 1");
  expect(selectMe(store.getState()).settings.mutedAcademyIds).toEqual(["a1"]);
  expect(screen.getAllByText("Watching")).toHaveLength(20);
});

test("an academy stays muted while it is without its pin", async () => {
  await renderApp("/arrivals");
  await press("Mute: 소리샘 피아노");
  const { lat, lng } = academyNamed("소리샘 피아노");
  const pinPiano = (fields) =>
    act(async () => saveChanges([{ collection: "academies", id: "piano", fields }]));
  await pinPiano({ lat: null, lng: null });
  await press("Mute: 용호 태권도");
  await pinPiano({ lat, lng });
  expect(screen.getAllByText("Muted for you")).toHaveLength(2);
});

test("a refused permission is explained, with a way to the system settings", async () => {
  geofence.askForPosition.mockResolvedValueOnce("approximate");
  await renderApp("/arrivals", { as: "dad" });
  await turnOn();
  const { props } = screen.getByLabelText("Arrival alerts");
  expect(Platform.OS === "ios" ? props.value : props.on).toBe(false);
  expect(screen.getByText("Precise location is off")).toBeOnTheScreen();
  await press("Open Settings");
  expect(Linking.openSettings).toHaveBeenCalled();
});

test("I've arrived asks when hours early, is kept while offline, and can be undone", async () => {
  await renderApp(`/event/piano-pickup?date=${TODAY}`);
  const alert = jest.spyOn(Alert, "alert");
  for (const answer of ["Cancel", "Tell them"]) {
    alert.mockImplementationOnce((title, message, buttons) =>
      buttons.find(({ text }) => text === answer).onPress(),
    );
    expect(screen.queryByText(/Arrival saved/)).toBeNull();
    await press("I've arrived");
  }
  expect(alert.mock.lastCall[1]).toMatch(/16:30–16:\d\d, and it is 14:00 now/);
  expect(await screen.findByText(/Arrival saved/)).toBeOnTheScreen();
  expect(screen.queryByText(/has been told/)).toBeNull();
  expect(screen.queryByRole("button", { name: "I've arrived" })).toBeNull();

  await press("Undo arrival");
  expect(screen.getByRole("button", { name: "I've arrived" })).toBeOnTheScreen();
});

test("I've arrived is offered only today", async () => {
  await renderApp("/event/piano-drop-off?date=2027-03-12");
  expect(screen.getAllByText(/피아노/).length).toBeGreaterThan(0);
  expect(screen.queryByText("I've arrived")).toBeNull();
});

test("the licences credit the map's data", async () => {
  await renderApp("/licences", { language: "ko" });
  expect(screen.getByText("© OpenStreetMap contributors")).toBeOnTheScreen();
  expect(screen.getByText("© OpenMapTiles")).toBeOnTheScreen();
});
