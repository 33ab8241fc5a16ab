import { unzipSync } from "fflate";
import Papa from "papaparse";
import { afterAll, expect, test, vi } from "vitest";
import { exportMyData } from "@/core/export/routes";
import { pushChanges } from "@/core/sync/routes";
import {
  anExpense,
  aService,
  aTrip,
  aVehicle,
} from "@/core/sync/testing/samples";
import { seedCommunity, seedMember } from "../communities/testing/fixtures";
import { uploadPicture } from "../media/testing/pictures";
import { createTestServer } from "../testing/server";

const server = await createTestServer({ LOG_LEVEL: "silent" });
afterAll(() => server.close());

const request = ({ headers }, url = exportMyData.path) =>
  server.app.inject({ url, headers });

async function download(person) {
  const files = unzipSync((await request(person)).rawPayload);
  const text = (name) => Buffer.from(files[name]).toString();
  const rows = (name) =>
    Papa.parse(text(`${name}.csv`), { header: true, skipEmptyLines: true })
      .data;
  return { files, text, rows };
}

function push(person, ...records) {
  const updatedAt = new Date().toISOString();
  const changes = records.map(([entity, row]) => ({
    entity,
    row: { ...row, updatedAt },
  }));
  return person.call(pushChanges, { body: { changes } });
}

const ana = await server.signIn();
const photo = await uploadPicture(server, ana);
const vehicle = aVehicle({
  plate: "B1A",
  photoUrls: [photo],
  soldOn: "2027-01-01",
});
await seedCommunity(server, ana);
await push(
  ana,
  ["vehicle", vehicle],
  [
    "service",
    aService(vehicle.id, { workshop: "=1+1", notes: 'Two\n"lines", é' }),
  ],
  ["trip", aTrip(vehicle.id, { title: "A <b> & c", breaks: [700] }, 1200)],
  ...Array.from({ length: 700 }, () => ["expense", anExpense(vehicle.id)]),
);

test("the sheets hold every record, and no text in them runs as a formula", async () => {
  const { rows } = await download(ana);
  expect(rows("vehicles")).toMatchObject([
    { plate: "B1A", soldOn: "2027-01-01" },
  ]);
  expect(rows("services")).toMatchObject([
    { vehicle: "B1A · Honda Vario 125", costIdr: "150000", workshop: "'=1+1" },
    { component: "Brake pads", notes: 'Two\n"lines", é' },
  ]);
  expect(
    rows("expenses").reduce((sum, row) => sum + Number(row.amountIdr), 0),
  ).toBe(700 * 50_000 + 235_000);
  expect(rows("odometer").map(({ km }) => km)).toEqual(["13102", "12600"]);
  expect(rows("account")).toMatchObject([{ email: ana.user.email }]);
  expect(rows("memberships")).toMatchObject([
    { role: "admin", status: "active" },
  ]);
});

test("the sheets name each route's GPX file and each picture", async () => {
  const { files, text, rows } = await download(ana);
  const gpx = text(rows("trips")[0].route);
  expect(gpx).toContain("<name>A &lt;b&gt; &amp; c</name>");
  expect(gpx).toContain(
    '<trkpt lat="-6.200000" lon="106.800000"><time>2026-03-07T01:00:00.000Z</time>',
  );
  expect(
    gpx.split("<trkseg>").map((part) => part.split("<trkpt").length - 1),
  ).toEqual([0, 700, 500]);
  expect(Buffer.from(files[rows("vehicles")[0].photos])).toEqual(
    (await request(ana, photo)).rawPayload,
  );
});

test("a member gets their answers to a community's questions, and none of the admins' notes", async () => {
  const field = { kind: "text", required: false };
  const { id } = await seedCommunity(server, await server.signIn());
  const questions = [
    { ...field, id: "chapter", label: "Chapter" },
    { ...field, id: "note", label: "Note", adminOnly: true },
  ];
  await server.context.db
    .updateTable("communities")
    .set({ form: JSON.stringify({ questions }) })
    .where("id", "=", id)
    .execute();
  const budi = await server.signIn();
  await seedMember(server, id, budi, {
    answers: JSON.stringify({ chapter: "Bogor", note: "Pays late" }),
  });
  expect((await download(budi)).rows("answers")).toMatchObject([
    { question: "Chapter", answer: "Bogor" },
  ]);
});

test("nobody gets another's records or pictures", async () => {
  const { files, rows } = await download(await server.signIn());
  const sheets = Object.keys(files).map((name) => name.replace(/\.csv$/, ""));
  expect(sheets.filter((name) => rows(name).length > 0)).toEqual(["account"]);
});

test("a failure part of the way breaks the download off, so that it is never taken as whole", async () => {
  vi.spyOn(server.context.store, "get").mockRejectedValueOnce(
    new Error("Disk"),
  );
  await expect(request(ana)).rejects.toThrow();
});
