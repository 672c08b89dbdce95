import { router } from "expo-router";

import { EmptyState, Screen } from "@/components/ui";
import { useText } from "@/i18n";

export default function NotFoundScreen() {
  const { t } = useText();
  return (
    <Screen back title={t("account.appName")}>
      <EmptyState
        icon="compass"
        title={t("account.notFound")}
        action={t("account.goToToday")}
        onPress={() => router.dismissTo("/")}
      />
    </Screen>
  );
}
