export { StaffReportScreen as default } from "@/features/dashboard/rankings/StaffReportScreen";
