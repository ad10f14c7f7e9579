import { ScrollView, View } from "react-native";

import { useContentBottomPadding } from "./Screen";
import { useScrollBorder } from "./useScrollBorder";
import { useSyncRefreshControl } from "./useSyncRefreshControl";

/** The scrolling body of a `Screen`, with the standard padding and gap. `isRefreshable` adds pull to refresh. */
export function ScrollContent({ isRefreshable = false, onScroll, children, ...scrollViewProps }) {
  const paddingBottom = useContentBottomPadding();
  const refreshControl = useSyncRefreshControl();
  const scrollBorderProps = useScrollBorder(onScroll);

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1 }}
      refreshControl={isRefreshable ? refreshControl : undefined}
      {...scrollBorderProps}
      {...scrollViewProps}
    >
      <View className="grow gap-3 px-4 pt-px" style={{ paddingBottom }}>
        {children}
      </View>
    </ScrollView>
  );
}
