// A stand-in for an iPhone or an Android phone, by jest-expo's platform. It was written from the
// source of Expo's modules and the platforms' documentation, and never compared with a real phone.
import { randomUUID } from "node:crypto";
import { Platform } from "react-native";

import LocationSystem from "./LocationSystem";
import Network from "./network";
import NotificationSystem from "./NotificationSystem";
import startApp from "./startApp";

const IS_IOS = Platform.OS === "ios";
const TASK_BUDGET_MS = IS_IOS ? 10_000 : 15_000;

const never = () => new Promise(() => {});
const nextTick = () => new Promise(setImmediate);

export default class Phone {
  /** What outlives a process: AsyncStorage, and the tasks that TaskManager has saved. */
  disk = new Map();
  tasks = new Map();
  network = new Network();
  appState = "background";
  toasts = [];
  routes = [];
  /** What a real phone would have punished: a task that threw, overran or was not defined. */
  faults = [];
  /** The running process's modules, or null. */
  app = null;

  #process = null;
  #stopped = false;
  #settle;

  constructor({ url, position, settle }) {
    this.url = url;
    this.#settle = settle;
    this.location = new LocationSystem(this, position);
    this.notifications = new NotificationSystem(this);
  }

  isBusy = () => this.#process?.busy > 0;

  /** The bodies of the banners so far, the system's and the app's own. */
  banners = () => [...this.notifications.shown.map(({ body }) => body), ...this.toasts];

  /** Starts the app's process if there is none. iOS mounts the screens even in the background. */
  wake() {
    if (this.#process || this.#stopped) return;
    const process = { busy: 0, definedTasks: new Map(), appStateListeners: new Set() };
    // A native call takes time, and one from a process that has been killed never returns.
    process.bridge =
      (call) =>
      async (...args) => {
        process.busy += 1;
        try {
          await nextTick();
          return this.#process === process ? await call(...args) : await never();
        } finally {
          process.busy -= 1;
          if (this.#process !== process) await never();
        }
      };
    this.#process = process;
    this.app = startApp(this, process);
    if (IS_IOS) this.app.mount();
    this.location.restore();
  }

  async runTask(taskName, payload) {
    if (!this.tasks.has(taskName) || this.#stopped) return;
    this.wake();
    const process = this.#process;
    if (!process.tasksAtEntry.has(taskName)) {
      this.faults.push(`${taskName} is not defined by the entry file`);
      this.unregisterTask(taskName);
      return;
    }
    const overrun = setTimeout(() => {
      if (this.#process !== process) return;
      this.faults.push(`${taskName} ran out of time`);
      this.kill();
    }, TASK_BUDGET_MS).unref();
    process.busy += 1;
    const executionInfo = { eventId: randomUUID(), taskName };
    try {
      await process.definedTasks.get(taskName)({ ...payload, executionInfo });
    } catch (error) {
      this.faults.push(error);
    }
    process.busy -= 1;
    clearTimeout(overrun);
  }

  unregisterTask(taskName) {
    if (this.tasks.get(taskName)?.regions) this.location.regions = [];
    if (!this.tasks.delete(taskName)) throw new Error(`Task "${taskName}" not found`);
  }

  #setAppState(state) {
    this.appState = state;
    this.#process?.appStateListeners.forEach((listener) => listener(state));
  }

  kill() {
    this.app?.unmount();
    this.app = null;
    this.#process = null;
    this.appState = "background";
  }

  // What a person, or the world, does to the phone. Each waits until the phones are at rest.

  /** Runs `action`. A process that had no screen is gone afterwards, as the system would have it. */
  async does(action) {
    const wasRunning = this.#process !== null;
    const result = await action(this.app);
    await this.#settle();
    if (!wasRunning && this.appState !== "active") this.kill();
    return result;
  }

  open = () =>
    this.does(() => {
      this.#stopped = false;
      this.wake();
      this.#setAppState("active");
      return this.app.mount();
    });

  background = () => this.does(() => this.#setAppState("background"));

  signIn = ({ account }) => this.does((app) => app.signIn(account));

  turnAlertsOn = () => this.does((app) => app.turnAlertsOn(async () => true));

  moveTo = (position) => this.does(() => this.location.moveTo(position));

  /** The system's occasional wake-up. */
  runPeriodicTask = () =>
    this.does(() => {
      const [name] = [...this.tasks].find(([, task]) => task.periodic) ?? [];
      return this.runTask(name, { data: {}, error: null });
    });

  /** Nothing runs again until the app is opened. */
  forceStop() {
    this.kill();
    this.#stopped = true;
    this.location.regions = [];
    this.notifications.loseAlarms();
  }

  /** Android's TaskManager registers the fences again at boot. Whether iOS does is not known. */
  reboot = (resumes = !IS_IOS) => {
    this.kill();
    this.location.regions = [];
    return this.does(() => resumes && this.wake());
  };
}
