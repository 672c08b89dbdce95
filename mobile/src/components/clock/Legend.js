import { EVENT_KINDS } from "@family-planner/core";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import Svg from "react-native-svg";
import { Text } from "@/components/ui";
import { useText } from "@/i18n";
import { space } from "@/theme";
import Arc from "./Arc";

// A sliver at the top of a large dial, which looks like a small tile.
const SWATCH = { inner: 300, outer: 314, from: -6, to: 6 };
const RIDE_SWATCH = { ...SWATCH, from: -3, to: 3 };
const VIEW_BOX = "-9 -315 18 16";

/** Names the patterns in `kinds`, a comma-separated list, so that an unchanged one is not redrawn. */
export default memo(function Legend({ kinds, color }) {
  const { t } = useText();
  const entries = [...EVENT_KINDS.filter((kind) => kinds.includes(kind)), "gap"];
  return (
    <View aria-hidden style={styles.legend}>
      {entries.map((kind) => (
        <View key={kind} style={styles.entry}>
          <Svg width={18} height={16} viewBox={VIEW_BOX}>
            <Arc
              child={{ id: "legend", color }}
              arc={{
                ...(kind === "ride" ? RIDE_SWATCH : SWATCH),
                ...(kind === "gap" ? { gap: {} } : { item: { kind } }),
              }}
            />
          </Svg>
          <Text variant="caption" maxFontSizeMultiplier={1.3} style={styles.name}>
            {kind === "gap" ? t("today.free") : t(`common.kind.${kind}`)}
          </Text>
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  legend: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", columnGap: space.sm },
  entry: { flexDirection: "row", alignItems: "center", gap: 2 },
  name: { fontSize: 12 },
});
