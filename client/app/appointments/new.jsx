export { NewAppointmentScreen as default } from "@/features/calendar/form/NewAppointmentScreen";
