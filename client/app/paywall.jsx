export { PaywallScreen as default } from "@/features/subscriptions/PaywallScreen";
