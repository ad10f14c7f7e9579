import { Pressable, StyleSheet, useWindowDimensions, View } from "react-native";

import { Icon } from "../Icon";
import { MotionView } from "../MotionView";
import { Text } from "../Text";

const NARROW_LABEL_STYLE = { fontSize: 10 };

/** Draws each tab from its `title`, `iconName` and `tabBarBadge` options. */
export function TabBar({ state, descriptors, navigation, insets }) {
  function selectTab(route) {
    navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  }

  return (
    <View
      role="tablist"
      className="flex-row border-t border-border bg-surface px-1"
      style={{ paddingBottom: insets.bottom }}
    >
      {state.routes.map((route, index) => (
        <Tab
          key={route.key}
          options={descriptors[route.key].options}
          isSelected={index === state.index}
          onPress={() => selectTab(route)}
        />
      ))}
    </View>
  );
}

function Tab({ options: { title, iconName, tabBarBadge }, isSelected, onPress }) {
  const isNarrow = useWindowDimensions().width < 360;

  return (
    <Pressable
      role="tab"
      aria-label={tabBarBadge ? `${title}, ${tabBarBadge} new` : title}
      aria-selected={isSelected}
      onPress={onPress}
      className="flex-1 items-center gap-0.5 py-2 active:opacity-60"
    >
      <View className="h-8 w-[54px] items-center justify-center">
        {isSelected && (
          <MotionView animation="scaleIn" style={StyleSheet.absoluteFill}>
            <View className="flex-1 rounded-2xl bg-accent" />
          </MotionView>
        )}
        <Icon
          name={isSelected ? iconName : `${iconName}-outline`}
          size={22}
          color={isSelected ? "onAccent" : "textMuted"}
        />
        {tabBarBadge > 0 && (
          <View className="absolute -top-1 left-8 min-w-[18px] items-center rounded-full border-2 border-surface bg-text px-1">
            <Text variant="micro" weight="bold" color="background" allowFontScaling={false}>
              {tabBarBadge > 9 ? "9+" : tabBarBadge}
            </Text>
          </View>
        )}
      </View>
      <Text
        variant="micro"
        weight={isSelected ? "bold" : "medium"}
        color={isSelected ? "text" : "textMuted"}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={isNarrow && NARROW_LABEL_STYLE}
      >
        {title}
      </Text>
    </Pressable>
  );
}
