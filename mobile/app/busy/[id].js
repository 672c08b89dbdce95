export { default } from "@/screens/busy/BusyEditScreen";
