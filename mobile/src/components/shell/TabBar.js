import { useIsFocused } from "expo-router";
import { Tabs } from "expo-router/js-tabs";
import { memo, startTransition, useEffect, useState } from "react";
import { Platform, StyleSheet, View } from "react-native";

import { Icon, Text, Touchable } from "@/components/ui";
import { useMe } from "@/hooks/useFamily";
import useFirstPaint from "@/hooks/useFirstPaint";
import { useText } from "@/i18n";
import { colors } from "@/theme";

const BAR_HEIGHT = 56;
const TABS = {
  index: { icon: "time", rendersAhead: true },
  calendar: { icon: "calendar", rendersAhead: true },
  makeups: { icon: "file-tray", parentsOnly: true },
  tuition: { icon: "wallet", parentsOnly: true, rendersAhead: true },
  more: { icon: "grid" },
};
const SCREEN_OPTIONS = { headerShown: false };

const Tab = memo(function Tab({ name, selected, navigate }) {
  const { t } = useText();
  const { icon } = TABS[name];
  const color = selected ? colors.primary : colors.textMuted;
  return (
    <Touchable
      role="tab"
      aria-selected={selected}
      style={styles.tab}
      onPress={() => navigate(name)}
    >
      <Icon name={selected ? icon : `${icon}-outline`} size={24} color={color} />
      <Text color={color} numberOfLines={1} maxFontSizeMultiplier={1.2} style={styles.label}>
        {t(`shell.tabs.${name}`)}
      </Text>
    </Touchable>
  );
});

// The navigator renders its bar three times for each change of tab, and its own redraws every item.
const renderBar = ({ state, navigation, insets }) => (
  <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
    {state.routes.map(({ name }, index) => (
      <Tab key={name} name={name} selected={index === state.index} navigate={navigation.navigate} />
    ))}
  </View>
);

function Scene({ children }) {
  return <View style={[styles.scene, !useIsFocused() && styles.behind]}>{children}</View>;
}

const inScene = ({ children }) => <Scene>{children}</Scene>;

/** Turns true, in a render that any tap interrupts, once all of the first screen is there. */
function useSettled() {
  const isFirstPaint = useFirstPaint();
  const [settled, setSettled] = useState(false);
  useEffect(() => {
    if (!isFirstPaint) startTransition(() => setSettled(true));
  }, [isFirstPaint]);
  return settled;
}

export default function TabBar() {
  const { isParent } = useMe();
  const settled = useSettled();
  return (
    <Tabs screenOptions={SCREEN_OPTIONS} screenLayout={inScene} tabBar={renderBar}>
      {Object.entries(TABS).map(([name, { parentsOnly, rendersAhead }]) => (
        <Tabs.Protected key={name} guard={isParent || !parentsOnly}>
          <Tabs.Screen name={name} options={{ lazy: !(settled && rendersAhead) }} />
        </Tabs.Protected>
      ))}
    </Tabs>
  );
}

const styles = StyleSheet.create({
  scene: { flex: 1 },
  // A browser would paint a tab behind another, and let the keyboard into it. This keeps its layout.
  behind: Platform.select({ web: { contentVisibility: "hidden" }, default: {} }),
  bar: {
    flexDirection: "row",
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, minHeight: BAR_HEIGHT, alignItems: "center", justifyContent: "center" },
  label: { fontSize: 11, lineHeight: 16, fontWeight: "600" },
});
