export { EditCustomerScreen as default } from "@/features/customers/form/EditCustomerScreen";
