export { EditAppointmentScreen as default } from "@/features/calendar/form/EditAppointmentScreen";
