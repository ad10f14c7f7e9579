export { BusinessProfileScreen as default } from "@/features/businesses/BusinessProfileScreen";
