import { TextInput } from "react-native";

/** Calls `onMeasured` with the focused input's position in the content of `scrollView`, if it is in there. */
export function measureFocusedInput(scrollView, onMeasured) {
  const input = TextInput.State.currentlyFocusedInput?.();
  const contentView = input && scrollView?.getInnerViewRef();
  if (contentView?.contains(input)) {
    input.measureLayout(contentView, (left, top, width, height) => onMeasured({ top, bottom: top + height }));
  }
}
