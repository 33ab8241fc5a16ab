// The ways in which the system starts the app: for a background task, a notification or a link.
import { act, fireEvent, screen } from "@testing-library/react-native";
import { BackgroundTaskResult } from "expo-background-task";
import { getLinkingURL } from "expo-linking";
import * as Notifications from "expo-notifications";
import { Stack } from "expo-router";
import { renderRouter } from "expo-router/testing-library";
import taskManager from "expo-task-manager/build/ExpoTaskManager";
import { openBrowserAsync } from "expo-web-browser";
import { AppState, Platform } from "react-native";
import * as nativeIntent from "@/app/+native-intent";
import { PASSKEY_REDIRECT } from "@/core/accounts/passkeys";
import { Overlays } from "@/src/components/ui/Overlays";
import { openInBrowser } from "@/src/platform/browser";
import "@/src/services/announcements/task";
import * as reminders from "@/src/services/reminders";
import { watchSession } from "@/src/services/session/watch";
import { clubAnswers, user } from "@/src/testing/club";
import { currentSession } from "@/store/currentSession";
import { usePreferences } from "@/store/preferences";
import { beginSession } from "@/store/session";

jest.mock("@/src/platform/sqlite", () => {
  const { nodeDriver } = jest.requireActual("@/src/database/testing/database");
  const Sqlite = jest.requireActual("better-sqlite3");
  return { openSqlite: async () => nodeDriver(new Sqlite(":memory:")) };
});
jest.mock("expo-task-manager/build/ExpoTaskManager", () => ({
  __expo_module_name__: "ExpoTaskManager",
  addListener: jest.fn(),
  notifyTaskFinishedAsync: jest.fn(),
}));
jest.mock("expo-background-task/build/ExpoBackgroundTaskModule", () => ({}));
jest.mock("expo-notifications", () => ({
  setNotificationHandler() {},
  getPermissionsAsync: async () => ({ granted: true }),
  getAllScheduledNotificationsAsync: async () => [],
  scheduleNotificationAsync: jest.fn(),
  addNotificationResponseReceivedListener: () => ({ remove() {} }),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse() {},
}));
jest.mock("expo-linking", () => ({
  getLinkingURL: jest.fn(),
  createURL: (path) => `garasi://${path}`,
  addEventListener: () => ({ remove() {} }),
}));
jest.mock("expo-web-browser", () => ({
  openBrowserAsync: jest.fn(),
  getCustomTabsSupportingBrowsersAsync: async () => ({
    browserPackages: ["org.example.browser"],
  }),
}));

const SERVER = "https://club.example";
const POST_PATH = "/community/club/post/post";
const post = { ...clubAnswers["/announcements/post"], position: 2 };
const inbox = clubAnswers["/me/inbox"];
const answers = {
  ...clubAnswers,
  "/cards": {
    cards: [],
    withheld: {},
    checkable: {},
    updatedAt: new Date().toISOString(),
  },
  "/me/inbox/posts": { items: [post] },
};

/** Starts the app as index.ts does, with only what it has stored, and runs the task with no screen. */
async function launchForTask() {
  watchSession();
  const [[, run]] = taskManager.addListener.mock.calls;
  await run({ executionInfo: { eventId: "1", taskName: "community-news" } });
  currentSession().close();
  return taskManager.notifyTaskFinishedAsync.mock.lastCall[1].result;
}

async function launchAt(url) {
  getLinkingURL.mockReturnValue(url);
  renderRouter(
    {
      "+native-intent": nativeIntent,
      _layout: () => (
        <>
          <Stack />
          <Overlays />
        </>
      ),
      index: () => null,
      "invite/[code]": () => null,
      "claim/[code]": () => null,
      "community/[id]/post/[postId]/index": () => null,
    },
    // With none given, the router asks the system, as it does on a phone.
    { initialUrl: null },
  );
  await act(async () => {});
}

beforeAll(() => {
  AppState.currentState = "background";
  usePreferences.setState({ serverUrl: SERVER, language: "en" });
  beginSession({ user, accessToken: "access", refreshToken: "refresh" });
  global.fetch = async (url) => {
    const answer = answers[new URL(url).pathname];
    return { ok: !!answer, json: async () => answer ?? { code: "unexpected" } };
  };
});

afterEach(() => jest.useRealTimers());

test("the background task ends when the server fails, with nobody there to retry for", async () => {
  const feed = "/communities/club/announcements";
  const failing = jest.replaceProperty(answers, feed, null);
  const result = await launchForTask().finally(() => failing.restore());
  expect(result).toBe(BackgroundTaskResult.Failed);
});

test("the background task notifies of a new post once, and a tap on that launches the app at the post", async () => {
  expect(await launchForTask()).toBe(BackgroundTaskResult.Success);
  answers["/me/inbox"] = {
    ...inbox,
    communities: [
      { ...inbox.communities[0], lastPosition: 2, revision: 2, unread: 1 },
    ],
  };
  await launchForTask();
  await launchForTask();
  const shown = Notifications.scheduleNotificationAsync.mock.calls.flat();
  expect(shown).toHaveLength(1);
  expect(shown[0].content.body).toContain("Sunmori");

  Notifications.getLastNotificationResponse.mockReturnValueOnce({
    notification: { request: shown[0] },
  });
  watchSession();
  await launchAt(null);
  act(() => reminders.start(currentSession())());
  expect(screen).toHavePathname(POST_PATH);
});

test.each(["/invite/abc", "/claim/ABCD-2345-EFGH", POST_PATH])(
  "the server's link to %s opens its screen",
  async (path) => {
    await launchAt(`${SERVER}${path}?fbclid=1`);
    expect(screen).toHavePathname(path);
  },
);

test("a link to a server that the app is not using is offered to the browser", async () => {
  const link = "https://other.example/invite/abc";
  await launchAt(link);
  expect(screen).toHavePathname("/");
  await act(async () =>
    fireEvent.press(screen.getByRole("button", { name: "Open in browser" })),
  );
  expect(openBrowserAsync.mock.lastCall[0]).toBe(link);
});

test("Android is told which browser, or it would hand the link back", async () => {
  const system = jest.replaceProperty(Platform, "OS", "android");
  await openInBrowser(SERVER).finally(() => system.restore());
  expect(openBrowserAsync).toHaveBeenLastCalledWith(SERVER, {
    browserPackage: "org.example.browser",
  });
});

test("the passkey page's redirect opens no screen", () => {
  const path = `${PASSKEY_REDIRECT}?state=a`;
  expect(nativeIntent.redirectSystemPath({ path, initial: false })).toBeNull();
});
