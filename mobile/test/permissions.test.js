import { execFileSync } from "node:child_process";
import path from "node:path";
import { Platform } from "react-native";
import korean from "../assets/locales/ko.json";

const native = JSON.parse(
  execFileSync("npx", ["expo", "config", "--type", "introspect", "--json"], {
    cwd: path.dirname(__dirname),
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
  }),
)._internal.modResults[Platform.OS];

if (Platform.OS === "ios") {
  const reasons = Object.keys(native.infoPlist).filter((key) => key.endsWith("UsageDescription"));

  test("iOS asks only for what the app uses", () => {
    expect(reasons.sort()).toEqual([
      "NSLocalNetworkUsageDescription",
      "NSLocationAlwaysAndWhenInUseUsageDescription",
      "NSLocationWhenInUseUsageDescription",
      "NSPhotoLibraryUsageDescription",
    ]);
  });

  test("each reason is given in Korean too", () => {
    for (const reason of reasons) expect(korean.ios[reason]).toMatch(/[가-힣]/);
  });

  test("fences and the wake-up task may run in the background", () => {
    expect(native.infoPlist.UIBackgroundModes).toEqual(
      expect.arrayContaining(["location", "processing"]),
    );
  });
} else {
  test("Android asks only for what the app uses", () => {
    const asked = native.manifest.manifest["uses-permission"]
      .filter(({ $ }) => $["tools:node"] !== "remove")
      .map(({ $ }) => $["android:name"].replace("android.permission.", ""));
    expect(asked.sort()).toEqual([
      "ACCESS_BACKGROUND_LOCATION",
      "ACCESS_COARSE_LOCATION",
      "ACCESS_FINE_LOCATION",
      "INTERNET",
      "SCHEDULE_EXACT_ALARM",
      "VIBRATE",
    ]);
  });

  test("local storage may grow past Android's 6 MB", () => {
    const size = native.gradleProperties.find(({ key }) => key === "AsyncStorage_db_size_in_MB");
    expect(Number(size.value)).toBeGreaterThan(6);
  });
}
