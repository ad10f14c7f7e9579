export { NotificationsScreen as default } from "@/features/pushes/NotificationsScreen";
