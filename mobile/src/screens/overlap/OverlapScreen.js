import {
  busySpansOf,
  formatDate,
  isDate,
  isUncovered,
  problemHeadline,
  problemParams,
  problemRepeats,
  problemsOn,
  upcomingProblems,
} from "@family-planner/core";
import { useLocalSearchParams } from "expo-router";
import { useMemo } from "react";
import { busyTitle, busyWhen } from "@/components/adults/adultText";
import { ItemRow, ProblemBanner } from "@/components/day";
import { Banner, EmptyState, goBack, Screen, Section } from "@/components/ui";
import { useFamilyData, useMe, usePlanner } from "@/hooks/useFamily";
import { useNow } from "@/hooks/useNow";
import useShownProblems from "@/hooks/useShownProblems";
import { useText } from "@/i18n";
import Fixes from "./Fixes";
import WhoIsWhere from "./WhoIsWhere";

const MOST_LISTED = 20;

function Headline({ problem }) {
  const text = useText();
  const { t, language } = text;
  const cause = busySpansOf(usePlanner(), problem)
    .map(({ busyTime }) => `${busyTitle(busyTime, t)} · ${busyWhen(busyTime, text)}`)
    .join("\n");
  return (
    <Banner
      testID="problem-headline"
      tone={problem.estimated ? "warning" : "danger"}
      title={problemHeadline(problemParams(useFamilyData(), problem), language)}
      message={problem.estimated ? t("overlap.estimated") : cause}
    />
  );
}

function OtherProblems({ date, shownKey }) {
  const { t } = useText();
  const data = useFamilyData();
  const planner = usePlanner();
  const { today, minutes } = useNow();
  const others = useMemo(() => {
    const sameDay = date > today ? problemsOn(planner, date) : [];
    const later = upcomingProblems(data, planner, today, minutes).filter(
      ({ key }) => !sameDay.some((other) => other.key === key),
    );
    return [...sameDay, ...later].filter(({ key }) => key !== shownKey).slice(0, MOST_LISTED);
  }, [data, planner, today, minutes, date, shownKey]);
  useShownProblems([shownKey, ...others.map(({ key }) => key)]);

  if (others.length === 0) return null;
  return (
    <Section title={t("overlap.others")}>
      {others.map((other) => (
        <ProblemBanner key={other.key} problem={other} />
      ))}
    </Section>
  );
}

/** One problem with its fixes, and then the others. */
export default function OverlapScreen() {
  const { t, language } = useText();
  const params = useLocalSearchParams();
  const data = useFamilyData();
  const planner = usePlanner();
  const { isParent } = useMe();
  const { today, minutes } = useNow();
  const date = isDate(params.date) ? params.date : null;

  const { problem, repeats } = useMemo(() => {
    const onDay = date ? problemsOn(planner, date) : [];
    const shown = params.pair
      ? onDay.find(({ key }) => key === params.pair)
      : (onDay[0] ?? upcomingProblems(data, planner, today, minutes)[0]);
    return { problem: shown, repeats: shown && problemRepeats(data, planner, shown) };
  }, [data, planner, today, minutes, date, params.pair]);
  const others = <OtherProblems date={date} shownKey={problem?.key} />;

  if (!problem) {
    return (
      <Screen back title={t("overlap.goneTitle")}>
        <EmptyState
          icon="checkmark"
          title={t("overlap.gone")}
          action={t("common.close")}
          onPress={goBack}
        />
        {others}
      </Screen>
    );
  }
  const when = [formatDate(problem.date, language), repeats && t("overlap.repeats")];
  return (
    <Screen
      back
      title={t(isUncovered(problem) ? "overlap.uncoveredTitle" : "overlap.title")}
      subtitle={when.filter(Boolean).join(" · ")}
    >
      <Headline problem={problem} />
      {problem.items.map((item) => (
        <ItemRow key={item.eventId} item={item} date={problem.date} />
      ))}
      {isParent ? <Fixes problem={problem} /> : null}
      <Section title={t("overlap.whoIsWhere")}>
        <WhoIsWhere problem={problem} />
      </Section>
      {others}
    </Screen>
  );
}
