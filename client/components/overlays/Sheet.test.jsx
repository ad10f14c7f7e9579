import { PortalProvider } from "@gorhom/portal";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { useState } from "react";
import { TextInput } from "react-native";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";

import { Sheet } from "./Sheet";

jest.mock("expo-router", () => ({ useIsFocused: () => true }));
jest.mock("react-native-reanimated", () => jest.requireMock("react-native-reanimated/mock"));
jest.useFakeTimers();

const INSETS = { top: 0, right: 0, bottom: 0, left: 0 };
const finishAnimations = () => act(() => jest.advanceTimersByTimeAsync(1000));

function StatefulInput({ label }) {
  const [text, setText] = useState("");
  return <TextInput aria-label={label} value={text} onChangeText={setText} />;
}

function SheetSequence({ openLabel }) {
  return (
    <SafeAreaInsetsContext value={INSETS}>
      <PortalProvider>
        {["Hours", "Rate"].map((label) => (
          <Sheet key={label} isOpen={label === openLabel} onClose={() => {}}>
            <StatefulInput label={label} />
          </Sheet>
        ))}
      </PortalProvider>
    </SafeAreaInsetsContext>
  );
}

test("keeps text that is typed while the previous sheet is still closing", async () => {
  render(<SheetSequence openLabel="Hours" />);
  await finishAnimations();
  screen.rerender(<SheetSequence openLabel="Rate" />);

  fireEvent.changeText(screen.getByLabelText("Rate"), "45");
  await finishAnimations();

  expect(screen.getByLabelText("Rate")).toHaveDisplayValue("45");
});
