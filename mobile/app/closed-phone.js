export { default } from "@/screens/closedPhone/ClosedPhoneScreen";
