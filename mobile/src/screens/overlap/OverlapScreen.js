import {
  findFixes,
  formatDate,
  isDate,
  isUncovered,
  overlapHeadline,
  overlapParams,
  overlapRepeats,
  problemsOn,
  upcomingProblems,
} from "@family-planner/core";
import { router, useLocalSearchParams } from "expo-router";
import { useMemo } from "react";
import { ItemRow, ProblemBanner } from "@/components/day";
import {
  AfterFirstPaint,
  Banner,
  Button,
  EmptyState,
  goBack,
  Screen,
  Section,
  Text,
} from "@/components/ui";
import { useFamilyData, useMe, usePlanner } from "@/hooks/useFamily";
import { useToday } from "@/hooks/useNow";
import { useText } from "@/i18n";
import { saveWithUndo } from "@/services/edits.service";
import FixCard from "./FixCard";
import WhoIsWhere from "./WhoIsWhere";

const MOST_LISTED = 20;

function Fixes({ overlap }) {
  const { t } = useText();
  const data = useFamilyData();
  const planner = usePlanner();
  const fixes = useMemo(() => findFixes(data, planner, overlap), [data, planner, overlap]);
  const handleApply = (changes) => {
    goBack();
    saveWithUndo(changes, t("overlap.fixed"));
  };
  const handleBell = () =>
    router.push({ pathname: "/child/bell", params: { childId: overlap.items[0].childId } });

  return (
    <Section title={t("overlap.ways")}>
      <Text variant="caption">{t(fixes.length ? "overlap.checked" : "overlap.noWays")}</Text>
      {fixes.map((fix) => (
        <FixCard
          key={`${fix.type}:${fix.item.eventId}:${fix.memberId}`}
          fix={fix}
          date={overlap.date}
          onApply={handleApply}
        />
      ))}
      {overlap.estimated ? (
        <Button
          variant="secondary"
          icon="alarm-outline"
          title={t("event.school.correctBell")}
          onPress={handleBell}
        />
      ) : null}
    </Section>
  );
}

const isOverlap = (problem) => !isUncovered(problem);

export default function OverlapScreen() {
  const { t, language } = useText();
  const params = useLocalSearchParams();
  const data = useFamilyData();
  const planner = usePlanner();
  const { isParent } = useMe();
  const today = useToday();

  const { overlap, others } = useMemo(() => {
    const onDay = isDate(params.date) ? problemsOn(planner, params.date).filter(isOverlap) : [];
    const upcoming = upcomingProblems(data, planner, today).filter(isOverlap);
    const shown = params.pair
      ? onDay.find(({ key }) => key === params.pair)
      : (onDay[0] ?? upcoming[0]);
    const later = upcoming.filter(({ key }) => !onDay.some((other) => other.key === key));
    return { overlap: shown, others: [...onDay, ...later].filter((other) => other !== shown) };
  }, [data, planner, today, params.date, params.pair]);

  const when = overlap && [
    formatDate(overlap.date, language),
    overlapRepeats(data, planner, overlap) && t("overlap.repeats"),
  ];
  return (
    <Screen back title={t("overlap.title")} subtitle={when?.filter(Boolean).join(" · ")}>
      {overlap ? (
        <>
          <Banner
            tone={overlap.estimated ? "warning" : "danger"}
            title={overlapHeadline(overlapParams(data, overlap), language)}
            message={overlap.estimated ? t("overlap.estimated") : undefined}
          />
          {overlap.items.map((item) => (
            <ItemRow key={item.eventId} item={item} date={overlap.date} />
          ))}
          {isParent ? <Fixes overlap={overlap} /> : null}
          <AfterFirstPaint>
            <Section title={t("overlap.whoIsWhere")}>
              <WhoIsWhere overlap={overlap} />
            </Section>
          </AfterFirstPaint>
        </>
      ) : (
        <EmptyState
          icon="checkmark"
          title={t("overlap.gone")}
          action={t("common.close")}
          onPress={goBack}
        />
      )}
      {others.length ? (
        <AfterFirstPaint>
          <Section title={t("overlap.others")}>
            {others.slice(0, MOST_LISTED).map((other) => (
              <ProblemBanner key={other.key} problem={other} />
            ))}
          </Section>
        </AfterFirstPaint>
      ) : null}
    </Screen>
  );
}
