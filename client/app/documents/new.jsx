export { NewDocumentScreen as default } from "@/features/documents/create/NewDocumentScreen";
