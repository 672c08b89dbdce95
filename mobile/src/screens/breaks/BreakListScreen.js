import { findRecord, schoolChildId, segmentOn } from "@family-planner/core";
import { router } from "expo-router";
import { datesText } from "@/components/adults/adultText";
import { EmptyState, IconButton, Row, Screen } from "@/components/ui";
import { useFamilyData, useMe } from "@/hooks/useFamily";
import { useToday } from "@/hooks/useNow";
import { useText } from "@/i18n";
import { colors } from "@/theme";

const MOST_PAST_SHOWN = 20;

function describe({ childId, academyId, eventId, from }, data, t) {
  const event =
    eventId &&
    (schoolChildId(eventId) ? t("common.kind.school") : segmentOn(data, eventId, from)?.title);
  const parts = [
    findRecord(data.children, childId)?.name,
    findRecord(data.academies, academyId)?.name,
    event,
  ];
  if (!childId && !academyId && !eventId) return t("breaks.wholeFamily");
  return parts.filter(Boolean).join(" · ");
}

export default function BreakListScreen() {
  const { t, language } = useText();
  const data = useFamilyData();
  const { isParent } = useMe();
  const today = useToday();
  const inOrder = [...data.breaks].sort((a, b) => (a.from < b.from ? -1 : 1));
  const past = inOrder.filter(({ to }) => to < today).reverse();
  const shown = [...inOrder.filter(({ to }) => to >= today), ...past.slice(0, MOST_PAST_SHOWN)];
  const handleAdd = () => router.push("/breaks/add");

  return (
    <Screen
      back
      title={t("breaks.title")}
      actions={
        isParent ? <IconButton icon="add" label={t("breaks.add")} onPress={handleAdd} /> : null
      }
    >
      {shown.length === 0 ? (
        <EmptyState
          icon="sunny-outline"
          title={t("breaks.empty")}
          message={t("breaks.about")}
          action={isParent ? t("breaks.add") : undefined}
          onPress={handleAdd}
        />
      ) : null}
      {shown.map((pause) => {
        const handleEdit = () =>
          router.push({ pathname: "/breaks/edit", params: { id: pause.id } });
        return (
          <Row
            key={pause.id}
            icon="sunny"
            color={pause.to < today ? colors.textMuted : colors.primary}
            title={[pause.title, describe(pause, data, t)].filter(Boolean).join(" · ")}
            subtitle={datesText(pause, language)}
            onPress={isParent ? handleEdit : undefined}
          />
        );
      })}
    </Screen>
  );
}
