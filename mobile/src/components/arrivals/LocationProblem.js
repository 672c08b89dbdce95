import { Banner, Button } from "@/components/ui";
import { useText } from "@/i18n";
import { openSystemSettings } from "@/services/geofence.service";

const FIXED_IN_SETTINGS = ["denied", "notAlways", "approximate", "locationOff"];

export const isFixedInSettings = (problem) => FIXED_IN_SETTINGS.includes(problem);

/** Says why location cannot be used, and links to the system settings if the fix is there. */
export default function LocationProblem({ problem }) {
  const { t } = useText();
  const { title, message } = t(`arrivals.problems.${problem}`, { returnObjects: true });
  return (
    <Banner tone="warning" role="alert" title={title} message={message}>
      {isFixedInSettings(problem) ? (
        <Button variant="plain" title={t("arrivals.openSettings")} onPress={openSystemSettings} />
      ) : null}
    </Banner>
  );
}
