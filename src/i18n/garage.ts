const en = {
  units: { km: "km", mi: "mi" },
  vehicle: "Vehicle",
  readAs: "= {{amount}}",
};

const id: typeof en = {
  units: { km: "km", mi: "mil" },
  vehicle: "Kendaraan",
  readAs: "= {{amount}}",
};

export const garage = { en, id };
