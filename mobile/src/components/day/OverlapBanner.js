import { formatDate, overlapHeadline, overlapParams } from "@family-planner/core";
import { router } from "expo-router";
import { Banner } from "@/components/ui";
import { useFamilyData } from "@/hooks/useFamily";
import { useText } from "@/i18n";

/** Links an entry of `overlapsOn` to its fixes. It names its date unless that is `shownDate`. */
export default function OverlapBanner({ overlap, shownDate, moreCount }) {
  const { t, language } = useText();
  const data = useFamilyData();
  const { date, key, estimated } = overlap;
  const notes = [
    date !== shownDate && formatDate(date, language),
    moreCount > 0 && t("overlap.more", { number: moreCount }),
  ];
  return (
    <Banner
      testID="overlap-banner"
      tone={estimated ? "warning" : "danger"}
      title={overlapHeadline(overlapParams(data, overlap), language)}
      message={notes.filter(Boolean).join(" · ")}
      action={t("overlap.fix")}
      onPress={() => router.push({ pathname: "/overlap", params: { date, pair: key } })}
    />
  );
}
