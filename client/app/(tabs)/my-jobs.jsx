export { MyJobsScreen as default } from "@/features/jobs/myJobs/MyJobsScreen";
