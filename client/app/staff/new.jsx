export { NewStaffScreen as default } from "@/features/staff/form/NewStaffScreen";
