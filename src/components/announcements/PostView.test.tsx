import { act, fireEvent, screen } from "@testing-library/react-native";
import { Linking, Share } from "react-native";
import { noteRead } from "@/src/services/announcements/reads";
import { renderScreen } from "@/src/testing/renderScreen";
import { usePreferences } from "@/store/preferences";
import { PostView } from "./PostView";

jest.mock("@/src/services/announcements/reads", () => ({
  noteRead: jest.fn(async () => {}),
}));
jest.mock("@/src/platform/notifier", () => ({ notifier: {} }));
jest.mock("@/src/hooks/announcements/useInbox", () => ({ useInbox() {} }));

const post = {
  id: "p",
  communityId: "c",
  kind: "activity",
  title: "<b>Sunmori</b>",
  body: "Route: example.com/rute.",
  eventAt: "2091-03-03T23:00:00.000Z",
  timeZone: "Asia/Makassar",
  place: "Losari",
  createdAt: "2031-01-01T00:00:00.000Z",
  readCount: null,
  goingCount: 2,
};

test("on a phone a post is read on opening, opens its links and goes to the share sheet", async () => {
  usePreferences.setState({ serverUrl: "https://club.example" });
  const openURL = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
  const share = jest.spyOn(Share, "share").mockResolvedValue({});
  renderScreen(<PostView post={post} notice={null} />);
  expect(noteRead).toHaveBeenCalledWith("c", [post]);
  expect(screen.queryByRole("button", { name: "Manage post" })).toBeNull();

  fireEvent.press(screen.getByRole("link", { name: "example.com/rute" }));
  expect(openURL).toHaveBeenCalledWith("https://example.com/rute");

  await act(async () =>
    fireEvent.press(screen.getByRole("button", { name: "Share" })),
  );
  expect(share).toHaveBeenCalledWith({
    message:
      "*<b>Sunmori</b>*\n\nTime: Sun, 4 Mar 2091, 07:00 WITA\nPlace: Losari\n\nRoute: example.com/rute.\n\nhttps://club.example/community/c/post/p",
  });
});
