import { randomUUID } from "node:crypto";
import * as passkeys from "@/core/accounts/passkeys";
import * as routes from "@/core/accounts/routes";
import { createCodes } from "../../../accounts/codes";
import { findCaller } from "../../../accounts/sessions";
import {
  createAuthenticator,
  pkce,
} from "../../../accounts/testing/authenticator";
import { uploadPicture } from "../../../media/testing/pictures";
import { callerRow, publicRow } from "../row";
import { CALLERS, SIGNED_IN, type CallerKind, type World } from "../world";

const ANYONE = [...CALLERS];
const newAddress = () => `${randomUUID()}@example.com`;
const newcomer = ({ server }: World) => server.signIn(newAddress(), "Ana");

/** The caller; the anonymous one has the member's things to try. */
const personOf = ({ people }: World, caller: CallerKind) =>
  people[caller === "anonymous" ? "member" : caller];

const otherDevice = (world: World, caller: CallerKind) =>
  world.server.signIn(personOf(world, caller).user.email);

/** So that the cast stays below the number of passkeys that one person may have. */
const clearPasskeys = ({ server }: World) =>
  server.context.db.deleteFrom("passkeys").execute();

const beginPasskey = () => ({ body: { codeChallenge: pkce().codeChallenge } });

export const rows = [
  ...[
    "/health",
    "/openapi.json",
    routes.getServerInfo.path,
    "/auth/passkey.js",
  ].map(publicRow),
  callerRow({
    route: routes.requestCode,
    allowed: ANYONE,
    request: () => ({ body: { email: newAddress() } }),
  }),
  callerRow({
    route: routes.verifyCode,
    allowed: ANYONE,
    async request({ server }) {
      const email = newAddress();
      const codes = await createCodes(server.context);
      return {
        body: { email, code: await codes.issue({ email, network: email }) },
      };
    },
  }),
  callerRow({
    route: routes.requestEmailChange,
    allowed: SIGNED_IN,
    request: () => ({ body: { email: newAddress() } }),
  }),
  callerRow({
    route: routes.changeEmail,
    // The cast keeps its addresses, which other rows sign in with.
    when: "again after a lost answer",
    allowed: SIGNED_IN,
    request: (world, caller) => ({
      body: { email: personOf(world, caller).user.email, code: "000000" },
    }),
  }),
  callerRow({
    route: routes.refreshSession,
    allowed: ANYONE,
    request: async (world) => ({
      body: { refreshToken: (await newcomer(world)).refreshToken },
    }),
  }),
  callerRow({
    route: routes.signOut,
    allowed: SIGNED_IN,
    sender: otherDevice,
    request: () => ({}),
  }),
  callerRow({
    route: routes.deleteMe,
    allowed: SIGNED_IN,
    sender: newcomer,
    request: () => ({}),
  }),
  ...[routes.getMe, routes.listDevices, passkeys.listPasskeys].map((route) =>
    callerRow({ route, allowed: SIGNED_IN, request: () => ({}) }),
  ),
  callerRow({
    route: routes.updateMe,
    allowed: SIGNED_IN,
    sender: newcomer,
    request: () => ({ body: { displayName: "Budi" } }),
  }),
  callerRow({
    route: routes.updateMe,
    when: "with another's picture",
    allowed: [],
    request: async ({ server, people }) => ({
      body: { avatarUrl: await uploadPicture(server, people.subject) },
    }),
  }),
  callerRow({
    route: { method: "GET", path: "/media/:id", summary: "" },
    when: "an avatar",
    allowed: SIGNED_IN,
    async request(world) {
      const person = await newcomer(world);
      const url = await uploadPicture(world.server, person);
      await person.call(routes.updateMe, { body: { avatarUrl: url } });
      return { url };
    },
  }),
  callerRow({
    route: routes.signOutDevice,
    when: "the member's",
    allowed: ["member"],
    async request(world) {
      const { accessToken } = await otherDevice(world, "member");
      const device = await findCaller(world.server.context, accessToken);
      return { params: { id: device!.sessionId } };
    },
  }),
  callerRow({
    route: passkeys.requestPasskeySignIn,
    allowed: ANYONE,
    request: beginPasskey,
  }),
  callerRow({
    route: passkeys.requestNewPasskey,
    allowed: SIGNED_IN,
    request: beginPasskey,
  }),
  callerRow({
    route: passkeys.showPasskeyPage,
    allowed: ANYONE,
    async request({ server }) {
      const input = beginPasskey();
      const { challenge } = await server.anonymous.call(
        passkeys.requestPasskeySignIn,
        input,
      );
      return {
        query: {
          challenge,
          code_challenge: input.body.codeChallenge,
          redirect_uri: "garasi://passkey" as const,
          state: "state",
        },
      };
    },
  }),
  callerRow({
    route: passkeys.verifyPasskey,
    allowed: ANYONE,
    async request(world) {
      const authenticator = createAuthenticator(world.server);
      await authenticator.addTo(await newcomer(world));
      return { body: await authenticator.get() };
    },
  }),
  callerRow({
    route: passkeys.addPasskey,
    allowed: SIGNED_IN,
    async request(world, caller) {
      await clearPasskeys(world);
      return {
        body: await createAuthenticator(world.server).create(
          personOf(world, caller),
        ),
      };
    },
  }),
  callerRow({
    route: passkeys.removePasskey,
    when: "the member's",
    allowed: ["member"],
    async request(world) {
      await clearPasskeys(world);
      const { id } = await createAuthenticator(world.server).addTo(
        world.people.member,
      );
      return { params: { id } };
    },
  }),
];
