import { router, useLocalSearchParams, useNavigation } from "expo-router";
import { useState } from "react";

import { useFormatter } from "@/adapters/useFormatter";
import { ErrorBanner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { composeEmail } from "@/components/deviceActions";
import { closeScreen } from "@/components/layout/navigation";
import { Screen } from "@/components/layout/Screen";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { StackHeader } from "@/components/layout/StackHeader";
import { useScaledWindowSize } from "@/components/layout/useScaledWindowSize";
import { ListSkeleton } from "@/components/lists/ListSkeleton";
import { RowGroup } from "@/components/lists/RowGroup";
import { OfflineBanner } from "@/components/sync/OfflineBanner";
import { Text } from "@/components/Text";
import { TextButton } from "@/components/TextButton";
import { getPaywallAction } from "@/domain/subscriptions/paywall";
import { useAppConfig } from "@/store/appConfig";
import { useNow } from "@/store/clock";
import { usePlan } from "@/store/plan";
import { useBusiness } from "@/store/records";

import { BillingNotice } from "./BillingNotice";
import { OfferPicker } from "./OfferPicker";
import { OperatorContactRow } from "./OperatorContactRow";
import { PaywallHero } from "./PaywallHero";
import { UsageList } from "./UsageList";
import { useBillingActions } from "./useBillingActions";
import { useOffers } from "./useOffers";

const MIN_HEIGHT_FOR_FULL_HERO = 780;
// A deep link can set `next`, and the router opens any other URL outside the app.
const INTERNAL_URL_PATTERN = /^\/\w/;

/** See `openPaywall` for the parameters. */
export function PaywallScreen() {
  const { limit, next } = useLocalSearchParams();
  const navigation = useNavigation();
  const { height } = useScaledWindowSize();
  const isFree = usePlan() === "free";
  const { status, paidOffers, trialOffer, loadOffers } = useOffers();
  const [selectedPlanId, setSelectedPlanId] = useState(null);
  const offer = paidOffers.find(({ planId }) => planId === selectedPlanId) ?? paidOffers[0] ?? trialOffer;
  const billingActions = useBillingActions({ onUpgrade: () => leavePaywall(next), onCancel: leavePaywall });

  function leavePaywall(nextUrl = "") {
    // The user may have closed the screen while the purchase was running.
    if (!navigation.isFocused()) {
      return;
    }
    if (INTERNAL_URL_PATTERN.test(nextUrl)) {
      router.replace(nextUrl);
    } else {
      closeScreen();
    }
  }

  const header = (
    <StackHeader isModal>
      {paidOffers.length > 0 && (
        <TextButton
          label={billingActions.runningAction === "restore" ? "Restoring…" : "Restore"}
          onPress={billingActions.restorePurchase}
        />
      )}
    </StackHeader>
  );
  const footer = offer && (
    <PaywallFooter offer={offer} billingActions={billingActions} onContinue={() => leavePaywall(next)} />
  );

  return (
    <Screen header={header} footer={footer}>
      <ScrollContent>
        <PaywallHero limit={isFree ? limit : undefined} isCompact={height < MIN_HEIGHT_FOR_FULL_HERO} />
        {status === "loading" && <ListSkeleton rowCount={2} />}
        {status === "failed" && (
          <ErrorBanner message="Couldn't load the plans. Check your connection." onRetry={loadOffers} />
        )}
        {paidOffers.length > 0 && !billingActions.isActivationPending && (
          <OfferPicker offers={paidOffers} selectedOffer={offer} onSelect={setSelectedPlanId} />
        )}
        {status === "loaded" && paidOffers.length === 0 && (
          <>
            <RowGroup>
              <OperatorContactRow title="Get Crewslate Pro" />
            </RowGroup>
            <UsageList />
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}

function PaywallFooter({ offer, billingActions, onContinue }) {
  const { runningAction, errorMessage, isActivationPending, purchasePlan, activatePurchase } = billingActions;
  const contactEmail = useAppConfig()?.contactEmail;
  const { type, label, note } = getPaywallAction({ business: useBusiness(), offer, now: useNow() }, useFormatter());
  const handlersByType = { purchase: () => purchasePlan(offer.planId), continue: onContinue, close: closeScreen };

  if (isActivationPending) {
    return (
      <>
        <BillingNotice billingActions={billingActions} />
        <Button label="Check my purchase" icon="refresh" onPress={activatePurchase} />
      </>
    );
  }
  return (
    <>
      <BillingNotice billingActions={billingActions} />
      {type === "purchase" && !errorMessage && <OfflineBanner activity="Upgrading" />}
      {type === "close" && Boolean(contactEmail) && (
        <Button label="Ask for Pro by e-mail" icon="mail-outline" onPress={() => composeEmail(contactEmail)} />
      )}
      <Button
        label={label}
        variant={type === "close" ? "secondary" : "primary"}
        isLoading={runningAction === "purchase"}
        onPress={handlersByType[type]}
      />
      <Text variant="caption" color="textMuted" className="text-center">
        {note}
      </Text>
    </>
  );
}
