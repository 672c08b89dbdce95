import { needsNewClass } from "@family-planner/core";
import { router } from "expo-router";
import { Banner } from "@/components/ui";
import { useMe, useRecords } from "@/hooks/useFamily";
import { useToday } from "@/hooks/useNow";
import { useText } from "@/i18n";

/** From March, asks for each child's new grade and class in turn. */
export default function NewSchoolYearBanner() {
  const { t } = useText();
  const { isParent } = useMe();
  const today = useToday();
  const child = useRecords("children").find((candidate) => needsNewClass(candidate, today));
  if (!child || !isParent) return null;
  return (
    <Banner
      tone="warning"
      icon="school"
      title={t("child.newYear.title", { name: child.name })}
      message={t("child.newYear.message")}
      onPress={() => router.push(`/child/${child.id}`)}
    />
  );
}
