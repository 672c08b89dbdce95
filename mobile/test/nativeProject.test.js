// Reads the project that `expo prebuild` makes, which needs no SDK. Nothing here compiles it.
import plist from "@expo/plist";
import { execFileSync } from "node:child_process";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { Platform } from "react-native";

const MOBILE = path.dirname(__dirname);
const copy = fs.mkdtempSync(path.join(os.tmpdir(), "prebuild-"));

const prebuild = () =>
  execFileSync("npx", ["expo", "prebuild", "--no-install", "--platform", Platform.OS], {
    cwd: copy,
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    stdio: "pipe",
  });

const read = (file) => fs.readFileSync(path.join(copy, Platform.OS, file), "utf8");

beforeAll(() => {
  for (const name of ["app.json", "app.config.js", "package.json", "assets"]) {
    fs.cpSync(path.join(MOBILE, name), path.join(copy, name), { recursive: true });
  }
  fs.symlinkSync(path.join(MOBILE, "../node_modules"), path.join(copy, "node_modules"), "junction");
  prebuild();
});
afterAll(() => fs.rmSync(copy, { recursive: true }));

if (Platform.OS === "ios") {
  const infoPlist = () => plist.parse(read("FamilyPlanner/Info.plist"));
  const reasons = () => Object.keys(infoPlist()).filter((key) => key.endsWith("UsageDescription"));

  test("the app has a scene, and starts JavaScript without one for a fence", () => {
    const { UISceneConfigurations } = infoPlist().UIApplicationSceneManifest;
    expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
      { UISceneDelegateClassName: "EXExpoAppSceneDelegate" },
    ]);
    const delegate = read("FamilyPlanner/AppDelegate.swift");
    expect(delegate).toMatch(/class AppDelegate: .*ExpoReactNativeFactoryProvider/);
    expect(delegate).toMatch(/didFinishLaunching[^}]*initializeReactHost\([^]*return super/);
    expect(delegate).not.toMatch(/startReactNative/);
  });

  test("React Native still has the method that the launch calls", () => {
    const header = "react-native/Libraries/AppDelegate/RCTRootViewFactory.h";
    expect(fs.readFileSync(path.join(copy, "node_modules", header), "utf8")).toMatch(
      /initializeReactHostWithLaunchOptions:.*\s+bundleConfiguration:.*\s+devMenuConfiguration:/,
    );
  });

  test("iOS has a reason for what the app uses or links, in Korean too", () => {
    expect(reasons().sort()).toEqual([
      "NSLocalNetworkUsageDescription",
      "NSLocationAlwaysAndWhenInUseUsageDescription",
      "NSLocationWhenInUseUsageDescription",
      "NSMotionUsageDescription",
      "NSPhotoLibraryUsageDescription",
    ]);
    const korean = read("FamilyPlanner/Supporting/ko.lproj/InfoPlist.strings");
    for (const reason of reasons()) expect(korean).toMatch(new RegExp(`${reason}.*[가-힣]`));
  });

  test("fences and the wake-up task may run in the background", () => {
    expect(infoPlist().UIBackgroundModes).toEqual(
      expect.arrayContaining(["location", "processing"]),
    );
  });

  test("the splash is the app's own, and the theme is light", () => {
    expect(read("FamilyPlanner/SplashScreen.storyboard")).toContain('image="SplashScreenLogo"');
    expect(infoPlist().UIUserInterfaceStyle).toBe("Light");
  });
} else {
  const manifest = () => read("app/src/main/AndroidManifest.xml");

  test("Android asks only for what the app uses", () => {
    const asked = manifest().matchAll(/<uses-permission android:name="[\w.]+\.(\w+)"\/>/g);
    expect([...asked].map(([, name]) => name)).toEqual([
      "ACCESS_BACKGROUND_LOCATION",
      "ACCESS_COARSE_LOCATION",
      "ACCESS_FINE_LOCATION",
      "INTERNET",
      "SCHEDULE_EXACT_ALARM",
      "VIBRATE",
    ]);
  });

  test("nothing is backed up to Google", () => {
    expect(manifest()).toContain('android:allowBackup="false"');
  });

  test("local storage may grow past Android's 6 MB", () => {
    expect(read("gradle.properties")).toMatch(/^AsyncStorage_db_size_in_MB=64$/m);
  });

  test("the splash is the app's own, and the theme is light", () => {
    const values = (name) => read(`app/src/main/res/values/${name}.xml`);
    expect(values("styles")).toMatch(
      /windowSplashScreenAnimatedIcon">@drawable\/splashscreen_logo/,
    );
    expect(values("colors")).toContain('"splashscreen_background">#4F46E5');
    expect(values("strings")).toMatch(/expo_system_ui_user_interface_style.*>light</);
  });
}
