import { useFocusEffect } from "expo-router";
import { useCallback } from "react";
import { BackHandler, Keyboard, Platform, View } from "react-native";

import { SearchField } from "../forms/SearchField";
import { TextButton } from "../TextButton";

/** A tab's search field. `value` is null until it gets the focus, and again after Cancel or the hardware back key. */
export function SearchBar({ value, onChange, ...fieldProps }) {
  const isActive = value !== null;
  const cancelSearch = useCallback(() => {
    Keyboard.dismiss();
    onChange(null);
    return true;
  }, [onChange]);

  useFocusEffect(
    useCallback(() => {
      const hasBackKey = Platform.OS === "android";
      return isActive && hasBackKey
        ? BackHandler.addEventListener("hardwareBackPress", cancelSearch).remove
        : undefined;
    }, [isActive, cancelSearch]),
  );

  return (
    <View className={`flex-row items-center gap-3 ${isActive ? "pt-2" : ""}`}>
      <View className="flex-1">
        <SearchField {...fieldProps} value={value ?? ""} onChange={onChange} onFocus={() => onChange(value ?? "")} />
      </View>
      {isActive && <TextButton label="Cancel" accessibilityLabel="Cancel search" onPress={cancelSearch} />}
    </View>
  );
}
