export { default } from "@/screens/exams/ExamsScreen";
