export { EditJobScreen as default } from "@/features/jobs/form/EditJobScreen";
