/**
 * Runs on the passkey page. It converts WebAuthn's byte fields itself, because the
 * browsers' own JSON helpers came only with iOS 18.4.
 */
export const SCRIPT = `"use strict";
const { kind, options, redirect } = JSON.parse(document.getElementById("attempt").textContent);
const [go, back, failed] = ["go", "back", "failed"].map((id) => document.getElementById(id));

const toBytes = (text) =>
  Uint8Array.from(atob(text.replace(/-/g, "+").replace(/_/g, "/")), (letter) => letter.charCodeAt(0));
const toText = (bytes) =>
  btoa(String.fromCharCode(...new Uint8Array(bytes))).replace(/\\+/g, "-").replace(/\\//g, "_").replace(/=/g, "");
const withByteId = (thing) => ({ ...thing, id: toBytes(thing.id) });

function askAuthenticator() {
  const publicKey = { ...options, challenge: toBytes(options.challenge) };
  if (kind === "signIn") return navigator.credentials.get({ publicKey });
  publicKey.user = withByteId(options.user);
  publicKey.excludeCredentials = options.excludeCredentials.map(withByteId);
  return navigator.credentials.create({ publicKey });
}

// A browser may open an app only from a tap, so the link stays on show.
function returnToApp(answer) {
  back.href = redirect + "&" + new URLSearchParams(answer);
  go.hidden = failed.hidden = true;
  back.hidden = false;
  back.click();
}

go.onclick = async () => {
  try {
    const { id, type, response: bytes } = await askAuthenticator();
    const response = {};
    for (const field of ["clientDataJSON", "attestationObject", "authenticatorData", "signature"]) {
      if (bytes[field]) response[field] = toText(bytes[field]);
    }
    returnToApp({ code: JSON.stringify({ id, rawId: id, type, response }) });
  } catch (error) {
    if (error.name === "InvalidStateError") returnToApp({ error: "passkeyExists" });
    else failed.hidden = false;
  }
};
`;
