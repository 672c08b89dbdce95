export { default } from "@/screens/breaks/BreakAddScreen";
