export { ImportScreen as default } from "@/features/customers/importing/ImportScreen";
