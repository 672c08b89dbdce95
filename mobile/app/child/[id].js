export { default } from "@/screens/child/EditChildScreen";
