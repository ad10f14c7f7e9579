import { IconTile } from "../IconTile";
import { RowGroup } from "../lists/RowGroup";
import { SelectableRow } from "../lists/SelectableRow";
import { Sheet } from "./Sheet";

/**
 * One choice among a few options.
 *
 * @param {{ options: { value: unknown, label: string, subtitle?: string, icon?: string, tone?: string }[] }} props
 */
export function OptionSheet({ options, value, onChange, ...sheetProps }) {
  return (
    <Sheet {...sheetProps}>
      <RowGroup>
        {options.map((option) => (
          <SelectableRow
            key={String(option.value)}
            role="radio"
            leading={option.icon && <IconTile icon={option.icon} tone={option.tone} />}
            title={option.label}
            subtitle={option.subtitle}
            subtitleLineCount={2}
            isSelected={option.value === value}
            onPress={() => {
              sheetProps.onClose();
              onChange(option.value);
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
