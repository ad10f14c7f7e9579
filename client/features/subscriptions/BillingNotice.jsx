import { Banner, ErrorBanner } from "@/components/Banner";

/** @param {{ billingActions: ReturnType<typeof import("./useBillingActions").useBillingActions> }} props */
export function BillingNotice({ billingActions: { isActivationPending, errorMessage } }) {
  if (isActivationPending) {
    return (
      <Banner
        tone="info"
        icon="time-outline"
        message="Your purchase is saved on this phone. Your plan changes as soon as we can confirm it."
      />
    );
  }
  return <ErrorBanner message={errorMessage} />;
}
