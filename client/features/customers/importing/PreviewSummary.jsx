import { View } from "react-native";

import { IconTile } from "@/components/IconTile";
import { ListRow } from "@/components/lists/ListRow";
import { RowGroup } from "@/components/lists/RowGroup";
import { Text } from "@/components/Text";
import { TextButton } from "@/components/TextButton";
import { describeUsedFields, listUnusedContent } from "@/domain/customers/importing/columns";
import { getRowNoun } from "@/domain/customers/importing/rows";
import { formatCount } from "@/utils/text";

/**
 * Says what is read from the source and what is not.
 *
 * @param {{ preview: import("@/api/schema").components["schemas"]["ImportPreview"], fileName?: string }} props
 */
export function PreviewSummary({ preview, fileName, onEditColumns }) {
  const { columns, rows, format } = preview;
  const hasColumns = columns.length > 0;
  const unusedContent = listUnusedContent(preview);

  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon={fileName ? "document-text-outline" : "person-circle-outline"} tone="accent" />}
        title={fileName ?? "Phone contacts"}
        subtitle={hasColumns ? describeUsedFields(columns) : formatCount(rows.length, getRowNoun(format))}
        action={
          hasColumns && (
            <TextButton label="Columns" accessibilityLabel="Change columns" variant="caption" onPress={onEditColumns} />
          )
        }
      />
      {unusedContent.length > 0 && (
        <View className="gap-1 px-3.5 py-2.5">
          {unusedContent.map(({ label, text }) => (
            <Text key={label} variant="caption" color="textMuted">
              <Text variant="caption" weight="semibold" color="textSecondary">{`${label}: `}</Text>
              {text}
            </Text>
          ))}
        </View>
      )}
    </RowGroup>
  );
}
