import { isAhead, needsConfirming, oweBill, reopenBill } from "@family-planner/core";
import { router } from "expo-router";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Badge, Button, ButtonPair, Card, Icon, IconTile, Text, Touchable } from "@/components/ui";
import { useRecords } from "@/hooks/useFamily";
import { useText } from "@/i18n";
import { colors, space, tint, TOUCH_SIZE } from "@/theme";
import billActions, { payNow } from "./billActions";
import BillSheet from "./BillSheet";

const TONES = { paid: "success", skipped: "neutral", due: "warning" };

function StateBadge({ account: { current, overdue } }) {
  const { t } = useText();
  if (overdue.length > 0) {
    const key = overdue.length > 1 ? "monthsOverdue" : "state.overdue";
    return <Badge tone="danger" title={t(`tuition.${key}`, { number: overdue.length })} />;
  }
  if (!TONES[current?.state]) return null;
  return <Badge tone={TONES[current.state]} title={t(`tuition.state.${current.state}`)} />;
}

export default function AccountCard({ account, attendees, today }) {
  const text = useText();
  const { t } = text;
  const { academy, unconfirmed, next, lastSettled } = account;
  const payments = useRecords("payments");
  const [openBill, setOpenBill] = useState(null);
  const actionsOf = (bill) => billActions(academy, bill, today, text);

  function payButton(bill) {
    const { button, save } = actionsOf(bill);
    const handlePay = () =>
      needsConfirming({ payments }, bill, Date.now())
        ? setOpenBill(bill)
        : save("pay", payNow(bill));
    if (!isAhead(bill, today)) return button("pay", handlePay);
    return { ...button("payAhead", handlePay), variant: "plain" };
  }
  function changeButton(name, bill, changeFor) {
    const { button, save } = actionsOf(bill);
    return button(name, () => save(name, changeFor(bill, academy)));
  }
  const handleOpen = () => router.push({ pathname: "/academy/[id]", params: { id: academy.id } });
  const nothingDue = academy.leftOn ? "tuition.nothingLeft" : "tuition.noFee";

  return (
    <Card testID={`tuition-${academy.id}`} style={styles.card}>
      <Touchable style={styles.line} onPress={handleOpen}>
        <IconTile icon="book" color={academy.color} fill={tint(academy.color, 0.12)} />
        <View style={styles.text}>
          <Text variant="heading">{academy.name}</Text>
          {attendees.length > 0 ? (
            <Text variant="caption">{attendees.map(({ name }) => name).join(", ")}</Text>
          ) : null}
          <Text>{next ? t("tuition.due", actionsOf(next).about) : t(nothingDue)}</Text>
          <StateBadge account={account} />
        </View>
        <Icon name="chevron-forward" color={colors.textMuted} />
      </Touchable>
      {next ? (
        <ButtonPair
          quiet={actionsOf(next).button("adjust", () => setOpenBill(next))}
          main={payButton(next)}
        />
      ) : null}
      {unconfirmed ? (
        <View style={styles.question}>
          <Text variant="label">{t("tuition.unconfirmed", actionsOf(unconfirmed).about)}</Text>
          <ButtonPair
            quiet={changeButton("owe", unconfirmed, oweBill)}
            main={payButton(unconfirmed)}
          />
        </View>
      ) : null}
      {lastSettled ? (
        <View style={[styles.line, styles.settled]}>
          <Text variant="caption" style={styles.text}>
            {t(`tuition.last.${lastSettled.state}`, actionsOf(lastSettled).about)}
          </Text>
          <Button variant="plain" {...changeButton("reopen", lastSettled, reopenBill)} />
        </View>
      ) : null}
      {openBill ? (
        <BillSheet
          academy={academy}
          bill={openBill}
          today={today}
          onClose={() => setOpenBill(null)}
        />
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm },
  line: { minHeight: TOUCH_SIZE, flexDirection: "row", alignItems: "center", gap: space.md },
  text: { flex: 1, gap: 2 },
  question: { gap: space.sm, paddingTop: space.sm, borderTopWidth: 1, borderColor: colors.border },
  settled: { marginBottom: -space.md, borderTopWidth: 1, borderColor: colors.border },
});
