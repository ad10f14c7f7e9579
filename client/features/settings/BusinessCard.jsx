import { router } from "expo-router";
import { View } from "react-native";

import { Avatar } from "@/components/Avatar";
import { Banner } from "@/components/Banner";
import { Card } from "@/components/Card";
import { ListRow } from "@/components/lists/ListRow";
import { LogoTile } from "@/components/LogoTile";
import { describePlan } from "@/domain/subscriptions/plans";
import { useBusinessLogo } from "@/store/businessLogo";
import { useNow } from "@/store/clock";
import { openPaywall, usePlan } from "@/store/plan";
import { useBusiness } from "@/store/records";

const LOGO_SIZE = 52;

export function BusinessCard() {
  const business = useBusiness();
  const logoUri = useBusinessLogo();
  const planAction =
    usePlan() === "free"
      ? { actionLabel: "Upgrade", onPress: openPaywall }
      : { actionLabel: "Manage", onPress: () => router.push("/subscription") };

  return (
    <Card>
      <ListRow
        leading={
          logoUri ? (
            <LogoTile uri={logoUri} size={LOGO_SIZE} />
          ) : (
            <Avatar name={business.name} size={LOGO_SIZE} tone="solid" />
          )
        }
        title={business.name}
        subtitle="Business profile, logo and tax ID"
        subtitleLineCount={2}
        onPress={() => router.push("/business-profile")}
      />
      <View className="px-3.5 pb-3.5">
        <Banner icon="star" message={describePlan(business, useNow())} {...planAction} />
      </View>
    </Card>
  );
}
