export { JobReportScreen as default } from "@/features/dashboard/rankings/JobReportScreen";
