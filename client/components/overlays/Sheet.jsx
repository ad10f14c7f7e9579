import { Portal } from "@gorhom/portal";
import { useIsFocused } from "expo-router";
import { useId, useRef, useState } from "react";
import { Animated, useWindowDimensions, View } from "react-native";
import { Modalize } from "react-native-modalize";
import { useReducedMotion } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { MOTION_DURATION_MS, RADII, SCREEN_PADDING } from "@/config/theme";

import { DoubleTapGuard } from "../DoubleTapGuard";
import { measureFocusedInput } from "../forms/measureFocusedInput";
import { IconButton } from "../IconButton";
import { Text } from "../Text";
import { useColors } from "../theme/useColors";
import { useIsTopOverlay } from "./useIsTopOverlay";
import { useModalizeVisibility } from "./useModalizeVisibility";

const TOP_MARGIN = 24;
const INPUT_LABEL_HEIGHT = 40;

/**
 * A bottom sheet above the navigator and the tab bar. Its `children` mount when it opens, outside the screen's React
 * contexts: keep the state of text inputs inside them, and navigate with `router`.
 *
 * @param {object} props
 * @param {string} [props.title] Adds a heading with a close button. Without it, pass `label` for screen readers.
 * @param {boolean} [props.isFullHeight] For content that scrolls by itself, such as a list.
 * @param {boolean} [props.isLocked] Leaves closing to `onClose`: not to a swipe, a tap outside or another screen.
 */
export function Sheet({ isOpen, ...panelProps }) {
  const isVisible = (useIsFocused() || Boolean(panelProps.isLocked)) && isOpen;
  const [isMounted, setIsMounted] = useState(false);
  // The portal host adds no keys, so a sheet would lose its state when an earlier one unmounts.
  const panelKey = useId();
  if (isVisible && !isMounted) {
    setIsMounted(true);
  }

  return (
    isMounted && (
      <Portal>
        <SheetPanel key={panelKey} {...panelProps} isVisible={isVisible} onHidden={() => setIsMounted(false)} />
      </Portal>
    )
  );
}

function SheetPanel({ isVisible, title, label = title, isFullHeight, isLocked = false, onClose, onHidden, children }) {
  const { modalRef, requestClose, handleCloseStart, handleClosed } = useModalizeVisibility({
    isVisible,
    onClose,
    onHidden,
  });
  const scrollViewRef = useRef(null);
  const isTopOverlay = useIsTopOverlay(isVisible);
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const maxHeight = useWindowDimensions().height - insets.top - TOP_MARGIN;
  const animationConfig = { timing: { duration: useReducedMotion() ? 0 : MOTION_DURATION_MS } };

  // The keyboard shortens the sheet. The focused input goes to the top, which leaves most room for the button below it.
  function scrollToFocusedInput() {
    measureFocusedInput(scrollViewRef.current, ({ top }) =>
      scrollViewRef.current.scrollTo({ y: top - INPUT_LABEL_HEIGHT }),
    );
  }

  const content = (
    <View
      collapsable={false}
      role="dialog"
      aria-label={label}
      onAccessibilityEscape={requestClose}
      className={`gap-3 pt-6 ${isFullHeight ? "flex-1" : "px-4"}`}
      style={{ paddingBottom: insets.bottom + (isFullHeight ? 0 : SCREEN_PADDING) }}
    >
      {title && (
        <View className={`-mb-1 flex-row items-center ${isFullHeight ? "pl-4 pr-2" : "-mr-2"}`}>
          <Text variant="title" role="heading" numberOfLines={2} className="my-2 flex-1">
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
    : { adjustToContentHeight: true, disableScrollIfPossible: false, contentRef: scrollViewRef, children: content };

  return (
    <View
      // A phone would flatten this view, and Modalize's zIndex would then cover dialogs, toasts and later sheets.
      collapsable={false}
      // A modal view hides its siblings from screen readers, and so would hide a dialog above it.
      accessibilityViewIsModal={isTopOverlay}
      accessibilityElementsHidden={!isTopOverlay}
      importantForAccessibility={isTopOverlay ? "auto" : "no-hide-descendants"}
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
        onLayout={scrollToFocusedInput}
        onClose={handleCloseStart}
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
      <DoubleTapGuard />
    </View>
  );
}
