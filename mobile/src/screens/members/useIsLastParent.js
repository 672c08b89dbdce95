import { useMe, useRecords } from "@/hooks/useFamily";

/** A family ends, with all its records, when its last parent goes. */
export default function useIsLastParent() {
  const { isParent } = useMe();
  return useRecords("members").filter(({ role }) => role === "parent").length === 1 && isParent;
}
