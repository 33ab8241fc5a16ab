import { createHash } from "node:crypto";
import { openAuthSessionAsync } from "expo-web-browser";
import { showPasskeyPage } from "@/core/accounts/passkeys";
import { askAuthenticator } from "./authenticator";

jest.mock("expo-web-browser");
jest.mock("expo-crypto", () => {
  const crypto = jest.requireActual("node:crypto");
  return {
    CryptoDigestAlgorithm: {},
    CryptoEncoding: {},
    getRandomValues: (bytes) => crypto.randomFillSync(bytes),
    digestStringAsync: async (_, text) =>
      crypto.createHash("sha256").update(text).digest("base64"),
  };
});

const challenge = "c".repeat(43);
const begin = jest.fn(async (_) => ({
  kind: "signIn" as const,
  challenge,
  options: {},
}));
const ask = () =>
  askAuthenticator({
    origin: "https://garasi.example.org",
    language: "id",
    begin,
  });

/** Stands in for the browser: checks the page's address as the server would, and redirects. */
const pageAnswers = (answer) =>
  jest.mocked(openAuthSessionAsync).mockImplementation(async (url) => {
    const [page, search] = url.split("?");
    expect(page).toBe("https://garasi.example.org/auth/passkey");
    const query = showPasskeyPage.query.parse(
      Object.fromEntries(new URLSearchParams(search)),
    );
    expect(query).toMatchObject({
      challenge,
      language: "id",
      code_challenge: begin.mock.lastCall[0],
    });
    return {
      type: "success",
      url: `${query.redirect_uri}?${new URLSearchParams({ state: query.state, ...answer })}`,
    };
  });

test("the page's answer comes back with the verifier of the challenge that began it", async () => {
  pageAnswers({ code: JSON.stringify({ id: "a-b_c" }) });
  const answer = await ask();
  expect(answer).toMatchObject({ challenge, credential: { id: "a-b_c" } });
  expect(
    createHash("sha256").update(answer.codeVerifier).digest("base64url"),
  ).toBe(begin.mock.lastCall[0]);
});

test("a redirect that this app did not ask for is refused", async () => {
  pageAnswers({ code: "{}", state: "another" });
  await expect(ask()).rejects.toMatchObject({ code: "passkeyRefused" });
});

test("a second passkey on one device is named as such, and closing the page is no error", async () => {
  pageAnswers({ error: "passkeyExists" });
  await expect(ask()).rejects.toMatchObject({ code: "passkeyExists" });
  jest.mocked(openAuthSessionAsync).mockResolvedValue({ type: "cancel" });
  expect(await ask()).toBeNull();
});
