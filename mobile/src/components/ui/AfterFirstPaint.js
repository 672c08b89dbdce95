import useFirstPaint from "@/hooks/useFirstPaint";

/** Wraps the lower part of a long screen, which then does not hold up the part above it. */
export default function AfterFirstPaint({ children }) {
  return useFirstPaint() ? null : children;
}
