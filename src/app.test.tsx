import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { getMockContext, renderRouter } from "expo-router/testing-library";
import { processColor, StyleSheet } from "react-native";
import {
  anExpense,
  aService,
  aTrip,
  aVehicle,
} from "@/core/sync/testing/samples";
import { saveRecord } from "@/src/database/records";
import { watchSession } from "@/src/services/session/watch";
import { clubAnswers, user } from "@/src/testing/club";
import { loadNativeStyles } from "@/src/testing/nativeStyles";
import tokens from "@/src/theme/tokens.json";
import { usePreferences } from "@/store/preferences";
import { beginSession, lapseSession } from "@/store/session";
import { useSignIn } from "@/store/signIn";

jest.mock("@/src/platform/sqlite", () => {
  const { nodeDriver } = jest.requireActual("@/src/database/testing/database");
  const Sqlite = jest.requireActual("better-sqlite3");
  return { openSqlite: async () => nodeDriver(new Sqlite(":memory:")) };
});
jest.mock("react-native-maps", () => ({
  __esModule: true,
  default: () => null,
  Marker: () => null,
  Polyline: () => null,
}));
jest.mock("expo-background-task", () => ({
  registerTaskAsync: async () => {},
}));
jest.mock("expo-notifications", () => ({
  setNotificationHandler() {},
  getPermissionsAsync: async () => ({ granted: false, canAskAgain: true }),
  addNotificationResponseReceivedListener: () => ({ remove() {} }),
  getLastNotificationResponse: () => null,
}));
jest.mock("@/src/services/realtime/socket", () => ({
  createSocket: () => ({ resume() {}, pause() {} }),
}));

const vehicle = aVehicle({ color: "", vin: "", taxDueDate: "2026-03-01" });
const service = aService(vehicle.id, { workshop: "", notes: "" });
const expense = anExpense(vehicle.id, { note: "", odometer: 0 });
const trip = aTrip(vehicle.id, { notes: "" });

let complaints;

async function settle() {
  await act(() => jest.advanceTimersByTimeAsync(500));
  // A browser draws text anywhere; a phone only inside a Text.
  for (const view of screen.UNSAFE_root.findAllByType("View"))
    for (const child of view.children)
      if (typeof child === "string")
        complaints.push(`"${child}" is outside a Text`);
}

const press = (role, name) => fireEvent.press(screen.getByRole(role, { name }));
const type = (label, text) =>
  fireEvent.changeText(screen.getByLabelText(label), text);

beforeAll(async () => {
  loadNativeStyles();
  usePreferences.setState({
    serverUrl: "https://club.example",
    language: "en",
  });
  global.fetch = async (url) => {
    const answer = clubAnswers[new URL(url).pathname];
    if (!answer) throw new TypeError("No signal");
    return { ok: true, status: 200, json: async () => answer };
  };
  beginSession({ user, accessToken: "access", refreshToken: "refresh" });
  watchSession();
  await saveRecord("vehicle", vehicle);
  await saveRecord(
    "vehicle",
    aVehicle({ type: "car", make: "Toyota", model: "Avanza" }),
  );
  await saveRecord("service", service);
  await saveRecord("expense", expense);
  await saveRecord("trip", trip);
});

beforeEach(async () => {
  complaints = [];
  for (const level of ["error", "warn", "log"])
    jest
      .spyOn(console, level)
      .mockImplementation((...words) =>
        complaints.push(words.join(" ").slice(0, 600)),
      );
  renderRouter("./app");
  await settle();
});

afterEach(() => expect([...new Set(complaints)]).toEqual([]));

test("the five tabs open, in the colours of the chosen theme", async () => {
  await screen.findByText("Honda Vario 125");
  for (const name of ["Costs", "Trips", "Stories", "Communities", "Garage"]) {
    press("tab", new RegExp(name));
    await settle();
    expect(screen.getByRole("heading", { name })).toBeTruthy();
  }
  await act(async () => usePreferences.setState({ theme: "dark" }));
  const { color, fontFamily } = StyleSheet.flatten(
    screen.getByRole("heading", { name: "Garage" }).props.style,
  );
  expect(processColor(color)).toBe(processColor(tokens.dark.ink));
  expect(fontFamily).toBe("Jakarta700");
});

test("a vehicle typed into its form is saved and shown", async () => {
  press("button", "Add vehicle");
  await settle();
  type("Make", "Yamaha");
  type("Model", "NMAX");
  type("Year", "2023");
  type("Plate", "d 77 ab");
  type("Starting odometer", "12.600");
  press("button", "Save");
  await settle();
  expect(
    await screen.findByRole("heading", { name: "Yamaha NMAX" }),
  ).toBeTruthy();
});

const IDS = {
  vehicle: vehicle.id,
  service: service.id,
  expense: expense.id,
  trip: trip.id,
  membershipId: "applicant",
  postId: "post",
};

/** Each file of app/ as an address, so that a new screen is drawn without being listed here. */
const addresses = getMockContext("./app")
  .keys()
  .filter((file) => !/[(+_]|sign-in|welcome/.test(file))
  .map((file) => {
    const [, area] = file.split("/");
    return file
      .slice(1)
      .replace(/(\/index)?\.tsx$/, "")
      .replace(/\[(\w+)\]/g, (_, name) => IDS[name] ?? IDS[area] ?? "club");
  });

test("every other screen draws", async () => {
  for (const address of addresses) {
    act(() => router.push(`${address}?vehicleId=${vehicle.id}`));
    await settle();
    if (screen.queryByText("This could not be loaded"))
      complaints.push(address);
    act(() => router.dismissTo("/"));
    await settle();
  }
});

test("a lapsed session leads to Sign-in and its code", async () => {
  act(() => lapseSession(false));
  await settle();
  expect(screen).toHavePathname("/sign-in");
  act(() =>
    useSignIn.setState({
      awaited: { email: user.email, until: Date.now() + 60_000 },
    }),
  );
  await settle();
  expect(screen.getByDisplayValue("")).toHaveProp("inputMode", "numeric");
});
