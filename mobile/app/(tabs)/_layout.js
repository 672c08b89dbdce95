export { default } from "@/components/shell/TabBar";
