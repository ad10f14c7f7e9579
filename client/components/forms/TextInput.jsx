import { Input, InputField } from "@gluestack-ui/themed";
import { View } from "react-native";

import { Icon } from "../Icon";
import { MAX_FONT_SCALE, Text } from "../Text";
import { useActiveColorScheme, useColors } from "../theme/useColors";

const LINE_HEIGHT = 22;
const VERTICAL_PADDING = 24;
const MAX_VISIBLE_LINE_COUNT = 7;

/**
 * The bordered input without a label. A `lineCount` above 1 makes it multi-line; `suffix` is a unit and `action` a
 * button at its end. Further props go to React Native's `TextInput`.
 */
export function TextInput({ label, icon, suffix, action, lineCount = 1, ...inputProps }) {
  const colors = useColors();
  const multilineStyle = lineCount > 1 && {
    minHeight: lineCount * LINE_HEIGHT + VERTICAL_PADDING,
    maxHeight: MAX_VISIBLE_LINE_COUNT * LINE_HEIGHT + VERTICAL_PADDING,
    paddingTop: VERTICAL_PADDING / 2 + 1,
    verticalAlign: "top",
  };

  return (
    <Input>
      {icon && (
        <View className="h-[46px] justify-center pl-3.5">
          <Icon name={icon} size={19} />
        </View>
      )}
      <InputField
        aria-label={label}
        multiline={lineCount > 1}
        placeholderTextColor={colors.textMuted}
        selectionColor={colors.accent}
        keyboardAppearance={useActiveColorScheme()}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={{ paddingLeft: icon ? 10 : 14, paddingRight: suffix || action ? 4 : 14, ...multilineStyle }}
        {...inputProps}
      />
      {suffix && (
        <Text color="textMuted" className="self-center pr-3.5">
          {suffix}
        </Text>
      )}
      {action && <View className="self-center pr-0.5">{action}</View>}
    </Input>
  );
}
