export { MergeScreen as default } from "@/features/customers/merging/MergeScreen";
