export { default } from "@/screens/export/ExportScreen";
