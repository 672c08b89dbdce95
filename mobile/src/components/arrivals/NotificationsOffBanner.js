import { useEffect, useState } from "react";
import { AppState, Linking } from "react-native";

import { Banner, Button } from "@/components/ui";
import { useText } from "@/i18n";
import { askToNotify, canNotify } from "@/services/notification.service";

/** Shows only while the system will not show this app's notifications. */
export default function NotificationsOffBanner() {
  const { t } = useText();
  const [allowed, setAllowed] = useState(true);

  useEffect(() => {
    const check = () => canNotify().then(setAllowed);
    check();
    const subscription = AppState.addEventListener("change", check);
    return () => subscription.remove();
  }, []);

  // After a refusal the system no longer asks, and only its settings can say yes.
  async function handleAllow() {
    if (await askToNotify()) setAllowed(true);
    else Linking.openSettings();
  }

  if (allowed) return null;
  return (
    <Banner
      tone="warning"
      icon="notifications-off"
      title={t("notices.off")}
      message={t("notices.offHint")}
    >
      <Button variant="plain" title={t("notices.allow")} onPress={handleAllow} />
    </Banner>
  );
}
