export { default } from "@/screens/licences/LicencesScreen";
