import { FENCE_RADIUS, roundPin } from "@family-planner/core";
import { useCallback, useMemo, useState } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { Banner } from "@/components/ui";
import { useText } from "@/i18n";
import { colors, space } from "@/theme";
import MapFrame from "./MapFrame";

/**
 * A change of `focus` brings the pin into view. `fenced` draws the circle for arrival alerts.
 * `onReady` is told whether this build's map has streets.
 */
export default function PinMap({ pin, focus, others, fenced, onPin, onReady }) {
  const { t } = useText();
  const [phase, setPhase] = useState("loading");
  const view = useMemo(
    () => ({
      pin,
      focus,
      radius: fenced ? FENCE_RADIUS : 0,
      others: others.map(({ name, color, lat, lng }) => ({ name, color, lat, lng })),
      texts: { zoomInTitle: t("map.zoomIn"), zoomOutTitle: t("map.zoomOut") },
    }),
    [pin, focus, fenced, others, t],
  );
  const handleError = useCallback(() => setPhase("failed"), []);

  function handleMessage(message) {
    if (message.type !== "ready") return onPin(roundPin(message));
    setPhase("ready");
    return onReady(message.hasStreets);
  }

  if (phase === "failed") {
    return (
      <View style={[styles.map, styles.failed]}>
        <Banner
          tone="warning"
          title={t("map.failed")}
          message={t("map.failedHint")}
          action={t("map.retry")}
          onPress={() => setPhase("loading")}
        />
      </View>
    );
  }
  return (
    <View style={styles.map}>
      <MapFrame
        title={t("map.title")}
        view={phase === "ready" ? view : null}
        onMessage={handleMessage}
        onError={handleError}
      />
      {phase === "loading" ? (
        <ActivityIndicator
          aria-label={t("map.loading")}
          color={colors.primary}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, backgroundColor: colors.fill },
  failed: { justifyContent: "center", padding: space.lg },
});
