import { ScrollView, View } from "react-native";

import { Chip } from "./Chip";

/** One choice among `options` (`{ value, label }`), in a row that scrolls to the screen's edges. */
export function FilterChips({ label, options, value, onChange }) {
  return (
    <View role="radiogroup" aria-label={label} className="-mx-4 -my-1">
      <ScrollView horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="handled">
        <View className="flex-row gap-2 px-4">
          {options.map((option) => (
            <Chip
              key={option.value}
              role="radio"
              label={option.label}
              isSelected={option.value === value}
              onPress={() => onChange(option.value)}
            />
          ))}
        </View>
      </ScrollView>
    </View>
  );
}
