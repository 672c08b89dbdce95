export { default } from "@/screens/breaks/BreakListScreen";
