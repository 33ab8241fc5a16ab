import { describe, expect, test } from "vitest";
import { MAX_FIELDS, type ClubField } from "@/core/communities/clubFields";
import * as fieldRoutes from "@/core/communities/fieldRoutes";
import type { Membership } from "@/core/communities/membership";
import * as routes from "@/core/communities/routes";
import { canSeePicture, uploadPicture } from "../media/testing/pictures";
import { act, clubServer, codeOf } from "./testing/club";
import { seedCrowd } from "./testing/fixtures";

const site = clubServer();

const aField = (id: string, values: Partial<ClubField> = {}): ClubField => ({
  id,
  label: id,
  kind: "text",
  required: false,
  ...values,
});
const chapter = aField("chapter", {
  kind: "choice",
  options: ["Bogor", "Depok", "Bogor Raya"],
});
const born = aField("born", { kind: "date" });
const stnk = aField("stnk", { kind: "photo" });
const notes = aField("notes", { adminOnly: true, required: true });

const answering = (values: Record<string, string | null>) => ({
  answers: Object.entries(values).map(([questionId, value]) => ({
    questionId,
    value,
  })),
});
const valuesOf = ({ answers }: Membership) =>
  Object.fromEntries(answers.map(({ label, value }) => [label, value]));

async function clubWith(...questions: ClubField[]) {
  const club = await site.found({ form: { questions } });
  const { admin, params } = club;
  const ofField = (fieldId: string) => ({ params: { ...params, fieldId } });
  return {
    ...club,
    add: (name: string, values: Record<string, string>) =>
      admin.call(routes.addMember, {
        params,
        body: { name, ...answering(values) },
      }),
    edit: ({ id }: Membership, values: Record<string, string | null>) =>
      admin.call(routes.editMembership, {
        params: { id },
        body: answering(values),
      }),
    read: async ({ id }: Membership) =>
      valuesOf(await admin.call(routes.getMembership, { params: { id } })),
    save: (field: ClubField, more = {}) =>
      admin.call(fieldRoutes.saveField, { params, body: { field, ...more } }),
    remove: (id: string) => admin.call(fieldRoutes.removeField, ofField(id)),
    erase: (id: string) =>
      admin.call(fieldRoutes.eraseFieldValues, ofField(id)),
    usage: (id: string) => admin.call(fieldRoutes.listFieldValues, ofField(id)),
    names: async (query: Parameters<typeof club.list>[0]) =>
      (await club.list(query)).map(({ name }) => name),
  };
}

test("an answer must suit its field, and a choice takes the club's spelling", async () => {
  const club = await clubWith({ ...chapter, required: true }, born, notes);
  const person = await site.server.signIn();
  const apply = (values: Record<string, string>) =>
    club.apply(person, answering(values));
  expect(await codeOf(apply({}))).toBe("required");
  expect(await codeOf(apply({ chapter: "Solo" }))).toBe("notAnOption");
  expect(await codeOf(apply({ chapter: "Bogor", born: "1990-02-30" }))).toBe(
    "badDate",
  );
  expect(
    valuesOf(await apply({ chapter: " bogor  RAYA", born: "1990-02-28" })),
  ).toEqual({ chapter: "Bogor Raya", born: "1990-02-28" });
});

test("an edit changes only the answers that it sends, and a member cannot empty a required one", async () => {
  const club = await clubWith({ ...chapter, required: true }, born);
  const { call, membership } = await club.applicant(
    answering({ chapter: "Bogor", born: "1990-01-01" }),
  );
  const own = (values: Record<string, string | null>) =>
    call(routes.editOwnDetails, {
      params: membership,
      body: answering(values),
    });
  expect(valuesOf(await own({ chapter: "Depok" }))).toEqual({
    chapter: "Depok",
    born: "1990-01-01",
  });
  expect(await codeOf(own({ chapter: null }))).toBe("required");
  expect(valuesOf(await club.edit(membership, { chapter: "" }))).toEqual({
    born: "1990-01-01",
  });
  expect((await club.history())[0]).toMatchObject({
    action: "edit",
    details: { fields: ["answers"] },
  });
});

test("a field that admins keep never reaches its member, who cannot write it either", async () => {
  const club = await clubWith(chapter, notes);
  const { params } = club;
  const person = await club.applicant(answering({ notes: "Forged" }));
  const { call, membership } = person;
  expect(await club.read(membership)).toEqual({});
  await club.edit(membership, { notes: "Owes dues" });
  await club.admin.call(routes.updateCommunity, {
    params,
    body: { cardDetails: ["notes", "chapter"] },
  });
  await act(club.admin, "approve", membership);

  const seen = [
    await call(routes.getCommunity, { params }),
    await call(routes.listMyCommunities),
    await call(routes.editOwnDetails, {
      params: membership,
      body: answering({ notes: "", chapter: "Depok" }),
    }),
    await act(person, "leave", membership),
    await club.apply(person),
  ];
  await club.remove("notes");
  seen.push(
    await call(routes.getCommunity, { params }),
    await call(routes.getMembership, { params: membership }),
  );
  expect(JSON.stringify(seen)).not.toMatch(/notes|Owes/);
  expect(await club.read(membership)).toEqual({ notes: "Owes dues" });
});

test("members are found, filtered and counted by a field", async () => {
  const long = ["a", "b", "c"].map((id) => aField(id));
  const club = await clubWith(...long, chapter, notes);
  const essay = "kata ".repeat(199).trim();
  await club.add("Agus", { chapter: "Bogor" });
  await club.add("Beni", { chapter: "Bogor Raya" });
  await club.add("Citra", { chapter: "Depok", notes: "Pindah dari Bogor" });
  await club.add("Dewi", { a: essay, b: essay, c: essay, chapter: "Bogor" });
  const status = "unclaimed";

  expect(await club.names({ field: "chapter", value: "bogor" })).toEqual([
    "Agus",
    "Dewi",
  ]);
  expect(
    await club.names({ field: "chapter", value: "Bogor", q: "dew" }),
  ).toEqual(["Dewi"]);
  expect(await club.names({ status, field: "notes" })).toEqual([
    "Agus",
    "Beni",
    "Dewi",
  ]);
  await club.add("Yusuf Pindah", {});
  expect(await club.names({ q: "pindah" })).toEqual(["Yusuf Pindah", "Citra"]);
  expect(await codeOf(club.list({ field: "none" }))).toBe("notFound");
  expect(await club.usage("chapter")).toEqual({
    filled: 4,
    values: [
      { value: "Bogor", count: 2 },
      { value: "Bogor Raya", count: 1 },
      { value: "Depok", count: 1 },
    ],
  });
});

test.each(["1", "$a", "a.b", 'say "hi"', "[0]", "__proto__", "constructor"])(
  "a field may have the id %s",
  async (id) => {
    const club = await clubWith(aField(id, { label: "Odd" }));
    const answers = [{ questionId: id, value: "Yes" }];
    const { membership } = await club.applicant({ name: "Agus", answers });
    expect(await club.names({ field: id, value: "Yes" })).toEqual(["Agus"]);
    await club.remove(id);
    expect(await club.read(membership)).toEqual({ Odd: "Yes" });
    expect(await club.read(club.admin.membership)).toEqual({});
  },
);

test("History names the fields that an edit changed", async () => {
  const club = await clubWith(chapter, born);
  const agus = await club.add("Agus", { chapter: "Bogor", born: "1990-02-28" });
  await club.edit(agus, { chapter: "Depok", born: "1990-02-28" });
  expect((await club.history())[0]?.details.title).toBe("chapter");
});

describe("changing a field", () => {
  test("lets two choices swap names", async () => {
    const club = await clubWith(chapter);
    const agus = await club.add("Agus", { chapter: "Bogor" });
    const renames = [
      { from: "Bogor", to: "Depok" },
      { from: "Depok", to: "Bogor" },
    ];
    await club.save({ ...chapter, options: ["Depok", "Bogor"] }, { renames });
    expect(await club.read(agus)).toEqual({ chapter: "Depok" });
  });

  test("renames and erases the values of more members than one transaction takes", async () => {
    const field = { ...chapter, options: ["Bogor"] };
    const club = await clubWith(field);
    await seedCrowd(site.server, club.params.id, 250, [field]);
    const renames = [{ from: "Bogor", to: "Depok" }];
    await club.save({ ...field, options: ["Depok"] }, { renames });
    expect((await club.usage(field.id)).values).toEqual([
      { value: "Depok", count: 250 },
    ]);
    await club.remove(field.id);
    await club.erase(field.id);
    expect(await club.list({ q: "depok" })).toEqual([]);
  });

  test("carries members along to a renamed or merged choice, and leaves them one that is gone", async () => {
    const club = await clubWith(chapter);
    const members = [];
    for (const value of chapter.options!)
      members.push(await club.add("Agus", { chapter: value }));
    const renames = ["Bogor", "Bogor Raya"].map((from) => ({
      from,
      to: "Kota Hujan",
    }));
    await club.save(
      { ...chapter, label: "Korwil", options: ["Kota Hujan"] },
      { renames },
    );

    expect(await Promise.all(members.map(club.read))).toEqual([
      { Korwil: "Kota Hujan" },
      { Korwil: "Depok" },
      { Korwil: "Kota Hujan" },
    ]);
    expect(await club.list({ q: "hujan" })).toHaveLength(2);
    const keeping = club.admin.call(routes.editMembership, {
      params: members[1]!,
      body: { name: "Beni", ...answering({ chapter: "Depok" }) },
    });
    expect(await codeOf(keeping)).toBe("ok");
  });

  test("from text to a choice gathers the spellings of one value", async () => {
    const club = await clubWith(aField("chapter"));
    for (const value of ["BOGOR", "bogor", "Solo"])
      await club.add("Agus", { chapter: value });
    const { removedFields } = await club.save(chapter);
    expect(removedFields).toEqual([]);
    expect((await club.usage("chapter")).values).toEqual([
      { value: "Bogor", count: 2 },
      { value: "Solo", count: 1 },
    ]);
  });

  test("from a picture to text keeps the picture aside, and the question empty", async () => {
    const club = await clubWith(stnk);
    const person = await site.server.signIn();
    const url = await uploadPicture(site.server, person);
    const membership = await club.apply(person, answering({ stnk: url }));
    const { removedFields } = await club.admin.call(routes.updateCommunity, {
      params: club.params,
      body: { form: { questions: [aField("stnk")] } },
    });

    const { answers } = await person.call(routes.getMembership, {
      params: membership,
    });
    expect(answers).toEqual([
      {
        questionId: removedFields![0]!.id,
        label: "stnk",
        kind: "photo",
        value: url,
      },
    ]);
    expect(answers[0]!.questionId).not.toBe("stnk");
    expect(await canSeePicture(site.server, club.admin, url)).toBe(true);
  });

  test("from text to a picture shows nobody a picture whose address was typed", async () => {
    const club = await clubWith(aField("stnk"));
    const url = await uploadPicture(site.server, await site.server.signIn());
    await club.add("Agus", { stnk: url });
    await club.save(stnk);
    await club.save({ ...stnk, adminOnly: true });
    expect(await canSeePicture(site.server, club.admin, url)).toBe(false);
    expect((await club.usage("stnk")).filled).toBe(0);
  });

  test("to admins only hides its pictures from their member", async () => {
    const club = await clubWith(stnk);
    const member = await club.member();
    const url = await uploadPicture(site.server, club.admin);
    await club.edit(member.membership, { stnk: url });
    expect(await canSeePicture(site.server, member, url)).toBe(true);
    await club.save({ ...stnk, adminOnly: true });
    expect(await canSeePicture(site.server, member, url)).toBe(false);
  });

  test("leaves the others alone, as does a change of the form's settings", async () => {
    const club = await clubWith(chapter);
    await Promise.all([club.save(born), club.save(notes)]);
    await club.save(born, { position: 0 });
    const { form } = await club.admin.call(routes.updateCommunity, {
      params: club.params,
      body: { form: { phone: "required" } },
    });
    expect(form).toMatchObject({
      phone: "required",
      questions: [born, chapter, notes],
    });
  });
});

test("a removed field keeps its values until it is brought back or erased", async () => {
  const club = await clubWith(chapter, born);
  const agus = await club.add("Agus", { chapter: "Depok" });
  await club.remove("born");
  expect(await club.remove("chapter")).toMatchObject({
    form: { questions: [] },
    removedFields: [chapter],
  });
  expect(await club.read(agus)).toEqual({ chapter: "Depok" });

  expect((await club.save(chapter)).removedFields).toEqual([]);
  expect(await codeOf(club.erase("chapter"))).toBe("fieldNotRemoved");
  await club.remove("chapter");
  expect((await club.erase("chapter")).removedFields).toEqual([]);
  await club.save(chapter);
  expect(await club.read(agus)).toEqual({});
  expect(await club.list({ q: "depok" })).toEqual([]);
});

test("a club has at most 30 fields, and can still change them", async () => {
  const club = await clubWith(
    ...Array.from({ length: MAX_FIELDS }, (_, at) => aField(`f${at}`)),
  );
  expect(await codeOf(club.save(chapter))).toBe("tooManyFields");
  expect(await codeOf(club.save({ ...chapter, id: "f3" }))).toBe("ok");
});
