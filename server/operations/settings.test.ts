import { writeFileSync } from "node:fs";
import path from "node:path";
import { expect, onTestFinished, test } from "vitest";
import { requestCode, verifyCode } from "@/core/accounts/routes";
import {
  createCommunity,
  getInvite,
  replaceInvite,
} from "@/core/communities/routes";
import { importRoster } from "@/core/roster/routes";
import { runCommand } from "../cli";
import { multipart } from "../media/testing/pictures";
import { scratchFolder } from "../testing/folders";
import { spawnServer } from "../testing/process";
import { serve } from "./testing/places";

test("sign-up can be limited to the invited and imported, and founding to named people", async () => {
  const server = await spawnServer({
    DATA_DIR: scratchFolder(),
    SIGN_UP: "invited",
    FOUNDERS: "Ketua@example.com, other@example.com",
  });
  onTestFinished(async () => void (await server.kill()));
  async function signUp(email, invite?) {
    const code = server.nextCode(email);
    await server.client().call(requestCode, { body: { email } });
    return server
      .client()
      .call(verifyCode, { body: { email, invite, code: await code } })
      .then(
        () => "in",
        (problem) => problem.code,
      );
  }
  const founder = await server.signIn({ email: "ketua@example.com" });
  const { id } = await founder.call(createCommunity, {
    body: { name: "Vario" },
  });
  const params = { id };
  const roster = multipart(Buffer.from("Name,Email\nAni,ani@example.com\n"));
  await founder.call(importRoster, { params, body: roster });
  const replaced = await founder.call(getInvite, { params });
  const { code } = await founder.call(replaceInvite, { params, body: {} });

  expect(await signUp("budi@example.com")).toBe("inviteNeeded");
  expect(await signUp("budi@example.com", replaced.code)).toBe("inviteNeeded");
  expect(await signUp("citra@example.com", code)).toBe("in");
  expect(await signUp("ani@example.com")).toBe("in");
  const citra = await server.signIn({ email: "citra@example.com" });
  await expect(
    citra.call(createCommunity, { body: { name: "Vario" } }),
  ).rejects.toMatchObject({ code: "foundingNotAllowed" });
});

test("a misspelt name in the settings file is named", async () => {
  const file = path.join(scratchFolder(), "garasi.env");
  writeFileSync(
    file,
    "\uFEFFPORT=0\r\n# where it all goes\r\nDATADIR=/var/lib/garasi\r\n",
  );
  await expect(runCommand(["usage", "--settings", file], {})).rejects.toThrow(
    /^Check these settings:\s+DATADIR is not a setting. Did you mean DATA_DIR\?$/,
  );
});

test("the privacy page names the operator, as text, in both languages", async () => {
  const { app } = await serve({
    OPERATOR_NAME: "Vario <Bogor>",
    OPERATOR_EMAIL: "admin@example.org",
  });
  const english = await app.inject("/privacy?lang=en");
  const indonesian = await app.inject({
    url: "/privacy",
    headers: { "accept-language": "id-ID" },
  });
  expect(english.body).toContain("What is kept");
  expect(indonesian.body).toContain("Data yang disimpan");
  for (const { body } of [english, indonesian])
    expect(body).toMatch(/Vario &lt;Bogor&gt;.*admin@example\.org/s);
});
