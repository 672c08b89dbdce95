import { makeupPocket } from "@family-planner/core";
import { router } from "expo-router";
import { useMemo } from "react";
import SyncStatus from "@/components/SyncStatus";
import { Badge, CappedList, EmptyState, Screen, Section } from "@/components/ui";
import { useFamilyData } from "@/hooks/useFamily";
import { useToday } from "@/hooks/useNow";
import { useText } from "@/i18n";
import { refreshAll } from "@/services/sync.service";
import { PendingCard, SettledCard } from "./AbsenceCards";

const renderPending = ({ absence }) => <PendingCard key={absence.id} absence={absence} />;
const renderSettled = (entry) => <SettledCard key={entry.absence.id} {...entry} />;

function SettledSection({ title, entries, initial }) {
  if (entries.length === 0) return null;
  return (
    <Section title={title}>
      <CappedList items={entries} initial={initial} renderItem={renderSettled} />
    </Section>
  );
}

export default function MakeupsScreen() {
  const { t } = useText();
  const data = useFamilyData();
  const today = useToday();
  const pocket = useMemo(() => makeupPocket(data, today), [data, today]);
  const withStatus = (...statuses) => pocket.filter(({ status }) => statuses.includes(status));
  const pending = withStatus("pending");

  return (
    <Screen title={t("makeups.title")} onRefresh={refreshAll}>
      <SyncStatus />
      {withStatus("pending", "scheduled").length === 0 ? (
        <EmptyState
          icon="checkmark-done"
          title={t("makeups.empty.title")}
          message={t("makeups.empty.message")}
          action={pocket.length === 0 ? t("makeups.empty.action") : undefined}
          onPress={() => router.navigate("/calendar")}
        />
      ) : null}
      {data.children.map((child) => {
        const own = pending.filter(({ absence }) => absence.childId === child.id);
        if (own.length === 0) return null;
        const waiting = t("makeups.pending", { number: own.length });
        return (
          <Section
            key={child.id}
            title={child.name}
            right={<Badge title={waiting} tone="warning" />}
          >
            <CappedList items={own} initial={4} renderItem={renderPending} />
          </Section>
        );
      })}
      <SettledSection title={t("makeups.coming")} entries={withStatus("scheduled")} initial={6} />
      <SettledSection
        title={t("makeups.past")}
        entries={withStatus("done", "dismissed").reverse()}
        initial={3}
      />
    </Screen>
  );
}
