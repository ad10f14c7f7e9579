export { NewCustomerScreen as default } from "@/features/customers/form/NewCustomerScreen";
