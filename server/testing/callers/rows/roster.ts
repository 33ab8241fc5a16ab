import * as routes from "@/core/roster/routes";
import { giveEntry } from "../../../communities/merge";
import { importRequest } from "../../../roster/testing/roster";
import { callerRow } from "../row";
import { ADMINS, SIGNED_IN, type CallerKind, type World } from "../world";

const ofCommunity = ({ community }: World) => ({
  params: { id: community.id },
});

const ofUnclaimed = async ({ seed }: World) => ({
  params: { id: (await seed(null)).id },
});

async function ofClaimed({ server, people, seed }: World) {
  const { db, now } = server.context;
  const { id } = await giveEntry(db, await seed(null), people.subject.user, {
    now: now(),
  });
  return { params: { id } };
}

async function withOffer(world: World, caller: CallerKind) {
  await world.seed(null, { email: `${caller.toLowerCase()}@example.com` });
  return { ...ofCommunity(world), body: { confirm: true } };
}

async function withCode(world: World) {
  const { code } = await world.people.founder.call(
    routes.issueClaimCode,
    await ofUnclaimed(world),
  );
  return { body: { code, confirm: true } };
}

const CLAIMERS = SIGNED_IN.filter((caller) => caller !== "suspended");
const FILE = "memberNo,name\n900,Sukarni";

export const rows = [
  ...(["true", "false"] as const).map((dryRun) =>
    callerRow({
      route: routes.importRoster,
      when: `dryRun=${dryRun}`,
      allowed: ADMINS,
      request: ({ community }) => importRequest(community.id, FILE, { dryRun }),
    }),
  ),
  ...[routes.exportRoster, routes.listUnclaimed, routes.getClaimProgress].map(
    (route) => callerRow({ route, allowed: ADMINS, request: ofCommunity }),
  ),
  callerRow({
    route: routes.issueClaimCodes,
    allowed: ADMINS,
    request: (world) => ({ ...ofCommunity(world), body: {} }),
  }),
  ...[routes.issueClaimCode, routes.voidClaimCode].map((route) =>
    callerRow({ route, allowed: ADMINS, request: ofUnclaimed }),
  ),
  callerRow({
    route: routes.issueClaimCode,
    when: "to move a membership",
    allowed: ADMINS,
    request: ofClaimed,
  }),
  callerRow({
    route: routes.getClaimState,
    allowed: ADMINS,
    request: ofClaimed,
  }),
  callerRow({ route: routes.undoClaim, allowed: ADMINS, request: ofClaimed }),
  callerRow({
    route: routes.listClaimOffers,
    allowed: SIGNED_IN,
    request: () => ({}),
  }),
  callerRow({
    route: routes.acceptClaimOffer,
    allowed: CLAIMERS,
    request: withOffer,
  }),
  callerRow({
    route: routes.acceptClaimOffer,
    when: "of another's address",
    allowed: [],
    async request(world) {
      await world.seed(null, { email: "another@example.com" });
      return { ...ofCommunity(world), body: { confirm: true } };
    },
  }),
  callerRow({
    route: routes.declineClaimOffer,
    allowed: SIGNED_IN,
    request: withOffer,
  }),
  callerRow({
    route: routes.previewClaimCode,
    allowed: SIGNED_IN,
    request: withCode,
  }),
  callerRow({
    route: routes.redeemClaimCode,
    allowed: CLAIMERS,
    request: withCode,
  }),
];
