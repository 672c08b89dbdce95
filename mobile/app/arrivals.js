export { default } from "@/screens/arrivals/ArrivalsScreen";
