import sharp from "sharp";
import { afterAll, expect, test } from "vitest";
import { replaceInvite, updateCommunity } from "@/core/communities/routes";
import { DAY_MS } from "@/core/dates";
import { issueClaimCode } from "@/core/roster/routes";
import { seedCommunity, seedMember } from "../communities/testing/fixtures";
import { uploadPicture } from "../media/testing/pictures";
import { startOnReleasedData } from "../testing/released";
import { createTestServer } from "../testing/server";

const PUBLIC_URL = "http://garasi.example.org";
const server = await createTestServer({ WEB_DIR: "public", PUBLIC_URL });
afterAll(() => server.close());

/** As a chat's crawler asks: with no token, and for anything. */
const get = (url, accept = "*/*") =>
  server.app.inject({ url, headers: { accept } });
const tag = (page, name) =>
  new RegExp(`<meta property="og:${name}" content="([^"]*)">`).exec(page)?.[1];
const plainPage = (await get("/settings", "text/html")).body;

async function createClub(name = "Vario Riders") {
  const admin = await server.signIn();
  const { id, inviteCode } = await seedCommunity(server, admin, {
    name,
    description: "Meets at the old market",
    listed: false,
  });
  const entry = await seedMember(server, id, null, { name: "Agus Salim" });
  const { code } = await admin.call(issueClaimCode, {
    params: { id: entry.id },
    body: {},
  });
  const paths = [`/invite/${inviteCode}`, `/claim/${code}`];
  return { id, params: { id }, admin, paths };
}

async function expectNothingAt(path) {
  expect((await get(path, "text/html")).body).toBe(plainPage);
  expect((await get(`/links${path}`)).statusCode).toBe(404);
  expect((await get(`/links${path}/logo`)).statusCode).toBe(404);
}

test("invite and claim links show the community's name and logo, and nothing else of it", async () => {
  const { id, params, admin, paths } = await createClub();
  const logoUrl = await uploadPicture(server, admin);
  await admin.call(updateCommunity, { params, body: { logoUrl } });

  for (const path of paths) {
    const { body, headers } = await get(`${path}?fbclid=1`);
    expect(headers["cache-control"]).toBe("no-store");
    expect(body).toContain("<h1>Vario Riders</h1>");
    expect(tag(body, "title")).toBe("Vario Riders");
    expect(tag(body, "url")).toBe(PUBLIC_URL + path);
    expect(body).not.toMatch(new RegExp(`Agus|market|${id}|${logoUrl}`));

    const logo = await get(tag(body, "image").replace(PUBLIC_URL, ""));
    expect((await sharp(logo.rawPayload).metadata()).format).toBe("jpeg");
    expect((await get(`/links${path}`)).json()).toEqual({
      name: "Vario Riders",
      logoUrl: `/links${path}/logo`,
    });
  }
});

test("a community's name stays text, and one with no logo gets the app's", async () => {
  const { paths } = await createClub(`"><script>$&</script><!-- /logo -->`);
  const { body } = await get(paths[0]);
  const escaped =
    "&quot;&gt;&lt;script&gt;$&amp;&lt;/script&gt;&lt;!-- /logo --&gt;";
  expect(body).toContain(`<h1>${escaped}</h1>`);
  expect(tag(body, "title")).toBe(escaped);
  expect(body.match(/<script/g)).toEqual(plainPage.match(/<script/g));
  expect(tag(body, "image")).toBe(`${PUBLIC_URL}/icon-192.png`);
});

test("a wrong, replaced or expired link reveals nothing", async () => {
  const { params, admin, paths } = await createClub();
  await expectNothingAt("/invite/0123456789abcdef0123");
  await expectNothingAt("/claim/ABCD-2345-EFGH");
  await expectNothingAt("/claim/short");
  expect((await get("/invite/%00%3C")).body).toBe(plainPage);

  await admin.call(replaceInvite, { params, body: {} });
  server.setTime(server.context.now() + 31 * DAY_MS);
  for (const path of paths) await expectNothingAt(path);
});

test("nor do the links of a deleted community, or a post's link", async () => {
  const { id, paths } = await createClub();
  const post = await get(`/community/${id}/post/${id}`, "text/html");
  expect(post.body).toBe(plainPage);

  await server.context.db
    .updateTable("communities")
    .set({ deletedAt: new Date().toISOString() })
    .where("id", "=", id)
    .execute();
  for (const path of paths) await expectNothingAt(path);
});

test("a claim link made by 0.1.0 names its community", async () => {
  const { server, facts } = await startOnReleasedData();
  const preview = await server.app.inject(`/links/claim/${facts.claimCode}`);
  expect(preview.json().name).toBe("Vario Riders");
});
