export { StaffDetailScreen as default } from "@/features/staff/detail/StaffDetailScreen";
