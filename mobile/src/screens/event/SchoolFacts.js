import { findRecord, formatDate, formatSpan, koreanDate, periodTimes } from "@family-planner/core";
import { router } from "expo-router";
import { StyleSheet, View } from "react-native";
import { Button, Card, Section, Text } from "@/components/ui";
import { useMe, useRecords } from "@/hooks/useFamily";
import { useText } from "@/i18n";
import { space } from "@/theme";
import Facts from "./Facts";

export default function SchoolFacts({ item }) {
  const { t, language } = useText();
  const { isParent } = useMe();
  const child = findRecord(useRecords("children"), item.childId);
  const { periods = [], meals = [], calendarItems = [], fetchedAt } = item.schoolDay ?? {};
  const fetchedOn = fetchedAt && formatDate(koreanDate(Date.parse(fetchedAt)), language, "day");

  return (
    <>
      {periods.length ? (
        <Section title={t("event.school.periods")}>
          <Card style={styles.periods}>
            {periodTimes(child, periods).map((entry) => (
              <View key={entry.period} style={styles.period}>
                <Text variant="caption">{t("event.school.period", entry)}</Text>
                <Text variant="label" style={styles.subject}>
                  {entry.subject}
                </Text>
                <Text variant="caption">{formatSpan(entry)}</Text>
              </View>
            ))}
          </Card>
        </Section>
      ) : null}
      <Facts
        facts={[
          ["school-outline", child.schoolName],
          ["restaurant-outline", meals.join(", ")],
          ["calendar-outline", calendarItems.join(", ")],
          ["cloud-download-outline", fetchedOn && t("today.school.fetched", { date: fetchedOn })],
        ]}
      />
      {isParent ? (
        <Button
          variant="secondary"
          icon="alarm-outline"
          title={t("event.school.correctBell")}
          onPress={() => router.push({ pathname: "/child/bell", params: { childId: child.id } })}
        />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  periods: { gap: space.sm },
  period: { flexDirection: "row", alignItems: "center", gap: space.md },
  subject: { flex: 1 },
});
