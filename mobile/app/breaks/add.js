export { default } from "@/screens/breaks/BreakFormScreen";
