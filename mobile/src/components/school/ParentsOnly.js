import { Redirect } from "expo-router";
import { useMe } from "@/hooks/useFamily";

export default function ParentsOnly({ children }) {
  return useMe().isParent ? children : <Redirect href="/" />;
}
