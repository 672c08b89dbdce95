import { NOW, renderApp } from "./support/renderApp";

import { DEFAULT_SETTINGS } from "@family-planner/core";
import * as Notifications from "expo-notifications";
import { act, screen, waitFor } from "expo-router/testing-library";
import { Linking, Platform } from "react-native";

import "@/services/banner.service";
import { subscribeLink } from "@/services/ntfy.service";
import { store } from "@/store";
import { exchanged } from "@/store/slices/copy";
import { runChores } from "@/services/wakeup.service";
import { press } from "./support/forms";

const IS_ANDROID = Platform.OS === "android";
const ntfy = { url: "https://ntfy.example.com", topic: "planner-abc" };
const records = [{ collection: "settings", id: "mom", fields: { ...DEFAULT_SETTINGS, ntfy } }];

test("the screen says that an iPhone hears late, and offers ntfy only on Android", async () => {
  await renderApp("/settings");
  await press(/^Alerts with the app closed/);
  expect(screen.getByText("A closed iPhone still hears late")).toBeOnTheScreen();
  expect(Boolean(screen.queryByLabelText("Also send to ntfy"))).toBe(IS_ANDROID);
});

test("Subscribe opens ntfy's own link, or says to install it", async () => {
  await renderApp("/closed-phone", { records });
  Linking.openURL.mockRejectedValueOnce(new Error("No Activity found to handle Intent"));
  await press("Subscribe in ntfy");
  expect(Linking.openURL).toHaveBeenCalledWith("ntfy://ntfy.example.com/planner-abc");
  expect(screen.getByText("Install ntfy first.")).toBeOnTheScreen();
  expect(subscribeLink({ ...ntfy, url: "http://192.168.0.2:2586" })).toBe(
    "ntfy://192.168.0.2:2586/planner-abc?secure=false",
  );
});

test("the app's copy of a relayed notice is silent on Android, and rings on an iPhone", async () => {
  await renderApp("/more", { records });
  await act(() => runChores("data"));
  const notice = (id, relayed) => ({
    collection: "notifications",
    id,
    rev: 2,
    fields: {
      ...{ memberId: "mom", type: "arrival", params: { test: true, who: "아빠" }, relayed },
      createdAt: new Date(NOW).toISOString(),
    },
  });
  const pulled = { cursor: "later", syncedAt: NOW, settled: [], refused: [] };
  const news = [notice("relayed", true), notice("own")];
  await act(async () => void store.dispatch(exchanged({ ...pulled, records: news })));

  function howItShows(id) {
    const requests = Notifications.scheduleNotificationAsync.mock.calls.flat();
    const { content, trigger } = requests.find(({ identifier }) => identifier === id);
    const channels = new Map(Notifications.setNotificationChannelAsync.mock.calls);
    return [content.sound, channels.get(trigger.channelId).importance];
  }
  const { HIGH, LOW } = Notifications.AndroidImportance;
  await waitFor(() => expect(howItShows("own")).toEqual([true, HIGH]));
  await waitFor(() =>
    expect(howItShows("relayed")).toEqual(IS_ANDROID ? [false, LOW] : [true, HIGH]),
  );
});
