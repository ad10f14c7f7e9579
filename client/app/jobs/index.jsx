export { JobListScreen as default } from "@/features/jobs/list/JobListScreen";
