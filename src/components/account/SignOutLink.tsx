import { Button } from "@/src/components/ui/Button";
import { useSignOut } from "@/src/hooks/account/useSignOut";

/** The way out for someone who cannot reach Settings. */
export function SignOutLink({ label }: { label: string }) {
  const signOut = useSignOut();
  return (
    <Button
      variant="ghost"
      label={label}
      busy={signOut.busy}
      onPress={signOut.run}
    />
  );
}
