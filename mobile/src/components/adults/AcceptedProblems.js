import { takeBackAccepted } from "@family-planner/core";
import { itemTitle } from "@/components/day";
import { Banner, Button, ignoreSecondTap } from "@/components/ui";
import { useMe, usePlanner } from "@/hooks/useFamily";
import { useText } from "@/i18n";
import { saveWithUndo } from "@/services/edits.service";
import { weekdaysText } from "./adultText";

/** What a parent has said "That's fine" to about this item, with a way to take it back. */
export default function AcceptedProblems({ item, date }) {
  const { t, language } = useText();
  const { isParent } = useMe();
  const planner = usePlanner();
  const own = planner.day(date).accepted.filter(({ eventIds }) => eventIds.includes(item.eventId));

  return own.map((accepted) => {
    const otherId = accepted.eventIds.find((id) => id !== item.eventId);
    const weekdays = accepted.records.flatMap((record) => record.weekdays ?? []);
    const handleTakeBack = () => {
      ignoreSecondTap();
      saveWithUndo(takeBackAccepted(accepted), t("overlap.fine.takenBack"));
    };
    return (
      <Banner
        key={otherId ?? item.eventId}
        testID="accepted-problem"
        tone="neutral"
        icon="checkmark-circle"
        title={t(`overlap.fine.${accepted.type}`, {
          title: otherId && itemTitle(planner.item(otherId, date), t),
        })}
        message={
          weekdays.length > 0
            ? t("overlap.everyWeekday", { weekday: weekdaysText(weekdays, language) })
            : t("overlap.thisDay")
        }
      >
        {isParent ? (
          <Button variant="plain" title={t("overlap.fine.takeBack")} onPress={handleTakeBack} />
        ) : null}
      </Banner>
    );
  });
}
