import { Banner, ButtonPair } from "@/components/ui";
import { useAlertsOn, useArrivalState } from "@/hooks/useArrivals";
import { useText } from "@/i18n";
import { leaveAlertsOff } from "@/services/arrival.service";
import { openSystemSettings } from "@/services/geofence.service";
import { explainAndTurnOn } from "./ArrivalToggle";
import { isFixedInSettings } from "./LocationProblem";

/** For Today: location was taken back, so the family no longer hears of this parent's arrivals. */
export default function AlertsStoppedBanner() {
  const { t } = useText();
  const { interrupted, problem } = useArrivalState();
  const isOn = useAlertsOn();
  if (!interrupted || isOn) return null;

  const why = problem && t(`arrivals.problems.${problem}`, { returnObjects: true });
  const wayBack = isFixedInSettings(problem)
    ? { title: t("arrivals.openSettings"), onPress: openSystemSettings }
    : { title: t("arrivals.stopped.turnOn"), onPress: () => explainAndTurnOn(t) };
  return (
    <Banner
      tone="warning"
      icon="location"
      title={t("arrivals.stopped.title")}
      message={why ? `${why.title}. ${why.message}` : t("arrivals.stopped.fixed")}
    >
      <ButtonPair
        quiet={{ title: t("arrivals.stopped.leaveOff"), onPress: leaveAlertsOff }}
        main={wayBack}
      />
    </Banner>
  );
}
