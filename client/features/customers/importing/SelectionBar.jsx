import { View } from "react-native";

import { Text } from "@/components/Text";
import { TextButton } from "@/components/TextButton";
import { toggleSelection } from "@/domain/customers/importing/rows";
import { formatCount } from "@/utils/text";

/** Counts the listed `keys` that are in the set `selection`, and selects or deselects them all. */
export function SelectionBar({ noun, keys, selection, onChange }) {
  const selectedCount = keys.filter((key) => selection.has(key)).length;

  return (
    <View className="-my-2.5 flex-row items-center justify-between gap-3 px-1">
      <Text variant="caption" weight="medium" color="textMuted" className="shrink">
        {`${selectedCount} of ${formatCount(keys.length, noun)} selected`}
      </Text>
      <TextButton
        variant="caption"
        label={selectedCount === keys.length ? "Deselect all" : "Select all"}
        onPress={() => onChange(toggleSelection(selection, keys))}
      />
    </View>
  );
}
