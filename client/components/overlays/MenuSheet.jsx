import { IconTile } from "../IconTile";
import { ListRow } from "../lists/ListRow";
import { RowGroup } from "../lists/RowGroup";
import { Sheet } from "./Sheet";

/**
 * @param {object} props Further props go to `Sheet`.
 * @param {({ label: string, subtitle?: string, icon: string, tone?: string, onPress: () => void } | false)[]} props.items
 */
export function MenuSheet({ items, ...sheetProps }) {
  return (
    <Sheet {...sheetProps}>
      <RowGroup>
        {items.filter(Boolean).map(({ label, subtitle, icon, tone, onPress }) => (
          <ListRow
            key={`${label} ${subtitle}`}
            leading={<IconTile icon={icon} tone={tone} />}
            title={label}
            titleColor={tone === "danger" ? "danger" : "text"}
            subtitle={subtitle}
            subtitleLineCount={2}
            trailing={null}
            onPress={() => {
              sheetProps.onClose();
              onPress();
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
