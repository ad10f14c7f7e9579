import { useIsFocused } from "expo-router";
import { createContext, useContext } from "react";
import { KeyboardAvoidingView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SCREEN_PADDING } from "@/config/theme";

import { DoubleTapGuard } from "../DoubleTapGuard";
import { ToastFooterOffset } from "../overlays/toast";

const FOOTER_PADDING = 12;

/** True inside the tab navigator, whose bar already covers the bottom inset. */
export const HasTabBarContext = createContext(false);
const ContentBottomPaddingContext = createContext(SCREEN_PADDING);

/** The padding that keeps the end of scrolling content clear of the home indicator. */
export function useContentBottomPadding() {
  return useContext(ContentBottomPaddingContext);
}

/**
 * The frame of every screen: safe areas, a fixed `header`, and a `footer` that stays above the keyboard.
 * `footerKey` names the footer's action, if a press replaces it with another.
 */
export function Screen({ header, footer, footerKey, children }) {
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(HasTabBarContext);
  const bottomInset = hasTabBar ? 0 : insets.bottom;

  return (
    <View className="flex-1 bg-background">
      <KeyboardAvoidingView
        behavior="padding"
        // The keyboard covers the home indicator, so the footer's inset may slide under it.
        keyboardVerticalOffset={footer ? -bottomInset : 0}
        style={{ flex: 1, paddingTop: insets.top }}
      >
        {header}
        <ContentBottomPaddingContext value={SCREEN_PADDING + (footer ? 0 : bottomInset)}>
          <View className="flex-1">{children}</View>
        </ContentBottomPaddingContext>
        {footer && (
          <View
            className="gap-2 border-t border-border bg-surface px-4"
            style={{ paddingTop: FOOTER_PADDING, paddingBottom: FOOTER_PADDING + bottomInset }}
          >
            {footer}
            {hasTabBar && <ToastFooterOffset />}
            <FooterGuard key={footerKey} />
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

/** The footers of two consecutive screens have the same position. */
function FooterGuard() {
  return useIsFocused() && <DoubleTapGuard />;
}
