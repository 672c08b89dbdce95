import { StyleSheet, View } from "react-native";
import { weekdaysText } from "@/components/adults/adultText";
import { Button, Card, Text } from "@/components/ui";
import { useText } from "@/i18n";
import { space } from "@/theme";

/** One way out, with a button for each of the changes that `fix` has: `day` and `weekly`. */
export default function FixCard({ title, note, fix, quiet, onApply, ...props }) {
  const { t, language } = useText();
  const weekly = fix.weekdays
    ? t("overlap.everyWeekday", { weekday: weekdaysText(fix.weekdays, language) })
    : t("overlap.everyWeek");
  const choice = (changes, text, variant) =>
    changes ? (
      <Button
        variant={variant}
        title={text}
        label={`${title}: ${text}`}
        style={styles.choice}
        onPress={() => onApply(changes)}
      />
    ) : null;

  return (
    <Card {...props}>
      <View style={styles.words}>
        <Text variant="heading">{title}</Text>
        <Text variant="caption">{note}</Text>
      </View>
      <View style={styles.choices}>
        {choice(fix.day, t("overlap.thisDay"), quiet ? "secondary" : "primary")}
        {choice(fix.weekly, weekly, "secondary")}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  words: { gap: 2 },
  choices: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  choice: { flexGrow: 1, paddingHorizontal: space.sm },
});
