import { View } from "react-native";

import { useFormatter } from "@/adapters/useFormatter";
import { Badge } from "@/components/Badge";
import { BrandMark } from "@/components/BrandMark";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { IconTile } from "@/components/IconTile";
import { Screen } from "@/components/layout/Screen";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { StackHeader } from "@/components/layout/StackHeader";
import { ListRow } from "@/components/lists/ListRow";
import { RowGroup } from "@/components/lists/RowGroup";
import { SyncNotice } from "@/components/sync/SyncNotice";
import { Text } from "@/components/Text";
import { hasPaidPeriod, isSubscribed } from "@/domain/subscriptions/plans";
import { describeSubscription } from "@/domain/subscriptions/subscriptionStatus";
import { useNow } from "@/store/clock";
import { openPaywall, usePlan } from "@/store/plan";
import { useBusiness } from "@/store/records";

import { BillingNotice } from "./BillingNotice";
import { OperatorContactRow } from "./OperatorContactRow";
import { UsageList } from "./UsageList";
import { useBillingActions } from "./useBillingActions";
import { useOffers } from "./useOffers";

export function SubscriptionScreen() {
  const business = useBusiness();
  const now = useNow();
  const isFree = usePlan() === "free";
  const billingActions = useBillingActions();
  const { status, paidOffers } = useOffers();
  const hasStore = status === "failed" || paidOffers.length > 0;
  const hasSubscription = isSubscribed(business, now);
  const canUpgrade = isFree || (hasStore && !hasSubscription);
  const hasNotice = billingActions.isActivationPending || billingActions.errorMessage !== null;

  const footer = (canUpgrade || hasNotice) && (
    <>
      <BillingNotice billingActions={billingActions} />
      {canUpgrade && <Button label={isFree ? "Upgrade to Pro" : "Keep Pro"} icon="star" onPress={openPaywall} />}
    </>
  );

  return (
    <Screen header={<StackHeader title="Subscription" />} footer={footer}>
      <ScrollContent isRefreshable>
        <SyncNotice />
        <PlanCard {...describeSubscription({ business, now }, useFormatter())} />
        <UsageList />
        {status !== "loading" && (
          <RowGroup title="Billing">
            {hasStore ? (
              <ListRow
                leading={<IconTile icon="refresh" />}
                title={billingActions.runningAction === "restore" ? "Restoring…" : "Restore purchase"}
                subtitle="If you've already paid"
                subtitleLineCount={2}
                trailing={null}
                onPress={billingActions.restorePurchase}
              />
            ) : (
              <OperatorContactRow
                title={hasPaidPeriod(business, now) ? "Extend or change your plan" : "Get Crewslate Pro"}
              />
            )}
          </RowGroup>
        )}
        {hasStore && hasSubscription && (
          <Text variant="caption" color="textMuted" className="px-1">
            Change or cancel under Subscriptions in your phone's app store. You keep Pro until the end of the period,
            and all your records after that.
          </Text>
        )}
      </ScrollContent>
    </Screen>
  );
}

function PlanCard({ title, badge, message }) {
  return (
    <Card isInverse className="gap-4 p-5">
      <View className="flex-row items-start justify-between">
        <BrandMark size={48} />
        {badge && <Badge {...badge} />}
      </View>
      <View className="gap-1.5">
        <Text variant="display" color="onInverse" role="heading">
          {title}
        </Text>
        <Text color="onInverseMuted">{message}</Text>
      </View>
    </Card>
  );
}
