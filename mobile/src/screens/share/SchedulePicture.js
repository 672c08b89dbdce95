import { formatDate, formatSpan } from "@family-planner/core";
import { StyleSheet, View } from "react-native";
import { Text } from "@/components/ui";
import { useText } from "@/i18n";
import { colors, space } from "@/theme";

function Line({ row, t }) {
  const notes = [
    row.kind === "makeup" ? t("common.kind.makeup") : null,
    row.mode ? t(`common.mode.${row.mode}`) : null,
    row.detail,
    row.unconfirmed ? t("share.unconfirmed") : null,
  ].filter(Boolean);
  return (
    <View style={[styles.line, { borderColor: row.child.color }]}>
      <Text variant="caption" style={styles.time}>
        {formatSpan(row)}
      </Text>
      <Text variant="caption" color={colors.text} style={styles.what}>
        {row.before}
        <Text variant="caption" color={row.child.color} style={styles.name}>
          {row.child.name}
        </Text>
        {`${row.after}${notes.length > 0 ? ` (${notes.join(" · ")})` : ""}`}
      </Text>
    </View>
  );
}

/** The image itself. It draws only what `sharedSchedule` gave, and reads no family data. */
export default function SchedulePicture({ ref, schedule: { children, days } }) {
  const { t, language } = useText();
  const dates = [...new Set([days[0].date, days[days.length - 1].date])];
  const isSample = days.some(({ rows }) => rows.some(({ sample }) => sample));
  const busyDays = days.filter(({ rows }) => rows.length > 0);
  return (
    // Android drops a view that only lays out its children, and could then not capture it.
    <View ref={ref} collapsable={false} testID="share-picture" style={styles.picture}>
      <View>
        <Text variant="title">{dates.map((date) => formatDate(date, language)).join(" – ")}</Text>
        <Text variant="caption">
          {[
            ...children.map(({ name }) => name),
            ...(isSample ? [t("common.item.sample")] : []),
          ].join(" · ")}
        </Text>
      </View>
      {busyDays.length === 0 ? <Text>{t("common.nothingOn")}</Text> : null}
      {busyDays.map(({ date, rows }) => (
        <View key={date} style={styles.day}>
          {days.length > 1 ? (
            <Text variant="heading">{formatDate(date, language, "long")}</Text>
          ) : null}
          {rows.map((row) => (
            <Line key={row.eventId} row={row} t={t} />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { gap: space.md, padding: space.card, backgroundColor: colors.surface },
  day: { gap: space.xs },
  line: { flexDirection: "row", gap: space.sm, paddingLeft: space.sm, borderLeftWidth: 4 },
  time: { minWidth: 78, lineHeight: 19 },
  what: { flex: 1, lineHeight: 19 },
  name: { fontWeight: "700" },
});
