import { useMemo } from "react";
import { useSelector } from "react-redux";

import { selectFamilyData } from "@/store";
import { useRecords } from "./useFamily";

const newestFirst = (a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt);

/** The server sends a phone only its own member's notices. */
export function useInbox() {
  const notices = useRecords("notifications");
  return useMemo(() => [...notices].sort(newestFirst), [notices]);
}

export const useUnreadCount = () =>
  useSelector((state) => selectFamilyData(state).notifications.filter(({ read }) => !read).length);
