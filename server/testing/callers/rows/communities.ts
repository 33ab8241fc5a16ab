import {
  ADMIN_ACTIONS,
  OWN_ACTIONS,
  type AdminAction,
} from "@/core/communities/machine";
import {
  actOnMembers,
  listHistory,
  membershipAction,
} from "@/core/communities/actionRoutes";
import * as fieldRoutes from "@/core/communities/fieldRoutes";
import * as routes from "@/core/communities/routes";
import {
  holdAnswers,
  holdLogo,
  holdPhoto,
} from "../../../communities/pictures";
import type { MembershipRow } from "../../../communities/tables";
import { uploadPicture } from "../../../media/testing/pictures";
import { callerRow } from "../row";
import {
  ADMINS,
  KNOWN,
  MEMBERS,
  SIGNED_IN,
  type CallerKind,
  type World,
} from "../world";

const ofCommunity = ({ community }: World) => ({
  params: { id: community.id },
});

async function ofSubject(world: World, values?: Partial<MembershipRow>) {
  const { id } = await world.seed(world.people.subject, values);
  return { params: { id } };
}

/** The caller's own entry; those who have none try the member's. */
const ofCaller = ({ entries }: World, caller: CallerKind) => ({
  params: { id: (entries[caller] ?? entries.member!).id },
});

const SUBJECTS: Record<AdminAction, Partial<MembershipRow>> = {
  approve: { status: "pending" },
  reject: { status: "pending" },
  renew: { validUntil: "2020-01-01" },
  suspend: {},
  restore: { status: "suspended" },
  remove: {},
  ban: {},
  unban: { status: "banned" },
  promote: {},
  demote: { role: "admin" },
};

const OWN: Record<(typeof OWN_ACTIONS)[number], CallerKind[]> = {
  withdraw: ["pending"],
  leave: ["expired", "suspended", ...MEMBERS],
  "request-renewal": ["expired", ...MEMBERS],
};

const picture = { method: "GET", path: "/media/:id", summary: "" } as const;

const pictureRow = (
  when: string,
  allowed: CallerKind[],
  hold: (world: World, url: string) => Promise<void>,
) =>
  callerRow({
    route: picture,
    when,
    settings: { listed: false },
    allowed,
    async request(world) {
      const url = await uploadPicture(world.server, world.people.subject);
      await hold(world, url);
      return { url };
    },
  });

const photoOf =
  (status: "active" | "pending") => async (world: World, url: string) => {
    const { params } = await ofSubject(world, { status });
    await holdPhoto(
      world.server.context.db,
      params.id,
      url,
      world.people.subject.user.id,
    );
  };

const CHAPTER = {
  id: "chapter",
  label: "Chapter",
  kind: "text",
  required: false,
} as const;

const answerOf =
  (whose: "subject" | "member", adminOnly: boolean) =>
  async (world: World, url: string) => {
    const { id } =
      whose === "member"
        ? world.entries.member!
        : (await ofSubject(world)).params;
    const questions = [{ ...CHAPTER, kind: "photo", adminOnly }];
    await holdAnswers(
      world.server.context.db,
      { form: JSON.stringify({ questions }), removedFields: "[]" },
      { id, answers: JSON.stringify({ [CHAPTER.id]: url }) },
      world.people.subject.user.id,
    );
  };

export const rows = [
  callerRow({
    route: routes.createCommunity,
    allowed: SIGNED_IN,
    request: () => ({ body: { name: "New club" } }),
  }),
  ...[routes.discoverCommunities, routes.listSoleAdminships].map((route) =>
    callerRow({ route, allowed: SIGNED_IN, request: () => ({}) }),
  ),
  callerRow({
    route: routes.listMyCommunities,
    allowed: SIGNED_IN,
    request: () => ({}),
  }),
  callerRow({
    route: routes.getCommunity,
    when: "listed",
    allowed: SIGNED_IN,
    request: ofCommunity,
  }),
  callerRow({
    route: routes.getCommunity,
    when: "invite-only",
    settings: { listed: false },
    allowed: KNOWN,
    request: ofCommunity,
  }),
  callerRow({
    route: routes.updateCommunity,
    allowed: ADMINS,
    request: (world) => ({ ...ofCommunity(world), body: { city: "Solo" } }),
  }),
  callerRow({
    route: routes.deleteCommunity,
    allowed: ADMINS,
    request: (world) => ({
      ...ofCommunity(world),
      query: { confirm: world.community.name },
    }),
  }),
  ...[
    routes.getInvite,
    routes.listMembers,
    routes.countMembers,
    listHistory,
  ].map((route) => callerRow({ route, allowed: ADMINS, request: ofCommunity })),
  callerRow({
    route: routes.replaceInvite,
    allowed: ADMINS,
    request: (world) => ({ ...ofCommunity(world), body: {} }),
  }),
  callerRow({
    route: routes.followInvite,
    settings: { listed: false },
    allowed: SIGNED_IN,
    request: ({ community }) => ({ params: { code: community.inviteCode } }),
  }),
  ...[true, false].map((listed) =>
    callerRow({
      route: routes.joinCommunity,
      when: listed ? "listed" : "invite-only",
      settings: { listed },
      allowed: (listed ? SIGNED_IN : KNOWN).filter(
        (caller) => caller !== "suspended",
      ),
      request: (world) => ({ ...ofCommunity(world), body: { name: "Ana" } }),
    }),
  ),
  callerRow({
    route: routes.getMembership,
    when: "another's",
    allowed: ADMINS,
    request: (world) => ofSubject(world),
  }),
  callerRow({
    route: routes.getMembership,
    when: "one's own",
    allowed: KNOWN,
    request: ofCaller,
  }),
  callerRow({
    route: routes.editMembership,
    allowed: ADMINS,
    request: (world, caller) => ({
      ...ofCaller(world, caller),
      body: { validUntil: "2100-01-01" },
    }),
  }),
  callerRow({
    route: routes.editOwnDetails,
    when: "one's own",
    allowed: ["pending", "expired", ...MEMBERS],
    request: (world, caller) => ({
      ...ofCaller(world, caller),
      body: { plate: "B1A" },
    }),
  }),
  callerRow({
    route: routes.editOwnDetails,
    when: "another's",
    allowed: [],
    request: async (world) => ({
      ...(await ofSubject(world)),
      body: { plate: "B1A" },
    }),
  }),
  ...ADMIN_ACTIONS.map((action) =>
    callerRow({
      route: membershipAction(action),
      allowed: ADMINS,
      request: async (world) => ({
        ...(await ofSubject(world, SUBJECTS[action])),
        body: {},
      }),
    }),
  ),
  ...(["approve", "renew", "restore", "promote"] as const).map((action) =>
    callerRow({
      route: membershipAction(action),
      when: "one's own",
      allowed: ADMINS,
      request: (world, caller) => ({ ...ofCaller(world, caller), body: {} }),
    }),
  ),
  ...OWN_ACTIONS.flatMap((action) => [
    callerRow({
      route: membershipAction(action),
      when: "one's own",
      allowed: OWN[action],
      request: (world, caller) => ({ ...ofCaller(world, caller), body: {} }),
    }),
    callerRow({
      route: membershipAction(action),
      when: "another's",
      allowed: [],
      request: async (world) => ({
        ...(await ofSubject(world, {
          status: action === "withdraw" ? "pending" : "active",
          validUntil: "2099-01-01",
        })),
        body: {},
      }),
    }),
  ]),
  callerRow({
    route: actOnMembers,
    allowed: ADMINS,
    request: (world) => ({
      ...ofCommunity(world),
      body: { action: "approve" as const, ids: [world.entries.pending!.id] },
    }),
  }),
  pictureRow(
    "an invite-only logo",
    KNOWN,
    ({ server, community, people }, url) =>
      holdLogo(server.context.db, community.id, url, people.subject.user.id),
  ),
  pictureRow("a member's photo", MEMBERS, photoOf("active")),
  pictureRow("an applicant's photo", ADMINS, photoOf("pending")),
  pictureRow("an answer", ADMINS, answerOf("subject", false)),
  pictureRow("one's own answer", MEMBERS, answerOf("member", false)),
  pictureRow("one's own, kept by admins", ADMINS, answerOf("member", true)),
  callerRow({
    route: routes.selectMembers,
    allowed: ADMINS,
    request: (world) => ({ ...ofCommunity(world), body: { numbers: "1, 2" } }),
  }),
  callerRow({
    route: routes.addMember,
    allowed: ADMINS,
    request: (world) => ({ ...ofCommunity(world), body: { name: "Ana" } }),
  }),
  callerRow({
    route: routes.deleteEntries,
    allowed: ADMINS,
    request: async (world) => ({
      ...ofCommunity(world),
      body: { ids: [(await world.seed(null)).id] },
    }),
  }),
  callerRow({
    route: fieldRoutes.saveField,
    allowed: ADMINS,
    request: (world) => ({ ...ofCommunity(world), body: { field: CHAPTER } }),
  }),
  ...[fieldRoutes.listFieldValues, fieldRoutes.removeField].map((route) =>
    callerRow({
      route,
      allowed: ADMINS,
      async request(world) {
        const { params } = ofCommunity(world);
        const body = { field: CHAPTER };
        await world.people.founder.call(fieldRoutes.saveField, {
          params,
          body,
        });
        return { params: { ...params, fieldId: CHAPTER.id } };
      },
    }),
  ),
  callerRow({
    route: fieldRoutes.eraseFieldValues,
    allowed: ADMINS,
    request: ({ community }) => ({
      params: { id: community.id, fieldId: "gone" },
    }),
  }),
];
