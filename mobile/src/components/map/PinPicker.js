import { parsePin } from "@family-planner/core";
import { useState } from "react";
import { Modal, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import LocationProblem from "@/components/arrivals/LocationProblem";
import { Field, Input } from "@/components/form";
import { Banner, Button, IconButton, Screen } from "@/components/ui";
import { useText } from "@/i18n";
import { colors, space } from "@/theme";
import { confirmPin, formatPin } from "./confirmPin";
import PinMap from "./PinMap";
import useMyLocation from "./useMyLocation";

/** The full-screen map. The text box always holds the pin, however it was placed. */
export default function PinPicker({ initial, others, fenced, onChoose, onClose }) {
  const { t } = useText();
  const insets = useSafeAreaInsets();
  const [{ pin, focus }, setPlaced] = useState({ pin: initial, focus: 0 });
  const [text, setText] = useState(initial ? formatPin(initial) : "");
  const [textProblem, setTextProblem] = useState(null);
  const [hasStreets, setHasStreets] = useState(true);
  const { locate, busy, problem: locationProblem, clearProblem } = useMyLocation();

  function place(next, { typed = formatPin(next), follow = false } = {}) {
    setPlaced((last) => ({ pin: next, focus: last.focus + Number(follow) }));
    setText(typed);
    setTextProblem(null);
    clearProblem();
  }

  function handleType(typed) {
    const { pin: next } = parsePin(typed);
    if (next) place(next, { typed, follow: true });
    else setText(typed);
    setTextProblem(null);
  }

  async function handleLocate() {
    const here = await locate();
    if (here) place(here, { follow: true });
  }

  async function handleChoose() {
    const { pin: chosen, problem } = parsePin(text);
    const isUnchanged = initial && text === formatPin(initial);
    if (problem === "outOfRange") setTextProblem("badPin");
    else if (problem) setTextProblem(t(`map.problems.${text.trim() ? problem : "empty"}`));
    else if (isUnchanged || (await confirmPin(chosen, others))) onChoose(chosen);
  }

  return (
    <Modal aria-label={t("map.pick")} statusBarTranslucent onRequestClose={onClose}>
      <View style={[styles.page, { paddingBottom: insets.bottom }]}>
        <Screen
          scroll={false}
          title={t("map.pick")}
          subtitle={hasStreets ? t(fenced ? "map.fencedHint" : "map.hint") : undefined}
          actions={<IconButton icon="close" label={t("common.close")} onPress={onClose} />}
          footer={<Button title={t("map.choose")} onPress={handleChoose} />}
        >
          <PinMap
            pin={pin}
            focus={focus}
            others={others}
            fenced={fenced}
            onPin={place}
            onReady={setHasStreets}
          />
          <View style={styles.controls}>
            {locationProblem ? <LocationProblem problem={locationProblem} /> : null}
            {hasStreets || locationProblem ? null : (
              <Banner icon="map" title={t("map.noStreets")} message={t("map.noStreetsHint")} />
            )}
            <Button
              variant="secondary"
              icon="locate"
              title={t("map.locate")}
              busy={busy}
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
