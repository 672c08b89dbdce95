import { activeMembers, needsSortingOut, problemsOn } from "@family-planner/core";
import { router } from "expo-router";
import { Button, Row } from "@/components/ui";
import { useMe, usePlanner, useRecords } from "@/hooks/useFamily";
import { useNow } from "@/hooks/useNow";
import { useText } from "@/i18n";
import { sortOutLink } from "@/screens/overlap/links";
import { busyHours } from "./adultText";

/** Who cannot drive on the shown day, with the ways to busy times and to "Sort it out". */
export default function AdultsRow({ date }) {
  const { t } = useText();
  const { today, minutes } = useNow();
  const { isParent, plus } = useMe();
  const planner = usePlanner();
  const spans = planner.busy(date).sort((a, b) => a.startMinute - b.startMinute);
  const lines = activeMembers(useRecords("members"), plus).flatMap(({ id, displayName }) => {
    const own = spans.filter(({ memberId }) => memberId === id);
    const hours = own.map(({ busyTime }) => busyHours(busyTime, t));
    if (hours.length === 0) return [];
    const isAway = own.some(({ busyTime }) => !busyTime.start);
    return `${displayName} ${isAway ? t("busy.allDay") : hours.join(", ")}`;
  });
  const problems = date < today ? [] : problemsOn(planner, date, date === today ? minutes : 0);
  if (!isParent && lines.length === 0) return null;

  return (
    <>
      <Row
        testID="adults-row"
        icon="briefcase"
        title={t("busy.title")}
        subtitle={lines.join(" · ") || t("busy.nobody")}
        onPress={() => router.push({ pathname: "/busy", params: { date } })}
      />
      {isParent && problems.some(needsSortingOut) ? (
        <Button
          variant="secondary"
          icon="shuffle"
          title={t("sortOut.title")}
          onPress={() => router.push(sortOutLink(date))}
        />
      ) : null}
    </>
  );
}
