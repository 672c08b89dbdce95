import { Tabs } from "expo-router/js-tabs";
import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { Icon, Text, Touchable } from "@/components/ui";
import { useMe } from "@/hooks/useFamily";
import { useText } from "@/i18n";
import { colors } from "@/theme";

const BAR_HEIGHT = 56;
const TABS = {
  // Home is ready to return to, even when a link opened another tab.
  index: { icon: "time", options: { lazy: false } },
  calendar: { icon: "calendar" },
  makeups: { icon: "file-tray", parentsOnly: true },
  tuition: { icon: "wallet", parentsOnly: true },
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
        {t(`account.tabs.${name}`)}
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

export default function TabBar() {
  const { isParent } = useMe();
  return (
    <Tabs screenOptions={SCREEN_OPTIONS} tabBar={renderBar}>
      {Object.entries(TABS).map(([name, { parentsOnly, options }]) => (
        <Tabs.Protected key={name} guard={isParent || !parentsOnly}>
          <Tabs.Screen name={name} options={options} />
        </Tabs.Protected>
      ))}
    </Tabs>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, minHeight: BAR_HEIGHT, alignItems: "center", justifyContent: "center" },
  label: { fontSize: 11, lineHeight: 16, fontWeight: "600" },
});
