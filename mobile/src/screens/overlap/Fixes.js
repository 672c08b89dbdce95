import {
  acceptProblem,
  busySpansOf,
  canBeAccepted,
  findFixes,
  freeBusyDate,
  isWeeklyBusyTime,
  needsSortingOut,
  tripOf,
} from "@family-planner/core";
import { router } from "expo-router";
import { useMemo } from "react";
import { busyTitle, childNames, memberName, riderNames } from "@/components/adults/adultText";
import { itemTitle } from "@/components/day";
import { Button, confirm, goBack, ignoreSecondTap, Section, Text } from "@/components/ui";
import { useFamilyData, useMe, usePlanner } from "@/hooks/useFamily";
import { useToday } from "@/hooks/useNow";
import { useText } from "@/i18n";
import { newId, saveWithUndo } from "@/services/edits.service";
import FixCard from "./FixCard";
import { sortOutLink } from "./links";

function saveAndLeave(changes, message) {
  ignoreSecondTap();
  goBack();
  saveWithUndo(changes, message);
}

function CheckedFix({ fix, date }) {
  const { t } = useText();
  const { children, members } = useFamilyData();
  const { member } = useMe();
  const riders = tripOf(usePlanner().day(date), fix.item);
  const words = {
    name: memberName(members, fix.memberId),
    child: fix.childIds ? childNames(children, fix.childIds) : riderNames(children, riders),
    title: itemTitle(fix.item, t),
    minutes: fix.minutes,
    time: fix.start ?? fix.end,
  };
  const handleApply = async (changes) => {
    const question = t("overlap.sharedCar.question", { returnObjects: true });
    if (fix.type !== "sharedCar" || (await confirm({ ...question, destructive: false }))) {
      saveAndLeave(changes, t("overlap.fixed"));
    }
  };
  return (
    <FixCard
      testID={`fix-${fix.type}`}
      title={t(`overlap.${fix.type}.title`, words)}
      note={fix.memberId === member.id ? words.title : t(`overlap.${fix.type}.note`, words)}
      fix={fix}
      onApply={handleApply}
    />
  );
}

function ThatsFine({ problem }) {
  const { t } = useText();
  const data = useFamilyData();
  const planner = usePlanner();
  const fix = useMemo(() => acceptProblem(data, planner, problem, newId), [data, planner, problem]);
  return (
    <FixCard
      quiet
      title={t("overlap.fine.title")}
      note={t("overlap.fine.note")}
      fix={fix}
      onApply={(changes) => saveAndLeave(changes, t("overlap.fine.saved"))}
    />
  );
}

function FreeAfterAll({ busyTimes, date }) {
  const { t } = useText();
  const today = useToday();
  const name = memberName(useFamilyData().members, busyTimes[0].memberId);
  return (
    <FixCard
      quiet
      title={t("overlap.free.title", { name })}
      note={t("overlap.free.note", { title: busyTimes.map((one) => busyTitle(one, t)).join(", ") })}
      fix={{ day: busyTimes.map((one) => freeBusyDate(one, date, today)) }}
      onApply={(changes) => saveAndLeave(changes, t("common.saved"))}
    />
  );
}

function LinkButton({ href, ...props }) {
  return <Button variant="secondary" onPress={() => router.push(href)} {...props} />;
}

/** Every way out of a problem. Those that change the schedule were tried on the planner first. */
export default function Fixes({ problem }) {
  const { t } = useText();
  const data = useFamilyData();
  const planner = usePlanner();
  const { date, type, items } = problem;
  const title = t("overlap.pickup.rideTitle");
  const fixes = useMemo(
    () => findFixes(data, planner, problem, { newId, title }),
    [data, planner, problem, title],
  );
  const busyTimes = busySpansOf(planner, problem).map(({ busyTime }) => busyTime);
  const away = busyTimes.find((busyTime) => busyTime.to > date && !isWeeklyBusyTime(busyTime));
  const sortOut = needsSortingOut(problem) && (
    <Button
      variant={away ? "primary" : "secondary"}
      icon="shuffle"
      title={t(away ? "overlap.sortOutAway" : "overlap.sortOutDay")}
      onPress={() => router.replace(sortOutLink(date, away?.to))}
    />
  );
  const nothing = type === "noDriver" || type === "busy" ? "overlap.nobodyFree" : "overlap.noWays";

  return (
    <Section title={t("overlap.ways")}>
      <Text variant="caption">{t(fixes.length > 0 ? "overlap.checked" : nothing)}</Text>
      {away ? sortOut : null}
      {fixes.map((fix) => (
        <CheckedFix key={`${fix.type}:${fix.item.eventId}:${fix.memberId}`} fix={fix} date={date} />
      ))}
      {away ? null : sortOut}
      {type === "noPickup" ? (
        <LinkButton
          icon="add"
          title={t("overlap.pickup.other")}
          href={{
            pathname: "/event/add",
            params: { forEventId: items[0].eventId, anchor: "end", date },
          }}
        />
      ) : null}
      {problem.estimated ? (
        <LinkButton
          icon="alarm-outline"
          title={t("event.school.correctBell")}
          href={{ pathname: "/child/bell", params: { childId: items[0].childId } }}
        />
      ) : null}
      {busyTimes.length > 0 ? <FreeAfterAll busyTimes={busyTimes} date={date} /> : null}
      {canBeAccepted(problem) ? <ThatsFine problem={problem} /> : null}
    </Section>
  );
}
