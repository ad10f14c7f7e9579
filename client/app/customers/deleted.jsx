export { DeletedCustomersScreen as default } from "@/features/customers/deleted/DeletedCustomersScreen";
