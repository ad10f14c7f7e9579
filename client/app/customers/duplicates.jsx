export { DuplicatesScreen as default } from "@/features/customers/merging/DuplicatesScreen";
