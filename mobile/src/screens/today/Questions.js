import { memo } from "react";
import PickupQuestion from "@/components/adults/PickupQuestion";
import { LeaveReminderQuestion } from "@/components/arrivals/LeaveReminderSetting";
import { ExactAlarmQuestion } from "@/components/ExactAlarms";
import HolidayQuestion from "@/components/schedule/HolidayQuestion";
import { useMe } from "@/hooks/useFamily";
import CachedSchoolData from "./CachedSchoolData";
import NewSchoolYearBanner from "./NewSchoolYearBanner";
import SchoolQuestion from "./SchoolQuestion";

/** The same whichever day and child the clock shows. */
const FamilyQuestions = memo(function FamilyQuestions({ today }) {
  return (
    <>
      <HolidayQuestion today={today} />
      <PickupQuestion />
      <LeaveReminderQuestion today={today} />
      <ExactAlarmQuestion />
    </>
  );
});

/** What the app needs to hear or say. It goes under My rides, so that it never pushes them down. */
export default function Questions({ items, date, today }) {
  const { isParent } = useMe();
  const unknown = items.filter(({ status }) => status === "unknown" && isParent && date >= today);
  return (
    <>
      <NewSchoolYearBanner />
      {unknown.map((item) => (
        <SchoolQuestion key={item.eventId} item={item} date={date} />
      ))}
      <FamilyQuestions today={today} />
      <CachedSchoolData items={items} date={date} today={today} />
    </>
  );
}
