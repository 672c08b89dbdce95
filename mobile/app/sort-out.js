export { default } from "@/screens/sort-out/SortOutScreen";
