export { default } from "@/screens/event/EventDetailScreen";
