import { Pressable, View } from "react-native";

import { useFormatter } from "@/adapters/useFormatter";
import { Badge } from "@/components/Badge";
import { SelectionMark } from "@/components/lists/SelectableRow";
import { Text } from "@/components/Text";
import { BILLING_PERIODS, getMonthlyPrice, getSavingPct } from "@/domain/subscriptions/paywall";

/** @param {{ offers: import("@/adapters/billing").PaidOffer[] }} props */
export function OfferPicker({ offers, selectedOffer, onSelect }) {
  return (
    <View role="radiogroup" aria-label="Plan" className="gap-3">
      {offers.map((offer) => (
        <OfferCard
          key={offer.planId}
          offer={offer}
          savingPct={getSavingPct(offer, offers)}
          isSelected={offer === selectedOffer}
          onPress={() => onSelect(offer.planId)}
        />
      ))}
    </View>
  );
}

function OfferCard({ offer, savingPct, isSelected, onPress }) {
  const { formatMoney } = useFormatter();
  const borderClassName = isSelected ? "border-2 border-accent p-[13px]" : "border border-border p-[14px]";

  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      className={`flex-row items-center gap-3 rounded-card bg-surface active:opacity-60 ${borderClassName}`}
    >
      <SelectionMark isSelected={isSelected} />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center gap-x-1.5">
          <Text variant="heading">{BILLING_PERIODS[offer.planId].label}</Text>
          {savingPct > 0 && <Badge label={`Save ${savingPct}%`} tone="success" />}
        </View>
        <Text variant="caption" color="textMuted">
          {offer.planId === "monthly"
            ? "Cancel any time"
            : `${formatMoney(getMonthlyPrice(offer), offer.currency)} a month`}
        </Text>
      </View>
      <Text variant="heading">{formatMoney(offer.price, offer.currency)}</Text>
    </Pressable>
  );
}
