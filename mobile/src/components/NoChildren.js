import { router } from "expo-router";
import { EmptyState } from "@/components/ui";
import { useMe } from "@/hooks/useFamily";
import { useText } from "@/i18n";

export default function NoChildren() {
  const { t } = useText();
  const { isParent } = useMe();
  return (
    <EmptyState
      icon="people-outline"
      title={t(isParent ? "daily.noChildren.addFirst" : "daily.noChildren.title")}
      message={t("daily.noChildren.message")}
      action={isParent ? t("daily.noChildren.action") : undefined}
      onPress={() => router.push("/child/add")}
    />
  );
}
