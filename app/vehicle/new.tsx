import { VehicleForm } from "@/src/components/garage/forms/VehicleForm";

export default function NewVehicleScreen() {
  return <VehicleForm />;
}
