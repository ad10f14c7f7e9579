import { Switch } from "@gluestack-ui/themed";

import { useColors } from "../theme/useColors";
import { ListRow } from "./ListRow";

export function SwitchRow({ isOn, onChange, ...rowProps }) {
  const colors = useColors();
  const switchControl = (
    <Switch
      // React Native's `Switch` does not translate `aria-label`.
      accessibilityLabel={rowProps.title}
      value={isOn}
      onValueChange={onChange}
      trackColor={{ false: colors.outline, true: colors.accent }}
      thumbColor={colors.onInverse}
      activeThumbColor={colors.onInverse}
      ios_backgroundColor={colors.outline}
    />
  );

  return <ListRow subtitleLineCount={3} {...rowProps} action={switchControl} />;
}
