import { router } from "expo-router";

import { Button } from "@/components/Button";
import { Sheet } from "@/components/overlays/Sheet";
import { Text } from "@/components/Text";

/**
 * Shows how a figure came about (`children` and `explanation`) and leads to its records.
 *
 * @param {{ link: { label: string, url: string } }} props Further props go to `Sheet`.
 */
export function FigureSheet({ explanation, link, children, ...sheetProps }) {
  function openRecords() {
    sheetProps.onClose();
    router.navigate(link.url);
  }

  return (
    <Sheet {...sheetProps}>
      {children}
      <Text variant="caption" color="textSecondary" className="px-1 pb-1">
        {explanation}
      </Text>
      <Button label={link.label} onPress={openRecords} />
    </Sheet>
  );
}
