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
import { AfterFirstPaint, Banner, EmptyState, goBack, Screen, Section } from "@/components/ui";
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

/** One problem with its fixes, and then the others. */
export default function OverlapScreen() {
  const { t, language } = useText();
  const params = useLocalSearchParams();
  const data = useFamilyData();
  const planner = usePlanner();
  const { isParent } = useMe();
  const { today, minutes } = useNow();

  const { problem, others, repeats } = useMemo(() => {
    const onDay = isDate(params.date) ? problemsOn(planner, params.date) : [];
    const upcoming = upcomingProblems(data, planner, today, minutes);
    const shown = params.pair
      ? onDay.find(({ key }) => key === params.pair)
      : (onDay[0] ?? upcoming[0]);
    const sameDay = params.date > today ? onDay : [];
    const later = upcoming.filter(({ key }) => !sameDay.some((other) => other.key === key));
    return {
      problem: shown,
      others: [...sameDay, ...later].filter(({ key }) => key !== shown?.key).slice(0, MOST_LISTED),
      repeats: shown && problemRepeats(data, planner, shown),
    };
  }, [data, planner, today, minutes, params.date, params.pair]);
  useShownProblems([params.pair, ...others.map(({ key }) => key)]);

  const when = problem && [formatDate(problem.date, language), repeats && t("overlap.repeats")];
  const isOverlap = problem && !isUncovered(problem);
  const otherProblems = others.length > 0 && (
    <Section title={t("overlap.others")}>
      {others.map((other) => (
        <ProblemBanner key={other.key} problem={other} />
      ))}
    </Section>
  );
  return (
    <Screen
      back
      title={t(isOverlap ? "overlap.title" : "overlap.uncoveredTitle")}
      subtitle={when?.filter(Boolean).join(" · ")}
    >
      {problem ? (
        <>
          <Headline problem={problem} />
          {problem.items.map((item) => (
            <ItemRow key={item.eventId} item={item} date={problem.date} />
          ))}
          {isParent ? <Fixes problem={problem} /> : null}
          <AfterFirstPaint>
            <Section title={t("overlap.whoIsWhere")}>
              <WhoIsWhere problem={problem} />
            </Section>
            {otherProblems || null}
          </AfterFirstPaint>
        </>
      ) : (
        <>
          <EmptyState
            icon="checkmark"
            title={t("overlap.gone")}
            action={t("common.close")}
            onPress={goBack}
          />
          {otherProblems || null}
        </>
      )}
    </Screen>
  );
}
