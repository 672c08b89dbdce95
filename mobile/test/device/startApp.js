// One process of the app: the real entry file and services, loaded afresh on a phone's stand-ins.
import * as core from "@family-planner/core";
import * as toolkit from "@reduxjs/toolkit";
import * as React from "react";
import * as reactRedux from "react-redux";
import { act, create } from "react-test-renderer";

const ReactNative = require("react-native");

// These keep nothing of a process, and loading them once keeps a start quick.
const SHARED = {
  "@family-planner/core": core,
  "@reduxjs/toolkit": toolkit,
  react: React,
  "react-redux": reactRedux,
};

function storageOn(disk, bridge) {
  const multiSet = bridge((pairs) => pairs.forEach(([key, value]) => disk.set(key, value)));
  const multiRemove = bridge((keys) => keys.forEach((key) => disk.delete(key)));
  return {
    getItem: bridge((key) => disk.get(key) ?? null),
    multiGet: bridge((keys) => keys.map((key) => [key, disk.get(key) ?? null])),
    getAllKeys: bridge(() => [...disk.keys()]),
    setItem: (key, value) => multiSet([[key, value]]),
    removeItem: (key) => multiRemove([key]),
    multiSet,
    multiRemove,
  };
}

function standIns(phone, { bridge, definedTasks, appStateListeners }) {
  const AppState = {
    get currentState() {
      return phone.appState;
    },
    addEventListener(type, listener) {
      appStateListeners.add(listener);
      return { remove: () => appStateListeners.delete(listener) };
    },
  };
  const toast = (body) => phone.toasts.push(body);
  const navigate = (route) => phone.routes.push(route);
  return {
    "react-native": Object.create(ReactNative, { AppState: { value: AppState } }),
    "@react-native-async-storage/async-storage": storageOn(phone.disk, bridge),
    axios: phone.network.moduleFor(bridge),
    expo: { isRunningInExpoGo: () => false },
    "expo-localization": { getLocales: () => [{ languageCode: "en" }] },
    "expo-location": phone.location.moduleFor(bridge),
    "expo-notifications": phone.notifications.moduleFor(bridge),
    "expo-router": { router: { canDismiss: () => false, navigate, push: navigate } },
    "expo-router/entry": {},
    "expo-task-manager": {
      defineTask: (name, run) => definedTasks.set(name, run),
      isTaskRegisteredAsync: bridge((name) => phone.tasks.has(name)),
      unregisterTaskAsync: bridge((name) => phone.unregisterTask(name)),
    },
    "expo-background-task": {
      BackgroundTaskResult: { Success: 1, Failed: 2 },
      registerTaskAsync: bridge((name) => phone.tasks.set(name, { periodic: true })),
      unregisterTaskAsync: bridge((name) => phone.tasks.delete(name)),
    },
    "../../src/components/ui": { showToast: toast, queueToast: toast, dropToasts() {} },
    "../../src/services/serverAddress": { SERVER_ADDRESS: phone.url },
  };
}

function inAct(work) {
  globalThis.IS_REACT_ACT_ENVIRONMENT = true;
  act(work);
  // Between these, the app's own updates come on real timers, as on a phone.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
}

/** Evaluates the entry file and mounts nothing. `mount()` then starts the root layout's hooks. */
export default function startApp(phone, process) {
  for (const [name, standIn] of Object.entries({ ...SHARED, ...standIns(phone, process) })) {
    jest.doMock(name, () => standIn);
  }
  let app;
  jest.isolateModules(() => {
    require("../../index");
    // What the entry file alone defines is all that a start without a screen can run.
    process.tasksAtEntry = new Set(process.definedTasks.keys());
    app = {
      ...require("@/store"),
      ...require("@/hooks/useArrivals"),
      ...require("@/hooks/useNotices"),
      ...require("@/hooks/useSession"),
      ...require("@/services/arrival.service"),
      ...require("@/services/arrivals/state"),
      ...require("@/services/edits.service"),
      ...require("@/services/session.service"),
      ...require("@/services/sync.service"),
      notificationService: require("@/services/notification.service"),
    };
  });

  function Background() {
    app.useLiveUpdates();
    app.useMemberLanguage();
    app.useArrivals();
    app.useNotices();
    return null;
  }

  let mounting = null;
  let tree = null;
  async function mount() {
    await app.openStore();
    inAct(() => {
      tree = create(
        <reactRedux.Provider store={app.store}>
          <Background />
        </reactRedux.Provider>,
      );
    });
  }
  return {
    ...app,
    mount: () => (mounting ??= mount()),
    unmount: () => inAct(() => tree?.unmount()),
  };
}
