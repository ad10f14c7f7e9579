export { SubscriptionScreen as default } from "@/features/subscriptions/SubscriptionScreen";
