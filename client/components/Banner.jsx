import { Pressable, View } from "react-native";

import { TONES } from "@/config/theme";

import { Icon } from "./Icon";
import { MotionView } from "./MotionView";
import { Text } from "./Text";
import { useColors } from "./theme/useColors";

/** An inline message. With `onPress` it is one button that ends in `actionLabel` or a chevron. */
export function Banner({ message, icon = "information-circle-outline", tone = "accent", actionLabel, onPress }) {
  const { background, foreground } = TONES[tone];
  const borderClassName = tone === "neutral" ? "border-control-border" : "border-transparent";
  const content = (
    <View
      className={`min-h-11 flex-row items-center gap-2 rounded-input border px-[11px] py-2 ${borderClassName}`}
      style={{ backgroundColor: useColors()[background] }}
    >
      <Icon name={icon} size={18} color={foreground} />
      <Text variant="caption" weight="medium" color={foreground} className="flex-1">
        {message}
      </Text>
      {actionLabel && (
        <Text variant="caption" weight="bold" color={foreground}>
          {actionLabel}
        </Text>
      )}
      {onPress && !actionLabel && <Icon name="chevron-forward" size={16} color={foreground} />}
    </View>
  );

  return onPress ? (
    <Pressable role="button" onPress={() => onPress()} className="active:opacity-60">
      <MotionView animation="fadeIn">{content}</MotionView>
    </Pressable>
  ) : (
    <MotionView animation="fadeIn" accessible role={tone === "danger" ? "alert" : "status"} aria-live="polite">
      {content}
    </MotionView>
  );
}

/** Renders nothing without `message`. */
export function ErrorBanner({ message, onRetry }) {
  return message ? (
    <Banner
      tone="danger"
      icon="alert-circle-outline"
      message={message}
      actionLabel={onRetry && "Try again"}
      onPress={onRetry}
    />
  ) : null;
}
