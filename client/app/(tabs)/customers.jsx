export { CustomerListScreen as default } from "@/features/customers/list/CustomerListScreen";
