import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";

/**
 * A form checked by one of core's schemas, the same that the server uses. It renders its owner
 * again right after mounting, which is why the fields are memoised.
 */
export default function useCheckedForm(schema, defaultValues) {
  return useForm({ resolver: zodResolver(schema), defaultValues });
}
