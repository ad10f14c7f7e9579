import { FormControl } from "@gluestack-ui/themed";

import { MotionView } from "../MotionView";
import { Text } from "../Text";

/** The label above a control, and its `error` or `hint` below. */
export function Field({ label, isRequired = false, error, hint, children }) {
  return (
    <FormControl isInvalid={Boolean(error)}>
      <Text variant="caption" weight="semibold" color="textSecondary" className="px-0.5">
        {isRequired ? `${label} *` : label}
      </Text>
      {children}
      {error && (
        <MotionView animation="fadeIn">
          <Text variant="caption" color="danger" role="alert" accessibilityLiveRegion="polite" className="px-0.5">
            {error}
          </Text>
        </MotionView>
      )}
      {Boolean(hint) && !error && (
        <Text variant="caption" color="textMuted" className="px-0.5">
          {hint}
        </Text>
      )}
    </FormControl>
  );
}
