import { Stack } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useEffect, useState } from "react";
import { Provider } from "react-redux";

import { ToastHost } from "@/components/ui";
import { useArrivals } from "@/hooks/useArrivals";
import { useNotices } from "@/hooks/useNotices";
import { useLanguageReport, useLiveUpdates, usePlanOffer } from "@/hooks/useSession";
import { openStore } from "@/services/session.service";
import { store } from "@/store";
import { colors } from "@/theme";
import Gate from "./Gate";

const SCREEN_OPTIONS = { headerShown: false, contentStyle: { backgroundColor: colors.page } };

const withGate = (props) => <Gate {...props} />;

/** Apart from the navigator, so that what these hooks watch renders no screen again. */
function Background() {
  useLiveUpdates();
  useLanguageReport();
  usePlanOffer();
  useArrivals();
  useNotices();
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
    </Provider>
  );
}
