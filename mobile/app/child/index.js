export { default } from "@/screens/child/ChildListScreen";
