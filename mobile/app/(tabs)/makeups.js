export { default } from "@/screens/makeups/MakeupsScreen";
