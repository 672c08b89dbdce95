import { findRecord, formatDate, segmentsOf, tripOf, weekdayName } from "@family-planner/core";
import { itemTitle } from "@/components/day";
import { MONDAY_FIRST } from "@/components/form";
import { useFamilyData, usePlanner } from "@/hooks/useFamily";
import { useText } from "@/i18n";
import Facts from "./Facts";

export default function EventFacts({ item, date }) {
  const { t, language } = useText();
  const data = useFamilyData();
  const planner = usePlanner();
  const { event } = item;
  const { endsOn } = segmentsOf(data, item.eventId).pop();
  const academy = findRecord(data.academies, item.academyId);
  const lesson = event.anchor && planner.item(item.forEventId, date);
  const days = MONDAY_FIRST.filter((weekday) => event.weekdays?.includes(weekday)).map((weekday) =>
    weekdayName(weekday, language),
  );
  const repeats = [
    days.length > 0 && t("event.every", { days: days.join(language === "ko" ? "·" : ", ") }),
    endsOn && t("event.until", { date: formatDate(endsOn, language, "full") }),
  ];
  const riders = tripOf(planner.day(date), item).map(
    ({ childId }) => findRecord(data.children, childId).name,
  );
  const moved = !event.anchor && (event.start !== item.start || event.end !== item.end);

  return (
    <Facts
      facts={[
        ["repeat", repeats.filter(Boolean).join(" · ")],
        ["time-outline", moved && t("event.usually", event)],
        ["location-outline", [academy?.name, academy?.address].filter(Boolean).join(" · ")],
        [
          "pin-outline",
          event.location && `${event.location.lat.toFixed(5)}, ${event.location.lng.toFixed(5)}`,
        ],
        ["link-outline", lesson && t("event.follows", { title: itemTitle(lesson, t) })],
        ["people-outline", riders.length > 1 && t("event.together", { names: riders.join(", ") })],
        [
          "speedometer-outline",
          item.travelMinutes > 0 && t("event.travelTakes", { minutes: item.travelMinutes }),
        ],
      ]}
    />
  );
}
