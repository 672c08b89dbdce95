export { default } from "@/screens/classes/ClassListScreen";
