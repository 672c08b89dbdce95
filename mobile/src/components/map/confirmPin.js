import { hasPin, pinDoubt } from "@family-planner/core";

import { confirm } from "@/components/ui";
import { i18n } from "@/i18n";

export const formatPin = ({ lat, lng }) => `${lat}, ${lng}`;

export const otherPins = (academies, academyId) =>
  academies.filter((other) => other.id !== academyId && hasPin(other) && !other.leftOn);

/** Whether to use a pin. One outside Korea, or far from all the `others`, is asked about. */
export async function confirmPin(pin, others) {
  const doubt = pinDoubt(pin, others);
  if (!doubt) return true;
  return confirm({
    title: i18n.t(`map.doubts.${doubt.reason}`, doubt),
    message: i18n.t("map.doubts.message", { pin: formatPin(pin) }),
    action: i18n.t("map.choose"),
    destructive: false,
  });
}
