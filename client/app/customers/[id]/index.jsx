export { CustomerDetailScreen as default } from "@/features/customers/detail/CustomerDetailScreen";
