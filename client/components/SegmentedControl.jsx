import { Pressable, View } from "react-native";

import { Text } from "./Text";

export function SegmentedControl({ options, value, onChange }) {
  return (
    <View role="tablist" className="flex-row rounded-button bg-surface-variant">
      {options.map((option) => {
        const isSelected = option.value === value;
        const segmentClassName = isSelected ? "border-border bg-surface" : "border-surface-variant bg-surface-variant";
        return (
          <Pressable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            className="min-h-11 grow basis-auto p-[3px] active:opacity-60"
          >
            <View className={`grow items-center justify-center rounded-[11px] border px-1 ${segmentClassName}`}>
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
