import { Portal } from "@gorhom/portal";
import { useIsFocused } from "expo-router";
import { useEffect, useRef, useState } from "react";
import { Animated, Keyboard, useWindowDimensions, View } from "react-native";
import { Modalize } from "react-native-modalize";
import { useReducedMotion } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { RADII, SCREEN_PADDING } from "@/config/theme";

import { IconButton } from "../IconButton";
import { Text } from "../Text";
import { useColors } from "../theme/useColors";
import { useIsTopOverlay } from "./useIsTopOverlay";

const ANIMATION_DURATION_MS = 220;
const TOP_MARGIN = 24;

/**
 * A bottom sheet above the navigator and the tab bar. Its `children` mount when it opens, outside the screen's React
 * contexts: keep the state of text inputs inside them, and navigate with `router`.
 *
 * @param {object} props
 * @param {string} [props.title] Adds a heading with a close button. Without it, pass `label` for screen readers.
 * @param {boolean} [props.isFullHeight] For content that scrolls by itself, such as a list.
 * @param {boolean} [props.isLocked] Leaves closing to `onClose`: a swipe or a tap outside does nothing.
 */
export function Sheet({ isOpen, ...panelProps }) {
  const isVisible = useIsFocused() && isOpen;
  const [isMounted, setIsMounted] = useState(false);
  if (isVisible && !isMounted) {
    setIsMounted(true);
  }

  return (
    isMounted && (
      <Portal>
        <SheetPanel {...panelProps} isVisible={isVisible} onHidden={() => setIsMounted(false)} />
      </Portal>
    )
  );
}

function SheetPanel({ isVisible, title, label = title, isFullHeight, isLocked = false, onClose, onHidden, children }) {
  const modalRef = useRef(null);
  const isTopOverlay = useIsTopOverlay(isVisible);
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const maxHeight = useWindowDimensions().height - insets.top - TOP_MARGIN;
  const animationConfig = { timing: { duration: useReducedMotion() ? 0 : ANIMATION_DURATION_MS } };

  // Modalize keeps the callbacks of the render in which it opened or started to close.
  const latestPropsRef = useRef(null);
  useEffect(() => {
    latestPropsRef.current = { isVisible, onClose };
  });

  useEffect(() => {
    Keyboard.dismiss();
    if (isVisible) {
      modalRef.current.open();
    } else {
      modalRef.current.close();
    }
  }, [isVisible]);

  function requestClose() {
    if (latestPropsRef.current.isVisible) {
      latestPropsRef.current.onClose();
    }
    return true;
  }

  function handleClosed() {
    // The sheet may have been opened again during its closing animation.
    if (latestPropsRef.current.isVisible) {
      requestAnimationFrame(() => modalRef.current?.open());
    } else {
      onHidden();
    }
  }

  const content = (
    <View
      role="dialog"
      aria-label={label}
      onAccessibilityEscape={requestClose}
      className={`gap-3 pt-6 ${isFullHeight ? "flex-1" : "px-4"}`}
      style={{ paddingBottom: insets.bottom + (isFullHeight ? 0 : SCREEN_PADDING) }}
    >
      {title && (
        <View className={`-mb-1 flex-row items-center ${isFullHeight ? "pl-4 pr-2" : "-mr-2"}`}>
          <Text variant="title" role="heading" numberOfLines={2} className="flex-1">
            {title}
          </Text>
          <IconButton icon="close" label="Close sheet" variant="plain" onPress={requestClose} />
        </View>
      )}
      {children}
    </View>
  );
  const contentProps = isFullHeight
    ? { modalHeight: maxHeight, customRenderer: <Animated.View style={{ flex: 1 }}>{content}</Animated.View> }
    : { adjustToContentHeight: true, disableScrollIfPossible: false, children: content };

  return (
    <View
      // A modal view hides its siblings from screen readers, and so would hide a dialog above it.
      accessibilityViewIsModal={isTopOverlay}
      className="absolute inset-0"
      style={{ pointerEvents: isVisible ? "auto" : "box-only" }}
    >
      <Modalize
        ref={modalRef}
        {...contentProps}
        modalTopOffset={insets.top + TOP_MARGIN}
        handlePosition="inside"
        avoidKeyboardLikeIOS
        panGestureEnabled={!isLocked && !isFullHeight}
        tapGestureEnabled={false}
        closeOnOverlayTap={!isLocked}
        scrollViewProps={isFullHeight ? undefined : { keyboardShouldPersistTaps: "handled" }}
        openAnimationConfig={animationConfig}
        closeAnimationConfig={animationConfig}
        onClose={requestClose}
        onBackButtonPress={requestClose}
        onClosed={handleClosed}
        overlayStyle={{ backgroundColor: colors.scrim }}
        handleStyle={{ width: 40, backgroundColor: colors.outline }}
        modalStyle={{
          backgroundColor: colors.surface,
          borderTopLeftRadius: RADII.sheet,
          borderTopRightRadius: RADII.sheet,
        }}
      />
    </View>
  );
}
