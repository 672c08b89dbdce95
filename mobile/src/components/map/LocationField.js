import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Field } from "@/components/form";
import { IconButton, Row } from "@/components/ui";
import { useRecords } from "@/hooks/useFamily";
import { useText } from "@/i18n";
import { colors, space } from "@/theme";
import { formatPin, otherPins } from "./confirmPin";
import PinPicker from "./PinPicker";

/**
 * A `{ lat, lng }` or null, chosen on the map, which loads only when opened. For an academy's own
 * pin, `fenced` draws its circle and `academyId` leaves it out of the others on the map.
 */
export default function LocationField({ value, onChange, label, hint, error, fenced, academyId }) {
  const { t } = useText();
  const academies = useRecords("academies");
  const [picking, setPicking] = useState(false);
  const others = useMemo(() => otherPins(academies, academyId), [academies, academyId]);

  function handleChoose(pin) {
    onChange(pin);
    setPicking(false);
  }

  return (
    <Field label={label} hint={hint} error={error}>
      <View style={styles.line}>
        <Row
          icon={value ? "location" : "map"}
          color={value ? colors.success : colors.primary}
          title={t(value ? "map.pinned" : "map.open")}
          subtitle={value ? formatPin(value) : undefined}
          style={styles.row}
          onPress={() => setPicking(true)}
        />
        {value ? (
          <IconButton icon="close" label={t("map.remove")} onPress={() => onChange(null)} />
        ) : null}
      </View>
      {picking ? (
        <PinPicker
          initial={value ?? null}
          others={others}
          fenced={fenced}
          onChoose={handleChoose}
          onClose={() => setPicking(false)}
        />
      ) : null}
    </Field>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", gap: space.xs },
  row: { flex: 1 },
});
