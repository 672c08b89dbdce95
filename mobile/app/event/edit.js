export { default } from "@/screens/event/EventEditScreen";
