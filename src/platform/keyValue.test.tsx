import { openKeyValueStore } from "./keyValue";
import { deletePhotoStores, openPhotoStore } from "./photoStore";

test("a phone keeps each person's values apart, and loses none of several updates at once", async () => {
  const ana = openKeyValueStore("ana");
  await ana.set("own.member.query._me_", { name: "Añá" });
  await Promise.all(
    [1, 2, 3].map((id) => ana.update("reads", (ids = []) => [...ids, id])),
  );
  expect(await openKeyValueStore("ana").get("reads")).toEqual([1, 2, 3]);
  expect(await openKeyValueStore("budi").keys()).toEqual([]);

  await ana.remove(["reads", "missing"]);
  expect(await ana.keys()).toEqual(["own.member.query._me_"]);
  expect(await ana.get("own.member.query._me_")).toEqual({ name: "Añá" });
});

test("a sign-out deletes only that person's photos", async () => {
  const stores = [
    openPhotoStore("kept", "media-ana-own"),
    openPhotoStore("cache", "media-ana-seen"),
    openPhotoStore("kept", "media-budi-own"),
  ];
  for (const store of stores) await store.write("a.jpg", new Uint8Array(1));
  await deletePhotoStores("media-ana-");
  expect(await Promise.all(stores.map((store) => store.has("a.jpg")))).toEqual([
    false,
    false,
    true,
  ]);
});
