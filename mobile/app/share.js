export { default } from "@/screens/share/ShareScreen";
