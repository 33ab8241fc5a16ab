import { useLocalSearchParams } from "expo-router";
import { ClaimByCode } from "@/src/components/roster/ClaimByCode";

export default function LinkedClaim() {
  const { code } = useLocalSearchParams<{ code: string }>();
  return <ClaimByCode key={code} linked={code} />;
}
