export { AppointmentDetailScreen as default } from "@/features/calendar/detail/AppointmentDetailScreen";
