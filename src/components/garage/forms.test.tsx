import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Problem } from "@/core/problems";
import { aVehicle } from "@/core/sync/testing/samples";
import {
  editVehicle,
  saveService,
  saveVehicle,
} from "@/src/database/queries/garage/writes";
import { notifier } from "@/src/platform/notifier";
import { photoPicker } from "@/src/platform/photoPicker";
import { loadCatalogue } from "@/src/registry/catalogue";
import { reconcileReminders } from "@/src/services/reminders/reconcile";
import { renderScreen } from "@/src/testing/renderScreen";
import { ServiceForm } from "./forms/ServiceForm";
import { VehicleForm } from "./forms/VehicleForm";
import { NotificationPrompt } from "./NotificationPrompt";

jest.mock("@/src/database/queries/garage/writes", () => ({
  editVehicle: jest.fn(),
  saveService: jest.fn(),
  saveVehicle: jest.fn(),
}));
jest.mock("@/src/database/queries/garage/odometerCheck", () => ({
  checkOdometer: async () => null,
}));
jest.mock("@/src/database/queries/settings", () => ({
  ...jest.requireActual("@/src/database/queries/settings"),
  readSettings: async () => ({ units: "km", leadDays: 14 }),
}));
jest.mock("@/src/database/queries/costs", () => ({
  listBudgets: async () => [],
}));
jest.mock("@/src/database/queries/media", () => ({
  listRecordPhotos: async () => [],
}));
jest.mock("@/src/services/media/uploads", () => ({ abandonUpload: jest.fn() }));
jest.mock("@/src/registry/catalogue", () => ({
  ...jest.requireActual("@/src/registry/catalogue"),
  loadCatalogue: jest.fn(),
}));
jest.mock("@/src/hooks/useLeaveGuard", () => ({
  useLeaveGuard: () => () => {},
}));
jest.mock("@/src/platform/notifier", () => ({
  notifier: { access: jest.fn(), requestAccess: jest.fn() },
}));
jest.mock("@/src/services/reminders/reconcile", () => ({
  reconcileReminders: jest.fn(),
}));

// A form validates in promises, so each step waits for them.
const type = (label, words) =>
  act(async () => fireEvent.changeText(screen.getByLabelText(label), words));
async function press(name, role = "button") {
  const target = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(target));
}

test("without the catalogue, a vehicle is typed freely", async () => {
  jest.mocked(loadCatalogue).mockRejectedValue(new Error("not there"));
  renderScreen(<VehicleForm />);
  await waitFor(() =>
    expect(screen.queryByLabelText("Find your model")).toBeNull(),
  );
  await type("Make", "Binter");
  await type("Model", "Merzy");
  await type("Year", "1982");
  await type("Plate", "ab 12 cd");
  await type("Starting odometer", "12600,5");
  await press("Save");
  await screen.findByText("Enter a whole number, without the tenths.");
  expect(saveVehicle).not.toHaveBeenCalled();

  await type("Starting odometer", "12.600");
  await press("Save");
  await waitFor(() =>
    expect(saveVehicle).toHaveBeenCalledWith(
      expect.objectContaining({ make: "Binter", year: 1982, plate: "AB12CD" }),
      expect.objectContaining({ km: 12_600 }),
    ),
  );
});

test("a save waits for a photo that was just picked, and stops if it is unreadable", async () => {
  jest.mocked(loadCatalogue).mockResolvedValue([]);
  let fail;
  const convert = () => new Promise((_, reject) => (fail = reject));
  jest.spyOn(photoPicker, "choose").mockResolvedValue([convert]);
  renderScreen(<VehicleForm vehicle={aVehicle()} />);
  await press("Gallery");
  await press("Save");
  await act(async () => fail(new Problem("notAPicture")));
  await screen.findByText(/could not be read as a picture/);
  expect(editVehicle).not.toHaveBeenCalled();

  await screen.findByRole("button", { name: "Save", busy: false });
  await press("Save");
  await waitFor(() => expect(editVehicle).toHaveBeenCalled());
  expect(jest.mocked(editVehicle).mock.lastCall[1].photoUrls).toEqual([]);
});

test("a service takes a suggested component with its usual action and interval", async () => {
  jest.mocked(loadCatalogue).mockResolvedValue([]);
  const vehicle = {
    id: "v",
    type: "motorcycle",
    fuel: "petrol",
    make: "Honda",
    model: "BeAT",
    currentOdometer: 8100,
    reminders: [],
  };
  renderScreen(<ServiceForm vehicle={vehicle} />);
  await press("V-belt");
  await type("Component", "cv");
  await press("CVT");
  await press("Remind me next time", "switch");
  await type("Cost", "1,5jt");
  await screen.findByText("Rp1,500,000");
  await press("Save");
  await screen.findByText("Service saved");
  const [service, { reminders }] = jest.mocked(saveService).mock.lastCall;
  expect(service).toMatchObject({
    odometer: 8100,
    items: [{ component: "CVT", action: "inspect", costIdr: 1_500_000 }],
  });
  expect(reminders).toMatchObject([
    {
      component: "CVT",
      inspection: true,
      intervals: { intervalKm: 8000, intervalMonths: null },
    },
  ]);
});

test("the reason for notifications comes before the system's question", async () => {
  jest
    .mocked(notifier.access)
    .mockResolvedValueOnce("askable")
    .mockResolvedValue("granted");
  renderScreen(<NotificationPrompt always />);
  await screen.findByText(/when tax, STNK or a service is coming up/);
  expect(notifier.requestAccess).not.toHaveBeenCalled();
  await press("Turn on notifications");
  await screen.findByText(/Notifications are on/);
  expect(notifier.requestAccess).toHaveBeenCalled();
  expect(reconcileReminders).toHaveBeenCalled();
});
