import { hasPin } from "@family-planner/core";

import { confirmPin, otherPins } from "@/components/map/confirmPin";
import useMyLocation from "@/components/map/useMyLocation";
import { Banner, Button } from "@/components/ui";
import { useRecord, useRecords } from "@/hooks/useFamily";
import { useText } from "@/i18n";
import { saveWithUndo } from "@/services/edits.service";
import LocationProblem from "./LocationProblem";

/** For a parent who is standing at an academy that has no pin. */
export default function PinHereOffer({ academyId }) {
  const { t } = useText();
  const academy = useRecord("academies", academyId);
  const academies = useRecords("academies");
  const { locate, busy, problem } = useMyLocation({ mustBeGood: true });
  if (!academy || hasPin(academy)) return null;
  const { name } = academy;

  async function handlePin() {
    const pin = await locate();
    if (!pin || !(await confirmPin(pin, otherPins(academies, academyId)))) return;
    const change = { collection: "academies", id: academyId, fields: pin };
    saveWithUndo([change], t("arrivals.pinHere.pinned", { name }));
  }
  return (
    <>
      <Banner
        icon="map"
        title={t("arrivals.pinHere.title", { name })}
        message={t("arrivals.pinHere.message")}
      >
        <Button
          variant="plain"
          title={t("arrivals.pinHere.action")}
          busy={busy}
          onPress={handlePin}
        />
      </Banner>
      {problem ? <LocationProblem problem={problem} /> : null}
    </>
  );
}
