import { formatDate, formatWon, hasPin } from "@family-planner/core";
import { router } from "expo-router";
import { StyleSheet, View } from "react-native";

import { Badge, Button, EmptyState, Row, Screen } from "@/components/ui";
import { useMe, useRecords } from "@/hooks/useFamily";
import { useText } from "@/i18n";
import { refreshAll } from "@/services/sync.service";
import { space } from "@/theme";

const handleAdd = () => router.push("/academy/add");

const leftLast = (a, b) => Boolean(a.leftOn) - Boolean(b.leftOn);

function AcademyRow({ academy, editable }) {
  const { t, language } = useText();
  const { id, name, address, color, monthlyFee, dueDay, leftOn } = academy;
  const dues =
    monthlyFee > 0 && t("academy.dues", { fee: formatWon(monthlyFee, language), dueDay });
  const badge = leftOn
    ? { title: t("academy.leftOn", { date: formatDate(leftOn, language, "day") }) }
    : !hasPin(academy) && { tone: "warning", title: t("academy.noPin") };
  return (
    <Row
      icon="business"
      color={color}
      title={name}
      subtitle={[address, dues].filter(Boolean).join("\n")}
      onPress={editable ? () => router.push(`/academy/${id}`) : undefined}
    >
      {badge ? (
        <View style={styles.badge}>
          <Badge {...badge} />
        </View>
      ) : null}
    </Row>
  );
}

export default function AcademyListScreen() {
  const { t } = useText();
  const { isParent } = useMe();
  const academies = useRecords("academies");
  const addButton = <Button icon="add" title={t("academy.add")} onPress={handleAdd} />;
  return (
    <Screen
      back
      title={t("academy.list")}
      footer={isParent && academies.length > 0 ? addButton : null}
      onRefresh={refreshAll}
    >
      {academies.length === 0 ? (
        <EmptyState
          icon="business"
          title={t("academy.empty")}
          message={t("academy.emptyHint")}
          action={isParent ? t("academy.add") : null}
          onPress={handleAdd}
        />
      ) : null}
      {[...academies].sort(leftLast).map((academy) => (
        <AcademyRow key={academy.id} academy={academy} editable={isParent} />
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  badge: { flexDirection: "row", marginTop: space.xs },
});
