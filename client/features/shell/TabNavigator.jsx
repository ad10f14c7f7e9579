import { Tabs } from "expo-router/js-tabs";

import { AccountButton } from "@/components/account/AccountButton";
import { HasTabBarContext } from "@/components/layout/Screen";
import { TabBar } from "@/components/layout/TabBar";
import { TabHeader } from "@/components/layout/TabHeader";
import { RecordsGate } from "@/components/sync/RecordsGate";
import { useUnreadAppointments } from "@/store/appointmentIndex";
import { useDeviceEventSync } from "@/store/deviceEvents";
import { useIsOwner } from "@/store/sessionStore";

export function TabNavigator() {
  const isOwner = useIsOwner();
  const unreadCount = useUnreadAppointments().length;
  useDeviceEventSync();

  return (
    <HasTabBarContext value>
      <Tabs screenOptions={{ headerShown: false }} tabBar={renderTabBar} screenLayout={renderScreenLayout}>
        <Tabs.Protected guard={isOwner}>
          <Tabs.Screen name="dashboard" options={{ title: "Dashboard", iconName: "stats-chart" }} />
        </Tabs.Protected>
        <Tabs.Screen name="calendar" options={{ title: "Calendar", iconName: "calendar", tabBarBadge: unreadCount }} />
        <Tabs.Protected guard={isOwner}>
          <Tabs.Screen
            name="customers"
            options={{ title: "Customers", iconName: "people", collections: ["customers"] }}
          />
          <Tabs.Screen name="documents" options={{ title: "Documents", iconName: "document-text" }} />
          <Tabs.Screen name="more" options={{ title: "More", iconName: "grid" }} />
        </Tabs.Protected>
        <Tabs.Protected guard={!isOwner}>
          <Tabs.Screen name="my-jobs" options={{ title: "My Jobs", iconName: "construct" }} />
        </Tabs.Protected>
      </Tabs>
    </HasTabBarContext>
  );
}

function renderTabBar(tabBarProps) {
  return <TabBar {...tabBarProps} />;
}

function renderScreenLayout({ options, children }) {
  // The account button lets a user sign out when the first download fails.
  const header = (
    <TabHeader title={options.title}>
      <AccountButton />
    </TabHeader>
  );

  return (
    <RecordsGate header={header} collections={options.collections}>
      {children}
    </RecordsGate>
  );
}
