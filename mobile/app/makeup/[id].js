export { default } from "@/screens/makeups/ScheduleMakeupScreen";
