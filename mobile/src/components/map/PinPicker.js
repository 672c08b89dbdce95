import { parsePin, roundPin } from "@family-planner/core";
import { useState } from "react";
import { Modal, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import LocationProblem from "@/components/arrivals/LocationProblem";
import { Field, Input } from "@/components/form";
import { Button, IconButton, Screen } from "@/components/ui";
import { useText } from "@/i18n";
import { askForPosition, currentFix } from "@/services/geofence.service";
import { colors, space } from "@/theme";
import PinMap from "./PinMap";

export const formatPin = ({ lat, lng }) => `${lat}, ${lng}`;

/** The full-screen map. The text box always holds the pin, however it was placed. */
export default function PinPicker({ initial, others, fenced, onChoose, onClose }) {
  const { t } = useText();
  const insets = useSafeAreaInsets();
  const [{ pin, focus }, setPlaced] = useState({ pin: initial, focus: 0 });
  const [text, setText] = useState(initial ? formatPin(initial) : "");
  const [textProblem, setTextProblem] = useState(null);
  const [locating, setLocating] = useState(false);
  const [locationProblem, setLocationProblem] = useState(null);

  function place(next, { typed = formatPin(next), follow = false } = {}) {
    setPlaced((last) => ({ pin: next, focus: last.focus + Number(follow) }));
    setText(typed);
    setTextProblem(null);
    setLocationProblem(null);
  }

  function handleType(typed) {
    const { pin: next } = parsePin(typed);
    if (next) place(next, { typed, follow: true });
    else setText(typed);
  }

  async function handleLocate() {
    setLocating(true);
    const problem = await askForPosition();
    const fix = problem ? null : await currentFix();
    setLocating(false);
    if (fix) place(roundPin(fix), { follow: true });
    else setLocationProblem(problem ?? "noFix");
  }

  function handleChoose() {
    const { pin: chosen, problem } = parsePin(text);
    if (chosen) onChoose(chosen);
    else if (problem === "outOfRange") setTextProblem("badPin");
    else setTextProblem(t(`map.problems.${text.trim() ? problem : "empty"}`));
  }

  return (
    <Modal aria-label={t("map.pick")} statusBarTranslucent onRequestClose={onClose}>
      <View style={[styles.page, { paddingBottom: insets.bottom }]}>
        <Screen
          scroll={false}
          title={t("map.pick")}
          subtitle={t(fenced ? "map.fencedHint" : "map.hint")}
          actions={<IconButton icon="close" label={t("common.close")} onPress={onClose} />}
          footer={<Button title={t("map.choose")} onPress={handleChoose} />}
        >
          <PinMap pin={pin} focus={focus} others={others} fenced={fenced} onPin={place} />
          <View style={styles.controls}>
            {locationProblem ? <LocationProblem problem={locationProblem} /> : null}
            <Button
              variant="secondary"
              icon="locate"
              title={t("map.locate")}
              busy={locating}
              onPress={handleLocate}
            />
            <Field label={t("map.coordinates")} error={textProblem && { message: textProblem }}>
              <Input
                label={t("map.coordinates")}
                placeholder={t("map.example")}
                value={text}
                invalid={Boolean(textProblem)}
                autoCapitalize="none"
                autoCorrect={false}
                keyboardType="numbers-and-punctuation"
                selectTextOnFocus
                onChangeText={handleType}
              />
            </Field>
          </View>
        </Screen>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.surface },
  controls: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },
});
