import { formatDate, formatWon, payBill, reopenBill, skipBill } from "@family-planner/core";
import { router } from "expo-router";
import { StyleSheet, View } from "react-native";
import { Badge, Button, ButtonPair, Card, Icon, IconTile, Text, Touchable } from "@/components/ui";
import { useText } from "@/i18n";
import { saveWithUndo } from "@/services/edits.service";
import { colors, space, tint, TOUCH_SIZE } from "@/theme";

const TONES = { paid: "success", skipped: "neutral", due: "warning", unconfirmed: "info" };

const payNow = (bill) => payBill(bill, Date.now());

function StateBadge({ account: { current, overdue } }) {
  const { t } = useText();
  if (overdue.length > 0) {
    const key = overdue.length > 1 ? "monthsOverdue" : "state.overdue";
    return <Badge tone="danger" title={t(`tuition.${key}`, { number: overdue.length })} />;
  }
  if (!current) return null;
  return <Badge tone={TONES[current.state]} title={t(`tuition.state.${current.state}`)} />;
}

function dueText({ academy, next }, today, { t, language }) {
  if (!next) return t(academy.leftOn ? "tuition.nothingLeft" : "tuition.noFee");
  const isThisYear = next.dueDate.slice(0, 4) === today.slice(0, 4);
  return t("tuition.due", {
    amount: formatWon(next.amount, language),
    date: formatDate(next.dueDate, language, isThisYear ? "day" : "full"),
  });
}

export default function AccountCard({ account, today }) {
  const text = useText();
  const { t, language } = text;
  const { academy, next, lastSettled } = account;

  const about = (bill) => ({
    academy: academy.name,
    month: formatDate(bill.periodMonth, language, "month"),
    amount: formatWon(bill.amount, language),
  });
  const action = (name, bill, changeFor) => ({
    title: t(`tuition.${name}.action`),
    label: `${t(`tuition.${name}.action`)}: ${academy.name}, ${about(bill).month}`,
    onPress: () => saveWithUndo([changeFor(bill)], t(`tuition.${name}.toast`, about(bill))),
  });
  const handleOpen = () => router.push({ pathname: "/academy/[id]", params: { id: academy.id } });

  return (
    <Card testID={`tuition-${academy.id}`} style={styles.card}>
      <Touchable style={styles.line} onPress={handleOpen}>
        <IconTile icon="book" color={academy.color} fill={tint(academy.color, 0.12)} />
        <View style={styles.text}>
          <Text variant="heading">{academy.name}</Text>
          <Text>{dueText(account, today, text)}</Text>
          <StateBadge account={account} />
        </View>
        <Icon name="chevron-forward" color={colors.textMuted} />
      </Touchable>
      {next ? (
        <ButtonPair quiet={action("skip", next, skipBill)} main={action("pay", next, payNow)} />
      ) : null}
      {lastSettled ? (
        <View style={[styles.line, styles.settled]}>
          <Text variant="caption" style={styles.text}>
            {t(`tuition.last.${lastSettled.state}`, about(lastSettled))}
          </Text>
          <Button variant="plain" {...action("reopen", lastSettled, reopenBill)} />
        </View>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm },
  line: { minHeight: TOUCH_SIZE, flexDirection: "row", alignItems: "center", gap: space.md },
  text: { flex: 1, gap: 2 },
  settled: { marginBottom: -space.md, borderTopWidth: 1, borderColor: colors.border },
});
