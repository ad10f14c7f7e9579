export { EditStaffScreen as default } from "@/features/staff/form/EditStaffScreen";
