import { ClaimByCode } from "@/src/components/roster/ClaimByCode";

export default function TypedClaim() {
  return <ClaimByCode />;
}
