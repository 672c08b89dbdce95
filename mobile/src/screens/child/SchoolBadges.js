import { errorText, needsNewClass } from "@family-planner/core";
import { Badge, Chips } from "@/components/ui";
import { useRecord } from "@/hooks/useFamily";
import { useToday } from "@/hooks/useNow";
import { useText } from "@/i18n";

/** What the school service last said about a child's school and class. */
export const useSchoolStatus = (childId) => useRecord("schoolDays", `${childId}:${useToday()}`);

export default function SchoolBadges({ child }) {
  const { t, language } = useText();
  const today = useToday();
  const status = useSchoolStatus(child.id);
  const badges = [
    status?.schoolNotFound && { tone: "danger", title: errorText("schoolNotFound", language) },
    status?.sample && { tone: "warning", title: t("common.item.sample") },
    status?.departments &&
      !child.department && { tone: "warning", title: t("child.list.department") },
    needsNewClass(child, today) && { tone: "warning", title: t("child.list.newClass") },
  ].filter(Boolean);
  if (badges.length === 0) return null;
  return (
    <Chips>
      {badges.map((badge) => (
        <Badge key={badge.title} {...badge} />
      ))}
    </Chips>
  );
}
