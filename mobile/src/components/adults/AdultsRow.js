import { activeMembers, needsSortingOut } from "@family-planner/core";
import { router } from "expo-router";
import { memo } from "react";
import { Button, Row } from "@/components/ui";
import { useMe, usePlanner, useRecords } from "@/hooks/useFamily";
import useProblems from "@/hooks/useProblems";
import { useText } from "@/i18n";
import { sortOutLink } from "@/screens/overlap/links";
import { busyHours } from "./adultText";

/** Work and then a dinner are one stretch to whoever needs a driver. */
function inStretches(spans) {
  const stretches = [];
  for (const { busyTime } of spans.sort((a, b) => a.startMinute - b.startMinute)) {
    const { start, end } = busyTime;
    if (!start) return [busyTime];
    const last = stretches.at(-1);
    if (!last || last.end < start) stretches.push({ start, end });
    else if (last.end < end) last.end = end;
  }
  return stretches;
}

/** Who cannot drive on the shown day, with the ways to busy times and to "Sort it out". */
export default memo(function AdultsRow({ date }) {
  const { t } = useText();
  const { isParent, plus } = useMe();
  const spans = usePlanner().busy(date);
  const lines = activeMembers(useRecords("members"), plus).flatMap(({ id, displayName }) => {
    const own = inStretches(spans.filter(({ memberId }) => memberId === id));
    const hours = own.map((stretch) => busyHours(stretch, t)).join(", ");
    return hours ? `${displayName} ${hours}` : [];
  });
  const isInUse = useRecords("busyTimes").length > 0;
  const problems = useProblems(date);
  if (!isParent && lines.length === 0) return null;

  return (
    <>
      <Row
        testID="adults-row"
        icon="briefcase"
        title={t("busy.title")}
        subtitle={lines.join("\n") || t(isInUse ? "busy.nobody" : "busy.invitation")}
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
});
