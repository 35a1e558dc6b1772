import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import Dumbbell from "lucide-react-native/icons/dumbbell";
import House from "lucide-react-native/icons/house";
import Settings from "lucide-react-native/icons/settings";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon, Text, Touchable } from "../components";
import { MINIMAL_FONT_SCALE, radius, size, space, useTheme } from "../theme";
import { useReloadOnLocaleChange } from "./useReloadOnLocaleChange";

const ICONS = {
  Home: House,
  Exercises: Dumbbell,
  Journal: CalendarDays,
  Settings,
};

interface TabProps extends Pick<BottomTabBarProps, "navigation"> {
  name: keyof typeof ICONS;
  routeKey: string;
  selected: boolean;
}

const Tab = memo(function Tab({
  name,
  routeKey,
  selected,
  navigation,
}: TabProps): ReactElement {
  const { t } = useTranslation("shell");
  const { colors } = useTheme();

  function selectTab(): void {
    navigation.emit({
      type: "tabPress",
      target: routeKey,
      canPreventDefault: true,
    });
    if (!selected) navigation.navigate(name);
  }

  return (
    <Touchable
      role="tab"
      isRepeatable
      aria-selected={selected}
      style={styles.tab}
      onPress={selectTab}
    >
      <View
        style={[
          styles.pill,
          { backgroundColor: selected ? colors.ink : colors.card },
        ]}
      >
        <Icon icon={ICONS[name]} tone={selected ? "onInk" : "muted"} />
      </View>
      <Text
        variant="tiny"
        tone={selected ? "ink" : "muted"}
        numberOfLines={1}
        maxFontSizeMultiplier={MINIMAL_FONT_SCALE}
      >
        {t(`tabs.${name}`)}
      </Text>
    </Touchable>
  );
});

export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  useReloadOnLocaleChange();
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.bar,
        {
          backgroundColor: colors.card,
          borderColor: colors.divider,
          paddingBottom: insets.bottom,
        },
      ]}
    >
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => (
          <Tab
            key={route.key}
            name={route.name as TabProps["name"]}
            routeKey={route.key}
            selected={index === state.index}
            navigation={navigation}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { alignItems: "center", borderTopWidth: StyleSheet.hairlineWidth },
  tabs: { flexDirection: "row", width: "100%", maxWidth: size.content },
  tab: { flex: 1, alignItems: "center", gap: 3, paddingVertical: space.sm },
  pill: {
    paddingHorizontal: space.lg,
    paddingVertical: 5,
    borderRadius: radius.round,
  },
});
