// Without "Alarms & reminders", Android shows a briefing up to an hour late. expo-notifications
// can neither check nor ask for it.
import { isRunningInExpoGo } from "expo";
import Constants from "expo-constants";
import { ActivityAction, startActivityAsync } from "expo-intent-launcher";
import { Platform } from "react-native";

const ANDROID_14 = 34;

/** Earlier versions grant it on install. */
export const needsExactAlarmGrant = () =>
  Platform.OS === "android" && Platform.Version >= ANDROID_14 && !isRunningInExpoGo();

/** Opens the system's switch. Coming back to the app schedules everything again. */
export const askForExactAlarms = () =>
  startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, {
    data: `package:${Constants.expoConfig.android.package}`,
  });
