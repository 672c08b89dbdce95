// Location and fences as Expo SDK 57's native code has them, as read from its source.
import { getDistance } from "geolib";
import { Platform } from "react-native";

const ENTER = 1;
const EXIT = 2;
const IS_IOS = Platform.OS === "ios";

const response = (granted) => ({ granted, status: granted ? "granted" : "denied" });

export default class LocationSystem {
  servicesOn = true;
  permission = { foreground: false, background: false, precise: true };
  /** What the person answers when asked. */
  answers = { foreground: true, background: true };
  asked = [];
  /** Whether a position can be had, from the last known one or afresh. */
  hasFix = true;
  /** Whether a registration or a process start replays each fence's state. */
  replays = true;
  /** Whether a crossing outwards goes unreported. */
  losesExits = false;
  /** Whether registering rejects although every permission is given. */
  rejects = false;
  /** The fences that the system is really watching, which can be fewer than were saved. */
  regions = [];

  #phone;
  #taskName = null;
  #inside = new Set();
  #lastStates = new Map();

  constructor(phone, position) {
    this.#phone = phone;
    this.position = position;
  }

  #works() {
    const { foreground, background, precise } = this.permission;
    return this.servicesOn && foreground && background && precise;
  }

  #contains = (region) => getDistance(region, this.position) <= region.radius;

  /** Registers the saved fences natively, as also happens at every process start. */
  restore() {
    const saved = this.#phone.tasks.get(this.#taskName)?.regions ?? [];
    // Over the limit JavaScript hears nothing: iOS keeps the first 20, and Android none.
    const accepted = IS_IOS ? saved.slice(0, 20) : saved.length > 100 ? [] : saved;
    this.regions = this.#works() ? accepted : [];
    this.#inside = new Set(this.regions.filter(this.#contains));
    this.#lastStates.clear();
    if (this.replays) setImmediate(() => this.replay());
  }

  replay() {
    for (const region of this.regions) this.report(this.#inside.has(region), region);
  }

  /** Hands one event to the app. iOS drops a repeat of the same state; Android filters nothing. */
  report(entered, region, state = entered ? 1 : 2) {
    this.#phone.wake();
    if (IS_IOS && this.#lastStates.get(region.identifier) === state) return;
    this.#lastStates.set(region.identifier, state);
    const data = { eventType: entered ? ENTER : EXIT, region: { ...region, state } };
    this.#phone.runTask(this.#taskName, { data, error: null });
  }

  moveTo(position) {
    this.position = position;
    if (!this.#works() || !this.#phone.tasks.has(this.#taskName)) return;
    const crossed = this.regions.filter(
      (region) => this.#contains(region) !== this.#inside.has(region),
    );
    this.#inside = new Set(this.regions.filter(this.#contains));
    for (const region of crossed) {
      if (this.losesExits && !this.#contains(region)) this.#lastStates.delete(region.identifier);
      else this.report(this.#contains(region), region);
      // Android is known to deliver an Enter twice.
      if (!IS_IOS && this.#contains(region)) this.report(true, region);
    }
  }

  turnOff() {
    this.servicesOn = false;
    this.regions = [];
    const error = { message: "Geofencing not available." };
    if (!IS_IOS) this.#phone.runTask(this.#taskName, { data: {}, error });
  }

  #foreground() {
    const { foreground, precise } = this.permission;
    const accuracy = IS_IOS
      ? { ios: { accuracy: precise ? "full" : "reduced" } }
      : { android: { accuracy: precise ? "fine" : "coarse" } };
    return { ...response(foreground), ...accuracy };
  }

  #ask(level) {
    if (this.permission[level]) return;
    this.asked.push(level);
    this.permission[level] = this.answers[level];
  }

  #fix() {
    if (!this.permission.foreground) throw new Error("Not authorized to use location services");
    if (!this.hasFix || !this.servicesOn) return null;
    const { lat: latitude, lng: longitude } = this.position;
    return { coords: { latitude, longitude, accuracy: 20 }, timestamp: Date.now() };
  }

  #start(taskName, regions) {
    if (this.rejects) throw new Error("Geofencing is not available on this device");
    if (regions.length === 0) throw new Error("Regions array cannot be empty.");
    if (!this.permission.background) throw new Error("Not authorized to use background location");
    this.#taskName = taskName;
    this.#phone.tasks.set(taskName, { regions });
    this.restore();
  }

  /** The expo-location module for one process. */
  moduleFor(bridge) {
    const askBackground = bridge(() => {
      if (this.permission.foreground) this.#ask("background");
      return response(this.permission.background);
    });
    const currentPosition = bridge(() => {
      const fix = this.#fix();
      if (!fix) throw new Error("Current location is unavailable");
      return fix;
    });
    return {
      Accuracy: { High: 4 },
      GeofencingEventType: { Enter: ENTER, Exit: EXIT },
      GeofencingRegionState: { Unknown: 0, Inside: 1, Outside: 2 },
      hasServicesEnabledAsync: bridge(() => this.servicesOn),
      getForegroundPermissionsAsync: bridge(() => this.#foreground()),
      getBackgroundPermissionsAsync: bridge(() => response(this.permission.background)),
      requestForegroundPermissionsAsync: bridge(() => {
        this.#ask("foreground");
        return this.#foreground();
      }),
      requestBackgroundPermissionsAsync: askBackground,
      getLastKnownPositionAsync: bridge(() => this.#fix()),
      // In the background it has no timeout, and may never answer.
      getCurrentPositionAsync: () =>
        this.#phone.appState === "active" ? currentPosition() : new Promise(() => {}),
      startGeofencingAsync: bridge((taskName, regions) => this.#start(taskName, regions)),
      stopGeofencingAsync: bridge((taskName) => {
        if (!IS_IOS && !this.permission.background) throw new Error("Not authorized");
        this.#phone.unregisterTask(taskName);
      }),
    };
  }
}
