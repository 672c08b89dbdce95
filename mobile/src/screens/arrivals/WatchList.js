import { router } from "expo-router";
import { useMemo } from "react";

import { Button, EmptyState, Row, Section, Text } from "@/components/ui";
import { useAlertsOn } from "@/hooks/useArrivals";
import { useMe, usePlanner, useRecords } from "@/hooks/useFamily";
import { useNow } from "@/hooks/useNow";
import { useText } from "@/i18n";
import { fencesFor } from "@/services/arrivals/fences";
import { saveMySettings } from "@/services/edits.service";
import { FENCE_LIMIT } from "@/services/geofence.service";
import { colors } from "@/theme";

const LOOKS = {
  noPin: { icon: "map", color: colors.warning },
  overLimit: { icon: "hourglass", color: colors.warning },
  watched: { icon: "radio", color: colors.success },
  off: { icon: "location", color: colors.textMuted },
  muted: { icon: "volume-mute", color: colors.textMuted },
};

function AcademyWatch({ academy, state, mutedIds }) {
  const { t } = useText();
  const { id, name } = academy;
  const row = {
    ...LOOKS[state],
    testID: "academy-watch",
    title: name,
    subtitle: t(`arrivals.watch.${state}`, { limit: FENCE_LIMIT }),
  };
  if (state === "noPin") return <Row {...row} onPress={() => router.push(`/academy/${id}`)} />;

  const action = state === "muted" ? "unmute" : "mute";
  const next = state === "muted" ? mutedIds.filter((other) => other !== id) : [...mutedIds, id];
  const button = (
    <Button
      variant="plain"
      title={t(`arrivals.watch.${action}`)}
      label={`${t(`arrivals.watch.${action}`)}: ${name}`}
      onPress={() => saveMySettings({ mutedAcademyIds: next })}
    />
  );
  return <Row {...row} right={button} />;
}

/** Each academy that the family attends: watched, or why not. */
export default function WatchList() {
  const { t } = useText();
  const { settings } = useMe();
  const academies = useRecords("academies");
  const planner = usePlanner();
  const { now } = useNow();
  const isOn = useAlertsOn();
  const { stateOf } = useMemo(
    () => fencesFor({ academies, settings, planner, now }),
    [academies, settings, planner, now],
  );

  const shownState = (state) => (!isOn && ["watched", "overLimit"].includes(state) ? "off" : state);
  const rows = academies
    .map((academy) => ({ academy, state: shownState(stateOf[academy.id]) }))
    .filter(({ state }) => state !== "left");
  // Not by state: an academy that is without its pin for a while stays muted.
  const mutedIds = settings.mutedAcademyIds.filter((id) => id in stateOf);

  if (rows.length === 0) {
    return (
      <EmptyState
        icon="business"
        title={t("academy.empty")}
        message={t("arrivals.watch.emptyHint")}
        action={t("academy.add")}
        onPress={() => router.push("/academy/add")}
      />
    );
  }
  return (
    <Section title={t("academy.list")}>
      <Text variant="caption">{t("arrivals.watch.muteHint")}</Text>
      {rows.map((row) => (
        <AcademyWatch key={row.academy.id} {...row} mutedIds={mutedIds} />
      ))}
    </Section>
  );
}
