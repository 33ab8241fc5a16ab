import { invitePath } from "@/core/communities/invite";
import {
  createCommunity,
  getInvite,
  joinCommunity,
} from "@/core/communities/routes";
import { uploadMedia } from "@/core/media/routes";
import { openAsBlob } from "node:fs";
import type { RunningServer } from "../support/server";

/** A club with a logo, its invite link's path, and a member who has not used this browser. */
export async function clubWithMember(server: RunningServer) {
  const admin = await server.signIn();
  const member = await server.signIn({ name: "Budi" });
  const body = new FormData();
  body.set("file", await openAsBlob("public/icon-512.png"));
  const logo = await admin.call(uploadMedia, { body });
  const club = await admin.call(createCommunity, {
    body: { name: "Vario Riders", joinMode: "open", logoUrl: logo.url },
  });
  const params = { id: club.id };
  const { memberNo } = await member.call(joinCommunity, {
    params,
    body: { name: "Budi" },
  });
  const { code } = await admin.call(getInvite, { params });
  return { admin, member, club, memberNo, invite: invitePath(code) };
}
