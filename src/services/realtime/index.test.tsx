import NetInfo from "@react-native-community/netinfo";
import { AppState } from "react-native";
import { watchPresence } from "@/src/platform/presence";
import { usePreferences } from "@/store/preferences";
import { start } from "./index";

jest.mock("../announcements/feeds", () => ({ POST_PATHS: [] }));
jest.mock("../announcements/live", () => ({}));
jest.mock("../announcements/inbox", () => ({}));
jest.mock("../announcements/task", () => ({
  scheduleNewsChecks: async () => {},
}));

const tell = (subscribe, value) =>
  subscribe.mock.calls.forEach((call) => call.at(-1)(value));
const network = (type) =>
  tell(NetInfo.addEventListener, { type, isConnected: type !== "none" });
const app = (state) => tell(AppState.addEventListener, state);

test("the socket follows the foreground and the network", () => {
  jest.useFakeTimers();
  const sockets = [];
  globalThis.WebSocket = jest.fn((url) => {
    sockets.push({ url, send: jest.fn(), close: jest.fn() });
    return sockets.at(-1);
  });
  const open = () => sockets.filter(({ close }) => !close.mock.calls.length);
  usePreferences.setState({ serverUrl: "https://club.example" });
  watchPresence();
  const stop = start({});
  network("wifi");
  expect(open()).toMatchObject([{ url: "wss://club.example/ws" }]);

  sockets[0].onmessage({ data: '{"type":"ready"}' });
  network("cellular");
  expect(sockets[0].send).toHaveBeenCalledWith('{"type":"ping"}');

  for (const [change, value, expected] of [
    [app, "background", 0],
    [app, "active", 1],
    [network, "none", 0],
    [network, "wifi", 1],
    [stop, undefined, 0],
  ]) {
    change(value);
    expect(open()).toHaveLength(expected);
  }
});
