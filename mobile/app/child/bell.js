export { default } from "@/screens/child/BellScreen";
