export { default } from "@/screens/busy/BusyListScreen";
