import { Banner } from "@/components/Banner";
import { openPaywall, usePlanLimit } from "@/store/plan";
import { formatCount } from "@/utils/text";

/** States how many more customers the free plan allows. Renders nothing on other plans. Props go to `Banner`. */
export function CapacityBanner(bannerProps) {
  const { remainingCapacity } = usePlanLimit("customers");
  const message =
    remainingCapacity > 0
      ? `The free plan has room for ${formatCount(remainingCapacity, "more customer")}.`
      : "The free plan has no room for more customers.";

  return (
    remainingCapacity < Infinity && (
      <Banner
        icon="lock-closed-outline"
        message={message}
        actionLabel="Upgrade"
        onPress={() => openPaywall("customers")}
        {...bannerProps}
      />
    )
  );
}
