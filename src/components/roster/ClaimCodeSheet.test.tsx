import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Linking } from "react-native";
import { renderScreen } from "@/src/testing/renderScreen";
import { ClaimCodeSheet } from "./ClaimCodeSheet";

jest.mock("@/src/hooks/communities/useCommunity", () => ({
  useCommunity: () => ({ data: { name: "Vario & Friends" } }),
}));

const issued = {
  id: "entry",
  name: "Budi",
  memberNo: "013",
  email: null,
  phone: "+6281200000003",
  code: "ABCD-2345-EFGH",
  link: "https://example.com/claim/ABCD-2345-EFGH",
  codeExpiresAt: "2030-02-05T05:00:00.000Z",
};

test("a code goes to the member's own chat, with the whole message", async () => {
  const open = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
  renderScreen(
    <ClaimCodeSheet communityId="club" issued={issued} onClose={() => {}} />,
  );
  fireEvent.press(
    await screen.findByRole("button", { name: "Send by WhatsApp" }),
  );

  await waitFor(() => expect(open).toHaveBeenCalled());
  const [address, message] = open.mock.calls[0][0].split("?text=");
  expect(address).toBe("https://wa.me/6281200000003");
  expect(message).not.toContain("&");
  expect(decodeURIComponent(message)).toContain("Vario & Friends");
  expect(decodeURIComponent(message)).toContain(issued.link);
});

test("a member without a phone number gets the other ways only", async () => {
  renderScreen(
    <ClaimCodeSheet
      communityId="club"
      issued={{ ...issued, phone: null }}
      onClose={() => {}}
    />,
  );
  expect(await screen.findByRole("button", { name: "Share" })).toBeTruthy();
  expect(screen.queryByRole("button", { name: "Send by WhatsApp" })).toBeNull();
});
