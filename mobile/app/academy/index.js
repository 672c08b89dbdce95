export { default } from "@/screens/academy/AcademyListScreen";
