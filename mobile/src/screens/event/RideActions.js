import {
  availability,
  changeDay,
  markRideDone,
  NONE,
  swapDriver,
  tripOf,
} from "@family-planner/core";
import ArrivedButton from "@/components/arrivals/ArrivedButton";
import { LeaveReminderOffer } from "@/components/arrivals/LeaveReminderSetting";
import { Button, Chip, Chips, ignoreSecondTap, Section } from "@/components/ui";
import { useFamilyData, useMe, usePlanner } from "@/hooks/useFamily";
import { useText } from "@/i18n";
import { saveWithUndo } from "@/services/edits.service";

/** Who takes this ride today, and whether it is done. Guardians may only mark it done. */
export default function RideActions({ item, date }) {
  const { t } = useText();
  const planner = usePlanner();
  const { isParent } = useMe();
  const drivers = [
    ...availability(useFamilyData(), planner, item, date).map(({ member, reason }) => ({
      id: member.id,
      title: reason
        ? t(`event.unavailable.${reason}`, { title: member.displayName })
        : member.displayName,
    })),
    { id: null, title: t("event.nobody") },
  ];

  const handleSwap = (memberId) =>
    saveWithUndo(swapDriver(planner, item, date, memberId), t("event.driverChanged"));
  const handleDone = () => {
    const doneAt = item.doneAt ? null : new Date().toISOString();
    ignoreSecondTap();
    saveWithUndo(markRideDone(planner, item, date, doneAt), t("common.saved"));
  };
  const handleSeparate = () =>
    saveWithUndo([changeDay(item.eventId, date, { tripId: NONE })], t("common.saved"));

  return (
    <>
      {isParent ? (
        <Section title={t(item.mode === "car" ? "event.driverThisDay" : "event.escortThisDay")}>
          <Chips>
            {drivers.map(({ id, title }) => (
              <Chip
                key={String(id)}
                title={title}
                selected={id === item.driverMemberId}
                onPress={() => id === item.driverMemberId || handleSwap(id)}
              />
            ))}
          </Chips>
        </Section>
      ) : null}
      <ArrivedButton item={item} date={date} />
      <Button
        variant={item.doneAt ? "secondary" : "primary"}
        icon={item.doneAt ? "arrow-undo" : "checkmark"}
        title={t(item.doneAt ? "event.markNotDone" : "event.markDone")}
        onPress={handleDone}
      />
      <LeaveReminderOffer item={item} date={date} />
      {isParent && tripOf(planner.day(date), item).length > 1 ? (
        <Button
          variant="secondary"
          icon="git-branch-outline"
          title={t("event.rideSeparately")}
          onPress={handleSeparate}
        />
      ) : null}
    </>
  );
}
