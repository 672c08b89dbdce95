export { default } from "@/screens/overlap/OverlapScreen";
