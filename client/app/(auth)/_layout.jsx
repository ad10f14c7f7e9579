export { AuthNavigator as default } from "@/features/accounts/AuthNavigator";
