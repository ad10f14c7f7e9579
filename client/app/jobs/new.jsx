export { NewJobScreen as default } from "@/features/jobs/form/NewJobScreen";
