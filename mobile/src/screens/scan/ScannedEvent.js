import { formatSpan, weekdayName } from "@family-planner/core";
import { StyleSheet, View } from "react-native";
import { itemTitle } from "@/components/day";
import { FieldPair, TextField, TimeField, WeekdaysField } from "@/components/form";
import { Banner, IconButton } from "@/components/ui";
import { useText } from "@/i18n";
import { colors, space } from "@/theme";

function Findings({ duplicateDays, clashes }) {
  const { t, language } = useText();
  const days = duplicateDays.map((weekday) => weekdayName(weekday, language)).join(", ");
  const nameOf = (clash) => (clash.eventId ? itemTitle(clash, t) : clash.title);
  return (
    <>
      {days ? <Banner title={t("scan.duplicate", { days })} message={t("scan.notTwice")} /> : null}
      {clashes.length > 0 ? (
        <Banner
          tone="warning"
          title={t("scan.clash")}
          message={clashes.map((clash) => `${nameOf(clash)} ${formatSpan(clash)}`).join(", ")}
        />
      ) : null}
    </>
  );
}

export default function ScannedEvent({ control, index, findings, onRemove }) {
  const { t } = useText();
  const fieldOf = (name) => ({
    control,
    name: `events.${index}.${name}`,
    label: t(`scan.field.${name}`),
  });
  return (
    <View role="group" aria-label={t("scan.event", { number: index + 1 })} style={styles.event}>
      <View style={styles.head}>
        <View style={styles.title}>
          <TextField {...fieldOf("title")} />
        </View>
        <IconButton
          icon="trash-outline"
          label={t("scan.remove", { number: index + 1 })}
          onPress={onRemove}
        />
      </View>
      <WeekdaysField {...fieldOf("weekdays")} />
      <FieldPair>
        <TimeField {...fieldOf("start")} />
        <TimeField {...fieldOf("end")} after={`events.${index}.start`} />
      </FieldPair>
      {findings ? <Findings {...findings} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  event: {
    gap: space.md,
    paddingTop: space.lg,
    borderTopWidth: 1,
    borderTopColor: colors.borderStrong,
  },
  head: { flexDirection: "row", alignItems: "flex-end", gap: space.sm },
  title: { flex: 1 },
});
