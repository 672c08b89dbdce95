import { Tabs } from "expo-router/js-tabs";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Icon } from "@/components/ui";
import { useMe } from "@/hooks/useFamily";
import { useText } from "@/i18n";
import { colors } from "@/theme";

const BAR_HEIGHT = 56;
const TABS = [
  { name: "index", icon: "time" },
  { name: "calendar", icon: "calendar" },
  { name: "makeups", icon: "file-tray", parentsOnly: true },
  { name: "tuition", icon: "wallet", parentsOnly: true },
  { name: "more", icon: "grid" },
];

const iconOf = (name) =>
  function TabIcon({ color, focused }) {
    return <Icon name={focused ? name : `${name}-outline`} size={24} color={color} />;
  };

export default function TabBar() {
  const { t } = useText();
  const { isParent } = useMe();
  const insets = useSafeAreaInsets();
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.primary,
        tabBarInactiveTintColor: colors.textMuted,
        tabBarLabelPosition: "below-icon",
        tabBarLabelStyle: styles.label,
        tabBarStyle: [styles.bar, { height: BAR_HEIGHT + insets.bottom }],
      }}
    >
      {TABS.map(({ name, icon, parentsOnly }) => (
        <Tabs.Protected key={name} guard={isParent || !parentsOnly}>
          <Tabs.Screen
            name={name}
            options={{ title: t(`account.tabs.${name}`), tabBarIcon: iconOf(icon) }}
          />
        </Tabs.Protected>
      ))}
    </Tabs>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.surface, borderTopColor: colors.border },
  // The label takes the item's padding too, or "Make-ups" is cut on a narrow phone.
  label: {
    fontSize: 11,
    lineHeight: 16,
    fontWeight: "600",
    marginHorizontal: -5,
    maxWidth: "120%",
  },
});
