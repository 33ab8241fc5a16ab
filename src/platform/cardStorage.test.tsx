import { cardStorage } from "./cardStorage";

test("the wallet's file is written, replaced, read at once and removed", () => {
  expect(cardStorage.getItem("wallet")).toBeNull();
  cardStorage.setItem("wallet", "first");
  cardStorage.setItem("wallet", "Désirée");
  expect(cardStorage.getItem("wallet")).toBe("Désirée");
  cardStorage.removeItem("wallet");
  expect(cardStorage.getItem("wallet")).toBeNull();
});
