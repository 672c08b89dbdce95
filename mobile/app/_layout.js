export { default } from "@/components/shell/Root";
export { default as ErrorBoundary } from "@/components/shell/CrashScreen";
