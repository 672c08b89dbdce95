import { Stack } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useEffect, useState } from "react";
import { Platform } from "react-native";
import { Provider } from "react-redux";

import { TapShield, ToastHost } from "@/components/ui";
import { useArrivals } from "@/hooks/useArrivals";
import { useNotices } from "@/hooks/useNotices";
import {
  useMemberLanguage,
  useLiveUpdates,
  usePlanOffer,
  useSaveWarnings,
} from "@/hooks/useSession";
import { useText } from "@/i18n";
import { keepAppOffline } from "@/services/offlineApp";
import { openStore } from "@/services/session.service";
import { store } from "@/store";
import { colors } from "@/theme";
import Gate from "./Gate";

const SCREEN_OPTIONS = { headerShown: false, contentStyle: { backgroundColor: colors.page } };

const withGate = (props) => <Gate {...props} />;

/** A browser's screen reader picks its voice by the page's language. */
function usePageLanguage() {
  const { language } = useText();
  useEffect(() => {
    if (Platform.OS === "web") document.documentElement.lang = language;
  }, [language]);
}

/** Apart from the navigator, so that what these hooks watch renders no screen again. */
function Background() {
  useLiveUpdates();
  useMemberLanguage();
  usePlanOffer();
  useSaveWarnings();
  usePageLanguage();
  useArrivals();
  useNotices();
  useEffect(() => keepAppOffline(), []);
  return null;
}

export default function Root() {
  const [opened, setOpened] = useState(false);
  useEffect(() => {
    openStore().then(() => setOpened(true));
  }, []);

  if (!opened) return null;
  return (
    <Provider store={store}>
      <StatusBar style="dark" />
      <Stack screenOptions={SCREEN_OPTIONS} screenLayout={withGate} />
      <Background />
      <ToastHost />
      <TapShield />
    </Provider>
  );
}
