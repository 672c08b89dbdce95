import { classWeekdays } from "@family-planner/core";
import { useMemo } from "react";
import { itemTitle } from "@/components/day";
import { useFamilyData } from "@/hooks/useFamily";
import { useText } from "@/i18n";

/** What a ride's form needs to know of its class, which may be the school day. */
export default function useFollowedClass(item, date) {
  const { t } = useText();
  const data = useFamilyData();
  return useMemo(
    () =>
      item && {
        title: itemTitle(item, t),
        weekdays: classWeekdays(data, item.eventId, date),
        isOnce: Boolean(item.event?.date),
      },
    [data, item, date, t],
  );
}
