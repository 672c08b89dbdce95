export { default } from "@/screens/academy/AcademyEditScreen";
