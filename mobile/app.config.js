// Adds to app.json what the phone must be asked for. test/permissions.test.js reads the result.
const { withGradleProperties } = require("expo/config-plugins");

// Android's default of 6 MB is too small for a family's years of history.
const STORAGE_PROPERTY = { type: "property", key: "AsyncStorage_db_size_in_MB", value: "64" };

const withLargerStorage = (config) =>
  withGradleProperties(config, (mod) => {
    const others = mod.modResults.filter(({ key }) => key !== STORAGE_PROPERTY.key);
    return { ...mod, modResults: [...others, STORAGE_PROPERTY] };
  });

// The Korean wording of these texts is in assets/locales/ko.json.
const LOCATION = {
  locationWhenInUsePermission: "Your location is used to put an academy's pin where you are.",
  locationAlwaysAndWhenInUsePermission:
    "Your family is told when you arrive at an academy, even with the app closed. Only the academy and the time are sent, never your position.",
  locationAlwaysPermission: false,
  motionUsagePermission: false,
  isIosBackgroundLocationEnabled: true,
  isAndroidBackgroundLocationEnabled: true,
  isAndroidForegroundServiceEnabled: false,
};

const PHOTOS = {
  photosPermission: "Choose a photo of a timetable to turn it into classes.",
  cameraPermission: false,
  microphonePermission: false,
};

module.exports = ({ config }) =>
  withLargerStorage({
    ...config,
    ios: {
      ...config.ios,
      infoPlist: {
        ...config.ios.infoPlist,
        NSLocalNetworkUsageDescription: "Used only if your family's server is on this network.",
      },
    },
    android: {
      ...config.android,
      permissions: ["android.permission.SCHEDULE_EXACT_ALARM"],
      blockedPermissions: [
        "android.permission.SYSTEM_ALERT_WINDOW",
        "android.permission.READ_EXTERNAL_STORAGE",
        "android.permission.WRITE_EXTERNAL_STORAGE",
      ],
    },
    plugins: [
      ...config.plugins,
      ["expo-location", LOCATION],
      ["expo-image-picker", PHOTOS],
      ["expo-notifications", { icon: "./assets/android-icon-monochrome.png", color: "#4F46E5" }],
      "expo-background-task",
    ],
  });
