export { EnterCodeScreen as default } from "@/features/accounts/EnterCodeScreen";
