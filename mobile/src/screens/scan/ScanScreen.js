import { formatDate, koreanDate, LIMITS } from "@family-planner/core";
import { router } from "expo-router";
import { StyleSheet, View } from "react-native";
import PlanNeeded from "@/components/PlanNeeded";
import { Banner, Button, Card, EmptyState, Screen, Text } from "@/components/ui";
import { useMe, useRecords } from "@/hooks/useFamily";
import { useText } from "@/i18n";
import { apiErrorText } from "@/services/api";
import { colors, radius, space } from "@/theme";
import ScanReview from "./ScanReview";
import useScan from "./useScan";

function Progress({ step, share, onCancel }) {
  const { t } = useText();
  const percent = Math.round(share * 100);
  return (
    <Card style={styles.progress}>
      <Text variant="heading">{t(`scan.step.${step}`)}</Text>
      <View
        role="progressbar"
        aria-label={t(`scan.step.${step}`)}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}
      >
        <View style={[styles.bar, { width: `${percent}%` }]} />
      </View>
      <Button variant="plain" title={t("common.cancel")} onPress={onCancel} />
    </Card>
  );
}

function Start({ remaining, onPick }) {
  const { t, language } = useText();
  const { family, plus } = useMe();
  const hasChildren = useRecords("children").length > 0;
  if (!plus)
    return <PlanNeeded icon="scan" message={t("scan.offer", { limit: LIMITS.scansPerYear })} />;
  if (remaining === 0) {
    const date = formatDate(koreanDate(Date.parse(family.planExpiresAt)), language, "full");
    return (
      <EmptyState
        icon="lock-closed"
        title={t("scan.usedUp")}
        message={t("scan.renews", { date })}
      />
    );
  }
  if (!hasChildren) {
    return (
      <EmptyState
        icon="happy"
        title={t("scan.needsChild")}
        action={t("child.add")}
        onPress={() => router.push("/child/add")}
      />
    );
  }
  return (
    <EmptyState
      icon="scan"
      title={t("scan.intro")}
      message={t("scan.tips")}
      action={t("scan.pick")}
      onPress={onPick}
    />
  );
}

export default function ScanScreen() {
  const { t, language } = useText();
  const { family, plus } = useMe();
  const { progress, result, error, start, cancel } = useScan();
  const remaining = result?.remaining ?? Math.max(0, LIMITS.scansPerYear - (family.scansUsed ?? 0));
  const subtitle = plus ? t("scan.remaining", { remaining }) : null;

  if (result) return <ScanReview subtitle={subtitle} {...result} />;
  return (
    <Screen back title={t("scan.title")} subtitle={subtitle}>
      {error ? (
        <Banner
          role="alert"
          tone="danger"
          title={apiErrorText(error, language)}
          message={error.response ? t("scan.notCounted") : null}
        />
      ) : null}
      {progress ? (
        <Progress {...progress} onCancel={cancel} />
      ) : (
        <Start remaining={remaining} onPick={start} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { gap: space.md },
  track: {
    height: 10,
    borderRadius: radius.banner,
    backgroundColor: colors.primaryTint,
    overflow: "hidden",
  },
  bar: { height: "100%", backgroundColor: colors.primary },
});
