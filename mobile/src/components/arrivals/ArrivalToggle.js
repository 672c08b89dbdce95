import { useState } from "react";
import { Platform, StyleSheet, View } from "react-native";

import { SwitchRow } from "@/components/form";
import { Button, Card, confirm, IconTile, Sheet, Text } from "@/components/ui";
import { useAlertsOn, useArrivalState } from "@/hooks/useArrivals";
import { useText } from "@/i18n";
import { turnAlertsOff, turnAlertsOn } from "@/services/arrival.service";
import { colors, space } from "@/theme";
import LocationProblem from "./LocationProblem";

const POINTS = [
  { icon: "location", key: "what" },
  { icon: "lock-closed", key: "privacy" },
  { icon: "phone-portrait", key: Platform.OS === "web" ? "browser" : "phone" },
];

export const explainAndTurnOn = (t) =>
  turnAlertsOn(() =>
    confirm({ ...t("arrivals.explain.always", { returnObjects: true }), destructive: false }),
  );

/** Says what is shared before the system asks for anything. */
function Explanation({ onClose }) {
  const { t } = useText();
  const [busy, setBusy] = useState(false);

  async function handleContinue() {
    setBusy(true);
    await explainAndTurnOn(t).finally(onClose);
  }

  return (
    <Sheet title={t("arrivals.explain.title")} onClose={onClose}>
      {POINTS.map(({ icon, key }) => (
        <View key={key} style={styles.point}>
          <IconTile icon={icon} color={colors.primary} fill={colors.primaryTint} />
          <Text style={styles.pointText}>{t(`arrivals.explain.${key}`)}</Text>
        </View>
      ))}
      <Button title={t("arrivals.explain.continue")} busy={busy} onPress={handleContinue} />
    </Sheet>
  );
}

export default function ArrivalToggle() {
  const { t } = useText();
  const isOn = useAlertsOn();
  const { problem } = useArrivalState();
  const [explaining, setExplaining] = useState(false);
  return (
    <>
      <Card>
        <SwitchRow
          label={t("arrivals.toggle")}
          hint={t("arrivals.toggleHint")}
          value={isOn}
          onChange={(on) => (on ? setExplaining(true) : turnAlertsOff())}
        />
      </Card>
      {problem ? <LocationProblem problem={problem} /> : null}
      {explaining ? <Explanation onClose={() => setExplaining(false)} /> : null}
    </>
  );
}

const styles = StyleSheet.create({
  point: { flexDirection: "row", alignItems: "center", gap: space.md, marginBottom: space.sm },
  pointText: { flex: 1 },
});
