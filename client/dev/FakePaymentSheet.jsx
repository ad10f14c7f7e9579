import { Modal, View } from "react-native";
import { create } from "zustand";

import { IconTile } from "@/components/IconTile";
import { ListRow } from "@/components/lists/ListRow";
import { RowGroup } from "@/components/lists/RowGroup";
import { Text } from "@/components/Text";
import { ThemeProvider } from "@/components/theme/ThemeProvider";

const SCENARIO_ROWS = [
  {
    scenario: "success",
    title: "Pay",
    subtitle: "The subscription starts and renews",
    icon: "checkmark",
    tone: "success",
  },
  {
    scenario: "cancellationAtPeriodEnd",
    title: "Pay, then cancel",
    subtitle: "The plan ends with its first period",
    icon: "hourglass-outline",
    tone: "accent",
  },
  {
    scenario: "failure",
    title: "Decline the payment",
    subtitle: "The store reports an error",
    icon: "card-outline",
    tone: "danger",
  },
  { scenario: "cancel", title: "Close without paying", subtitle: "Nothing is bought", icon: "close", tone: "neutral" },
];

const useRequestStore = create(() => ({ request: null }));

/** Opens `FakePaymentSheet`, and resolves to the scenario that is selected there. */
export function promptForScenario(offer) {
  return new Promise((resolve) => useRequestStore.setState({ request: { offer, resolve } }));
}

/** Stands in for the store's payment sheet, which the system also presents from outside the app's view tree. */
export function FakePaymentSheet() {
  const request = useRequestStore((state) => state.request);
  if (!request) {
    return null;
  }

  function selectScenario(scenario) {
    useRequestStore.setState({ request: null });
    request.resolve(scenario);
  }

  return (
    <Modal transparent aria-label="Test store" onRequestClose={() => selectScenario("cancel")}>
      <ThemeProvider>
        <View className="flex-1 justify-center bg-scrim px-4">
          <View className="gap-3 rounded-sheet bg-surface p-4">
            <View className="px-1 pt-1">
              <Text variant="title" role="heading">
                Test store
              </Text>
              <Text color="textSecondary">
                Choose how this {request.offer.planId} purchase ends. Nothing is charged.
              </Text>
            </View>
            <RowGroup>
              {SCENARIO_ROWS.map(({ scenario, icon, tone, ...rowProps }) => (
                <ListRow
                  key={scenario}
                  {...rowProps}
                  leading={<IconTile icon={icon} tone={tone} />}
                  subtitleLineCount={2}
                  trailing={null}
                  onPress={() => selectScenario(scenario)}
                />
              ))}
            </RowGroup>
          </View>
        </View>
      </ThemeProvider>
    </Modal>
  );
}
