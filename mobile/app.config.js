// Adds to app.json what a native build needs. test/nativeProject.test.js reads the result.
const { CodeGenerator, withAppDelegate, withGradleProperties } = require("expo/config-plugins");

// Android's default of 6 MB is too small for a family's years of history.
const STORAGE_PROPERTY = { type: "property", key: "AsyncStorage_db_size_in_MB", value: "64" };

const withLargerStorage = (config) =>
  withGradleProperties(config, (mod) => {
    const others = mod.modResults.filter(({ key }) => key !== STORAGE_PROPERTY.key);
    return { ...mod, modResults: [...others, STORAGE_PROPERTY] };
  });

// Expo starts JavaScript when a scene connects, and a launch for a fence has none. This does
// nothing where a scene came first, and a scene that comes later joins the same runtime.
const START_WITHOUT_SCENE = `    DispatchQueue.main.async {
      factory.rootViewFactory.initializeReactHost(
        launchOptions: launchOptions,
        bundleConfiguration: factory.bundleConfiguration,
        devMenuConfiguration: factory.devMenuConfiguration ?? RCTDevMenuConfiguration.default())
    }`;

const withBackgroundLaunch = (config) =>
  withAppDelegate(config, (mod) => {
    const { contents } = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: START_WITHOUT_SCENE,
      tag: "background-launch",
      anchor: /return super\.application\(application, didFinishLaunchingWithOptions/,
      offset: 0,
      comment: "    //",
    });
    return { ...mod, modResults: { ...mod.modResults, contents } };
  });

// The Korean wording of these texts is in assets/locales/ko.json.
const LOCATION = {
  locationWhenInUsePermission: "Your location is used to put an academy's pin where you are.",
  locationAlwaysAndWhenInUsePermission:
    "Your family is told when you arrive at an academy, even with the app closed. Only the academy and the time are sent, never your position.",
  locationAlwaysPermission: false,
  // Never shown, but expo-location links CoreMotion, and App Store Connect then demands a text.
  motionUsagePermission: "The location library can read motion activity. This app never uses it.",
  isIosBackgroundLocationEnabled: true,
  isAndroidBackgroundLocationEnabled: true,
  isAndroidForegroundServiceEnabled: false,
};

const PHOTOS = {
  photosPermission: "Choose a photo of a timetable to turn it into classes.",
  cameraPermission: false,
  microphonePermission: false,
};

const BRAND_COLOR = "#4F46E5";

const SPLASH = {
  image: "./assets/android-icon-foreground.png",
  imageWidth: 240,
  backgroundColor: BRAND_COLOR,
};

module.exports = ({ config }) => ({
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
    // A backup would copy the sign-in token and the children's data to Google.
    allowBackup: false,
    permissions: ["android.permission.SCHEDULE_EXACT_ALARM"],
    blockedPermissions: [
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
    ],
  },
  plugins: [
    ...config.plugins,
    // Built with Xcode 27, an app without scenes crashes at launch.
    ["expo-build-properties", { ios: { enableSceneSupport: true } }],
    withBackgroundLaunch,
    withLargerStorage,
    ["expo-splash-screen", SPLASH],
    ["expo-location", LOCATION],
    ["expo-image-picker", PHOTOS],
    ["expo-notifications", { icon: "./assets/android-icon-monochrome.png", color: BRAND_COLOR }],
    "expo-background-task",
  ],
});
