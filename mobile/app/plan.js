export { default } from "@/screens/plan/PlanScreen";
