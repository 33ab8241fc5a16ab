import type { RecordOf } from "../records";

export const vehicleName = ({
  make,
  model,
}: Pick<RecordOf<"vehicle">, "make" | "model">): string => `${make} ${model}`;
