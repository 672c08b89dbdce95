import { koreanDate } from "@family-planner/core";

import { Banner, Button, showToast } from "@/components/ui";
import { useArrivalState } from "@/hooks/useArrivals";
import { useMe, useRecord, useRecords } from "@/hooks/useFamily";
import { useToday } from "@/hooks/useNow";
import { useText } from "@/i18n";
import { arriveByHand } from "@/services/arrival.service";

/** "I've arrived" on one of today's academy rides, until this parent's arrival there is known. */
export default function ArrivedButton({ item, date }) {
  const { t } = useText();
  const today = useToday();
  const { member, isParent } = useMe();
  const academy = useRecord("academies", item.academyId);
  const arrivals = useRecords("arrivals");
  const { unsent, lastSent } = useArrivalState();

  const applies = isParent && academy && item.kind === "ride" && item.status === "on";
  if (!applies || date !== today) return null;

  const isThisTap = (arrival) =>
    arrival?.rideId === item.eventId && koreanDate(Date.parse(arrival.arrivedAt)) === date;
  const isThisRide = (arrival) =>
    arrival.memberId === member.id &&
    arrival.date === date &&
    arrival.eventIds.includes(item.eventId);
  if (isThisTap(lastSent) || arrivals.some(isThisRide)) return null;
  if (unsent.some(isThisTap)) {
    return <Banner tone="neutral" icon="time" title={t("arrivals.byHand.waiting")} />;
  }

  async function handlePress() {
    showToast(t(`arrivals.byHand.${await arriveByHand(item)}`));
  }
  return (
    <Button
      variant="secondary"
      icon="location"
      title={t("arrivals.byHand.action")}
      onPress={handlePress}
    />
  );
}
