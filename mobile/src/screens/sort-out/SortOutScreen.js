import { activeMembers, addDays, formatDate, problemsOn } from "@family-planner/core";
import { router, useLocalSearchParams } from "expo-router";
import { View } from "react-native";
import { datesText, riderNames } from "@/components/adults/adultText";
import { Field } from "@/components/form";
import {
  AfterFirstPaint,
  Banner,
  Button,
  Chip,
  Chips,
  EmptyState,
  goBack,
  ignoreSecondTap,
  Screen,
} from "@/components/ui";
import { useFamilyData, useMe, usePlanner } from "@/hooks/useFamily";
import useShownProblems from "@/hooks/useShownProblems";
import { useText } from "@/i18n";
import { saveWithUndo } from "@/services/edits.service";
import SortOutDay from "./SortOutDay";
import useSortOut from "./useSortOut";

const MOST_NAMED = 4;
const DAYS_IN_VIEW = 3;

function Helpers({ guardians, helperIds, onToggle }) {
  const { t } = useText();
  return (
    <Field label={t("sortOut.helpers")}>
      <View role="group" aria-label={t("sortOut.helpers")}>
        <Chips>
          {guardians.map(({ id, displayName }) => (
            <Chip
              key={id}
              title={displayName}
              selected={helperIds.includes(id)}
              onPress={() => onToggle(id)}
            />
          ))}
        </Chips>
      </View>
    </Field>
  );
}

function Verdict({ days }) {
  const { t, language } = useText();
  const { children } = useFamilyData();
  const left = days.flatMap(({ date, lines }) =>
    lines
      .filter(({ memberId }) => !memberId)
      .map(
        ({ rides }) =>
          `${formatDate(date, language)} ${rides[0].start} ${riderNames(children, rides)}`,
      ),
  );
  if (left.length === 0 && days.some(({ tooLarge }) => tooLarge)) return null;
  const named = [...left.slice(0, MOST_NAMED), ...(left.length > MOST_NAMED ? ["…"] : [])];
  return (
    <Banner
      testID="sort-out-verdict"
      aria-live="polite"
      tone={left.length > 0 ? "danger" : "success"}
      title={t(left.length > 0 ? "sortOut.left" : "sortOut.covered", { rides: left.length })}
      message={named.join("\n")}
    />
  );
}

export default function SortOutScreen() {
  const { t, language } = useText();
  const params = useLocalSearchParams();
  const { members } = useFamilyData();
  const { plus } = useMe();
  const proposal = useSortOut(params);
  const days = proposal.days.filter(({ lines, tooLarge }) => lines.length > 0 || tooLarge);
  const changed = days.flatMap(({ lines }) => lines).filter(({ changes }) => changes.length > 0);
  const guardians = activeMembers(members, plus).filter(({ role }) => role === "guardian");
  const planner = usePlanner();
  useShownProblems(days.flatMap(({ date }) => problemsOn(planner, date).map(({ key }) => key)));

  const handleApply = () => {
    ignoreSecondTap();
    if (proposal.isCut) router.setParams({ from: addDays(proposal.to, 1) });
    else goBack();
    const changes = changed.flatMap((line) => line.changes);
    if (changes.length > 0) saveWithUndo(changes, t("sortOut.applied", { rides: changed.length }));
  };
  const cards = days.map((day) => (
    <SortOutDay
      key={day.date}
      day={day}
      startsOpen={days.length === 1}
      onPin={proposal.pin}
      onHandOver={proposal.handOver}
    />
  ));
  const idleTitle = t(proposal.isCut ? "sortOut.nextDays" : "common.close");
  return (
    <Screen
      back
      title={t("sortOut.title")}
      subtitle={datesText(proposal, language)}
      footer={
        <Button
          variant={changed.length > 0 ? "primary" : "secondary"}
          title={changed.length > 0 ? t("sortOut.apply", { rides: changed.length }) : idleTitle}
          onPress={handleApply}
        />
      }
    >
      {proposal.isCut ? <Banner title={t("sortOut.cut")} /> : null}
      {days.length === 0 ? (
        <EmptyState icon="car-outline" title={t("sortOut.noRides")} />
      ) : (
        <>
          {guardians.length > 0 ? (
            <Helpers
              guardians={guardians}
              helperIds={proposal.helperIds}
              onToggle={proposal.toggleHelper}
            />
          ) : null}
          <Verdict days={days} />
        </>
      )}
      {cards.slice(0, DAYS_IN_VIEW)}
      <AfterFirstPaint>{cards.slice(DAYS_IN_VIEW)}</AfterFirstPaint>
    </Screen>
  );
}
