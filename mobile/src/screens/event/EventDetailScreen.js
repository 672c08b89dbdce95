import { formatDate, holidayName, takesTime } from "@family-planner/core";
import { router } from "expo-router";
import AcceptedProblems from "@/components/adults/AcceptedProblems";
import { ItemRow, ProblemBanner, problemsOf } from "@/components/day";
import { Banner, Button, GoneScreen, Screen } from "@/components/ui";
import { useMe, usePlanner } from "@/hooks/useFamily";
import useProblems from "@/hooks/useProblems";
import { useText } from "@/i18n";
import SchoolQuestion from "../today/SchoolQuestion";
import ClassRides from "./ClassRides";
import DayActions from "./DayActions";
import EventFacts from "./EventFacts";
import RideActions from "./RideActions";
import SchoolFacts from "./SchoolFacts";
import useLinkedItem from "./useLinkedItem";

const EXPLAINED = ["class", "holiday", "dismissal"];

export default function EventDetailScreen() {
  const { t, language } = useText();
  const { isParent } = useMe();
  const planner = usePlanner();
  const { item, date } = useLinkedItem();
  const problems = useProblems(date);
  if (!item) return <GoneScreen title={t("event.detailTitle")} />;

  const handleEdit = () =>
    router.push({ pathname: "/event/edit", params: { id: item.eventId, date } });

  return (
    <Screen
      back
      title={t(`common.kind.${item.kind}`)}
      subtitle={formatDate(date, language, "long")}
      actions={
        isParent && item.event ? (
          <Button variant="secondary" title={t("common.edit")} onPress={handleEdit} />
        ) : null
      }
    >
      <ItemRow item={item} date={date} linked={false} />
      {problemsOf(item, problems, planner.day(date)).map((problem) => (
        <ProblemBanner key={problem.key} problem={problem} shownDate={date} />
      ))}
      <AcceptedProblems item={item} date={date} />
      {EXPLAINED.includes(item.offBecause) ? (
        <Banner
          tone="neutral"
          title={t(`event.offBecause.${item.offBecause}`, {
            holiday: holidayName(date, language),
          })}
        />
      ) : null}
      {item.status === "unknown" && isParent ? <SchoolQuestion item={item} date={date} /> : null}
      {item.event ? <EventFacts item={item} date={date} /> : <SchoolFacts item={item} />}
      {item.kind === "ride" && takesTime(item) ? <RideActions item={item} date={date} /> : null}
      {item.kind === "ride" ? null : <ClassRides item={item} date={date} />}
      {isParent ? <DayActions item={item} date={date} /> : null}
    </Screen>
  );
}
