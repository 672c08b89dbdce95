import { Banner } from "@/components/ui";

/** Says why a `useRequest` call failed. */
export default function RequestProblem({ request }) {
  return request.problem ? <Banner tone="danger" role="alert" title={request.problem} /> : null;
}
