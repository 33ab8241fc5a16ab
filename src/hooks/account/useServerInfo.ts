import { getServerInfo } from "@/core/accounts/routes";
import { serverUrl } from "@/src/services/api/client";
import { usePreferences } from "@/store/preferences";
import { useServerQuery } from "../useServerQuery";

export function useServerInfo() {
  const address = usePreferences(serverUrl);
  const { data } = useServerQuery(getServerInfo, undefined, {
    enabled: address !== "",
  });
  return {
    address,
    codesInTerminal: data?.codeDelivery === "terminal",
    /** Unknown until the server has answered. */
    passkeysWork: data && data.passkeyOrigin === address,
  };
}
