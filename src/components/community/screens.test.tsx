import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { DEFAULT_SETTINGS } from "@/core/communities/community";
import { updateCommunity } from "@/core/communities/routes";
import { Problem } from "@/core/problems";
import { api } from "@/src/services/api/client";
import { asOf } from "@/src/services/communities/mine";
import { renderScreen } from "@/src/testing/renderScreen";
import { ActionSheet } from "./admin/ActionSheet";
import { Members } from "./admin/Members";
import { ApplicationScreen } from "./ApplicationScreen";
import { FieldScreen } from "./fields/FieldScreen";
import { InviteScreen } from "./InviteScreen";
import { OwnDetailsScreen } from "./OwnDetailsScreen";
import { SettingsScreen } from "./settings/SettingsScreen";
import { MembershipNotice } from "./MembershipNotice";

jest.mock("@/src/services/api/client", () => ({
  ...jest.requireActual("@/src/services/api/client"),
  api: jest.fn(),
}));
jest.mock("@/src/platform/random", () => {
  let count = 0;
  return { newId: () => `id-${++count}` };
});
jest.mock("@/src/services/media/uploads", () => ({
  uploadNow: async () => {},
}));
jest.mock("@/src/hooks/garage/useNotificationAccess", () => ({
  useNotificationAccess: () => ({ access: "askable", request: { run() {} } }),
}));
jest.mock("@/src/hooks/useLocalQuery", () => ({
  useLocalQuery: (key, reads, read, { enabled }) => ({
    data: enabled
      ? [
          {
            make: "Honda",
            model: "Vario 125",
            plate: "B1234XYZ",
            vin: "MH1JM1",
          },
        ]
      : undefined,
  }),
}));

const membership = {
  id: "budi",
  communityId: "club",
  userId: "user",
  role: "member",
  status: "active",
  name: "Budi",
  memberNo: "007",
  validUntil: "2020-01-31",
  renewal: null,
  reason: null,
};
const community = {
  ...DEFAULT_SETTINGS,
  id: "club",
  name: "Vario Riders",
  membership,
};

test("a kept membership that has run out since offers renewal and no card", () => {
  const kept = asOf(community, "2020-02-01");
  renderScreen(
    <MembershipNotice community={kept} membership={kept.membership} />,
  );
  expect(
    screen.getByText("Your membership ended on 31 Jan 2020."),
  ).toBeTruthy();
  expect(screen.getByRole("button", { name: "Ask to renew" })).toBeTruthy();
  expect(screen.queryByRole("button", { name: "Card" })).toBeNull();
});

test("pressing Renew again after a lost answer sends the same request", async () => {
  api
    .mockReset()
    .mockRejectedValueOnce(new Problem("unreachable"))
    .mockResolvedValue({
      ...membership,
      validUntil: "2090-01-31",
      updatedAt: "later",
    });
  const onClose = jest.fn();
  renderScreen(
    <ActionSheet
      community={community}
      intent={{ action: "renew", members: [membership] }}
      onClose={onClose}
    />,
  );
  const renew = () =>
    fireEvent.press(screen.getByRole("button", { name: "Renew" }));
  fireEvent.press(screen.getByRole("radio", { name: "24 months" }));
  renew();
  await screen.findByText("No connection to the server.");
  await waitFor(() =>
    expect(screen.getByRole("button", { name: "Renew" })).toBeEnabled(),
  );
  renew();
  await screen.findByText("Renewed: Budi");
  const [first, second] = api.mock.calls;
  expect(first[1].body).toMatchObject({
    months: 24,
    requestId: expect.any(String),
  });
  expect(second).toEqual(first);
  expect(onClose).toHaveBeenCalled();
});

test("the invite draws its link and QR code", async () => {
  const url = "https://klub.example.org/invite/0123456789abcdef0123";
  api.mockReset().mockResolvedValue({ url });
  renderScreen(<InviteScreen community={community} />);
  expect(await screen.findByText(url)).toBeTruthy();
  expect(screen.getByLabelText("QR code of the invite link")).toBeTruthy();
});

test("an application takes only the plate and the model from the garage", async () => {
  api.mockReset().mockRejectedValue(new Problem("unreachable"));
  renderScreen(
    <ApplicationScreen community={{ ...community, membership: null }} />,
  );
  fireEvent.changeText(screen.getByLabelText("Name on your card"), "Budi");
  fireEvent.press(screen.getByText("Use a vehicle from my garage"));
  fireEvent.press(screen.getByRole("radio", { name: "Vario 125 · B1234XYZ" }));
  fireEvent.press(screen.getByRole("button", { name: "Send request" }));
  await screen.findByText("No connection to the server.");
  expect(api.mock.calls[0][1].body).toEqual({
    name: "Budi",
    plate: "B1234XYZ",
    vehicle: "Honda Vario 125",
    phone: "",
    photoUrl: null,
    statedMemberNo: "",
    acceptsRules: false,
    answers: [],
  });
});

test("an applicant is offered notifications, since the answer comes as one", () => {
  const pending = { ...membership, status: "pending", validUntil: null };
  renderScreen(<MembershipNotice community={community} membership={pending} />);
  expect(screen.getByText(/^Hear the admins' answer/)).toBeTruthy();
});

test("of their own details, a member sends only those that they changed", async () => {
  api.mockReset().mockRejectedValue(new Problem("unreachable"));
  renderScreen(
    <OwnDetailsScreen
      community={{ ...community, membership: { ...membership, plate: "B1A" } }}
    />,
  );
  const phone = screen.getByLabelText("Phone number (optional)");
  fireEvent.changeText(phone, "0812 1");
  fireEvent.press(screen.getByRole("button", { name: "Save" }));
  await screen.findByRole("button", { name: "Retry" });
  expect(api.mock.calls[0][1].body).toEqual({ phone: "0812 1" });
});

test("a community that a lost try had made takes the settings chosen since", async () => {
  api
    .mockReset()
    .mockResolvedValueOnce({ ...community, nextNumber: 2 })
    .mockRejectedValue(new Problem("unreachable"));
  renderScreen(<SettingsScreen />);
  fireEvent.changeText(screen.getByLabelText("Name"), "Vario Riders");
  fireEvent.press(screen.getByRole("radio", { name: "WIB" }));
  fireEvent.press(screen.getByRole("switch", { name: "Show in Discover" }));
  fireEvent.press(screen.getByRole("button", { name: "Create community" }));
  await screen.findByRole("button", { name: "Retry" });
  expect(api.mock.calls[1]).toEqual([
    updateCommunity,
    { params: { id: "club" }, body: { listed: false } },
  ]);
});

const chapter = {
  id: "chapter",
  label: "Chapter",
  kind: "text",
  required: false,
  adminOnly: true,
};
const withChapter = {
  ...community,
  form: { ...community.form, questions: [chapter] },
};

test("the field editor warns before values are shown to members or set aside, and offers them as choices", async () => {
  api
    .mockReset()
    .mockResolvedValue({ filled: 2, values: [{ value: "Bogor", count: 2 }] });
  renderScreen(<FieldScreen community={withChapter} fieldId="chapter" />);
  fireEvent.press(await screen.findByRole("radio", { name: "Optional" }));
  expect(screen.getByText(/^2 members will see/)).toBeTruthy();
  fireEvent.press(screen.getByRole("radio", { name: "Date" }));
  expect(screen.getByText(/kept under Removed fields/)).toBeTruthy();
  fireEvent.press(screen.getByRole("radio", { name: "Choice" }));
  expect(screen.getByDisplayValue("Bogor")).toBeTruthy();
});

test("a tablet draws the member table, which sorts by a field", async () => {
  const items = [{ ...membership, phone: "", answers: [] }];
  api.mockReset().mockResolvedValue({ items, nextCursor: null });
  renderScreen(<Members asTable community={withChapter} />);
  await screen.findByText("Budi");
  fireEvent.press(screen.getByRole("button", { name: "Chapter" }));
  await waitFor(() =>
    expect(api.mock.lastCall[1].query).toMatchObject({
      sortField: "chapter",
      order: "asc",
    }),
  );
});
