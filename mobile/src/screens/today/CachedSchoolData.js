import { daysBetween, formatDate, koreanDate } from "@family-planner/core";
import { useSelector } from "react-redux";
import { Banner } from "@/components/ui";
import { useText } from "@/i18n";

// School data is refreshed weekly, so anything older means that the service is not answering.
const FRESH_DAYS = 8;

/** Says how old the day's school data is, when it cannot be brought up to date. */
export default function CachedSchoolData({ items, date, today }) {
  const { t, language } = useText();
  const offline = useSelector((state) => state.status.offline);
  const [oldest] = items.flatMap(({ schoolDay }) => schoolDay?.fetchedAt ?? []).sort();
  if (!oldest || date < today) return null;
  const fetchedOn = koreanDate(Date.parse(oldest));
  if (!offline && daysBetween(fetchedOn, today) <= FRESH_DAYS) return null;
  return (
    <Banner
      tone="warning"
      icon="time"
      title={t("today.school.fetched", { date: formatDate(fetchedOn, language, "day") })}
    />
  );
}
