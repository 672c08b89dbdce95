export { default } from "@/screens/exams/ExamEditScreen";
