import NetInfo from "@react-native-community/netinfo";

/** Wi-Fi to mobile data and back. An open socket dies then, and nothing tells it so. */
export function onNetworkSwitch(listener: () => void): () => void {
  let last: string | undefined;
  return NetInfo.addEventListener(({ type }) => {
    if (last && last !== type) listener();
    last = type;
  });
}
