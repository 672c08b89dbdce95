import {
  driverWeekdays,
  findRecord,
  formatDate,
  rideWeekdays,
  segmentsOf,
  tripOf,
} from "@family-planner/core";
import { weekdaysText } from "@/components/adults/adultText";
import { itemTitle } from "@/components/day";
import { rhythmText, scheduleText } from "@/components/schedule/scheduleText";
import { useFamilyData, usePlanner } from "@/hooks/useFamily";
import { useText } from "@/i18n";
import Facts from "./Facts";

/** The schedule on this date, then each later change to it, then the last day. */
function scheduleLines(data, { event, eventId }, lesson, date, text) {
  if (event.date || lesson?.event?.date) return [];
  const { t, language } = text;
  const describe = (segment, on) => {
    if (!segment.forEventId) return scheduleText(segment, text);
    const days = weekdaysText(rideWeekdays(data, segment, on), language);
    return rhythmText(lesson?.event?.everyWeeks, days, t);
  };
  const segments = segmentsOf(data, eventId);
  let standing = describe(event, date);
  const lines = [standing];
  for (const segment of segments.filter(({ startsOn }) => startsOn > date)) {
    const schedule = describe(segment, segment.startsOn);
    const from = formatDate(segment.startsOn, language);
    if (schedule !== standing) lines.push(t("event.scheduleFrom", { date: from, schedule }));
    standing = schedule;
  }
  const { endsOn } = segments.at(-1);
  return endsOn
    ? [...lines, t("event.until", { date: formatDate(endsOn, language, "full") })]
    : lines;
}

function usualDrivers(data, { kind, event, eventId }, date, language) {
  if (kind !== "ride" || event.date) return [];
  return data.members.flatMap(({ id, displayName }) => {
    const weekdays = driverWeekdays(data, eventId, date, id);
    return weekdays.length > 0 ? [`${displayName}: ${weekdaysText(weekdays, language)}`] : [];
  });
}

export default function EventFacts({ item, date }) {
  const text = useText();
  const { t, language } = text;
  const data = useFamilyData();
  const planner = usePlanner();
  const { event } = item;
  const academy = findRecord(data.academies, item.academyId);
  const lesson = item.forEventId && planner.item(item.forEventId, date);
  const riders = tripOf(planner.day(date), item).map(
    ({ childId }) => findRecord(data.children, childId).name,
  );

  return (
    <Facts
      facts={[
        ["document-text-outline", item.memo || lesson?.memo],
        ["repeat", scheduleLines(data, item, lesson, date, text).join("\n")],
        ["person-outline", usualDrivers(data, item, date, language).join(" / ")],
        ["location-outline", [academy?.name, academy?.address].filter(Boolean).join(" · ")],
        [
          "pin-outline",
          event.location && `${event.location.lat.toFixed(5)}, ${event.location.lng.toFixed(5)}`,
        ],
        [
          "link-outline",
          lesson && event.anchor && t("event.follows", { title: itemTitle(lesson, t) }),
        ],
        ["people-outline", riders.length > 1 && t("event.together", { names: riders.join(", ") })],
        [
          "speedometer-outline",
          item.travelMinutes > 0 && t("event.travelTakes", { minutes: item.travelMinutes }),
        ],
      ]}
    />
  );
}
