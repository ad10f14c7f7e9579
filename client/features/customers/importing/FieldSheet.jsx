import { View } from "react-native";

import { Chip } from "@/components/Chip";
import { SectionHeader } from "@/components/lists/SectionHeader";
import { Sheet } from "@/components/overlays/Sheet";
import { Text } from "@/components/Text";
import { FIELD_LABELS, FIELD_LABELS_BY_GROUP, getColumnTitle } from "@/domain/customers/importing/columns";
import { joinLines } from "@/utils/text";

/** @param {{ column: import("@/api/schema").components["schemas"]["ImportColumn"] }} props */
export function FieldSheet({ column, onChange, ...sheetProps }) {
  function selectField(field) {
    sheetProps.onClose();
    onChange(field);
  }

  const renderChip = (field) => (
    <Chip
      key={field}
      role="radio"
      label={FIELD_LABELS[field]}
      isSelected={field === column.field}
      onPress={() => selectField(field)}
    />
  );

  return (
    <Sheet {...sheetProps} title={`Import “${getColumnTitle(column)}” as`}>
      <Text color="textSecondary" numberOfLines={2} className="-mt-2">
        {`For example: ${joinLines(column.sample)}`}
      </Text>
      <View className="-my-1 flex-row">{renderChip("unused")}</View>
      {Object.entries(FIELD_LABELS_BY_GROUP).map(([title, labelsByField]) => (
        <View key={title}>
          <SectionHeader title={title} />
          <View className="-my-1 flex-row flex-wrap gap-x-2">{Object.keys(labelsByField).map(renderChip)}</View>
        </View>
      ))}
    </Sheet>
  );
}
