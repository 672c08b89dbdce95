import { childrenAttending, formatDate, formatWon, tuitionOverview } from "@family-planner/core";
import { router } from "expo-router";
import { useMemo } from "react";
import { StyleSheet } from "react-native";
import SyncStatus from "@/components/SyncStatus";
import { Badge, CappedList, Card, EmptyState, IconButton, Screen, Text } from "@/components/ui";
import { useRecords } from "@/hooks/useFamily";
import { useToday } from "@/hooks/useNow";
import { useText } from "@/i18n";
import { refreshAll } from "@/services/sync.service";
import { space } from "@/theme";
import AccountCard from "./AccountCard";

const handleAdd = () => router.push("/academy/add");

function MonthTotal({ overview: { total, paid, arrears }, today }) {
  const { t, language } = useText();
  const won = (amount) => formatWon(amount, language);
  return (
    <Card testID="tuition-total" style={styles.summary}>
      <Text variant="label">
        {t("tuition.total", { month: formatDate(today, language, "month") })}
      </Text>
      <Text variant="title" style={styles.total}>
        {won(total)}
      </Text>
      <Text variant="caption">
        {t("tuition.progress", { paid: won(paid), left: won(total - paid) })}
      </Text>
      {arrears > 0 ? (
        <Badge tone="danger" title={t("tuition.arrears", { amount: won(arrears) })} />
      ) : null}
    </Card>
  );
}

export default function TuitionScreen() {
  const { t } = useText();
  const academies = useRecords("academies");
  const payments = useRecords("payments");
  const children = useRecords("children");
  const events = useRecords("events");
  const today = useToday();
  const overview = useMemo(
    () => tuitionOverview({ academies, payments }, today),
    [academies, payments, today],
  );
  const renderAccount = (account) => (
    <AccountCard
      key={account.academy.id}
      account={account}
      attendees={childrenAttending({ children, events }, account.academy, today)}
      today={today}
    />
  );

  return (
    <Screen
      title={t("tuition.title")}
      onRefresh={refreshAll}
      actions={<IconButton icon="add" label={t("tuition.add")} onPress={handleAdd} />}
    >
      <SyncStatus />
      {overview.accounts.length === 0 ? (
        <EmptyState
          icon="wallet-outline"
          title={t("tuition.empty.title")}
          message={t("tuition.empty.message")}
          action={t("tuition.empty.action")}
          onPress={handleAdd}
        />
      ) : (
        <>
          <MonthTotal overview={overview} today={today} />
          <CappedList items={overview.accounts} initial={12} renderItem={renderAccount} />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { gap: space.xs },
  total: { fontSize: 28 },
});
