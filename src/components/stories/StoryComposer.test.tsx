import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Problem } from "@/core/problems";
import { aTrip } from "@/core/sync/testing/samples";
import { api } from "@/src/services/api/client";
import { renderScreen } from "@/src/testing/renderScreen";
import { StoryComposer } from "./StoryComposer";

const mockClub = {
  id: "0b1f6c1e-6d0c-4d0b-9d55-3c1f0e1a2b3c",
  name: "Vario Riders",
  timeZone: "Asia/Jakarta",
  membership: { status: "active", role: "member", validUntil: null },
};

jest.mock("@/src/services/api/client", () => ({
  ...jest.requireActual("@/src/services/api/client"),
  api: jest.fn(),
}));
jest.mock("@/src/services/media/uploads", () => ({
  uploadNow: async () => {},
}));
jest.mock("@/src/services/sync", () => ({ flush: async () => {} }));
jest.mock("../trips/RouteSketch", () => ({ RouteSketch: () => null }));
jest.mock("@/src/hooks/communities/useMyCommunities", () => ({
  useMyCommunities: () => ({ items: [mockClub] }),
}));

test("a Story narrowed to a club after a lost answer says that it is public already", async () => {
  api
    .mockRejectedValueOnce(new Problem("unreachable"))
    .mockResolvedValue({ communityId: null, caption: "", photoUrls: [] });
  renderScreen(
    <StoryComposer trip={{ ...aTrip(null), breaks: [], photoUrls: [] }} />,
  );
  fireEvent.press(screen.getByRole("button", { name: "Publish" }));
  await screen.findByRole("button", { name: "Retry" });
  fireEvent.press(screen.getByRole("radio", { name: "Vario Riders" }));
  await waitFor(() =>
    expect(screen.getByRole("button", { name: "Publish" })).toBeEnabled(),
  );
  fireEvent.press(screen.getByRole("button", { name: "Publish" }));
  await screen.findByText(/^This Story was already published/);
  expect(api.mock.calls.map(([, { body }]) => body.visibility)).toEqual([
    "public",
    "community",
  ]);
});
