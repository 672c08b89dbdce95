import { findRecord, formatDate, tripOf } from "@family-planner/core";
import { StyleSheet, View } from "react-native";
import { itemTitle } from "@/components/day";
import { Button, Card, confirm, Text } from "@/components/ui";
import { useFamilyData, useMe, usePlanner } from "@/hooks/useFamily";
import { useText } from "@/i18n";
import { space } from "@/theme";

export default function FixCard({ fix, date, onApply }) {
  const { t, language } = useText();
  const { children, members } = useFamilyData();
  const { member } = useMe();
  const riders = tripOf(usePlanner().day(date), fix.item).map(
    ({ childId }) => findRecord(children, childId).name,
  );
  const words = {
    name: findRecord(members, fix.memberId)?.displayName,
    child: riders.join(", "),
    title: itemTitle(fix.item, t),
    minutes: fix.minutes,
    time: fix.start ?? fix.end,
    weekday: formatDate(date, language, "weekday"),
  };
  const title = t(`overlap.${fix.type}.title`, words);
  const isMine = fix.type === "driver" && fix.memberId === member.id;
  // A driver and a dismissal are kept by weekday; other fixes change all of the ride's days.
  const weekly = t(
    fix.type === "driver" || fix.type === "dismissal"
      ? "overlap.everyWeekday"
      : "overlap.everyWeek",
    words,
  );

  const handleApply = async (changes) => {
    const question = {
      ...t("overlap.sharedCar.question", { returnObjects: true }),
      destructive: false,
    };
    if (fix.type !== "sharedCar" || (await confirm(question))) onApply(changes);
  };
  const choice = (changes, text, variant) =>
    changes ? (
      <Button
        variant={variant}
        title={text}
        label={`${title}: ${text}`}
        style={styles.choice}
        onPress={() => handleApply(changes)}
      />
    ) : null;

  return (
    <Card testID={`fix-${fix.type}`}>
      <View style={styles.words}>
        <Text variant="heading">{title}</Text>
        <Text variant="caption">{isMine ? words.title : t(`overlap.${fix.type}.note`, words)}</Text>
      </View>
      <View style={styles.choices}>
        {choice(fix.day, t("overlap.thisDay"), "primary")}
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
