export { default } from "@/screens/child/AddChildScreen";
