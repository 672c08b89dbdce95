import { formatDate, problemHeadline, problemParams } from "@family-planner/core";
import { router } from "expo-router";
import { Banner } from "@/components/ui";
import { useFamilyData, useMe } from "@/hooks/useFamily";
import { useText } from "@/i18n";
import { problemLink } from "@/screens/overlap/links";
import { toneOf } from "./problemMarks";

/** Links an entry of `problemsOn` to its fixes. It names its date unless that is `shownDate`. */
export default function ProblemBanner({ problem, shownDate, moreCount }) {
  const { t, language } = useText();
  const { isParent } = useMe();
  const data = useFamilyData();
  const notes = [
    problem.date !== shownDate && formatDate(problem.date, language),
    moreCount > 0 && t("overlap.more", { number: moreCount }),
  ];
  return (
    <Banner
      testID="overlap-banner"
      tone={toneOf([problem])}
      title={problemHeadline(problemParams(data, problem), language)}
      message={notes.filter(Boolean).join(" · ")}
      action={isParent ? t("overlap.fix") : undefined}
      onPress={() => router.push(problemLink(problem))}
    />
  );
}
