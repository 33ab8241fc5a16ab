import * as routes from "@/core/cards/routes";
import { CLAIMS, sampleLink } from "@/core/cards/testing/sample";
import { callerRow, publicRow } from "../row";
import { ADMINS, CALLERS, MEMBERS, SIGNED_IN } from "../world";

const settings = { cardEnabled: true };

export const rows = [
  callerRow({
    route: routes.issueCards,
    settings,
    allowed: SIGNED_IN,
    request: () => ({ body: { deviceKey: CLAIMS.deviceKey } }),
  }),
  callerRow({
    route: routes.reissueCard,
    when: "another's",
    allowed: ADMINS,
    request: async ({ seed, people }) => ({
      params: { id: (await seed(people.subject)).id },
    }),
  }),
  callerRow({
    route: routes.reissueCard,
    when: "one's own",
    allowed: ["expired", ...MEMBERS],
    request: ({ entries }, caller) => ({
      params: { id: (entries[caller] ?? entries.member!).id },
    }),
  }),
  callerRow({
    route: routes.printCards,
    settings: { ...settings, printedCards: true },
    allowed: ADMINS,
    request: ({ community, entries }) => ({
      params: { id: community.id },
      body: { membershipIds: [entries.member!.id] },
    }),
  }),
  ...[routes.getPrintedCard, routes.voidPrintedCard].map((route) =>
    callerRow({
      route,
      allowed: ADMINS,
      request: ({ entries }) => ({ params: { id: entries.member!.id } }),
    }),
  ),
  callerRow({
    route: routes.getVerificationData,
    settings,
    allowed: MEMBERS,
    request: ({ community }) => ({ params: { id: community.id } }),
  }),
  callerRow({
    route: routes.checkCard,
    allowed: [...CALLERS],
    request: ({ community }) => ({
      body: { code: sampleLink(), communityId: community.id },
    }),
  }),
  callerRow({
    route: routes.checkCardForPage,
    allowed: [...CALLERS],
    request: () => ({ body: { code: sampleLink() } }),
  }),
  ...["/cards/keys", "/c", "/c.js", "/c.css"].map(publicRow),
];
