import { fireEvent, screen } from "@testing-library/react-native";
import SignIn from "@/app/sign-in";
import { renderScreen } from "@/src/testing/renderScreen";
import { usePreferences } from "@/store/preferences";

test("a phone with no server built in asks for one, and keeps only an address that answers", async () => {
  const info = {
    codeDelivery: "mail",
    passkeyOrigin: "https://klub.example.org",
    sentryDsn: null,
  };
  jest.spyOn(globalThis, "fetch").mockImplementation(async (url) => ({
    ok: true,
    status: 200,
    json: async () =>
      url === "https://klub.example.org/auth/info"
        ? info
        : { some: "other site" },
  }));
  const choose = (address) => {
    fireEvent.changeText(screen.getByLabelText("Server address"), address);
    fireEvent.press(screen.getByRole("button", { name: "Save" }));
  };
  renderScreen(<SignIn />);
  expect(screen.getByRole("button", { name: "Send code" })).toBeDisabled();

  choose("news.example.org");
  await screen.findByText("No Garasi server answers at this address.");
  expect(usePreferences.getState().serverUrl).toBeNull();

  choose("Klub.example.org");
  await screen.findByRole("button", { name: "Server: klub.example.org" });
  await screen.findByRole("button", { name: "Use a passkey" });
  expect(screen.getByRole("button", { name: "Send code" })).toBeEnabled();
});
