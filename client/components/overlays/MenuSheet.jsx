import { useEffect, useRef } from "react";

import { IconTile } from "../IconTile";
import { ListRow } from "../lists/ListRow";
import { RowGroup } from "../lists/RowGroup";
import { Sheet } from "./Sheet";

/**
 * @param {object} props Further props go to `Sheet`.
 * @param {({ label: string, subtitle?: string, icon: string, tone?: string, onPress: () => void } | false)[]} props.items
 */
export function MenuSheet({ items, ...sheetProps }) {
  // A ref, because the second tap of a double tap can arrive before the next render.
  const isLockedRef = useRef(false);
  useEffect(() => {
    isLockedRef.current = !sheetProps.isOpen;
  });

  function selectItem(onPress) {
    if (isLockedRef.current) {
      return;
    }
    isLockedRef.current = true;
    sheetProps.onClose();
    onPress();
  }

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
            onPress={() => selectItem(onPress)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
