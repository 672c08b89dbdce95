export { default } from "@/screens/event/EventAddScreen";
