import PickupQuestion from "@/components/adults/PickupQuestion";
import AlertsStoppedBanner from "@/components/arrivals/AlertsStoppedBanner";
import { LeaveReminderQuestion } from "@/components/arrivals/LeaveReminderSetting";
import { ExactAlarmQuestion } from "@/components/ExactAlarms";
import HolidayQuestion from "@/components/schedule/HolidayQuestion";
import { useMe } from "@/hooks/useFamily";
import CachedSchoolData from "./CachedSchoolData";
import NewSchoolYearBanner from "./NewSchoolYearBanner";
import SchoolQuestion from "./SchoolQuestion";

/** What the app needs to hear or say. It goes under My rides, so that it never pushes them down. */
export default function Questions({ items, date, today }) {
  const { isParent } = useMe();
  const unknown = items.filter(({ status }) => status === "unknown" && isParent && date >= today);
  return (
    <>
      <AlertsStoppedBanner />
      <NewSchoolYearBanner />
      {unknown.map((item) => (
        <SchoolQuestion key={item.eventId} item={item} date={date} />
      ))}
      <HolidayQuestion today={today} />
      <PickupQuestion />
      <LeaveReminderQuestion today={today} />
      <ExactAlarmQuestion />
      <CachedSchoolData items={items} date={date} today={today} />
    </>
  );
}
