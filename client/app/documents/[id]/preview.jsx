export { PreviewScreen as default } from "@/features/documents/preview/PreviewScreen";
