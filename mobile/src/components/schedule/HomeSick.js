import { homeSick } from "@family-planner/core";
import { Button, ignoreSecondTap } from "@/components/ui";
import { useMe, usePlanner } from "@/hooks/useFamily";
import { useNow } from "@/hooks/useNow";
import { useText } from "@/i18n";
import { saveWithUndo } from "@/services/edits.service";

/** Clears what is left of a child's day, and collects the make-ups. */
export default function HomeSick({ child, date }) {
  const { t } = useText();
  const { isParent } = useMe();
  const { today, minutes } = useNow();
  const planner = usePlanner();
  if (!isParent || date < today) return null;
  const changes = homeSick(planner, child.id, date, date === today ? minutes : 0);
  if (changes.length === 0) return null;

  const handlePress = () => {
    const makeups = changes.filter(({ collection }) => collection === "absences").length;
    ignoreSecondTap();
    saveWithUndo(
      changes,
      t(makeups > 0 ? "classes.sick.doneWithMakeups" : "classes.sick.done", {
        name: child.name,
        makeups,
      }),
    );
  };
  return (
    <Button
      variant="plain"
      icon="thermometer-outline"
      title={t(date === today ? "classes.sick.today" : "classes.sick.thisDay")}
      onPress={handlePress}
    />
  );
}
