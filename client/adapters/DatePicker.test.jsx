import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { DatePicker } from "./DatePicker";

// On Android the library requires its native modules at import.
jest.mock("@react-native-community/datetimepicker", () =>
  jest.requireActual("react-native").Platform.OS === "android"
    ? { DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() } }
    : jest.requireActual("@react-native-community/datetimepicker"),
);

const SELECTED_DATE = new Date("2027-03-20T07:30:00Z");

function buildPicker(props) {
  const value = new Date("2027-03-16T07:30:00Z");
  return <DatePicker mode="date" value={value} label="Start" onChange={jest.fn()} onDismiss={jest.fn()} {...props} />;
}

test("is a dialog on Android only", () => {
  expect(DatePicker.isDialog).toBe(Platform.select({ android: true, ios: false }));
});

if (Platform.OS === "android") {
  describe("dialog", () => {
    const { open: openDialog, dismiss: dismissDialog } = DateTimePickerAndroid;

    beforeEach(() => jest.clearAllMocks());

    test("opens once although the value and callbacks change identity", () => {
      render(buildPicker());
      screen.rerender(buildPicker());

      expect(openDialog).toHaveBeenCalledTimes(1);
    });

    test("passes the selected date to the latest onChange", () => {
      const onChange = jest.fn();
      render(buildPicker());
      screen.rerender(buildPicker({ onChange }));

      openDialog.mock.lastCall[0].onValueChange({}, SELECTED_DATE);

      expect(onChange).toHaveBeenCalledWith(SELECTED_DATE);
    });

    test.each(["onDismiss", "onError"])("calls onDismiss on the dialog's %s", (callbackName) => {
      const onDismiss = jest.fn();
      render(buildPicker({ onDismiss }));

      openDialog.mock.lastCall[0][callbackName]();

      expect(onDismiss).toHaveBeenCalledTimes(1);
    });

    test("closes on unmount", () => {
      render(buildPicker({ mode: "time" }));

      screen.unmount();

      expect(dismissDialog).toHaveBeenCalledWith("time");
    });
  });
} else {
  describe("inline", () => {
    test.each([
      ["date", "inline"],
      ["time", "spinner"],
    ])("shows mode %s as %s", (mode, expectedDisplay) => {
      render(buildPicker({ mode }));

      expect(screen.getByLabelText("Start")).toHaveProp("displayIOS", expectedDisplay);
    });

    test("passes the selected date to onChange", () => {
      const onChange = jest.fn();
      render(buildPicker({ onChange }));

      fireEvent(screen.getByLabelText("Start"), "change", { nativeEvent: { timestamp: SELECTED_DATE.getTime() } });

      expect(onChange).toHaveBeenCalledWith(SELECTED_DATE);
    });
  });
}
