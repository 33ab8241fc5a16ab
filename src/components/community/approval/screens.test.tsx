import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { emptyResult, undoRequest } from "@/core/communities/actionRoutes";
import { DEFAULT_SETTINGS } from "@/core/communities/community";
import { Problem } from "@/core/problems";
import { api } from "@/src/services/api/client";
import { renderScreen } from "@/src/testing/renderScreen";
import { ActionSheet } from "../admin/ActionSheet";

jest.mock("@/src/services/api/client", () => ({
  ...jest.requireActual("@/src/services/api/client"),
  api: jest.fn(),
}));
jest.mock("@/src/platform/random", () => {
  let count = 0;
  return { newId: () => `id-${++count}` };
});

const budi = {
  id: "budi",
  communityId: "club",
  role: "member",
  status: "active",
  name: "Budi",
  memberNo: "007",
  validUntil: "2090-12-31",
};
const community = { ...DEFAULT_SETTINGS, id: "club", termMonths: 12 };

const open = (intent) =>
  renderScreen(
    <ActionSheet community={community} intent={intent} onClose={() => {}} />,
  );
const press = (name, role = "button") =>
  fireEvent.press(screen.getByRole(role, { name }));

test("after a lost answer and another length, the date shown is the one that was saved", async () => {
  api
    .mockReset()
    .mockRejectedValueOnce(new Problem("unreachable"))
    .mockResolvedValue({ ...budi, validUntil: "2091-12-31" });
  open({ action: "renew", members: [budi] });
  press("Renew");
  await screen.findByText("No connection to the server.");
  press("24 months", "radio");
  expect(screen.getByText("Valid until 31 Dec 2092")).toBeTruthy();
  await waitFor(() =>
    expect(screen.getByRole("button", { name: "Renew" })).toBeEnabled(),
  );
  press("Renew");
  expect(await screen.findByText("No. 007 · until 31 Dec 2091")).toBeTruthy();
});

test("a large selection goes in parts of one request, which one tap undoes", async () => {
  const result = emptyResult();
  api.mockReset().mockImplementation(async (_, { body }) => ({
    ...result,
    counts: { ...result.counts, done: body.ids?.length ?? 4500 },
  }));
  open({
    action: "renew",
    members: [budi],
    ids: Array.from({ length: 4500 }, (_, index) => `${index}`),
  });
  press("Renew");
  await screen.findByText("Renewed: 4,500 people");
  press("Undo");
  await screen.findByText("Undone: 4,500 people");
  const bodies = api.mock.calls.map(([, { body }]) => body);
  expect(bodies.map(({ ids }) => ids?.length)).toEqual([
    2000,
    2000,
    500,
    undefined,
  ]);
  expect(new Set(bodies.map(({ requestId }) => requestId)).size).toBe(1);
  expect(api.mock.calls[3][0]).toBe(undoRequest);
});

test("suspending an admin says that the role goes too", () => {
  open({ action: "suspend", members: [{ ...budi, role: "admin" }] });
  expect(screen.getByText(/ends the admin role of Budi/)).toBeTruthy();
});
