export { StaffListScreen as default } from "@/features/staff/StaffListScreen";
