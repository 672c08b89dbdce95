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
      title={t(isParent ? "child.none.addFirst" : "child.none.title")}
      message={t("child.none.message")}
      action={isParent ? t("child.none.action") : undefined}
      onPress={() => router.push("/child/add")}
    />
  );
}
