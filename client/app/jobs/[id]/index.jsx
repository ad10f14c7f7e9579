export { JobDetailScreen as default } from "@/features/jobs/detail/JobDetailScreen";
