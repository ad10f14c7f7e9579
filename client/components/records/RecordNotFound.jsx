import { Button } from "../Button";
import { EmptyState } from "../EmptyState";
import { closeScreen } from "../layout/navigation";
import { Screen } from "../layout/Screen";
import { ScrollContent } from "../layout/ScrollContent";
import { StackHeader } from "../layout/StackHeader";

/** The whole screen for a record that no longer exists. */
export function RecordNotFound({
  title,
  message = "It was removed here or on another device.",
  icon = "trash-outline",
}) {
  return (
    <Screen header={<StackHeader />}>
      <ScrollContent>
        <EmptyState icon={icon} tone="neutral" title={title} message={message}>
          <Button label="Go back" variant="secondary" onPress={closeScreen} />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}
