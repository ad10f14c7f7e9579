import { Pressable, StyleSheet, View } from "react-native";

import { MotionView } from "./MotionView";
import { Text } from "./Text";

export function SegmentedControl({ options, value, onChange }) {
  return (
    <View role="tablist" className="flex-row rounded-button bg-surface-variant">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            className="min-h-11 grow basis-auto p-[3px] active:opacity-60"
          >
            <View className="grow items-center justify-center px-1">
              {isSelected && (
                <MotionView animation="scaleIn" style={StyleSheet.absoluteFill}>
                  <View className="flex-1 rounded-[11px] border border-border bg-surface" />
                </MotionView>
              )}
              <Text variant="caption" weight="semibold" color={isSelected ? "text" : "textSecondary"} numberOfLines={1}>
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
