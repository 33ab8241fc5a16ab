import { useLocalSearchParams } from "expo-router";
import { ClaimByCode } from "@/src/components/roster/ClaimByCode";
import { ClaimByEmail } from "@/src/components/roster/ClaimByEmail";

export default function Claim() {
  const { offer } = useLocalSearchParams<{ offer?: string }>();
  return offer ? <ClaimByEmail membershipId={offer} /> : <ClaimByCode />;
}
