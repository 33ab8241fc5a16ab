import { expect, test } from "vitest";
import { previewClaimCode } from "@/core/roster/routes";
import { startOnReleasedData } from "../testing/released";
import { createClub, importRequest } from "./testing/roster";

test("the claim codes and the export of release 0.1.0 still work", async () => {
  const { server, facts } = await startOnReleasedData();
  const admin = await server.signIn(facts.people.admin.email);
  const again = await server.app.inject({
    ...importRequest(facts.communityId, facts.rosterExport),
    method: "POST",
    headers: admin.headers,
  });
  expect(again.json().counts).toEqual({
    added: 0,
    updated: 0,
    ignored: 7,
    bad: 0,
  });

  // That release wrote a lifetime as an empty date, and let 7 and 007 be two people.
  const club = await createClub(server, { termMonths: 12 });
  const file = facts.rosterExport.replace("F12AA,2030-12-31", "F12AA,");
  const { rows } = await club.import(file, { skipBad: "true" });
  expect(rows.filter(({ faults }) => faults)).toMatchObject([
    { memberNo: "007" },
  ]);
  expect(await club.fields()).toEqual([]);
  expect(await club.members()).toMatchObject([
    { memberNo: "7", status: "expired", validUntil: "2020-01-31" },
    { memberNo: "VR-001", role: "member" },
    { memberNo: "VR-002", phone: "+6281200000001", vehicle: "Honda Vario" },
    { memberNo: "VR-010" },
    { memberNo: "VR-011" },
    { memberNo: "VR-012", validUntil: null },
  ]);

  const hadi = await server.signIn();
  const body = { code: facts.claimCode };
  expect(await hadi.call(previewClaimCode, { body })).toMatchObject({
    memberNo: "VR-012",
  });
});
