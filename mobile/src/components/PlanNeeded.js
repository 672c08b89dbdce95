import { router } from "expo-router";
import { EmptyState } from "@/components/ui";
import { useText } from "@/i18n";

export default function PlanNeeded({ icon, message }) {
  const { t } = useText();
  return (
    <EmptyState
      icon={icon}
      title={t("plan.locked.title")}
      message={message}
      action={t("plan.locked.action")}
      onPress={() => router.push("/plan")}
    />
  );
}
