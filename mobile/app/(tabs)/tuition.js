export { default } from "@/screens/tuition/TuitionScreen";
