import { router } from "expo-router";

import { Button, EmptyState, Screen, Text } from "@/components/ui";
import { useText } from "@/i18n";

/** expo-router shows this in place of whatever threw while rendering. */
export default function CrashScreen({ error, retry }) {
  const { t } = useText();
  const handleHome = async () => {
    await retry();
    router.replace("/");
  };
  return (
    <Screen title={t("account.appName")}>
      <EmptyState
        icon="warning"
        title={t("shell.crash.title")}
        message={t("shell.crash.message")}
        action={t("account.retry")}
        onPress={retry}
      />
      <Button variant="plain" title={t("account.goToToday")} onPress={handleHome} />
      <Text variant="caption" selectable>
        {error.message}
      </Text>
    </Screen>
  );
}
